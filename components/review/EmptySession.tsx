import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Footnote } from "../ui/Footnote";
import { StateMessage } from "../ui/StateMessage";

type Props = { skippedCount: number };

export function SkippedNote({ skippedCount }: Props): ReactNode {
  const { t } = useTranslation();
  return skippedCount > 0 && <Footnote>{t("review.skipped", { count: skippedCount })}</Footnote>;
}

export function EmptySession({ skippedCount }: Props): ReactNode {
  const { t } = useTranslation();
  const action = { label: t("common.back"), onPress: router.back };
  return skippedCount > 0 ? (
    <StateMessage
      icon="download"
      message={t("review.skipped", { count: skippedCount })}
      action={action}
    />
  ) : (
    <StateMessage icon="checkCircle" message={t("words.empty.due")} action={action} />
  );
}
