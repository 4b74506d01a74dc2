// Package panel decides who speaks and what they say, and summarises a huddle.
package panel

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/clock"
	"quintet/server/internal/huddle"
	"quintet/server/internal/queue"
)

// TurnRequest asks for the next advisor turn of a huddle.
type TurnRequest struct {
	HuddleID uuid.UUID
	// RoundSeed is the same for every turn of a round, also after a skip.
	RoundSeed uuid.UUID
	// RoundTurnCount is the number of advisor turns at the end of the transcript that belong to this round.
	RoundTurnCount int
	// SkippedAdvisorID was skipped before speaking in this round, and speaks only if nobody else is eligible.
	SkippedAdvisorID huddle.Speaker
}

// TurnStart describes an advisor turn before its first segment.
type TurnStart struct {
	AdvisorID     huddle.Speaker
	ReplyToTurnID *uuid.UUID
	IsLastInRound bool
}

// TurnSink receives one advisor turn: StartTurn once, then AddSegment for each segment.
type TurnSink interface {
	// WaitForModel precedes a turn that needs the model. A fixed text is spoken also while the model is down.
	WaitForModel(ctx context.Context) error
	StartTurn(ctx context.Context, start TurnStart) error
	AddSegment(ctx context.Context, text string) error
}

// Dependencies are what a Service is built from.
type Dependencies struct {
	Clock     clock.Clock
	Jobs      queue.Enqueuer
	Logger    *slog.Logger
	Materials MaterialSelector
	Model     PanelModel
	Pool      *pgxpool.Pool
}

// Service runs a Generator on stored huddles.
type Service struct {
	clock     clock.Clock
	gate      *priorityGate
	generator Generator
	jobs      queue.Enqueuer
	logger    *slog.Logger
	pool      *pgxpool.Pool
}

// NewService returns a Service. The caller registers its three jobs.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		clock:     dependencies.Clock,
		gate:      newPriorityGate(),
		generator: Generator{Model: dependencies.Model, Materials: dependencies.Materials, Logger: dependencies.Logger},
		jobs:      dependencies.Jobs,
		logger:    dependencies.Logger,
		pool:      dependencies.Pool,
	}
}

// GenerateTurn chooses the next advisor and streams the turn into sink. It returns sink's errors as they are.
// If the model fails before the first segment, the error wraps ErrModelUnavailable; after it, the turn just ends.
func (s *Service) GenerateTurn(ctx context.Context, request TurnRequest, sink TurnSink) error {
	s.gate.addLiveTurns(1)
	defer s.gate.addLiveTurns(-1)

	stored, err := getHuddle(ctx, s.pool, request.HuddleID)
	if err != nil {
		return err
	}
	discussion, err := loadDiscussion(ctx, s.pool, stored, stored.ThroughSequence)
	if err != nil {
		return err
	}
	result, err := s.generator.GenerateTurn(ctx, discussion, request, sink)
	if err != nil || !result.IsLastInRound {
		return err
	}

	// The turn is complete without these jobs, and the next round queues them again.
	if err := s.enqueueRoundJobs(ctx, stored, result.MemorySequence); err != nil && ctx.Err() == nil {
		s.logger.WarnContext(ctx, "could not enqueue title or rolling summary", "huddleId", request.HuddleID, "error", err)
	}
	return nil
}

// WaitUntilReady returns at once if the model is loaded, and otherwise loads it.
func (s *Service) WaitUntilReady(ctx context.Context) error {
	return s.generator.Model.WaitUntilReady(ctx)
}

// SupportsVision reports whether advisors can see images.
func (s *Service) SupportsVision(ctx context.Context) bool {
	return s.generator.Model.SupportsVision(ctx)
}
