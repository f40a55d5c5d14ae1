export type Reference = { author: string; title: string; year: number };

export type AiExtras = {
  englishName?: string;
  acronym?: string;
  /** Unicode mathematics, one statement per line. Shown at the expert reading level. */
  formalism?: string;
  references?: Reference[];
};
