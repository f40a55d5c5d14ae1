import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { Profile } from "../../domain/profile";
import { useDiscardConfirmation } from "../../hooks/discardConfirmation";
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
  const form = useProfileForm(profile, updateProfile.mutate);
  const isSaved = updateProfile.isSuccess;
  useDiscardConfirmation(form.isDirty && !isSaved);

  // An effect, so that the confirmation is disabled before the screen is removed.
  useEffect(() => {
    if (isSaved) {
      router.back();
    }
  }, [isSaved]);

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
