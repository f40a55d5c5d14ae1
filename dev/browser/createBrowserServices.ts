import type { AppServices, FileSharing } from "../../services/appServices";
import { createDeviceServices } from "../../services/device/createDeviceServices";
import { downloadWithFetch } from "../downloadWithFetch";
import { BROWSER_PACK_STORAGE, openFileWriter } from "./browserPackStorage";
import { BrowserTabLayout } from "./BrowserTabLayout";
import { labelDialogs } from "./labelDialogs";

const FILE_SHARING: FileSharing = {
  shareJsonFile: async (fileName, text) => {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};

/** Replaces the device services whose Expo module does nothing in a browser. */
export function createBrowserServices(serverUrl: string): AppServices {
  labelDialogs();
  const deviceServices = createDeviceServices(serverUrl, BrowserTabLayout);
  return {
    ...deviceServices,
    packStorage: BROWSER_PACK_STORAGE,
    packApi: {
      ...deviceServices.packApi,
      downloadPack: (request) =>
        navigator.locks.request(request.fileName, () => downloadWithFetch(request, openFileWriter)),
    },
    fileSharing: FILE_SHARING,
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    playHaptic: () => undefined,
  };
}
