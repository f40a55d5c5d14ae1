import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProfileCreation } from "../components/profiles/ProfileCreation";
import { Screen } from "../components/ui/Screen";
import { ScreenTitle } from "../components/ui/ScreenTitle";

export default function NewProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasTextField>
      <ProfileCreation heading={<ScreenTitle text={t("profiles.add")} />} />
    </Screen>
  );
}
