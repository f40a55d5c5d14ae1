import type { Pack } from "../../database/pack/pack";
import {
  applyInstallEvent,
  createDictInstall,
  type DictInstall,
  type InstallEvent,
} from "../../domain/dictInstall";
import type { DictId } from "../../domain/dictionary";

/** The observable state of the installer. A getter returns the same object until it changes. */
export type PackStore = {
  getInstall: (dictId: DictId) => DictInstall;
  getPacks: () => Partial<Record<DictId, Pack>>;
  subscribe: (listener: () => void) => () => void;
  dispatchEvent: (dictId: DictId, event: InstallEvent) => void;
  /** Closes the pack that was in use. */
  replacePack: (dictId: DictId, pack: Pack | undefined) => Promise<void>;
};

export function createPackStore(): PackStore {
  const listeners = new Set<() => void>();
  const installs: Partial<Record<DictId, DictInstall>> = {};
  let packs: Partial<Record<DictId, Pack>> = {};

  function getInstall(dictId: DictId): DictInstall {
    installs[dictId] ??= createDictInstall(dictId);
    return installs[dictId];
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    getInstall,
    getPacks: () => packs,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dispatchEvent: (dictId, event) => {
      installs[dictId] = applyInstallEvent(getInstall(dictId), event);
      notifyListeners();
    },
    replacePack: async (dictId, pack) => {
      const previousPack = packs[dictId];
      packs = { ...packs, [dictId]: pack };
      notifyListeners();
      await previousPack?.connection.closeAsync();
    },
  };
}
