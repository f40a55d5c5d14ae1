import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppStack } from "../../components/navigation/AppStack";
import { ProfileContext, useProfileSelection } from "../../contexts/profile";

/** A deep link opens its screen above the tabs, so that it has somewhere to go back to. */
export const unstable_settings = { anchor: "(tabs)" };

export default function MainLayout(): ReactNode {
  const { t } = useTranslation();
  const { activeProfile } = useProfileSelection();
  if (!activeProfile) {
    return null;
  }
  return (
    // The key discards the state of every screen when the profile changes.
    <ProfileContext key={activeProfile.id} value={activeProfile}>
      <AppStack>
        {["(tabs)", "review", "practice", "quiz-session"].map((name) => (
          <Stack.Screen key={name} name={name} options={{ headerShown: false }} />
        ))}
        {["settings/dictionaries", "settings/profile", "settings/about"].map((name) => (
          <Stack.Screen key={name} name={name} options={{ title: t("settings.title") }} />
        ))}
      </AppStack>
    </ProfileContext>
  );
}
