/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
export const MIGRATIONS = [
  `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 7),
    text_scale REAL NOT NULL CHECK (text_scale BETWEEN 0.8 AND 2),
    active_dict_id TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  -- A row means that the dictionary has been used on this device.
  CREATE TABLE dict_installs (
    dict_id TEXT PRIMARY KEY NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('installed', 'deleted', 'restorePending'))
  );

  CREATE TABLE favourites (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    entry_id TEXT NOT NULL,
    dict_id TEXT NOT NULL,
    headword TEXT NOT NULL,
    added_at TEXT NOT NULL,
    PRIMARY KEY (profile_id, entry_id)
  ) WITHOUT ROWID;
  CREATE INDEX favourites_by_date ON favourites (profile_id, added_at DESC, dict_id);
  CREATE INDEX favourites_by_dictionary ON favourites (profile_id, dict_id, added_at DESC);

  CREATE TABLE review_cards (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    entry_id TEXT NOT NULL,
    dict_id TEXT NOT NULL,
    headword TEXT NOT NULL,
    added_at TEXT NOT NULL,
    reps INTEGER NOT NULL,
    interval INTEGER NOT NULL,
    ease REAL NOT NULL,
    due TEXT NOT NULL,
    last_grade INTEGER,
    PRIMARY KEY (profile_id, entry_id)
  ) WITHOUT ROWID;
  CREATE INDEX review_cards_by_due ON review_cards (profile_id, due, dict_id);
  CREATE INDEX review_cards_by_dictionary ON review_cards (profile_id, dict_id, due);
  CREATE INDEX review_cards_by_interval ON review_cards (profile_id, interval);

  -- Keeps the number of words of each list readable without counting its rows.
  CREATE TABLE word_totals (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    list TEXT NOT NULL,
    dict_id TEXT NOT NULL,
    word_count INTEGER NOT NULL,
    PRIMARY KEY (profile_id, list, dict_id)
  ) WITHOUT ROWID;
  CREATE TRIGGER count_inserted_favourite AFTER INSERT ON favourites BEGIN
    INSERT INTO word_totals VALUES (new.profile_id, 'favourites', new.dict_id, 1)
    ON CONFLICT DO UPDATE SET word_count = word_count + 1;
  END;
  CREATE TRIGGER count_deleted_favourite AFTER DELETE ON favourites BEGIN
    UPDATE word_totals SET word_count = word_count - 1
    WHERE profile_id = old.profile_id AND list = 'favourites' AND dict_id = old.dict_id;
  END;
  CREATE TRIGGER count_inserted_review_card AFTER INSERT ON review_cards BEGIN
    INSERT INTO word_totals VALUES (new.profile_id, 'learning', new.dict_id, 1)
    ON CONFLICT DO UPDATE SET word_count = word_count + 1;
  END;
  CREATE TRIGGER count_deleted_review_card AFTER DELETE ON review_cards BEGIN
    UPDATE word_totals SET word_count = word_count - 1
    WHERE profile_id = old.profile_id AND list = 'learning' AND dict_id = old.dict_id;
  END;

  CREATE TABLE card_feedback (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    verdict TEXT NOT NULL CHECK (verdict IN ('tooEasy', 'tooHard')),
    entry_id TEXT NOT NULL,
    dict_id TEXT NOT NULL,
    min_level INTEGER NOT NULL,
    at TEXT NOT NULL,
    PRIMARY KEY (profile_id, verdict, entry_id)
  ) WITHOUT ROWID;

  CREATE TABLE quiz_attempts (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    quiz_item_id TEXT NOT NULL,
    dict_id TEXT NOT NULL,
    type TEXT NOT NULL,
    correct INTEGER NOT NULL CHECK (correct IN (0, 1)),
    at TEXT NOT NULL
  );
  CREATE INDEX quiz_attempts_by_item ON quiz_attempts (profile_id, quiz_item_id);

  -- Keeps the statistics readable without scanning the attempts.
  CREATE TABLE quiz_totals (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    dict_id TEXT NOT NULL,
    type TEXT NOT NULL,
    answer_count INTEGER NOT NULL,
    correct_count INTEGER NOT NULL,
    PRIMARY KEY (profile_id, dict_id, type)
  ) WITHOUT ROWID;
  CREATE TRIGGER update_quiz_totals AFTER INSERT ON quiz_attempts BEGIN
    INSERT INTO quiz_totals VALUES (new.profile_id, new.dict_id, new.type, 1, new.correct)
    ON CONFLICT DO UPDATE
    SET answer_count = answer_count + 1, correct_count = correct_count + new.correct;
  END;

  CREATE TABLE activity (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    date TEXT NOT NULL,
    actions INTEGER NOT NULL,
    PRIMARY KEY (profile_id, date)
  ) WITHOUT ROWID;

  CREATE TABLE badges (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    badge_id TEXT NOT NULL,
    earned_at TEXT NOT NULL,
    PRIMARY KEY (profile_id, badge_id)
  ) WITHOUT ROWID;

  CREATE TABLE daily_words (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    dict_id TEXT NOT NULL,
    date TEXT NOT NULL,
    entry_id TEXT NOT NULL,
    PRIMARY KEY (profile_id, dict_id, date)
  ) WITHOUT ROWID;

  CREATE TABLE entry_views (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    entry_id TEXT NOT NULL,
    last_viewed_date TEXT NOT NULL,
    PRIMARY KEY (profile_id, entry_id)
  ) WITHOUT ROWID;

  CREATE TABLE recent_searches (
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    dict_id TEXT NOT NULL,
    entry_id TEXT NOT NULL,
    at TEXT NOT NULL,
    PRIMARY KEY (profile_id, dict_id, entry_id)
  ) WITHOUT ROWID;
  `,
];
