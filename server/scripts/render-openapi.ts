import { NestFactory } from "@nestjs/core";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";

import { AppModule } from "../src/app.module.js";

export const OPENAPI_PATH = "openapi.json";

export async function renderOpenApi(): Promise<string> {
  // Preview mode instantiates no provider, so it needs neither configuration nor a database.
  const app = await NestFactory.create(AppModule, { preview: true, logger: ["error"] });
  const config = new DocumentBuilder()
    .setTitle("Palier pack server")
    .setDescription("Read-only API for the dictionary manifest and packs.")
    .setVersion("1.0.0")
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  await app.close();
  return `${JSON.stringify(document, null, 2)}\n`;
}
