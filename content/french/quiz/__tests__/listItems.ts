import type { QuizType } from "../../../../domain/quizItem";
import { DATA_DIRECTORY } from "../../../paths";
import type { EntryDraft } from "../../../types";
import { createQuizItems } from "../createQuizItems";
import { createTestEntry, getRightChoice } from "./createTestEntry";

const UNRELATED_ENTRIES = [
  createTestEntry("tabouret", "Siège sans dossier."),
  createTestEntry("volcan", "Montagne qui crache de la lave."),
  createTestEntry("maillet", "Outil à enfoncer les clous."),
];
export const UNRELATED_HEADWORDS = ["maillet", "tabouret", "volcan"];

/** Returns the items of the first of `entries`. */
export function listItems(type: QuizType, ...entries: [EntryDraft, ...EntryDraft[]]) {
  const listFormGroups = ({ id }: EntryDraft) => [
    [{ form: `${id.replace("french:", "")}s`, morph: "plural" }],
  ];
  return createQuizItems(
    { entries: [...entries, ...UNRELATED_ENTRIES], listFormGroups },
    DATA_DIRECTORY
  )
    .filter((item) => item.type === type && item.entryId === entries[0].id)
    .map((item) => ({
      ...item,
      rightChoice: getRightChoice(item),
      distractors: item.choices.filter((choice) => choice !== getRightChoice(item)).sort(),
    }));
}
