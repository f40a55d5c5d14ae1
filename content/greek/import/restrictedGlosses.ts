import { isCrudeText } from "../../classical/crudeText";

/** The glosses have no usage labels, so terms that the French blocklist allows count here too. */
const RESTRICTED_TRANSLATION =
  /sodom|pénis|phallus|sexuel|obscène|copulation|érection|godemich|(?<!\p{L})(?:con|branler)(?!\p{L})/iu;

/** Neutral as the first translation of a word, and slang as a later one: « figue, vulve ». */
const ANATOMICAL_TRANSLATION = /vulve|vagin|parties génitales/i;

/** The crude words whose gloss is a euphemism or has an innocent reading. */
const RESTRICTED_HEADWORD =
  /^(?:παιδεραστ|π[οό]ρν|λ[αά]γν|κ[ιί]να[ιί]δ)|^(?:βδέω|βινέω|ἐρώμενος|κακκάω|κύσθος|λαικάζω|ὀργασμός|πέος|πέρδομαι|πόσθη|στύω|ψωλή)$/;

export function listRestrictedTranslations(headword: string, translations: string[]): string[] {
  const isAnatomicalTerm = translations
    .slice(0, 1)
    .some((text) => ANATOMICAL_TRANSLATION.test(text));
  return translations.filter(
    (text) =>
      RESTRICTED_HEADWORD.test(headword) ||
      isCrudeText(text) ||
      RESTRICTED_TRANSLATION.test(text) ||
      (!isAnatomicalTerm && ANATOMICAL_TRANSLATION.test(text))
  );
}
