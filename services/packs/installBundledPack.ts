import { BUNDLED_DICT_ID } from "../../domain/dictionary";
import type { InstallerContext } from "./installerContext";
import { installTemporaryFile } from "./installPackFile";
import { deletePackFiles, getTemporaryFileName } from "./packFiles";

async function copyBundledPack({ packStorage }: InstallerContext, fileName: string): Promise<void> {
  const { sizeBytes } = packStorage.bundledPack;
  const freeBytes = await packStorage.getFreeBytes();
  if (freeBytes < sizeBytes) {
    throw new Error(`The bundled pack needs sizeBytes=${sizeBytes}, but freeBytes=${freeBytes}`);
  }
  await packStorage.copyBundledPack(fileName);
  const copiedBytes = await packStorage.getFileSize(fileName);
  if (copiedBytes !== sizeBytes) {
    throw new Error(
      `Incomplete copy of the bundled pack: expected ${sizeBytes} bytes, received ${copiedBytes}`
    );
  }
}

/** Installs the pack shipped in the app, unless the same or a newer version is in use. */
export async function installBundledPack(context: InstallerContext): Promise<void> {
  const { packStorage, store } = context;
  const packVersion = {
    dictId: BUNDLED_DICT_ID,
    version: packStorage.bundledPack.version,
  } as const;
  if (store.getInstall(BUNDLED_DICT_ID).version >= packVersion.version) {
    return;
  }
  const fileName = getTemporaryFileName(packVersion);
  store.dispatchEvent(BUNDLED_DICT_ID, { type: "downloadProgressed", progress: 0 });
  try {
    // An interrupted copy leaves a partial file, possibly under the version of an older app.
    await deletePackFiles(
      packStorage,
      BUNDLED_DICT_ID,
      ({ isTemporary, version }) => isTemporary && version <= packVersion.version
    );
    await copyBundledPack(context, fileName);
    await installTemporaryFile(context, packVersion);
  } catch {
    store.dispatchEvent(BUNDLED_DICT_ID, { type: "failed", failure: "storage" });
    await packStorage.deleteFile(fileName);
  }
}
