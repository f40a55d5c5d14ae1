import { cleanupAsync } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { ServicesContext } from "../../contexts/services";
import type { ProfileScope } from "../../database/user/profileScope";
import type { DictId } from "../../domain/dictionary";
import type { Profile } from "../../domain/profile";
import { waitUntilIdle } from "./interactions";
import { TestDevice } from "./TestDevice";

type RenderOptions = {
  device?: TestDevice;
  /** Overrides of `SAMPLE_PROFILE`, who is Léa, at Lycée. */
  profile?: Partial<Profile>;
  /** The dictionaries installed besides French. */
  dictIds?: DictId[];
  /** Writes the profile's records before the launch. */
  seedRecords?: (scope: ProfileScope) => Promise<unknown>;
  url?: string;
};

/** Launches the app on the storage of `device`, after quitting the running instance, if any. */
export async function launchApp(device: TestDevice, url = "/"): Promise<TestDevice> {
  await cleanupAsync();
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={device}>{children}</ServicesContext>,
  });
  await waitUntilIdle();
  return device;
}

/** Launches the app on a device that has a profile. */
export async function renderApp({
  device = new TestDevice(),
  profile,
  dictIds = [],
  seedRecords,
  url,
}: RenderOptions = {}): Promise<TestDevice> {
  await device.addProfile(profile);
  await device.installPacks(dictIds);
  if (seedRecords) {
    await device.runProfileTask(seedRecords);
  }
  return launchApp(device, url);
}

export function getEntryUrl(entryId: string): string {
  return `/entry?entryId=${encodeURIComponent(entryId)}`;
}
