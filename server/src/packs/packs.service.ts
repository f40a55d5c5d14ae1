import { GoneException, Inject, Injectable, NotFoundException } from "@nestjs/common";

import { environmentConfig } from "../config/environment.config.js";
import type { Environment } from "../config/environment.js";
import { formatReleaseKey, getPackFileName, type ReleaseKey } from "../releases/release.js";
import { ReleasesRepository } from "../releases/releases.repository.js";

export interface PackFile {
  directory: string;
  fileName: string;
  sha256: string;
}

@Injectable()
export class PacksService {
  constructor(
    @Inject(environmentConfig.KEY) private readonly environment: Environment,
    private readonly releasesRepository: ReleasesRepository
  ) {}

  async getPackFile(key: ReleaseKey): Promise<PackFile> {
    const release = await this.releasesRepository.findRelease(key);
    if (!release) {
      throw new NotFoundException(`No release with ${formatReleaseKey(key)}`);
    }
    if (release.withdrawnAt) {
      throw new GoneException(`The release with ${formatReleaseKey(key)} is withdrawn`);
    }
    return {
      directory: this.environment.PACK_DIRECTORY,
      fileName: getPackFileName(release),
      sha256: release.sha256,
    };
  }
}
