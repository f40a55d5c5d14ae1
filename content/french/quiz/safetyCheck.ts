import { parseEntryId } from "../../../domain/entryId";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { createContentFilter, hasIntimateTerm } from "../imported/contentFilter";
import { readWordLists } from "../wordLists";
import { listTokens } from "./roots";

const MIN_HEADWORD_LENGTH = 3;

/** Fit for a dictionary entry, but not for a question that comes unasked. */
const SENSITIVE_TERM = new RegExp(
  "\\b(?:chatte|cocu|cuisses|troussé|poitrine d|téton|verges?\\b|slip\\b|hétéro\\b|vénérien|" +
    "lubri[qc]|lasci[fv]|débauch|caca\\b|excrément|pisso|foutr|(?:la|sa|ta) gueule|ganja|" +
    "nazi|hitl|fleuve à la mer|race (?:blanche|noire|jaune|juive)|mongolien|youp|enjuiv|" +
    "juiverie|judéo-(?:maç|bolch)|négr(?:ill|o|ess)|arbi\\b|bicot|ratonn|moricaud|mou(?:qu|k)ère|" +
    "phall|tumesc|coproph|orgiast|génésiq|baiser\\b|déf[éè][cq]|squaw|peau-rouge|bamboula|métèque)",
  "i"
);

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
