package speech

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	// RetryDelay is short and constant, because a user is waiting for the text.
	RetryDelay = 2 * time.Second
	// MaxRetryCount ends a RetryJob. The app still has the chunk, and its next upload starts over.
	MaxRetryCount = 30
	// MaxQueueTime also lets an upload start over, because the job of a killed instance is rescued much later.
	MaxQueueTime = 2 * time.Minute
	// ChunkLifetime is how long a repeated upload gets the stored text.
	ChunkLifetime = time.Hour
	retryTimeout  = time.Minute
)

// RetryJob runs RetryChunk.
type RetryJob struct{ ChunkID }

// Kind implements queue.Job.
func (RetryJob) Kind() string { return "transcribe_chunk" }

// ChunkExpiryJob runs DeleteExpiredChunks.
type ChunkExpiryJob struct{}

// Kind implements queue.Job.
func (ChunkExpiryJob) Kind() string { return "expire_chunks" }

// queueRetry keeps the audio in the database, so that it commits with its job and disappears with its huddle.
func (s *TranscriptionService) queueRetry(ctx context.Context, id ChunkID, data []byte) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `INSERT INTO audio_chunks (huddle_id, utterance_id, chunk_index, audio, created_at)
			VALUES ($1, $2, $3, $4, $5) ON CONFLICT (huddle_id, utterance_id, chunk_index) DO UPDATE SET created_at = $5`,
			id.HuddleID, id.UtteranceID, id.Index, data, s.Clock.Now())
		if err != nil {
			return fmt.Errorf("store chunk audio: %w", err)
		}
		return s.Jobs.Enqueue(ctx, tx, RetryJob{id})
	})
}

// RetryChunk transcribes a queued chunk. Audio that the transcriber rejects gets an empty text.
func (s *TranscriptionService) RetryChunk(ctx context.Context, job RetryJob) error {
	var data []byte
	err := s.Pool.QueryRow(ctx, `SELECT audio FROM audio_chunks WHERE audio IS NOT NULL AND `+chunkCondition,
		job.HuddleID, job.UtteranceID, job.Index).Scan(&data)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get chunk audio: %w", err)
	}
	if !s.IsAvailable() {
		return s.DiscardChunk(ctx, job)
	}
	audio, err := DetectAudio(data)
	if err != nil {
		return err
	}
	text, err := s.transcribeAudio(ctx, audio, retryTimeout)
	if err != nil && !errors.Is(err, ErrAudioRejected) {
		return err
	}
	_, err = s.storeText(ctx, job.ChunkID, text)
	return err
}

// DiscardChunk deletes a queued chunk.
func (s *TranscriptionService) DiscardChunk(ctx context.Context, job RetryJob) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM audio_chunks WHERE audio IS NOT NULL AND `+chunkCondition, job.HuddleID, job.UtteranceID, job.Index)
	if err != nil {
		return fmt.Errorf("discard chunk audio: %w", err)
	}
	return nil
}

// DeleteExpiredChunks removes the chunks that are older than ChunkLifetime.
func (s *TranscriptionService) DeleteExpiredChunks(ctx context.Context, _ ChunkExpiryJob) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM audio_chunks WHERE created_at <= $1`, s.Clock.Now().Add(-ChunkLifetime)); err != nil {
		return fmt.Errorf("delete expired chunks: %w", err)
	}
	return nil
}
