import { groupBy } from "../../domain/collections";
import { listWords } from "../../domain/words";
import { countHashes, hashWindows } from "../hashWindows";
import { memoize } from "../memoize";
import type { Collection, RecordIssue } from "./collection";

const PHRASE_WORD_COUNT = 8;
const MAX_USES_PER_PHRASE = 8;

function getPhrase(text: string, wordIndex: number): string {
  return listWords(text.toLowerCase())
    .slice(wordIndex, wordIndex + PHRASE_WORD_COUNT)
    .join(" ");
}

/** A long phrase that many entries share is the mark of templated prose. */
export function checkRecurringPhrases<Item>(
  collection: Collection<Item>,
  records: Item[]
): RecordIssue<Item>[] {
  let wordCount = 0;
  const getWordId = memoize<string, number>(() => ++wordCount);
  const definitions = records.flatMap((record) =>
    collection.listDefinitions(record).map(({ text, path }) => {
      const wordIds = listWords(text.toLowerCase()).map(getWordId);
      return { record, text, path, hashes: hashWindows(wordIds, PHRASE_WORD_COUNT) };
    })
  );

  // Of a million phrases, only those with a frequent hash are built and compared as strings.
  const hashCounts = countHashes(definitions.map(({ hashes }) => hashes));
  const isFrequent = (hash: number): boolean => (hashCounts[hash] ?? 0) > MAX_USES_PER_PHRASE;
  const uses = definitions
    .filter(({ hashes }) => hashes.some(isFrequent))
    .flatMap(({ record, text, path, hashes }) =>
      hashes.flatMap((hash, index) =>
        isFrequent(hash) ? { record, path, phrase: getPhrase(text, index) } : []
      )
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
