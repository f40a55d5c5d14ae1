const IGNORED_PATHS = ["<rootDir>/server/", "<rootDir>/content/.sources/", "<rootDir>/.cache/"];

/** Tests of screens and components (`.test.tsx`) run once per phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/**/*.test.tsx"],
    modulePathIgnorePatterns: IGNORED_PATHS,
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.ts"],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testMatch: ["**/__tests__/**/*.test.ts"],
      modulePathIgnorePatterns: IGNORED_PATHS,
      transform: { "\\.m?[jt]s$": "babel-jest" },
      // These packages ship ES modules only.
      transformIgnorePatterns: ["/node_modules/(?!d3-|internmap)"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
