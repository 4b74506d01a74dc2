package huddle

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/postgres"
)

const turnColumns = `id, huddle_id, round_id, sequence, speaker, text, segments, played_segment_count,
	status, is_complete, is_last_in_round, source, reply_to_turn_id, asked_advisor_id, attachment_id, created_at`

const selectHuddleTurns = `SELECT ` + turnColumns + ` FROM turns WHERE huddle_id = $1`

// GetTurn returns a turn of the user's huddle, whatever its status, or apperror.NotFound.
func GetTurn(ctx context.Context, db postgres.Querier, userID, huddleID, turnID uuid.UUID) (Turn, error) {
	return queryOne[Turn](ctx, db, "turn", selectHuddleTurns+` AND id = $2
		AND EXISTS (SELECT FROM huddles WHERE id = $1 AND user_id = $3 AND deleted_at IS NULL)`,
		huddleID, turnID, userID)
}

// GetLastTurn returns the last turn that was not discarded, or apperror.NotFound.
func GetLastTurn(ctx context.Context, db postgres.Querier, huddleID uuid.UUID) (Turn, error) {
	return queryOne[Turn](ctx, db, "last turn",
		selectHuddleTurns+` AND status <> 'discarded' ORDER BY sequence DESC LIMIT 1`, huddleID)
}

// ListTranscript returns the played and pending turns after afterSequence, in order. Sequences start at 1.
func ListTranscript(ctx context.Context, db postgres.Querier, huddleID uuid.UUID, afterSequence int) ([]Turn, error) {
	return queryAll[Turn](ctx, db, "transcript",
		selectHuddleTurns+` AND sequence > $2 AND status <> 'discarded' ORDER BY sequence`, huddleID, afterSequence)
}

// ListTurnsAfter is ListTranscript with the discarded turns.
func ListTurnsAfter(ctx context.Context, db postgres.Querier, huddleID uuid.UUID, afterSequence int) ([]Turn, error) {
	return queryAll[Turn](ctx, db, "recent turns",
		selectHuddleTurns+` AND sequence > $2 ORDER BY sequence`, huddleID, afterSequence)
}

// ListPendingTurns returns the pending turns in order.
func ListPendingTurns(ctx context.Context, db postgres.Querier, huddleID uuid.UUID) ([]Turn, error) {
	return queryAll[Turn](ctx, db, "pending turns",
		selectHuddleTurns+` AND status = 'pending' ORDER BY sequence`, huddleID)
}

// InsertTurn stores a turn without segments. An id that is taken is apperror.IDConflict.
func InsertTurn(ctx context.Context, tx pgx.Tx, t Turn) (Turn, error) {
	inserted, err := queryOne[Turn](ctx, tx, "new turn", `
		INSERT INTO turns (id, huddle_id, round_id, sequence, speaker, text, status, is_complete,
			is_last_in_round, source, reply_to_turn_id, asked_advisor_id, attachment_id, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
		ON CONFLICT (id) DO NOTHING RETURNING `+turnColumns,
		t.ID, t.HuddleID, t.RoundID, t.Sequence, t.Speaker, t.Text, t.Status, t.IsComplete,
		t.IsLastInRound, t.Source, t.ReplyToTurnID, t.AskedAdvisorID, t.AttachmentID, t.CreatedAt)
	if apperror.GetCode(err) == apperror.NotFound {
		return Turn{}, apperror.New(apperror.IDConflict, "turn id %s is taken", t.ID)
	}
	return inserted, err
}

// AppendSegment adds a segment to an incomplete turn and returns the turn. It returns apperror.NotFound
// unless the turn's round is open and loopID has the huddle. It is one statement, because its latency
// delays the first audio; like a transaction, it locks the huddle before the turn.
func AppendSegment(ctx context.Context, db postgres.Querier, loopID uuid.UUID, turn Turn, text string) (Turn, error) {
	return queryOne[Turn](ctx, db, "incomplete turn", `
		WITH locked AS (
			UPDATE huddles SET has_stretch_reply = true
			WHERE id = $1 AND loop_id = $2 AND round_id = $3 AND is_round_open RETURNING id)
		UPDATE turns SET segments = array_append(segments, $5)
		WHERE id = $4 AND EXISTS (SELECT FROM locked) AND NOT is_complete RETURNING `+turnColumns,
		turn.HuddleID, loopID, turn.RoundID, turn.ID, text)
}

// SaveProgress writes what Play, Complete and Discard change. The caller has locked the huddle.
func SaveProgress(ctx context.Context, tx pgx.Tx, t Turn) error {
	_, err := tx.Exec(ctx, `UPDATE turns
		SET text = $2, segments = $3, played_segment_count = $4, status = $5, is_complete = $6 WHERE id = $1`,
		t.ID, t.Text, t.Segments, t.PlayedSegmentCount, t.Status, t.IsComplete)
	if err != nil {
		return fmt.Errorf("save turn %s: %w", t.ID, err)
	}
	return nil
}
