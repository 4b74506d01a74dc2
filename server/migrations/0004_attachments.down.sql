DROP INDEX turns_attachment_id;
ALTER TABLE turns DROP CONSTRAINT turns_attachment_id_fkey;
DELETE FROM turns WHERE attachment_id IS NOT NULL;
DROP TABLE attachment_passages;
DROP TABLE attachments;
