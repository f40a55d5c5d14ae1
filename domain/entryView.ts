import type { Entry, EntryLinks, Sense } from "./entry";
import { type Level, selectLevelText } from "./level";

export type VisibleSense = Sense & { text: string; textLevel: Level; example?: string };

/** What a reader of one level sees of an entry. */
export type EntryView = {
  senses: VisibleSense[];
  pronunciation?: string;
  etymology?: string;
  links: EntryLinks;
};

const MAX_PLAIN_WORDING_LEVEL = 2;

export function createVisibleSense(sense: Sense, level: Level): VisibleSense {
  const { text, level: textLevel } = selectLevelText(sense.textByLevel, level);
  const example = sense.exampleByLevel && selectLevelText(sense.exampleByLevel, level).text;
  return { ...sense, text, textLevel, example };
}

/** Shows the senses that have a text at or below `level`, and the first sense when none has. */
export function selectLevelledView(level: Level, entry: Entry): EntryView {
  const senses = entry.senses.filter((sense) => sense.minLevel <= level);
  const { childSynonyms, ...links } = entry.links;
  const view = {
    senses: (senses.length > 0 ? senses : entry.senses.slice(0, 1)).map((sense) =>
      createVisibleSense(sense, level)
    ),
    pronunciation: entry.pronunciation,
    etymology: entry.etymology,
    links,
  };
  if (level > MAX_PLAIN_WORDING_LEVEL) {
    return view;
  }
  return {
    senses: view.senses,
    etymology: entry.plainEtymology ?? entry.etymology,
    links: { ...links, synonyms: childSynonyms ?? links.synonyms },
  };
}
