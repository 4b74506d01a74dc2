package live

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

// Position is cumulative: the earlier turns of the round were played in full, and playback of the
// first SegmentCount segments of TurnID has started.
type Position struct {
	TurnID       uuid.UUID
	SegmentCount int
}

// Playback is a report of the audio device.
type Playback struct {
	Epoch    int
	Position Position
	// IsFinished means that playback has stopped and the user has the floor.
	IsFinished bool
}

// ReportPlayback stores how far playback has come, and who is speaking.
func (s *Service) ReportPlayback(ctx context.Context, ref huddle.Ref, playback Playback) error {
	return s.changePlayback(ctx, ref, playback, func(c *change, turn huddle.Turn) error {
		if c.Status == huddle.Active && c.IsLatestRound(turn.RoundID) {
			c.CurrentSpeaker = turn.Speaker
			if playback.IsFinished || turn.Status == huddle.TurnDiscarded {
				c.CurrentSpeaker = huddle.User
			}
		}
		return c.applyPosition(ctx, &playback.Position)
	})
}

// InterruptTurn discards what was not played of the position's round, and cancels its generation.
func (s *Service) InterruptTurn(ctx context.Context, ref huddle.Ref, playback Playback) error {
	err := s.changePlayback(ctx, ref, playback, func(c *change, turn huddle.Turn) error {
		return c.interruptRound(ctx, turn.RoundID, playback.Position)
	})
	if err == nil {
		s.WakeLoop(ref.ID)
	}
	return err
}

func (s *Service) changePlayback(
	ctx context.Context, ref huddle.Ref, playback Playback, edit func(c *change, turn huddle.Turn) error,
) error {
	return s.changeTurns(ctx, ref, func(c *change) error {
		if err := c.checkEpoch(playback.Epoch); err != nil {
			return err
		}
		turn, err := c.getAdvisorTurn(ctx, playback.Position.TurnID)
		if err != nil {
			return err
		}
		return edit(c, turn)
	})
}

func (c *change) getAdvisorTurn(ctx context.Context, turnID uuid.UUID) (huddle.Turn, error) {
	pendingTurns, err := c.listPendingTurns(ctx)
	if err != nil {
		return huddle.Turn{}, err
	}
	if index := findTurnIndex(pendingTurns, turnID); index >= 0 {
		return pendingTurns[index], nil
	}
	turn, err := huddle.GetTurn(ctx, c.tx, c.UserID, c.ID, turnID)
	if err == nil && turn.Speaker == huddle.User {
		return turn, apperror.New(apperror.InvalidRequest, "playbackPosition names the user's turn %s", turnID)
	}
	return turn, err
}

func (c *change) listPendingTurns(ctx context.Context) (turns []huddle.Turn, err error) {
	if c.pendingTurns == nil {
		c.pendingTurns, err = huddle.ListPendingTurns(ctx, c.tx, c.ID)
	}
	return c.pendingTurns, err
}

func findTurnIndex(turns []huddle.Turn, turnID uuid.UUID) int {
	return slices.IndexFunc(turns, func(turn huddle.Turn) bool { return turn.ID == turnID })
}

func (c *change) applyPosition(ctx context.Context, position *Position) error {
	return c.editPending(ctx, position, func(*huddle.Turn) {})
}

// discardPending applies position, discards every pending turn and closes the round.
func (c *change) discardPending(ctx context.Context, position *Position) error {
	c.IsRoundOpen, c.CurrentSpeaker = false, huddle.User
	return c.editPending(ctx, position, (*huddle.Turn).Discard)
}

// interruptRound is discardPending unless a newer round has started, which discarded roundID already.
func (c *change) interruptRound(ctx context.Context, roundID uuid.UUID, position Position) error {
	if !c.IsLatestRound(roundID) {
		return nil
	}
	return c.discardPending(ctx, &position)
}

// editPending applies position and then edit to the pending turns, and saves those that changed.
// All pending turns belong to the latest round. A position that names no pending turn is outdated.
func (c *change) editPending(ctx context.Context, position *Position, edit func(turn *huddle.Turn)) error {
	turns, err := c.listPendingTurns(ctx)
	if err != nil {
		return err
	}
	positionIndex := -1
	if position != nil {
		positionIndex = findTurnIndex(turns, position.TurnID)
	}
	for index, turn := range turns {
		storedProgress := turn.GetProgress()
		if index < positionIndex {
			turn.Play(len(turn.Segments))
		} else if index == positionIndex {
			turn.Play(position.SegmentCount)
		}
		edit(&turn)
		if turn.GetProgress() == storedProgress {
			continue
		}
		c.pendingTurns, c.changedTurns = nil, append(c.changedTurns, turn)
		if err := huddle.SaveProgress(ctx, c.tx, turn); err != nil {
			return err
		}
	}
	return nil
}

// completeTurn ends the turn that was being generated with the segments that it has. The device may
// have played them, so they are kept also if their generation was cut off.
func (c *change) completeTurn(ctx context.Context) error {
	return c.editPending(ctx, nil, func(turn *huddle.Turn) {
		turn.Complete()
		if turn.IsLastInRound && turn.Status != huddle.TurnDiscarded {
			c.IsRoundOpen = false
		}
	})
}
