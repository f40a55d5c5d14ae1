import type { PropsWithChildren, ReactNode } from "react";

import { StorageContext } from "../../contexts/storage";
import { useOpenStorage } from "../../hooks/appStorage";
import { useLanguageSetting } from "../../hooks/language";
import { StartupStatus } from "./StartupStatus";

export function StorageProvider({ children }: PropsWithChildren): ReactNode {
  const storageQuery = useOpenStorage();
  const languageQuery = useLanguageSetting();
  if (!storageQuery.data || languageQuery.isPending) {
    return <StartupStatus query={storageQuery} />;
  }
  return <StorageContext value={storageQuery.data}>{children}</StorageContext>;
}
