import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_PROFILE_NAME_LENGTH } from "../../domain/profile";
import type { ProfileForm } from "../../hooks/profileForm";
import { ScreenSection } from "../ui/Section";
import { TextField } from "../ui/TextField";
import { LevelPicker } from "./LevelPicker";
import { LevelPreview } from "./LevelPreview";

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenSection title={t("profiles.name")}>
        <TextField
          label={t("profiles.name")}
          value={form.name}
          onChangeText={form.setName}
          error={
            form.isNameRejected
              ? t("profiles.invalidName", { max: MAX_PROFILE_NAME_LENGTH })
              : undefined
          }
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </ScreenSection>
      <ScreenSection title={t("levels.title")}>
        <LevelPicker level={form.level} onChange={form.setLevel} />
      </ScreenSection>
      <LevelPreview level={form.level} onChange={form.setLevel} />
    </>
  );
}
