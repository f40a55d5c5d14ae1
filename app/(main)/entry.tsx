import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EntryActions } from "../../components/entry/EntryActions";
import { EntryContent } from "../../components/entry/EntryContent";
import { EntryLoader } from "../../components/entry/EntryLoader";
import { NotFoundScreen } from "../../components/navigation/NotFoundScreen";
import { PinchToScale } from "../../components/profiles/PinchToScale";
import { Screen } from "../../components/ui/Screen";
import { isEntryId, parseEntryId } from "../../domain/entryId";

export default function EntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId, form } = useLocalSearchParams();
  if (!isEntryId(entryId)) {
    return <NotFoundScreen />;
  }
  return (
    <Screen>
      <Stack.Screen options={{ title: t(`dictionaries.names.${parseEntryId(entryId).dictId}`) }} />
      <EntryLoader entryId={entryId}>
        {(entry) => (
          <PinchToScale>
            <Stack.Screen options={{ headerRight: () => <EntryActions entry={entry} /> }} />
            <EntryContent entry={entry} form={form?.toString()} />
          </PinchToScale>
        )}
      </EntryLoader>
    </Screen>
  );
}
