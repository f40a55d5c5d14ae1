import {
  type QueryKey,
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { useProfile } from "../contexts/profile";
import { useStorage } from "../contexts/storage";
import type { Pack } from "../database/pack/pack";
import type { DictId } from "../domain/dictionary";
import type { Level } from "../domain/level";

export function useInstalledPacks(): Partial<Record<DictId, Pack>> {
  const { store } = useStorage().installer;
  return useSyncExternalStore(store.subscribe, store.getPacks);
}

/** The profile's level is part of the key, because it decides what content is visible. */
export function usePackQuery<Result>(
  dictId: DictId,
  key: QueryKey,
  read: (pack: Pack, profileLevel: Level) => Promise<Result>,
  options?: Pick<UseQueryOptions<Result>, "placeholderData" | "enabled">
): UseQueryResult<Result> {
  const pack = useInstalledPacks()[dictId];
  const { level } = useProfile();
  return useQuery({
    queryKey: ["pack", dictId, pack?.metadata.version, level, ...key],
    queryFn: pack ? () => read(pack, level) : skipToken,
    ...options,
  });
}
