package panel

import (
	"context"
	"sync"
	"time"
)

// maxDeferral is how long after its enqueueing a job gives way to live turns. On a server that is
// never idle, the job would otherwise never run.
const maxDeferral = 30 * time.Second

// priorityGate tracks this instance's live turns, so that a model with a single slot serves them first.
type priorityGate struct {
	mutex     sync.Mutex
	liveCount int
	// changed is closed and replaced whenever the gate becomes busy or idle.
	changed chan struct{}
}

func newPriorityGate() *priorityGate { return &priorityGate{changed: make(chan struct{})} }

func (g *priorityGate) addLiveTurns(delta int) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	wasIdle := g.liveCount == 0
	if g.liveCount += delta; wasIdle || g.liveCount == 0 {
		close(g.changed)
		g.changed = make(chan struct{})
	}
}

func (g *priorityGate) getStatus() (isIdle bool, changed <-chan struct{}) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.liveCount == 0, g.changed
}

// deferredModel is a PanelModel for jobs. Until deadline, a call waits while a live turn is being
// generated, and starts again if one begins. It delivers its reply as a single delta.
type deferredModel struct {
	PanelModel
	gate     *priorityGate
	deadline time.Time
}

func (m deferredModel) StreamCompletion(ctx context.Context, prompt Prompt, onDelta func(string) error) error {
	for time.Now().Before(m.deadline) {
		isIdle, changed := m.gate.getStatus()
		if !isIdle {
			select {
			case <-changed:
			case <-time.After(time.Until(m.deadline)):
			case <-ctx.Done():
				return ctx.Err()
			}
			continue
		}

		reply, isPreempted, err := m.collectUntil(ctx, prompt, changed)
		if isPreempted {
			continue
		}
		if deltaErr := onDelta(reply); deltaErr != nil {
			return deltaErr
		}
		return err
	}
	return m.PanelModel.StreamCompletion(ctx, prompt, onDelta)
}

// collectUntil makes one call, and cancels it when preempted is closed.
func (m deferredModel) collectUntil(
	ctx context.Context, prompt Prompt, preempted <-chan struct{},
) (reply string, isPreempted bool, err error) {
	callCtx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		select {
		case <-preempted:
			cancel()
		case <-callCtx.Done():
		}
	}()
	reply, err = CollectReply(callCtx, m.PanelModel, prompt)
	return reply, err != nil && callCtx.Err() != nil && ctx.Err() == nil, err
}
