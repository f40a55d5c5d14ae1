import type { ManifestEntry } from "../../domain/dictInstall";
import { ServerError } from "../api/packApi";
import { InstallError, type InstallerContext } from "./installerContext";
import { deletePackFiles, getTemporaryFileName } from "./packFiles";
import { runWithTimeout, type TimedTask } from "./timeout";

const STALL_TIMEOUT_MS = 30_000;

async function verifyChecksum(
  { packStorage }: InstallerContext,
  release: ManifestEntry
): Promise<void> {
  const digest = await packStorage.calculateSha256(getTemporaryFileName(release));
  const sha256 = Array.from(new Uint8Array(digest), (byte) =>
    byte.toString(16).padStart(2, "0")
  ).join("");
  if (sha256 !== release.sha256) {
    throw new InstallError(
      "corrupted",
      `Checksum mismatch for dictId=${release.dictId}: expected ${release.sha256}, received ${sha256}`
    );
  }
}

async function receiveBytes(
  context: InstallerContext,
  release: ManifestEntry,
  cancelSignal: AbortSignal
): Promise<void> {
  const { packApi, packStorage, store } = context;
  const fileName = getTemporaryFileName(release);
  const download: TimedTask<void> = (signal, resetTimeout) =>
    packApi.downloadPack({
      url: release.url,
      fileName,
      signal,
      onProgress: (receivedBytes) => {
        // A response longer than announced does not count as progress, so it times out.
        if (!signal.aborted && receivedBytes <= release.sizeBytes) {
          resetTimeout();
          store.dispatchEvent(release.dictId, {
            type: "downloadProgressed",
            progress: receivedBytes / release.sizeBytes,
          });
        }
      },
    });
  try {
    await runWithTimeout(STALL_TIMEOUT_MS, download, cancelSignal);
  } catch (error) {
    if (error instanceof ServerError) {
      throw new InstallError("server", error);
    }
    const missingBytes = release.sizeBytes - (await packStorage.getFileSize(fileName));
    const isDiskFull = (await packStorage.getFreeBytes()) < missingBytes;
    throw new InstallError(isDiskFull ? "storage" : "interrupted", error);
  }
}

/** Completes the temporary file of `release`, and verifies its SHA-256. */
export async function transferPack(
  context: InstallerContext,
  release: ManifestEntry,
  cancelSignal: AbortSignal
): Promise<void> {
  const { packStorage } = context;
  await deletePackFiles(
    packStorage,
    release.dictId,
    ({ isTemporary, version }) => isTemporary && version !== release.version
  );
  const receivedBytes = await packStorage.getFileSize(getTemporaryFileName(release));
  context.store.dispatchEvent(release.dictId, { type: "downloadProgressed", progress: 0 });
  if (receivedBytes < release.sizeBytes) {
    await receiveBytes(context, release, cancelSignal);
  }
  await verifyChecksum(context, release);
}
