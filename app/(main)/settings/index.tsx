import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LevelPicker } from "../../../components/profiles/LevelPicker";
import { BackupSettings } from "../../../components/settings/BackupSettings";
import { LanguageSetting } from "../../../components/settings/LanguageSetting";
import { ProfileSettings } from "../../../components/settings/ProfileSettings";
import { TextSizeSetting } from "../../../components/settings/TextSizeSetting";
import { Icon } from "../../../components/ui/Icon";
import { Row } from "../../../components/ui/Row";
import { RowGroup } from "../../../components/ui/RowGroup";
import { Screen, ScreenContent } from "../../../components/ui/Screen";
import { ScreenTitle } from "../../../components/ui/ScreenTitle";
import { ScreenSection } from "../../../components/ui/Section";
import { useProfile } from "../../../contexts/profile";
import { DICT_IDS } from "../../../domain/dictionary";
import { pushRoute } from "../../../hooks/navigation";
import { useInstalledPacks } from "../../../hooks/packData";
import { useUpdateProfile } from "../../../hooks/profiles";

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile(profile.id);
  const installedCount = Object.values(useInstalledPacks()).filter(Boolean).length;
  return (
    <Screen>
      <ScreenContent>
        <ScreenTitle text={t("settings.title")} />
        <RowGroup>
          <Row
            title={t("dictionaries.title")}
            subtitle={t("dictionaries.installedCount", {
              count: installedCount,
              totalCount: DICT_IDS.length,
            })}
            leading={<Icon name="dictionaries" color="accent" />}
            onPress={() => pushRoute("/settings/dictionaries")}
          />
        </RowGroup>
        <ScreenSection title={t("levels.title")}>
          <LevelPicker
            level={profile.level}
            onChange={(level) => updateProfile.mutate({ level })}
          />
        </ScreenSection>
        <TextSizeSetting />
        <ProfileSettings />
        <LanguageSetting />
        <BackupSettings />
        <RowGroup>
          <Row
            title={t("about.title")}
            subtitle={t("about.note")}
            leading={<Icon name="info" color="accent" />}
            onPress={() => pushRoute("/settings/about")}
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
