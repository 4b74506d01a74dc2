DROP TABLE discussion_points, perspective_summaries, huddle_memories;
ALTER TABLE huddles DROP COLUMN summary_sequence;
