import Database from "better-sqlite3";

import { createNodeConnection } from "../../../content/pack/nodeConnection";
import { buildTinyPack } from "../../../dev/node/buildTinyPack";
import { createTemporaryDirectory } from "../../../dev/node/temporaryDirectory";
import { loadPack, PackFormatError } from "../pack";

const testDirectory = createTemporaryDirectory();

async function openLatinConnection() {
  const { file } = await buildTinyPack(testDirectory, { dictId: "latin" });
  return createNodeConnection(new Database(file));
}

it("rejects a pack of another format", async () => {
  const connection = await openLatinConnection();
  await connection.execAsync("PRAGMA user_version = 99");
  await expect(loadPack(connection, "latin")).rejects.toThrow(PackFormatError);
});

it("rejects the pack of another dictionary", async () => {
  await expect(loadPack(await openLatinConnection(), "greek")).rejects.toThrow(
    "expected dictId=greek, received dictId=latin"
  );
});

it("makes the connection read-only", async () => {
  const { connection } = await loadPack(await openLatinConnection(), "latin");
  await expect(connection.execAsync("DELETE FROM entries")).rejects.toMatchObject({
    code: "SQLITE_READONLY",
  });
});
