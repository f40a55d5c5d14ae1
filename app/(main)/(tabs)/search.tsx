import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DictionarySwitcher } from "../../../components/dictionaries/DictionarySwitcher";
import { TabScreen } from "../../../components/navigation/TabScreen";
import { SearchPanel } from "../../../components/search/SearchPanel";
import { useProfile } from "../../../contexts/profile";

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { activeDictId } = useProfile();
  return (
    <TabScreen hasTextField title={t("tabs.search")}>
      <SearchPanel dictId={activeDictId}>
        <DictionarySwitcher />
      </SearchPanel>
    </TabScreen>
  );
}
