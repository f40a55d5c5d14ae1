import {
  addFavourite,
  deleteFavourite,
  type Favourite,
  findFavourite,
  insertFavourite,
} from "../database/user/favourites";
import { type Mutation, useProfileMutation, useProfileQuery } from "./profileData";
import { useUndoableRemoval } from "./undoableRemoval";

export function useIsFavourite(entryId: string): boolean {
  return Boolean(
    useProfileQuery(["favourite", entryId], (scope) => findFavourite(scope, entryId)).data
  );
}

export function useAddFavourite(): Mutation<string> {
  return useProfileMutation({ write: addFavourite, isAction: true });
}

export function useRemoveFavourite(): Mutation<string, Favourite | null> {
  return useUndoableRemoval({
    messageKey: "words.removedFromFavourites",
    findRecord: findFavourite,
    deleteRecord: deleteFavourite,
    insertRecord: insertFavourite,
  });
}
