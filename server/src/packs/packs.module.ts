import { Module } from "@nestjs/common";
import { ConfigModule } from "@nestjs/config";

import { environmentConfig } from "../config/environment.config.js";
import { ReleasesModule } from "../releases/releases.module.js";
import { PacksController } from "./packs.controller.js";
import { PacksService } from "./packs.service.js";

@Module({
  imports: [ConfigModule.forFeature(environmentConfig), ReleasesModule],
  controllers: [PacksController],
  providers: [PacksService],
})
export class PacksModule {}
