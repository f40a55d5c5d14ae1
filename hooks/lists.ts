import type { UseQueryResult } from "@tanstack/react-query";

import { type ListEntry, readList } from "../database/pack/lists";
import type { DictId } from "../domain/dictionary";
import { usePackQuery } from "./packData";

export function useEntryList(dictId: DictId, listId: string): UseQueryResult<ListEntry[]> {
  return usePackQuery(dictId, ["list", listId], (pack, level) => readList(pack, listId, level));
}
