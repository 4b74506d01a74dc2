package live

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/metrics"
	"quintet/server/internal/notify"
	"quintet/server/internal/panel"
)

const (
	// maxAttemptCount applies to failures other than the model's, which panel has retried already.
	maxAttemptCount = 3
	// A model that is ready within minLoadTime was warm, which costs no write.
	minLoadTime = 100 * time.Millisecond
)

var errRoundClosed = errors.New("the round was closed, or another loop has the huddle")

// roundGenerator generates the advisor turns of one round.
type roundGenerator struct {
	loop    *huddleLoop
	roundID uuid.UUID
}

// run ends when the round is complete or closed, or when it has paused the huddle for a failure.
func (g *roundGenerator) run(ctx context.Context, delay time.Duration) {
	for attempt := 1; sleep(ctx, delay); attempt++ {
		err := g.generateRound(ctx, attempt > 1)
		if err == nil || ctx.Err() != nil || errors.Is(err, errRoundClosed) {
			return
		}
		g.logError(ctx, "round failed", err)
		if errors.Is(err, panel.ErrModelUnavailable) || attempt == maxAttemptCount {
			g.pauseHuddle(ctx)
			return
		}
		delay = retryDelay
	}
}

func (g *roundGenerator) generateRound(ctx context.Context, isRetry bool) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	if isRetry {
		if isOpen, err := g.completeTurn(ctx); err != nil || !isOpen {
			return err
		}
	}
	service := g.loop.service
	round, err := huddle.GetRound(ctx, service.pool, g.loop.ref.ID, g.roundID)
	if err != nil {
		return err
	}
	metrics.ObserveStage(metrics.RoundStart, service.clock.Now().Sub(round.CreatedAt))
	request := panel.TurnRequest{
		HuddleID: g.loop.ref.ID, RoundSeed: round.Seed, RoundTurnCount: round.TurnCount, SkippedAdvisorID: round.SkippedSpeaker,
	}
	for ; !service.isDraining.Load(); request.RoundTurnCount++ {
		if isOpen, err := g.generateTurn(ctx, request); err != nil || !isOpen {
			return err
		}
	}
	return nil
}

func (g *roundGenerator) generateTurn(ctx context.Context, request panel.TurnRequest) (isRoundOpen bool, err error) {
	writer := &turnWriter{generator: g, startedAt: time.Now()}
	defer writer.close()
	if err := g.loop.service.panel.GenerateTurn(ctx, request, writer); err != nil {
		return false, err
	}
	if !writer.isStreaming {
		return false, errors.New("the panel returned a turn without segments")
	}
	return g.completeTurn(ctx)
}

func (g *roundGenerator) completeTurn(ctx context.Context) (isRoundOpen bool, err error) {
	err = g.changeRound(ctx, func(c *change) error {
		err := c.completeTurn(ctx)
		isRoundOpen = c.IsRoundOpen
		return err
	})
	return isRoundOpen, err
}

// changeRound calls edit unless the round was closed or replaced, which the loop may not know yet.
func (g *roundGenerator) changeRound(ctx context.Context, edit func(c *change) error) error {
	err := g.loop.service.changeTurns(ctx, g.loop.ref, func(c *change) error {
		if !g.isCurrent(c.Huddle) {
			return errRoundClosed
		}
		return edit(c)
	})
	if apperror.GetCode(err) == apperror.NotFound {
		return errRoundClosed
	}
	return err
}

func (g *roundGenerator) isCurrent(h huddle.Huddle) bool {
	return h.HasLoop(g.loop.id) && h.IsLatestRound(g.roundID) && h.IsRoundOpen
}

// waitForModel takes the wait off the huddle's active time as it passes, so that a pause or a crash
// during the wait is not charged for it either.
func (g *roundGenerator) waitForModel(ctx context.Context) error {
	service := g.loop.service
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	meteredSince := service.clock.Now()
	result := make(chan error, 1)
	go func() { result <- service.panel.WaitUntilReady(ctx) }()
	select {
	case err := <-result:
		return err
	case <-time.After(minLoadTime):
	}
	for {
		var loadErr error
		var isDone bool
		select {
		case loadErr = <-result:
			isDone = true
		case <-time.After(meterInterval):
		}
		now := service.clock.Now()
		if err := g.excludeTime(ctx, now.Sub(meteredSince)); err != nil || isDone {
			return cmp.Or(err, loadErr)
		}
		meteredSince = now
	}
}

func (g *roundGenerator) excludeTime(ctx context.Context, duration time.Duration) error {
	return g.changeRound(ctx, func(c *change) error {
		c.ActiveSince = new(c.ActiveSince.Add(duration))
		return c.notify(ctx, notify.HuddleChanged)
	})
}

// pauseHuddle retries until the database answers: until then the huddle is charged without a panel.
func (g *roundGenerator) pauseHuddle(ctx context.Context) {
	for delay := time.Duration(0); sleep(ctx, delay); delay = retryDelay {
		_, err := g.loop.service.changeHuddle(ctx, g.loop.ref, func(c *change) error {
			if !g.isCurrent(c.Huddle) {
				return nil
			}
			return c.pauseForModelFailure(ctx)
		})
		if !apperror.IsInternal(err) || ctx.Err() != nil {
			return
		}
		g.logError(ctx, "pausing after a failed round failed", err)
	}
}

func (g *roundGenerator) logError(ctx context.Context, message string, err error) {
	g.loop.service.logger.ErrorContext(ctx, message, "huddleId", g.loop.ref.ID, "error", err)
}

// sleep reports whether duration passed before ctx was cancelled.
func sleep(ctx context.Context, duration time.Duration) bool {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
	return ctx.Err() == nil
}
