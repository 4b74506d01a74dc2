-- Lock order in every transaction: the user's row, then huddle rows, then the rows below a huddle.
CREATE TABLE huddles (
    id                  uuid PRIMARY KEY,
    -- Null from the account's deletion until a job removes the huddle.
    user_id             uuid REFERENCES users ON DELETE SET NULL,
    topic               text NOT NULL,
    goal                text CHECK (goal IN ('explore', 'solve', 'learn', 'prepare')),
    title               text NOT NULL,
    title_source        text NOT NULL DEFAULT 'topic' CHECK (title_source IN ('topic', 'model', 'user')),
    status              text NOT NULL CHECK (status IN ('active', 'paused', 'ended')),
    pause_reason        text NOT NULL DEFAULT '',
    summary_status      text NOT NULL DEFAULT 'none'
        CHECK (summary_status IN ('none', 'pending', 'ready', 'failed')),

    -- The audio device. The epoch is 0 until the huddle first becomes active.
    epoch               integer NOT NULL DEFAULT 0,
    client_id           text NOT NULL DEFAULT '',
    device_kind         text NOT NULL DEFAULT '',
    -- Only this loop may write advisor turns and heartbeats.
    loop_id             uuid,
    heartbeat_at        timestamptz,

    -- Active time before the running stretch, which began at active_since.
    active_ms           bigint NOT NULL DEFAULT 0 CHECK (active_ms >= 0),
    active_since        timestamptz,
    charged_minutes     integer NOT NULL DEFAULT 0 CHECK (charged_minutes >= 0),
    -- What the running stretch has produced. Both are reset when the huddle becomes active.
    last_transcribed_at timestamptz,
    has_stretch_reply   boolean NOT NULL DEFAULT false,

    -- The latest round, which is open while it has advisor turns to generate.
    round_id            uuid,
    is_round_open       boolean NOT NULL DEFAULT false,
    -- The active time up to which the huddle has spent its allowance of rounds.
    round_budget_ms     bigint NOT NULL DEFAULT 0,
    last_sequence       integer NOT NULL DEFAULT 0,
    current_speaker     text NOT NULL DEFAULT 'user',

    version             integer NOT NULL DEFAULT 1,
    -- The version that huddle_search_terms reflects.
    indexed_version     integer NOT NULL DEFAULT 0,
    -- A column of its own, so that the planner has statistics on it.
    is_indexed          boolean NOT NULL GENERATED ALWAYS AS (indexed_version = version) STORED,
    created_at          timestamptz NOT NULL,
    last_activity_at    timestamptz NOT NULL,
    deleted_at          timestamptz
) WITH (fillfactor = 80);
CREATE INDEX huddles_user_id_activity ON huddles (user_id, last_activity_at DESC, id DESC);
CREATE UNIQUE INDEX huddles_active ON huddles (user_id) WHERE status = 'active';
CREATE INDEX huddles_never_started ON huddles (user_id) WHERE epoch = 0 AND deleted_at IS NULL;
CREATE INDEX huddles_unindexed ON huddles (user_id) WHERE NOT is_indexed AND deleted_at IS NULL;
CREATE INDEX huddles_deleted ON huddles (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE rounds (
    huddle_id        uuid NOT NULL REFERENCES huddles ON DELETE CASCADE,
    id               uuid NOT NULL,
    -- A skip continues the skipped round: it inherits that round's seed and played turns.
    seed             uuid NOT NULL,
    prior_turn_count integer NOT NULL,
    -- An advisor who was skipped before any segment was played, and so left no turn.
    skipped_speaker  text NOT NULL DEFAULT '',
    -- The round's turns have greater sequences.
    after_sequence   integer NOT NULL,
    has_replies      boolean NOT NULL,
    created_at       timestamptz NOT NULL,
    PRIMARY KEY (huddle_id, id)
);

CREATE TABLE turns (
    id                   uuid PRIMARY KEY,
    huddle_id            uuid NOT NULL REFERENCES huddles ON DELETE CASCADE,
    round_id             uuid NOT NULL,
    sequence             integer NOT NULL,
    speaker              text NOT NULL
        CHECK (speaker IN ('user', 'skeptic', 'builder', 'strategist', 'humanist', 'explorer')),
    -- The user's words, or the advisor's played segments.
    text                 text NOT NULL DEFAULT '',
    segments             text[] NOT NULL DEFAULT '{}',
    played_segment_count integer NOT NULL DEFAULT 0,
    status               text NOT NULL CHECK (status IN ('pending', 'played', 'discarded')),
    is_complete          boolean NOT NULL DEFAULT false,
    is_last_in_round     boolean NOT NULL DEFAULT false,
    source               text NOT NULL DEFAULT 'voice' CHECK (source IN ('voice', 'typed')),
    reply_to_turn_id     uuid,
    asked_advisor_id     text,
    attachment_id        uuid,
    created_at           timestamptz NOT NULL,
    UNIQUE (huddle_id, sequence)
);
CREATE INDEX turns_pending ON turns (huddle_id) WHERE status = 'pending';

-- The distinct words of a huddle's title and played text, each prefixed with a key of its owner.
CREATE TABLE huddle_search_terms (
    huddle_id uuid PRIMARY KEY REFERENCES huddles ON DELETE CASCADE,
    terms     tsvector NOT NULL
);
-- Every search scans the pending list, whose default size of 4 MB takes tens of milliseconds.
CREATE INDEX huddle_search_terms_terms ON huddle_search_terms USING gin (terms)
    WITH (gin_pending_list_limit = 512);

CREATE TABLE credit_packs (
    id          text PRIMARY KEY,
    credits     integer NOT NULL CHECK (credits > 0),
    price_minor integer NOT NULL CHECK (price_minor >= 0),
    currency    text NOT NULL
);
INSERT INTO credit_packs (id, credits, price_minor, currency) VALUES
    ('credits-30', 30, 499, 'USD'),
    ('credits-120', 120, 1599, 'USD'),
    ('credits-300', 300, 3499, 'USD');

CREATE TABLE credit_ledger (
    id           uuid PRIMARY KEY,
    sequence     bigint GENERATED ALWAYS AS IDENTITY,
    -- Deleting the account clears user_id, huddle_id and payment_id.
    user_id      uuid REFERENCES users ON DELETE SET NULL,
    delta        integer NOT NULL,
    reason       text NOT NULL CHECK (reason IN ('purchase', 'usage', 'refund')),
    -- No foreign key: usage stays grouped by huddle after the huddle is deleted.
    huddle_id    uuid,
    payment_id   text,
    -- Outlives payment_id, so that a deleted account's payment is not credited again.
    payment_hash bytea UNIQUE,
    -- Marks a refund that counts toward the daily limit.
    is_limited   boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL,
    CHECK (CASE reason WHEN 'usage' THEN delta < 0 ELSE delta > 0 END)
);
CREATE INDEX credit_ledger_user_id ON credit_ledger (user_id, sequence);
CREATE INDEX credit_ledger_huddle_id ON credit_ledger (huddle_id, reason, user_id, sequence) INCLUDE (delta);
CREATE INDEX credit_ledger_limited ON credit_ledger (user_id, created_at) WHERE is_limited;
