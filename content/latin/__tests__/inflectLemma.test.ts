import fc from "fast-check";

import { foldText } from "../../../domain/search/foldText";
import { formatInflectionClass, formatPrincipalParts } from "../morphology/describeLemma";
import { inflectLemma } from "../morphology/inflectLemma";
import type { Lemma, Morphology } from "../morphology/morphology";

const MORPHOLOGIES: Record<string, Morphology> = {
  rosa: { model: "rosa" },
  filius: { model: "filius" },
  ager: { model: "ager", stem: "agr" },
  castra: { model: "templum", number: "plural" },
  consilium: { model: "templum" },
  rex: { model: "consul", stem: "reg" },
  urbs: { model: "civis", stem: "urb" },
  mare: { model: "mare", stem: "mar" },
  manus: { model: "manus" },
  dies: { model: "dies" },
  dea: { model: "rosa", forms: { "plural dative": "deābus", "vocative plural": "-" } },
  bonus: { model: "bonus", comparative: "melior", superlative: "optimus" },
  omnis: { model: "fortis" },
  felix: { model: "ingens", stem: "felic" },
  quidam: { model: "quidam", suffix: "dam" },
  amo: { model: "amo" },
  moveo: { model: "moneo", perfect: "mov", supine: "mot" },
  lego: { model: "lego", perfect: "leg", supine: "lect" },
  capio: { model: "capio", perfect: "cep", supine: "capt" },
  audio: { model: "audio", perfect: "audīv", supine: "audīt" },
  venio: { model: "audio", perfect: "ven", supine: "vent", passive: "impersonal" },
  facio: { model: "capio", perfect: "fec", supine: "fact", passive: "perfectOnly" },
  sequor: { model: "lego", supine: "secūt" },
  morior: { model: "capio", supine: "mortu" },
  audeo: { model: "moneo", supine: "aus", isSemiDeponent: true },
  oportet: { model: "moneo", perfect: "oportu" },
  odi: { model: "memini", perfect: "od" },
  possum: { model: "possum", perfect: "potu" },
  prosum: { model: "prosum", perfect: "profu" },
  fero: { model: "fero", perfect: "tul", supine: "lāt" },
  redeo: { model: "eo", perfect: "redi", supine: "redit" },
  volo: { model: "volo", perfect: "volu" },
  nolo: { model: "nolo", perfect: "nolu" },
  malo: { model: "malo", perfect: "malu" },
  fio: { model: "fio", supine: "fact" },
};

function getLemma(headword: string): Lemma {
  return { headword, ...MORPHOLOGIES[headword] };
}

/** Joins the forms whose analysis has every tag of `tags`. An empty `tags` selects the variants. */
function formatForms(headword: string, tags: string) {
  return inflectLemma(getLemma(headword))
    .flat()
    .filter(({ morph }) => tags.split(" ").every((tag) => morph.split(" ").includes(tag)))
    .map(({ form }) => form)
    .join(", ");
}

