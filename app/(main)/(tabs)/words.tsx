import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/navigation/TabScreen";
import { PinchToScale } from "../../../components/profiles/PinchToScale";
import { ReviewButtons } from "../../../components/words/ReviewButtons";
import { SavedWordList } from "../../../components/words/SavedWordList";
import { WordFilters } from "../../../components/words/WordFilters";
import type { WordFilter } from "../../../database/user/wordLists";

export default function WordsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<WordFilter>({ list: "favourites" });
  return (
    <TabScreen title={t("tabs.words")}>
      <WordFilters filter={filter} onChange={setFilter} />
      <PinchToScale>
        <SavedWordList key={[filter.list, filter.dictId].join()} filter={filter} />
      </PinchToScale>
      <ReviewButtons filter={filter} />
    </TabScreen>
  );
}
