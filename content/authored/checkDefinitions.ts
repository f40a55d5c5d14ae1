import { groupBy } from "../../domain/collections";
import type { Collection, Definition, RecordIssue } from "./collection";

const MAX_LEVEL_1_WORD_COUNT = 20;
const MAX_LEVEL_WITHOUT_HEADWORD = 4;
const PHRASE_WORD_COUNT = 8;
const MAX_USES_PER_PHRASE = 8;

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d]+(?:[-’][\p{L}\d]+)*/gu) ?? [];
}

/** A word between guillemets is mentioned, not used. */
function usesWord(text: string, word: string): boolean {
  const joinWords = (value: string): string => listWords(value).join(" ").replaceAll("’", " ");
  const paddedText = ` ${joinWords(text.replace(/«.*?»/g, ""))} `;
  return ["", "s"].some((suffix) => paddedText.includes(` ${joinWords(word)}${suffix} `));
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
  const wordCount = listWords(text).length;
  if (level === 1 && wordCount > MAX_LEVEL_1_WORD_COUNT) {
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

function listPhrases(text: string): string[] {
  const words = listWords(text);
  return words
    .slice(PHRASE_WORD_COUNT - 1)
    .map((_, index) => words.slice(index, index + PHRASE_WORD_COUNT).join(" "));
}

/** A long phrase that many entries share is the mark of templated prose. */
export function checkRecurringPhrases<Item>(
  collection: Collection<Item>,
  records: Item[]
): RecordIssue<Item>[] {
  const uses = records.flatMap((record) =>
    collection
      .listDefinitions(record)
      .flatMap(({ text, path }) => listPhrases(text).map((phrase) => ({ record, path, phrase })))
  );
  return [...groupBy(uses, ({ phrase }) => phrase).values()]
    .filter((phraseUses) => phraseUses.length > MAX_USES_PER_PHRASE)
    .flatMap((phraseUses) =>
      phraseUses.map(({ record, path, phrase }) => ({
        record,
        path,
        message: `"${phrase}" recurs in ${phraseUses.length} definitions, at most ${MAX_USES_PER_PHRASE} allowed`,
      }))
    );
}
