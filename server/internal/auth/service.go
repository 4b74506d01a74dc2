// Package auth signs users in with emailed codes, and issues and checks their tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/clock"
)

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// Service issues codes and tokens.
type Service struct {
	Clock  clock.Clock
	Mailer Mailer
	Pool   *pgxpool.Pool
	// Secret signs the tokens and keys the hashes of codes and rate limits.
	Secret []byte
}

// computeHash is keyed, because a plain hash of a short code is reversed by enumeration.
func (s *Service) computeHash(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}

func generateCode(digitCount int) (string, error) {
	upperBound := new(big.Int).Exp(big.NewInt(10), big.NewInt(int64(digitCount)), nil)
	number, err := rand.Int(rand.Reader, upperBound)
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%0*d", digitCount, number), nil
}
