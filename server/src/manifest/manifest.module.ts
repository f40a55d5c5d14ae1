import { Module } from "@nestjs/common";
import { ConfigModule } from "@nestjs/config";

import { environmentConfig } from "../config/environment.config.js";
import { ReleasesModule } from "../releases/releases.module.js";
import { ManifestController } from "./manifest.controller.js";
import { ManifestService } from "./manifest.service.js";

@Module({
  imports: [ConfigModule.forFeature(environmentConfig), ReleasesModule],
  controllers: [ManifestController],
  providers: [ManifestService],
})
export class ManifestModule {}
