import { HttpException, HttpStatus, ServiceUnavailableException } from "@nestjs/common";
import type { Response } from "express";

import type { PackFile } from "./packs.service.js";

interface SendFileError extends NodeJS.ErrnoException {
  status?: number;
}

function isClientDisconnect(error: SendFileError): boolean {
  return error.code === "ECONNABORTED" || error.syscall === "write";
}

function toHttpException(error: SendFileError): HttpException {
  if (
    error.status === HttpStatus.PRECONDITION_FAILED ||
    error.status === HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE
  ) {
    return new HttpException(error.message, error.status);
  }
  // The release is recorded, so a missing file is a storage fault, not a 404.
  return new ServiceUnavailableException("Pack file unavailable", { cause: error });
}

/** Streams the file. Express evaluates Range, If-Range and the other conditional headers. */
export function sendPackFile(response: Response, packFile: PackFile): Promise<void> {
  const options = {
    root: packFile.directory,
    maxAge: "1y",
    immutable: true,
    // Modification times differ between copies of the pack directory; the checksum does not.
    lastModified: false,
    headers: { ETag: `"${packFile.sha256}"`, "Content-Type": "application/octet-stream" },
  };
  return new Promise((resolve, reject) => {
    response.sendFile(packFile.fileName, options, (error?: SendFileError) => {
      if (error && !isClientDisconnect(error)) {
        reject(toHttpException(error));
      } else {
        resolve();
      }
    });
  });
}
