import { capitalizeText } from "../../typography";

const LOWERCASE_PARTICLES = new Set(
  (
    "à au aux d de des du en ès et l la le les lès lez près sous sur devant derrière dit entre " +
    "am an auf bei da del dem den der di im in ob op upon van von"
  ).split(" ")
);

const MAX_ACRONYM_LENGTH = 6;

/** Maps the lower case of each spelling with an inner capital (ONU, YouTube) to that spelling. */
export function indexIrregularSpellings(
  mentionCounts: ReadonlyMap<string, number>
): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const [spelling, count] of mentionCounts) {
    const key = spelling.toLowerCase();
    const bestCount = mentionCounts.get(spellings.get(key) ?? capitalizeName(key)) ?? 0;
    if (/\p{L}\p{Lu}/u.test(spelling) && count > bestCount) {
      spellings.set(key, spelling);
    }
  }
  return spellings;
}

/** Restores the capitals of a lowercased name: « Saint-Germain-en-Laye », « SNCF ». */
export function capitalizeName(name: string, etymology = ""): string {
  const isAcronym = /^\(?(?:Sigle|Initiales)/.test(etymology) || /^[b-df-hj-np-tv-xz]+$/.test(name);
  if (isAcronym && name.length <= MAX_ACRONYM_LENGTH) {
    return name.toUpperCase();
  }
  return name.replace(/[\p{L}\p{M}]+/gu, (part, offset: number) => {
    const isInner = offset > 0 && offset + part.length < name.length;
    // In Breton names, « c’h » is one letter.
    const continuesLetter = name.endsWith("c’", offset);
    return (isInner && LOWERCASE_PARTICLES.has(part)) || continuesLetter
      ? part
      : capitalizeText(part);
  });
}
