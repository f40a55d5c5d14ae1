import { Injectable } from "@nestjs/common";
import { and, desc, eq, isNull, type SQL, sql } from "drizzle-orm";

import { DatabaseService } from "../database/database.service.js";
import { releases } from "../database/schema.js";
import type { DictId, PackMetadata, Release, ReleaseKey } from "./release.js";

/** One dictionary's releases, and the writes that are allowed while its lock is held. */
export interface DictionaryTransaction {
  releases: Release[];
  insertRelease: (metadata: PackMetadata) => Promise<unknown>;
  markWithdrawn: (version: number) => Promise<unknown>;
}

function matchKey({ dictId, version }: ReleaseKey): SQL | undefined {
  return and(eq(releases.dictId, dictId), eq(releases.version, version));
}

@Injectable()
export class ReleasesRepository {
  constructor(private readonly database: DatabaseService) {}

  async findRelease(key: ReleaseKey): Promise<Release | undefined> {
    const [release] = await this.database.db.select().from(releases).where(matchKey(key));
    return release;
  }

  async listReleases(): Promise<Release[]> {
    return this.database.db
      .select()
      .from(releases)
      .orderBy(releases.dictId, desc(releases.version));
  }

  /** Returns, for each dictionary, the highest version that is not withdrawn. */
  async listCurrentReleases(): Promise<Release[]> {
    return this.database.db
      .selectDistinctOn([releases.dictId])
      .from(releases)
      .where(isNull(releases.withdrawnAt))
      .orderBy(releases.dictId, desc(releases.version));
  }

  /** Runs `operation` in a transaction that excludes every other writer of `dictId`. */
  async lockDictionary<Result>(
    dictId: DictId,
    operation: (transaction: DictionaryTransaction) => Promise<Result>
  ): Promise<Result> {
    return this.database.db.transaction(async (tx) => {
      // A row lock is not enough: the row of a new version does not exist yet.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${dictId}))`);
      return operation({
        releases: await tx.select().from(releases).where(eq(releases.dictId, dictId)),
        insertRelease: async (metadata) => tx.insert(releases).values(metadata),
        markWithdrawn: async (version) =>
          tx
            .update(releases)
            .set({ withdrawnAt: sql`now()` })
            .where(and(matchKey({ dictId, version }), isNull(releases.withdrawnAt))),
      });
    });
  }
}
