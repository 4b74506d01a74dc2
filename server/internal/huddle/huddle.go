// Package huddle stores huddles, their rounds and their turns, and searches them.
package huddle

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/postgres"
)

// Status is a huddle's state.
type Status string

// The statuses.
const (
	Active Status = "active"
	Paused Status = "paused"
	Ended  Status = "ended"
)

// PauseReason is a value of the API's PauseReason schema, or empty.
type PauseReason string

// The pause reasons that the server chooses. A client may also name background, idle or interruption.
const (
	PausedByUser     PauseReason = "user"
	Disconnected     PauseReason = "disconnected"
	OutOfCredits     PauseReason = "out_of_credits"
	PanelUnavailable PauseReason = "panel_unavailable"
	OtherDevice      PauseReason = "other_device"
	OtherHuddle      PauseReason = "other_huddle"
)

// Huddle is one discussion. The migration describes its columns.
type Huddle struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Topic  string
	// Goal is empty if the user chose none.
	Goal          string
	Title         string
	Status        Status
	PauseReason   PauseReason
	SummaryStatus string

	Epoch       int
	ClientID    string
	DeviceKind  string
	LoopID      *uuid.UUID
	HeartbeatAt *time.Time

	Meter
	LastTranscribedAt *time.Time
	HasStretchReply   bool

	RoundID       *uuid.UUID
	IsRoundOpen   bool
	RoundBudgetMs int64
	LastSequence  int
	// CurrentSpeaker is User unless an advisor's turn is playing.
	CurrentSpeaker Speaker

	Version        int
	CreatedAt      time.Time
	LastActivityAt time.Time
	DeletedAt      *time.Time
}

// HasLoop reports whether loopID holds the audio device's socket.
func (h Huddle) HasLoop(loopID uuid.UUID) bool {
	return h.LoopID != nil && *h.LoopID == loopID
}

// IsLatestRound reports whether no round has started after roundID.
func (h Huddle) IsLatestRound(roundID uuid.UUID) bool {
	return h.RoundID != nil && *h.RoundID == roundID
}

const huddleColumns = `id, user_id, topic, coalesce(goal, '') AS goal, title, status, pause_reason, summary_status,
	epoch, client_id, device_kind, loop_id, heartbeat_at,
	active_ms, active_since, charged_minutes, last_transcribed_at, has_stretch_reply,
	round_id, is_round_open, round_budget_ms, last_sequence, current_speaker,
	version, created_at, last_activity_at, deleted_at`

const selectUserHuddles = `SELECT ` + huddleColumns + ` FROM huddles WHERE user_id = $1 AND deleted_at IS NULL`

// Get returns the user's huddle. Another user's or a deleted one is apperror.NotFound.
func Get(ctx context.Context, db postgres.Querier, userID, huddleID uuid.UUID) (Huddle, error) {
	return queryOne[Huddle](ctx, db, "huddle", selectUserHuddles+` AND id = $2`, userID, huddleID)
}

// Lock is Get that also locks the row until tx ends.
func Lock(ctx context.Context, tx pgx.Tx, userID, huddleID uuid.UUID) (Huddle, error) {
	return queryOne[Huddle](ctx, tx, "huddle", selectUserHuddles+` AND id = $2 FOR NO KEY UPDATE`, userID, huddleID)
}

// LockActive locks and returns the user's active huddle, or apperror.NotFound.
func LockActive(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (Huddle, error) {
	return queryOne[Huddle](ctx, tx, "active huddle",
		selectUserHuddles+` AND status = 'active' FOR NO KEY UPDATE`, userID)
}

// GetMostRecent returns the user's active huddle, or else the one with the latest activity.
// It returns apperror.NotFound if the user has none.
func GetMostRecent(ctx context.Context, db postgres.Querier, userID uuid.UUID) (Huddle, error) {
	return queryOne[Huddle](ctx, db, "recent huddle", selectUserHuddles+` AND id = coalesce(
		(SELECT id FROM huddles WHERE user_id = $1 AND status = 'active'),
		(SELECT id FROM huddles WHERE user_id = $1 AND deleted_at IS NULL
			ORDER BY last_activity_at DESC, id DESC LIMIT 1))`, userID)
}

// queryOne returns the first row as a T, or apperror.NotFound. subject names the row in errors.
func queryOne[T any](ctx context.Context, db postgres.Querier, subject, sql string, args ...any) (T, error) {
	rows, _ := db.Query(ctx, sql, args...)
	found, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[T])
	if errors.Is(err, pgx.ErrNoRows) {
		return found, apperror.New(apperror.NotFound, "%s does not exist", subject)
	}
	if err != nil {
		return found, fmt.Errorf("query %s: %w", subject, err)
	}
	return found, nil
}

// queryAll returns every row as a T. subject names the rows in errors.
func queryAll[T any](ctx context.Context, db postgres.Querier, subject, sql string, args ...any) ([]T, error) {
	rows, _ := db.Query(ctx, sql, args...)
	found, err := pgx.CollectRows(rows, pgx.RowToStructByName[T])
	if err != nil {
		return nil, fmt.Errorf("query %s: %w", subject, err)
	}
	return found, nil
}
