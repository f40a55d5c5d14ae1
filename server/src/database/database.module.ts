import { Module } from "@nestjs/common";
import { ConfigModule } from "@nestjs/config";

import { environmentConfig } from "../config/environment.config.js";
import { DatabaseService } from "./database.service.js";

@Module({
  imports: [ConfigModule.forFeature(environmentConfig)],
  providers: [DatabaseService],
  exports: [DatabaseService],
})
export class DatabaseModule {}
