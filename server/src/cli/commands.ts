import { NestFactory } from "@nestjs/core";

import { reportFailure } from "../common/errors.js";
import { parseInput } from "../common/parse-input.js";
import { resolveUserPath } from "../config/resolve-user-path.js";
import { PublishingModule } from "../publishing/publishing.module.js";
import { PublishingService } from "../publishing/publishing.service.js";
import { formatReleaseKey, releaseKeySchema } from "../releases/release.js";
import { formatPublishResult, formatReleaseTable } from "./format-output.js";

async function runWithService(
  operation: (service: PublishingService) => Promise<void>
): Promise<void> {
  const context = await NestFactory.createApplicationContext(PublishingModule, {
    logger: false,
    abortOnError: false,
  });
  try {
    await operation(context.get(PublishingService));
  } finally {
    await context.close();
  }
}

export async function runPublish(files: string[]): Promise<void> {
  await runWithService(async (service) => {
    for (const file of files) {
      // Dictionaries are independent, so a refused pack does not block the others.
      try {
        console.log(formatPublishResult(await service.publishPack(resolveUserPath(file))));
      } catch (error) {
        reportFailure(error);
      }
    }
  });
}

export async function runList(): Promise<void> {
  await runWithService(async (service) => {
    console.log(formatReleaseTable(await service.listReleases()));
  });
}

export async function runWithdraw(dictId: string, version: string): Promise<void> {
  const key = parseInput(releaseKeySchema, { dictId, version }, "arguments");
  await runWithService((service) => service.withdrawRelease(key));
  console.log(`${formatReleaseKey(key)}: withdrawn`);
}
