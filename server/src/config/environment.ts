import { z } from "zod";

import { parseInput } from "../common/parse-input.js";
import { resolveUserPath } from "./resolve-user-path.js";

const unsignedIntegerSchema = z
  .string()
  .regex(/^\d+$/, "Expected an unsigned integer")
  .transform(Number);

const proxyListSchema = z
  .string()
  .transform((list) => list.split(",").map((proxy) => proxy.trim()))
  .pipe(
    z.array(
      z.union([
        z.enum(["loopback", "linklocal", "uniquelocal"]),
        z.ipv4(),
        z.ipv6(),
        z.cidrv4(),
        z.cidrv6(),
      ])
    )
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "Expected a postgres:// URL" }),
  PACK_DIRECTORY: z.string("Expected a directory path").min(1).transform(resolveUserPath),
  HOST: z.string().min(1).optional(),
  PORT: unsignedIntegerSchema.pipe(z.number().max(65_535)).default(3000),
  PACK_BASE_URL: z
    .url({ protocol: /^https?$/, error: "Expected an http:// or https:// URL" })
    .regex(/^[^?#]*$/, "Expected a URL with no query or fragment")
    .transform((url) => (url.endsWith("/") ? url : `${url}/`))
    .optional(),
  TRUST_PROXY: z
    .union(
      [unsignedIntegerSchema, proxyListSchema],
      "Expected a hop count, or comma-separated IP addresses and subnets"
    )
    .default(0),
});

export type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseInput(environmentSchema, variables, "environment");
}

export function parseDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  const schema = environmentSchema.pick({ DATABASE_URL: true });
  return parseInput(schema, variables, "environment").DATABASE_URL;
}
