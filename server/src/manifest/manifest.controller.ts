import { Controller, Get, Header, HttpStatus } from "@nestjs/common";
import { ApiOperation, ApiResponse } from "@nestjs/swagger";

import { ManifestEntryDto } from "./manifest-entry.dto.js";
import { ManifestService } from "./manifest.service.js";
import { RequestOrigin } from "./request-origin.decorator.js";

@Controller("manifest")
export class ManifestController {
  constructor(private readonly manifestService: ManifestService) {}

  @Get()
  @Header("Cache-Control", "no-cache")
  @ApiOperation({ summary: "List the newest published version of each dictionary" })
  @ApiResponse({
    status: HttpStatus.OK,
    description: "One entry per dictionary, sorted by dictId.",
    type: [ManifestEntryDto],
    headers: { ETag: { schema: { type: "string" } } },
  })
  @ApiResponse({ status: HttpStatus.NOT_MODIFIED, description: "If-None-Match matches the ETag." })
  @ApiResponse({ status: HttpStatus.BAD_REQUEST, description: "Invalid Host header." })
  @ApiResponse({ status: HttpStatus.SERVICE_UNAVAILABLE, description: "Database unavailable." })
  getManifest(@RequestOrigin() requestOrigin: string): Promise<ManifestEntryDto[]> {
    return this.manifestService.getManifest(requestOrigin);
  }
}
