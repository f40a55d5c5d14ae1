import { foldText } from "../../../domain/search/foldText";

/** `key` is the folded headword, and `roots` is `listRoots(key)`. */
export type Spelling = { key: string; roots: string[] };

const ROOT_LENGTH = 4;
export const INITIAL_COUNT = 3;
const PREFIX =
  /^(?:anti|contre|entre|inter|super|trans|sous|sur|pre|des?|re?|in|im|ir|il|en|em|a|e)(?=.{4})/;
const FUNCTION_WORDS =
  "[dls]es|une|qu[ie]|par|pour|sur|sous|son|est|pas|dans|avec|sans|plus|tres|dont|tou[ts]|etre|fait|dit";
const SHORT_ROOT = new RegExp(
  `\\b(?!(?:${FUNCTION_WORDS})\\b)[a-z]{2}([a-z])(?=(?:\\1?e[ers]?|[a-z])?\\b)`,
  "g"
);
const SHORT_WORD_ENDING = /(?<=^.{3})(?:e|er|ir|re|eur|age|ement)$/;
const SHORT_NOUN =
  /(?:\b(?:les?|la|du|des?|une?|en) |\b[ld]’)(?!une|son|[sc]es|qu[ie]|tous|plus)([a-zà-ÿ]{2})[a-zà-ÿ]s?(?![a-zà-ÿ])/g;
const PROPER_NAME = /[ ’]([A-ZÉ][a-zà-ÿ]{2})/g;

export function listTokens(text: string): string[] {
  return text.toLowerCase().match(/[a-zà-ÿœ-]+/g) ?? [];
}

/** Returns the first letters of each part of a folded word, with and without its prefix. */
export function listRoots(key: string): string[] {
  const roots = key
    .split(" ")
    .filter((part) => part.length >= INITIAL_COUNT)
    .flatMap((part) => [part, part.replace(PREFIX, "")])
    .map((part) => part.replace(SHORT_WORD_ENDING, "").slice(0, ROOT_LENGTH));
  return [...new Set(roots)];
}

export function containsRoot(foldedText: string, { roots }: Spelling): boolean {
  return roots.some((root) => foldedText.includes(root));
}

/** Finds a root of three letters: « type » for « atypique », « dur » for « endurcir ». */
export function containsShortRoot(foldedText: string, { roots }: Spelling): boolean {
  return (foldedText.match(SHORT_ROOT) ?? []).some((shortRoot) =>
    roots.some((root) => root.startsWith(shortRoot))
  );
}

/** Finds a base too short or too altered to hold a root: « thé » for « théière », « Pérou ». */
export function containsBaseNoun(text: string, { key }: Spelling): boolean {
  return [...text.matchAll(SHORT_NOUN), ...text.matchAll(PROPER_NAME)].some(
    ([, initials]) => initials && key.startsWith(foldText(initials))
  );
}

export function shareRoot(left: Spelling, right: Spelling): boolean {
  return containsRoot(left.key, right) || containsRoot(right.key, left);
}

/** Tells whether a word of `foldedText` starts like `key`: « admettre » and « admission ». */
export function shareInitials(foldedText: string, key: string): boolean {
  return ` ${foldedText}`.includes(` ${key.slice(0, INITIAL_COUNT)}`);
}
