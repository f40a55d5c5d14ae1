import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProfileFields } from "../components/profiles/ProfileFields";
import { Welcome } from "../components/profiles/Welcome";
import { Button } from "../components/ui/Button";
import { Footnote } from "../components/ui/Footnote";
import { Screen, ScreenContent, ScreenFooter } from "../components/ui/Screen";
import { ScreenTitle } from "../components/ui/ScreenTitle";
import { TextButton } from "../components/ui/TextButton";
import { useProfileSelection } from "../contexts/profile";
import { useImportBackup } from "../hooks/backup";
import { useProfileForm } from "../hooks/profileForm";
import { useCreateProfile, useEnterProfile } from "../hooks/profiles";
import { useSingleSubmission } from "../hooks/singleSubmission";

/** Onboarding on the first launch, and the form of each further profile. */
export default function NewProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const isFirstProfile = useProfileSelection().profiles.length === 0;
  const createProfile = useSingleSubmission(useCreateProfile());
  const enterProfile = useEnterProfile();
  const importBackup = useImportBackup();
  const form = useProfileForm({ name: "", level: 3 }, (input) =>
    createProfile(input, ({ id }) => enterProfile(id))
  );

  function restoreProfiles(): void {
    importBackup.mutate(undefined, {
      onSuccess: (isImported) => isImported && router.replace("/profiles"),
    });
  }

  return (
    <Screen edges={isFirstProfile ? ["top", "bottom"] : ["bottom"]}>
      <ScreenContent>
        {isFirstProfile ? <Welcome /> : <ScreenTitle text={t("profiles.add")} />}
        <ProfileFields form={form} />
        <Footnote>{t("profiles.privacyNote")}</Footnote>
        {isFirstProfile && (
          <TextButton icon="import" label={t("backup.import")} onPress={restoreProfiles} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t("profiles.create")} onPress={form.submitForm} />
      </ScreenFooter>
    </Screen>
  );
}
