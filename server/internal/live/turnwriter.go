package live

import (
	"context"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/metrics"
	"quintet/server/internal/panel"
)

// turnWriter is the panel.TurnSink of one advisor turn. It commits each step and then emits it.
type turnWriter struct {
	generator *roundGenerator
	startedAt time.Time
	turn      huddle.Turn
	// isStreaming is set by the first segment.
	isStreaming bool
}

// WaitForModel loads the model if necessary. The wait is not charged.
func (w *turnWriter) WaitForModel(ctx context.Context) error { return w.generator.waitForModel(ctx) }

// StartTurn stores the turn without segments, which tells the app who speaks next.
func (w *turnWriter) StartTurn(ctx context.Context, start panel.TurnStart) error {
	return w.generator.changeRound(ctx, func(c *change) (err error) {
		w.turn, err = c.addTurn(ctx, huddle.Turn{
			ID:            uuid.New(),
			RoundID:       w.generator.roundID,
			Speaker:       start.AdvisorID,
			Status:        huddle.TurnPending,
			IsLastInRound: start.IsLastInRound,
			Source:        voiceSource,
			ReplyToTurnID: start.ReplyToTurnID,
		})
		return err
	})
}

// AddSegment appends text to the turn.
func (w *turnWriter) AddSegment(ctx context.Context, text string) error {
	loop := w.generator.loop
	if !w.isStreaming {
		w.isStreaming = true
		loop.service.streamingTurnCount.Add(1)
		defer func() { metrics.ObserveStage(metrics.FirstSegment, time.Since(w.startedAt)) }()
	}
	loop.emitMutex.Lock()
	defer loop.emitMutex.Unlock()
	turn, err := huddle.AppendSegment(ctx, loop.service.pool, loop.id, w.turn, text)
	if apperror.GetCode(err) == apperror.NotFound {
		return errRoundClosed
	}
	if err == nil {
		loop.emitTurn(turn)
	}
	return err
}

func (w *turnWriter) close() {
	if w.isStreaming {
		w.generator.loop.service.streamingTurnCount.Add(-1)
	}
}
