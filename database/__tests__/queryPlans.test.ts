import { openPackFile } from "../../content/pack/openPackFile";
import { buildTinyPack, createQuizItemDraft } from "../../dev/node/buildTinyPack";
import { createSampleBackup } from "../../dev/node/sampleBackup";
import { createTemporaryDirectory } from "../../dev/node/temporaryDirectory";
import { ACTION_WRITES, SCREEN_QUERIES, type ScreenQuery } from "../../dev/node/userOperations";
import { createRandom } from "../../domain/random";
import { drawFeedCard } from "../drawFeedCard";
import { drawQuiz } from "../drawQuiz";
import { findEntry } from "../pack/entries";
import { listForms } from "../pack/forms";
import { findImageUri } from "../pack/images";
import { readList } from "../pack/lists";
import type { Pack } from "../pack/pack";
import { searchEntries } from "../pack/search";
import type { SqlConnection } from "../sqlConnection";
import { openTestDatabase } from "../user/__tests__/testDatabase";
import { restoreBackup } from "../user/backup";
import type { ProfileScope } from "../user/profileScope";
import { saveRecentSearch } from "../user/recentSearches";
import { recordAction } from "../user/recordAction";
import { listWords, WORD_LISTS } from "../user/wordLists";

/** A scan is allowed only over bound JSON, a constant, or the result of a subquery. */
const TABLE_SCAN_PATTERN = /^SCAN (?!.*VIRTUAL TABLE|CONSTANT ROW|\(subquery|splits)|AUTOMATIC/m;

const testDirectory = createTemporaryDirectory();

let pack: Pack;
let scope: ProfileScope;

beforeAll(async () => {
  const quizItems = [createQuizItemDraft("french:alpha")];
  const { file } = await buildTinyPack(testDirectory, { dictId: "french", quizItems });
  pack = await openPackFile(file, "french");
  ({ scope } = await openTestDatabase());
  await restoreBackup(scope.connection, createSampleBackup());
});

/** Returns the plans of the statements that `operation` runs on `connection`, one step per line. */
async function explainStatements(connection: SqlConnection, operation: () => Promise<unknown>) {
  const spies = (["getAllAsync", "getFirstAsync", "runAsync"] as const).map((method) =>
    jest.spyOn(connection, method)
  );
  await operation();
  const statements = spies.flatMap((spy) => spy.mock.calls);
  jest.restoreAllMocks();
  const plans = await Promise.all(
    statements.map(([sql, parameters]) =>
      connection.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters)
    )
  );
  return plans
    .flat()
    .map(({ detail }) => detail)
    .join("\n");
}

const DRAWS = {
  "Feed card": () => drawFeedCard(scope, pack, 4, []),
  Quiz: () => drawQuiz(scope, pack, { level: 4, random: createRandom("seed") }),
};

it.each(Object.entries<ScreenQuery>({ ...SCREEN_QUERIES, ...DRAWS }))(
  "%s reads user data by index",
  async (_, runQuery) => {
    const plan = await explainStatements(scope.connection, () => runQuery(scope));
    expect(plan).toContain("profile_id=?");
    expect(plan).not.toMatch(TABLE_SCAN_PATTERN);
  }
);

it("writes every action without a table scan", async () => {
  const plan = await explainStatements(scope.connection, async () => {
    for (const write of [...Object.values(ACTION_WRITES), saveRecentSearch, recordAction]) {
      await write(scope, "french:alpha");
    }
  });
  expect(plan).not.toMatch(TABLE_SCAN_PATTERN);
});

describe.each([undefined, "latin"] as const)("with dictId=%s", (dictId) => {
  it.each(WORD_LISTS)("reads a page of %s without sorting the list", async (list) => {
    expect(
      await explainStatements(scope.connection, () => listWords(scope, { list, dictId }, 100))
    ).not.toContain("TEMP B-TREE");
  });
});

it.each(
  Object.entries({
    ...DRAWS,
    "Search with suggestions": () => searchEntries(pack, "alfa", 4),
    Entry: () => findEntry(pack, "french:alpha", 4),
    Forms: () => listForms(pack, "french:alpha"),
    List: () => readList(pack, "general", 4),
    Image: () => findImageUri(pack, "flag"),
  })
)("%s reads the pack by index", async (_, runQuery) => {
  const plan = await explainStatements(pack.connection, runQuery);
  expect(plan).toContain("SEARCH");
  expect(plan).not.toMatch(TABLE_SCAN_PATTERN);
});
