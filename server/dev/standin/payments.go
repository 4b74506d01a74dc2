package standin

import (
	"context"
	"regexp"

	"quintet/server/internal/apperror"
)

var testPaymentPattern = regexp.MustCompile(`^test_([^_]+)_`)

// PaymentVerifier accepts every payment id of the form test_<packId>_<anything>.
type PaymentVerifier struct{}

// VerifyPayment implements credit.PaymentVerifier.
func (PaymentVerifier) VerifyPayment(_ context.Context, paymentID string) (packID string, err error) {
	match := testPaymentPattern.FindStringSubmatch(paymentID)
	if match == nil {
		return "", apperror.New(apperror.PaymentRejected, "paymentId must have the form test_<packId>_<anything>")
	}
	return match[1], nil
}
