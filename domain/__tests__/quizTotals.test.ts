import { calculateAccuracy } from "../quizTotals";

it("has no accuracy before the first answer", () => {
  expect(calculateAccuracy([])).toBeUndefined();
});

it("weighs each type by its number of answers", () => {
  const accuracy = calculateAccuracy([
    { dictId: "law", type: "meaning", answerCount: 9, correctCount: 9 },
    { dictId: "law", type: "term", answerCount: 1, correctCount: 0 },
  ]);
  expect(accuracy).toBe(0.9);
});
