import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DictionarySwitcher } from "../../../components/dictionaries/DictionarySwitcher";
import { PackGate } from "../../../components/dictionaries/PackGate";
import { TabScreen } from "../../../components/navigation/TabScreen";
import { SearchField } from "../../../components/search/SearchField";
import { SearchHome } from "../../../components/search/SearchHome";
import { SearchResults } from "../../../components/search/SearchResults";
import { ScreenToolbar } from "../../../components/ui/Screen";
import { useProfile } from "../../../contexts/profile";
import { cleanQuery } from "../../../domain/search/cleanQuery";

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { activeDictId } = useProfile();
  const [input, setInput] = useState("");
  const query = cleanQuery(input);
  return (
    <TabScreen hasTextField title={t("tabs.search")}>
      <ScreenToolbar>
        <SearchField query={input} onChange={setInput} />
        <DictionarySwitcher />
      </ScreenToolbar>
      <PackGate dictId={activeDictId}>
        {(pack) =>
          query === "" ? (
            <SearchHome pack={pack} />
          ) : (
            <SearchResults dictId={activeDictId} query={query} />
          )
        }
      </PackGate>
    </TabScreen>
  );
}
