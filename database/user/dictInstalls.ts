import type { DictId } from "../../domain/dictionary";
import type { SqlConnection } from "../sqlConnection";

/** What the user last asked for. The pack directory tells what is really installed. */
export type InstallStatus = "installed" | "deleted" | "restorePending";

export type UsedDictionary = { dictId: DictId; status: InstallStatus };

export function listUsedDictionaries(connection: SqlConnection): Promise<UsedDictionary[]> {
  return connection.getAllAsync(
    "SELECT dict_id AS dictId, status FROM dict_installs ORDER BY dict_id",
    []
  );
}

export async function saveInstallStatus(
  connection: SqlConnection,
  dictId: DictId,
  status: InstallStatus
): Promise<void> {
  await connection.runAsync(
    "INSERT OR REPLACE INTO dict_installs (dict_id, status) VALUES (?, ?)",
    [dictId, status]
  );
}
