import type { WordListGetter } from "../wordLists";
import { findStandardSpelling } from "./cleanText";
import { findBaseWord } from "./etymology";
import type { ImportedSense, Section } from "./importedWord";

/** Decides what children must not see, from labels, the blocklist and keywords. */
export type ContentFilter = {
  /** `text` has a sexual or insulting keyword, or a word of the blocklist. */
  isCrudeText: (text: string) => boolean;
  /** The sense is sexual or insulting, and not only slang or pejorative. */
  isCrudeSense: (sense: ImportedSense) => boolean;
  isRestrictedSense: (sense: ImportedSense) => boolean;
  /** The main sense of the word stays visible whatever the signals say: « vagin », « nazi ». */
  isAllowedWord: (headword: string) => boolean;
  /** The word is hidden even where one of its senses is harmless. */
  isRestrictedWord: (headword: string, mainSection: Section) => boolean;
};

const CRUDE_LABEL =
  /(?<!nom )vulgaire|injurieux|insulte|sexualité|sexuel|^racis[tm]e$|antisémite|bdsm|porno|prostitution|trivial|blasphém|grossophobie/i;
const INFORMAL_LABEL = /argot|^populaire|péjoratif|verlan|très familier|mépris|dépréciatif/i;
const FIGURATIVE_LABEL = /familier|figuré|euphémisme|plaisanterie|analogie|ironique|métonymie/i;
const SCIENTIFIC_LABEL = /anatomie|médecine|logie$|botanique|chirurgie|génétique|élevage/i;

const INTIMATE_TERMS =
  "sexes?|pénis|phallus|vulves?|vagins?|clitoris|testicules?|anus|seins|fesses|sperme|érection|" +
  "(?:organes?|parties|appareil) (?:sexuel|génita|intime)\\p{L}*";
const INTIMATE_TERM = new RegExp(`(?<!\\p{L})(?:${INTIMATE_TERMS}|sexuel\\p{L}*)(?!\\p{L})`, "iu");
/** A nickname is defined by the organ alone: « Sexe de la femme. » */
const INTIMATE_GLOSS = new RegExp(
  `(?:^|[,;:)] )(?:(?:le|la|les|un|une|petits?|gros|grand) |l’)*(?:${INTIMATE_TERMS})(?!\\p{L})`,
  "iu"
);

export function hasIntimateTerm(text: string): boolean {
  return INTIMATE_TERM.test(text);
}

export function hasRestrictedLabel(labels: readonly string[]): boolean {
  return hasLabel(labels, CRUDE_LABEL) || hasLabel(labels, INFORMAL_LABEL);
}

function hasLabel(labels: readonly string[], pattern: RegExp): boolean {
  return labels.some((label) => pattern.test(label));
}

/** A keyword matches whole words, and its `*` stands for any ending. */
function createKeywordPattern(keywords: ReadonlySet<string>): RegExp {
  const alternatives = Array.from(keywords, (keyword) =>
    keyword.replace(/[^\p{L}’ *-]/gu, "").replaceAll("*", "[a-zà-ÿœ]*")
  );
  return new RegExp(`(?:^|[^a-zà-ÿœ])(?=[a-zà-ÿœ])(?:${alternatives.join("|")})(?![a-zà-ÿœ])`);
}

export function createContentFilter(getWordList: WordListGetter): ContentFilter {
  const allowedWords = getWordList("allowedWords");
  const ambiguousWords = getWordList("restrictedHeadwords");
  const blockedForms = new Set(
    [...getWordList("restrictedWords")].flatMap((word) => [word, `${word}s`])
  );
  const keywordPattern = createKeywordPattern(getWordList("restrictedKeywords"));

  function isBlockedToken(token: string): boolean {
    const hasBlockedPart =
      blockedForms.has(token) ||
      (token.includes("-") && token.split("-").some((part) => blockedForms.has(part)));
    return hasBlockedPart && !allowedWords.has(token);
  }

  function isCrudeText(text: string): boolean {
    const lowercaseText = text.toLowerCase();
    return (
      keywordPattern.test(lowercaseText) || lowercaseText.split(/[^a-zà-ÿœ-]+/).some(isBlockedToken)
    );
  }

  function isCrudeSense({ text, labels }: ImportedSense): boolean {
    if (hasLabel(labels, CRUDE_LABEL) || isCrudeText(text)) {
      return true;
    }
    return (
      hasIntimateTerm(text) &&
      (hasLabel(labels, FIGURATIVE_LABEL) ||
        hasLabel(labels, INFORMAL_LABEL) ||
        (INTIMATE_GLOSS.test(text) && !hasLabel(labels, SCIENTIFIC_LABEL)))
    );
  }

  function isRestrictedSense(sense: ImportedSense): boolean {
    return hasLabel(sense.labels, INFORMAL_LABEL) || isCrudeSense(sense);
  }

  function isRestrictedWord(headword: string, { senses: [sense], etymology }: Section): boolean {
    if (allowedWords.has(headword)) {
      return false;
    }
    return (
      isCrudeText(headword) ||
      ambiguousWords.has(headword) ||
      ambiguousWords.has(findStandardSpelling(sense?.text ?? "") ?? "") ||
      blockedForms.has(findBaseWord(etymology) ?? "") ||
      hasLabel(sense?.labels ?? [], CRUDE_LABEL)
    );
  }

  return {
    isCrudeText,
    isCrudeSense,
    isRestrictedSense,
    isRestrictedWord,
    isAllowedWord: (headword) => allowedWords.has(headword),
  };
}
