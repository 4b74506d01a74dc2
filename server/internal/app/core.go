// Package app wires the services, adapters and jobs into one server.
package app

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/clock"
	"quintet/server/internal/jobs"
	"quintet/server/internal/storage"
)

// core holds what every feature is wired with.
type core struct {
	clock   clock.Clock
	jobs    *jobs.Runner
	logger  *slog.Logger
	pool    *pgxpool.Pool
	storage storage.Directory
	// tasks run from start-up until their context is cancelled.
	tasks []func(ctx context.Context) error
}
