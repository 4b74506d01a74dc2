// Package credit keeps the ledger and credits verified payments.
package credit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/apperror"
	"quintet/server/internal/clock"
	"quintet/server/internal/postgres"
)

// MaxGrantCount is the most credits that one purchase entry may add.
const MaxGrantCount = 1_000_000

// PaymentVerifier asks the store which pack a payment paid for.
type PaymentVerifier interface {
	// VerifyPayment returns apperror.PaymentRejected if the store does not confirm paymentID.
	VerifyPayment(ctx context.Context, paymentID string) (packID string, err error)
}

// Service sells credits and reads the ledger.
type Service struct {
	pool     *pgxpool.Pool
	clock    clock.Clock
	verifier PaymentVerifier
}

// NewService returns a Service. With a nil verifier, purchases are unavailable.
func NewService(pool *pgxpool.Pool, clock clock.Clock, verifier PaymentVerifier) *Service {
	return &Service{pool: pool, clock: clock, verifier: verifier}
}

// Pack is a number of credits on sale.
type Pack struct {
	ID         string
	Credits    int
	PriceMinor int
	Currency   string
}

// Purchase is the result of crediting a payment.
type Purchase struct {
	Balance int
	Credits int
	// IsDuplicate means that an earlier call credited the payment.
	IsDuplicate bool
}

// ListPacks returns the packs, smallest first.
func (s *Service) ListPacks(ctx context.Context) ([]Pack, error) {
	rows, _ := s.pool.Query(ctx, `SELECT id, credits, price_minor, currency FROM credit_packs ORDER BY credits`)
	packs, err := pgx.CollectRows(rows, pgx.RowToStructByName[Pack])
	if err != nil {
		return nil, fmt.Errorf("list credit packs: %w", err)
	}
	return packs, nil
}

// ConfirmPayment credits the pack that the verifier names, once per paymentID.
func (s *Service) ConfirmPayment(ctx context.Context, userID uuid.UUID, paymentID string) (Purchase, error) {
	if s.verifier == nil {
		return Purchase{}, apperror.New(apperror.PurchasesUnavailable, "this server has no payment verifier")
	}
	// A store may stop confirming a payment once it is consumed, so a retry does not ask it again.
	if purchase, err := findPurchase(ctx, s.pool, userID, paymentID); err != nil || purchase.IsDuplicate {
		return purchase, err
	}
	packID, err := s.verifier.VerifyPayment(ctx, paymentID)
	if err != nil {
		return Purchase{}, fmt.Errorf("verify payment: %w", err)
	}
	var creditCount int
	err = s.pool.QueryRow(ctx, `SELECT credits FROM credit_packs WHERE id = $1`, packID).Scan(&creditCount)
	if errors.Is(err, pgx.ErrNoRows) {
		return Purchase{}, apperror.New(apperror.PaymentRejected, "the payment is for an unknown pack")
	}
	if err != nil {
		return Purchase{}, fmt.Errorf("get credit pack %s: %w", packID, err)
	}
	return s.Grant(ctx, userID, creditCount, paymentID)
}

// Grant writes a purchase entry without asking the verifier, once per paymentID.
func (s *Service) Grant(ctx context.Context, userID uuid.UUID, creditCount int, paymentID string) (Purchase, error) {
	if creditCount < 1 || creditCount > MaxGrantCount {
		return Purchase{}, apperror.New(apperror.InvalidRequest,
			"credit count %d is not between 1 and %d", creditCount, MaxGrantCount)
	}
	var purchase Purchase
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		account, err := LockAccount(ctx, tx, userID)
		if err != nil {
			return err
		}
		err = account.addEntry(ctx, entryDraft{
			delta: creditCount, reason: Purchased, paymentID: &paymentID, createdAt: s.clock.Now(),
		})
		purchase = Purchase{Balance: account.Balance, Credits: creditCount}
		return err
	})
	if errors.Is(err, errPaymentCredited) {
		return findPurchase(ctx, s.pool, userID, paymentID)
	}
	return purchase, err
}

// findPurchase returns the zero Purchase if paymentID has not been credited.
func findPurchase(ctx context.Context, db postgres.Querier, userID uuid.UUID, paymentID string) (Purchase, error) {
	purchase := Purchase{IsDuplicate: true}
	var balance *int
	err := db.QueryRow(ctx, `
		SELECT delta, (SELECT credit_balance FROM users WHERE id = user_id AND id = $2)
		FROM credit_ledger WHERE payment_hash = $1`, hashPaymentID(paymentID), userID).Scan(&purchase.Credits, &balance)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return Purchase{}, nil
	case err != nil:
		return Purchase{}, fmt.Errorf("find purchase: %w", err)
	case balance == nil:
		return Purchase{}, apperror.New(apperror.PaymentRejected, "the payment was credited to another account")
	}
	purchase.Balance = *balance
	return purchase, nil
}

func hashPaymentID(paymentID string) []byte {
	hash := sha256.Sum256([]byte(paymentID))
	return hash[:]
}
