import type { Level } from "../../domain/level";
import { listEdits } from "../../domain/search/listEdits";
import { SEARCH_RULES } from "../../domain/search/searchRules";
import type { EntryReference } from "../../domain/search/types";
import {
  createEntryReference,
  getVisibilityParameters,
  IS_VISIBLE,
  REFERENCE_COLUMNS,
  type ReferenceRow,
} from "./entryRows";
import type { Pack } from "./pack";

const MAX_SUGGESTIONS = 6;

/** Anything else is not a misspelt word: every short key is one edit from dozens of entries. */
const CORRECTABLE_KEY = /^(?=.*\p{L}{2}).{3,40}$/u;

// A word that is both one edit away and a homophone of the query comes first.
const SUGGESTION_SQL = `
  SELECT ${REFERENCE_COLUMNS}
  FROM (
    SELECT rank, sum(DISTINCT weight) AS score FROM (
      SELECT rank, 2 AS weight
      FROM json_each($edits) AS edits CROSS JOIN search_keys ON search_keys.key = edits.value
      UNION ALL
      SELECT rank, 1 FROM phonetic_keys WHERE key = $phoneticKey
    ) GROUP BY rank
  ) CROSS JOIN entries USING (rank)
  WHERE ${IS_VISIBLE}
  ORDER BY is_rare, score DESC, rank LIMIT ${MAX_SUGGESTIONS}`;

/** Lists the headwords at one edit from `query`, and those that sound like it. */
export async function listSuggestions(
  pack: Pack,
  query: string,
  profileLevel: Level
): Promise<EntryReference[]> {
  const rules = SEARCH_RULES[pack.metadata.dictId];
  const key = rules.normalize(query);
  if (!CORRECTABLE_KEY.test(key)) {
    return [];
  }
  const rows = await pack.connection.getAllAsync<ReferenceRow>(SUGGESTION_SQL, {
    $edits: JSON.stringify(listEdits(key, rules.alphabet)),
    $phoneticKey: rules.createPhoneticKey(key),
    ...getVisibilityParameters(profileLevel),
  });
  return rows.map(createEntryReference);
}
