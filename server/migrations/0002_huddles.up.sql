CREATE TABLE huddles (
    id               uuid PRIMARY KEY,
    -- Null from the account's deletion until a job removes the huddle.
    user_id          uuid REFERENCES users ON DELETE SET NULL,
    topic            text NOT NULL,
    goal             text CHECK (goal IN ('explore', 'solve', 'learn', 'prepare')),
    title            text NOT NULL,
    title_source     text NOT NULL DEFAULT 'topic' CHECK (title_source IN ('topic', 'model', 'user')),
    status           text NOT NULL CHECK (status IN ('active', 'paused', 'ended')),
    summary_status   text NOT NULL DEFAULT 'none'
        CHECK (summary_status IN ('none', 'pending', 'ready', 'failed')),
    version          integer NOT NULL DEFAULT 1,
    created_at       timestamptz NOT NULL,
    last_activity_at timestamptz NOT NULL,
    deleted_at       timestamptz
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
