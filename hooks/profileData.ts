import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useProfile } from "../contexts/profile";
import { useServices } from "../contexts/services";
import { useStorage } from "../contexts/storage";
import { useShowToast } from "../contexts/toast";
import { useToday } from "../contexts/today";
import type { ProfileScope } from "../database/user/profileScope";
import { recordAction } from "../database/user/recordAction";
import type { Badge } from "../domain/badges";

type ProfileTask<Result> = (scope: ProfileScope) => Promise<Result>;

type ProfileDatabase = {
  read: <Result>(task: ProfileTask<Result>) => Promise<Result>;
  write: <Result>(task: ProfileTask<Result>) => Promise<Result>;
};

type ProfileMutationOptions<Variables, Result> = {
  write: (scope: ProfileScope, variables: Variables) => Promise<Result>;
  /** An action also counts toward the streak and can earn badges, in the same transaction. */
  isAction?: boolean;
  onSuccess?: (result: Result, variables: Variables) => void;
};

export type Mutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;

/** Returns the user database, restricted to the records of the active profile. */
export function useProfileDatabase(): ProfileDatabase {
  const { userDatabase } = useStorage();
  const { getNow } = useServices();
  const profileId = useProfile().id;
  return {
    read: (task) =>
      userDatabase.read((connection) => task({ connection, profileId, now: getNow() })),
    write: (task) =>
      userDatabase.write((connection) => task({ connection, profileId, now: getNow() })),
  };
}

/** Reads records of the active profile, again after each of its writes and when the date changes. */
export function useProfileQuery<Result>(
  key: QueryKey,
  read: ProfileTask<Result>,
  options?: Pick<UseQueryOptions<Result>, "placeholderData">
): UseQueryResult<Result> {
  const database = useProfileDatabase();
  return useQuery({
    queryKey: ["profile", useProfile().id, useToday(), ...key],
    queryFn: () => database.read(read),
    ...options,
  });
}

function useCelebrateBadges(): (badges: Badge[]) => void {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  return (badges) => {
    if (badges.length > 0) {
      const names = badges
        .map(({ metric, threshold }) => t(`badges.names.${metric}`, { threshold }))
        .join(", ");
      playHaptic("success");
      showToast({
        kind: "celebration",
        icon: "badge",
        message: t("badges.celebration", { names, count: badges.length }),
      });
    }
  };
}

export function useProfileMutation<Variables = void, Result = void>({
  write,
  isAction = false,
  onSuccess,
}: ProfileMutationOptions<Variables, Result>): Mutation<Variables, Result> {
  const database = useProfileDatabase();
  const queryClient = useQueryClient();
  const profileId = useProfile().id;
  const celebrateBadges = useCelebrateBadges();
  return useMutation({
    mutationFn: async (variables) => {
      const { result, badges } = await database.write(async (scope) => ({
        result: await write(scope, variables),
        badges: isAction ? await recordAction(scope) : [],
      }));
      celebrateBadges(badges);
      // Invalidation alone would keep a first read that started before this write.
      const filters = { queryKey: ["profile", profileId] };
      await queryClient.cancelQueries(filters);
      void queryClient.invalidateQueries(filters);
      return result;
    },
    onSuccess,
  });
}
