package huddle

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/postgres"
	"quintet/server/internal/storage"
)

// PurgeJob removes the rows and files of every hidden huddle.
type PurgeJob struct{}

// Kind implements queue.Job.
func (PurgeJob) Kind() string { return "purge_huddles" }

// HideAll hides every huddle of the user. None may be active.
func HideAll(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, `UPDATE huddles SET deleted_at = $2 WHERE user_id = $1 AND deleted_at IS NULL`, userID, now)
	if err != nil {
		return fmt.Errorf("hide huddles of user %s: %w", userID, err)
	}
	return nil
}

// HideNeverStarted hides the never-started huddles of the owner of created, except created and the
// newest keptCount others, and returns them.
func HideNeverStarted(ctx context.Context, tx pgx.Tx, created Huddle, keptCount int) ([]Ref, error) {
	return queryAll[Ref](ctx, tx, "never-started huddles", `
		UPDATE huddles SET deleted_at = $3 WHERE id IN (
			SELECT id FROM huddles WHERE user_id = $1 AND id <> $2 AND epoch = 0 AND deleted_at IS NULL
			ORDER BY created_at DESC OFFSET $4)
		RETURNING id, user_id`, created.UserID, created.ID, created.CreatedAt, keptCount)
}

// Purge runs PurgeJob. One huddle's failure does not hold up the others.
func Purge(ctx context.Context, db postgres.Querier, directory storage.Directory) error {
	rows, _ := db.Query(ctx, `SELECT id FROM huddles WHERE deleted_at IS NOT NULL`)
	huddleIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("list hidden huddles: %w", err)
	}
	var failures []error
	for _, huddleID := range huddleIDs {
		// The row goes last: it is what makes the next run retry the files.
		err := os.RemoveAll(directory.GetHuddlePath(huddleID))
		if err == nil {
			_, err = db.Exec(ctx, `DELETE FROM huddles WHERE id = $1 AND deleted_at IS NOT NULL`, huddleID)
		}
		if err != nil {
			failures = append(failures, fmt.Errorf("purge huddle %s: %w", huddleID, err))
		}
	}
	return errors.Join(failures...)
}
