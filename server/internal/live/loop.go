package live

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

// retryDelay follows a failure of the database.
const retryDelay = 500 * time.Millisecond

// huddleLoop serves one socket of one active huddle. It generates the open round, and emits every
// change of a turn, whoever made it.
type huddleLoop struct {
	service *Service
	// id is the huddle's loop_id for as long as this loop may write.
	id       uuid.UUID
	ref      huddle.Ref
	epoch    int
	clientID string
	// joinVersion orders the loops of one huddle.
	joinVersion int
	device      Device
	wakeSignal  chan struct{}

	// roundID is being generated until cancelRound is called. Only run's goroutine uses them.
	roundID     *uuid.UUID
	cancelRound context.CancelFunc
	generators  sync.WaitGroup

	// emitMutex is held from reading or writing a turn until emitting it, which keeps events in order.
	emitMutex sync.Mutex
	// finalSequence is the sequence up to which the device has every turn in its final state.
	finalSequence int
	// emitted is what the device has of the later turns.
	emitted map[uuid.UUID]huddle.Progress
}

func newLoop(service *Service, h huddle.Huddle, device Device, finalSequence int) *huddleLoop {
	return &huddleLoop{
		service:       service,
		id:            uuid.New(),
		ref:           huddle.Ref{ID: h.ID, UserID: h.UserID},
		epoch:         h.Epoch,
		clientID:      h.ClientID,
		joinVersion:   h.Version,
		device:        device,
		wakeSignal:    make(chan struct{}, 1),
		cancelRound:   func() {},
		finalSequence: finalSequence,
		emitted:       map[uuid.UUID]huddle.Progress{},
	}
}

func (l *huddleLoop) wake() {
	select {
	case l.wakeSignal <- struct{}{}:
	default:
	}
}

func (l *huddleLoop) repeatPendingTurns() {
	l.emitMutex.Lock()
	defer l.emitMutex.Unlock()
	clear(l.emitted)
	l.wake()
}

func (l *huddleLoop) run(ctx context.Context) {
	defer l.generators.Wait()
	defer l.service.removeLoop(l)
	defer func() { l.cancelRound() }()
	for {
		hasHuddle, err := l.synchronize(ctx)
		var retry <-chan time.Time
		switch {
		case ctx.Err() != nil, apperror.GetCode(err) == apperror.NotFound:
			return
		case err != nil:
			l.service.logger.ErrorContext(ctx, "loop synchronization failed", "huddleId", l.ref.ID, "error", err)
			retry = time.After(retryDelay)
		case !hasHuddle:
			return
		}
		select {
		case <-ctx.Done():
		case <-l.wakeSignal:
		case <-retry:
		}
	}
}

// synchronize brings generation and the device in line with the database.
func (l *huddleLoop) synchronize(ctx context.Context) (hasHuddle bool, err error) {
	l.emitMutex.Lock()
	defer l.emitMutex.Unlock()
	h, err := l.service.GetHuddle(ctx, l.ref)
	if err != nil {
		return false, err
	}
	hasHuddle = h.HasLoop(l.id)
	if hasHuddle {
		l.followRound(ctx, h)
	} else {
		l.cancelRound()
	}
	// Under a later epoch or another socket, new turns are not for this device.
	if hasHuddle || h.Epoch == l.epoch && h.Status != huddle.Active {
		if err := l.emitChangedTurns(ctx); err != nil {
			return false, err
		}
	}
	switch {
	case h.Epoch == l.epoch && h.Status == huddle.Paused:
		l.device.EmitPaused(h.ID, l.epoch, h.PauseReason)
	case h.ClientID != l.clientID:
		l.device.EmitPaused(h.ID, l.epoch, huddle.OtherDevice)
	}
	return hasHuddle, nil
}

// followRound makes the open round of h, if any, the only one that is being generated.
func (l *huddleLoop) followRound(ctx context.Context, h huddle.Huddle) {
	if h.IsRoundOpen && l.roundID != nil && h.IsLatestRound(*l.roundID) {
		return
	}
	l.cancelRound()
	if !h.IsRoundOpen {
		return
	}
	ctx, l.cancelRound = context.WithCancel(ctx)
	l.roundID = h.RoundID
	generator := &roundGenerator{loop: l, roundID: *h.RoundID}
	delay := getRoundDelay(h, l.service.clock.Now())
	l.generators.Go(func() { generator.run(ctx, delay) })
}

// emitChangedTurns requires emitMutex.
func (l *huddleLoop) emitChangedTurns(ctx context.Context) error {
	turns, err := huddle.ListTurnsAfter(ctx, l.service.pool, l.ref.ID, l.finalSequence)
	if err != nil {
		return err
	}
	isFinalPrefix := true
	for _, turn := range turns {
		l.emitTurn(turn)
		isFinalPrefix = isFinalPrefix && turn.Status != huddle.TurnPending
		if isFinalPrefix {
			l.finalSequence = turn.Sequence
			delete(l.emitted, turn.ID)
		}
	}
	return nil
}

// emitTurn requires emitMutex.
func (l *huddleLoop) emitTurn(turn huddle.Turn) {
	if progress := turn.GetProgress(); l.emitted[turn.ID] != progress {
		l.emitted[turn.ID] = progress
		l.device.EmitTurn(turn)
	}
}
