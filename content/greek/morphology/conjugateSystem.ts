import { type Inflection, type MorphTag, PERSON_TAGS } from "../../../domain/form";
import { CIRCUMFLEX, findAccentIndex, listNuclei, placeAccent, removeAccents } from "./accents";
import { labelCells, parseCells } from "./cells";
import {
  declineMixedAdjective,
  declineThematicAdjective,
  labelGenderRows,
} from "./declineAdjective";
import { attachPreverbs } from "./preverbs";
import type { TenseSystem } from "./verbEndings";

const PAST_TENSES = {
  present: "imperfect",
  future: "future",
  aorist: "aorist",
  perfect: "pluperfect",
} as const;

/**
 * The accent recedes no further than the last syllable of the preverbs, and no further than the
 * augment or the reduplication when `isAugmented`.
 */
export function createFiniteForm(preverbs: string[], verb: string, isAugmented: boolean): string {
  if (preverbs.length === 0) {
    return placeAccent(verb, 0, CIRCUMFLEX);
  }
  const compound = attachPreverbs(preverbs, verb);
  const verbIndex = listNuclei(compound).length - listNuclei(verb).length;
  return placeAccent(compound, isAugmented ? verbIndex : verbIndex - 1, CIRCUMFLEX);
}

function listFiniteForms(system: TenseSystem, preverbs: string[]): Inflection[] {
  const { tense, voice, endings } = system;
  const rowNames = ["indicative", "past", "subjunctive", "optative", "imperative"] as const;
  return rowNames.flatMap((rowName) => {
    const isPast = rowName === "past";
    const stem = isPast ? system.augmentedStem : system.stem;
    const row = endings[rowName];
    if (stem === undefined || !row) {
      return [];
    }
    // εἰμί and φημί are enclitic alone, and recessive in compounds: πάρεστι, σύμφημι.
    const isRecessive = preverbs.length > 0 && rowName === "indicative" && /^\S+μί /.test(row);
    const isAugmented = isPast || (tense === "perfect" && stem !== "");
    const cells = parseCells(row).map((cell) =>
      cell.map((ending) =>
        createFiniteForm(
          preverbs,
          stem + (isRecessive ? removeAccents(ending) : ending),
          isAugmented
        )
      )
    );
    const tags: MorphTag[] = isPast ? ["indicative", PAST_TENSES[tense]] : [rowName, tense];
    return labelCells(cells, PERSON_TAGS, [...tags, voice]);
  });
}

function listInfinitives(system: TenseSystem, preverbs: string[]): Inflection[] {
  const { tense, voice, stem, endings } = system;
  const isPenultAccented = tense === "perfect" || (tense === "aorist" && voice === "active");
  const cells = parseCells(endings.infinitive ?? "-").map((cell) =>
    cell.map((ending) => {
      const word = attachPreverbs(preverbs, stem + ending);
      // The accent of an infinitive never recedes to a preverb: προσθέσθαι.
      const syllableCount = isPenultAccented ? 2 : listNuclei(stem + ending).length;
      return placeAccent(word, listNuclei(word).length - syllableCount);
    })
  );
  return labelCells(cells, [], ["infinitive", tense, voice]);
}

function listParticiples(system: TenseSystem, preverbs: string[]): Inflection[] {
  const { tense, voice, stem, endings } = system;
  const [firstPart, ...otherParts] = parseCells(endings.participle ?? "-")
    .flat()
    .map((ending) => attachPreverbs(preverbs, stem + ending));
  if (!firstPart) {
    return [];
  }
  const masculine = placeAccent(firstPart, 0);
  const accentedParts = otherParts.map((part) => placeAccent(part, findAccentIndex(masculine)));
  const rows =
    otherParts.length > 0
      ? declineMixedAdjective([masculine, ...accentedParts])
      : declineThematicAdjective(masculine, "η");
  return labelGenderRows(rows, ["participle", tense, voice]);
}

export function conjugateSystem(system: TenseSystem, preverbs: string[] = []): Inflection[] {
  return [
    ...listFiniteForms(system, preverbs),
    ...listInfinitives(system, preverbs),
    ...listParticiples(system, preverbs),
  ];
}
