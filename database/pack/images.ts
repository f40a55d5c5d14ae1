import type { Pack } from "./pack";

/** Returns the image as a base64 data URI, or null. */
export async function findImageUri(pack: Pack, name: string): Promise<string | null> {
  const row = await pack.connection.getFirstAsync<{ uri: string }>(
    "SELECT uri FROM images WHERE name = ?",
    [name]
  );
  return row?.uri ?? null;
}
