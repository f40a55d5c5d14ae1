import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LoadingState } from "./LoadingState";
import { StateMessage } from "./StateMessage";

export type QueryViewProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  /** Replaces the default error message and its retry button. */
  errorState?: ReactNode;
};

export function QueryView<Data>({ query, children, errorState }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      errorState ?? (
        <StateMessage
          icon="warning"
          message={t("common.readFailed")}
          action={{ label: t("common.retry"), onPress: query.refetch }}
        />
      )
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
