import { Asset } from "expo-asset";
import { deserializeDatabaseAsync } from "expo-sqlite";

import { BUNDLED_PACK, BUNDLED_PACK_ASSET_ID } from "../../services/device/bundledPack";
import type { PackStorage } from "../../services/packs/packStorage";
import { downloadWithFetch, type FileWriter } from "../downloadWithFetch";
import { readBlobsAsText } from "./readBlobsAsText";

declare global {
  interface FileSystemFileHandle {
    move(newName: string): Promise<void>;
  }
}

async function getPackDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle("packs", { create: true });
}

async function getFileHandle(
  fileName: string,
  options?: FileSystemGetFileOptions
): Promise<FileSystemFileHandle> {
  return (await getPackDirectory()).getFileHandle(fileName, options);
}

async function getFile(fileName: string): Promise<File> {
  return (await getFileHandle(fileName)).getFile();
}

async function listFiles(): Promise<string[]> {
  return Array.fromAsync((await getPackDirectory()).keys());
}

async function hasFile(fileName: string): Promise<boolean> {
  return (await listFiles()).includes(fileName);
}

export async function openFileWriter(fileName: string): Promise<FileWriter> {
  const handle = await getFileHandle(fileName, { create: true });
  const { size } = await handle.getFile();
  const stream = await handle.createWritable({ keepExistingData: true });
  return {
    initialSize: size,
    write: (data, position) => stream.write({ type: "write", data, position }),
    close: () => stream.close(),
  };
}

/** Keeps packs as plain files of the origin private file system, and opens them in memory. */
export const BROWSER_PACK_STORAGE: PackStorage = {
  bundledPack: BUNDLED_PACK,
  copyBundledPack: (fileName) =>
    downloadWithFetch(
      { url: Asset.fromModule(BUNDLED_PACK_ASSET_ID).uri, fileName },
      openFileWriter
    ),
  listFiles,
  getFileSize: async (fileName) => ((await hasFile(fileName)) ? (await getFile(fileName)).size : 0),
  getFreeBytes: async () => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  createEmptyFile: async (fileName) => {
    await getFileHandle(fileName, { create: true });
  },
  renameFile: async (fileName, newFileName) => (await getFileHandle(fileName)).move(newFileName),
  deleteFile: async (fileName) => {
    // The lock waits for a download that is still closing the file.
    await navigator.locks.request(fileName, async () => {
      if (await hasFile(fileName)) {
        await (await getPackDirectory()).removeEntry(fileName);
      }
    });
  },
  calculateSha256: async (fileName) =>
    crypto.subtle.digest("SHA-256", await (await getFile(fileName)).arrayBuffer()),
  openDatabase: async (fileName) => {
    const bytes = new Uint8Array(await (await getFile(fileName)).arrayBuffer());
    return readBlobsAsText(await deserializeDatabaseAsync(bytes, { useNewConnection: true }));
  },
};
