import fc from "fast-check";

import { LEVELS } from "../../../domain/level";
import { createOddOneOutItems } from "../quiz/oddOneOutItems";
import { createTerm } from "./createTerm";

const DRONE = createTerm({ headword: "drone", category: "robot", minLevel: 1 });

function createSensors(headwords = ["lidar", "radar", "sonar"]) {
  return headwords.map((headword) => createTerm({ headword, category: "sensor", minLevel: 3 }));
}

it("emits the item at the lowest level that has three members", () => {
  expect(createOddOneOutItems([DRONE, ...createSensors()])).toMatchObject([
    { entryId: "ai:drone", variant: "sensor", minLevel: 3 },
  ]);
});

it("does not contrast categories of different groups", () => {
  const optimizer = createTerm({ headword: "Adam", category: "optimizer" });
  expect(createOddOneOutItems([optimizer, ...createSensors()])).toEqual([]);
});

it("rejects members that share their first word", () => {
  const sensors = createSensors(["capteur tactile", "capteur d'effort", "sonar"]);
  expect(createOddOneOutItems([DRONE, ...sensors])).toEqual([]);
});

it("makes the answer the only choice outside the named category", () => {
  const fieldsArbitrary = fc.record({
    category: fc.constantFrom("sensor", "robot", "processor", undefined),
    minLevel: fc.constantFrom(...LEVELS),
  });
  fc.assert(
    fc.property(fc.array(fieldsArbitrary, { minLength: 12 }), (records) => {
      const terms = records.map((fields, index) =>
        createTerm({ ...fields, headword: String(index) })
      );
      for (const { choices, answer, variant } of createOddOneOutItems(terms)) {
        const outliers = choices.filter((choice) => terms[Number(choice)]?.category !== variant);
        expect(outliers).toEqual([choices[Number(answer)]]);
      }
    }),
    { seed: 1, numRuns: 30 }
  );
});
