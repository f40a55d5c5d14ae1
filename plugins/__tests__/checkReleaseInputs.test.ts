import { copyFileSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { getPackFile } from "../../content/paths";
import { createTemporaryDirectory } from "../../dev/node/temporaryDirectory";
import { TEST_PACK_DIRECTORY } from "../../dev/paths";
import { checkReleaseInputs } from "../checkReleaseInputs";

const BASE_PACK_FILE = getPackFile(TEST_PACK_DIRECTORY, "french");
const temporaryDirectory = createTemporaryDirectory();

function createFullPackFile() {
  const file = path.join(temporaryDirectory, "french.db");
  copyFileSync(BASE_PACK_FILE, file);
  new Database(file)
    .exec("UPDATE metadata SET details = json_set(details, '$.dataset', 'full')")
    .close();
  return file;
}

it.each([undefined, "", "http://packs.example"])("refuses the server URL %p", (serverUrl) => {
  expect(() => checkReleaseInputs(serverUrl, createFullPackFile())).toThrow(
    "HTTPS PACK_SERVER_URL"
  );
});

it("refuses the base dataset", () => {
  expect(() => checkReleaseInputs("https://packs.example", BASE_PACK_FILE)).toThrow(
    "has dataset=base"
  );
});

it("accepts the full dataset with an HTTPS server", () => {
  expect(() => checkReleaseInputs("https://packs.example", createFullPackFile())).not.toThrow();
});
