package credit

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/page"
)

const entryPageSize = 50

// Reason says why the balance changed.
type Reason string

// The reasons.
const (
	Purchased Reason = "purchase"
	Used      Reason = "usage"
	Refunded  Reason = "refund"
)

// Entry is one row of the ledger, or in the history, the sum of a huddle's rows with one reason.
type Entry struct {
	ID       uuid.UUID
	Sequence int64
	Delta    int
	Reason   Reason
	HuddleID *uuid.UUID
	// HuddleTitle is set only in the history, and only while the huddle exists.
	HuddleTitle *string
	PaymentID   *string
	CreatedAt   time.Time
}

// GetBalance returns the user's balance.
func (s *Service) GetBalance(ctx context.Context, userID uuid.UUID) (int, error) {
	return GetBalance(ctx, s.pool, userID)
}

// ListEntries returns one page of the ledger, newest first.
func (s *Service) ListEntries(ctx context.Context, userID uuid.UUID, cursor string) (page.Page[Entry], error) {
	return s.queryEntries(ctx, userID, cursor, `
		SELECT id, sequence, delta, reason, huddle_id, NULL AS huddle_title, payment_id, created_at
		FROM credit_ledger WHERE user_id = $1 AND sequence < $2 ORDER BY sequence DESC LIMIT $3`)
}

// ListHistory is ListEntries with each huddle's entries summed by reason into the newest of them.
func (s *Service) ListHistory(ctx context.Context, userID uuid.UUID, cursor string) (page.Page[Entry], error) {
	return s.queryEntries(ctx, userID, cursor, `
		SELECT id, sequence, reason, huddle_id, payment_id, created_at,
			coalesce((SELECT sum(delta) FROM credit_ledger
				WHERE huddle_id = entry.huddle_id AND reason = entry.reason AND user_id = $1), delta) AS delta,
			(SELECT title FROM huddles WHERE id = entry.huddle_id AND user_id = $1 AND deleted_at IS NULL) AS huddle_title
		FROM credit_ledger AS entry
		WHERE user_id = $1 AND sequence < $2 AND NOT EXISTS (SELECT FROM credit_ledger
			WHERE huddle_id = entry.huddle_id AND reason = entry.reason AND user_id = $1 AND sequence > entry.sequence)
		ORDER BY sequence DESC LIMIT $3`)
}

func (s *Service) queryEntries(ctx context.Context, userID uuid.UUID, cursor, sql string) (page.Page[Entry], error) {
	beforeSequence, err := page.ParseCursor[int64](cursor, math.MaxInt64)
	if err != nil {
		return page.Page[Entry]{}, err
	}
	rows, _ := s.pool.Query(ctx, sql, userID, beforeSequence, entryPageSize+1)
	entries, err := pgx.CollectRows(rows, pgx.RowToStructByName[Entry])
	if err != nil {
		return page.Page[Entry]{}, fmt.Errorf("list ledger of user %s: %w", userID, err)
	}
	return page.New(entries, entryPageSize, func(entry Entry) int64 { return entry.Sequence })
}
