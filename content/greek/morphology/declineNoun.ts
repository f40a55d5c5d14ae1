import { applyReplacements, type Replacement } from "../../../domain/replacements";
import {
  ACUTE,
  CIRCUMFLEX,
  findAccentIndex,
  formatSpelling,
  hasFinalAccent,
  listNuclei,
  MACRON,
  parseSpelling,
  placeAccent,
  removeAccents,
} from "./accents";
import { CASE_TAGS, type Cell, parseCells } from "./cells";

/** A row applies to the nouns whose nominative and genitive it reproduces, accents included. */
const NEUTER_ENDINGS = [
  "ον ον ον ου ῳ α α α ων οις",
  "οῦν οῦν οῦν οῦ ῷ ᾶ ᾶ ᾶ ῶν οῖς",
  "ος ος ος ους ει η η η ῶν εσι(ν)",
];

const ANIMATE_ENDINGS = [
  "ος ε ον ου ῳ οι οι ους ων οις",
  "οῦς οῦ οῦν οῦ ῷ οῖ οῖ οῦς ῶν οῖς",
  "η η ην ης ῃ αι αι α_ς ῶν αις",
  "ῆ ῆ ῆν ῆς ῇ αῖ αῖ ᾶς ῶν αῖς",
  "α_ α_ α_ν α_ς ᾳ αι αι α_ς ῶν αις",
  "α α αν α_ς ᾳ αι αι α_ς ῶν αις",
  "α α αν ης ῃ αι αι α_ς ῶν αις",
  "της τα την του τῃ ται ται τα_ς τῶν ταις",
  "ης η ην ου ῃ αι αι α_ς ῶν αις",
  "α_ς α_ α_ν ου ᾳ αι αι α_ς ῶν αις",
  "εύς εῦ έα έως εῖ εῖς/ῆς εῖς έας/εῖς έων εῦσι(ν)",
  "υς υ υν υος υϊ υες υες υ_ς/υας υων υσι(ν)",
  "ώ οῖ ώ οῦς οῖ - - - - -",
];

const DATIVE_PLURAL_REPLACEMENTS: Replacement[] = [
  [/οντσ$/, "ουσ"],
  [/εντσ$/, "εισ"],
  [/(?<=α|(?<!ο)υ)ντσ$/, `${MACRON}σ`],
  [/(?:κτ|[κγχ])σ$/, "ξ"],
  [/[πβφ]σ$/, "ψ"],
  [/ν?[τδθν]σ$/, "σ"],
];

/** Adds each ending to `stem`, and keeps the accent as near to `accentIndex` as the rules allow. */
export function declineStem(stem: string, endings: string, accentIndex: number): Cell[] {
  return parseCells(endings).map((cell, index) => {
    const caseName = CASE_TAGS[index]?.[0];
    const ultimaAccent = caseName === "genitive" || caseName === "dative" ? CIRCUMFLEX : ACUTE;
    return cell.map((ending) => placeAccent(stem + ending, accentIndex, ultimaAccent));
  });
}

function createSingularCells(nominative: string, stem: string): Cell[] {
  const accentIndex = findAccentIndex(nominative);
  const isBarytone = !hasFinalAccent(nominative);
  const accusative = placeAccent(`${stem}α`, accentIndex);
  if (/[^αεο][ιυ]\p{M}*ς$/u.test(nominative) && /[τδθ]$/.test(stem)) {
    const vocative = nominative.slice(0, -1);
    return [[nominative], [vocative], [isBarytone ? `${vocative}ν` : accusative]];
  }
  const hasStemVocative = isBarytone && /(?:ο[νρ]|[αο]ντ)$/.test(stem);
  const vocative = hasStemVocative ? placeAccent(stem.replace(/τ$/, ""), accentIndex) : nominative;
  return [[nominative], [vocative], [accusative]];
}

/** Declines a third-declension consonant stem. An oxytone genitive marks a mobile accent. */
export function declineConsonantStem(
  nominative: string,
  genitive: string,
  isNeuter: boolean
): Cell[] {
  const stem = removeAccents(genitive).slice(0, -"ος".length);
  const obliqueIndex = findAccentIndex(genitive);
  const directIndex = hasFinalAccent(genitive) ? obliqueIndex - 1 : obliqueIndex;
  const dativeStem = applyReplacements(`${stem}σ`, DATIVE_PLURAL_REPLACEMENTS);
  const pluralEndings = isNeuter ? ["α", "α", "α"] : ["ες", "ες", "ας"];
  return [
    ...(isNeuter
      ? [[nominative], [nominative], [nominative]]
      : createSingularCells(nominative, stem)),
    [genitive],
    [placeAccent(`${stem}ι`, obliqueIndex)],
    ...pluralEndings.map((ending) => [placeAccent(stem + ending, directIndex)]),
    [placeAccent(`${stem}ων`, obliqueIndex, CIRCUMFLEX)],
    ["ι", "ιν"].map((ending) => placeAccent(dativeStem + ending, obliqueIndex)),
  ];
}

/** In πόλεως and πόλεων the accent stays on the antepenult, despite the long ultima. */
function declineAlternatingStem(nominative: string, genitive: string): Cell[] {
  const bareNominative = removeAccents(nominative);
  const vowel = bareNominative.at(-2);
  const endings = `${vowel}ς ${vowel} ${vowel}ν εος ει εις εις εις εον εσι(ν)`;

  const cells = declineStem(bareNominative.slice(0, -2), endings, findAccentIndex(nominative)).map(
    (cell) => cell.map((form) => form.replace(/εο(?=[ςν]$)/, "εω"))
  );
  return isSameSpelling(cells[3]?.[0], genitive) ? cells : [];
}

function isSameSpelling(left = "", right = ""): boolean {
  return formatSpelling(left) === formatSpelling(right);
}

function declineByEndings(nominative: string, endings: string): Cell[] {
  const nominativeEnding = parseSpelling(endings.slice(0, endings.indexOf(" ")));
  const letterCount = nominativeEnding.replace(/\p{M}/gu, "").length;
  const letters = removeAccents(nominative).match(/\P{M}\p{M}*/gu) ?? [];
  const cells = declineStem(
    letters.slice(0, -letterCount).join(""),
    endings,
    findAccentIndex(nominative)
  );
  // The contracted accusative plural of ἰχθύς is ἰχθῦς.
  return cells.map((cell) =>
    cell.map((form) => form.replace(/υ\u0304\u0301ς$/, `υ${CIRCUMFLEX}ς`))
  );
}

/** Returns the ten cells of a noun, or none when no regular declension fits its two forms. */
export function declineNoun(nominative: string, genitive: string, isNeuter: boolean): Cell[] {
  for (const endings of isNeuter ? NEUTER_ENDINGS : ANIMATE_ENDINGS) {
    const cells = declineByEndings(nominative, endings);
    if (isSameSpelling(cells[0]?.[0], nominative) && isSameSpelling(cells[3]?.[0], genitive)) {
      return cells;
    }
  }
  if (/[ιυ]ς$/.test(nominative) && genitive.endsWith("εως")) {
    return declineAlternatingStem(nominative, genitive);
  }
  const isConsonantStem = /[βγδθκλνπρτφχω]ος$/.test(removeAccents(genitive));
  const hasRegularAccent = !hasFinalAccent(genitive) || listNuclei(nominative).length === 1;
  const hasLongerGenitive = listNuclei(genitive).length > listNuclei(nominative).length;
  return isConsonantStem && hasRegularAccent && hasLongerGenitive
    ? declineConsonantStem(nominative, genitive, isNeuter)
    : [];
}
