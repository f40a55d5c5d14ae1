import {
  applyInstallEvent,
  createDictInstall,
  type InstallEvent,
  type InstallState,
} from "../dictInstall";

const INSTALL: InstallEvent = { type: "installed", version: 1, sizeBytes: 10 };
const PUBLISH: InstallEvent = {
  type: "manifestReceived",
  release: { dictId: "latin", version: 2, sizeBytes: 10, sha256: "", url: "" },
};
const WITHDRAW: InstallEvent = { type: "manifestReceived", release: undefined };
const PROGRESS: InstallEvent = { type: "downloadProgressed", progress: 0.5 };
const CANCEL: InstallEvent = { type: "downloadCancelled" };
const FAIL: InstallEvent = { type: "failed", failure: "server" };

it.each<[string, InstallState, InstallEvent[]]>([
  ["a manifest without a pack", "notInstalled", [PUBLISH]],
  ["a newer release", "updateAvailable", [INSTALL, PUBLISH]],
  ["a withdrawn update", "installed", [INSTALL, PUBLISH, WITHDRAW]],
  ["a manifest during a download", "downloading", [PROGRESS, PUBLISH]],
  ["a release published during a download", "updateAvailable", [PROGRESS, PUBLISH, INSTALL]],
  ["a manifest after a failure", "failed", [FAIL, PUBLISH]],
  ["a cancelled download", "notInstalled", [PROGRESS, CANCEL]],
  ["a removal after a failed update", "notInstalled", [INSTALL, FAIL, { type: "removed" }]],
])("%s leads to state=%s", (_, expectedState, events) => {
  expect(events.reduce(applyInstallEvent, createDictInstall("latin")).state).toBe(expectedState);
});
