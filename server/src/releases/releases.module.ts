import { Module } from "@nestjs/common";

import { DatabaseModule } from "../database/database.module.js";
import { ReleasesRepository } from "./releases.repository.js";

@Module({
  imports: [DatabaseModule],
  providers: [ReleasesRepository],
  exports: [ReleasesRepository],
})
export class ReleasesModule {}
