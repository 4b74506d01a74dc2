package huddle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/postgres"
)

// Round is the advisors' answer to a user turn, a "Keep going" or a skip.
type Round struct {
	ID uuid.UUID
	// Seed is the id of the round that a skip continues, and otherwise ID.
	Seed uuid.UUID
	// TurnCount is the number of played and pending advisor turns, those before a skip included.
	TurnCount int
	// SkippedSpeaker was skipped before any segment was played, or is empty.
	SkippedSpeaker Speaker
	HasReplies     bool
	CreatedAt      time.Time
}

// InsertRound stores a round whose turns follow the last turn of h.
func InsertRound(ctx context.Context, tx pgx.Tx, h Huddle, round Round) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO rounds (huddle_id, id, seed, prior_turn_count, skipped_speaker, after_sequence, has_replies, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		h.ID, round.ID, round.Seed, round.TurnCount, round.SkippedSpeaker, h.LastSequence, round.HasReplies, round.CreatedAt)
	if err != nil {
		return fmt.Errorf("insert round %s: %w", round.ID, err)
	}
	return nil
}

// GetRound returns a round of the huddle, or apperror.NotFound.
func GetRound(ctx context.Context, db postgres.Querier, huddleID, roundID uuid.UUID) (Round, error) {
	return queryOne[Round](ctx, db, "round", `
		SELECT id, seed, skipped_speaker, has_replies, created_at, prior_turn_count + (
			SELECT count(*) FROM turns WHERE huddle_id = $1 AND sequence > rounds.after_sequence
				AND round_id = $2 AND speaker <> 'user' AND status <> 'discarded') AS turn_count
		FROM rounds WHERE huddle_id = $1 AND id = $2`, huddleID, roundID)
}
