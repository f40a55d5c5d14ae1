import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DictId } from "../../domain/dictionary";
import { useReinstallPack } from "../../hooks/dictionaries";
import { QueryView, type QueryViewProps } from "../ui/QueryView";
import { StateMessage } from "../ui/StateMessage";

/** A read-only file fails to read only when it is damaged, so the way out is to reinstall it. */
export function PackQueryView<Data>({
  dictId,
  ...props
}: QueryViewProps<Data> & { dictId: DictId }): ReactNode {
  const { t } = useTranslation();
  const reinstallPack = useReinstallPack();
  const action = {
    label: t("dictionaries.reinstall"),
    onPress: () => reinstallPack.mutate(dictId),
  };
  return (
    <QueryView
      {...props}
      errorState={
        <StateMessage icon="warning" message={t("dictionaries.unreadable")} action={action} />
      }
    />
  );
}
