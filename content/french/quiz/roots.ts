const ROOT_LENGTH = 4;
const PREFIX =
  /^(?:anti|contre|entre|inter|super|trans|sous|sur|pre|des?|re?|in|im|ir|il|en|em|a|e)(?=.{4})/;
const SHORT_WORD_ENDING = /(?<=^.{3})(?:e|er|ir|re|eur|age|ement)$/;

export function listTokens(text: string): string[] {
  return text.toLowerCase().match(/[a-zà-ÿœ-]+/g) ?? [];
}

/** Returns the first letters of each part of a folded word, with and without its prefix. */
function listRoots(key: string): string[] {
  return key
    .split(" ")
    .filter((part) => part.length >= ROOT_LENGTH - 1)
    .flatMap((part) => [part, part.replace(PREFIX, "")])
    .map((part) => part.replace(SHORT_WORD_ENDING, "").slice(0, ROOT_LENGTH));
}

export function containsRoot(foldedText: string, key: string): boolean {
  return listRoots(key).some((root) => foldedText.includes(root));
}

export function shareRoot(leftKey: string, rightKey: string): boolean {
  return containsRoot(leftKey, rightKey) || containsRoot(rightKey, leftKey);
}
