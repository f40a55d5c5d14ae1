import type { ComponentType } from "react";

import type { DictId } from "../../domain/dictionary";
import { ExpertSections } from "../ai/ExpertSections";
import { ReadingLevelTabs } from "../ai/ReadingLevelTabs";
import { InflectionCard } from "../classical/InflectionCard";
import { ConjugationButton } from "../conjugation/ConjugationButton";
import { CountrySections } from "../geography/CountrySections";
import { GeographyFacts, GeographyKeyFacts } from "../geography/GeographyFacts";
import { LawKeyFacts, LawSections } from "../law/LawSections";
import { type LevelControlProps, LevelSelector } from "../ui/LevelSelector";
import type { EntryProps, EntrySectionProps } from "./entryProps";

type DictionaryLayout = {
  LevelControl: ComponentType<LevelControlProps>;
  /** Between the heading and the definition. */
  HeadingAction?: ComponentType<EntrySectionProps>;
  /** Between the definition and the linked words. */
  LeadingSections?: ComponentType<EntrySectionProps>;
  /** After the linked words. */
  TrailingSections?: ComponentType<EntrySectionProps>;
  /** Under the definition of a Discover card or of a review card. */
  KeyFacts?: ComponentType<EntryProps>;
};

const CLASSICAL_LAYOUT = { LevelControl: LevelSelector, TrailingSections: InflectionCard };

export const DICTIONARY_LAYOUTS: Record<DictId, DictionaryLayout> = {
  french: { LevelControl: LevelSelector, HeadingAction: ConjugationButton },
  latin: CLASSICAL_LAYOUT,
  greek: CLASSICAL_LAYOUT,
  law: { LevelControl: LevelSelector, LeadingSections: LawSections, KeyFacts: LawKeyFacts },
  geography: {
    LevelControl: LevelSelector,
    LeadingSections: GeographyFacts,
    TrailingSections: CountrySections,
    KeyFacts: GeographyKeyFacts,
  },
  ai: { LevelControl: ReadingLevelTabs, LeadingSections: ExpertSections },
};
