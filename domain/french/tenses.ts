/** Each simple tense, with the compound tense that its forms of avoir and être build. */
export const SIMPLE_TENSES = [
  {
    id: "indicativePresent",
    compoundId: "indicativeCompoundPast",
    mood: "indicative",
    tense: "present",
    auxiliaryForms: {
      avoir: ["ai", "as", "a", "avons", "avez", "ont"],
      être: ["suis", "es", "est", "sommes", "êtes", "sont"],
    },
  },
  {
    id: "indicativeImperfect",
    compoundId: "indicativePluperfect",
    mood: "indicative",
    tense: "imperfect",
    auxiliaryForms: {
      avoir: ["avais", "avais", "avait", "avions", "aviez", "avaient"],
      être: ["étais", "étais", "était", "étions", "étiez", "étaient"],
    },
  },
  {
    id: "indicativeSimplePast",
    compoundId: "indicativePastAnterior",
    mood: "indicative",
    tense: "simplePast",
    auxiliaryForms: {
      avoir: ["eus", "eus", "eut", "eûmes", "eûtes", "eurent"],
      être: ["fus", "fus", "fut", "fûmes", "fûtes", "furent"],
    },
  },
  {
    id: "indicativeFuture",
    compoundId: "indicativeFuturePerfect",
    mood: "indicative",
    tense: "future",
    auxiliaryForms: {
      avoir: ["aurai", "auras", "aura", "aurons", "aurez", "auront"],
      être: ["serai", "seras", "sera", "serons", "serez", "seront"],
    },
  },
  {
    id: "subjunctivePresent",
    compoundId: "subjunctivePast",
    mood: "subjunctive",
    tense: "present",
    auxiliaryForms: {
      avoir: ["aie", "aies", "ait", "ayons", "ayez", "aient"],
      être: ["sois", "sois", "soit", "soyons", "soyez", "soient"],
    },
  },
  {
    id: "subjunctiveImperfect",
    compoundId: "subjunctivePluperfect",
    mood: "subjunctive",
    tense: "imperfect",
    auxiliaryForms: {
      avoir: ["eusse", "eusses", "eût", "eussions", "eussiez", "eussent"],
      être: ["fusse", "fusses", "fût", "fussions", "fussiez", "fussent"],
    },
  },
  {
    id: "conditionalPresent",
    compoundId: "conditionalPast",
    mood: "conditional",
    tense: "present",
    auxiliaryForms: {
      avoir: ["aurais", "aurais", "aurait", "aurions", "auriez", "auraient"],
      être: ["serais", "serais", "serait", "serions", "seriez", "seraient"],
    },
  },
  {
    id: "imperativePresent",
    compoundId: "imperativePast",
    mood: "imperative",
    tense: "present",
    auxiliaryForms: { avoir: ["aie", "ayons", "ayez"], être: ["sois", "soyons", "soyez"] },
  },
  {
    id: "infinitivePresent",
    compoundId: "infinitivePast",
    mood: "infinitive",
    tense: "present",
    auxiliaryForms: { avoir: ["avoir"], être: ["être"] },
  },
  {
    id: "participlePresent",
    compoundId: "participleCompound",
    mood: "participle",
    tense: "present",
    auxiliaryForms: { avoir: ["ayant"], être: ["étant"] },
  },
] as const;

export type SimpleTense = (typeof SIMPLE_TENSES)[number];

export type Mood = SimpleTense["mood"];

export type TenseId = SimpleTense["id"] | SimpleTense["compoundId"] | "participlePast";

export const MOODS: Mood[] = [...new Set(SIMPLE_TENSES.map(({ mood }) => mood))];

/** Lists the tenses of `mood`, each simple tense followed by its compound tense. */
export function listTenseIds(mood: Mood): TenseId[] {
  if (mood === "participle") {
    return ["participlePresent", "participlePast", "participleCompound"];
  }
  return SIMPLE_TENSES.filter((tense) => tense.mood === mood).flatMap((tense) => [
    tense.id,
    tense.compoundId,
  ]);
}
