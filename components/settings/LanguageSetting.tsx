import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLanguageSetting, useSaveLanguageSetting } from "../../hooks/language";
import { ScreenSection } from "../ui/Section";
import { SegmentedControl } from "../ui/SegmentedControl";

export function LanguageSetting(): ReactNode {
  const { t } = useTranslation();
  const { data: setting = "device" } = useLanguageSetting();
  const saveSetting = useSaveLanguageSetting();
  return (
    <ScreenSection title={t("settings.language")}>
      <SegmentedControl
        label={t("settings.language")}
        options={[
          { value: "device", label: t("settings.deviceLanguage") },
          { value: "fr", label: "Français" },
          { value: "en", label: "English" },
        ]}
        value={setting}
        onChange={saveSetting.mutate}
      />
    </ScreenSection>
  );
}
