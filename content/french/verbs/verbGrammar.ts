import type { Auxiliary, VerbGrammar } from "../../../domain/french/extras";
import type { WordListGetter } from "../wordLists";

/** What an entry or a source says about the use of a verb. The authored word lists override it. */
export type VerbUsage = {
  auxiliaries?: Auxiliary[];
  isPronominalOnly?: boolean;
  hasPronominalUse?: boolean;
  hasAspiratedH?: boolean;
  isImpersonal?: boolean;
};

/** Tells whether one of `texts` writes `infinitive` after « se » or « s’ ». */
export function mentionsPronominalUse(infinitive: string, texts: string[]): boolean {
  const words = ` ${texts
    .join(" ")
    .toLowerCase()
    .replace(/[^\p{L}-]+/gu, " ")} `;
  return words.includes(` se ${infinitive} `) || words.includes(` s ${infinitive} `);
}

function listAuxiliaries(
  infinitive: string,
  usage: VerbUsage,
  getWordList: WordListGetter
): Auxiliary[] {
  if (getWordList("etreOnly").has(infinitive)) {
    return ["être"];
  }
  if (getWordList("etreThenAvoir").has(infinitive)) {
    return ["être", "avoir"];
  }
  if (getWordList("avoirThenEtre").has(infinitive)) {
    return ["avoir", "être"];
  }
  if (usage.isPronominalOnly || getWordList("pronominalOnly").has(infinitive)) {
    return [];
  }
  return usage.auxiliaries ?? ["avoir"];
}

/** False flags are left undefined, so that the pack does not store them. */
export function createVerbGrammar(
  infinitive: string,
  usage: VerbUsage,
  getWordList: WordListGetter
): VerbGrammar {
  const hasIndirectPronoun = getWordList("indirectPronoun").has(infinitive);
  const hasPronominalUse =
    !getWordList("noPronominalUse").has(infinitive) &&
    (usage.hasPronominalUse || hasIndirectPronoun || getWordList("pronominalUse").has(infinitive));
  return {
    auxiliaries: listAuxiliaries(infinitive, usage, getWordList),
    hasPronominalUse: hasPronominalUse || undefined,
    hasIndirectPronoun: hasIndirectPronoun || undefined,
    hasAspiratedH: usage.hasAspiratedH || getWordList("aspiratedH").has(infinitive) || undefined,
    isImpersonal: usage.isImpersonal || getWordList("impersonal").has(infinitive) || undefined,
  };
}
