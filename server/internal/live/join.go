package live

import (
	"context"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/huddle"
)

// Device is the audio device's socket. Its methods do not block.
type Device interface {
	EmitTurn(turn huddle.Turn)
	EmitPaused(huddleID uuid.UUID, epoch int, reason huddle.PauseReason)
	// GetHeartbeatAge returns the real time since the socket last answered a ping. It is an age and not
	// a timestamp, so that a connected device stays connected when the Clock jumps.
	GetHeartbeatAge() time.Duration
}

// JoinHuddle makes device the audio device of an active huddle, in place of any earlier socket.
// The caller acknowledges the join and then calls run, which emits the pending turns and serves the
// huddle until the device loses it or the context is cancelled.
func (s *Service) JoinHuddle(
	ctx context.Context, ref huddle.Ref, epoch int, device Device,
) (run func(ctx context.Context), err error) {
	var loop *huddleLoop
	var isRunning bool
	_, err = s.changeHuddle(ctx, ref, func(c *change) error {
		if err := c.checkActive(epoch); err != nil {
			return err
		}
		if running := s.findLoop(c.ID); running != nil && running.device == device && c.HasLoop(running.id) {
			loop, isRunning = running, true
			return nil
		}
		pendingTurns, err := c.listPendingTurns(ctx)
		if err != nil {
			return err
		}
		finalSequence := c.LastSequence
		if len(pendingTurns) > 0 {
			finalSequence = pendingTurns[0].Sequence - 1
		}
		loop = newLoop(s, c.Huddle, device, finalSequence)
		return c.replaceLoop(ctx, loop.id)
	})
	if err != nil {
		return nil, err
	}
	if isRunning {
		return func(context.Context) { loop.repeatPendingTurns() }, nil
	}
	s.addLoop(loop)
	return loop.run, nil
}

// replaceLoop fences off the previous loop, which may still run on another instance.
func (c *change) replaceLoop(ctx context.Context, loopID uuid.UUID) error {
	hadLoop := c.LoopID != nil
	c.LoopID, c.HeartbeatAt = &loopID, new(c.now)
	if err := c.completeTurn(ctx); err != nil {
		return err
	}
	if hadLoop && c.IsRoundOpen {
		// The new loop calls the model again.
		c.spendRound()
	}
	return nil
}

// WakeLoop makes the huddle's loop reread the database, if it runs on this instance.
func (s *Service) WakeLoop(huddleID uuid.UUID) {
	if loop := s.findLoop(huddleID); loop != nil {
		loop.wake()
	}
}

func (s *Service) findLoop(huddleID uuid.UUID) *huddleLoop {
	s.loopsMutex.Lock()
	defer s.loopsMutex.Unlock()
	return s.loops[huddleID]
}

// addLoop keeps the newer of two loops of one huddle, and wakes the other so that it ends.
func (s *Service) addLoop(loop *huddleLoop) {
	s.loopsMutex.Lock()
	defer s.loopsMutex.Unlock()
	previous := s.loops[loop.ref.ID]
	if previous == nil || previous.joinVersion < loop.joinVersion {
		s.loops[loop.ref.ID] = loop
	}
	if previous != nil {
		previous.wake()
	}
}

func (s *Service) removeLoop(loop *huddleLoop) {
	s.loopsMutex.Lock()
	defer s.loopsMutex.Unlock()
	if s.loops[loop.ref.ID] == loop {
		delete(s.loops, loop.ref.ID)
	}
}
