import path from "node:path";

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache");

/** The tests have their own base packs, so that they never replace a full build. */
export const TEST_PACK_DIRECTORY = path.join(CACHE_DIRECTORY, "test-packs");
