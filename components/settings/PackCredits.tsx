import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import type { PackMetadata } from "../../domain/packMetadata";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ScreenSection } from "../ui/Section";

export function PackCredits({
  metadata: { dictId, version, counts, sources },
}: {
  metadata: PackMetadata;
}): ReactNode {
  const { t } = useTranslation();
  const figures = [
    t("lists.entryCount", { count: counts.entries ?? 0 }),
    t("quiz.questionCount", { count: counts.quizzes ?? 0 }),
    t("about.version", { version }),
  ];
  return (
    <ScreenSection title={t(`dictionaries.names.${dictId}`)}>
      <Card>
        <AppText variant="detail" color="textMuted">
          {figures.join(" · ")}
        </AppText>
        {sources.map(({ id, title, license, attribution, url }) => (
          <View key={id}>
            <AppText variant="chip" font="semibold">
              {title}
            </AppText>
            <AppText selectable variant="detail" color="textMuted">
              {id === AUTHORED_SOURCE_ID
                ? t("about.authoredCount", { count: counts["entries.authored"] ?? 0 })
                : [attribution, license, url].filter(Boolean).join(" · ")}
            </AppText>
          </View>
        ))}
      </Card>
    </ScreenSection>
  );
}
