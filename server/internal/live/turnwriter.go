package live

import (
	"context"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/huddle"
	"quintet/server/internal/metrics"
	"quintet/server/internal/panel"
)

// turnWriter is the panel.TurnSink of one advisor turn. It commits each step and then emits it.
type turnWriter struct {
	generator *roundGenerator
	startedAt time.Time
	turnID    uuid.UUID
	// isStreaming is set by the first segment.
	isStreaming bool
}

// StartTurn stores the turn without segments, which tells the app who speaks next.
func (w *turnWriter) StartTurn(ctx context.Context, start panel.TurnStart) error {
	w.turnID = uuid.New()
	return w.writeTurn(ctx, func(c *change) (huddle.Turn, error) {
		return c.addTurn(ctx, huddle.Turn{
			ID:            w.turnID,
			RoundID:       w.generator.roundID,
			Speaker:       start.AdvisorID,
			Status:        huddle.TurnPending,
			IsLastInRound: start.IsLastInRound,
			Source:        voiceSource,
			ReplyToTurnID: start.ReplyToTurnID,
		})
	})
}

// AddSegment appends text to the turn.
func (w *turnWriter) AddSegment(ctx context.Context, text string) error {
	if !w.isStreaming {
		w.isStreaming = true
		w.generator.loop.service.streamingTurnCount.Add(1)
		defer func() { metrics.ObserveStage(metrics.FirstSegment, time.Since(w.startedAt)) }()
	}
	return w.writeTurn(ctx, func(c *change) (huddle.Turn, error) {
		c.HasStretchReply = true
		return huddle.AppendSegment(ctx, c.tx, w.turnID, text)
	})
}

func (w *turnWriter) close() {
	if w.isStreaming {
		w.generator.loop.service.streamingTurnCount.Add(-1)
	}
}

func (w *turnWriter) writeTurn(ctx context.Context, write func(c *change) (huddle.Turn, error)) error {
	loop := w.generator.loop
	loop.emitMutex.Lock()
	defer loop.emitMutex.Unlock()
	var turn huddle.Turn
	err := w.generator.changeRound(ctx, func(c *change) (err error) {
		turn, err = write(c)
		return err
	})
	if err == nil {
		loop.emitTurn(turn)
	}
	return err
}
