import { mapVerbTable, type StoredTense, type VerbTable } from "./verbTable";

type VariantRule = {
  infinitive: RegExp;
  tenses?: StoredTense[];
  /** Returns the accepted spellings of `form`, the usual one first. */
  listSpellings: (form: string) => string[];
};

const Y_BEFORE_MUTE_E = /y(?=e(?:s|nt|r[aeio]\p{L}*)?$)/u;
const LAST_STEM_VOWEL = /[éè](?=(?:[^aeiouyéè]+|[gq]u)er(?:a(?:s|i|is|it|ient)?|i?ons|i?ez|ont)$)/u;

const VARIANT_RULES: VariantRule[] = [
  {
    // je paie, je paye
    infinitive: /ayer$/,
    listSpellings: (form) => [form.replace(Y_BEFORE_MUTE_E, "i"), form],
  },
  {
    // je céderai, and je cèderai since 1990
    infinitive: /é(?:[^aeiouyéè]+|[gq]u)er$/,
    tenses: ["indicativeFuture", "conditionalPresent"],
    listSpellings: (form) => ["é", "è"].map((letter) => form.replace(LAST_STEM_VOWEL, letter)),
  },
];

/** Completes the cells for which a source gives only one of two accepted spellings. */
export function addVariants(infinitive: string, table: VerbTable): VerbTable {
  const rule = VARIANT_RULES.find((candidate) => candidate.infinitive.test(infinitive));
  if (!rule) {
    return table;
  }
  return mapVerbTable(table, (variants, tense) =>
    rule.tenses && !rule.tenses.includes(tense)
      ? variants
      : [...new Set(variants.flatMap(rule.listSpellings))]
  );
}
