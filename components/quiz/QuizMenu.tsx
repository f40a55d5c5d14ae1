import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useProfile } from "../../contexts/profile";
import type { Pack } from "../../database/pack/pack";
import { QUIZ_TYPES, type QuizType } from "../../domain/quizItem";
import { findOpeningLevel, QUESTION_COUNT } from "../../domain/quizSelection";
import { startQuiz, useQuizTotals } from "../../hooks/quiz";
import { DomainSelector } from "../lists/DomainSelector";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { GradientCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScoreRing } from "../ui/ScoreRing";
import { ScreenContent } from "../ui/Screen";
import { ScreenSection } from "../ui/Section";
import { AccuracyRing } from "./AccuracyRing";

const LOCKED_RING = (
  <ScoreRing progress={0} size={44}>
    <Icon name="lock" size={18} />
  </ScoreRing>
);

export function QuizMenu({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const { level } = useProfile();
  const { dictId, lists, quizPools } = pack.metadata;
  const [domain, setDomain] = useState<string>();
  const totals = useQuizTotals().data?.filter((total) => total.dictId === dictId) ?? [];
  const domains = lists.filter(({ id }) => findOpeningLevel(quizPools, { domain: id }));
  const types = QUIZ_TYPES[dictId].filter((type) => findOpeningLevel(quizPools, { type, domain }));

  /** Returns undefined when the quiz can be played at the reader's level. */
  function getLockMessage(type?: QuizType): string | undefined {
    const openingLevel = findOpeningLevel(quizPools, { type, domain }) ?? level;
    return openingLevel > level
      ? t("quiz.opensAt", { level: t(`levels.names.${openingLevel}`) })
      : undefined;
  }

  return (
    <ScreenContent>
      {domains.length > 1 && (
        <DomainSelector domains={domains} value={domain} onChange={setDomain} />
      )}
      <GradientCard>
        <View style={styles.mixedHeader}>
          <View style={styles.mixedTexts}>
            <AppText role="heading" variant="definition" font="semibold">
              {t("quiz.mixed")}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {getLockMessage() ??
                t("quiz.mixedNote", { count: QUESTION_COUNT, level: t(`levels.names.${level}`) })}
            </AppText>
          </View>
          <AccuracyRing totals={totals} isLarge />
        </View>
        <Button
          label={t("quiz.start")}
          disabled={getLockMessage() !== undefined}
          onPress={() => startQuiz(dictId, { domain })}
        />
      </GradientCard>
      <ScreenSection title={t("quiz.byType")}>
        <RowGroup>
          {types.map((type) => {
            const title = t(`quiz.types.${type}.name`);
            const lockMessage = getLockMessage(type);
            return lockMessage ? (
              <Row key={type} title={title} subtitle={lockMessage} trailing={LOCKED_RING} />
            ) : (
              <Row
                key={type}
                title={title}
                subtitle={t(`quiz.types.${type}.description`)}
                trailing={<AccuracyRing totals={totals.filter((total) => total.type === type)} />}
                onPress={() => startQuiz(dictId, { type, domain })}
              />
            );
          })}
        </RowGroup>
      </ScreenSection>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  mixedHeader: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  mixedTexts: { flex: 1 },
});
