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
  // The pack is in use whether or not this succeeds, and the next launch deletes what is left.
  await Promise.allSettled([
    deletePackFiles(
      packStorage,
      dictId,
      (file) => file.version <= version && file.fileName !== fileName
    ),
  ]);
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
  // The status goes first, so that a kill cannot leave an installed pack without its `everUsed` row.
  await userDatabase.write((connection) =>
    saveInstallStatus(connection, packVersion.dictId, "installed")
  );
  const fileName = getPackFileName(packVersion);
  // An earlier attempt can have renamed its file without putting it in use.
  await packStorage.deleteFile(fileName);
  await packStorage.renameFile(temporaryFileName, fileName);
  await activatePack(context, packVersion);
}

export async function removePack(
  { packStorage, store }: InstallerContext,
  dictId: DictId
): Promise<void> {
  await store.replacePack(dictId, undefined);
  store.dispatchEvent(dictId, { type: "removed" });
  await deletePackFiles(packStorage, dictId, () => true);
}

/** Removes the pack at the user's request, so that a later launch does not report it as missing. */
export async function deletePack(context: InstallerContext, dictId: DictId): Promise<void> {
  const saveDeletion = (): Promise<void> =>
    context.userDatabase.write((connection) => saveInstallStatus(connection, dictId, "deleted"));
  const [{ status }] = await Promise.allSettled([saveDeletion()]);
  await removePack(context, dictId);
  // On a full disk, the status cannot be written until the files are gone.
  if (status === "rejected") {
    await saveDeletion();
  }
}
