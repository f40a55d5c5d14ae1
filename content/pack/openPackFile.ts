import { existsSync } from "node:fs";

import Database from "better-sqlite3";

import { loadPack, type Pack } from "../../database/pack/pack";
import type { DictId } from "../../domain/dictionary";
import { ContentError } from "../contentError";
import { createNodeConnection } from "./nodeConnection";

export async function openPackFile(file: string, dictId: DictId): Promise<Pack> {
  if (!existsSync(file)) {
    throw new ContentError(`${file} does not exist. Run: npm run content -- build ${dictId}`);
  }
  return loadPack(createNodeConnection(new Database(file, { readonly: true })), dictId);
}
