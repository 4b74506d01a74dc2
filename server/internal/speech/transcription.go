package speech

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/apperror"
	"quintet/server/internal/clock"
	"quintet/server/internal/huddle"
	"quintet/server/internal/metrics"
	"quintet/server/internal/queue"
)

// requestTimeout lets the server answer before the app's timeout of 10 s.
const requestTimeout = 8 * time.Second

// ErrQueued means that the transcriber failed and a RetryJob has the chunk.
var ErrQueued = errors.New("chunk is queued for transcription")

// ChunkID names one chunk of an utterance.
type ChunkID struct {
	HuddleID    uuid.UUID `json:"huddleId"`
	UtteranceID uuid.UUID `json:"utteranceId"`
	Index       int       `json:"chunkIndex"`
}

const chunkCondition = `huddle_id = $1 AND utterance_id = $2 AND chunk_index = $3`

// TranscriptionService transcribes each chunk once.
type TranscriptionService struct {
	Clock  clock.Clock
	Jobs   queue.Enqueuer
	Logger *slog.Logger
	Pool   *pgxpool.Pool
	// Transcriber is nil on a text-only server.
	Transcriber Transcriber
}

// IsAvailable reports whether the server has a Transcriber.
func (s *TranscriptionService) IsAvailable() bool { return s.Transcriber != nil }

// TranscribeChunk returns the chunk's text or ErrQueued. A repeated call does no further work.
func (s *TranscriptionService) TranscribeChunk(ctx context.Context, userID uuid.UUID, id ChunkID, data []byte) (string, error) {
	current, err := huddle.Get(ctx, s.Pool, userID, id.HuddleID)
	if err != nil {
		return "", err
	}
	if !s.IsAvailable() {
		return "", apperror.New(apperror.SpeechUnavailable, "server has no transcriber")
	}
	if text, err := s.getStoredText(ctx, id); !errors.Is(err, pgx.ErrNoRows) {
		return text, err
	}
	audio, err := DetectAudio(data)
	if err != nil {
		return "", err
	}
	if err := checkChunkSize(audio); err != nil {
		return "", err
	}
	if err := s.countChunk(ctx, current); err != nil {
		return "", err
	}

	text, err := s.transcribeAudio(ctx, audio, requestTimeout)
	switch {
	case err == nil:
		return s.storeText(ctx, id, text)
	case ctx.Err() != nil:
		return "", ctx.Err()
	}
	s.Logger.WarnContext(ctx, "transcription failed", "huddleId", id.HuddleID, "error", err)
	if errors.Is(err, ErrAudioRejected) {
		return "", apperror.New(apperror.UnsupportedAudio, "transcriber cannot decode the audio")
	}
	if err := s.queueRetry(ctx, id, data); err != nil {
		return "", err
	}
	return "", ErrQueued
}

func (s *TranscriptionService) transcribeAudio(ctx context.Context, audio Audio, timeout time.Duration) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	startedAt := time.Now()
	text, err := s.Transcriber.Transcribe(ctx, audio)
	if err != nil {
		return "", err
	}
	metrics.ObserveStage(metrics.Transcription, time.Since(startedAt))
	return cleanTranscription(text), nil
}

// getStoredText returns pgx.ErrNoRows for a new chunk, and for one that has been queued for too long.
func (s *TranscriptionService) getStoredText(ctx context.Context, id ChunkID) (string, error) {
	var text *string
	err := s.Pool.QueryRow(ctx, `SELECT text FROM audio_chunks WHERE (text IS NOT NULL OR created_at > $4) AND `+chunkCondition,
		id.HuddleID, id.UtteranceID, id.Index, s.Clock.Now().Add(-MaxQueueTime)).Scan(&text)
	if err != nil {
		return "", fmt.Errorf("get chunk: %w", err)
	}
	if text == nil {
		return "", ErrQueued
	}
	return *text, nil
}

// storeText replaces any queued audio. Of concurrent calls for one chunk, all return the first text.
func (s *TranscriptionService) storeText(ctx context.Context, id ChunkID, text string) (storedText string, err error) {
	err = s.Pool.QueryRow(ctx, `WITH transcribed AS (
			UPDATE huddles SET last_transcribed_at = $5 WHERE id = $1 AND $4 <> ''
		)
		INSERT INTO audio_chunks AS chunk (huddle_id, utterance_id, chunk_index, text, created_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (huddle_id, utterance_id, chunk_index) DO UPDATE SET audio = NULL, text = coalesce(chunk.text, $4)
		RETURNING text`, id.HuddleID, id.UtteranceID, id.Index, text, s.Clock.Now()).Scan(&storedText)
	if err != nil {
		return "", fmt.Errorf("store chunk text: %w", err)
	}
	return storedText, nil
}
