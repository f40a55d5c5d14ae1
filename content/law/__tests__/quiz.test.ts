import fc from "fast-check";

import { createTermEntry } from "../createTermEntry";
import { createChronologyItems } from "../quiz/chronologyItems";
import { createDistinctionItems } from "../quiz/distinctionItems";
import { createRulingItems } from "../quiz/rulingItems";
import { createRuling, createTerm } from "./fixtures";

describe("createDistinctionItems", () => {
  const terms = [
    createTerm({
      headword: "nullité absolue",
      licence: "Nullité que tout intéressé invoque absolument librement.",
      contrasts: ["nullité relative", "caducité"],
    }),
    createTerm({
      headword: "nullité relative",
      minLevel: 5,
      licence: "Sanction que seule la partie protégée invoque.",
      contrasts: ["nullité absolue"],
    }),
  ];
  const items = createDistinctionItems(terms, terms.map(createTermEntry));

  it("asks a pair once in each direction, at the level of its harder term", () => {
    expect(items).toMatchObject([
      { entryId: "law:nullité absolue", minLevel: 5 },
      { entryId: "law:nullité relative", minLevel: 5 },
    ]);
  });

  it("masks only the words that tell the two terms apart", () => {
    expect(items[0]?.prompt).toBe("Nullité que tout intéressé invoque […] librement.");
  });
});

describe("createRulingItems", () => {
  const otherRulings = [
    ["Pelletier", "Un agent paie pour son fait détachable."],
    ["Septfonds", "Le tribunal civil interprète les arrêtés."],
    ["Bergoend", "Un poteau mal implanté éteint rarement la jouissance."],
  ].map(([headword, principle]) => createRuling({ headword, principle, terms: ["compétence"] }));

  function findBlancoItem(fields: Record<string, unknown>) {
    const items = createRulingItems([createRuling(fields), ...otherRulings]);
    return items.find(({ entryId }) => entryId === "law:Blanco");
  }

  it("explains the answer with its citation and what became of it", () => {
    expect(
      findBlancoItem({ status: "qualified", statusNote: "Tempéré en 1957." })?.explanation
    ).toBe("Tribunal des conflits, 8 février 1873, Blanco. Tempéré en 1957.");
  });

  it.each([
    ["shares a term with the other rulings", { terms: ["compétence"] }],
    ["comes from another court", { court: "echr" }],
    ["has a revealing name", { hasRevealingName: true }],
  ])("emits no item for a ruling that %s", (_, fields) => {
    expect(findBlancoItem(fields)).toBeUndefined();
  });
});

describe("createChronologyItems", () => {
  function createRulings(years: number[]) {
    return years.map((year, index) =>
      createRuling({ headword: String(index), date: `${year}-06-01` })
    );
  }

  it("orders the answer by date, with at least three years between two rulings", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1980, max: 2020 }), { minLength: 6 }), (years) => {
        const gaps = createChronologyItems(createRulings(years)).flatMap(({ answer, choices }) => {
          const orderedYears = [answer]
            .flat()
            .map((index) => Number(years[Number(choices[index])]));
          return orderedYears.slice(1).map((year, index) => year - Number(orderedYears[index]));
        });

        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(3);
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  it("leaves out a ruling whose name has a year", () => {
    const rulings = [
      ...createRulings([1900, 1910, 1920, 1930]),
      createRuling({ headword: "GISTI (1978)" }),
    ];

    expect(createChronologyItems(rulings).map(({ choices }) => [...choices].sort())).toEqual([
      ["0", "1", "2", "3"],
    ]);
  });
});
