import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Profile } from "../../domain/profile";
import { useProfileForm } from "../../hooks/profileForm";
import { useDeleteProfile, useUpdateProfile } from "../../hooks/profiles";
import { Button } from "../ui/Button";
import { ScreenContent, ScreenFooter } from "../ui/Screen";
import { ScreenTitle } from "../ui/ScreenTitle";
import { ProfileFields } from "./ProfileFields";

export function ProfileEditor({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile(profile.id);
  const deleteProfile = useDeleteProfile();
  const form = useProfileForm(profile, (input) =>
    updateProfile.mutate(input, { onSuccess: () => router.back() })
  );
  return (
    <>
      <ScreenContent>
        <ScreenTitle text={t("profiles.edit")} />
        <ProfileFields form={form} />
        <Button
          variant="destructive"
          icon="trash"
          label={t("profiles.delete")}
          onPress={() => deleteProfile.mutate(profile)}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t("common.save")}
          isBusy={updateProfile.isPending}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </>
  );
}
