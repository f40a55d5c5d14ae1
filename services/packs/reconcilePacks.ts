import {
  type InstallStatus,
  listUsedDictionaries,
  saveInstallStatus,
} from "../../database/user/dictInstalls";
import { DICT_IDS, type DictId } from "../../domain/dictionary";
import type { InstallerContext } from "./installerContext";
import { activatePack } from "./installPackFile";
import { listPackFiles } from "./packFiles";

/** System backups leave out the pack directory, so this file is missing after a restore. */
const LAUNCH_MARKER_FILE_NAME = "launched";

async function scheduleRestoreOnFirstLaunch({
  packStorage,
  userDatabase,
}: InstallerContext): Promise<void> {
  const fileNames = await packStorage.listFiles();
  if (fileNames.includes(LAUNCH_MARKER_FILE_NAME)) {
    return;
  }
  await userDatabase.write(async (connection) => {
    for (const { dictId } of await listUsedDictionaries(connection)) {
      await saveInstallStatus(connection, dictId, "restorePending");
    }
  });
  await packStorage.createEmptyFile(LAUNCH_MARKER_FILE_NAME);
}

/** Puts the newest readable pack in use, and deletes the unreadable ones before it. */
async function activateNewestPack(context: InstallerContext, dictId: DictId): Promise<boolean> {
  const files = await listPackFiles(context.packStorage, dictId);
  for (const { fileName, version } of files.filter(({ isTemporary }) => !isTemporary)) {
    try {
      await activatePack(context, { dictId, version });
      return true;
    } catch {
      await context.packStorage.deleteFile(fileName);
    }
  }
  return false;
}

async function reconcileDictionary(
  context: InstallerContext,
  dictId: DictId,
  status: InstallStatus | undefined
): Promise<void> {
  const { packStorage, store } = context;
  const isInstalled = await activateNewestPack(context, dictId);
  if (!isInstalled && status) {
    store.dispatchEvent(dictId, { type: "removed" });
  }
  const files = await listPackFiles(packStorage, dictId);
  if (files.some(({ isTemporary }) => isTemporary)) {
    store.dispatchEvent(dictId, { type: "failed", failure: "interrupted" });
  } else if (!isInstalled && status === "installed") {
    store.dispatchEvent(dictId, { type: "failed", failure: "damaged" });
  }
}

/** Derives the install states from the pack directory, whichever step the last run stopped at. */
export async function reconcilePacks(context: InstallerContext): Promise<void> {
  await scheduleRestoreOnFirstLaunch(context);
  const usedDictionaries = await context.userDatabase.read(listUsedDictionaries);
  for (const dictId of DICT_IDS) {
    const status = usedDictionaries.find((used) => used.dictId === dictId)?.status;
    await reconcileDictionary(context, dictId, status);
  }
}
