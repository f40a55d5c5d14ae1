import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { conjugateVerb, listConstructions } from "../../domain/french/conjugateVerb";
import type { VerbGrammar } from "../../domain/french/extras";
import { type Mood, MOODS } from "../../domain/french/tenses";
import { useForms } from "../../hooks/entries";
import { PackQueryView } from "../dictionaries/PackQueryView";
import type { EntryProps } from "../entry/entryProps";
import { ChipSelector } from "../ui/ChipSelector";
import { ScreenContent } from "../ui/Screen";
import { ScreenTitle } from "../ui/ScreenTitle";
import { SegmentedControl } from "../ui/SegmentedControl";
import { MoodTables } from "./MoodTables";

type Props = EntryProps & { grammar: VerbGrammar; searchedForm?: string };

export function Conjugation({ entry, grammar, searchedForm }: Props): ReactNode {
  const { t } = useTranslation();
  const formsQuery = useForms(entry);
  const constructions = listConstructions(grammar);
  const [construction, setConstruction] = useState(constructions[0]);
  const [selectedMood, setSelectedMood] = useState<Mood>();

  return (
    <PackQueryView dictId={entry.dictId} query={formsQuery}>
      {(forms) => {
        const verb = conjugateVerb({ infinitive: entry.headword, grammar, forms }, construction);
        return (
          <ScreenContent>
            <ScreenTitle
              variant="headword"
              text={verb.tables.infinitivePresent?.[0] ?? verb.infinitive}
            />
            {constructions.length > 1 && (
              <SegmentedControl
                label={t("grammar.construction")}
                options={constructions.map((value) => ({
                  value,
                  label: t(`grammar.constructions.${value}`),
                }))}
                value={construction}
                onChange={setConstruction}
              />
            )}
            <ChipSelector
              label={t("grammar.categories.mood")}
              options={[
                { value: undefined, label: t("grammar.allMoods") },
                ...MOODS.map((mood) => ({ value: mood, label: t(`grammar.moods.${mood}`) })),
              ]}
              value={selectedMood}
              onChange={setSelectedMood}
            />
            {(selectedMood ? [selectedMood] : MOODS).map((mood) => (
              <MoodTables key={mood} verb={verb} mood={mood} searchedForm={searchedForm} />
            ))}
          </ScreenContent>
        );
      }}
    </PackQueryView>
  );
}
