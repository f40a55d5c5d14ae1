import { listWords } from "../../domain/words";
import type { Collection, Definition, RecordIssue } from "./collection";

const MAX_LEVEL_1_WORD_COUNT = 20;
const MAX_LEVEL_WITHOUT_HEADWORD = 4;

function joinWords(text: string): string {
  return listWords(text.toLowerCase()).join(" ").replaceAll("’", " ");
}

/** A word between guillemets is mentioned, not used. */
function usesWord(text: string, word: string): boolean {
  const paddedText = ` ${joinWords(text.replace(/«.*?»/g, ""))} `;
  const phrase = joinWords(word);
  return paddedText.includes(` ${phrase} `) || paddedText.includes(` ${phrase}s `);
}

function findDefinitionFault(
  { level, text }: Definition,
  previousDefinitions: Definition[],
  definedWord: string | undefined
): string | undefined {
  const repeated = previousDefinitions.find((previous) => previous.text === text);
  if (repeated) {
    return `repeats the text of ${repeated.path.map(String).join(".")}`;
  }
  const wordCount = level === 1 ? listWords(text).length : 0;
  if (wordCount > MAX_LEVEL_1_WORD_COUNT) {
    return `a level 1 text has at most ${MAX_LEVEL_1_WORD_COUNT} words, received ${wordCount}`;
  }
  if (definedWord && level <= MAX_LEVEL_WITHOUT_HEADWORD && usesWord(text, definedWord)) {
    return `a level ${level} definition must not use its headword "${definedWord}"`;
  }
  return undefined;
}

export function checkDefinitions<Item>(
  collection: Collection<Item>,
  record: Item
): RecordIssue<Item>[] {
  const definedWord = collection.getDefinedWord?.(record);
  return collection.listDefinitions(record).flatMap((definition, index, definitions) => {
    const message = findDefinitionFault(definition, definitions.slice(0, index), definedWord);
    return message ? [{ record, path: definition.path, message }] : [];
  });
}
