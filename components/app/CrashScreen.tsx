import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../ui/Screen";
import { StateMessage } from "../ui/StateMessage";
import { AppearanceProvider } from "./AppearanceProvider";

function CrashMessage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen edges={["top", "bottom"]}>
      <StateMessage
        icon="warning"
        message={t("startup.crashed")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </Screen>
  );
}

/** Replaces the root layout, so it brings its own strings and colours. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <CrashMessage {...props} />
    </AppearanceProvider>
  );
}
