import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ProfileInput } from "../../domain/profile";
import { useDiscardConfirmation } from "../../hooks/discardConfirmation";
import { useProfileForm } from "../../hooks/profileForm";
import { useCreateProfile, useEnterProfile } from "../../hooks/profiles";
import { useSingleSubmission } from "../../hooks/singleSubmission";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { ScreenContent, ScreenFooter } from "../ui/Screen";
import { ProfileFields } from "./ProfileFields";

type Props = { heading: ReactNode; secondaryAction?: ReactNode };

const INITIAL_INPUT: ProfileInput = { name: "", level: 3 };

export function ProfileCreation({ heading, secondaryAction }: Props): ReactNode {
  const { t } = useTranslation();
  const createProfile = useCreateProfile();
  const submitProfile = useSingleSubmission(createProfile);
  const enterProfile = useEnterProfile();
  const form = useProfileForm(INITIAL_INPUT, (input) =>
    submitProfile(input, ({ id }) => enterProfile(id))
  );
  useDiscardConfirmation(form.isDirty && !createProfile.isSuccess);
  return (
    <>
      <ScreenContent>
        {heading}
        <ProfileFields form={form} />
        <Footnote>{t("profiles.privacyNote")}</Footnote>
        {secondaryAction}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t("profiles.create")} onPress={form.submitForm} />
      </ScreenFooter>
    </>
  );
}
