CREATE TABLE attachments (
    id                 uuid PRIMARY KEY,
    huddle_id          uuid NOT NULL REFERENCES huddles ON DELETE CASCADE,
    -- Orders attachments whose created_at is equal.
    sequence           bigint GENERATED ALWAYS AS IDENTITY,
    kind               text NOT NULL CHECK (kind IN ('image', 'document', 'diagram', 'whiteboard')),
    file_name          text NOT NULL,
    -- Relative to the huddle's directory. Previews are stored beside the file.
    storage_path       text NOT NULL,
    mime_type          text NOT NULL,
    size_bytes         integer NOT NULL,
    -- Zero if the file has no pages.
    page_count         integer NOT NULL,
    -- The PDF pages with little or no text, which a vision model receives as images.
    image_page_numbers integer[] NOT NULL,
    extracted_text     text,
    created_at         timestamptz NOT NULL
);
CREATE INDEX attachments_huddle_id ON attachments (huddle_id, sequence);

-- A search reads the passages of one huddle through the primary key, so search_vector has no index.
CREATE TABLE attachment_passages (
    -- Deferred, so that passages are inserted before the huddle's row is locked.
    attachment_id uuid NOT NULL REFERENCES attachments ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    passage_index integer NOT NULL,
    -- Zero if the text belongs to no page.
    page_number   integer NOT NULL,
    text          text NOT NULL,
    search_vector tsvector NOT NULL,
    PRIMARY KEY (attachment_id, passage_index)
);

ALTER TABLE turns ADD CONSTRAINT turns_attachment_id_fkey
    FOREIGN KEY (attachment_id) REFERENCES attachments ON DELETE CASCADE;
CREATE INDEX turns_attachment_id ON turns (attachment_id) WHERE attachment_id IS NOT NULL;
