import { listStems } from "../imported/similarity";
import { listTokens } from "./roots";

/** Millions of tokens repeat the same words: caching saves the folding and the memory. */
const stemsByToken = new Map<string, string[]>();

export function listTextStems(text: string): Set<string> {
  const textStems = new Set<string>();
  for (const token of listTokens(text)) {
    let stems = stemsByToken.get(token);
    if (!stems) {
      stems = [...listStems(token)];
      stemsByToken.set(token, stems);
    }
    for (const stem of stems) {
      textStems.add(stem);
    }
  }
  return textStems;
}