describe("inflectLemma", () => {
  it.each([
    ["rosa", "singular", "rosa, rosa, rosam, rosae, rosae, rosā"],
    ["rosa", "plural", "rosae, rosae, rosās, rosārum, rosīs, rosīs"],
    ["filius", "vocative singular", "filī"],
    ["ager", "singular", "ager, ager, agrum, agrī, agrō, agrō"],
    ["castra", "genitive", "castrōrum"],
    ["rex", "genitive", "regis, regum"],
    ["urbs", "genitive", "urbis, urbium"],
    ["mare", "accusative", "mare, maria"],
    ["manus", "genitive", "manūs, manuum"],
    ["dies", "dative", "diēī, diēbus"],
    ["dea", "plural", "deae, deās, deārum, deīs, deābus"],
    ["bonus", "comparative nominative singular", "melior, melior, melius"],
    ["felix", "ablative neuter", "felicī, felicibus"],
    ["quidam", "accusative masculine", "quendam, quōsdam"],
    ["amo", "subjunctive present passive singular", "amer, amēris, amētur"],
    ["amo", "indicative future passive singular", "amābor, amāberis, amābitur"],
    ["amo", "indicative perfect passive third", "amātus est, amātī sunt"],
    ["moveo", "subjunctive imperfect active first", "movērem, movērēmus"],
    ["lego", "indicative future active singular", "legam, legēs, leget"],
    ["capio", "indicative present passive singular", "capior, caperis, capitur"],
    ["audio", "gerund", "audiendum, audiendī, audiendō, audiendō"],
    ["venio", "indicative perfect passive", "ventum est"],
    ["facio", "present passive", ""],
    ["sequor", "imperative", "sequere, sequiminī"],
    ["sequor", "participle nominative masculine singular", "sequēns, secūtus, secūtūrus"],
    ["morior", "infinitive", "morī, mortuum esse, moritūrum esse"],
    ["audeo", "subjunctive first singular", "audeam, audērem, ausus sim, ausus essem"],
    ["oportet", "present", "oportet, oporteat, oportēre"],
    ["odi", "infinitive", "odisse"],
    ["possum", "indicative present", "possum, potes, potest, possumus, potestis, possunt"],
    ["prosum", "infinitive", "prodesse, profuisse, profutūrum esse"],
    ["fero", "indicative present passive", "feror, ferris, fertur, ferimur, feriminī, feruntur"],
    ["fero", "imperative active", "fer, ferte"],
    ["redeo", "participle present genitive masculine", "redeuntis, redeuntium"],
    ["volo", "subjunctive first singular", "velim, vellem, voluerim, voluissem"],
    ["nolo", "indicative present singular", "nolō, non vīs, non vult"],
    ["malo", "present second singular", "mavīs, malīs"],
    ["fio", "subjunctive third singular", "fiat, fieret, factus sit, factus esset"],
  ])("inflects %s in the %s", (headword, tags, expectedForms) => {
    expect(formatForms(headword, tags)).toBe(expectedForms);
  });

  it.each([
    ["amo", "amāsse"],
    ["amo", "amārunt"],
    ["amo", "amāvēre"],
    ["audio", "audierat"],
    ["redeo", "redisse"],
    ["urbs", "urbīs"],
  ])("gives %s the variant %s, without an analysis", (headword, variant) => {
    expect(formatForms(headword, "").split(", ")).toContain(variant);
  });

  it("does not syncopate a v that belongs to the root", () => {
    expect(formatForms("moveo", "").split(", ")).not.toContain("moram");
  });

  it("rejects a headword that does not end like its model", () => {
    expect(() => inflectLemma({ headword: "rex", model: "rosa" })).toThrow("model=rosa");
  });

  it("produces the headword from any stem", () => {
    const endings = fc.constantFrom(
      ...([
        ["rosa", "a"],
        ["bonus", "us"],
        ["moneo", "eo"],
        ["capio", "ior"],
        ["sum", "sum"],
      ] as const)
    );
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]{1,8}$/), endings, (stem, [model, ending]) => {
        const forms = inflectLemma({ headword: stem + ending, model }).flat();
        expect(forms.map(({ form }) => foldText(form))).toContain(stem + ending);
      }),
      { seed: 1 }
    );
  });
});

describe("dictionary form", () => {
  it.each([
    ["rosa", "ae", "1re déclinaison"],
    ["consilium", "iī", "2e déclinaison"],
    ["castra", "ōrum", "2e déclinaison, au pluriel"],
    ["rex", "regis", "3e déclinaison"],
    ["bonus", "a, um", "1re classe"],
    ["omnis", "e", "2e classe"],
    ["felix", "felicis", "2e classe"],
    ["lego", "is, ere, legī, lectum", "3e conjugaison"],
    ["sequor", "eris, ī, secūtus sum", "3e conjugaison, déponent"],
    ["oportet", "ēre, oportuit", "2e conjugaison, impersonnel"],
    ["fero", "fers, ferre, tulī, lātum", "irrégulier"],
  ])("cites %s with %s", (headword, principalParts, inflectionClass) => {
    expect(formatPrincipalParts(getLemma(headword))).toBe(principalParts);
    expect(formatInflectionClass(getLemma(headword))).toBe(inflectionClass);
  });
});
