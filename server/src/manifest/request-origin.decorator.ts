import { BadRequestException, createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { Request } from "express";

/** The origin that the client addressed. Express applies X-Forwarded-* from trusted proxies only. */
export const RequestOrigin = createParamDecorator(
  (_data: unknown, context: ExecutionContext): string => {
    const { host, secure } = context.switchToHttp().getRequest<Request>();
    const url = URL.parse(`${secure ? "https" : "http"}://${host}`);
    if (!host || !url) {
      throw new BadRequestException("Missing or invalid Host header");
    }
    return url.origin;
  }
);
