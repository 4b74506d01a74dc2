// Package httpapi implements the OpenAPI document on Gin. Handlers decode, call a service and respond.
package httpapi

import (
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgxpool"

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
	Attachments   *attachment.Service
	Auth          *auth.Service
	Clock         clock.Clock
	Credits       *credit.Service
	Live          *live.Service
	Panel         *panel.Service
	Pool          *pgxpool.Pool
	Transcription *speech.TranscriptionService
	Voices        *speech.VoiceService

	// HasPaymentVerifier is reported as the purchases capability.
	HasPaymentVerifier bool
	// IsDraining fails the readiness check from the start of a shutdown.
	IsDraining *atomic.Bool
}

var _ api.StrictServerInterface = (*Handlers)(nil)
