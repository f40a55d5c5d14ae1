import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useProfile } from "../../contexts/profile";
import { useToday } from "../../contexts/today";
import { useFormatters } from "../../hooks/formatters";
import { EntryLoader } from "../entry/EntryLoader";
import { AppText } from "../ui/AppText";
import { GradientCard } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { FeedCardBody } from "./FeedCardBody";
import { VerdictButtons } from "./VerdictButtons";

type Props = { entryId: string; isDailyWord: boolean; onAdvance: () => void; onReturn: () => void };

export function FeedCard({ entryId, isDailyWord, onAdvance, onReturn }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(useToday(), "d\u00A0MMMM");
  const [level, setLevel] = useState(useProfile().level);

  return (
    <GradientCard style={styles.card}>
      <View style={styles.labels}>
        <AppText
          variant="label"
          color="textMuted"
          maxScale={COMPACT_MAX_TEXT_SCALE}
          style={styles.kind}
        >
          {isDailyWord ? t("discover.dailyWord", { date }) : t("discover.nextWord")}
        </AppText>
        <AppText variant="label" color="textMuted" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {t(`levels.names.${level}`)}
        </AppText>
        <IconButton icon="next" color="accent" label={t("discover.advance")} onPress={onAdvance} />
      </View>
      <EntryLoader
        entryId={entryId}
        missingAction={{ label: t("discover.advance"), onPress: onAdvance }}
      >
        {(entry) => (
          <>
            <FeedCardBody entry={entry} level={level} />
            <VerdictButtons
              entry={entry}
              level={level}
              onSimplify={setLevel}
              onAdvance={onAdvance}
              onReturn={onReturn}
            />
          </>
        )}
      </EntryLoader>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  labels: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  kind: { flex: 1, marginRight: SPACING.md },
});
