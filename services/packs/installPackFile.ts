import { PackFormatError } from "../../database/pack/pack";
import { saveInstallStatus } from "../../database/user/dictInstalls";
import type { DictId } from "../../domain/dictionary";
import { InstallError, type InstallerContext } from "./installerContext";
import {
  deletePackFiles,
  getPackFileName,
  getTemporaryFileName,
  openPack,
  type PackVersion,
} from "./packFiles";

/** Puts an installed file in use, then deletes the files that it makes obsolete. */
export async function activatePack(
  { packStorage, store }: InstallerContext,
  { dictId, version }: PackVersion
): Promise<void> {
  const fileName = getPackFileName({ dictId, version });
  const sizeBytes = await packStorage.getFileSize(fileName);
  await store.replacePack(dictId, await openPack(packStorage, fileName, dictId));
  store.dispatchEvent(dictId, { type: "installed", version, sizeBytes });
  await deletePackFiles(
    packStorage,
    dictId,
    (file) => file.version <= version && file.fileName !== fileName
  );
}

/** Checks the dictId and format of a complete temporary file, renames it, and puts it in use. */
export async function installTemporaryFile(
  context: InstallerContext,
  packVersion: PackVersion
): Promise<void> {
  const { packStorage, userDatabase } = context;
  const temporaryFileName = getTemporaryFileName(packVersion);
  try {
    const pack = await openPack(packStorage, temporaryFileName, packVersion.dictId);
    await pack.connection.closeAsync();
  } catch (error) {
    throw new InstallError(
      error instanceof PackFormatError ? "unsupportedFormat" : "corrupted",
      error
    );
  }
  await packStorage.renameFile(temporaryFileName, getPackFileName(packVersion));
  await activatePack(context, packVersion);
  await userDatabase.write((connection) =>
    saveInstallStatus(connection, packVersion.dictId, "installed")
  );
}

export async function removePack(
  { packStorage, store }: InstallerContext,
  dictId: DictId
): Promise<void> {
  await store.replacePack(dictId, undefined);
  store.dispatchEvent(dictId, { type: "removed" });
  await deletePackFiles(packStorage, dictId, () => true);
}
