import { createHash } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { createNodeConnection } from "../../content/pack/nodeConnection";
import type { PackStorage } from "../../services/packs/packStorage";

export type NodePackStorage = PackStorage & {
  /** What `getFreeBytes` reports. */
  freeBytes: number;
};

/** File access is synchronous, so that it also completes under fake timers. */
export function createNodePackStorage(
  packDirectory: string,
  bundledPack: { file: string; version: number }
): NodePackStorage {
  const getFile = (fileName: string): string => path.join(packDirectory, fileName);
  const storage: NodePackStorage = {
    freeBytes: Infinity,
    bundledPack: { version: bundledPack.version, sizeBytes: fs.statSync(bundledPack.file).size },
    copyBundledPack: async (fileName) =>
      fs.copyFileSync(bundledPack.file, getFile(fileName), fs.constants.COPYFILE_EXCL),
    listFiles: async () => {
      fs.mkdirSync(packDirectory, { recursive: true });
      return fs.readdirSync(packDirectory);
    },
    getFileSize: async (fileName) =>
      fs.statSync(getFile(fileName), { throwIfNoEntry: false })?.size ?? 0,
    getFreeBytes: async () => storage.freeBytes,
    createEmptyFile: async (fileName) => fs.writeFileSync(getFile(fileName), "", { flag: "wx" }),
    renameFile: async (fileName, newFileName) => {
      // expo-file-system refuses to overwrite, where Node would.
      if (fs.existsSync(getFile(newFileName))) {
        throw new Error(`newFileName=${newFileName} already exists`);
      }
      fs.renameSync(getFile(fileName), getFile(newFileName));
    },
    deleteFile: async (fileName) => fs.rmSync(getFile(fileName), { force: true }),
    calculateSha256: async (fileName) =>
      Uint8Array.from(
        createHash("sha256")
          .update(fs.readFileSync(getFile(fileName)))
          .digest()
      ).buffer,
    openDatabase: async (fileName) => createNodeConnection(new Database(getFile(fileName))),
  };
  return storage;
}
