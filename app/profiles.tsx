import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProfileGrid } from "../components/profiles/ProfileGrid";
import { Footnote } from "../components/ui/Footnote";
import { Screen, ScreenContent } from "../components/ui/Screen";
import { ScreenTitle } from "../components/ui/ScreenTitle";
import { pushRoute } from "../hooks/navigation";
import { useEnterProfile } from "../hooks/profiles";

export default function ProfilesScreen(): ReactNode {
  const { t } = useTranslation();
  const enterProfile = useEnterProfile();
  return (
    <Screen>
      <ScreenContent>
        <ScreenTitle text={t("profiles.pick")} />
        <ProfileGrid onSelect={enterProfile} onAdd={() => pushRoute("/new-profile")} />
        <Footnote>{t("profiles.pickNote")}</Footnote>
      </ScreenContent>
    </Screen>
  );
}
