import type { Alias, AliasKind } from "../../domain/search/types";

const PROPER_NAME_PATTERN = /^(?:L[ae] |(?:Îles? |\p{Ll})\P{Lu}*)(\p{Lu}.*)$/u;

export function createAliases(kind: AliasKind, texts: string[]): Alias[] {
  return texts.map((text) => ({ kind, text }));
}

/** Returns `headword` without its generic term or article: « lac Victoria » gives « Victoria ». */
export function listShortNames(headword: string): string[] {
  return PROPER_NAME_PATTERN.exec(headword)?.slice(1) ?? [];
}
