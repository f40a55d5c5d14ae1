import createClient from "openapi-fetch";
import { z } from "zod";

import type { ManifestEntry } from "../../domain/dictInstall";
import { isDictId } from "../../domain/dictionary";
import { ServerError } from "./packApi";
import type { components, paths } from "./schema";

const releaseSchema: z.ZodType<Omit<components["schemas"]["ManifestEntry"], "dictId">> = z.object({
  version: z.int().positive(),
  sizeBytes: z.int().positive(),
  url: z.string().regex(/^https?:\/\/\S+$/),
  sha256: z.hash("sha256").toLowerCase(),
});

const dictIdsSchema = z.array(z.looseObject({ dictId: z.string() }));

/** Returns undefined when `text` is malformed. Leaves out the dictIds that the app does not know. */
export function parseManifest(text: string): ManifestEntry[] | undefined {
  try {
    // An entry for a later version of the app can have another shape, so it is not validated.
    return dictIdsSchema
      .parse(JSON.parse(text))
      .flatMap(({ dictId, ...release }) =>
        isDictId(dictId) ? [{ dictId, ...releaseSchema.parse(release) }] : []
      );
  } catch {
    return undefined;
  }
}

export async function fetchManifest(
  serverUrl: string,
  signal: AbortSignal
): Promise<ManifestEntry[]> {
  const client = createClient<paths>({ baseUrl: serverUrl });
  const { data = "", response } = await client.GET("/manifest", { signal, parseAs: "text" });
  if (!response.ok) {
    throw new ServerError(`GET /manifest returned status=${response.status}`);
  }
  const manifest = parseManifest(data);
  if (!manifest) {
    throw new ServerError("GET /manifest returned a malformed body");
  }
  const cleartextEntry = manifest.find(({ url }) => url.startsWith("http:"));
  if (cleartextEntry && serverUrl.startsWith("https:")) {
    throw new ServerError(`Expected an HTTPS pack URL, received url=${cleartextEntry.url}`);
  }
  return manifest;
}
