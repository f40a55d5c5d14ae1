import { appendFileSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import type { ManifestEntry } from "../../domain/dictInstall";
import type { DictId } from "../../domain/dictionary";
import { type DownloadRequest, type PackApi, ServerError } from "../../services/api/packApi";
import type { BuiltPack } from "./buildTinyPack";

/** A number is an HTTP error status. `stall` never answers. */
export type ManifestFault = number | "stall" | "dropConnection";

/** `stall` and `dropConnection` happen after the first chunk. `slow` delays every chunk. */
export type DownloadFault = ManifestFault | "slow" | "wrongHash";

export type PackApiCall =
  | { type: "manifest" }
  | { type: "download"; dictId: DictId; offset: number };

export const CHUNK_COUNT = 4;

function getPackUrl({ dictId, version }: BuiltPack): string {
  return `https://packs.example/${dictId}-${version}.db`;
}

/** Ignores the abort signal, as a cancelled download can on Android. */
function stallForever(): Promise<never> {
  return new Promise(() => {});
}

async function applyConnectionFault(fault: DownloadFault | undefined): Promise<void> {
  if (fault === "dropConnection") {
    throw new Error("Connection reset");
  }
  if (fault === "stall") {
    await stallForever();
  }
}

function applyStatusFault(fault: DownloadFault | undefined): void {
  if (typeof fault === "number") {
    throw new ServerError(`Request refused with status=${fault}`);
  }
}

/** A pack server without a network: it writes downloads straight into `packDirectory`. */
export class FakePackApi implements PackApi {
  readonly calls: PackApiCall[] = [];
  manifestFault: ManifestFault | undefined;
  downloadFault: DownloadFault | undefined;
  slowChunkDelayMs = 1000;
  private readonly packs = new Map<DictId, BuiltPack>();

  constructor(private readonly packDirectory: string) {}

  /** Replaces the published version of the same dictionary. */
  publishPack(pack: BuiltPack): void {
    this.packs.set(pack.dictId, pack);
  }

  async fetchManifest(): Promise<ManifestEntry[]> {
    this.calls.push({ type: "manifest" });
    applyStatusFault(this.manifestFault);
    await applyConnectionFault(this.manifestFault);
    return Array.from(this.packs.values(), (pack) => {
      const { dictId, version, sizeBytes, sha256 } = pack;
      return { dictId, version, sizeBytes, sha256, url: getPackUrl(pack) };
    });
  }

  async downloadPack({ url, fileName, signal, onProgress }: DownloadRequest): Promise<void> {
    const pack = [...this.packs.values()].find((candidate) => getPackUrl(candidate) === url);
    if (!pack) {
      throw new ServerError(`No pack is published at url=${url}`);
    }
    const file = path.join(this.packDirectory, fileName);
    let offset = statSync(file, { throwIfNoEntry: false })?.size ?? 0;
    this.calls.push({ type: "download", dictId: pack.dictId, offset });
    applyStatusFault(this.downloadFault);

    const bytes = readFileSync(pack.file);
    if (this.downloadFault === "wrongHash") {
      bytes.writeUInt8(bytes.readUInt8(bytes.length - 1) ^ 1, bytes.length - 1);
    }
    while (offset < bytes.length) {
      if (this.downloadFault === "slow") {
        await new Promise((resolve) => setTimeout(resolve, this.slowChunkDelayMs));
      }
      if (signal.aborted) {
        throw new Error(`Download of url=${url} was aborted`);
      }
      const chunk = bytes.subarray(offset, offset + Math.ceil(bytes.length / CHUNK_COUNT));
      appendFileSync(file, chunk);
      offset += chunk.length;
      onProgress(offset);
      await applyConnectionFault(this.downloadFault);
    }
  }
}
