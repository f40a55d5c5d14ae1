import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DictionarySwitcher } from "../../../components/dictionaries/DictionarySwitcher";
import { PackGate } from "../../../components/dictionaries/PackGate";
import { TabScreen } from "../../../components/navigation/TabScreen";
import { QuizMenu } from "../../../components/quiz/QuizMenu";
import { ScreenToolbar } from "../../../components/ui/Screen";
import { useProfile } from "../../../contexts/profile";

export default function QuizScreen(): ReactNode {
  const { t } = useTranslation();
  const { activeDictId } = useProfile();
  return (
    <TabScreen title={t("tabs.quiz")}>
      <ScreenToolbar>
        <DictionarySwitcher />
      </ScreenToolbar>
      <PackGate dictId={activeDictId}>{(pack) => <QuizMenu pack={pack} />}</PackGate>
    </TabScreen>
  );
}
