import type { ManifestEntry } from "../../domain/dictInstall";
import { ServerError } from "../api/packApi";
import { InstallError, type InstallerContext } from "./installerContext";
import { getTemporaryFileName } from "./packFiles";
import { runWithTimeout, type TimedTask } from "./timeout";

const STALL_TIMEOUT_MS = 30_000;

function createSizeError(
  { dictId, sizeBytes }: ManifestEntry,
  receivedBytes: number
): InstallError {
  return new InstallError(
    "corrupted",
    `Size mismatch for dictId=${dictId}: expected ${sizeBytes} bytes, received ${receivedBytes}`
  );
}

async function verifyChecksum(
  { packStorage }: InstallerContext,
  release: ManifestEntry
): Promise<void> {
  const fileName = getTemporaryFileName(release);
  // Hashing loads the whole file into memory, so its size is checked first.
  const receivedBytes = await packStorage.getFileSize(fileName);
  if (receivedBytes !== release.sizeBytes) {
    throw createSizeError(release, receivedBytes);
  }
  const digest = await packStorage.calculateSha256(fileName);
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

function createDownloadTask(
  { packApi, store }: InstallerContext,
  release: ManifestEntry
): TimedTask<void> {
  const { dictId, sizeBytes, url } = release;
  return (signal, resetTimeout) =>
    new Promise((resolve, reject) => {
      function reportProgress(receivedBytes: number): void {
        if (receivedBytes > sizeBytes) {
          reject(createSizeError(release, receivedBytes));
        } else if (!signal.aborted) {
          resetTimeout();
          store.dispatchEvent(dictId, {
            type: "downloadProgressed",
            progress: receivedBytes / sizeBytes,
          });
        }
      }
      const fileName = getTemporaryFileName(release);
      packApi
        .downloadPack({ url, fileName, signal, onProgress: reportProgress })
        .then(resolve, reject);
    });
}

async function receiveBytes(
  context: InstallerContext,
  release: ManifestEntry,
  cancelSignal: AbortSignal
): Promise<void> {
  const { packStorage } = context;
  const fileName = getTemporaryFileName(release);
  try {
    await runWithTimeout(STALL_TIMEOUT_MS, createDownloadTask(context, release), cancelSignal);
  } catch (error) {
    if (error instanceof InstallError) {
      throw error;
    }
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
  const receivedBytes = await packStorage.getFileSize(getTemporaryFileName(release));
  context.store.dispatchEvent(release.dictId, { type: "downloadProgressed", progress: 0 });
  if (receivedBytes < release.sizeBytes) {
    await receiveBytes(context, release, cancelSignal);
  }
  await verifyChecksum(context, release);
}
