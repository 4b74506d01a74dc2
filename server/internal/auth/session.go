// Package auth signs users in with emailed codes, and issues and checks their tokens.
package auth

import (
	"context"

	"github.com/google/uuid"
)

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
