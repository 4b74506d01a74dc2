package speech

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

// These limits bound the transcription that one credit buys. Not every container states its
// duration, so they count bytes and chunks.
const (
	// MaxChunkBytes holds 5 s of 48 kHz stereo WAV.
	MaxChunkBytes = 1 << 20
	// MaxCompressedChunkBytes holds 5 s at 320 kbit/s.
	MaxCompressedChunkBytes = 256 << 10
	// MaxChunksPerMinute applies to the huddle's total. Speech that is cut at every pause has about 40.
	MaxChunksPerMinute = 100
	// MaxLateChunkCount is 5 minutes of such speech. It applies after each pause or end.
	MaxLateChunkCount = 200
)

func checkChunkSize(audio Audio) error {
	maxBytes := MaxCompressedChunkBytes
	if audio.MIMEType == wavMIMEType {
		maxBytes = MaxChunkBytes
	}
	if len(audio.Data) > maxBytes {
		return apperror.New(apperror.BodyTooLarge, "%s chunk has %d bytes, limit is %d", audio.MIMEType, len(audio.Data), maxBytes)
	}
	return nil
}

// countChunk adds one chunk to the huddle's usage, unless that exceeds a limit.
func (s *TranscriptionService) countChunk(ctx context.Context, current huddle.Huddle) error {
	if current.Epoch == 0 {
		return apperror.New(apperror.HuddleNotActive, "huddle %s has never been active", current.ID)
	}
	lateIncrement := 0
	if current.Status != huddle.Active {
		lateIncrement = 1
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var chunkCount, lateChunkCount int
		err := tx.QueryRow(ctx, `INSERT INTO transcription_usage AS usage VALUES ($1, 1, $2, $3)
			ON CONFLICT (huddle_id) DO UPDATE SET chunk_count = usage.chunk_count + 1, epoch = $2,
				late_chunk_count = $3 + CASE WHEN usage.epoch = $2 THEN usage.late_chunk_count ELSE 0 END
			RETURNING chunk_count, late_chunk_count`, current.ID, current.Epoch, lateIncrement).Scan(&chunkCount, &lateChunkCount)
		if err != nil {
			return fmt.Errorf("count chunk of huddle %s: %w", current.ID, err)
		}
		maxChunkCount := MaxChunksPerMinute*(current.ChargedMinutes+1) + MaxLateChunkCount
		switch {
		case chunkCount <= maxChunkCount && lateChunkCount <= MaxLateChunkCount:
			return nil
		case current.Status == huddle.Active:
			return apperror.New(apperror.RateLimited, "chunks are limited to %d per charged minute", MaxChunksPerMinute)
		default:
			return apperror.New(apperror.LateAudioLimit, "at most %d chunks are transcribed after a pause", MaxLateChunkCount)
		}
	})
}
