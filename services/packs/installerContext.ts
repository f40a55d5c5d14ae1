import type { UserDatabase } from "../../database/user/userDatabase";
import type { InstallFailure } from "../../domain/dictInstall";
import type { AppServices } from "../appServices";
import type { PackStore } from "./packStore";

export type InstallerServices = Pick<
  AppServices,
  "packStorage" | "packApi" | "network" | "keyValueStorage"
>;

export type InstallerContext = InstallerServices & { userDatabase: UserDatabase; store: PackStore };

export class InstallError extends Error {
  constructor(
    readonly failure: InstallFailure,
    cause: unknown
  ) {
    super(`Install failed with failure=${failure}: ${String(cause)}`, { cause });
  }
}
