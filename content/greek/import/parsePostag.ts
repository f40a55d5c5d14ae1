import { formatMorph, type MorphTag } from "../../../domain/form";
import type { PartOfSpeech } from "../../classical/grammar";

/** The positions of a Perseus treebank tag after the part of speech. Tables have no dual. */
const TAG_POSITIONS: Partial<Record<string, MorphTag>>[] = [
  { 1: "first", 2: "second", 3: "third" },
  { s: "singular", p: "plural" },
  { p: "present", i: "imperfect", f: "future", a: "aorist", r: "perfect", l: "pluperfect" },
  {
    i: "indicative",
    s: "subjunctive",
    o: "optative",
    m: "imperative",
    n: "infinitive",
    p: "participle",
  },
  { a: "active", m: "middle", e: "middle", p: "passive" },
  { m: "masculine", c: "masculine", f: "feminine", n: "neuter" },
  { n: "nominative", v: "vocative", a: "accusative", g: "genitive", d: "dative" },
  { c: "comparative", s: "superlative" },
];

function listRequiredTags(postag: string, partOfSpeech: PartOfSpeech): (MorphTag | undefined)[] {
  const [person, number, tense, mood, taggedVoice, gender, caseName, degree] = TAG_POSITIONS.map(
    (tags, index) => tags[postag.charAt(index + 1)]
  );
  if (partOfSpeech === "verb") {
    const hasThreeVoices = tense === "future" || tense === "aorist";
    const voice = hasThreeVoices || taggedVoice === "active" ? taggedVoice : "mediopassive";
    const agreement = mood === "participle" ? [caseName, gender, number] : [person, number];
    return [mood, tense, voice, ...(mood === "infinitive" ? [] : agreement)];
  }
  if (partOfSpeech === "noun" || partOfSpeech === "properNoun") {
    return postag.startsWith("n") ? [caseName, number] : [];
  }
  const isDeclined = ["adjective", "pronoun", "numeral"].includes(partOfSpeech) && !mood;
  return isDeclined ? [caseName, gender, number, ...(degree ? [degree] : [])] : [];
}

/** Returns the table cell that `postag` names for `partOfSpeech`, or an empty string. */
export function parsePostag(postag: string, partOfSpeech: PartOfSpeech): string {
  const tags = listRequiredTags(postag, partOfSpeech);
  return tags.every((tag) => tag !== undefined) ? formatMorph(tags) : "";
}
