package huddle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/postgres"
)

// Speaker is the user or an advisor's id.
type Speaker string

// The speakers.
const (
	User       Speaker = "user"
	Skeptic    Speaker = "skeptic"
	Builder    Speaker = "builder"
	Strategist Speaker = "strategist"
	Humanist   Speaker = "humanist"
	Explorer   Speaker = "explorer"
)

// TurnStatus says whether the user has heard a turn. Played and discarded are final.
type TurnStatus string

// The turn statuses.
const (
	TurnPending   TurnStatus = "pending"
	TurnPlayed    TurnStatus = "played"
	TurnDiscarded TurnStatus = "discarded"
)

// Turn is one contribution to a huddle.
type Turn struct {
	ID       uuid.UUID
	HuddleID uuid.UUID
	RoundID  uuid.UUID
	Sequence int
	Speaker  Speaker
	// Text holds the user's words, or the advisor's played segments.
	Text string
	// Segments holds an advisor's generated text, played or not.
	Segments           []string
	PlayedSegmentCount int
	Status             TurnStatus
	IsComplete         bool
	IsLastInRound      bool
	Source             string
	ReplyToTurnID      *uuid.UUID
	AskedAdvisorID     *Speaker
	// AttachmentID is set on a user turn that shares a file.
	AttachmentID *uuid.UUID
	CreatedAt    time.Time
}

const turnColumns = `id, huddle_id, round_id, sequence, speaker, text, segments, played_segment_count,
	status, is_complete, is_last_in_round, source, reply_to_turn_id, asked_advisor_id, attachment_id, created_at`

// ListTranscript returns the played and pending turns after afterSequence, in order. Sequences start at 1.
func ListTranscript(ctx context.Context, db postgres.Querier, huddleID uuid.UUID, afterSequence int) ([]Turn, error) {
	rows, _ := db.Query(ctx, `SELECT `+turnColumns+` FROM turns
		WHERE huddle_id = $1 AND sequence > $2 AND status <> 'discarded' ORDER BY sequence`, huddleID, afterSequence)
	turns, err := pgx.CollectRows(rows, pgx.RowToStructByName[Turn])
	if err != nil {
		return nil, fmt.Errorf("list transcript of huddle %s: %w", huddleID, err)
	}
	return turns, nil
}
