import type { SqlConnection, SqlParameters } from "../../sqlConnection";
import { findEntry, listEntries } from "../entries";
import { listFeedEntryIds } from "../feed";
import { listForms } from "../forms";
import { findImageUri } from "../images";
import { readList } from "../lists";
import type { Pack } from "../pack";
import { listStoredQuizItems } from "../quizItems";
import { searchEntries } from "../search";
import { listSuggestions } from "../suggestions";
import { openBasePack } from "./testPacks";

/** These scans read the parameters of the query or its intermediate rows, not a table. */
const ALLOWED_SCAN = /^SCAN (?:\w+ VIRTUAL TABLE|splits|CONSTANT ROW|\(subquery-\d+\))/;

it.each<[string, (pack: Pack) => Promise<unknown>]>([
  ["findEntry", (pack) => findEntry(pack, "french:aller", 1)],
  ["listEntries", (pack) => listEntries(pack, 10, 10)],
  ["listForms", (pack) => listForms(pack, "french:aller")],
  ["listFeedEntryIds", (pack) => listFeedEntryIds(pack, [3, 1])],
  ["listStoredQuizItems", (pack) => listStoredQuizItems(pack, [3, 1])],
  ["readList", (pack) => readList(pack, "general", 1)],
  ["findImageUri", (pack) => findImageUri(pack, "flag")],
  ["searchEntries", (pack) => searchEntries(pack, "allions", 1)],
  ["listSuggestions", (pack) => listSuggestions(pack, "miason", 1)],
])("%s reads every table through an index", async (_, runQuery) => {
  const pack = await openBasePack("french");
  const statements = new Map<string, SqlParameters>();
  const connection: SqlConnection = {
    ...pack.connection,
    getAllAsync: async (sql, parameters) => {
      statements.set(sql, parameters);
      return [];
    },
    getFirstAsync: async (sql, parameters) => {
      statements.set(sql, parameters);
      return null;
    },
  };
  await runQuery({ ...pack, connection });

  const plans = await Promise.all(
    Array.from(statements, ([sql, parameters]) =>
      pack.connection.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters)
    )
  );
  const steps = plans.flat().map(({ detail }) => detail);
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH /));
  expect(steps.filter((step) => /^SCAN|AUTOMATIC/.test(step) && !ALLOWED_SCAN.test(step))).toEqual(
    []
  );
});
