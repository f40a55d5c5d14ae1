import { createEnglishEquivalentItems } from "../quiz/englishEquivalentItems";
import { getTermId } from "../termCollection";
import { createTerm } from "./createTerm";

function createItems(fields = {}, distractorFields = {}) {
  const term = createTerm(fields);
  return createEnglishEquivalentItems([
    term,
    createTerm({ headword: "poids", english: "weight", minLevel: 1 }),
    createTerm({ headword: "plongement", english: "embedding", minLevel: 1 }),
    createTerm({ headword: "lot", english: "batch", minLevel: 1, ...distractorFields }),
  ]).filter(({ entryId }) => entryId === getTermId(term));
}

it("asks for the translation in both directions", () => {
  const answers = createItems().map(({ choices, answer }) => choices[Number(answer)]);
  expect(answers).toEqual(["layer", "couche"]);
});

it("raises minLevel to 3", () => {
  expect(createItems({ minLevel: 1 }).map(({ minLevel }) => minLevel)).toEqual([3, 3]);
});

it.each([
  ["dropout", "dropout"],
  ["actionneur", "actuator"],
  ["rétropropagation", "backpropagation"],
  ["fonction de perte", "loss function"],
  ["IA embarquée", "on-device AI"],
  ["TPU", "tensor processing unit"],
])("emits no item when %s gives away %s", (headword, english) => {
  expect(createItems({ headword, english })).toEqual([]);
});

it.each([
  ["is related to the answer", { related: ["couche"] }],
  ["has a higher minLevel", { minLevel: 5 }],
  ["has another domain", { domain: "vision" }],
  ["has no French name", { headword: "Adam", english: "Adam" }],
])("rejects a distractor that %s", (_, distractorFields) => {
  expect(createItems({}, distractorFields)).toEqual([]);
});
