import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NewerDatabaseError } from "../../database/user/userDatabase";
import { LoadingState } from "../ui/LoadingState";
import { Screen } from "../ui/Screen";
import { StateMessage } from "../ui/StateMessage";

/** The screen of a launch step that has no result yet. A failure never resets the user's data. */
export function StartupStatus({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen edges={["top", "bottom"]}>
      {query.isError ? (
        <StateMessage
          icon="warning"
          message={t(
            query.error instanceof NewerDatabaseError ? "startup.newerData" : "startup.failed"
          )}
          action={{ label: t("common.retry"), onPress: query.refetch }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
