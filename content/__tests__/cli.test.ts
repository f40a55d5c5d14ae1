import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { buildTinyPack, createQuizItemDraft } from "../../dev/node/buildTinyPack";
import { ROOT_DIRECTORY, TEST_PACK_DIRECTORY } from "../../dev/paths";
import { getDescriptorFile } from "../paths";
import { FRENCH_WORD_YAML, writeTestFiles } from "./testFiles";

/** `directory` is the caller's, against which relative paths resolve. */
function runCommand(command: string, directory: string, input = "") {
  return spawnSync(process.execPath, ["--import", "tsx", "content/cli.ts", ...command.split(" ")], {
    cwd: ROOT_DIRECTORY,
    // GIT_ALLOW_PROTOCOL keeps `fetch` off the network.
    env: {
      ...process.env,
      INIT_CWD: directory,
      CONTENT_DATASET: "base",
      GIT_ALLOW_PROTOCOL: "file",
    },
    encoding: "utf8",
    maxBuffer: Infinity,
    input,
  });
}

function parseJsonLines(text: string): unknown[] {
  return text
    .trimEnd()
    .split("\n")
    .map((line) => JSON.parse(line));
}

it("validate accepts a path relative to the caller", () => {
  const directory = writeTestFiles({
    "french/words/draft.yaml": FRENCH_WORD_YAML.replace("lampe", "lampe-test"),
  });
  expect(runCommand("validate french/words/draft.yaml", directory)).toMatchObject({
    status: 0,
    stdout: "Valid files: 1\n",
  });
});

it("build writes the requested version from both threads", () => {
  const directory = writeTestFiles();
  const result = runCommand("build french ai --pack-version 7 --output-directory .", directory);
  expect(result).toMatchObject({ status: 0 });
  for (const dictId of ["french", "ai"] as const) {
    expect(readFileSync(getDescriptorFile(directory, dictId), "utf8")).toContain('"version":7');
  }
});

it("search answers each line of its input", () => {
  const input = "\uFEFFallions\r\n\r\nmiason";
  const { stdout } = runCommand("search french --output-directory .", TEST_PACK_DIRECTORY, input);
  expect(parseJsonLines(stdout)).toMatchObject([
    { results: expect.arrayContaining([expect.objectContaining({ entryId: "french:aller" })]) },
    { query: "", results: [], suggestions: [], durationMs: expect.any(Number) },
    { suggestions: expect.arrayContaining([{ entryId: "french:maison", headword: "maison" }]) },
  ]);
});

it("export conjugates verbs", () => {
  const { stdout } = runCommand("export french verbs --output-directory .", TEST_PACK_DIRECTORY);
  expect(stdout.split("\n").find((line) => line.includes('"infinitive":"aller"'))).toContain(
    "irions"
  );
});

describe("with a tiny Latin pack", () => {
  let directory: string;

  beforeAll(async () => {
    const quizItems = [createQuizItemDraft("latin:alpha")];
    const { file } = await buildTinyPack(writeTestFiles(), { dictId: "latin", quizItems });
    directory = path.dirname(file);
  });

  it("stats prints its counts and names the absent packs", () => {
    expect(runCommand("stats --output-directory .", directory).stdout).toMatch(
      /^french: not built\nlatin: base dataset, version 1, .*\n +entries +1\n/
    );
  });

  it.each([
    ["entries", { id: "latin:alpha", senses: [{ textByLevel: { 1: expect.any(String) } }] }],
    ["quizzes", { id: "latin:alpha/synonyms/", answer: 0 }],
  ])("export prints its %s", (kind, expectedRecord) => {
    const { stdout } = runCommand(`export latin ${kind} --output-directory .`, directory);
    expect(parseJsonLines(stdout)).toMatchObject([expectedRecord]);
  });
});

it.each([
  ["fetch --sources-directory .", "git fetch failed"],
  ["validate law/exclusions/absent.yaml", "absent.yaml: cannot be read"],
  ["build klingon", "Allowed choices are french"],
  ["build ai --pack-version 1.5", "Expected a positive integer"],
  ["build french ai --dataset full --sources-directory . --output-directory .", "content fetch"],
  ["search latin --output-directory .", "latin.db does not exist"],
  ["export ai entries --output-directory .", "ai.db cannot be opened"],
])("%s fails with a message and no stack trace", (command, expectedMessage) => {
  const { status, stderr } = runCommand(command, writeTestFiles({ "ai.db": "not a database" }));
  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
  expect(stderr).not.toMatch(/^\s+at /m);
});
