import { AUTHORED_SOURCE_ID, type SenseBody } from "../../domain/entry";
import { createEntryId } from "../../domain/entryId";
import { createLinks } from "../links";
import type { EntryDraft } from "../types";
import {
  formatGrammar,
  type Gender,
  type PartOfSpeech,
  PRONOMINAL_VERB_GRAMMAR,
  REGISTER_LABELS,
} from "./grammar";
import type { AuthoredWord } from "./wordCollection";

function formatSenseGrammar(
  word: AuthoredWord,
  partOfSpeech: PartOfSpeech = word.partOfSpeech,
  gender: Gender | undefined = word.gender
): string {
  return partOfSpeech === "verb" && word.isPronominal
    ? PRONOMINAL_VERB_GRAMMAR
    : formatGrammar(partOfSpeech, gender);
}

function createSenses(word: AuthoredWord): SenseBody[] {
  const mainGrammar = formatSenseGrammar(word);
  const mainSense: SenseBody = {
    labels: word.register && [REGISTER_LABELS[word.register]],
    textByLevel: word.levels,
    exampleByLevel: { 1: word.childExample, 3: word.example },
  };
  const otherSenses = word.otherSenses.map((sense): SenseBody => {
    const grammar = formatSenseGrammar(word, sense.partOfSpeech, sense.gender);
    return {
      grammar: grammar === mainGrammar ? undefined : grammar,
      labels: sense.register && [REGISTER_LABELS[sense.register]],
      textByLevel: { [sense.minLevel]: sense.text },
    };
  });
  return [mainSense, ...otherSenses];
}

export function createAuthoredEntry(word: AuthoredWord): EntryDraft {
  return {
    id: createEntryId("french", word.headword),
    domain: "general",
    minLevel: word.minLevel,
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: formatSenseGrammar(word),
    senses: createSenses(word),
    etymology: word.etymology,
    plainEtymology: word.plainEtymology,
    links: {
      synonyms: createLinks("french", word.synonyms),
      childSynonyms: createLinks("french", word.childSynonyms),
      family: createLinks("french", word.family),
      etymons: word.etymons.map(({ dictId, headword }) => ({
        entryId: createEntryId(dictId, headword),
      })),
    },
    extras: { emoji: word.emoji },
    hasCompleteCard: word.synonyms.length > 0 && word.family.length > 0,
    aliases: word.variants.map((text) => ({ kind: "variant", text })),
  };
}
