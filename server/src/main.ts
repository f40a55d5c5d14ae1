import { Logger } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";

import { AppModule } from "./app.module.js";
import { reportFailure } from "./common/errors.js";
import { environmentConfig } from "./config/environment.config.js";
import { configureApp } from "./http/configure-app.js";

async function bootstrap(): Promise<void> {
  const environment = environmentConfig();
  const app = await NestFactory.create<NestExpressApplication>(AppModule, { bodyParser: false });
  configureApp(app, environment);
  app.enableShutdownHooks();
  const { HOST, PORT } = environment;
  await (HOST ? app.listen(PORT, HOST) : app.listen(PORT));
  Logger.log(`Listening on ${await app.getUrl()}`, "Bootstrap");
}

await bootstrap().catch(reportFailure);
