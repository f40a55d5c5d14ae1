import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../ui/Screen";
import { StateMessage } from "../ui/StateMessage";

/** Shown for an unknown route, and for a known route with invalid parameters. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        icon="search"
        message={t("common.notFound")}
        action={{ label: t("common.home"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
