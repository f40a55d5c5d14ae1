import { listEntries } from "../../database/pack/entries";
import { listForms } from "../../database/pack/forms";
import type { Pack } from "../../database/pack/pack";
import { decodeQuizItem, listStoredQuizItems } from "../../database/pack/quizItems";
import type { Entry } from "../../domain/entry";
import { conjugateVerb, type Verb } from "../../domain/french/conjugateVerb";
import type { QuizItem } from "../../domain/quizItem";

const PAGE_SIZE = 1000;

async function* exportEntries(pack: Pack): AsyncGenerator<Entry> {
  for (let offset = 0; offset < (pack.metadata.counts.entries ?? 0); offset += PAGE_SIZE) {
    yield* await listEntries(pack, offset, PAGE_SIZE);
  }
}

async function* exportVerbs(pack: Pack): AsyncGenerator<Verb> {
  for await (const { id, headword, extras } of exportEntries(pack)) {
    if (extras.verb) {
      const forms = await listForms(pack, id);
      yield conjugateVerb({ infinitive: headword, grammar: extras.verb, forms });
    }
  }
}

async function* exportQuizItems(pack: Pack): AsyncGenerator<QuizItem> {
  for (const { firstPosition, count } of pack.metadata.quizPools) {
    const positions = Array.from({ length: count }, (_, index) => firstPosition + index);
    const storedItems = await listStoredQuizItems(pack, positions);
    yield* storedItems.map((storedItem) => decodeQuizItem(pack, storedItem));
  }
}

export const RECORD_KINDS = ["entries", "verbs", "quizzes"] as const;

export const RECORD_EXPORTERS: Record<
  (typeof RECORD_KINDS)[number],
  (pack: Pack) => AsyncIterable<object>
> = {
  entries: exportEntries,
  verbs: exportVerbs,
  quizzes: exportQuizItems,
};
