import { existsSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";

import { Argument, Command, InvalidArgumentError, Option } from "@commander-js/extra-typings";

import { DICT_IDS } from "../domain/dictionary";
import { listYamlFiles } from "./authored/readCollection";
import { buildInParallel } from "./commands/buildInParallel";
import { RECORD_EXPORTERS, RECORD_KINDS } from "./commands/exportRecords";
import { formatStatistics } from "./commands/formatStatistics";
import { searchQueries } from "./commands/searchQueries";
import { getCollectionOfFile, validateFiles } from "./commands/validateFiles";
import { ContentError } from "./contentError";
import { openPackFile } from "./pack/openPackFile";
import {
  DATA_DIRECTORY,
  DEFAULT_OUTPUT_DIRECTORY,
  DEFAULT_SOURCES_DIRECTORY,
  getPackFile,
} from "./paths";
import { reportProgress } from "./reportProgress";
import { fetchSource } from "./sources/fetchSource";
import SOURCES from "./sources/sources.json";

/** npm runs scripts from the project root, and keeps the caller's directory in INIT_CWD. */
function resolvePath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", userPath);
}

function parsePackVersion(text: string): number {
  if (!/^[1-9]\d{0,14}$/.test(text)) {
    throw new InvalidArgumentError("Expected a positive integer of at most 15 digits.");
  }
  return Number(text);
}

async function printJsonLines(records: AsyncIterable<object>): Promise<void> {
  await pipeline(async function* () {
    for await (const record of records) {
      yield `${JSON.stringify(record)}\n`;
    }
  }, process.stdout);
}

const sourcesOption = new Option("--sources-directory <path>", "where the open data is checked out")
  .env("CONTENT_SOURCES_DIR")
  .argParser(resolvePath)
  .default(DEFAULT_SOURCES_DIRECTORY, "content/.sources");

const outputOption = new Option("--output-directory <path>", "where the packs are")
  .argParser(resolvePath)
  .default(DEFAULT_OUTPUT_DIRECTORY, "content/dist");

const program = new Command("content").description("Builds and inspects the dictionary packs.");

program
  .command("fetch")
  .description("check out the pinned open data of the full dataset")
  .addOption(sourcesOption)
  .action(({ sourcesDirectory }) => {
    for (const [name, source] of Object.entries(SOURCES)) {
      reportProgress(`${name}: fetching ${source.repository}`);
      fetchSource(source, path.join(sourcesDirectory, name));
    }
  });

program
  .command("validate")
  .description("check authored files (default: all)")
  .argument("[file...]")
  .action((files) => {
    console.log(`Valid files: ${validateFiles(files.map(resolvePath), DATA_DIRECTORY)}`);
  });

program
  .command("build")
  .description("write and verify packs (default: all)")
  .addArgument(new Argument("[dictId...]").choices(DICT_IDS).default(DICT_IDS))
  .addOption(
    new Option("--dataset <name>")
      .choices(["base", "full"] as const)
      .env("CONTENT_DATASET")
      .default("base" as const)
  )
  .addOption(
    new Option("--pack-version <integer>")
      .argParser(parsePackVersion)
      .default(Math.floor(Date.now() / 1000), "the Unix time")
  )
  .addOption(sourcesOption)
  .addOption(outputOption)
  .action(async (dictIds, { packVersion, ...options }) => {
    // A file outside every collection would otherwise be left out of the pack without notice.
    listYamlFiles(DATA_DIRECTORY).forEach(getCollectionOfFile);
    await buildInParallel(dictIds, {
      ...options,
      version: packVersion,
      dataDirectory: DATA_DIRECTORY,
    });
    reportProgress(`peak memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`);
  });

program
  .command("stats")
  .description("print the counts of each built pack")
  .addOption(outputOption)
  .action(async ({ outputDirectory }) => {
    for (const dictId of DICT_IDS) {
      const file = getPackFile(outputDirectory, dictId);
      console.log(existsSync(file) ? await formatStatistics(file, dictId) : `${dictId}: not built`);
    }
  });

program
  .command("search")
  .description("search each line of standard input, and print one JSON line per query")
  .addArgument(new Argument("<dictId>").choices(DICT_IDS))
  .addOption(outputOption)
  .action(async (dictId, { outputDirectory }) => {
    const pack = await openPackFile(getPackFile(outputDirectory, dictId), dictId);
    await printJsonLines(
      searchQueries(pack, createInterface({ input: process.stdin, crlfDelay: Infinity }))
    );
  });

program
  .command("export")
  .description("print the records of a pack as JSON Lines")
  .addArgument(new Argument("<dictId>").choices(DICT_IDS))
  .addArgument(new Argument("<kind>").choices(RECORD_KINDS))
  .addOption(outputOption)
  .action(async (dictId, kind, { outputDirectory }) => {
    const pack = await openPackFile(getPackFile(outputDirectory, dictId), dictId);
    await printJsonLines(RECORD_EXPORTERS[kind](pack));
  });

program.parseAsync().catch((error: unknown) => {
  // The reader of the output, such as `head`, has closed the pipe.
  if (error instanceof Error && "code" in error && error.code === "EPIPE") {
    return;
  }
  console.error(error instanceof Error && error.name === ContentError.name ? error.message : error);
  process.exitCode = 1;
});
