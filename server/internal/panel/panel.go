// Package panel decides who speaks and what they say, and summarises a huddle.
package panel

import (
	"context"

	"github.com/google/uuid"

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
type Service struct{}
