import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Welcome } from "../../../components/profiles/Welcome";
import { PackCredits } from "../../../components/settings/PackCredits";
import { AppText } from "../../../components/ui/AppText";
import { Footnote } from "../../../components/ui/Footnote";
import { Screen, ScreenContent } from "../../../components/ui/Screen";
import { SectionCard } from "../../../components/ui/Section";
import { DICT_IDS } from "../../../domain/dictionary";
import { useInstalledPacks } from "../../../hooks/packData";

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const packs = useInstalledPacks();
  return (
    <Screen>
      <ScreenContent>
        <Welcome />
        {(["privacy", "authorship"] as const).map((topic) => (
          <SectionCard key={topic} title={t(`about.${topic}.title`)}>
            <AppText variant="chip">{t(`about.${topic}.text`)}</AppText>
          </SectionCard>
        ))}
        {DICT_IDS.flatMap((dictId) => packs[dictId] ?? []).map(({ metadata }) => (
          <PackCredits key={metadata.dictId} metadata={metadata} />
        ))}
        <Footnote>{`Palier, ${t("about.version", { version: Constants.expoConfig?.version ?? "" })}. ${t("about.typeface")}`}</Footnote>
      </ScreenContent>
    </Screen>
  );
}
