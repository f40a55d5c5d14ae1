import { Controller, Get } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import { HealthCheck, type HealthCheckResult, HealthCheckService } from "@nestjs/terminus";

import { DatabaseHealthIndicator } from "./database.health.js";

@Controller("health")
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly databaseHealthIndicator: DatabaseHealthIndicator
  ) {}

  @Get()
  @HealthCheck()
  @ApiOperation({ summary: "Check that the database is available" })
  checkHealth(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([() => this.databaseHealthIndicator.checkDatabase()]);
  }
}
