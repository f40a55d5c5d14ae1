import type { QuizPool } from "../../domain/packMetadata";
import type { QuizItem, QuizItemBody } from "../../domain/quizItem";
import { type CompressedBody, createBlockSql, inflateBody } from "./bodies";
import type { Pack } from "./pack";

/** A quiz item whose body is still compressed, so that reading a candidate costs little. */
export type StoredQuizItem = Omit<QuizItem, keyof QuizItemBody> & { body: CompressedBody };

type QuizItemRow = CompressedBody & { position: number; entry_id: string; variant: string };

const BLOCK_SQL = createBlockSql("quiz_items", "position");

function getQuizPool(pack: Pack, position: number): QuizPool {
  const pool = pack.metadata.quizPools.findLast(({ firstPosition }) => firstPosition <= position);
  if (!pool) {
    throw new Error(`No quiz pool holds position=${position} in dictId=${pack.metadata.dictId}`);
  }
  return pool;
}

/** Reads the items at `positions`, in that order. */
export async function listStoredQuizItems(
  pack: Pack,
  positions: number[]
): Promise<StoredQuizItem[]> {
  const rows = await pack.connection.getAllAsync<QuizItemRow>(
    `SELECT quiz_items.position, entries.id AS entry_id, quiz_items.variant, ${BLOCK_SQL.columns}
     FROM json_each(?) AS requested
     CROSS JOIN quiz_items ON quiz_items.position = requested.value
     CROSS JOIN entries USING (rank)
     ${BLOCK_SQL.join}
     ORDER BY requested.key`,
    [JSON.stringify(positions)]
  );
  return rows.map((row) => {
    const { type, minLevel } = getQuizPool(pack, row.position);
    return {
      id: `${row.entry_id}/${type}/${row.variant}`,
      dictId: pack.metadata.dictId,
      type,
      minLevel,
      entryId: row.entry_id,
      body: row,
    };
  });
}

export function decodeQuizItem(pack: Pack, { body, ...fields }: StoredQuizItem): QuizItem {
  return { ...fields, ...inflateBody<QuizItemBody>(body, pack.quizDictionary) };
}
