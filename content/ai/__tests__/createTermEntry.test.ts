import { createTermEntry } from "../createTermEntry";
import { createTerm } from "./createTerm";

it("lists the English name, the other names and the acronym as aliases", () => {
  const term = createTerm({
    english: "machine learning",
    acronym: "ML",
    aliases: ["apprentissage machine"],
  });
  expect(createTermEntry(term).aliases).toEqual([
    { kind: "english", text: "machine learning" },
    { kind: "otherName", text: "apprentissage machine" },
    { kind: "acronym", text: "ML" },
  ]);
});

it("omits an alias that folds to the headword", () => {
  const term = createTerm({ headword: "inférence", english: "inference" });
  expect(createTermEntry(term).aliases).toEqual([]);
});

it("sets grammar to the French title of the domain", () => {
  expect(createTermEntry(createTerm({ domain: "robotics" })).grammar).toBe("Robotique");
});
