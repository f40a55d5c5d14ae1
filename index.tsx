import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { NativeTabLayout } from "./components/navigation/NativeTabLayout";
import { ServicesContext } from "./contexts/services";
import { createDeviceServices } from "./services/device/createDeviceServices";

const serverUrl = z
  .string({ error: "PACK_SERVER_URL was not set when the app was built" })
  .startsWith("https://")
  .parse(Constants.expoConfig?.extra?.serverUrl);
const services = createDeviceServices(serverUrl, NativeTabLayout);

function App(): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context("./app", true, /\.tsx$/)} />
    </ServicesContext>
  );
}

registerRootComponent(App);
