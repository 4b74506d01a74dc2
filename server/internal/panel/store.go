package panel

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/notify"
	"quintet/server/internal/postgres"
)

// storedHuddle is the panel's view of a huddle's row and its Memory.
type storedHuddle struct {
	ID       uuid.UUID
	Topic    string
	Goal     Goal
	UserName string
	// NeedsTitle is true until the model or the user has given the huddle a title.
	NeedsTitle bool
	// SummarySequence is the last advisor turn that the requested summaries must cover.
	SummarySequence int
	Memory
}

// getHuddle returns apperror.NotFound for a deleted huddle.
func getHuddle(ctx context.Context, db postgres.Querier, huddleID uuid.UUID) (storedHuddle, error) {
	rows, _ := db.Query(ctx, `SELECT h.id, h.topic, coalesce(h.goal, '') AS goal, u.display_name AS user_name,
			h.title_source = 'topic' AS needs_title, h.summary_sequence,
			coalesce(m.through_sequence, 0) AS through_sequence, coalesce(m.notes, '') AS notes, coalesce(m.state, '{}') AS state
		FROM huddles h JOIN users u ON u.id = h.user_id LEFT JOIN huddle_memories m ON m.huddle_id = h.id
		WHERE h.id = $1 AND h.deleted_at IS NULL`, huddleID)
	stored, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[storedHuddle])
	if errors.Is(err, pgx.ErrNoRows) {
		return storedHuddle{}, apperror.New(apperror.NotFound, "huddle %s does not exist", huddleID)
	}
	if err != nil {
		return storedHuddle{}, fmt.Errorf("get huddle %s for the panel: %w", huddleID, err)
	}
	return stored, nil
}

func loadDiscussion(ctx context.Context, db postgres.Querier, stored storedHuddle, afterSequence int) (Discussion, error) {
	turns, err := huddle.ListTranscript(ctx, db, stored.ID, afterSequence)
	return Discussion{
		HuddleID: stored.ID, Topic: stored.Topic, Goal: stored.Goal, UserName: stored.UserName,
		Memory: stored.Memory, Turns: turns,
	}, err
}

// saveMemory keeps the stored Memory if that covers more turns.
func saveMemory(ctx context.Context, db postgres.Querier, huddleID uuid.UUID, memory Memory) error {
	_, err := db.Exec(ctx, `INSERT INTO huddle_memories (huddle_id, through_sequence, notes, state)
		SELECT id, $2, $3, $4 FROM huddles WHERE id = $1
		ON CONFLICT (huddle_id) DO UPDATE SET through_sequence = $2, notes = $3, state = $4
		WHERE huddle_memories.through_sequence < $2`, huddleID, memory.ThroughSequence, memory.Notes, memory.State)
	if err != nil {
		return fmt.Errorf("save rolling summary of huddle %s: %w", huddleID, err)
	}
	return nil
}

// updateHuddle sets assignments on huddle $1 if it meets condition, and announces the change.
// Both are SQL constants, whose parameters from $2 are args.
func updateHuddle(
	ctx context.Context, tx pgx.Tx, huddleID uuid.UUID, assignments, condition string, args ...any,
) (isUpdated bool, err error) {
	event := notify.Event{Kind: notify.HuddleChanged, HuddleID: huddleID}
	err = tx.QueryRow(ctx, `UPDATE huddles SET version = version + 1, `+assignments+`
		WHERE id = $1 AND deleted_at IS NULL AND (`+condition+`) RETURNING user_id`,
		append([]any{huddleID}, args...)...).Scan(&event.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("update huddle %s: %w", huddleID, err)
	}
	return true, notify.Publish(ctx, tx, event)
}
