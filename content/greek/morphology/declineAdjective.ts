import { type Inflection, MORPH_CATEGORIES, type MorphTag } from "../../../domain/form";
import { findAccentIndex, hasFinalAccent, removeAccents } from "./accents";
import { CASE_TAGS, type Cell, labelCells } from "./cells";
import { declineConsonantStem, declineStem } from "./declineNoun";

/** The masculine, feminine and neuter rows. */
export type GenderRows = Cell[][];

function replaceCells(cells: Cell[], indexes: number[], cell: Cell): Cell[] {
  return cells.map((current, index) => (indexes.includes(index) ? cell : current));
}

/** Replaces the last two letters of `masculine` by each ending. */
function declineFromMasculine(masculine: string, endings: string): Cell[] {
  return declineStem(removeAccents(masculine).slice(0, -2), endings, findAccentIndex(masculine));
}

export function declineThematicAdjective(masculine: string, feminine?: string): GenderRows {
  const masculineRow = declineFromMasculine(masculine, "ος ε ον ου ῳ οι οι ους ων οις");
  const singularEndings = /η\p{M}*$/u.test(feminine ?? "") ? "η η ην ης ῃ" : "α_ α_ α_ν α_ς ᾳ";
  return [
    masculineRow,
    feminine
      ? declineFromMasculine(masculine, `${singularEndings} αι αι α_ς ων αις`)
      : masculineRow,
    declineFromMasculine(masculine, "ον ον ον ου ῳ α α α ων οις"),
  ];
}

function declineShortFeminine(feminine: string): Cell[] {
  const stem = removeAccents(feminine).slice(0, -1);
  const obliqueEndings = /[ειρ]$/.test(stem) ? "α_ς ᾳ" : "ης ῃ";
  return declineStem(stem, `α α αν ${obliqueEndings} αι αι α_ς ῶν αις`, findAccentIndex(feminine));
}

/** Declines μέλας, μέλαινα, μέλαν, μέλανος and the active participles. */
export function declineMixedAdjective(parts: string[]): GenderRows {
  const [masculine = "", feminine = "", neuter = "", genitive = ""] = parts;
  const rows = [
    replaceCells(declineConsonantStem(masculine, genitive, false), [1], [masculine]),
    declineShortFeminine(feminine),
    declineConsonantStem(neuter, genitive, true),
  ];
  // A stem in -ντ- lengthens its vowel in the dative plural as in the feminine: οὖσα, οὖσι.
  const dativePlural = ["ι", "ιν"].map((ending) => feminine.slice(0, -1) + ending);
  return /[^σ]σα$/.test(feminine)
    ? rows.map((row, index) => (index === 1 ? row : replaceCells(row, [9], dativePlural)))
    : rows;
}

function declineSigmaStem(masculine: string, neuter: string): GenderRows {
  // Editors disagree on the accent of the genitive plural of barytones, so it is not generated.
  const [animateEndings, neuterEndings] = hasFinalAccent(masculine)
    ? ["ής - ῆ οῦς εῖ εῖς εῖς εῖς ῶν έσι(ν)", "- - - οῦς εῖ ῆ ῆ ῆ ῶν έσι(ν)"]
    : ["ης - η ους ει εις εις εις - εσι(ν)", "- - - ους ει η η η - εσι(ν)"];
  const animateRow = replaceCells(declineFromMasculine(masculine, animateEndings), [1], [neuter]);
  const neuterRow = declineFromMasculine(masculine, neuterEndings);
  return [animateRow, animateRow, replaceCells(neuterRow, [0, 1, 2], [neuter])];
}

function declineNasalStem(masculine: string, neuter: string): GenderRows {
  const animateRow = replaceCells(
    declineFromMasculine(masculine, "ων - ονα ονος ονι ονες ονες ονας ονων οσι(ν)"),
    [1],
    [neuter]
  );
  const neuterRow = declineFromMasculine(masculine, "- - - ονος ονι ονα ονα ονα ονων οσι(ν)");
  return [animateRow, animateRow, replaceCells(neuterRow, [0, 1, 2], [neuter])];
}

/**
 * `parts` holds the two or three nominatives, then the genitive when the stem needs it. Returns no
 * row when they fit no regular declension.
 */
export function declineAdjective(parts: string[]): GenderRows {
  const [masculine = "", secondPart = ""] = parts;
  if (parts.length === 4) {
    return declineMixedAdjective(parts);
  }
  const signature = parts.map((part) => part.replace(/\p{M}/gu, "").slice(-2)).join(" ");
  if (/^ος (?:.[αη] )?ον$/.test(signature)) {
    return declineThematicAdjective(masculine, parts.length === 3 ? secondPart : undefined);
  }
  if (signature === "ης ες") {
    return declineSigmaStem(masculine, secondPart);
  }
  if (signature === "ων ον") {
    return declineNasalStem(masculine, secondPart);
  }
  if (/^υς ια .υ$/.test(signature) && hasFinalAccent(masculine)) {
    return [
      declineFromMasculine(masculine, "ύς ύ ύν έος εῖ εῖς εῖς εῖς έων έσι(ν)"),
      declineShortFeminine(secondPart),
      declineFromMasculine(masculine, "ύ ύ ύ έος εῖ έα έα έα έων έσι(ν)"),
    ];
  }
  return [];
}

/** Declines a comparative or a superlative from its masculine nominative. */
export function declineDegree(masculine: string): GenderRows {
  if (!masculine.endsWith("ων")) {
    return declineThematicAdjective(masculine, masculine.endsWith("ρος") ? "α" : "η");
  }
  const stem = removeAccents(masculine).slice(0, -2);
  const animateEndings = "ων ον ονα/ω ονος ονι ονες/ους ονες/ους ονας/ους ονων οσι(ν)";
  const neuterEndings = "ον ον ον ονος ονι ονα/ω ονα/ω ονα/ω ονων οσι(ν)";
  return [animateEndings, animateEndings, neuterEndings].map((row) => declineStem(stem, row, 0));
}

export function labelGenderRows(rows: GenderRows, tags: MorphTag[] = []): Inflection[] {
  return MORPH_CATEGORIES.gender.flatMap((gender, index) =>
    labelCells(rows[index] ?? [], CASE_TAGS, [...tags, gender])
  );
}
