import type { ManifestEntry } from "../../domain/dictInstall";

export type DownloadRequest = {
  url: string;
  /** A file of the pack directory. Bytes that it already holds are kept where the platform can. */
  fileName: string;
  signal: AbortSignal;
  /** `receivedBytes` includes the bytes kept from an earlier attempt. */
  onProgress: (receivedBytes: number) => void;
};

/** The app's only outbound calls. Any rejection other than a ServerError is a network failure. */
export type PackApi = {
  fetchManifest(signal: AbortSignal): Promise<ManifestEntry[]>;
  downloadPack(request: DownloadRequest): Promise<void>;
};

/** The server answered with a 4xx or 5xx status, or with a malformed manifest. */
export class ServerError extends Error {}
