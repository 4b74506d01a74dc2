-- The last advisor turn that the latest requested summaries cover.
ALTER TABLE huddles ADD COLUMN summary_sequence integer NOT NULL DEFAULT 0;

-- The rolling summary, and the state of the panel's rules, after the turns up to through_sequence.
CREATE TABLE huddle_memories (
    huddle_id        uuid PRIMARY KEY REFERENCES huddles ON DELETE CASCADE,
    through_sequence integer NOT NULL,
    notes            text NOT NULL,
    state            jsonb NOT NULL
);

CREATE TABLE perspective_summaries (
    huddle_id    uuid NOT NULL REFERENCES huddles ON DELETE CASCADE,
    advisor_id   text NOT NULL,
    summary      text NOT NULL,
    has_spoken   boolean NOT NULL,
    generated_at timestamptz NOT NULL,
    PRIMARY KEY (huddle_id, advisor_id)
);

-- Each list is written and read whole, and is null if it has no entries.
CREATE TABLE discussion_points (
    huddle_id      uuid PRIMARY KEY REFERENCES huddles ON DELETE CASCADE,
    disagreements  jsonb,
    open_questions jsonb
);
