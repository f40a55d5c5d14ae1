import type { DictId } from "./dictionary";
import type { PackDescriptor } from "./packMetadata";

export type ManifestEntry = PackDescriptor & { url: string };

export type InstallState =
  | "notInstalled"
  | "downloading"
  | "installed"
  | "updateAvailable"
  | "failed";

/** Why a download did not start. The state does not change. */
export type InstallRefusal = "offline" | "insufficientStorage" | "tooLarge" | "notPublished";

/** Why the state is `failed`. */
export type InstallFailure =
  | "server"
  | "interrupted"
  | "corrupted"
  | "unsupportedFormat"
  | "storage"
  | "damaged";

export type DictInstall = {
  dictId: DictId;
  state: InstallState;
  /** The version and size of the installed pack, or 0 when there is none. */
  version: number;
  sizeBytes: number;
  /** From 0 to 1. */
  progress: number;
  everUsed: boolean;
  /** The newest published version that the app knows of. */
  release?: ManifestEntry;
  failure?: InstallFailure;
};

export type InstallEvent =
  | { type: "manifestReceived"; release: ManifestEntry | undefined }
  | { type: "downloadProgressed"; progress: number }
  | { type: "downloadCancelled" }
  | { type: "failed"; failure: InstallFailure }
  | { type: "installed"; version: number; sizeBytes: number }
  | { type: "removed" };

export function createDictInstall(dictId: DictId): DictInstall {
  return { dictId, state: "notInstalled", version: 0, sizeBytes: 0, progress: 0, everUsed: false };
}

export function hasUpdate({ version, release }: DictInstall): boolean {
  return version > 0 && release !== undefined && release.version > version;
}

function getIdleState(install: DictInstall): InstallState {
  if (install.version === 0) {
    return "notInstalled";
  }
  return hasUpdate(install) ? "updateAvailable" : "installed";
}

function enterIdleState(install: DictInstall): DictInstall {
  return { ...install, state: getIdleState(install), progress: 0, failure: undefined };
}

/** The transitions of the installer. An installed pack stays usable in every state. */
export function applyInstallEvent(install: DictInstall, event: InstallEvent): DictInstall {
  switch (event.type) {
    case "manifestReceived": {
      const nextInstall = { ...install, release: event.release };
      const isIdle = install.state !== "downloading" && install.state !== "failed";
      return isIdle ? enterIdleState(nextInstall) : nextInstall;
    }
    case "downloadProgressed":
      return { ...install, state: "downloading", progress: event.progress, failure: undefined };
    case "downloadCancelled":
      return enterIdleState(install);
    case "failed":
      return { ...install, state: "failed", progress: 0, failure: event.failure };
    case "installed":
      return enterIdleState({
        ...install,
        version: event.version,
        sizeBytes: event.sizeBytes,
        everUsed: true,
      });
    case "removed":
      return enterIdleState({ ...install, version: 0, sizeBytes: 0, everUsed: true });
  }
}
