import type { EntryDraft } from "../../types";
import { getWordClass } from "../grammar";
import { hasIntimateTerm } from "./contentFilter";
import { SIMPLIFIED_LEVEL, WIKTIONNAIRE_LEVEL } from "./createImportedSenses";

const MIN_DEFINITION_LENGTH = 20;
const MAX_DEFINITION_LENGTH = 280;

/** A definition that sends the reader to another word: « Action de ranger. » */
const REFERRING_DEFINITION =
  /^(?:Synonyme|Variante|Voir|Abréviation|Autre nom)|^(?:Action|Fait) d(?:e |’)(?:se |s’)?\S+(?:$|\s(?:; |ou |et )?(?:le )?résultat)|^(?:D’une|De) (?:manière|façon) \S+$|de ce qui est \S+$|^(?:Celui|Celle|Personne) qui \S+$/;

/** Tells whether an imported entry makes a Discover card that teaches something on its own. */
export function hasCompleteCard(entry: EntryDraft): boolean {
  const {
    senses: [sense],
    links = {},
    grammar = "",
    minLevel,
  } = entry;
  if (entry.isRare || !sense || sense.isRestricted || !entry.etymology) {
    return false;
  }
  const definition = sense.textByLevel[WIKTIONNAIRE_LEVEL] ?? "";
  return (
    !entry.isEtymologyRestricted &&
    [links.synonyms, links.family].every((list) => list?.some((link) => !link.isRestricted)) &&
    getWordClass(grammar) !== "other" &&
    (minLevel >= WIKTIONNAIRE_LEVEL || sense.textByLevel[SIMPLIFIED_LEVEL] !== undefined) &&
    definition.length >= MIN_DEFINITION_LENGTH &&
    definition.length <= MAX_DEFINITION_LENGTH &&
    !REFERRING_DEFINITION.test(definition) &&
    !hasIntimateTerm(definition)
  );
}
