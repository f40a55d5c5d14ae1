import { rankTerms } from "../rankTerms";
import { createTerm } from "./createTerm";

it("sorts by minLevel, then by descending inbound link count", () => {
  const terms = [
    createTerm({ headword: "couche", related: ["poids"] }),
    createTerm({ headword: "poids" }),
    createTerm({ headword: "robot", minLevel: 1 }),
  ];
  expect(rankTerms(terms).map(({ headword }) => headword)).toEqual(["robot", "poids", "couche"]);
});
