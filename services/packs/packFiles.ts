import { loadPack, type Pack } from "../../database/pack/pack";
import type { DictId } from "../../domain/dictionary";
import type { PackStorage } from "./packStorage";

export type PackVersion = { dictId: DictId; version: number };

export type PackFile = { fileName: string; version: number; isTemporary: boolean };

/** The version is part of the name, so installing never overwrites the pack in use. */
export function getPackFileName({ dictId, version }: PackVersion): string {
  return `${dictId}-${version}.db`;
}

export function getTemporaryFileName({ dictId, version }: PackVersion): string {
  return `${dictId}-${version}.part`;
}

/** Lists the files of one dictionary, the newest version first. */
export async function listPackFiles(storage: PackStorage, dictId: DictId): Promise<PackFile[]> {
  const fileNames = await storage.listFiles();
  return fileNames
    .flatMap((fileName) => {
      const [, fileDictId, version, extension] = /^([a-z]+)-(\d+)\.(db|part)$/.exec(fileName) ?? [];
      return fileDictId === dictId
        ? [{ fileName, version: Number(version), isTemporary: extension === "part" }]
        : [];
    })
    .sort((left, right) => right.version - left.version);
}

export async function deletePackFiles(
  storage: PackStorage,
  dictId: DictId,
  shouldDelete: (file: PackFile) => boolean
): Promise<void> {
  const files = await listPackFiles(storage, dictId);
  for (const { fileName } of files.filter(shouldDelete)) {
    await storage.deleteFile(fileName);
  }
}

export async function openPack(
  storage: PackStorage,
  fileName: string,
  dictId: DictId
): Promise<Pack> {
  const connection = await storage.openDatabase(fileName);
  try {
    return await loadPack(connection, dictId);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
