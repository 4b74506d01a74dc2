// Package live runs active huddles, and owns the transactions that span huddles and credits.
//
// Commands change PostgreSQL on any instance and publish the huddle's id. The huddle's loop, on the
// instance that holds the audio device's socket, then rereads the database and acts on it.
package live

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/clock"
	"quintet/server/internal/huddle"
	"quintet/server/internal/page"
	"quintet/server/internal/panel"
	"quintet/server/internal/queue"
)

// Panel is the part of panel.Service that a huddle needs.
type Panel interface {
	GenerateTurn(ctx context.Context, request panel.TurnRequest, sink panel.TurnSink) error
	WaitUntilReady(ctx context.Context) error
	EnqueueSummaries(ctx context.Context, tx pgx.Tx, huddleID uuid.UUID) error
}

// Dependencies are what a Service is built from.
type Dependencies struct {
	Clock  clock.Clock
	Jobs   queue.Enqueuer
	Logger *slog.Logger
	Panel  Panel
	Pool   *pgxpool.Pool
}

// Service is the entry to the package.
type Service struct {
	clock  clock.Clock
	jobs   queue.Enqueuer
	logger *slog.Logger
	panel  Panel
	pool   *pgxpool.Pool

	isDraining atomic.Bool
	// streamingTurnCount counts the advisor turns that have a segment and are not complete.
	streamingTurnCount atomic.Int64

	loopsMutex sync.Mutex
	// loops holds this instance's loops by huddle id.
	loops map[uuid.UUID]*huddleLoop
}

// NewService returns a Service. Huddles are metered while RunMeter runs.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		clock:  dependencies.Clock,
		jobs:   dependencies.Jobs,
		logger: dependencies.Logger,
		panel:  dependencies.Panel,
		pool:   dependencies.Pool,
		loops:  map[uuid.UUID]*huddleLoop{},
	}
}

// GetHuddle returns the user's huddle.
func (s *Service) GetHuddle(ctx context.Context, ref huddle.Ref) (huddle.Huddle, error) {
	return huddle.Get(ctx, s.pool, ref.UserID, ref.ID)
}

// ListHuddles returns one page of the user's huddles that match query.
func (s *Service) ListHuddles(ctx context.Context, userID uuid.UUID, query, cursor string) (page.Page[huddle.Huddle], error) {
	return huddle.List(ctx, s.pool, userID, query, cursor)
}

// ListTurns returns one page of a huddle's turns.
func (s *Service) ListTurns(ctx context.Context, query huddle.TurnQuery) (page.Page[huddle.Turn], error) {
	return huddle.ListTurns(ctx, s.pool, query)
}
