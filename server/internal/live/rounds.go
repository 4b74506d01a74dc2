package live

import (
	"context"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

// A huddle earns one round per roundCost of active time, and may spend roundBurstTime ahead: 30 rounds
// at once, then 30 a minute. Active time is paid for, so one credit buys a bounded amount of model
// work. A round past the allowance starts at most roundCost late; no turn is refused.
const (
	roundCost      = 2 * time.Second
	roundBurstTime = time.Minute
)

// RoundCreation is the input of CreateRound.
type RoundCreation struct {
	ID    uuid.UUID
	Epoch int
	// IsSkip regenerates the rest of the round of Position instead of starting afresh.
	IsSkip   bool
	Position *Position
}

// CreateRound discards the pending turns and starts a round without a user turn.
// A retry returns the stored round.
func (s *Service) CreateRound(ctx context.Context, ref huddle.Ref, creation RoundCreation) (huddle.Round, error) {
	if creation.IsSkip && creation.Position == nil {
		return huddle.Round{}, apperror.New(apperror.InvalidRequest, "a skip needs a playbackPosition")
	}
	var round huddle.Round
	_, err := s.changeHuddle(ctx, ref, func(c *change) (err error) {
		if round, err = huddle.GetRound(ctx, c.tx, c.ID, creation.ID); apperror.GetCode(err) != apperror.NotFound {
			return err
		}
		if err := c.checkActive(creation.Epoch); err != nil {
			return err
		}
		if creation.IsSkip {
			round, err = c.skipTurn(ctx, creation.ID, *creation.Position)
			return err
		}
		round = huddle.Round{ID: creation.ID, HasReplies: true}
		return c.replaceRound(ctx, creation.ID, creation.Position)
	})
	return round, err
}

func (c *change) skipTurn(ctx context.Context, roundID uuid.UUID, position Position) (huddle.Round, error) {
	skipped, err := c.getAdvisorTurn(ctx, position.TurnID)
	if err != nil {
		return huddle.Round{}, err
	}
	if err := c.interruptRound(ctx, skipped.RoundID, position); err != nil {
		return huddle.Round{}, err
	}
	round, err := huddle.GetRound(ctx, c.tx, c.ID, skipped.RoundID)
	if err != nil {
		return huddle.Round{}, err
	}
	round.ID, round.HasReplies = roundID, !skipped.IsLastInRound && c.IsLatestRound(skipped.RoundID)
	if max(skipped.PlayedSegmentCount, position.SegmentCount) == 0 {
		round.SkippedSpeaker = skipped.Speaker
	}
	return round, c.addRound(ctx, round)
}

// replaceRound discards what was not played up to position, and starts a round.
func (c *change) replaceRound(ctx context.Context, roundID uuid.UUID, position *Position) error {
	if err := c.discardPending(ctx, position); err != nil {
		return err
	}
	return c.startRound(ctx, roundID)
}

func (c *change) startRound(ctx context.Context, roundID uuid.UUID) error {
	return c.addRound(ctx, huddle.Round{ID: roundID, Seed: roundID, HasReplies: true})
}

func (c *change) addRound(ctx context.Context, round huddle.Round) error {
	round.CreatedAt, c.LastActivityAt = c.now, c.now
	if round.HasReplies {
		c.RoundID, c.IsRoundOpen = &round.ID, true
		c.spendRound()
	}
	return huddle.InsertRound(ctx, c.tx, c.Huddle, round)
}

// spendRound takes one round from the allowance. A round that replaces a delayed one inherits its start.
func (c *change) spendRound() {
	if getRoundDelay(c.Huddle, c.now) == 0 {
		c.RoundBudgetMs = max(c.RoundBudgetMs, c.GetActiveTime(c.now).Milliseconds()) + roundCost.Milliseconds()
	}
}

// getRoundDelay returns how long the latest round must still wait.
func getRoundDelay(h huddle.Huddle, now time.Time) time.Duration {
	return max(0, time.Duration(h.RoundBudgetMs)*time.Millisecond-roundBurstTime-h.GetActiveTime(now))
}
