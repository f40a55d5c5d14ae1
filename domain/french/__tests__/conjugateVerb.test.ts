import { formatMorph, PERSON_TAGS } from "../../form";
import { conjugateVerb, listConstructions } from "../conjugateVerb";
import type { VerbGrammar } from "../extras";
import { listTenseIds, MOODS } from "../tenses";

const PRESENT_ENDINGS = ["e", "es", "e", "ons", "ez", "ent"];

function createRegularVerb(stem: string, grammar: Partial<VerbGrammar> = {}) {
  const forms = [
    ...PERSON_TAGS.flatMap((tags, index) =>
      (["indicative", "subjunctive", "imperative"] as const).map((mood) => ({
        form: stem + PRESENT_ENDINGS[index],
        morph: formatMorph([mood, "present", ...tags]),
      }))
    ),
    { form: `${stem}é`, morph: "participle past masculine singular" },
    { form: `${stem}ée`, morph: "participle past feminine singular" },
    { form: `${stem}és`, morph: "participle past masculine plural" },
    { form: `${stem}ées`, morph: "participle past feminine plural" },
  ];
  const defaultGrammar: VerbGrammar = { auxiliaries: ["avoir"] };
  return { infinitive: `${stem}er`, grammar: { ...defaultGrammar, ...grammar }, forms };
}

describe("conjugateVerb", () => {
  it("fills a table for every tense of every mood", () => {
    const { tables } = conjugateVerb(createRegularVerb("chant"));
    expect(Object.keys(tables).sort()).toEqual(MOODS.flatMap(listTenseIds).sort());
  });

  it.each([
    ["écout", {}, "que j’écoute"],
    ["habit", {}, "que j’habite"],
    ["hurl", { hasAspiratedH: true }, "que je hurle"],
    ["yodl", {}, "que je yodle"],
    ["habill", { auxiliaries: [] }, "que je m’habille"],
    ["hât", { auxiliaries: [], hasAspiratedH: true }, "que je me hâte"],
  ])("elides before %s only where French does", (stem, grammar, expected) => {
    const { tables } = conjugateVerb(createRegularVerb(stem, grammar));
    expect(tables.subjunctivePresent?.[0]).toBe(expected);
  });

  it.each([
    ["avoir", {}, "nous avons monté"],
    ["être", {}, "nous sommes monté(e)s"],
    ["pronominal", {}, "nous nous sommes monté(e)s"],
    ["pronominal", { hasIndirectPronoun: true }, "nous nous sommes monté"],
  ] as const)("agrees the participle for %s %j", (construction, grammar, expected) => {
    const { tables } = conjugateVerb(createRegularVerb("mont", grammar), construction);
    expect(tables.indicativeCompoundPast?.[3]).toBe(expected);
  });

  it("puts the reflexive pronoun after the imperative", () => {
    const { tables } = conjugateVerb(createRegularVerb("lav"), "pronominal");
    expect(tables.imperativePresent?.slice(1)).toEqual(["lavons-nous", "lavez-vous"]);
  });

  it("has no past imperative for a pronominal verb", () => {
    const { tables } = conjugateVerb(createRegularVerb("lav"), "pronominal");
    expect(tables.imperativePast).toEqual(["", "", ""]);
  });

  it("leaves the compound tenses empty without a past participle", () => {
    const verb = createRegularVerb("chant");
    const forms = verb.forms.filter(({ morph }) => !morph.startsWith("participle"));
    expect(conjugateVerb({ ...verb, forms }).tables.conditionalPast?.join("")).toBe("");
  });
});

describe("listConstructions", () => {
  it("lists the usual auxiliary first and the pronominal use last", () => {
    expect(listConstructions({ auxiliaries: ["être", "avoir"], hasPronominalUse: true })).toEqual([
      "être",
      "avoir",
      "pronominal",
    ]);
  });
});
