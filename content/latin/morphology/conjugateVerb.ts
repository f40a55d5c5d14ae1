import { formatMorph, type Inflection, type MorphTag, PERSON_TAGS } from "../../../domain/form";
import { FIRST_CLASS_ROWS } from "./adjectiveModels";
import { attachEndings, hideForms, parseCell, parseGenders, parseRow } from "./endingTable";
import { getModel, isDeponent, isImpersonal, type Lemma } from "./morphology";
import { createPersonRow } from "./presentSystem";

const PERFECT_TENSES: { tags: MorphTag[]; endings: string; auxiliary: string }[] = [
  {
    tags: ["indicative", "perfect"],
    endings: "ī istī it imus istis ērunt~ēre",
    auxiliary: "sum es est sumus estis sunt",
  },
  {
    tags: ["indicative", "pluperfect"],
    endings: createPersonRow("er", "a"),
    auxiliary: createPersonRow("er", "a"),
  },
  {
    tags: ["indicative", "futurePerfect"],
    endings: "erō eris erit erimus eritis erint",
    auxiliary: "erō eris erit erimus eritis erunt",
  },
  {
    tags: ["subjunctive", "perfect"],
    endings: "erim eris erit erimus eritis erint",
    auxiliary: createPersonRow("s", "i"),
  },
  {
    tags: ["subjunctive", "pluperfect"],
    endings: createPersonRow("iss", "e"),
    auxiliary: createPersonRow("ess", "e"),
  },
];

const PERFECT_ENDINGS = [
  ...PERFECT_TENSES.flatMap(({ tags, endings }) =>
    parseRow(endings, PERSON_TAGS, [...tags, "active"])
  ),
  ...parseCell("isse", formatMorph(["infinitive", "perfect", "active"])),
];

/** What is left of the endings when -vi- or -ve- drops: amāstī, amārunt, audīsse. */
const SYNCOPATED_ENDINGS = PERFECT_ENDINGS.filter(({ form }) => /^(?:is|[eē]r[^e])/.test(form)).map(
  ({ form }) => ({ form: form.slice(1), morph: "" })
);

const SUPINE_ENDINGS = [
  ...PERFECT_TENSES.flatMap(({ tags, auxiliary }) =>
    parseRow(auxiliary, PERSON_TAGS, [...tags, "passive"]).map(({ form, morph }) => ({
      form: `${morph.endsWith("singular") ? "us" : "ī"} ${form}`,
      morph,
    }))
  ),
  ...parseCell("um esse", formatMorph(["infinitive", "perfect", "passive"])),
  ...parseGenders(FIRST_CLASS_ROWS, ["participle", "perfect", "passive"]),
  ...parseCell("um~ū", formatMorph(["supine"])),
];

const FUTURE_PARTICIPLE_ENDINGS = attachEndings("ūr", [
  ...parseCell("um esse", formatMorph(["infinitive", "future", "active"])),
  ...parseGenders(FIRST_CLASS_ROWS, ["participle", "future", "active"]),
]);

/** The verbs whose future participle comes from the present stem, with the syllable they add. */
const FUTURE_PARTICIPLE_EXCEPTIONS: [headword: RegExp, infix: string][] = [
  [/(?:orior|nascor|fruor|^pario|^ruo)$/, "it"],
  [/^(?:juvo|lavo|seco|sono)$/, "āt"],
];

const IMPERSONAL_PASSIVE = /third singular|infinitive/;
const PERFECT_SYSTEM = /\b(?:perfect|pluperfect|futurePerfect)\b/;

function listSyncopatedGroups(perfectStem: string, presentStem: string): Inflection[][] {
  const shortStem = perfectStem.replace(/v$/, "");
  if (/[iī]v?$/.test(perfectStem)) {
    const endings = SYNCOPATED_ENDINGS.filter(({ form }) => form.startsWith("s"));
    const otherStem = perfectStem === shortStem ? `${shortStem}v` : shortStem.replace(/ī$/, "i");
    return [
      attachEndings(shortStem, endings),
      hideForms(attachEndings(otherStem, PERFECT_ENDINGS)),
    ];
  }
  // The v of lavō or moveō belongs to the root, and stays.
  const hasSuffixV = /[aāeo]v$/.test(perfectStem) && perfectStem !== presentStem;
  return hasSuffixV ? [attachEndings(shortStem, SYNCOPATED_ENDINGS)] : [];
}

