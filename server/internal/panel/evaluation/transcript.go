package evaluation

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
)

// Transcript is a huddle in memory, in which every turn is played at once. It implements panel.TurnSink.
type Transcript struct {
	panel.Discussion
	lastSequence int
}

// AddTurn appends turn as played, and returns it for further changes.
func (t *Transcript) AddTurn(turn huddle.Turn) *huddle.Turn {
	t.lastSequence++
	turn.ID, turn.Sequence, turn.Status = uuid.New(), t.lastSequence, huddle.TurnPlayed
	t.Turns = append(t.Turns, turn)
	return &t.Turns[len(t.Turns)-1]
}

// AddUserTurn appends the user's words.
func (t *Transcript) AddUserTurn(text string) *huddle.Turn {
	return t.AddTurn(huddle.Turn{Speaker: huddle.User, Text: text})
}

// PlayRound appends advisor turns until the floor returns to the user.
func (t *Transcript) PlayRound(ctx context.Context, generator *panel.Generator, seed uuid.UUID) error {
	for request := (panel.TurnRequest{RoundSeed: seed}); ; request.RoundTurnCount++ {
		result, err := generator.GenerateTurn(ctx, t.Discussion, request, t)
		if err != nil || result.IsLastInRound {
			return err
		}
	}
}

// WaitForModel implements panel.TurnSink. The caller has loaded the model.
func (t *Transcript) WaitForModel(context.Context) error { return nil }

// StartTurn implements panel.TurnSink.
func (t *Transcript) StartTurn(_ context.Context, start panel.TurnStart) error {
	t.AddTurn(huddle.Turn{Speaker: start.AdvisorID, ReplyToTurnID: start.ReplyToTurnID, IsLastInRound: start.IsLastInRound})
	return nil
}

// AddSegment implements panel.TurnSink.
func (t *Transcript) AddSegment(_ context.Context, text string) error {
	turn := &t.Turns[len(t.Turns)-1]
	turn.Segments = append(turn.Segments, text)
	turn.Text = strings.Join(turn.Segments, " ")
	return nil
}
