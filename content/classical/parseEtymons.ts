import { removeLengthMarks } from "../../domain/formAnalyses";
import type { ClassicalDictId } from "./language";

export type Etymon = {
  /** As the etymology spells it: a headword or an infinitive. */
  etymon: string;
  /** The translation that follows a Latin etymon, or an empty string. */
  meaning: string;
};

const LATIN_OPENING =
  /^(?:\([^)]*\)\s*)?(?:Du|Emprunté? (?:savant )?(?:au|du)) latin(?: classique| impérial)? ([\p{sc=Latin}\p{M}]+)(?:[\s,(]*«([^»]*)»)?/u;

const REMARK = /\s*(?:\([^)]*\)|«[^»]*»)/g;
/** What follows the first sentence, a doubt or a comparison is not the word's own history. */
const DERIVATION_END =
  /\.\s|→|apparent|rapproch|rattach|compar[ea]|calqu|traduction|modèle|influen|confus|crois[ée]|peut-être|probabl|possibl|sans doute|selon|\b(?:soit|ou du|dont|comme|voir)\b|qui (?:a )?donn|d[’']où/i;
const GREEK_ORIGIN = /\b(?:du|au) grec(?: ancien)? (?=\p{sc=Greek})/iu;
/** The first word, then each word that it derives from or that it is joined with. */
const GREEK_ETYMON =
  /(?<=^|\b(?:de|et|du verbe|du grec|du grec ancien) )[\p{sc=Greek}\p{M}]+(?![\p{L}\p{M}-])/gu;

/** Matches only an etymology that opens with its etymon: later mentions are often mere cognates. */
function parseLatinEtymons(etymology: string): Etymon[] {
  const [, etymon, meaning = ""] = LATIN_OPENING.exec(etymology) ?? [];
  return etymon ? [{ etymon, meaning }] : [];
}

/** Greek mostly reaches French through Latin, or as the parts of a compound. */
function parseGreekEtymons(etymology: string): Etymon[] {
  const [derivation = ""] = etymology.replace(REMARK, "").split(DERIVATION_END);
  const origin = GREEK_ORIGIN.exec(derivation);
  const words = origin && derivation.slice(origin.index + origin[0].length).match(GREEK_ETYMON);
  return Array.from(new Set(words?.map(removeLengthMarks)), (etymon) => ({ etymon, meaning: "" }));
}

/** Each returns the words of its language from which a French etymology derives its headword. */
export const ETYMON_PARSERS: Record<ClassicalDictId, (etymology: string) => Etymon[]> = {
  latin: parseLatinEtymons,
  greek: parseGreekEtymons,
};
