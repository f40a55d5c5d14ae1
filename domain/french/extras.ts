export type Auxiliary = "avoir" | "être";

/** What the conjugation needs beyond the verb's simple forms. */
export type VerbGrammar = {
  /** The usual one first. Empty for a verb that is only pronominal. */
  auxiliaries: Auxiliary[];
  hasPronominalUse?: boolean;
  /** The pronominal participle does not agree with the subject: « ils se sont parlé ». */
  hasIndirectPronoun?: boolean;
  /** Blocks elision: « je hais ». */
  hasAspiratedH?: boolean;
  isImpersonal?: boolean;
};

export type FrenchExtras = {
  emoji?: string;
  verb?: VerbGrammar;
};
