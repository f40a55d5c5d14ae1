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

  /**
   * `headword` is allowlisted (« vagin », « nazi ») and `mainSense` has no vulgar label and no
   * blocklisted word. The first sense of an allowlisted word can be a crude homograph: « tutu ».
   */
  isAllowedSense: (headword: string, mainSense: ImportedSense) => boolean;
  /** The word is hidden even where one of its senses is harmless. */
  isRestrictedWord: (headword: string, mainSection: Section) => boolean;
};

const CRUDE_LABEL =
  /(?<!nom )vulgaire|injurieux|insulte|sexualité|sexuel|^racis[tm]e$|antisémite|bdsm|porno|prostitution|trivial|blasphém|grossophobie/i;
const INFORMAL_LABEL = /argot|^populaire|péjoratif|verlan|très familier|mépris|dépréciatif/i;
const FIGURATIVE_LABEL = /familier|figuré|euphémisme|plaisanterie|analogie|ironique|métonymie/i;
const SCIENTIFIC_LABEL = /anatomie|médecine|logie$|botanique|chirurgie|génétique|élevage/i;

const COMPOUND_WORD = /\p{L}+(?:-\p{L}+)+/gu;

/** Its derivatives have left its sense behind: culotte, culasse, reculer. */
const HARMLESS_BASE = "cul";

const INTIMATE_TERMS =
  "sexe(?<!(?:de|du|même|autre) sexe)|pénis|phallus|vulves?|vagins?|clitoris|testicules?|anus|seins|fesses|sperme|" +
  "(?:organes?|parties|appareil) (?:sexuel|génita|intime)[a-z]*";
const INTIMATE_TERM = new RegExp(`\\b(?:${INTIMATE_TERMS}|sexuel[a-z]*)\\b`, "i");
/** A nickname is defined by the organ alone: « Sexe de la femme. » */
const INTIMATE_GLOSS = new RegExp(
  `(?:^|[,;:)] )(?:(?:le|la|les|un|une|petits?|gros|grand) |l’)*(?:${INTIMATE_TERMS})\\b`,
  "i"
);

/** An unlabelled slur is defined by its target alone: « Homme homosexuel. » */
const SLUR_GLOSS =
  /^(?:homme |femme |jeune |être )?(?:homosexuel(?:le)?|lesbienne|con)(?:[.,]| ;)/i;

export function hasIntimateTerm(text: string): boolean {
  return INTIMATE_TERM.test(text);
}

/** An unlabelled or figurative sense that follows a crude one usually extends it. */
export function extendsPreviousSense({ labels }: ImportedSense): boolean {
  return (
    labels.length === 0 || hasLabel(labels, FIGURATIVE_LABEL) || labels.includes("par extension")
  );
}

export function hasRestrictedLabel(labels: readonly string[]): boolean {
  return hasLabel(labels, CRUDE_LABEL) || hasLabel(labels, INFORMAL_LABEL);
}

function hasLabel(labels: readonly string[], pattern: RegExp): boolean {
  return labels.some((label) => pattern.test(label));
}

/** A keyword matches whole words and their plural, and its `*` stands for any ending. */
function createKeywordPattern(keywords: string[]): RegExp {
  const alternatives = keywords.map((keyword) =>
    keyword.replace(/[^\p{L}’ *-]/gu, "").replaceAll("*", "[a-zà-ÿœ]*")
  );
  return new RegExp(`(?:^|[^a-zà-ÿœ])(?=[a-zà-ÿœ]{2})(?:${alternatives.join("|")})s?(?![a-zà-ÿœ])`);
}

export function createContentFilter(getWordList: WordListGetter): ContentFilter {
  const allowedWords = getWordList("allowedWords");
  const blockedHeadwords = getWordList("restrictedHeadwords");
  const blockedWords = getWordList("restrictedWords");
  const keywordPattern = createKeywordPattern([
    ...blockedWords,
    ...getWordList("restrictedKeywords"),
  ]);

  const blockedWordPattern = createKeywordPattern([...blockedWords]);

  function matchesPattern(pattern: RegExp, text: string): boolean {
    // The pattern reads a hyphen as a word boundary, which would flag « cul-de-sac ».
    const lowercaseText = text.toLowerCase();
    return (
      pattern.test(lowercaseText) &&
      pattern.test(
        lowercaseText.replace(COMPOUND_WORD, (word) => (allowedWords.has(word) ? "" : word))
      )
    );
  }

  function isCrudeText(text: string): boolean {
    return matchesPattern(keywordPattern, text);
  }

  function isAllowedSense(headword: string, { text, labels }: ImportedSense): boolean {
    return (
      allowedWords.has(headword) &&
      !labels.some((label) => label.toLowerCase() === "vulgaire") &&
      !matchesPattern(blockedWordPattern, text)
    );
  }

  function isCrudeSense({ text, labels }: ImportedSense): boolean {
    if (hasLabel(labels, CRUDE_LABEL) || isCrudeText(text) || SLUR_GLOSS.test(text)) {
      return true;
    }
    return (
      hasIntimateTerm(text) &&
      (hasLabel(labels, FIGURATIVE_LABEL) ||
        hasLabel(labels, INFORMAL_LABEL) ||
        (INTIMATE_GLOSS.test(text) && !hasLabel(labels, SCIENTIFIC_LABEL)))
    );
  }

  function isRestrictedWord(headword: string, { senses: [sense], rawEtymology }: Section): boolean {
    if (allowedWords.has(headword)) {
      return false;
    }
    const base = findBaseWord(rawEtymology) ?? "";
    return (
      isCrudeText(headword) ||
      blockedHeadwords.has(headword.toLowerCase()) ||
      blockedHeadwords.has(findStandardSpelling(sense?.text ?? "") ?? "") ||
      (base !== HARMLESS_BASE && blockedWords.has(base)) ||
      (sense !== undefined && isCrudeSense(sense))
    );
  }

  return {
    isCrudeText,
    isCrudeSense,

    isRestrictedWord,
    isAllowedSense,
  };
}
