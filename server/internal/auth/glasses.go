package auth

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
)

const (
	// GlassesCodeLifetime is the time that a user has to enter a link code.
	GlassesCodeLifetime = 5 * time.Minute
	// A link code is longer than a sign-in code, because no email address goes with it.
	glassesCodeDigitCount = 8
)

// CreateGlassesCode returns a link code that replaces the user's earlier one.
func (s *Service) CreateGlassesCode(ctx context.Context, userID uuid.UUID) (string, error) {
	code, err := generateCode(glassesCodeDigitCount)
	if err != nil {
		return "", err
	}
	result, err := s.Pool.Exec(ctx, `INSERT INTO glasses_codes (user_id, code_hash, expires_at)
		(SELECT id, $2, $3 FROM users WHERE id = $1 AND (settings -> 'glassesLinked')::boolean FOR SHARE)
		ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3`,
		userID, s.computeHash(glassesKind, code), s.Clock.Now().Add(GlassesCodeLifetime))
	if err != nil {
		return "", fmt.Errorf("store glasses code: %w", err)
	}
	if result.RowsAffected() == 0 {
		return "", apperror.New(apperror.GlassesNotLinked, "setting glassesLinked is false")
	}
	return code, nil
}

// LinkGlasses redeems a link code, ignoring spaces in it, for a glasses token.
func (s *Service) LinkGlasses(ctx context.Context, code string, client netip.Addr) (token string, err error) {
	if err := s.countRequest(ctx, getClientKey(client), GlassesLinksPerClient); err != nil {
		return "", err
	}
	codeHash := s.computeHash(glassesKind, strings.ReplaceAll(code, " ", ""))
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var userID uuid.UUID
		err := tx.QueryRow(ctx, `DELETE FROM glasses_codes WHERE code_hash = $1 AND expires_at > $2 RETURNING user_id`,
			codeHash, s.Clock.Now()).Scan(&userID)
		if errors.Is(err, pgx.ErrNoRows) {
			return errInvalidCode
		}
		if err != nil {
			return fmt.Errorf("redeem glasses code: %w", err)
		}
		token, err = s.createDeviceSession(ctx, tx, userID, Device{Kind: glassesKind})
		return err
	})
	return token, err
}
