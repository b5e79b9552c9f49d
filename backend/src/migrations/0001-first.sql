CREATE TABLE server (id uuid PRIMARY KEY);
INSERT INTO server VALUES (gen_random_uuid());

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  disclaimer_accepted_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  subscribed boolean NOT NULL DEFAULT false,
  subscribed_until timestamptz(3),
  subscription_source text NOT NULL DEFAULT 'none',
  counter bigint NOT NULL DEFAULT 0,
  mark text NOT NULL DEFAULT '',
  record_count integer NOT NULL DEFAULT 0,
  profile_count integer NOT NULL DEFAULT 0
);

CREATE TABLE deleted_users (id uuid PRIMARY KEY);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL,
  ended_as text
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE reset_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  digest text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, digest)
);

CREATE TABLE attempts (
  subject text NOT NULL,
  source text NOT NULL,
  count integer NOT NULL,
  resets_at timestamptz(3) NOT NULL,
  PRIMARY KEY (subject, source)
);

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  profile_id uuid NOT NULL,
  about_id uuid,
  seq bigint NOT NULL,
  kind text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (user_id, id)
);
-- Every seq is above zero. The condition keeps a planner with no statistics from using this index to find ids.
CREATE INDEX records_in_order ON records (user_id, seq) WHERE seq > 0;
-- Journal entries are most of a binder, and are never looked up by kind.
CREATE INDEX records_by_kind ON records (user_id, kind, seq) WHERE kind <> 'journalEntry';

CREATE TABLE marks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mark text NOT NULL,
  PRIMARY KEY (user_id, mark)
);

CREATE TABLE files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  document_id uuid NOT NULL,
  profile_id uuid NOT NULL,
  storage_key uuid NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  sha256 text NOT NULL,
  deleted_at timestamptz(3),
  PRIMARY KEY (user_id, document_id)
);

CREATE TABLE loose_files (
  storage_key uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  kept_until timestamptz(3)
);

-- However a file row goes, its bytes are queued for removal in the same transaction.
CREATE FUNCTION loosen_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO loose_files (storage_key, user_id) VALUES (OLD.storage_key, OLD.user_id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
CREATE TRIGGER loosen_file AFTER DELETE ON files FOR EACH ROW EXECUTE FUNCTION loosen_file();

CREATE TABLE assistant_calls (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  at timestamptz(3) NOT NULL
);
CREATE INDEX assistant_calls_user_id_at_idx ON assistant_calls (user_id, at);
