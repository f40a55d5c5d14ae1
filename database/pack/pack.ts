import type { DictId } from "../../domain/dictionary";
import type { PackDetails, PackMetadata } from "../../domain/packMetadata";
import { readUserVersion, type SqlConnection } from "../sqlConnection";
import { PACK_FORMAT_VERSION } from "./schema";

export type Pack = {
  connection: SqlConnection;
  metadata: PackMetadata;
  /** The DEFLATE preset dictionaries of `entries.body` and `quiz_items.body`. */
  entryDictionary: Uint8Array;
  quizDictionary: Uint8Array;
};

type MetadataRow = {
  dict_id: string;
  version: number;
  details: string;
  entry_dictionary: Uint8Array;
  quiz_dictionary: Uint8Array;
};

export class PackFormatError extends Error {}

/** Makes `connection` read-only and checks that it holds the pack of `dictId`, in a known format. */
export async function loadPack(connection: SqlConnection, dictId: DictId): Promise<Pack> {
  await connection.execAsync("PRAGMA query_only = ON");
  const formatVersion = await readUserVersion(connection);
  if (formatVersion !== PACK_FORMAT_VERSION) {
    throw new PackFormatError(
      `Unsupported pack format for dictId=${dictId}: expected ${PACK_FORMAT_VERSION}, received ${formatVersion}`
    );
  }
  const row = await connection.getFirstAsync<MetadataRow>("SELECT * FROM metadata", []);
  if (row?.dict_id !== dictId) {
    throw new Error(`Wrong pack: expected dictId=${dictId}, received dictId=${row?.dict_id}`);
  }
  const details: PackDetails = JSON.parse(row.details);
  return {
    connection,
    metadata: { dictId, version: row.version, ...details },
    entryDictionary: row.entry_dictionary,
    quizDictionary: row.quiz_dictionary,
  };
}
