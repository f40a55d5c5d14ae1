import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE } from "../../constants/typography";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { GradientCard } from "../ui/Card";
import { ScoreRing } from "../ui/ScoreRing";
import { ScreenContent, ScreenFooter } from "../ui/Screen";
import { TapGuard } from "../ui/TapGuard";
import { SessionHeader } from "./SessionHeader";

type Props = PropsWithChildren<{
  correctCount: number;
  totalCount: number;
  title: string;
  subtitle: string;
  /** The main button. Without one, going back is the main action. */
  primaryButton?: ReactNode;
}>;

/** The last screen of a quiz, a review or a practice. */
export function SessionSummary({
  correctCount,
  totalCount,
  title,
  subtitle,
  primaryButton,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SessionHeader onClose={router.back} />
      <ScreenContent>
        <GradientCard style={styles.card}>
          <Animated.View entering={ZoomIn}>
            <ScoreRing progress={correctCount / totalCount} size={132}>
              <AppText variant="title" maxScale={1}>{`${correctCount}/${totalCount}`}</AppText>
            </ScoreRing>
          </Animated.View>
          <AppText
            role="heading"
            variant="title"
            align="center"
            maxScale={SECONDARY_MAX_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText color="textMuted" align="center">
            {subtitle}
          </AppText>
        </GradientCard>
        {children}
      </ScreenContent>
      <TapGuard>
        <ScreenFooter>
          <ButtonRow>
            <Button
              variant={primaryButton ? "secondary" : "primary"}
              label={t("common.done")}
              onPress={router.back}
            />
            {primaryButton}
          </ButtonRow>
        </ScreenFooter>
      </TapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 0, paddingVertical: SPACING.xxl },
  title: { marginTop: SPACING.md },
});
