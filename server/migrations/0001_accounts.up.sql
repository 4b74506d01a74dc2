CREATE TABLE users (
    id             uuid PRIMARY KEY,
    auth_subject   text NOT NULL UNIQUE,
    display_name   text NOT NULL DEFAULT '',
    -- Equals the sum of the user's ledger. Its row lock serializes the user's credit changes.
    credit_balance integer NOT NULL DEFAULT 0 CHECK (credit_balance >= 0),
    settings       jsonb NOT NULL
        DEFAULT '{"voiceSpeed": 1, "openMic": false, "textOnly": false, "glassesLinked": false}',
    created_at     timestamptz NOT NULL
);

CREATE TABLE device_sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind         text NOT NULL CHECK (kind IN ('phone', 'web', 'car', 'glasses')),
    name         text NOT NULL DEFAULT '',
    last_seen_at timestamptz NOT NULL
);
CREATE INDEX device_sessions_user_id ON device_sessions (user_id);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE glasses_codes (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash  bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

-- Fixed-window counters that every instance shares.
CREATE TABLE rate_limits (
    key_hash      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
