import { deduplicateBy, groupBy } from "../../../domain/collections";
import { MORPH_CATEGORIES } from "../../../domain/form";
import { LATIN_SEARCH_RULES } from "../../../domain/search/latinRules";
import type { PartOfSpeech } from "../../classical/grammar";
import { findStem } from "../morphology/findStem";
import { inflectLemma } from "../morphology/inflectLemma";
import { isVerb, type Lemma } from "../morphology/morphology";
import type { CorpusToken } from "./readCorpus";

const { normalize } = LATIN_SEARCH_RULES;

/** Tags are automatic, so one occurrence does not establish an analysis. */
const MIN_ANALYSIS_COUNT = 2;
const GRADABLE_MODELS = /^(?:bonus|pulcher|fortis|acer|ingens)$/;
const SUPERLATIVES_IN_LIMUS = /^(?:facil|difficil|(?:dis)?simil|gracil|humil)is$/;

/** Only a passive with a plural subject, or an agreeing participle, shows that a verb is transitive. */
function findPassive(lemma: Lemma, tokens: CorpusToken[]): Lemma["passive"] {
  const passiveKeys = new Set(
    tokens
      .filter(({ features }) => features.includes("Voice=Pass"))
      .map(({ text }) => normalize(text))
  );
  if (passiveKeys.size === 0) {
    return "none";
  }
  const morphs = inflectLemma(lemma)
    .flat()
    .filter(({ form, morph }) => morph.includes("passive") && passiveKeys.has(normalize(form)))
    .map(({ morph }) => morph);
  return morphs.some((morph) => /third plural|nominative (?:masculine|feminine)/.test(morph))
    ? undefined
    : "impersonal";
}

function createAdjectiveDegrees(lemma: Lemma): [string, string] {
  const { headword } = lemma;
  const stem = findStem(lemma);
  if (headword.endsWith("er")) {
    return [`${stem}ior`, `${headword}rimus`];
  }
  return [`${stem}ior`, SUPERLATIVES_IN_LIMUS.test(headword) ? `${stem}limus` : `${stem}issimus`];
}

function createAdverbDegrees({ headword }: Lemma): [string, string] {
  const stem = headword.replace(/(?:[eo]|iter|(?<=nt)er)$/, "");
  return [`${stem}ius`, `${stem}issimē`];
}

function keepAttestedDegrees(
  [comparative, superlative]: [string, string],
  tokens: CorpusToken[]
): Pick<Lemma, "comparative" | "superlative"> {
  const isAttested = (form: string, feature: string): boolean => {
    const stemKey = normalize(form).slice(0, -2);
    return tokens.some(
      ({ text, features }) => features.includes(feature) && normalize(text).startsWith(stemKey)
    );
  };
  return {
    comparative: isAttested(comparative, "Deg=Comp") ? comparative : undefined,
    superlative: isAttested(superlative, "Deg=Sup") ? superlative : undefined,
  };
}

function listAttestedCells({ headword }: Lemma, tokens: CorpusToken[]): Record<string, string> {
  const cells = [
    ...groupBy(tokens, ({ text, features }) => `${normalize(text)} ${features}`).values(),
  ]
    .filter((occurrences) => occurrences.length >= MIN_ANALYSIS_COUNT)
    .sort((left, right) => right.length - left.length)
    .flatMap(([{ text, features }]): [string, string][] => {
      const [, caseCode, numberCode] =
        /^case=(\w+)\|numb=(\w+)$/.exec(features.toLowerCase()) ?? [];
      const caseTag = caseCode && MORPH_CATEGORIES.case.find((tag) => tag.startsWith(caseCode));
      const number = numberCode === "sing" ? "singular" : "plural";
      return caseTag ? [[`${caseTag} ${number}`, headword.charAt(0) + text.slice(1)]] : [];
    });
  return Object.fromEntries(deduplicateBy(cells, ([morph]) => morph));
}

/**
 * Collatinus does not say which verbs have a passive or which adjectives have degrees. `tokens`, the
 * occurrences of the lemma, decide what its tables show.
 */
export function applyCorpusEvidence(
  lemma: Lemma,
  partOfSpeech: PartOfSpeech | undefined,
  tokens: CorpusToken[]
): Lemma {
  if (isVerb(lemma)) {
    return { ...lemma, passive: lemma.passive ?? findPassive(lemma, tokens) };
  }
  if (GRADABLE_MODELS.test(lemma.model ?? "")) {
    return { ...lemma, ...keepAttestedDegrees(createAdjectiveDegrees(lemma), tokens) };
  }
  if (partOfSpeech === "adverb") {
    return { ...lemma, ...keepAttestedDegrees(createAdverbDegrees(lemma), tokens) };
  }
  const isNoun = partOfSpeech === "noun" || partOfSpeech === "properNoun";
  return isNoun && !lemma.model ? { ...lemma, forms: listAttestedCells(lemma, tokens) } : lemma;
}
