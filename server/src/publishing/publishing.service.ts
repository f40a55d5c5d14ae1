import { Injectable } from "@nestjs/common";

import {
  formatReleaseKey,
  type PackMetadata,
  type Release,
  type ReleaseKey,
} from "../releases/release.js";
import { type DictionaryTransaction, ReleasesRepository } from "../releases/releases.repository.js";
import { PackStorageService } from "./pack-storage.service.js";
import { readPackMetadata } from "./read-pack-metadata.js";

export type PublishOutcome = "published" | "superseded" | "unchanged" | "withdrawn" | "restored";

export interface PublishResult {
  outcome: PublishOutcome;
  release: PackMetadata;
}

export interface ReleaseWithStatus extends Release {
  status: "current" | "superseded" | "withdrawn";
}

function assertNoVersionConflict(releases: Release[], metadata: PackMetadata): void {
  const existing = releases.find(({ version }) => version === metadata.version);
  if (existing && existing.sha256 !== metadata.sha256) {
    throw new Error(
      `Version conflict for ${formatReleaseKey(metadata)}: already published with ` +
        `sha256=${existing.sha256}, received ${metadata.sha256}. Build with a higher version.`
    );
  }
}

@Injectable()
export class PublishingService {
  constructor(
    private readonly releasesRepository: ReleasesRepository,
    private readonly packStorage: PackStorageService
  ) {}

  async publishPack(packPath: string): Promise<PublishResult> {
    const metadata = await readPackMetadata(packPath);
    return this.packStorage.stagePack(packPath, metadata, (commitFile) =>
      this.releasesRepository.lockDictionary(metadata.dictId, (transaction) =>
        this.recordRelease(transaction, metadata, commitFile)
      )
    );
  }

  async listReleases(): Promise<ReleaseWithStatus[]> {
    const releases = await this.releasesRepository.listReleases();
    const currentReleases = await this.releasesRepository.listCurrentReleases();
    const currentVersions = new Map(
      currentReleases.map(({ dictId, version }) => [dictId, version])
    );
    return releases.map((release) => {
      if (release.withdrawnAt) {
        return { ...release, status: "withdrawn" };
      }
      const isCurrent = currentVersions.get(release.dictId) === release.version;
      return { ...release, status: isCurrent ? "current" : "superseded" };
    });
  }

  async withdrawRelease(key: ReleaseKey): Promise<void> {
    await this.releasesRepository.lockDictionary(key.dictId, async (transaction) => {
      if (!transaction.releases.some(({ version }) => version === key.version)) {
        throw new Error(`No release with ${formatReleaseKey(key)}`);
      }
      await transaction.markWithdrawn(key.version);
    });
    // A static host serves whatever is in the directory. Deleting after the commit keeps the
    // manifest from listing a missing file.
    await this.packStorage.deletePack(key);
  }

  private async recordRelease(
    { releases, insertRelease }: DictionaryTransaction,
    metadata: PackMetadata,
    commitFile: () => Promise<void>
  ): Promise<PublishResult> {
    assertNoVersionConflict(releases, metadata);

    const duplicate = releases.find(({ sha256 }) => sha256 === metadata.sha256);
    if (!duplicate) {
      await commitFile();
      await insertRelease(metadata);
      const isSuperseded = releases.some(
        ({ version, withdrawnAt }) => version > metadata.version && !withdrawnAt
      );
      return { outcome: isSuperseded ? "superseded" : "published", release: metadata };
    }
    if (duplicate.withdrawnAt) {
      return { outcome: "withdrawn", release: duplicate };
    }
    const isSameVersion = duplicate.version === metadata.version;
    if (isSameVersion && !(await this.packStorage.hasIntactPack(duplicate))) {
      await commitFile();
      return { outcome: "restored", release: duplicate };
    }
    return { outcome: "unchanged", release: duplicate };
  }
}
