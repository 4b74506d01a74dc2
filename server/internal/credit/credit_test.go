package credit_test

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/clock"
	"quintet/server/internal/credit"
	"quintet/server/internal/huddle"
	"quintet/server/test/testdb"
)

// packVerifier accepts "packID:anything".
type packVerifier struct{ callCount atomic.Int32 }

func (v *packVerifier) VerifyPayment(_ context.Context, paymentID string) (string, error) {
	v.callCount.Add(1)
	packID, _, isValid := strings.Cut(paymentID, ":")
	if !isValid {
		return "", apperror.New(apperror.PaymentRejected, "unknown payment")
	}
	return packID, nil
}

type fixture struct {
	*credit.Service
	t        *testing.T
	pool     *pgxpool.Pool
	userID   uuid.UUID
	verifier *packVerifier
}

func newFixture(t *testing.T) fixture {
	pool, verifier := testdb.New(t), &packVerifier{}
	return fixture{credit.NewService(pool, clock.System{}, verifier), t, pool, testdb.InsertUser(t, pool), verifier}
}

func (f fixture) confirmPayment(paymentID string) credit.Purchase {
	purchase, err := f.ConfirmPayment(f.t.Context(), f.userID, paymentID)
	assert.NoError(f.t, err)
	return purchase
}

func (f fixture) withAccount(run func(tx pgx.Tx, account *credit.Account) error) error {
	return pgx.BeginFunc(f.t.Context(), f.pool, func(tx pgx.Tx) error {
		account, err := credit.LockAccount(f.t.Context(), tx, f.userID)
		require.NoError(f.t, err)
		return run(tx, account)
	})
}

func (f fixture) chargeMinutes(huddleID uuid.UUID, minuteCount int) error {
	return f.withAccount(func(_ pgx.Tx, account *credit.Account) error {
		return account.Charge(f.t.Context(), huddleID, minuteCount, time.Now())
	})
}

func TestThreePacksAreOnSale(t *testing.T) {
	packs, err := newFixture(t).ListPacks(t.Context())

	require.NoError(t, err)
	require.Equal(t, []credit.Pack{
		{ID: "credits-30", Credits: 30, PriceMinor: 499, Currency: "USD"},
		{ID: "credits-120", Credits: 120, PriceMinor: 1599, Currency: "USD"},
		{ID: "credits-300", Credits: 300, PriceMinor: 3499, Currency: "USD"},
	}, packs)
}

func TestConcurrentConfirmationsCreditAPaymentOnce(t *testing.T) {
	f := newFixture(t)
	var creditedCount atomic.Int32

	var confirmations sync.WaitGroup
	for range 20 {
		confirmations.Go(func() {
			purchase := f.confirmPayment("credits-120:a")
			assert.Equal(t, 120, purchase.Balance)
			if !purchase.IsDuplicate {
				creditedCount.Add(1)
			}
		})
	}
	confirmations.Wait()

	require.EqualValues(t, 1, creditedCount.Load())
}

func TestRepeatedConfirmationDoesNotAskTheStoreAgain(t *testing.T) {
	f := newFixture(t)
	f.confirmPayment("credits-30:a")

	require.Equal(t, credit.Purchase{Balance: 30, Credits: 30, IsDuplicate: true}, f.confirmPayment("credits-30:a"))
	require.EqualValues(t, 1, f.verifier.callCount.Load())
}

func TestUnverifiedUnknownAndForeignPaymentsAreRejected(t *testing.T) {
	f := newFixture(t)
	f.confirmPayment("credits-30:a")
	otherUserID := testdb.InsertUser(t, f.pool)

	for _, paymentID := range []string{"invented", "credits-999:a", "credits-30:a"} {
		_, err := f.ConfirmPayment(t.Context(), otherUserID, paymentID)
		require.Equal(t, apperror.PaymentRejected, apperror.GetCode(err), paymentID)
	}
}

func TestPaymentOfADeletedAccountIsNotCreditedAgain(t *testing.T) {
	f := newFixture(t)
	f.confirmPayment("credits-30:a")
	require.NoError(t, f.withAccount(func(_ pgx.Tx, account *credit.Account) error { return account.Delete(t.Context()) }))

	_, err := f.ConfirmPayment(t.Context(), testdb.InsertUser(t, f.pool), "credits-30:a")

	require.Equal(t, apperror.PaymentRejected, apperror.GetCode(err))
}

func TestPurchasesAreUnavailableWithoutAVerifier(t *testing.T) {
	f := newFixture(t)

	_, err := credit.NewService(f.pool, clock.System{}, nil).ConfirmPayment(t.Context(), f.userID, "credits-30:a")

	require.Equal(t, apperror.PurchasesUnavailable, apperror.GetCode(err))
}

func TestGrantOutsideItsRangeIsInvalid(t *testing.T) {
	f := newFixture(t)

	for _, creditCount := range []int{0, -5, credit.MaxGrantCount + 1} {
		_, err := f.Grant(t.Context(), f.userID, creditCount, uuid.NewString())
		require.Equal(t, apperror.InvalidRequest, apperror.GetCode(err), creditCount)
	}
}

func TestDatabaseRefusesAChargeAboveTheBalance(t *testing.T) {
	f := newFixture(t)
	f.confirmPayment("credits-30:a")

	require.ErrorContains(t, f.chargeMinutes(uuid.New(), 31), "credit_balance")
}

func TestHistorySumsEachHuddlesEntriesByReason(t *testing.T) {
	f := newFixture(t)
	f.confirmPayment("credits-30:a")
	bakeryID, deletedID := uuid.New(), uuid.New()
	require.NoError(t, f.withAccount(func(tx pgx.Tx, account *credit.Account) error {
		_, err := huddle.Insert(t.Context(), tx, f.userID, huddle.Draft{ID: bakeryID, Topic: "Bakery"}, time.Now())
		return errors.Join(err,
			account.Charge(t.Context(), bakeryID, 2, time.Now()),
			account.Charge(t.Context(), deletedID, 4, time.Now()),
			account.Charge(t.Context(), bakeryID, 1, time.Now()),
			account.Refund(t.Context(), bakeryID, 1, time.Now()))
	}))

	history, err := f.ListHistory(t.Context(), f.userID, "")

	require.NoError(t, err)
	var descriptions []string
	for _, entry := range history.Items {
		descriptions = append(descriptions, fmt.Sprintf("%s %d %s", entry.Reason, entry.Delta, *cmp.Or(entry.HuddleTitle, new("-"))))
	}
	require.Equal(t, []string{"refund 1 Bakery", "usage -3 Bakery", "usage -4 -", "purchase 30 -"}, descriptions)
}

func TestHistoryCountsAHuddleOnceAcrossPages(t *testing.T) {
	f := newFixture(t)
	f.confirmPayment("credits-300:a")
	for index := range 120 {
		require.NoError(t, f.chargeMinutes(uuid.UUID{0: byte(index % 60)}, 1))
	}

	var entryCount, sum int
	for cursor := new(""); cursor != nil; {
		history, err := f.ListHistory(t.Context(), f.userID, *cursor)
		require.NoError(t, err)
		for _, entry := range history.Items {
			entryCount, sum = entryCount+1, sum+entry.Delta
		}
		cursor = history.NextCursor
	}

	require.Equal(t, 61, entryCount)
	require.Equal(t, 180, sum)
}
