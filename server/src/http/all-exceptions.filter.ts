import { type ArgumentsHost, Catch, Logger, ServiceUnavailableException } from "@nestjs/common";
import { BaseExceptionFilter } from "@nestjs/core";
import { DrizzleQueryError } from "drizzle-orm";
import type { Response } from "express";

import { describeError } from "../common/errors.js";

/** Maps database failures to 503, and keeps every error response out of caches. */
@Catch()
export class AllExceptionsFilter extends BaseExceptionFilter {
  private readonly logger = new Logger(AllExceptionsFilter.name);

  override catch(error: unknown, host: ArgumentsHost): void {
    const exception =
      error instanceof DrizzleQueryError
        ? new ServiceUnavailableException("Database unavailable", { cause: error })
        : error;
    if (exception instanceof ServiceUnavailableException && exception.cause) {
      this.logger.error(describeError(exception.cause));
    }

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      // Closing the connection is the only way to tell the client that the body is incomplete.
      response.destroy();
      return;
    }
    // A failed download has already set the headers of the pack.
    response.removeHeader("Content-Type");
    response.removeHeader("ETag");
    response.setHeader("Cache-Control", "no-store");
    super.catch(exception, host);
  }
}
