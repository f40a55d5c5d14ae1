import { foldText } from "../../../domain/search/foldText";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { createItemRandom, createWordItem, getHighestLevel, quoteText } from "./createWordItem";
import { getFirstSentence } from "./definition";
import { revealsWord } from "./quizWord";
import { containsRoot, shareInitials } from "./roots";
import { listTextStems } from "./stems";
import { hasIntersection, type Vocabulary, type VocabularyWord } from "./vocabulary";

type Etymon = { language: string; spelling: string; gloss: string };

const MIN_ETYMOLOGY_LEVEL = 3;
const MAX_EXPLANATION_LENGTH = 140;
/** A shorter loanword often has a more common homograph: « ben ». */
const MIN_LOANWORD_LENGTH = 4;

/** Latin and Greek stand behind too many loanwords to be wrong choices. */
const LOAN_LANGUAGES =
  "anglais italien espagnol allemand arabe russe néerlandais portugais japonais turc hébreu persan chinois breton".split(
    " "
  );

/** They share too many words to be told apart: « skipper » is English, from Dutch. */
const GERMANIC_LANGUAGES = new Set(["anglais", "allemand", "néerlandais"]);

const ORIGIN = "^(?:\\([^)]*\\) )?(?:Du |De l’|Emprunté? (?:au |à l’|du |de l’))";
const LOAN_PATTERN = new RegExp(`${ORIGIN}(${LOAN_LANGUAGES.join("|")}) `);
const ETYMON_PATTERN = new RegExp(
  `${ORIGIN}(?:bas )?(latin|grec)(?: ancien| classique| tardif| médiéval| chrétien)? ` +
    "([\\p{L}\\p{M}]+)(?:, ([\\p{L}\\p{M}]+))?(?:, | \\()«\\s([^»;().[]{3,45})\\s»",
  "u"
);
const PLACEHOLDER_GLOSS = /même sens|sens identique|^id(?:em)?$/;
const INFINITIVE_GLOSS = /^(?:se |s’)?\p{L}+(?:er|ir|[dt]re|[au]ire|[dlr]ire)(?![\p{L}-])/u;
/** Several languages coined such words from the same Latin or Greek parts. */
const LEARNED_ENDING = /(?:on|um|ome|ène|ine|is[mt]e|ique|iser|ité|ie|el|al|if|[ae]nce)$/;
const UNCERTAIN_ORIGIN =
  /peut-être|probabl|incertain|obscur|hypoth|discuté|controvers|\bou (?:bien |plutôt )?d[ue’]/i;

function parseEtymon(word: VocabularyWord): Etymon | undefined {
  const [, language, spelling, transliteration, gloss] =
    ETYMON_PATTERN.exec(word.entry.etymology ?? "") ?? [];
  if (!language || !spelling || !gloss || PLACEHOLDER_GLOSS.test(gloss)) {
    return undefined;
  }
  const foldedGloss = foldText(gloss);
  const isRevealing =
    revealsWord({ text: gloss, foldedText: foldedGloss, stems: listTextStems(gloss) }, word) ||
    shareInitials(foldedGloss, word.key);
  // Such a gloss would stand out among those of the peers of the word.
  const hasOtherPartOfSpeech = INFINITIVE_GLOSS.test(gloss) !== word.grammar.startsWith("verbe");
  // The first Latin word of an imported etymology may be that of one component only.
  const isComponent =
    !word.isAuthored && language === "latin" && !foldText(spelling).startsWith(word.key.charAt(0));
  return !isRevealing && !hasOtherPartOfSpeech && !isComponent
    ? { language, spelling: language === "grec" ? (transliteration ?? spelling) : spelling, gloss }
    : undefined;
}

function createLanguageItem(word: VocabularyWord): QuizItemDraft | undefined {
  const { id: entryId, etymology = "" } = word.entry;
  const language = LOAN_PATTERN.exec(etymology)?.[1];
  const explanation = getFirstSentence(etymology);
  if (
    !language ||
    explanation.length > MAX_EXPLANATION_LENGTH ||
    containsRoot(foldText(language), word) ||
    word.headword.length < MIN_LOANWORD_LENGTH ||
    LEARNED_ENDING.test(word.headword)
  ) {
    return undefined;
  }
  const key = { type: "etymology", entryId, variant: "language" } as const;
  const random = createItemRandom(key);
  const distractors = pickDistractors(
    LOAN_LANGUAGES,
    (other) =>
      !etymology.includes(other) &&
      !(GERMANIC_LANGUAGES.has(language) && GERMANIC_LANGUAGES.has(other)),
    random
  );
  return (
    distractors && {
      ...key,
      minLevel: getHighestLevel(word, { level: MIN_ETYMOLOGY_LEVEL }),
      prompt: `À quelle langue le français a-t-il emprunté ${quoteText(word.headword)}\u00A0?`,
      explanation,
      ...createChoices(language, distractors, random),
    }
  );
}

function createEtymonItems(
  vocabulary: Vocabulary,
  etymons: Map<VocabularyWord, Etymon | undefined>,
  word: VocabularyWord
): (QuizItemDraft | undefined)[] {
  const etymon = etymons.get(word);
  if (!etymon) {
    return [];
  }
  const { language, spelling, gloss } = etymon;
  const glossStems = listTextStems(gloss);
  // No distractor can be checked against a gloss without stems: « vin ».
  if (glossStems.size === 0) {
    return [];
  }
  const origin = `Le mot ${quoteText(word.headword)} vient du ${language} ${spelling}`;
  const question = {
    type: "etymology",
    entryId: word.entry.id,
    minLevel: getHighestLevel(word, { level: MIN_ETYMOLOGY_LEVEL }),
    explanation: `${origin}, ${quoteText(gloss)}.`,
    answerWord: word,
    candidates: vocabulary.listPeers(word),
    isDistractor: (candidate: VocabularyWord) =>
      etymons.get(candidate) !== undefined &&
      !hasIntersection(glossStems, candidate.meaningStems) &&
      !hasIntersection(glossStems, candidate.originStems) &&
      !hasIntersection(candidate.originStems, word.meaningStems),
  } as const;
  return [
    createWordItem({
      ...question,
      variant: "word",
      prompt: `Quel mot vient d’un mot ${language} qui signifiait ${quoteText(gloss)}\u00A0?`,
    }),
    createWordItem({
      ...question,
      variant: "gloss",
      prompt: `${origin}. Que signifiait ce mot ${language}\u00A0?`,
      getChoice: (choice) => etymons.get(choice)?.gloss,
    }),
  ];
}

/** Asks for the language of a loanword, and for the meaning of an etymon in both directions. */
export function createEtymologyItems(vocabulary: Vocabulary): QuizItemDraft[] {
  const words = vocabulary.words.filter(
    ({ entry }) =>
      entry.etymology && !entry.isEtymologyRestricted && !UNCERTAIN_ORIGIN.test(entry.etymology)
  );
  const etymons = new Map(words.map((word) => [word, parseEtymon(word)]));
  return words
    .flatMap((word) => [createLanguageItem(word), ...createEtymonItems(vocabulary, etymons, word)])
    .filter((item) => item !== undefined);
}
