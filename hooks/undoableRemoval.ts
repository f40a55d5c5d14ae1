import { useTranslation } from "react-i18next";

import { useShowToast } from "../contexts/toast";
import type { ProfileScope } from "../database/user/profileScope";
import { parseEntryId } from "../domain/entryId";
import { type Mutation, useProfileMutation } from "./profileData";

type Removal<Saved> = {
  messageKey: "words.removedFromFavourites" | "words.removedFromReview";
  findRecord: (scope: ProfileScope, entryId: string) => Promise<Saved | null>;
  deleteRecord: (scope: ProfileScope, entryId: string) => Promise<void>;
  insertRecord: (scope: ProfileScope, record: Saved) => Promise<unknown>;
};

/** Deletes the record of an entry, and offers to put it back exactly as it was. */
export function useUndoableRemoval<Saved>(removal: Removal<Saved>): Mutation<string, Saved | null> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoreRecord = useProfileMutation({ write: removal.insertRecord });
  return useProfileMutation<string, Saved | null>({
    write: async (scope, entryId) => {
      const record = await removal.findRecord(scope, entryId);
      await removal.deleteRecord(scope, entryId);
      return record;
    },
    onSuccess: (record, entryId) => {
      if (record) {
        const message = t(removal.messageKey, { headword: parseEntryId(entryId).headword });
        showToast({ message, onUndo: () => restoreRecord.mutate(record) });
      }
    },
  });
}
