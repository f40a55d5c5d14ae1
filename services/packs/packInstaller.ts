import { listUsedDictionaries, saveInstallStatus } from "../../database/user/dictInstalls";
import type { UserDatabase } from "../../database/user/userDatabase";
import { BUNDLED_DICT_ID, type DictId } from "../../domain/dictionary";
import { downloadPack, type Refusal } from "./downloadPack";
import { installBundledPack } from "./installBundledPack";
import type { InstallerContext, InstallerServices } from "./installerContext";
import { removePack } from "./installPackFile";
import { loadCachedManifest, type ManifestOutcome, refreshManifest } from "./manifest";
import { createPackStore, type PackStore } from "./packStore";
import { reconcilePacks } from "./reconcilePacks";

export type PackInstaller = {
  store: PackStore;
  installBundledPack: () => Promise<void>;
  checkForUpdates: () => Promise<ManifestOutcome>;
  /** Downloads, updates or retries. */
  downloadPack: (dictId: DictId) => Promise<Refusal | undefined>;
  cancelDownload: (dictId: DictId) => void;
  deletePack: (dictId: DictId) => Promise<void>;
  /** Replaces a pack that can no longer be read. */
  reinstallPack: (dictId: DictId) => Promise<Refusal | undefined>;
  /** Downloads the dictionaries that a first launch or a backup import has scheduled. */
  restorePendingPacks: () => Promise<void>;
};

/** Opens the installed packs and returns their installer. It makes no network call by itself. */
export async function createPackInstaller(
  services: InstallerServices,
  userDatabase: UserDatabase
): Promise<PackInstaller> {
  const store = createPackStore();
  const context: InstallerContext = { ...services, userDatabase, store };
  const activeDownloads = new Map<DictId, AbortController>();

  async function startDownload(dictId: DictId): Promise<Refusal | undefined> {
    if (activeDownloads.has(dictId) || store.getInstall(dictId).state === "downloading") {
      return undefined;
    }
    const controller = new AbortController();
    activeDownloads.set(dictId, controller);
    try {
      return await downloadPack(context, dictId, controller.signal);
    } finally {
      activeDownloads.delete(dictId);
    }
  }

  async function deletePack(dictId: DictId): Promise<void> {
    // The files go first: on a full disk, the status cannot be written until they have.
    await removePack(context, dictId);
    await userDatabase.write((connection) => saveInstallStatus(connection, dictId, "deleted"));
  }

  async function reinstallPack(dictId: DictId): Promise<Refusal | undefined> {
    await removePack(context, dictId);
    if (dictId !== BUNDLED_DICT_ID) {
      return startDownload(dictId);
    }
    await installBundledPack(context);
    return undefined;
  }

  async function restorePendingPacks(): Promise<void> {
    const usedDictionaries = await userDatabase.read(listUsedDictionaries);
    for (const { dictId } of usedDictionaries.filter(({ status }) => status === "restorePending")) {
      if (dictId === BUNDLED_DICT_ID || store.getPacks()[dictId]) {
        await userDatabase.write((connection) =>
          saveInstallStatus(connection, dictId, "installed")
        );
      } else {
        await startDownload(dictId);
      }
    }
  }

  await reconcilePacks(context);
  await loadCachedManifest(context);
  return {
    store,
    installBundledPack: () => installBundledPack(context),
    checkForUpdates: () => refreshManifest(context),
    downloadPack: startDownload,
    cancelDownload: (dictId) => activeDownloads.get(dictId)?.abort(),
    deletePack,
    reinstallPack,
    restorePendingPacks,
  };
}
