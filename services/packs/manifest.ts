import type { ManifestEntry } from "../../domain/dictInstall";
import { DICT_IDS } from "../../domain/dictionary";
import { parseManifest } from "../api/fetchManifest";
import { ServerError } from "../api/packApi";
import type { InstallerContext } from "./installerContext";
import { runWithTimeout } from "./timeout";

const MANIFEST_TIMEOUT_MS = 15_000;
const MANIFEST_STORAGE_KEY = "manifest";

export type ManifestOutcome = "received" | "offline" | "serverError";

function applyManifest({ store }: InstallerContext, manifest: ManifestEntry[]): void {
  for (const dictId of DICT_IDS) {
    const release = manifest.find((entry) => entry.dictId === dictId);
    store.dispatchEvent(dictId, { type: "manifestReceived", release });
  }
}

/** Applies the last manifest received, so that sizes show offline. */
export async function loadCachedManifest(context: InstallerContext): Promise<void> {
  const text = await context.keyValueStorage.getItem(MANIFEST_STORAGE_KEY);
  applyManifest(context, parseManifest(text ?? "") ?? []);
}

export async function refreshManifest(
  context: InstallerContext,
  cancelSignal?: AbortSignal
): Promise<ManifestOutcome> {
  if (!(await context.network.isOnline())) {
    return "offline";
  }
  let manifest: ManifestEntry[];
  try {
    manifest = await runWithTimeout(
      MANIFEST_TIMEOUT_MS,
      (signal) => context.packApi.fetchManifest(signal),
      cancelSignal
    );
  } catch (error) {
    return error instanceof ServerError ? "serverError" : "offline";
  }
  applyManifest(context, manifest);
  // The cache is optional: a full disk must end in a refusal that shows the needed size.
  await Promise.allSettled([
    context.keyValueStorage.setItem(MANIFEST_STORAGE_KEY, JSON.stringify(manifest)),
  ]);
  return "received";
}
