import { Module, StandardSchemaValidationPipe } from "@nestjs/common";
import { APP_FILTER, APP_PIPE } from "@nestjs/core";

import { HealthModule } from "./health/health.module.js";
import { AllExceptionsFilter } from "./http/all-exceptions.filter.js";
import { ManifestModule } from "./manifest/manifest.module.js";
import { PacksModule } from "./packs/packs.module.js";

@Module({
  imports: [ManifestModule, PacksModule, HealthModule],
  providers: [
    { provide: APP_PIPE, useClass: StandardSchemaValidationPipe },
    { provide: APP_FILTER, useClass: AllExceptionsFilter },
  ],
})
export class AppModule {}
