import { findEntry } from "../../database/pack/entries";
import type { DictId } from "../../domain/dictionary";
import { MAX_LEVEL } from "../../domain/level";
import { ContentError } from "../contentError";
import type { EntryDraft } from "../types";
import { openPackFile } from "./openPackFile";

const MAX_VERIFIED_ENTRIES = 200;

/** Checks the SQLite structure of `file`, then reads a sample of `entries` as the app would. */
export async function verifyPack(
  file: string,
  dictId: DictId,
  entries: EntryDraft[]
): Promise<void> {
  const pack = await openPackFile(file, dictId);
  try {
    const row = await pack.connection.getFirstAsync<{ quick_check: string }>(
      "PRAGMA quick_check",
      []
    );
    if (row?.quick_check !== "ok") {
      throw new ContentError(`Pack dictId=${dictId} failed quick_check: ${row?.quick_check}`);
    }
    const stride = Math.ceil(entries.length / MAX_VERIFIED_ENTRIES);
    for (const { id, senses } of entries.filter((_, index) => index % stride === 0)) {
      const entry = await findEntry(pack, id, MAX_LEVEL);
      if (entry?.senses.length !== senses.length) {
        throw new ContentError(`Entry id=${id} does not read back from the pack`);
      }
    }
  } finally {
    await pack.connection.closeAsync();
  }
}
