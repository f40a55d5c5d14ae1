import { Injectable, Logger } from "@nestjs/common";
import { type HealthIndicatorResult, HealthIndicatorService } from "@nestjs/terminus";

import { describeError } from "../common/errors.js";
import { ReleasesRepository } from "../releases/releases.repository.js";

@Injectable()
export class DatabaseHealthIndicator {
  private readonly logger = new Logger(DatabaseHealthIndicator.name);

  constructor(
    private readonly healthIndicatorService: HealthIndicatorService,
    private readonly releasesRepository: ReleasesRepository
  ) {}

  async checkDatabase(): Promise<HealthIndicatorResult> {
    const indicator = this.healthIndicatorService.check("database");
    try {
      // Unlike SELECT 1, the manifest query also fails on a database that is not migrated.
      await this.releasesRepository.listCurrentReleases();
      return indicator.up();
    } catch (error) {
      // The reason can name the database host, so it stays out of the public response.
      this.logger.error(describeError(error));
      return indicator.down();
    }
  }
}
