import { formatMorph, type Inflection, MORPH_CATEGORIES, parseMorph } from "../../../domain/form";
import type { AuthoredWord } from "../../classical/wordCollection";
import { ContentError } from "../../contentError";
import { hasLongUltima, listNuclei, parseSpelling } from "./accents";
import { CASE_TAGS, labelCells, parseCells } from "./cells";
import { conjugatePresent, conjugateVerb } from "./conjugateVerb";
import { declineAdjective, declineDegree, labelGenderRows } from "./declineAdjective";
import { declineNoun } from "./declineNoun";
import { IRREGULAR_DECLENSIONS } from "./irregularDeclensions";
import type { Morphology } from "./morphologySchema";

export type Lemma = Pick<
  AuthoredWord<Morphology>,
  "headword" | "homograph" | "partOfSpeech" | "gender" | "principalParts" | "morphology"
>;

const DECLINED_PARTS_OF_SPEECH = new Set([
  "noun",
  "properNoun",
  "adjective",
  "pronoun",
  "article",
  "numeral",
]);
const SHORT_VOWEL_SUFFIX = /(?:ίας?|σύνη|[άί]ζω|άνω|ίσκω|[άί]λλω|[άύ]πτω)$/;

function declineLemma({ headword, partOfSpeech, gender }: Lemma, partsText: string): Inflection[] {
  if (!DECLINED_PARTS_OF_SPEECH.has(partOfSpeech)) {
    return [];
  }
  const rows = IRREGULAR_DECLENSIONS[headword]?.map(parseCells);
  if (rows) {
    return rows.length > 1 ? labelGenderRows(rows) : labelCells(rows.flat(), CASE_TAGS, []);
  }
  const parts = parseSpelling(partsText).split(", ");
  const [nominative = "", genitive = ""] = parts;
  return gender
    ? labelCells(declineNoun(nominative, genitive, gender === "neuter"), CASE_TAGS, [])
    : labelGenderRows(declineAdjective(parts));
}

/** Tells whether the acute of `form` would be a circumflex if its α, ι or υ were long. */
function dependsOnVowelLength(form: string): boolean {
  const spelling = parseSpelling(form);
  const penult = listNuclei(spelling).at(-2) ?? "";
  return /^[αιυ][\u0308\u0313\u0314]?\u0301$/i.test(penult) && !hasLongUltima(spelling);
}

/** Without length marks, νῖκαι cannot be told from δίκαι: such forms get no place in the table. */
function inflectUnmarkedLemma(lemma: Lemma): Inflection[] {
  const { headword, partOfSpeech, principalParts = "" } = lemma;
  const parts = [headword, ...principalParts.split(", ")];
  const forms =
    partOfSpeech === "verb" ? conjugatePresent(headword) : declineLemma(lemma, parts.join(", "));
  const isLengthKnown =
    headword in IRREGULAR_DECLENSIONS ||
    SHORT_VOWEL_SUFFIX.test(headword) ||
    parts.some((part) => !/ας?$/.test(part) && dependsOnVowelLength(part));
  // The α of an ending is short after a stem of one syllable (ῥῖνα) and in a vocative in -τα.
  const hasLongAlphaEndings = listNuclei(parseSpelling(headword)).length > 1;
  return forms.map(({ form, morph }) => {
    const hasLongEnding = hasLongAlphaEndings && /(?:(?<!τ)α|α[νς])$/.test(form);
    const isCertain =
      isLengthKnown || hasLongEnding || parts.includes(form) || !dependsOnVowelLength(form);
    return { form, morph: isCertain ? morph : "" };
  });
}

function inflectMarkedLemma(lemma: Lemma, morphology: Morphology, parts: string): Inflection[][] {
  if (lemma.partOfSpeech === "verb") {
    return conjugateVerb(morphology);
  }
  const forms = declineLemma(lemma, parts);
  if (forms.length === 0) {
    throw new ContentError(`no declension fits parts="${parts}"`);
  }
  return [forms];
}

function listDegreeTables(morphology: Morphology): Inflection[][] {
  return MORPH_CATEGORIES.degree.flatMap((degree) =>
    parseCells(morphology[degree] ?? "-")
      .flat()
      .map((masculine) => labelGenderRows(declineDegree(masculine), [degree]))
  );
}

/**
 * Returns the forms that follow from what `lemma` states, one list per stem. Throws a ContentError
 * when its `morphology.parts` fit no rule.
 */
export function inflectWord(lemma: Lemma): Inflection[][] {
  const { morphology = {} } = lemma;
  const { parts, forms = {}, variants = [] } = morphology;
  const tables = parts
    ? inflectMarkedLemma(lemma, morphology, parts)
    : [inflectUnmarkedLemma(lemma)];
  const number = morphology.number ?? (lemma.partOfSpeech === "properNoun" ? "singular" : "");
  const replacedMorphs = new Set(Object.keys(forms).map((morph) => formatMorph(parseMorph(morph))));
  return [
    ...[...tables, ...listDegreeTables(morphology)].map((table) =>
      table.filter(({ morph }) => morph.endsWith(number) && !replacedMorphs.has(morph))
    ),
    Object.entries(forms).flatMap(([morph, cell]) =>
      labelCells(parseCells(cell), [], parseMorph(morph))
    ),
    variants.map((form) => ({ form, morph: "" })),
  ].filter((table) => table.length > 0);
}
