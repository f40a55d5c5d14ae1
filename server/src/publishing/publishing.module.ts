import { Module } from "@nestjs/common";
import { ConfigModule } from "@nestjs/config";

import { environmentConfig } from "../config/environment.config.js";
import { ReleasesModule } from "../releases/releases.module.js";
import { PackStorageService } from "./pack-storage.service.js";
import { PublishingService } from "./publishing.service.js";

/** Only the CLI loads this module: the HTTP server has no way to publish or withdraw. */
@Module({
  imports: [ConfigModule.forFeature(environmentConfig), ReleasesModule],
  providers: [PackStorageService, PublishingService],
})
export class PublishingModule {}
