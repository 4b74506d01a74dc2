// Package huddle stores huddles and their turns.
package huddle

import (
	"context"
	"errors"
	"fmt"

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

// Huddle is one discussion.
type Huddle struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Topic  string
	Title  string
	Status Status
}

// Get returns the user's huddle. Another user's or a deleted one is apperror.NotFound.
func Get(ctx context.Context, db postgres.Querier, userID, huddleID uuid.UUID) (Huddle, error) {
	rows, _ := db.Query(ctx, `SELECT id, user_id, topic, title, status FROM huddles
		WHERE id = $1 AND user_id = $2 AND deleted_at IS NULL`, huddleID, userID)
	found, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[Huddle])
	if errors.Is(err, pgx.ErrNoRows) {
		return Huddle{}, apperror.New(apperror.NotFound, "huddle %s does not exist", huddleID)
	}
	if err != nil {
		return Huddle{}, fmt.Errorf("get huddle %s: %w", huddleID, err)
	}
	return found, nil
}
