import { Asset } from "expo-asset";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import type { PackStorage } from "../packs/packStorage";
import { BUNDLED_PACK, BUNDLED_PACK_ASSET_ID } from "./bundledPack";
import { deferClose } from "./deferClose";

const READ_CHUNK_BYTES = 4 * 1024 * 1024;

/** The config plugins in plugins/ exclude this directory from system backups. */
function getPackDirectory(): Directory {
  return new Directory(Paths.document, "packs");
}

export function getPackFile(fileName: string): File {
  return new File(getPackDirectory(), fileName);
}

/** `File.bytes()` would hold a second copy of the whole file on Android's limited Java heap. */
function readInChunks(file: File): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(Math.min(READ_CHUNK_BYTES, bytes.length - offset)), offset);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

async function copyBundledPack(fileName: string): Promise<void> {
  const { localUri } = await Asset.fromModule(BUNDLED_PACK_ASSET_ID).downloadAsync();
  if (!localUri) {
    throw new Error("The bundled pack asset has no localUri");
  }
  // Android has just extracted the asset to the cache. iOS reads it in place, in the app bundle.
  const assetFile = new File(localUri);
  await (Platform.OS === "android"
    ? assetFile.move(getPackFile(fileName))
    : assetFile.copy(getPackFile(fileName)));
}

export const DEVICE_PACK_STORAGE: PackStorage = {
  bundledPack: BUNDLED_PACK,
  copyBundledPack,
  listFiles: async () => {
    const directory = getPackDirectory();
    directory.create({ idempotent: true });
    return directory.list().map(({ name }) => name);
  },
  getFileSize: async (fileName) => {
    const file = getPackFile(fileName);
    return file.exists ? file.size : 0;
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  createEmptyFile: async (fileName) => getPackFile(fileName).create(),
  renameFile: async (fileName, newFileName) => getPackFile(fileName).rename(newFileName),
  deleteFile: async (fileName) => {
    const file = getPackFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
  calculateSha256: async (fileName) =>
    digest(CryptoDigestAlgorithm.SHA256, readInChunks(getPackFile(fileName))),
  openDatabase: async (fileName) =>
    deferClose(
      await openDatabaseAsync(fileName, { useNewConnection: true }, getPackDirectory().uri)
    ),
};
