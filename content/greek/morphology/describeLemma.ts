import type { Gender } from "../../classical/grammar";
import { formatSpelling, parseSpelling } from "./accents";
import { listPrincipalParts } from "./conjugateVerb";
import { declineAdjective } from "./declineAdjective";
import type { Lemma } from "./inflectWord";

type ClassRule = [pattern: RegExp, name: string];

const ARTICLES: Record<Gender, string> = {
  masculine: "ὁ",
  feminine: "ἡ",
  neuter: "τό",
  common: "ὁ, ἡ",
};

/** Each pattern matches the dictionary form without its diacritics. */
const CLASS_RULES: Partial<Record<Lemma["partOfSpeech"], ClassRule[]>> = {
  noun: [
    [/(?:[αη], \S+[αη]ς|[αη]ς, \S+ου)$/, "1re déclinaison"],
    [/(?:ου?[ςν], \S+ου|ως, \S+ω)$/, "2e déclinaison"],
    [/, \S+(?:ος|ους|ως)$/, "3e déclinaison"],
  ],
  adjective: [
    [/^\S+ου?ς, .*ου?ν$/, "1re classe"],
    [/^\S+[ηυωα][ςν], \S+α, /, "classe mixte"],
    [/^\S+(?:ης, \S+ες|ων, \S+ον)$/, "2e classe"],
  ],
  verb: [
    [/^\S+α(?:ω|ομαι)(?:,|$)/, "contracte en -άω"],
    [/^\S+ε(?:ω|ομαι)(?:,|$)/, "contracte en -έω"],
    [/^\S+ο(?:ω|ομαι)(?:,|$)/, "contracte en -όω"],
    [/^\S+(?:ω|ομαι)(?:,|$)/, "conjugaison en -ω"],
    [/^\S+(?:μι|μαι)(?:,|$)/, "conjugaison en -μι"],
  ],
};

/** Returns the forms that follow the headword in a dictionary. */
function listCitedForms({ headword, partOfSpeech, principalParts, morphology }: Lemma): string[] {
  if (principalParts) {
    const parts = principalParts.split(", ");
    // The glossary often misplaces the accent of a feminine in -α, which the rules determine.
    const isThematic = partOfSpeech === "adjective" && parts.length === 2;
    const rows = isThematic ? declineAdjective([headword, ...parts].map(parseSpelling)) : [];
    return parts.map((part, index) => formatSpelling(rows[index + 1]?.[0]?.[0] ?? part));
  }
  if (!morphology?.parts) {
    return [];
  }
  const { parts } = morphology;
  return (
    partOfSpeech === "verb"
      ? listPrincipalParts(parts)
      : formatSpelling(parseSpelling(parts)).split(", ")
  ).slice(1);
}

export function formatPrincipalParts(lemma: Lemma): string | undefined {
  const article = lemma.gender ? ` (${ARTICLES[lemma.gender]})` : "";
  const forms = listCitedForms(lemma);
  return forms.length > 0 ? forms.join(", ") + article : undefined;
}

export function formatInflectionClass(lemma: Lemma): string | undefined {
  const dictionaryForm = parseSpelling(
    [lemma.headword, ...listCitedForms(lemma)].join(", ")
  ).replace(/\p{M}/gu, "");
  return CLASS_RULES[lemma.partOfSpeech]?.find(([pattern]) => pattern.test(dictionaryForm))?.[1];
}
