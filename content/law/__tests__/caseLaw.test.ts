import { readCollection } from "../../authored/readCollection";
import { DATA_DIRECTORY } from "../../paths";
import { addRulingLinks, createRulingsList } from "../caseLaw";
import { createRulingEntry, formatCitation } from "../createRulingEntry";
import { createTermEntry } from "../createTermEntry";
import { RULING_COLLECTION } from "../rulingCollection";
import { TERM_COLLECTION } from "../termCollection";
import { createRuling, createTerm } from "./fixtures";

const RULINGS = [
  createRuling({ headword: "Récent", date: "2006-10-06", terms: ["bail"] }),
  createRuling({ headword: "Ancien", date: "1892-06-15", terms: ["vente", "bail"] }),
  createRuling(),
];

it.each([
  ["tribunalConflits", "1873-02-08", "Tribunal des conflits, 8 février 1873"],
  ["courCassation", "1995-12-01", "Cour de cassation, 1er décembre 1995"],
  ["cjeu", "2009-11-30", "CJCE, 30 novembre 2009"],
  ["cjeu", "2014-05-13", "CJUE, 13 mai 2014"],
] as const)("cites a ruling of %s dated %s", (court, date, expected) => {
  expect(formatCitation({ court, date })).toBe(expected);
});

it("makes each way of citing two parties searchable", () => {
  const { aliases } = createRulingEntry(createRuling({ headword: "Costa c. ENEL" }));

  expect(aliases?.map(({ text }) => text)).toEqual(["Costa c/ ENEL", "Costa contre ENEL"]);
});

it("requires a note on a ruling that no longer stands as it was", () => {
  expect(() => createRuling({ status: "overruled" })).toThrow("required unless status is standing");
});

it("links a term to the rulings that name it, the oldest first", () => {
  const entry = addRulingLinks(createTermEntry(createTerm()), RULINGS);

  expect(entry.links?.rulings).toEqual([{ entryId: "law:Ancien" }, { entryId: "law:Récent" }]);
});

it("starts the rulings list with the oldest, and gives it the attributes of the filters", () => {
  expect(createRulingsList(RULINGS).items[0]).toEqual({
    entryId: "law:Blanco",
    attributes: { date: "1873-02-08", court: "tribunalConflits", domain: "administrative" },
  });
});

it("has an authored entry for every term that a ruling names", () => {
  const headwords = new Set(
    readCollection(TERM_COLLECTION, DATA_DIRECTORY).map(({ headword }) => headword)
  );
  const namedTerms = readCollection(RULING_COLLECTION, DATA_DIRECTORY).flatMap(
    ({ terms }) => terms
  );

  expect(namedTerms.filter((term) => !headwords.has(term))).toEqual([]);
});
