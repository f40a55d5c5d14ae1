import type { QuizItem } from "../quizItem";
import { createQuestion, getChoiceState, isAnswerCorrect } from "../quizQuestion";
import { createRandom } from "../random";

const CHOICE_ITEM: QuizItem = {
  id: "law:dol/meaning/",
  dictId: "law",
  entryId: "law:dol",
  type: "meaning",
  minLevel: 1,
  prompt: "dol",
  choices: ["a", "b", "c"],
  answer: 1,
  explanation: "",
};
const ORDERING_ITEM: QuizItem = { ...CHOICE_ITEM, answer: [2, 0, 1] };

function listChoiceOrders(item: QuizItem) {
  const random = createRandom("seed");
  return new Set(
    Array.from({ length: 200 }, () => createQuestion(item, random).choiceOrder.join())
  );
}

it("shows the choices in every possible order", () => {
  expect(listChoiceOrders(CHOICE_ITEM).size).toBe(6);
});

it("never starts an ordering question solved", () => {
  expect(listChoiceOrders(ORDERING_ITEM)).not.toContain("2,0,1");
});

it.each([
  { item: CHOICE_ITEM, selection: [1], expected: true },
  { item: CHOICE_ITEM, selection: [0], expected: false },
  { item: ORDERING_ITEM, selection: [2, 0, 1], expected: true },
  { item: ORDERING_ITEM, selection: [2, 1, 0], expected: false },
  { item: ORDERING_ITEM, selection: [2, 0], expected: false },
])("grades selection $selection against answer $item.answer", ({ item, selection, expected }) => {
  expect(isAnswerCorrect(item, selection)).toBe(expected);
});

it.each([
  ["a partial ordering", ORDERING_ITEM, [2], false, ["available", "available", "selected"]],
  ["a wrong ordering", ORDERING_ITEM, [2, 1, 0], true, ["incorrect", "incorrect", "correct"]],
  ["a wrong choice", CHOICE_ITEM, [0], true, ["incorrect", "correct", "unused"]],
])("marks the choices of %s", (_, item, selection, isAnswered, expected) => {
  expect([0, 1, 2].map((index) => getChoiceState(item, index, selection, isAnswered))).toEqual(
    expected
  );
});
