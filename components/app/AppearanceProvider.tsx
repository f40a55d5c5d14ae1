import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { useServices } from "../../contexts/services";
import { createI18n, selectLanguage } from "../../locales/createI18n";
import { AccentProvider } from "../ui/AccentProvider";

/** Provides the strings, colours and fonts, which even an error screen needs. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { listDeviceLanguages } = useServices();
  const [i18n] = useState(() => createI18n(selectLanguage(listDeviceLanguages())));
  const [areFontsLoaded, fontError] = useFonts({
    Literata_400Regular,
    Literata_400Regular_Italic,
    Literata_600SemiBold,
  });
  // Without its fonts, the app is still readable in the system's.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style="auto" />
      <AccentProvider dictId="french">{isReady && children}</AccentProvider>
    </I18nextProvider>
  );
}
