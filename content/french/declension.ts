import { formatMorph, type Inflection, type MorphTag } from "../../domain/form";
import type { Replacement } from "../../domain/replacements";

/** The forms of a noun, adjective or determiner that are known. Missing plurals follow the rules. */
export type Declension = {
  /** Masculine singulars other than the headword: « bel ». */
  masculines?: string[];
  feminines: string[];
  /** The plurals of the headword itself. */
  plurals: string[];
  femininePlurals?: string[];
  /** A determiner or a pronoun has no forms but those listed. */
  isExhaustive?: boolean;
};

const PLURAL_RULES: Replacement[] = [
  [/[sxz]$/, "$&"],
  [/(?<!bl|pn|ém)eu$|(?<!land|sarr)au$/, "$&x"],
  [/$/, "s"],
];

/** Only the suffixes whose feminine is certain: -teur gives -teuse or -trice. */
const FEMININE_RULES: Replacement[] = [
  [/ateur$/, "atrice"],
  [/eux$|(?<!t|ri)eur$/, "euse"],
  [/if$/, "ive"],
  [/ier$/, "ière"],
  [/el$/, "elle"],
  [/[iéy]en$/, "$&ne"],
  [/(?:é|al|[ao]is|[ae]nt|ain|ard)$/, "$&e"],
];

/** A compound or an acronym follows no suffix rule. */
const SIMPLE_WORD = /^\p{L}\p{Ll}+$/u;

function applyFirstRule(word: string, rules: Replacement[]): string[] {
  const rule = SIMPLE_WORD.test(word) && rules.find(([pattern]) => pattern.test(word));
  return rule ? [word.replace(...rule)] : [];
}

/** Declines an adjective for which no source lists any form. */
export function inferAdjectiveDeclension(headword: string): Declension {
  return {
    feminines: applyFirstRule(headword, FEMININE_RULES),
    plurals: applyFirstRule(headword, [[/al$/, "aux"]]),
  };
}

/** Sorts the unlabelled `forms` of an authored entry by their endings. */
export function classifyForms(forms: string[]): Declension {
  const plurals = forms.filter((form) => /[sx](?:$|[ -])/.test(form));
  const singulars = forms.filter((form) => !plurals.includes(form));
  const feminines = singulars.filter((form) => /[aeë]$/.test(form));
  const femininePlurals = plurals.filter((form) => feminines.includes(form.slice(0, -1)));
  return {
    masculines: singulars.filter((form) => !feminines.includes(form)),
    feminines,
    plurals: plurals.filter((form) => !femininePlurals.includes(form)),
    femininePlurals,
  };
}

function createInflections(forms: string[], tags: MorphTag[]): Inflection[] {
  return forms.map((form) => ({ form, morph: formatMorph(tags) }));
}

/** Lists the forms that differ from `headword`. */
export function listDeclinedForms(
  headword: string,
  { masculines = [], feminines, plurals, femininePlurals = [], isExhaustive }: Declension
): Inflection[] {
  function completePlurals(knownPlurals: string[], singulars: string[]): string[] {
    return knownPlurals.length > 0 || isExhaustive
      ? knownPlurals
      : singulars.flatMap((singular) => applyFirstRule(singular, PLURAL_RULES));
  }

  return [
    ...createInflections(masculines, ["masculine", "singular"]),
    ...createInflections(feminines, ["feminine", "singular"]),
    ...createInflections(
      completePlurals(plurals, [headword]),
      feminines.length > 0 ? ["masculine", "plural"] : ["plural"]
    ),
    ...createInflections(completePlurals(femininePlurals, feminines), ["feminine", "plural"]),
  ].filter(({ form }) => form !== headword);
}
