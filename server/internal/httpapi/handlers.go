// Package httpapi implements the OpenAPI document on Gin. Handlers decode, call a service and respond.
package httpapi

import (
	"context"

	"quintet/server/api"
	"quintet/server/internal/attachment"
	"quintet/server/internal/auth"
	"quintet/server/internal/clock"
	"quintet/server/internal/credit"
	"quintet/server/internal/live"
	"quintet/server/internal/panel"
	"quintet/server/internal/speech"
)

// Handlers implements api.StrictServerInterface. A returned error becomes an Error response.
type Handlers struct {
	api.StrictServerInterface

	Attachments *attachment.Service
	Clock       clock.Clock
	Credits     *credit.Service
	Live        *live.Service
	Panel       *panel.Service
	Speech      *speech.Service
}

type sessionKey struct{}

// getSession returns the caller of a route that requires a token.
func getSession(ctx context.Context) auth.Session {
	session, _ := ctx.Value(sessionKey{}).(auth.Session)
	return session
}
