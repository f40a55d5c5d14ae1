import { Module } from "@nestjs/common";
import { TerminusModule } from "@nestjs/terminus";

import { ReleasesModule } from "../releases/releases.module.js";
import { DatabaseHealthIndicator } from "./database.health.js";
import { HealthController } from "./health.controller.js";

@Module({
  imports: [TerminusModule.forRoot({ logger: false }), ReleasesModule],
  controllers: [HealthController],
  providers: [DatabaseHealthIndicator],
})
export class HealthModule {}
