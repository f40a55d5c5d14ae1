import { parseEntryId } from "../../../domain/entryId";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { createContentFilter, hasIntimateTerm } from "../imported/contentFilter";
import { readWordLists } from "../wordLists";
import { listTokens } from "./roots";

const MIN_HEADWORD_LENGTH = 3;

/** Fit for a dictionary entry, but not for a question that comes unasked. */
const SENSITIVE_TERM =
  /\b(?:chatte|cocu|cuisses|caca\b|enjuiv|juiverie|judéo-(?:maç|bolch)|négr(?:ill|oïd|ess)|arbi\b|bicot|moricaud|mouquère|moukère|squaw|peau-rouge|bamboula|métèque|verges?\b|hétéro\b|vénérien|ganja|nazi|hitl|(?:la|sa|ta) gueule|fleuve à la mer|téton|pisso|slip\b|troussé|poitrine d|lubri[qc]|lasci[fv]|débauch|excrément|race (?:blanche|noire|jaune|juive)|youp|mongolien)/i;

/** Returns a predicate that rejects an item with a restricted word in any of its texts. */
export function createSafetyCheck(
  entries: EntryDraft[],
  dataDirectory: string
): (item: QuizItemDraft) => boolean {
  const { isCrudeText } = createContentFilter(readWordLists(dataDirectory));
  // A rare or very short headword is mostly the homograph of a harmless form: « vit », « c ».
  const restrictedHeadwords = new Set(
    entries
      .filter((entry) => entry.isRestricted && !entry.isRare)
      .map(({ id }) => parseEntryId(id).headword)
      .filter((headword) => headword.length >= MIN_HEADWORD_LENGTH)
  );
  return ({ instruction, prompt, choices, explanation }) => {
    const text = [instruction, prompt, ...choices, explanation].join("\n");
    return (
      !isCrudeText(text) &&
      !hasIntimateTerm(text) &&
      !SENSITIVE_TERM.test(text) &&
      !listTokens(text).some((token) => restrictedHeadwords.has(token))
    );
  };
}
