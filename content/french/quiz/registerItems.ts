import { createChoices, createOrdering } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { REGISTER_LABELS } from "../grammar";
import type { RegisterTriple } from "./collections";
import { createItemRandom, quoteText } from "./createWordItem";
import type { EntryLookup } from "./entryLookup";

const REGISTERS = ["familiar", "standard", "formal"] as const;
const REGISTER_NAMES = { ...REGISTER_LABELS, standard: "courant" };

function createTripleItems(triple: RegisterTriple, findEntry: EntryLookup): QuizItemDraft[] {
  const { minLevel } = triple;
  const headwords = REGISTERS.map((register) => triple[register]);
  const entry = findEntry(headwords.toReversed(), minLevel);
  if (!entry) {
    return [];
  }
  const statements = REGISTERS.map(
    (register) => `${quoteText(triple[register])} est ${REGISTER_NAMES[register]}`
  );
  const common = {
    type: "register",
    entryId: entry.id,
    variant: triple.familiar,
    minLevel,
    explanation: `En ce sens, ${statements.join(", ")}.`,
  } as const;

  const choiceItems = REGISTERS.map((register) => {
    const headword = triple[register];
    const distractors = headwords.filter((other) => other !== headword);
    const item = {
      ...common,
      entryId: (findEntry([headword, ...distractors], minLevel) ?? entry).id,
      variant: `${triple.familiar} ${register}`,
      prompt: `Laquelle de ces façons de dire appartient au registre ${REGISTER_NAMES[register]}\u00A0?`,
    };
    return { ...item, ...createChoices(headword, distractors, createItemRandom(item)) };
  });
  const orderingItem = {
    ...common,
    prompt: "Classez ces façons de dire, de la plus familière à la plus soutenue.",
    ...createOrdering(headwords, createItemRandom(common)),
  };
  return [...choiceItems, orderingItem];
}

export function createRegisterItems(
  triples: RegisterTriple[],
  findEntry: EntryLookup
): QuizItemDraft[] {
  return triples.flatMap((triple) => createTripleItems(triple, findEntry));
}
