import type { NestExpressApplication } from "@nestjs/platform-express";
import helmet from "helmet";

import type { Environment } from "../config/environment.js";

export function configureApp(app: NestExpressApplication, environment: Environment): void {
  app.set("trust proxy", environment.TRUST_PROXY);
  app.set("etag", "strong");
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  // The data is public and no route takes credentials.
  app.enableCors({
    origin: "*",
    methods: ["GET", "HEAD"],
    exposedHeaders: ["ETag", "Content-Length", "Content-Range", "Accept-Ranges"],
  });
}
