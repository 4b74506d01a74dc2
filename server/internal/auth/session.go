package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
)

const (
	// SessionIdleTimeout ends a device session that has made no request for this long.
	SessionIdleTimeout = 180 * 24 * time.Hour
	// lastSeenPrecision keeps authentication from writing on every request.
	lastSeenPrecision = time.Minute
	glassesKind       = "glasses"
)

var errUnauthorized = apperror.New(apperror.Unauthorized, "token is missing, invalid or revoked")

// Session is the device session that a valid token names.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceKind string
}

// Authenticator checks a session token. It returns apperror.Unauthorized for an invalid,
// revoked or glasses token.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (Session, error)
}

// Authenticate implements Authenticator.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	session, err := s.resolveToken(ctx, token)
	if session.DeviceKind == glassesKind {
		return Session{}, errUnauthorized
	}
	return session, err
}

// AuthenticateGlasses accepts only a glasses token.
func (s *Service) AuthenticateGlasses(ctx context.Context, token string) (Session, error) {
	session, err := s.resolveToken(ctx, token)
	if err == nil && session.DeviceKind != glassesKind {
		return Session{}, errUnauthorized
	}
	return session, err
}

func (s *Service) resolveToken(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Session{}, errUnauthorized
	}
	now := s.Clock.Now()
	session := Session{ID: sessionID}
	var lastSeenAt time.Time
	err = s.Pool.QueryRow(ctx, `SELECT user_id, kind, last_seen_at FROM device_sessions
		WHERE id = $1 AND last_seen_at > $2`, sessionID, now.Add(-SessionIdleTimeout)).
		Scan(&session.UserID, &session.DeviceKind, &lastSeenAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, errUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("get device session %s: %w", sessionID, err)
	}
	if now.Sub(lastSeenAt) >= lastSeenPrecision {
		if _, err := s.Pool.Exec(ctx, `UPDATE device_sessions SET last_seen_at = $2 WHERE id = $1`, sessionID, now); err != nil {
			return Session{}, fmt.Errorf("update device session %s: %w", sessionID, err)
		}
	}
	return session, nil
}

// signToken sets no expiry claim: a token is valid exactly as long as its device session exists.
func (s *Service) signToken(session Session) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:       session.ID.String(),
		Subject:  session.UserID.String(),
		IssuedAt: jwt.NewNumericDate(s.Clock.Now()),
	}).SignedString(s.Secret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.Secret, nil }
	_, err = jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
