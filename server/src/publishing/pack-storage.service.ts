import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

import { Inject, Injectable } from "@nestjs/common";

import { calculateSha256 } from "../common/calculate-sha256.js";
import { environmentConfig } from "../config/environment.config.js";
import type { Environment } from "../config/environment.js";
import {
  formatReleaseKey,
  getPackFileName,
  type PackMetadata,
  type ReleaseKey,
} from "../releases/release.js";

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

@Injectable()
export class PackStorageService {
  private readonly packDirectory: string;

  constructor(@Inject(environmentConfig.KEY) environment: Environment) {
    this.packDirectory = environment.PACK_DIRECTORY;
  }

  /**
   * Copies `sourcePath` to a temporary file, verifies the copy, then calls `operation`. The copy is
   * deleted unless `operation` calls `commitFile`, which renames it atomically to its public name.
   */
  async stagePack<Result>(
    sourcePath: string,
    metadata: PackMetadata,
    operation: (commitFile: () => Promise<void>) => Promise<Result>
  ): Promise<Result> {
    await mkdir(this.packDirectory, { recursive: true });
    const temporaryPath = join(this.packDirectory, `.${randomUUID()}.tmp`);
    try {
      await pipeline(
        createReadStream(sourcePath),
        createWriteStream(temporaryPath, { flush: true })
      );
      const actualSha256 = await calculateSha256(createReadStream(temporaryPath));
      if (actualSha256 !== metadata.sha256) {
        throw new Error(
          `Checksum mismatch for ${formatReleaseKey(metadata)}: ` +
            `expected ${metadata.sha256}, received ${actualSha256}`
        );
      }
      return await operation(async () => {
        await rename(temporaryPath, this.getPackPath(metadata));
        // The rename must survive a power loss before the database refers to the file.
        await syncDirectory(this.packDirectory);
      });
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async hasIntactPack(metadata: PackMetadata): Promise<boolean> {
    const path = this.getPackPath(metadata);
    return existsSync(path) && (await calculateSha256(createReadStream(path))) === metadata.sha256;
  }

  async deletePack(key: ReleaseKey): Promise<void> {
    await rm(this.getPackPath(key), { force: true });
  }

  private getPackPath(key: ReleaseKey): string {
    return join(this.packDirectory, getPackFileName(key));
  }
}
