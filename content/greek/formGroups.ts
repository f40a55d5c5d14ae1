import { groupBy } from "../../domain/collections";
import type { Inflection } from "../../domain/form";
import { listAttestedForms } from "./import/attestedForms";
import { inflectWord } from "./morphology/inflectWord";
import type { GreekWord } from "./words";

const AUGMENTED_MORPH = /^indicative (?:imperfect|aorist|pluperfect)/;

function countCommonLetters(forms: Inflection[]): number {
  const spellings = forms.map(({ form }) => form.normalize("NFD").replace(/\p{M}/gu, ""));
  const letters = [...(spellings[0] ?? "")];
  const index = letters.findIndex((letter, position) =>
    spellings.some((spelling) => spelling[position] !== letter)
  );
  return index < 0 ? letters.length : index;
}

/**
 * The augment and the moving accent change how a stem is spelled. One group for each spelling lets
 * words share their lists of endings in the pack. A cell's variants follow its standard form.
 */
function splitByStemSpelling(table: Inflection[]): Inflection[][] {
  const stems = groupBy(table, ({ morph }) => AUGMENTED_MORPH.test(morph)).values();
  return [...stems].flatMap((forms) => {
    const stemLength = countCommonLetters(forms);
    const variants = new Set(forms.filter(({ morph }, index) => morph === forms[index - 1]?.morph));
    return [forms.filter((form) => !variants.has(form)), variants].flatMap((group) => [
      ...groupBy(group, ({ form }) => form.slice(0, stemLength)).values(),
    ]);
  });
}

export function listWordFormGroups({ lemma, attestations }: GreekWord): Inflection[][] {
  const tables = inflectWord(lemma);
  return [
    ...tables.flatMap(splitByStemSpelling),
    listAttestedForms(lemma, tables.flat(), attestations),
  ];
}
