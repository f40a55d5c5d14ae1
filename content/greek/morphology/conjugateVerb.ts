import type { Inflection } from "../../../domain/form";
import { ContentError } from "../../contentError";
import { formatSpelling, parseSpelling, removeAccents } from "./accents";
import { addAugment, removeAugment } from "./augment";
import { conjugateSystem, createFiniteForm } from "./conjugateSystem";
import type { Morphology } from "./morphologySchema";
import { PREVERBS } from "./preverbs";
import {
  FULL_CONTRACTION_RULES,
  FUTURE_MIDDLE,
  type PartRules,
  PRESENT_RULES,
  PRINCIPAL_PART_RULES,
} from "./principalPartRules";
import type { TenseSystem } from "./verbEndings";

/** `stem` is the unaugmented stem that follows an irregular aorist in brackets: « εἶδον (ἰδ) ». */
type PrincipalPart = { form: string; stem?: string };

/** `slots` holds the alternatives of each of the six principal parts. */
type Verb = { preverbs: string[]; slots: PrincipalPart[][] };

const FUTURE_SLOT = 1;
const FIRST_PASSIVE_SLOT = 4;

function parseVerb(parts: string): Verb {
  const preverbs = parseSpelling(parts).split(" + ");
  const slots = (preverbs.pop() ?? "").split(", ").map((slot) =>
    (slot === "-" ? [] : slot.split("/")).map((part) => {
      const [form = "", stem] = part.split(/ \(|\)/);
      return { form, stem };
    })
  );
  const unknownPreverb = preverbs.find((preverb) => !PREVERBS.includes(preverb));
  if (unknownPreverb) {
    const message = `unknown preverb ${unknownPreverb}: expected one of ${PREVERBS.join(", ")}`;
    throw new ContentError(formatSpelling(message));
  }
  return { preverbs, slots };
}

/** Returns the system of `form`, then its middle counterpart when `form` is active and has one. */
function listPartSystems(form: string, rules: PartRules): TenseSystem[] {
  const irregularSystems = rules.irregularParts?.[formatSpelling(form)];
  if (irregularSystems) {
    return irregularSystems;
  }
  const { tense, activeVoice, middleVoice } = rules;
  for (const { active, middle } of rules.conjugations) {
    const match = [active, middle].find((candidate) => candidate?.[0].test(form));
    if (match) {
      const stem = removeAccents(form.replace(match[0], ""));
      const middleSystems = middle ? [{ tense, voice: middleVoice, stem, endings: middle[1] }] : [];
      return match === active
        ? [{ tense, voice: activeVoice, stem, endings: match[1] }, ...middleSystems]
        : middleSystems;
    }
  }
  return [];
}

function resolveStems(system: TenseSystem, part: PrincipalPart, present: string): TenseSystem {
  const { tense, stem } = system;
  if (system.augmentedStem !== undefined) {
    return system;
  }
  if (tense !== "aorist") {
    const isAugmentHidden = tense === "perfect" && stem.startsWith("ε");
    return { ...system, augmentedStem: isAugmentHidden ? stem : addAugment(stem) };
  }
  const bareStem = part.stem ?? removeAugment(stem, removeAccents(present));
  if (bareStem === undefined) {
    throw new ContentError(
      `cannot remove the augment of ${formatSpelling(part.form)}: add its stem, as in "εἶδον (ἰδ)"`
    );
  }
  return { ...system, stem: bareStem, augmentedStem: stem };
}

function listSystems({ slots }: Verb, morphology: Morphology): TenseSystem[] {
  const present = slots[0]?.[0]?.form ?? "";
  // The passive aorist of a deponent (ἐβουλήθην) implies no passive future.
  const { hasMiddle, isFullyContracted, hasPassiveFuture = !present.endsWith("μαι") } = morphology;
  const hasPassive = slots.slice(FIRST_PASSIVE_SLOT).flat().length > 0;
  const systems = PRINCIPAL_PART_RULES.flatMap((rules, index) =>
    (slots[index] ?? []).flatMap((part) => {
      const partSystems = listPartSystems(
        part.form,
        isFullyContracted && index === 0 ? FULL_CONTRACTION_RULES : rules
      );
      if (partSystems.length === 0) {
        throw new ContentError(`no ${rules.tense} conjugation fits ${formatSpelling(part.form)}`);
      }
      const hasBothVoices = hasMiddle || (hasPassive && rules === PRESENT_RULES);
      return partSystems
        .slice(0, hasBothVoices ? undefined : 1)
        .map((system) => resolveStems(system, part, present));
    })
  );
  const passiveFutures = systems
    .filter(({ voice }) => voice === "passive" && hasPassiveFuture)
    .map(({ stem }): TenseSystem => {
      return { tense: "future", voice: "passive", stem: `${stem}ησ`, endings: FUTURE_MIDDLE };
    });
  return [...systems, ...passiveFutures];
}

/** Returns the forms of each tense system. Throws a ContentError when a part fits no rule. */
export function conjugateVerb(morphology: Morphology): Inflection[][] {
  const { parts = "", imperfect } = morphology;
  const verb = parseVerb(parts);
  const imperfectStem =
    imperfect &&
    removeAccents(parseSpelling(imperfect)).replace(/(?:ου|[οω])(?:ν|μην)$|υ\u0304?ν$/, "");
  return listSystems(verb, morphology).map((system) => {
    const isOverridden = imperfectStem && system.tense === "present";
    const augmentedStem = isOverridden ? imperfectStem : system.augmentedStem;
    return conjugateSystem({ ...system, augmentedStem }, verb.preverbs);
  });
}

/**
 * Conjugates the present of a verb known only by its headword, in the headword's voice. The
 * imperfect is left out, since the place of the augment depends on unknown preverbs.
 */
export function conjugatePresent(headword: string): Inflection[] {
  // A compound of δέω, θέω, νέω, ῥέω or χέω looks like a verb that contracts throughout.
  const hasUnknownContraction =
    /(?:να|πο|δια|[ιο]σ|ἐ[κνγ]|πι|τα|ρα|ρι|προ|συ[νγ])[δζθνξρχ]έ(?:ω|ομαι)$/;
  const [system] = listPartSystems(parseSpelling(headword), PRESENT_RULES);
  return system && !hasUnknownContraction.test(headword) ? conjugateSystem(system) : [];
}

/** Returns the principal parts as a dictionary prints them, with their preverbs. */
export function listPrincipalParts(parts: string): string[] {
  const { preverbs, slots } = parseVerb(parts);
  return slots.flatMap((slot, index) => {
    const forms = slot.map(({ form }) => {
      const isFuture = index === FUTURE_SLOT;
      return preverbs.length === 0
        ? form
        : createFiniteForm(preverbs, isFuture ? form : removeAccents(form), index > FUTURE_SLOT);
    });
    return forms.length > 0 ? [formatSpelling(forms.join(" ou "))] : [];
  });
}
