import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Conjugation } from "../../components/conjugation/Conjugation";
import { EntryLoader } from "../../components/entry/EntryLoader";
import { NotFoundScreen } from "../../components/navigation/NotFoundScreen";
import { Screen } from "../../components/ui/Screen";
import { isEntryId } from "../../domain/entryId";

export default function ConjugationScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId, form } = useLocalSearchParams();
  if (!isEntryId(entryId)) {
    return <NotFoundScreen />;
  }
  return (
    <Screen>
      <Stack.Screen options={{ title: t("grammar.conjugation") }} />
      <EntryLoader entryId={entryId}>
        {(entry) =>
          entry.extras.verb ? (
            <Conjugation
              entry={entry}
              grammar={entry.extras.verb}
              searchedForm={form?.toString()}
            />
          ) : (
            <NotFoundScreen />
          )
        }
      </EntryLoader>
    </Screen>
  );
}
