import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { writeTestFiles } from "../../__tests__/testFiles";
import { fetchSource } from "../fetchSource";

const repositoryDirectory = writeTestFiles({ "data/words.txt": "", "other/data/a.txt": "" });

function runGit(command: string) {
  const options = "-c user.name=Test -c user.email=test@example.com -c commit.gpgsign=false";
  return execFileSync("git", `${options} ${command}`.split(" "), {
    cwd: repositoryDirectory,
    encoding: "utf8",
  }).trim();
}

function commitWords(text: string) {
  writeFileSync(path.join(repositoryDirectory, "data/words.txt"), text);
  runGit("add .");
  runGit(`commit --message ${text}`);
  return runGit("rev-parse HEAD");
}

runGit("init --quiet");
const source = {
  repository: pathToFileURL(repositoryDirectory).href,
  commit: commitWords("first"),
  paths: ["data"],
};
const secondCommit = commitWords("second");
let directory: string;

function readWords() {
  return readFileSync(path.join(directory, "data/words.txt"), "utf8");
}

beforeEach(() => {
  directory = path.join(writeTestFiles(), "source");
  fetchSource(source, directory);
});

it("checks out the pinned commit, not the latest", () => {
  expect(readWords()).toBe("first");
});

it("checks out only the listed paths", () => {
  expect(readdirSync(directory)).toEqual([".git", "data"]);
});

it("moves to a newly pinned commit", () => {
  fetchSource({ ...source, commit: secondCommit }, directory);
  expect(readWords()).toBe("second");
});

it("adds a newly listed path", () => {
  fetchSource({ ...source, paths: ["data", "other"] }, directory);
  expect(readdirSync(directory)).toEqual([".git", "data", "other"]);
});

it("restores a deleted file", () => {
  rmSync(path.join(directory, "data/words.txt"));
  fetchSource(source, directory);
  expect(readWords()).toBe("first");
});

it("keeps only the previous checkout when the commit cannot be fetched", () => {
  expect(() => fetchSource({ ...source, commit: "1".repeat(40) }, directory)).toThrow(
    "git fetch failed"
  );
  expect(readWords()).toBe("first");
  expect(readdirSync(path.dirname(directory))).toEqual(["source"]);
});
