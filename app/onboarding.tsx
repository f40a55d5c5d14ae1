import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProfileCreation } from "../components/profiles/ProfileCreation";
import { Welcome } from "../components/profiles/Welcome";
import { Screen } from "../components/ui/Screen";
import { TextButton } from "../components/ui/TextButton";
import { useImportBackup } from "../hooks/backup";

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const importBackup = useImportBackup();
  return (
    <Screen hasTextField edges={["top", "bottom"]}>
      <ProfileCreation
        heading={<Welcome />}
        secondaryAction={
          <TextButton icon="import" label={t("backup.import")} onPress={importBackup.mutate} />
        }
      />
    </Screen>
  );
}
