import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "../../domain/entry";
import { parseEntryId } from "../../domain/entryId";
import { useEntry } from "../../hooks/entries";
import { PackGate } from "../dictionaries/PackGate";
import { PackQueryView } from "../dictionaries/PackQueryView";
import { type StateAction, StateMessage } from "../ui/StateMessage";

type Props = {
  entryId: string;
  /** The way out when the pack has no such entry. The default goes back. */
  missingAction?: StateAction;
  children: (entry: Entry) => ReactNode;
};

/** Renders `children` in the accent of the entry's dictionary, or the state that prevents it. */
export function EntryLoader({ entryId, missingAction, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { dictId } = parseEntryId(entryId);
  const entryQuery = useEntry(entryId);
  const action = missingAction ?? { label: t("common.back"), onPress: router.back };
  return (
    <PackGate dictId={dictId} message={t("dictionaries.missing")}>
      {() => (
        <PackQueryView dictId={dictId} query={entryQuery}>
          {(entry) =>
            entry ? (
              children(entry)
            ) : (
              <StateMessage icon="search" message={t("entry.missing")} action={action} />
            )
          }
        </PackQueryView>
      )}
    </PackGate>
  );
}
