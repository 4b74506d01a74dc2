-- A row holds a chunk's audio until it is transcribed, and from then on only its text.
CREATE TABLE audio_chunks (
    huddle_id    uuid NOT NULL REFERENCES huddles ON DELETE CASCADE,
    utterance_id uuid NOT NULL,
    chunk_index  integer NOT NULL,
    audio        bytea,
    text         text,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (huddle_id, utterance_id, chunk_index),
    CHECK ((audio IS NULL) <> (text IS NULL))
);

CREATE TABLE transcription_usage (
    huddle_id        uuid PRIMARY KEY REFERENCES huddles ON DELETE CASCADE,
    chunk_count      integer NOT NULL,
    -- Counts the chunks that arrived after the active stretch with this epoch had stopped.
    epoch            integer NOT NULL,
    late_chunk_count integer NOT NULL
);