function attachToStems(stems: string[], endings: Inflection[]): Inflection[][] {
  return stems.map((stem, index) => hideForms(attachEndings(stem, endings), () => index > 0));
}

/** Only the regular 1st conjugation has stems that follow from the present. */
function listStems(lemma: Lemma, stem: string): Record<"perfect" | "supine" | "future", string[]> {
  const isRegular = lemma.model === "amo" && !lemma.perfect && !lemma.supine;
  const perfect = isRegular ? [`${stem}āv`] : (lemma.perfect?.split("/") ?? []);
  const supine = isRegular ? [`${stem}āt`] : (lemma.supine?.split("/") ?? []);
  if (lemma.model === "sum" || lemma.model === "prosum") {
    return { perfect, supine: [], future: perfect.map((perfectStem) => `${perfectStem}t`) };
  }
  const infix = FUTURE_PARTICIPLE_EXCEPTIONS.find(([pattern]) => pattern.test(lemma.headword))?.[1];
  return {
    perfect: isDeponent(lemma) ? [] : perfect,
    supine,
    future: infix ? [stem + infix] : supine,
  };
}

/** A deponent form has no voice tag: it is passive in shape and active in meaning. */
function removeVoice({ form, morph }: Inflection): Inflection {
  return { form, morph: morph.replace(/ (?:active|passive)/, "") };
}

function selectVoices(lemma: Lemma, forms: Inflection[]): Inflection[] {
  const isPassive = (morph: string): boolean => /passive|gerundive/.test(morph);
  const isPresentPassive = (morph: string): boolean =>
    morph.includes("passive") && !PERFECT_SYSTEM.test(morph);
  if (isDeponent(lemma)) {
    return forms
      .filter(
        ({ morph }) => !morph.includes("active") || /participle|infinitive future/.test(morph)
      )
      .filter(({ form, morph }) => morph !== "" || !/tō(?:te)?$/.test(form))
      .map(removeVoice);
  }
  if (lemma.isSemiDeponent || lemma.model === "fio") {
    return forms
      .filter(({ morph }) => !isPresentPassive(morph) && !morph.startsWith("gerundive"))
      .map(removeVoice);
  }
  switch (lemma.passive) {
    case "none":
      return hideForms(forms, isPassive);
    case "perfectOnly":
      return forms.filter(({ morph }) => !isPresentPassive(morph));
    case "impersonal":
      return hideForms(forms, (morph) => isPassive(morph) && !IMPERSONAL_PASSIVE.test(morph)).map(
        ({ form, morph }) => ({ form: form.replace("us ", "um "), morph })
      );
    default:
      return forms;
  }
}

export function conjugateVerb(lemma: Lemma, stem: string): Inflection[][] {
  const stems = listStems(lemma, stem);
  // Fīō borrows the perfect participle of faciō, but neither its supine nor its future participle.
  const isFio = lemma.model === "fio";
  const groups = [
    attachEndings(stem, getModel(lemma.model).endings),
    ...attachToStems(stems.perfect, PERFECT_ENDINGS),
    ...attachToStems(
      stems.supine,
      SUPINE_ENDINGS.filter(({ morph }) => !isFio || morph !== "supine")
    ),
    ...attachToStems(isFio ? [] : stems.future, FUTURE_PARTICIPLE_ENDINGS),
    ...stems.perfect.flatMap((perfectStem) => listSyncopatedGroups(perfectStem, stem)),
  ];
  return groups.map((forms) =>
    isImpersonal(lemma)
      ? forms.filter(({ morph }) => /active third singular|infinitive \w+ active/.test(morph))
      : selectVoices(lemma, forms)
  );
}
