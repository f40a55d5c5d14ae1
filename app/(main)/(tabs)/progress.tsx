import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/navigation/TabScreen";
import { AccuracyByType } from "../../../components/progress/AccuracyByType";
import { ActivityCalendar } from "../../../components/progress/ActivityCalendar";
import { BadgeGrid } from "../../../components/progress/BadgeGrid";
import { DueForecast } from "../../../components/progress/DueForecast";
import { StatisticTiles } from "../../../components/progress/StatisticTiles";
import { QueryView } from "../../../components/ui/QueryView";
import { ScreenContent } from "../../../components/ui/Screen";
import { useProgress } from "../../../hooks/progress";

export default function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const progressQuery = useProgress();
  return (
    <TabScreen title={t("tabs.progress")}>
      <QueryView query={progressQuery}>
        {({ metrics, badges, dueForecast }) => (
          <ScreenContent>
            <StatisticTiles metrics={metrics} />
            <ActivityCalendar />
            <DueForecast days={dueForecast} />
            <BadgeGrid badges={badges} />
            <AccuracyByType />
          </ScreenContent>
        )}
      </QueryView>
    </TabScreen>
  );
}
