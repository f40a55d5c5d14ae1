import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PackGate } from "../../components/dictionaries/PackGate";
import { EntryList } from "../../components/lists/EntryList";
import { NotFoundScreen } from "../../components/navigation/NotFoundScreen";
import { Screen } from "../../components/ui/Screen";
import { isDictId } from "../../domain/dictionary";

/** A domain, the Greek alphabet, or the rulings. */
export default function ListScreen(): ReactNode {
  const { t } = useTranslation();
  const { dictId, listId } = useLocalSearchParams();
  if (!isDictId(dictId) || typeof listId !== "string") {
    return <NotFoundScreen />;
  }
  return (
    <Screen>
      <Stack.Screen options={{ title: t(`dictionaries.names.${dictId}`) }} />
      <PackGate dictId={dictId}>{(pack) => <EntryList pack={pack} listId={listId} />}</PackGate>
    </Screen>
  );
}
