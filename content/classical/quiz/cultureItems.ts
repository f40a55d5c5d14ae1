import { type Level, listLevelTexts, MAX_LEVEL } from "../../../domain/level";
import { createRandom } from "../../../domain/random";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { CULTURE_DOMAIN } from "../culture";
import {
  createPeerLookup,
  getFirstSenseText,
  getHeadword,
  hasCommonItem,
  listWordStems,
} from "./quizEntry";

/** Distractors may be slightly harder than the question, since some categories are small. */
const MAX_LEVEL_GAP = 2;

function getFirstSentence(text: string): string {
  return text.split(/(?<=(?:\p{L}{3}|[\d»)]|J\.-C)\.) (?!J\.-C)(?=\p{Lu})/u)[0] ?? text;
}

export function createCultureItems(entries: EntryDraft[], languageName: string): QuizItemDraft[] {
  const cultureEntries = entries.filter(({ domain }) => domain === CULTURE_DOMAIN);
  const listPeers = createPeerLookup(cultureEntries, ({ grammar }) => grammar);
  // The opening noun narrows the category: « Déesse », « Fleuve », « Poète ».
  const listClosePeers = createPeerLookup(
    cultureEntries,
    (entry) => `${entry.grammar} ${listWordStems(getFirstSenseText(entry, MAX_LEVEL))[0]}`
  );

  function createItem(entry: EntryDraft, textLevel: Level, prompt: string): QuizItemDraft[] {
    const minLevel = textLevel > entry.minLevel ? textLevel : entry.minLevel;
    const promptStems = listWordStems(prompt);
    const isNamed = (candidate: EntryDraft): boolean =>
      hasCommonItem(listWordStems(getHeadword(candidate)), promptStems);
    const random = createRandom(`${entry.id}culture${textLevel}`);
    const isAllowed = (candidate: EntryDraft): boolean =>
      candidate !== entry && candidate.minLevel <= minLevel + MAX_LEVEL_GAP && !isNamed(candidate);
    const distractors =
      pickDistractors(listClosePeers(entry), isAllowed, random) ??
      pickDistractors(listPeers(entry), isAllowed, random);
    if (!distractors || isNamed(entry)) {
      return [];
    }
    const originalName = entry.extras?.originalName;
    return [
      {
        type: "culture",
        entryId: entry.id,
        variant: String(textLevel),
        minLevel,
        instruction: "De qui ou de quoi s’agit-il ?",
        prompt,
        ...createChoices(getHeadword(entry), distractors.map(getHeadword), random),
        explanation: originalName
          ? `« ${getHeadword(entry)} » se dit en ${languageName} « ${originalName} ».`
          : getFirstSenseText(entry, MAX_LEVEL),
      },
    ];
  }

  return cultureEntries.flatMap((entry) =>
    listLevelTexts(entry.senses[0]?.textByLevel ?? {}).flatMap(({ level, text }) =>
      createItem(entry, level, level === 1 ? text : getFirstSentence(text))
    )
  );
}
