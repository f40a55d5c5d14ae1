import { selectClassicalView } from "./classical/selectClassicalView";
import type { DictId } from "./dictionary";
import type { Entry } from "./entry";
import { type EntryView, selectLevelledView, type VisibleSense } from "./entryView";
import { type Level, LEVELS, listLevelTexts } from "./level";

/** What the view at `level` has that the current one lacks. */
export type LevelAddition = {
  level: Level;
  senseCount: number;
  sections: ("etymology" | "quotations" | "related")[];
};

const VIEW_SELECTORS: Record<DictId, (level: Level, entry: Entry) => EntryView> = {
  french: selectLevelledView,
  latin: selectClassicalView,
  greek: selectClassicalView,
  law: selectLevelledView,
  geography: selectLevelledView,
  ai: selectLevelledView,
};

export function selectEntryView(level: Level, entry: Entry): EntryView {
  return VIEW_SELECTORS[entry.dictId](level, entry);
}

export function listMainSenses(view: EntryView): VisibleSense[] {
  return view.senses.filter((sense) => !sense.isSupplementary);
}

function listSections(view: EntryView): LevelAddition["sections"] {
  const isPresent = {
    etymology: view.etymology !== undefined,
    quotations: listMainSenses(view).some((sense) => sense.quotations.length > 0),
    related: view.links.related !== undefined,
  };
  return (["etymology", "quotations", "related"] as const).filter((section) => isPresent[section]);
}

/** Finds the nearest higher level that shows more of the entry. */
export function findNextAddition(level: Level, entry: Entry): LevelAddition | undefined {
  const view = selectEntryView(level, entry);
  const sections = listSections(view);
  return LEVELS.filter((higherLevel) => higherLevel > level)
    .map((higherLevel) => {
      const higherView = selectEntryView(higherLevel, entry);
      return {
        level: higherLevel,
        senseCount: listMainSenses(higherView).length - listMainSenses(view).length,
        sections: listSections(higherView).filter((section) => !sections.includes(section)),
      };
    })
    .find((addition) => addition.senseCount > 0 || addition.sections.length > 0);
}

/** Returns the level of the next simpler text of the first visible sense. */
export function findSimplerLevel(level: Level, entry: Entry): Level | undefined {
  const [sense] = selectEntryView(level, entry).senses;
  return (
    sense &&
    listLevelTexts(sense.textByLevel).findLast((text) => text.level < sense.textLevel)?.level
  );
}
