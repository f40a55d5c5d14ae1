import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DictionaryRow } from "../../../components/dictionaries/DictionaryRow";
import { UpdateCheckButton } from "../../../components/dictionaries/UpdateCheckButton";
import { AccentProvider } from "../../../components/ui/AccentProvider";
import { Footnote } from "../../../components/ui/Footnote";
import { RowGroup } from "../../../components/ui/RowGroup";
import { Screen, ScreenContent } from "../../../components/ui/Screen";
import { ScreenTitle } from "../../../components/ui/ScreenTitle";
import { DICT_IDS } from "../../../domain/dictionary";

export default function DictionariesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <ScreenTitle text={t("dictionaries.title")} />
        <RowGroup>
          {DICT_IDS.map((dictId) => (
            <AccentProvider key={dictId} dictId={dictId}>
              <DictionaryRow dictId={dictId} />
            </AccentProvider>
          ))}
        </RowGroup>
        <UpdateCheckButton />
        <Footnote>{t("dictionaries.deleteNote")}</Footnote>
      </ScreenContent>
    </Screen>
  );
}
