DROP TABLE transcription_usage, audio_chunks;
