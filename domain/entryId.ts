import { type DictId, isDictId } from "./dictionary";

export type EntryIdParts = { dictId: DictId; headword: string };

const ENTRY_ID_PATTERN = /^([a-z]+):(.+?)(?:#[a-z0-9-]+)?$/;

/**
 * Returns `<dictId>:<headword>`, or `<dictId>:<headword>#<homograph>`. `homograph` consists of
 * lowercase ASCII letters, digits and hyphens.
 */
export function createEntryId(dictId: DictId, headword: string, homograph?: string): string {
  return `${dictId}:${headword.normalize("NFC")}${homograph ? `#${homograph}` : ""}`;
}

function matchEntryId(value: string): EntryIdParts | undefined {
  const [, dictId, headword] = ENTRY_ID_PATTERN.exec(value) ?? [];
  return isDictId(dictId) && headword ? { dictId, headword } : undefined;
}

export function isEntryId(value: unknown): value is string {
  return typeof value === "string" && matchEntryId(value) !== undefined;
}

export function parseEntryId(entryId: string): EntryIdParts {
  const parts = matchEntryId(entryId);
  if (!parts) {
    throw new Error(`Invalid entryId=${entryId}: expected <dictId>:<headword>`);
  }
  return parts;
}
