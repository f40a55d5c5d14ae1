import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DictionarySwitcher } from "../../../components/dictionaries/DictionarySwitcher";
import { PackGate } from "../../../components/dictionaries/PackGate";
import { Feed } from "../../../components/discover/Feed";
import { TabScreen } from "../../../components/navigation/TabScreen";
import { ScreenToolbar } from "../../../components/ui/Screen";
import { useProfile } from "../../../contexts/profile";
import { useToday } from "../../../contexts/today";

export default function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const { activeDictId, level } = useProfile();
  const today = useToday();
  return (
    <TabScreen title={t("tabs.discover")}>
      <ScreenToolbar>
        <DictionarySwitcher />
      </ScreenToolbar>
      <PackGate dictId={activeDictId}>
        {(pack) => <Feed key={[pack.metadata.version, level, today].join()} pack={pack} />}
      </PackGate>
    </TabScreen>
  );
}
