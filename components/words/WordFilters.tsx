import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { WORD_LISTS, type WordFilter } from "../../database/user/wordLists";
import { DICT_IDS } from "../../domain/dictionary";
import { useWordCount, useWordCounts } from "../../hooks/wordLists";
import { ChipSelector } from "../ui/ChipSelector";
import { ScreenToolbar } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";

type Props = { filter: WordFilter; onChange: (filter: WordFilter) => void };

export function WordFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const dueCount = useWordCount({ ...filter, list: "due" });
  const counts = [...useWordCounts({ list: "favourites" }), ...useWordCounts({ list: "learning" })];
  const dictIds = DICT_IDS.filter(
    (dictId) => dictId === filter.dictId || counts.some((count) => count.dictId === dictId)
  );

  return (
    <ScreenToolbar>
      <SegmentedControl
        label={t("tabs.words")}
        options={WORD_LISTS.map((list) => ({
          value: list,
          label:
            t(`words.lists.${list}`) + (list === "due" && dueCount > 0 ? ` · ${dueCount}` : ""),
        }))}
        value={filter.list}
        onChange={(list) => onChange({ ...filter, list })}
      />
      {(dictIds.length > 1 || filter.dictId !== undefined) && (
        <ChipSelector
          label={t("dictionaries.switcher")}
          options={[
            { value: undefined, label: t("words.allDictionaries") },
            ...dictIds.map((dictId) => ({
              value: dictId,
              label: t(`dictionaries.shortNames.${dictId}`),
            })),
          ]}
          value={filter.dictId}
          onChange={(dictId) => onChange({ ...filter, dictId })}
        />
      )}
    </ScreenToolbar>
  );
}
