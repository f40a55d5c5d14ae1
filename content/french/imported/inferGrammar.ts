import { formatGrammar } from "../grammar";

const PHRASE_GRAMMARS: Partial<Record<string, string>> = {
  nom: "locution nominale",
  verbe: "locution verbale",
  adjectif: "locution adjectivale",
  adverbe: "locution adverbiale",
};

const FEMININE_SUFFIX =
  /^\p{L}{3,}(?:ation|[lcv]ité|logie|graphie|métrie|tomie|erie|euse|atrice|ienne)$/u;
const MASCULINE_SUFFIX = /^\p{L}{3,}(?:isme|ement|ateur|oir|ier)$/u;

/** Completes the bare part of speech of the sources that give no gender, where it is certain. */
export function inferGrammar(partOfSpeech: string, headword: string, definition = ""): string {
  if (headword.includes(" ")) {
    return PHRASE_GRAMMARS[partOfSpeech] ?? partOfSpeech;
  }
  if (partOfSpeech !== "nom") {
    return partOfSpeech;
  }
  if (/^(?:Habitante|Celle qui) /.test(definition) || FEMININE_SUFFIX.test(headword)) {
    return formatGrammar("noun", "feminine");
  }
  const isMaleDemonym = definition.startsWith("Habitant ") && !headword.endsWith("e");
  return isMaleDemonym || MASCULINE_SUFFIX.test(headword)
    ? formatGrammar("noun", "masculine")
    : partOfSpeech;
}
