import { addSeconds } from "date-fns/addSeconds";

import { clearRecentSearches, listRecentSearches, saveRecentSearch } from "../recentSearches";
import { createTestProfile } from "./testDatabase";

async function saveSearches(entryIds: string[]) {
  const { scope } = await createTestProfile();
  for (const [index, entryId] of entryIds.entries()) {
    await saveRecentSearch({ ...scope, now: addSeconds(scope.now, index) }, entryId);
  }
  return scope;
}

it("keeps the ten newest searches, the newest first", async () => {
  const entryIds = Array.from({ length: 12 }, (_, index) => `french:mot ${index}`);
  expect(await listRecentSearches(await saveSearches(entryIds), "french")).toEqual(
    entryIds.slice(2).reverse()
  );
});

it("moves a repeated search to the top", async () => {
  const scope = await saveSearches(["french:b", "french:a", "french:b"]);
  expect(await listRecentSearches(scope, "french")).toEqual(["french:b", "french:a"]);
});

it("clears one dictionary only", async () => {
  const scope = await saveSearches(["french:a", "latin:rosa"]);
  await clearRecentSearches(scope, "french");
  expect(await listRecentSearches(scope, "french")).toEqual([]);
  expect(await listRecentSearches(scope, "latin")).toEqual(["latin:rosa"]);
});
