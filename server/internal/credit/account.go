package credit

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/notify"
	"quintet/server/internal/postgres"
)

// maxDailyRefundCount limits RefundMinute, because a user may be able to make the model fail.
const maxDailyRefundCount = 3

var errPaymentCredited = errors.New("the payment is in the ledger already")

// Account is a user's balance, locked until its transaction ends.
type Account struct {
	UserID  uuid.UUID
	Balance int
	tx      pgx.Tx
}

// LockAccount locks the user's row. A transaction takes this lock before any huddle's.
func LockAccount(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (*Account, error) {
	balance, err := queryBalance(ctx, tx, `SELECT credit_balance FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID)
	if err != nil {
		return nil, err
	}
	return &Account{UserID: userID, Balance: balance, tx: tx}, nil
}

// GetBalance returns the user's balance.
func GetBalance(ctx context.Context, db postgres.Querier, userID uuid.UUID) (int, error) {
	return queryBalance(ctx, db, `SELECT credit_balance FROM users WHERE id = $1`, userID)
}

func queryBalance(ctx context.Context, db postgres.Querier, sql string, userID uuid.UUID) (int, error) {
	var balance int
	err := db.QueryRow(ctx, sql, userID).Scan(&balance)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, apperror.New(apperror.Unauthorized, "user %s does not exist", userID)
	}
	if err != nil {
		return 0, fmt.Errorf("get balance of user %s: %w", userID, err)
	}
	return balance, nil
}

// Charge takes minuteCount credits for a huddle's active time.
func (a *Account) Charge(ctx context.Context, huddleID uuid.UUID, minuteCount int, now time.Time) error {
	return a.addEntry(ctx, entryDraft{delta: -minuteCount, reason: Used, huddleID: &huddleID, createdAt: now})
}

// Refund returns minuteCount credits that were charged for a huddle.
func (a *Account) Refund(ctx context.Context, huddleID uuid.UUID, minuteCount int, now time.Time) error {
	return a.addEntry(ctx, entryDraft{delta: minuteCount, reason: Refunded, huddleID: &huddleID, createdAt: now})
}

// RefundMinute returns one credit, unless it has done so maxDailyRefundCount times in the last 24 hours.
func (a *Account) RefundMinute(ctx context.Context, huddleID uuid.UUID, now time.Time) (isRefunded bool, err error) {
	var refundCount int
	err = a.tx.QueryRow(ctx, `SELECT count(*) FROM credit_ledger WHERE user_id = $1 AND is_limited AND created_at > $2`,
		a.UserID, now.Add(-24*time.Hour)).Scan(&refundCount)
	if err != nil {
		return false, fmt.Errorf("count refunds of user %s: %w", a.UserID, err)
	}
	if refundCount >= maxDailyRefundCount {
		return false, nil
	}
	return true, a.addEntry(ctx, entryDraft{
		delta: 1, reason: Refunded, huddleID: &huddleID, isLimited: true, createdAt: now,
	})
}

// Delete anonymises the ledger and deletes the user's row, with the rows that cascade from it.
func (a *Account) Delete(ctx context.Context) error {
	_, err := a.tx.Exec(ctx,
		`UPDATE credit_ledger SET user_id = NULL, huddle_id = NULL, payment_id = NULL WHERE user_id = $1`, a.UserID)
	if err != nil {
		return fmt.Errorf("anonymise ledger of user %s: %w", a.UserID, err)
	}
	if _, err := a.tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, a.UserID); err != nil {
		return fmt.Errorf("delete user %s: %w", a.UserID, err)
	}
	return nil
}

type entryDraft struct {
	delta     int
	reason    Reason
	huddleID  *uuid.UUID
	paymentID *string
	isLimited bool
	createdAt time.Time
}

// addEntry is the only writer of the balance, which therefore equals the sum of the ledger.
func (a *Account) addEntry(ctx context.Context, entry entryDraft) error {
	var paymentHash []byte
	if entry.paymentID != nil {
		paymentHash = hashPaymentID(*entry.paymentID)
	}
	err := a.tx.QueryRow(ctx, `
		WITH entry AS (
			INSERT INTO credit_ledger (id, user_id, delta, reason, huddle_id, payment_id, payment_hash, is_limited, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (payment_hash) DO NOTHING RETURNING delta)
		UPDATE users SET credit_balance = credit_balance + entry.delta FROM entry WHERE id = $2 RETURNING credit_balance`,
		uuid.New(), a.UserID, entry.delta, entry.reason, entry.huddleID, entry.paymentID, paymentHash,
		entry.isLimited, entry.createdAt).Scan(&a.Balance)
	if errors.Is(err, pgx.ErrNoRows) {
		return errPaymentCredited
	}
	if err != nil {
		return fmt.Errorf("add %s entry of %d credits: %w", entry.reason, entry.delta, err)
	}
	return notify.Publish(ctx, a.tx, notify.Event{Kind: notify.BalanceChanged, UserID: a.UserID})
}
