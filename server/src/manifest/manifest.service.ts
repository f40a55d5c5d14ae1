import { Inject, Injectable } from "@nestjs/common";

import { environmentConfig } from "../config/environment.config.js";
import type { Environment } from "../config/environment.js";
import { getPackFileName } from "../releases/release.js";
import { ReleasesRepository } from "../releases/releases.repository.js";
import type { ManifestEntryDto } from "./manifest-entry.dto.js";

@Injectable()
export class ManifestService {
  constructor(
    @Inject(environmentConfig.KEY) private readonly environment: Environment,
    private readonly releasesRepository: ReleasesRepository
  ) {}

  async getManifest(requestOrigin: string): Promise<ManifestEntryDto[]> {
    const baseUrl = this.environment.PACK_BASE_URL ?? `${requestOrigin}/packs/`;
    const releases = await this.releasesRepository.listCurrentReleases();
    return releases.map((release) => ({
      dictId: release.dictId,
      version: release.version,
      sizeBytes: release.sizeBytes,
      url: `${baseUrl}${getPackFileName(release)}`,
      sha256: release.sha256,
    }));
  }
}
