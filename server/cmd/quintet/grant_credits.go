package main

import (
	"context"
	"errors"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"quintet/server/internal/account"
	"quintet/server/internal/clock"
	"quintet/server/internal/credit"
)

// runGrantCredits credits a PAYMENT_ID once, so a script may repeat the command.
func runGrantCredits(ctx context.Context, args []string) error {
	if len(args) < 2 || len(args) > 3 {
		return errors.New("usage: quintet grant-credits EMAIL CREDIT_COUNT [PAYMENT_ID]")
	}
	creditCount, err := strconv.Atoi(args[1])
	if err != nil {
		return fmt.Errorf("CREDIT_COUNT must be an integer, got %q", args[1])
	}
	paymentID := "grant_" + uuid.NewString()
	if len(args) == 3 {
		paymentID = args[2]
	}

	pool, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	user, err := account.GetByEmail(ctx, pool, args[0])
	if err != nil {
		return fmt.Errorf("find an account that has signed in as %q: %w", args[0], err)
	}
	purchase, err := credit.NewService(pool, clock.System{}, nil).Grant(ctx, user.ID, creditCount, paymentID)
	if err != nil {
		return err
	}
	if purchase.IsDuplicate {
		fmt.Printf("Payment %s was already credited. The balance is %d.\n", paymentID, purchase.Balance)
		return nil
	}
	fmt.Printf("Granted %d credits as payment %s. The balance is %d.\n", creditCount, paymentID, purchase.Balance)
	return nil
}
