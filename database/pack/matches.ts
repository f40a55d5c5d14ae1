import { groupBy } from "../../domain/collections";
import { listMorphs, removeLengthMarks, selectInflections } from "../../domain/formAnalyses";
import type { Level } from "../../domain/level";
import { SEARCH_RULES } from "../../domain/search/searchRules";
import type { AliasKind, SearchMatch, SearchRules } from "../../domain/search/types";
import {
  createEntryReference,
  getVisibilityParameters,
  IS_VISIBLE,
  REFERENCE_COLUMNS,
  type ReferenceRow,
} from "./entryRows";
import type { Pack } from "./pack";
import { MAX_SEARCH_RESULTS } from "./schema";

type MatchRow = ReferenceRow & { is_prefix: number };
type FormRow = MatchRow & { form: string; morph: string };
type AliasRow = MatchRow & { kind: AliasKind; text: string };

/** Sorts after every other character, so `key < prefix + MAX_CHARACTER` ends a prefix range. */
const MAX_CHARACTER = "\u{10FFFF}";

/** Shorter queries match an alias only as a whole. */
const MIN_ALIAS_PREFIX_LENGTH = 3;

// A prefix with a wide key range has its best ranks in `prefixes`, and that range is made empty.
const HEADWORD_SQL = `
  SELECT ${REFERENCE_COLUMNS}, 0 AS is_prefix
  FROM search_keys CROSS JOIN entries USING (rank)
  WHERE key = $key AND ${IS_VISIBLE}
  UNION ALL
  SELECT * FROM (
    SELECT ${REFERENCE_COLUMNS}, 1 FROM entries
    WHERE ${IS_VISIBLE} AND rank IN (
      SELECT rank FROM prefixes WHERE key = $key
      UNION ALL
      SELECT rank FROM search_keys
      WHERE key > $key
        AND key < iif(EXISTS (SELECT 1 FROM prefixes WHERE key = $key), $key, $endKey)
    )
    ORDER BY rank LIMIT ${MAX_SEARCH_RESULTS}
  )`;

// A form is stored as a stem and an ending, so each split of the key is tried.
const FORM_SQL = `
  WITH RECURSIVE splits (stem_length) AS (
    SELECT 0 UNION ALL SELECT stem_length + 1 FROM splits WHERE stem_length < length($key)
  )
  SELECT ${REFERENCE_COLUMNS}, 0 AS is_prefix, stem || ending AS form, morph
  FROM splits
  CROSS JOIN stems ON stems.key = substr($key, 1, stem_length)
  CROSS JOIN endings
    ON endings.paradigm_id = stems.paradigm_id AND endings.key = substr($key, stem_length + 1)
  CROSS JOIN morphs ON morphs.id = morph_id
  CROSS JOIN entries ON entries.rank = stems.rank
  WHERE ${IS_VISIBLE}`;

const ALIAS_SQL = `
  SELECT ${REFERENCE_COLUMNS}, key > $key AS is_prefix, kind, text
  FROM aliases CROSS JOIN entries USING (rank)
  WHERE key BETWEEN $key AND $endKey AND ${IS_VISIBLE}
  ORDER BY is_prefix, rank LIMIT ${MAX_SEARCH_RESULTS}`;

function createMatch(row: MatchRow, query: string): SearchMatch {
  const { entryId, headword, summary } = createEntryReference(row);
  return {
    entryId,
    headword,
    summary,
    rank: row.rank,
    isRare: row.is_rare === 1,
    isPrefixMatch: row.is_prefix === 1,
    query,
  };
}

/** Merges the analyses of one entry. */
function createFormMatch(
  rows: [FormRow, ...FormRow[]],
  query: string,
  rules: SearchRules
): SearchMatch {
  const inflections = selectInflections(query, rows, rules);
  const form = removeLengthMarks((inflections[0] ?? rows[0]).form);
  return { ...createMatch(rows[0], query), formOf: { form, morphs: listMorphs(inflections) } };
}

/** Lists the entries whose headword, inflected form or alias matches `query`, unsorted. */
export async function listMatches(
  pack: Pack,
  query: string,
  profileLevel: Level
): Promise<SearchMatch[]> {
  const rules = SEARCH_RULES[pack.metadata.dictId];
  const key = rules.normalize(query);
  if (key === "") {
    return [];
  }
  const parameters = { $key: key, ...getVisibilityParameters(profileLevel) };
  const endKey = key + MAX_CHARACTER;
  const aliasEndKey = key.length < MIN_ALIAS_PREFIX_LENGTH ? key : endKey;
  const [headwordRows, formRows, aliasRows] = await Promise.all([
    pack.connection.getAllAsync<MatchRow>(HEADWORD_SQL, { ...parameters, $endKey: endKey }),
    pack.connection.getAllAsync<FormRow>(FORM_SQL, parameters),
    pack.connection.getAllAsync<AliasRow>(ALIAS_SQL, { ...parameters, $endKey: aliasEndKey }),
  ]);
  return [
    ...headwordRows.map((row) => createMatch(row, query)),
    ...Array.from(groupBy(formRows, (row) => row.rank).values(), (rows) =>
      createFormMatch(rows, query, rules)
    ),
    ...aliasRows.map((row) => ({
      ...createMatch(row, query),
      alias: { kind: row.kind, text: row.text },
    })),
  ];
}
