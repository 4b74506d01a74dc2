package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"

	"quintet/server/internal/account"
	"quintet/server/internal/apperror"
)

// The rules of a sign-in code.
const (
	SignInCodeLifetime    = 10 * time.Minute
	MaxSignInAttemptCount = 5
	signInCodeDigitCount  = 6
)

var errInvalidCode = apperror.New(apperror.InvalidCode, "code is wrong, expired or already used")

// SignInRequest exchanges a code for a token.
type SignInRequest struct {
	Email  string
	Code   string
	Device Device
	Client netip.Addr
}

// RequestSignInCode emails a code that replaces any earlier one for the address.
func (s *Service) RequestSignInCode(ctx context.Context, rawEmail string, client netip.Addr) error {
	email, err := account.NormalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	if err := s.countRequest(ctx, getClientKey(client), CodesPerClient); err != nil {
		return err
	}
	if err := s.countRequest(ctx, email, CodesPerEmail, DailyCodesPerEmail); err != nil {
		return err
	}
	code, err := generateCode(signInCodeDigitCount)
	if err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
		email, s.computeHash(email, code), s.Clock.Now().Add(SignInCodeLifetime))
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return s.Mailer.SendSignInCode(ctx, email, code)
}

// SignIn redeems a code. The first sign-in of an address creates its user.
func (s *Service) SignIn(ctx context.Context, request SignInRequest) (token string, user account.User, err error) {
	email, err := account.NormalizeEmail(request.Email)
	if err != nil {
		return "", user, err
	}
	if err := s.countRequest(ctx, getClientKey(request.Client), SignInsPerClient); err != nil {
		return "", user, err
	}
	codeHash := s.computeHash(email, request.Code)
	if err := s.checkSignInCode(ctx, email, codeHash); err != nil {
		return "", user, err
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2`, email, codeHash)
		if err != nil {
			return fmt.Errorf("redeem sign-in code: %w", err)
		}
		if result.RowsAffected() == 0 {
			return errInvalidCode
		}
		if err := s.resetRateLimits(ctx, tx, email, CodesPerEmail, DailyCodesPerEmail); err != nil {
			return err
		}
		if user, err = account.GetOrCreate(ctx, tx, email, s.Clock.Now()); err != nil {
			return err
		}
		token, err = s.createDeviceSession(ctx, tx, user.ID, request.Device)
		return err
	})
	return token, user, err
}

// checkSignInCode commits the attempt before it compares, so that concurrent guesses count too.
func (s *Service) checkSignInCode(ctx context.Context, email string, codeHash []byte) error {
	var expectedHash []byte
	err := s.Pool.QueryRow(ctx, `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND attempt_count < $2 AND expires_at > $3 RETURNING code_hash`,
		email, MaxSignInAttemptCount, s.Clock.Now()).Scan(&expectedHash)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if !hmac.Equal(codeHash, expectedHash) {
		return errInvalidCode
	}
	return nil
}
