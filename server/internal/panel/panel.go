// Package panel decides who speaks and what they say, and summarises a huddle.
package panel

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/huddle"
)

// TurnRequest asks for the next advisor turn of a huddle.
type TurnRequest struct {
	HuddleID uuid.UUID
	// RoundSeed is the same for every turn of a round, also after a skip.
	RoundSeed uuid.UUID
	// RoundTurnCount is the number of advisor turns at the end of the transcript that belong to this round.
	RoundTurnCount int
}

// TurnStart describes an advisor turn before its first segment.
type TurnStart struct {
	AdvisorID     huddle.Speaker
	ReplyToTurnID *uuid.UUID
	IsLastInRound bool
}

// TurnSink receives one advisor turn: StartTurn once, then AddSegment for each segment.
type TurnSink interface {
	StartTurn(ctx context.Context, start TurnStart) error
	AddSegment(ctx context.Context, text string) error
}

// Service generates advisor turns, titles and summaries.
type Service struct {
	Model PanelModel
}

// GenerateTurn chooses the next advisor and streams the turn into sink.
func (s *Service) GenerateTurn(_ context.Context, _ TurnRequest, _ TurnSink) error {
	return ErrModelUnavailable
}

// WaitUntilReady returns at once if the model is loaded, and otherwise loads it.
func (s *Service) WaitUntilReady(ctx context.Context) error { return s.Model.WaitUntilReady(ctx) }

// SupportsVision reports whether advisors can see images.
func (s *Service) SupportsVision(ctx context.Context) bool { return s.Model.SupportsVision(ctx) }

// EnqueueSummaries queues the summaries of a huddle that ends in tx.
func (s *Service) EnqueueSummaries(_ context.Context, _ pgx.Tx, _ uuid.UUID) error { return nil }
