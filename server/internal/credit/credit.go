// Package credit keeps the ledger and credits verified payments.
package credit

import "context"

// Service is the entry to the package.
type Service struct{}

// PaymentVerifier asks the store which pack a payment paid for.
type PaymentVerifier interface {
	// VerifyPayment returns apperror.PaymentRejected if the store does not confirm paymentID.
	VerifyPayment(ctx context.Context, paymentID string) (packID string, err error)
}
