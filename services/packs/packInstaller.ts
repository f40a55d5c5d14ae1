import { listUsedDictionaries, saveInstallStatus } from "../../database/user/dictInstalls";
import type { UserDatabase } from "../../database/user/userDatabase";
import { BUNDLED_DICT_ID, DICT_IDS, type DictId } from "../../domain/dictionary";
import { downloadPack, type Refusal } from "./downloadPack";
import { installBundledPack } from "./installBundledPack";
import type { InstallerContext, InstallerServices } from "./installerContext";
import { deletePack, removePack } from "./installPackFile";
import { loadCachedManifest, type ManifestOutcome, refreshManifest } from "./manifest";
import { createOperationRunner } from "./operationRunner";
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
  const { runOperation, cancelOperation } = createOperationRunner();

  function startDownload(dictId: DictId): Promise<Refusal | undefined> {
    return runOperation(dictId, (cancelSignal) => downloadPack(context, dictId, { cancelSignal }));
  }

  async function startDeletion(dictId: DictId): Promise<void> {
    if (dictId === BUNDLED_DICT_ID) {
      throw new Error(`The bundled pack dictId=${dictId} cannot be deleted`);
    }
    await cancelOperation(dictId);
    await runOperation(dictId, () => deletePack(context, dictId));
  }

  function reinstallPack(dictId: DictId): Promise<Refusal | undefined> {
    return runOperation(dictId, async (cancelSignal) => {
      if (dictId !== BUNDLED_DICT_ID) {
        return downloadPack(context, dictId, { cancelSignal, isReinstall: true });
      }
      await removePack(context, dictId);
      await installBundledPack(context);
      return undefined;
    });
  }

  async function restorePack(dictId: DictId): Promise<void> {
    // Read per dictionary: the user can cancel this one while an earlier one downloads.
    const usedDictionaries = await userDatabase.read(listUsedDictionaries);
    if (usedDictionaries.find((used) => used.dictId === dictId)?.status !== "restorePending") {
      return;
    }
    const { version, failure } = store.getInstall(dictId);
    if (dictId === BUNDLED_DICT_ID || version > 0) {
      await userDatabase.write((connection) => saveInstallStatus(connection, dictId, "installed"));
    } else if (failure !== "corrupted" && failure !== "unsupportedFormat") {
      // Those failures would cost a whole download at every network change.
      const refusal = await startDownload(dictId);
      // Nobody asked for this download, so its row has to say why it did not happen.
      if (refusal?.reason === "insufficientStorage") {
        store.dispatchEvent(dictId, { type: "failed", failure: "storage" });
      }
    }
  }

  await reconcilePacks(context);
  await loadCachedManifest(context);
  return {
    store,
    installBundledPack: () => runOperation(BUNDLED_DICT_ID, () => installBundledPack(context)),
    checkForUpdates: () => refreshManifest(context),
    downloadPack: startDownload,
    cancelDownload: (dictId) => void cancelOperation(dictId),
    deletePack: startDeletion,
    reinstallPack,
    restorePendingPacks: async () => {
      for (const dictId of DICT_IDS) {
        await restorePack(dictId);
      }
    },
  };
}
