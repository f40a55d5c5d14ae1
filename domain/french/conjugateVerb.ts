import { formatMorph, type Inflection, type MorphTag, PERSON_TAGS } from "../form";
import type { Auxiliary, VerbGrammar } from "./extras";
import { type Mood, SIMPLE_TENSES, type SimpleTense, type TenseId } from "./tenses";

/** The auxiliary of the compound tenses, or the pronominal conjugation. */
export type Construction = Auxiliary | "pronominal";

export type Verb = {
  infinitive: string;
  /** One cell per person. A cell is empty where the verb is defective; " / " separates variants. */
  tables: Partial<Record<TenseId, string[]>>;
};

export type VerbSource = { infinitive: string; grammar: VerbGrammar; forms: Inflection[] };

type Conjugation = VerbSource & { construction: Construction };

/** An index into PERSON_TAGS. Infinitives and participles have none. */
type PersonIndex = 0 | 1 | 2 | 3 | 4 | 5 | undefined;

const SUBJECTS = ["je", "tu", "il/elle", "nous", "vous", "ils/elles"] as const;
const REFLEXIVE_PRONOUNS = ["me", "te", "se", "nous", "vous", "se"] as const;
const ELIDED_WORDS = new Set(["je", "me", "te", "se", "que"]);
const ALL_PERSONS: PersonIndex[] = [0, 1, 2, 3, 4, 5];

const PERSONS_BY_MOOD: Record<Mood, PersonIndex[]> = {
  indicative: ALL_PERSONS,
  subjunctive: ALL_PERSONS,
  conditional: ALL_PERSONS,
  imperative: [1, 3, 4],
  infinitive: [undefined],
  participle: [undefined],
};

export function listConstructions(grammar: VerbGrammar): [Construction, ...Construction[]] {
  const [usualAuxiliary, ...otherAuxiliaries] = grammar.auxiliaries;
  if (!usualAuxiliary) {
    return ["pronominal"];
  }
  return grammar.hasPronominalUse
    ? [usualAuxiliary, ...otherAuxiliaries, "pronominal"]
    : [usualAuxiliary, ...otherAuxiliaries];
}

function findForms({ forms }: VerbSource, tags: MorphTag[]): string[] {
  const morph = formatMorph(tags);
  return forms.filter((candidate) => candidate.morph === morph).map(({ form }) => form);
}

function prependWord(word: string, phrase: string, hasAspiratedH = false): string {
  const startsWithVowelSound =
    /^[aeiouæœ]/.test(phrase.normalize("NFD")) || (phrase.startsWith("h") && !hasAspiratedH);
  return ELIDED_WORDS.has(word) && startsWithVowelSound
    ? `${word.slice(0, -1)}’${phrase}`
    : `${word} ${phrase}`;
}

function addPronouns(verb: Conjugation, mood: Mood, person: PersonIndex, form: string): string {
  const { hasAspiratedH, isImpersonal } = verb.grammar;
  const isPronominal = verb.construction === "pronominal";
  const reflexivePronoun = person === undefined ? "se" : REFLEXIVE_PRONOUNS[person];
  if (mood === "imperative") {
    return isPronominal ? `${form}-${reflexivePronoun === "te" ? "toi" : reflexivePronoun}` : form;
  }
  const predicate = isPronominal ? prependWord(reflexivePronoun, form, hasAspiratedH) : form;
  if (person === undefined) {
    return predicate;
  }
  const subject = isImpersonal ? SUBJECTS[person].replace(/\/.*/, "") : SUBJECTS[person];
  const clause = prependWord(subject, predicate, hasAspiratedH);
  return mood === "subjunctive" ? prependWord("que", clause) : clause;
}

/** Returns the past participle with the agreement of `person`: « allé(e)s », « assis(es) ». */
function formatParticiple(verb: Conjugation, person: PersonIndex): string | undefined {
  const [invariable] = findForms(verb, ["participle", "past", "masculine", "singular"]);
  const agreesWithSubject =
    verb.construction === "pronominal"
      ? !verb.grammar.hasIndirectPronoun
      : verb.construction === "être";
  if (!agreesWithSubject || verb.grammar.isImpersonal) {
    return invariable;
  }
  const number = person === undefined ? "singular" : PERSON_TAGS[person][1];
  const [masculine] = findForms(verb, ["participle", "past", "masculine", number]);
  const [feminine] = findForms(verb, ["participle", "past", "feminine", number]);
  if (!masculine || !feminine || masculine === feminine) {
    return invariable;
  }
  if (feminine.startsWith(masculine)) {
    return `${masculine}(${feminine.slice(masculine.length)})`;
  }
  const stem = masculine.slice(0, -1);
  return feminine === `${stem}es` ? `${stem}(e)s` : `${masculine} (${feminine})`;
}

function conjugateSimpleTense(verb: Conjugation, { mood, tense }: SimpleTense): string[] {
  return PERSONS_BY_MOOD[mood].map((person) => {
    const personTags = person === undefined ? [] : PERSON_TAGS[person];
    const forms =
      mood === "infinitive" ? [verb.infinitive] : findForms(verb, [mood, tense, ...personTags]);
    return forms.map((form) => addPronouns(verb, mood, person, form)).join(" / ");
  });
}

/** A compound cell exists when the verb has that person: « il a plu », but no « j’ai plu ». */
function hasCompoundCell(verb: Conjugation, mood: Mood, person: PersonIndex): boolean {
  if (person === undefined) {
    return true;
  }
  if (mood === "imperative") {
    const presentForms = findForms(verb, [mood, "present", ...PERSON_TAGS[person]]);
    return verb.construction !== "pronominal" && presentForms.length > 0;
  }
  const personMorph = formatMorph(PERSON_TAGS[person]);
  return verb.forms.some(({ morph }) => morph.endsWith(personMorph));
}

function conjugateCompoundTense(
  verb: Conjugation,
  { mood, auxiliaryForms }: SimpleTense
): string[] {
  const auxiliary = verb.construction === "avoir" ? "avoir" : "être";
  return PERSONS_BY_MOOD[mood].map((person, index) => {
    const participle = formatParticiple(verb, person);
    return participle && hasCompoundCell(verb, mood, person)
      ? addPronouns(verb, mood, person, `${auxiliaryForms[auxiliary][index]} ${participle}`)
      : "";
  });
}

function listPastParticiples(verb: Conjugation): string[] {
  const forms = (["singular", "plural"] as const).flatMap((number) => [
    ...findForms(verb, ["participle", "past", "masculine", number]),
    ...findForms(verb, ["participle", "past", "feminine", number]),
  ]);
  return forms.length > 0 ? [...new Set(forms)] : [""];
}

/** Builds every simple and compound tense from the simple forms that the pack stores. */
export function conjugateVerb(
  source: VerbSource,
  construction: Construction = listConstructions(source.grammar)[0]
): Verb {
  const verb = { ...source, construction };
  const tables: Verb["tables"] = {};
  for (const simpleTense of SIMPLE_TENSES) {
    tables[simpleTense.id] = conjugateSimpleTense(verb, simpleTense);
    tables[simpleTense.compoundId] = conjugateCompoundTense(verb, simpleTense);
  }
  tables.participlePast = listPastParticiples(verb);
  return { infinitive: source.infinitive, tables };
}
