import { existsSync } from "node:fs";

import Database from "better-sqlite3";

import { loadPack, type Pack } from "../../database/pack/pack";
import type { DictId } from "../../domain/dictionary";
import { ContentError } from "../contentError";
import { createNodeConnection } from "./nodeConnection";

export async function openPackFile(file: string, dictId: DictId): Promise<Pack> {
  const hint = `Run: npm run content -- build ${dictId}`;
  if (!existsSync(file)) {
    throw new ContentError(`${file} does not exist. ${hint}`);
  }
  const database = new Database(file, { readonly: true });
  try {
    return await loadPack(createNodeConnection(database), dictId);
  } catch (error) {
    database.close();
    throw new ContentError(`${file} cannot be opened: ${String(error)}. ${hint}`);
  }
}
