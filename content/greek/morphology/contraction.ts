import { CIRCUMFLEX, hasLongUltima, insertAccent, listNuclei, parseSpelling } from "./accents";
import { parseCells } from "./cells";
import { type EndingTable, THEMATIC_ACTIVE } from "./verbEndings";

const ENDING_VOWELS = parseSpelling("ειν ει ε ῃ η ου οι ο ω").split(" ");

/** What each stem vowel becomes with each of ENDING_VOWELS. The ει of -ειν is a long ε. */
const CONTRACTIONS = {
  alpha: "α_ν ᾳ α_ ᾳ α_ ω ῳ ω ω",
  epsilon: "ειν ει ει ῃ η ου οι ου ω",
  omicron: "ουν οι ου οι ω ου οι ου ω",
  /** ζάω, χράομαι. */
  eta: "ην ῃ η ῃ η ω ῳ ω ω",
  /** πλέω and the other stems of one syllable contract only to ει. */
  partialEpsilon: "ειν ει ει εῃ εη εου εοι εο εω",
};

export type ContractionType = keyof typeof CONTRACTIONS;

const CONTRACT_OPTATIVE = "οιην/οιμι οιης/οις οιη/οι_ οιμεν οιτε οιεν";

/** The contracted syllable takes a circumflex when the recessive accent fell on the stem vowel. */
function contractEnding(ending: string, type: ContractionType, isParticiple: boolean): string {
  const index = ENDING_VOWELS.findIndex((vowel) => ending.startsWith(vowel));
  const contractedEnding =
    parseSpelling(CONTRACTIONS[type]).split(" ")[index] +
    ending.slice(ENDING_VOWELS[index]?.length);
  const syllableCount = listNuclei(ending).length;
  const isContracted = listNuclei(contractedEnding).length === syllableCount;
  const isStemVowelAccented =
    syllableCount === (hasLongUltima(ending) ? 1 : 2) || (isParticiple && syllableCount === 1);
  return isContracted && isStemVowelAccented
    ? insertAccent(contractedEnding, 0, CIRCUMFLEX)
    : contractedEnding;
}

/** Returns the thematic `endings` merged with the final vowel of a stem. */
export function contractEndings(endings: EndingTable, type: ContractionType): EndingTable {
  return Object.fromEntries(
    Object.entries(endings).map(([rowName, row]) => {
      const hasLongOptative = row === THEMATIC_ACTIVE.optative && type !== "partialEpsilon";
      // A contracted ε takes no movable ν.
      const cells = parseCells(hasLongOptative ? CONTRACT_OPTATIVE : row.replace("ε(ν)", "ε")).map(
        (cell) => cell.map((ending) => contractEnding(ending, type, rowName === "participle"))
      );
      return [rowName, cells.map((cell) => [...new Set(cell)].join("/") || "-").join(" ")];
    })
  );
}
