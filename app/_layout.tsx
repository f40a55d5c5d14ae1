import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppProviders } from "../components/app/AppProviders";
import { AppStack } from "../components/navigation/AppStack";
import { useProfileSelection } from "../contexts/profile";

export { CrashScreen as ErrorBoundary } from "../components/app/CrashScreen";

void preventAutoHideAsync();

/** The router falls back to the first screen whose guard holds. */
function RootStack(): ReactNode {
  const { profiles, activeProfile } = useProfileSelection();
  return (
    <AppStack>
      <Stack.Protected guard={activeProfile !== undefined}>
        <Stack.Screen name="(main)" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={profiles.length > 0}>
        <Stack.Screen name="profiles" />
        <Stack.Screen name="new-profile" />
      </Stack.Protected>
      <Stack.Protected guard={profiles.length === 0}>
        <Stack.Screen name="onboarding" options={{ headerShown: false }} />
      </Stack.Protected>
    </AppStack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
