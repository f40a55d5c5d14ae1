import { Controller, Get, HttpStatus, Param, Res } from "@nestjs/common";
import { ApiHeader, ApiOperation, ApiResponse } from "@nestjs/swagger";
import type { Response } from "express";

import { type ReleaseKey, releaseKeySchema } from "../releases/release.js";
import { PacksService } from "./packs.service.js";
import { sendPackFile } from "./send-pack-file.js";

const PACK_CONTENT = {
  "application/octet-stream": { schema: { type: "string", format: "binary" } },
};

@Controller("packs")
export class PacksController {
  constructor(private readonly packsService: PacksService) {}

  @Get(":dictId-:version.db")
  @ApiOperation({ summary: "Download a pack" })
  @ApiHeader({ name: "Range", required: false, description: "One byte range." })
  @ApiHeader({ name: "If-Range", required: false, description: "The ETag: sha256 in quotes." })
  @ApiResponse({ status: HttpStatus.OK, description: "The whole pack.", content: PACK_CONTENT })
  @ApiResponse({
    status: HttpStatus.PARTIAL_CONTENT,
    description: "The requested range.",
    content: PACK_CONTENT,
  })
  @ApiResponse({ status: HttpStatus.NOT_MODIFIED, description: "If-None-Match matches the ETag." })
  @ApiResponse({ status: HttpStatus.BAD_REQUEST, description: "Invalid dictId or version." })
  @ApiResponse({ status: HttpStatus.NOT_FOUND, description: "No such release." })
  @ApiResponse({ status: HttpStatus.GONE, description: "The release is withdrawn." })
  @ApiResponse({ status: HttpStatus.PRECONDITION_FAILED, description: "If-Match does not match." })
  @ApiResponse({
    status: HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
    description: "The range is outside the file.",
  })
  @ApiResponse({
    status: HttpStatus.SERVICE_UNAVAILABLE,
    description: "Database or pack file unavailable.",
  })
  async downloadPack(
    @Param({ schema: releaseKeySchema }) key: ReleaseKey,
    @Res() response: Response
  ): Promise<void> {
    await sendPackFile(response, await this.packsService.getPackFile(key));
  }
}
