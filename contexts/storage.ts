import { createContext } from "react";

import type { UserDatabase } from "../database/user/userDatabase";
import type { PackInstaller } from "../services/packs/packInstaller";
import { useRequiredContext } from "./useRequiredContext";

/** What the app opens at launch. */
export type AppStorage = { userDatabase: UserDatabase; installer: PackInstaller };

export const StorageContext = createContext<AppStorage | null>(null);

export function useStorage(): AppStorage {
  return useRequiredContext(StorageContext, "StorageContext");
}
