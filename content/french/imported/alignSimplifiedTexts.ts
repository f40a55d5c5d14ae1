import { calculateSimilarity, listStems } from "./similarity";

/** Breaks near ties: both lists put the most common sense first. */
const ORDER_WEIGHT = 0.15;

/**
 * Returns, by index of `definitions`, the simplified text that rewords it. A simplified text that
 * shares no word with a definition is dropped, unless both are the first of their list.
 */
export function alignSimplifiedTexts(
  definitions: string[],
  simplifiedTexts: string[]
): Map<number, string> {
  const definitionStems = definitions.map(listStems);
  const pairs = simplifiedTexts.flatMap((text, textIndex) => {
    const textStems = listStems(text);
    return definitionStems.flatMap((stems, index) => {
      const similarity = calculateSimilarity(textStems, stems);
      const score = similarity + ORDER_WEIGHT / (1 + Math.abs(index - textIndex));
      return similarity > 0 || index + textIndex === 0 ? [{ text, index, score }] : [];
    });
  });
  const textByIndex = new Map<number, string>();
  for (const { text, index } of pairs.sort((left, right) => right.score - left.score)) {
    if (!textByIndex.has(index) && ![...textByIndex.values()].includes(text)) {
      textByIndex.set(index, text);
    }
  }
  return textByIndex;
}
