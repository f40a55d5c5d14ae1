import { describe, expect, it } from "vitest";

import { parseEnvironment } from "../environment.js";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://db.example/palier",
  PACK_DIRECTORY: "/srv/packs",
};

describe("parseEnvironment", () => {
  it("defaults to port 3000 and no trusted proxy", () => {
    expect(parseEnvironment(REQUIRED_VARIABLES)).toEqual({
      ...REQUIRED_VARIABLES,
      PORT: 3000,
      TRUST_PROXY: 0,
    });
  });

  it.each([
    ["2", 2],
    ["loopback, 10.0.0.0/8,::1", ["loopback", "10.0.0.0/8", "::1"]],
  ])("parses TRUST_PROXY=%s", (TRUST_PROXY, expected) => {
    expect(parseEnvironment({ ...REQUIRED_VARIABLES, TRUST_PROXY }).TRUST_PROXY).toEqual(expected);
  });

  it.each([
    ["DATABASE_URL", undefined],
    ["DATABASE_URL", "mysql://db.example/palier"],
    ["PACK_DIRECTORY", undefined],
    ["PACK_DIRECTORY", ""],
    ["PORT", ""],
    ["PORT", "http"],
    ["PORT", "65536"],
    ["PACK_BASE_URL", "cdn.example/packs"],
    ["PACK_BASE_URL", "ftp://cdn.example"],
    ["PACK_BASE_URL", "https://cdn.example/packs?region=eu"],
    ["TRUST_PROXY", "true"],
  ])("rejects %s=%s and names the variable", (name, value) => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });
});
