import { createEntryId } from "../../../../domain/entryId";
import { createLinks } from "../../../links";
import type { EntryDraft, QuizItemDraft } from "../../../types";

type TestEntryOptions = Partial<EntryDraft> & {
  example?: string;
  synonyms?: string[];
  family?: string[];
};

/** Creates an imported masculine noun of level 4. */
export function createTestEntry(
  headword: string,
  definition: string,
  { example, synonyms = [], family = [], ...overrides }: TestEntryOptions = {}
): EntryDraft {
  return {
    id: createEntryId("french", headword),
    domain: "general",
    minLevel: 4,
    sourceIds: ["wiktionnaire-core"],
    grammar: "nom masculin",
    senses: [{ textByLevel: { 4: definition }, exampleByLevel: { 4: example } }],
    links: { synonyms: createLinks("french", synonyms), family: createLinks("french", family) },
    ...overrides,
  };
}

export function getRightChoice({ choices, answer }: QuizItemDraft) {
  return choices.find((_, index) => index === answer);
}
