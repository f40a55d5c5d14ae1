import { rm } from "node:fs/promises";

import type { Type } from "@nestjs/common";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { Test, type TestingModule } from "@nestjs/testing";
import request, { type Agent } from "supertest";
import { test } from "vitest";

import { AppModule } from "../src/app.module.js";
import { environmentConfig } from "../src/config/environment.config.js";
import { parseEnvironment } from "../src/config/environment.js";
import { configureApp } from "../src/http/configure-app.js";
import { PublishingModule } from "../src/publishing/publishing.module.js";
import { PublishingService } from "../src/publishing/publishing.service.js";
import { startDatabaseProxy } from "./database-proxy.js";
import { createTestEnvironment, executeSql } from "./test-environment.js";
import { type PackOptions, type TestPack, writePack } from "./write-pack.js";

function compileModule(module: Type, variables: NodeJS.ProcessEnv): Promise<TestingModule> {
  return Test.createTestingModule({ imports: [module] })
    .overrideProvider(environmentConfig.KEY)
    .useValue(parseEnvironment(variables))
    .compile();
}

/** Each test file has its own database, and each test starts with no release and no pack file. */
export const it = test
  .extend("fileEnvironment", { scope: "file" }, async ({}, { onCleanup }) => {
    const environment = await createTestEnvironment();
    onCleanup(environment.dispose);
    return environment;
  })
  .extend("environment", async ({ fileEnvironment }) => {
    await executeSql(fileEnvironment.variables.DATABASE_URL, "DELETE FROM releases");
    await rm(fileEnvironment.variables.PACK_DIRECTORY, { recursive: true, force: true });
    return fileEnvironment;
  })
  .extend("databaseProxy", async ({ environment }, { onCleanup }) => {
    const proxy = await startDatabaseProxy(environment.variables.DATABASE_URL);
    onCleanup(proxy.close);
    return proxy;
  })
  .extend("publishingService", async ({ environment }, { onCleanup }) => {
    const module = await compileModule(PublishingModule, environment.variables);
    onCleanup(() => module.close());
    return module.get(PublishingService);
  })
  .extend("createPack", ({ environment }) => {
    return (options?: PackOptions): Promise<TestPack> =>
      writePack(environment.temporaryDirectory, options);
  })
  .extend("publishPack", ({ createPack, publishingService }) => {
    return async (options?: PackOptions): Promise<TestPack> => {
      const pack = await createPack(options);
      await publishingService.publishPack(pack.path);
      return pack;
    };
  })
  .extend("startApp", ({ environment }, { onCleanup }) => {
    const apps: NestExpressApplication[] = [];
    onCleanup(async () => {
      await Promise.all(apps.map((app) => app.close()));
    });
    return async (overrides?: NodeJS.ProcessEnv): Promise<Agent> => {
      const module = await compileModule(AppModule, { ...environment.variables, ...overrides });
      const app = module.createNestApplication<NestExpressApplication>({ logger: false });
      apps.push(app);
      configureApp(app, app.get(environmentConfig.KEY));
      await app.listen(0, "127.0.0.1");
      return request(await app.getUrl());
    };
  })
  .extend("client", ({ startApp }) => startApp());
