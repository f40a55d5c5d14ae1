import { saveInstallStatus } from "../../database/user/dictInstalls";
import type { InstallRefusal, ManifestEntry } from "../../domain/dictInstall";
import type { DictId } from "../../domain/dictionary";
import { InstallError, type InstallerContext } from "./installerContext";
import { installTemporaryFile, removePack } from "./installPackFile";
import { refreshManifest } from "./manifest";
import { deletePackFiles, getTemporaryFileName } from "./packFiles";
import { transferPack } from "./transferPack";

/** SHA-256 is computed over one buffer, so a pack must fit in memory. */
const MAX_PACK_BYTES = 192_000_000;

export type Refusal = { reason: InstallRefusal; sizeBytes?: number };

type DownloadOptions = {
  cancelSignal: AbortSignal;
  /** Removes the pack in use once a release is known to be available, whatever its version. */
  isReinstall?: boolean;
};

async function discardDownload(
  { packStorage, store, userDatabase }: InstallerContext,
  release: ManifestEntry
): Promise<void> {
  const { dictId } = release;
  store.dispatchEvent(dictId, { type: "downloadCancelled" });
  await packStorage.deleteFile(getTemporaryFileName(release));
  const { everUsed, state } = store.getInstall(dictId);
  if (everUsed && state === "notInstalled") {
    // A cancelled automatic download must not start again at the next launch.
    await userDatabase.write((connection) => saveInstallStatus(connection, dictId, "deleted"));
  }
}

async function installRelease(
  context: InstallerContext,
  release: ManifestEntry,
  cancelSignal: AbortSignal
): Promise<void> {
  try {
    await transferPack(context, release, cancelSignal);
    if (!cancelSignal.aborted) {
      await installTemporaryFile(context, release);
    }
  } catch (error) {
    if (cancelSignal.aborted) {
      return;
    }
    const failure = error instanceof InstallError ? error.failure : "storage";
    context.store.dispatchEvent(release.dictId, { type: "failed", failure });
    // Only an interrupted transfer is worth resuming.
    if (failure !== "interrupted") {
      await context.packStorage.deleteFile(getTemporaryFileName(release));
    }
  }
}

async function downloadRelease(
  context: InstallerContext,
  release: ManifestEntry,
  { cancelSignal, isReinstall }: DownloadOptions
): Promise<Refusal | undefined> {
  const { packStorage } = context;
  const { dictId, sizeBytes } = release;
  if (sizeBytes > MAX_PACK_BYTES) {
    return { reason: "tooLarge", sizeBytes };
  }
  if (isReinstall) {
    await removePack(context, dictId);
  }
  const receivedBytes = await packStorage.getFileSize(getTemporaryFileName(release));
  if ((await packStorage.getFreeBytes()) < sizeBytes - receivedBytes) {
    return { reason: "insufficientStorage", sizeBytes };
  }
  await installRelease(context, release, cancelSignal);
  if (cancelSignal.aborted) {
    await discardDownload(context, release);
  }
  return undefined;
}

/** Installs the newest release of `dictId`. A failure is a state; a refusal is the return value. */
export async function downloadPack(
  context: InstallerContext,
  dictId: DictId,
  options: DownloadOptions
): Promise<Refusal | undefined> {
  const { packStorage, store } = context;
  const outcome = await refreshManifest(context, options.cancelSignal);
  if (options.cancelSignal.aborted) {
    return undefined;
  }
  if (outcome === "offline") {
    return { reason: "offline" };
  }
  if (outcome === "serverError") {
    store.dispatchEvent(dictId, { type: "failed", failure: "server" });
    return undefined;
  }
  const { release, version } = store.getInstall(dictId);
  // The partial file of a superseded or withdrawn release can never be resumed.
  await deletePackFiles(
    packStorage,
    dictId,
    (file) => file.isTemporary && file.version !== release?.version
  );
  if (!release) {
    return { reason: "notPublished" };
  }
  if (release.version <= version && !options.isReinstall) {
    store.dispatchEvent(dictId, { type: "downloadCancelled" });
    return undefined;
  }
  return downloadRelease(context, release, options);
}
