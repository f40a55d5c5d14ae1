import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { NativeTabLayout } from "../components/navigation/NativeTabLayout";
import { ServicesContext } from "../contexts/services";
import { createDeviceServices } from "../services/device/createDeviceServices";
import { createBrowserServices } from "./browser/createBrowserServices";
import { SERVER_PORT } from "./ports";

// The browser tests set `serverUrl`, because their server has its own port.
const services =
  Platform.OS === "web"
    ? createBrowserServices(
        localStorage.getItem("serverUrl") ?? `http://${location.hostname}:${SERVER_PORT}`
      )
    : createDeviceServices(
        `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:${SERVER_PORT}`,
        NativeTabLayout
      );

function App(): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context("../app", true, /\.tsx$/)} />
    </ServicesContext>
  );
}

registerRootComponent(App);
