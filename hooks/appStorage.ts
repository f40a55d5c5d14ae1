import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "../contexts/services";
import type { AppStorage } from "../contexts/storage";
import { createUserDatabase } from "../database/user/userDatabase";
import { createPackInstaller } from "../services/packs/packInstaller";

/** Opens the user database and the installed packs. */
export function useOpenStorage(): UseQueryResult<AppStorage> {
  const services = useServices();
  return useQuery({
    queryKey: ["storage"],
    queryFn: async () => {
      const userDatabase = await createUserDatabase(await services.openUserDatabase());
      return { userDatabase, installer: await createPackInstaller(services, userDatabase) };
    },
  });
}
