/** Stored in `PRAGMA user_version`. The app opens packs of this format only. */
export const PACK_FORMAT_VERSION = 1;

export const MAX_SEARCH_RESULTS = 20;

/** Separates the JSON bodies of a compressed block. JSON escapes every line break of its own. */
export const BODY_SEPARATOR = "\n";

/** docs/pack-format.md describes each table. */
export const PACK_SCHEMA = `
  CREATE TABLE metadata (
    dict_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    details TEXT NOT NULL,
    entry_dictionary BLOB NOT NULL,
    quiz_dictionary BLOB NOT NULL
  );

  CREATE TABLE entries (
    rank INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    is_rare INTEGER NOT NULL,
    is_restricted INTEGER NOT NULL,
    summary TEXT,
    body BLOB
  );

  CREATE TABLE search_keys (
    key TEXT NOT NULL,
    rank INTEGER NOT NULL,
    PRIMARY KEY (key, rank)
  ) WITHOUT ROWID;

  CREATE TABLE prefixes (
    key TEXT NOT NULL,
    rank INTEGER NOT NULL,
    PRIMARY KEY (key, rank)
  ) WITHOUT ROWID;

  CREATE TABLE phonetic_keys (
    key TEXT NOT NULL,
    rank INTEGER NOT NULL,
    PRIMARY KEY (key, rank)
  ) WITHOUT ROWID;

  CREATE TABLE aliases (
    key TEXT NOT NULL,
    rank INTEGER NOT NULL,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (key, rank)
  ) WITHOUT ROWID;

  CREATE TABLE stems (
    rank INTEGER NOT NULL,
    position INTEGER NOT NULL,
    key TEXT NOT NULL,
    stem TEXT NOT NULL,
    paradigm_id INTEGER NOT NULL,
    PRIMARY KEY (rank, position, key)
  ) WITHOUT ROWID;
  CREATE INDEX stems_by_key ON stems (key, paradigm_id);

  CREATE TABLE endings (
    paradigm_id INTEGER NOT NULL,
    key TEXT NOT NULL,
    position INTEGER NOT NULL,
    ending TEXT NOT NULL,
    morph_id INTEGER NOT NULL,
    PRIMARY KEY (paradigm_id, key, position)
  ) WITHOUT ROWID;

  CREATE TABLE morphs (id INTEGER PRIMARY KEY, morph TEXT NOT NULL);

  CREATE TABLE feed_entries (position INTEGER PRIMARY KEY, rank INTEGER NOT NULL);

  CREATE TABLE list_entries (
    list_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    rank INTEGER NOT NULL,
    attributes TEXT,
    PRIMARY KEY (list_id, position)
  ) WITHOUT ROWID;

  CREATE TABLE quiz_items (
    position INTEGER PRIMARY KEY,
    rank INTEGER NOT NULL,
    variant TEXT NOT NULL,
    body BLOB
  );

  CREATE TABLE images (name TEXT PRIMARY KEY, uri TEXT NOT NULL);
`;
