/** The domain of Latin and Greek words, as opposed to culture entries, phrases and lessons. */
export const VOCABULARY_DOMAIN = "vocabulary";

export type ClassicalExtras = {
  /** What follows the headword in a dictionary: « ae » for rosa, « fers, ferre, tulī, lātum ». */
  principalParts?: string;
  /** A Greek headword in Latin letters. */
  transliteration?: string;
  /** The Latin or Greek name of a culture entry, whose headword is French. */
  originalName?: string;
  /** The word-for-word translation of a set phrase. */
  literalMeaning?: string;
  /** The letter or sign that a reading lesson teaches: « Α α ». */
  symbol?: string;
};
