package panel

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

const callDuration = time.Second

// slowModel takes callDuration for a reply, and counts the calls that it starts.
type slowModel struct {
	PanelModel
	callCount int
}

func (m *slowModel) StreamCompletion(ctx context.Context, _ Prompt, onDelta func(string) error) error {
	m.callCount++
	_ = onDelta("Half")
	select {
	case <-time.After(callDuration):
		return onDelta(" and half.")
	case <-ctx.Done():
		return ctx.Err()
	}
}

// runDeferredCall returns the virtual time that a job's call takes, and the number of its attempts.
func runDeferredCall(t *testing.T, gate *priorityGate) (duration time.Duration, callCount int) {
	model, startTime := &slowModel{}, time.Now()
	reply, err := CollectReply(t.Context(), deferredModel{PanelModel: model, gate: gate, deadline: startTime.Add(maxDeferral)}, Prompt{})
	require.NoError(t, err)
	require.Equal(t, "Half and half.", reply)
	return time.Since(startTime), model.callCount
}

func TestAJobWaitsForALiveTurn(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gate := newPriorityGate()
		gate.addLiveTurns(1)
		time.AfterFunc(5*time.Second, func() { gate.addLiveTurns(-1) })

		duration, _ := runDeferredCall(t, gate)

		require.Equal(t, 5*time.Second+callDuration, duration)
	})
}

func TestALiveTurnPreemptsAJobWhichThenStartsAgain(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gate := newPriorityGate()
		time.AfterFunc(callDuration/2, func() { gate.addLiveTurns(1) })
		time.AfterFunc(5*time.Second, func() { gate.addLiveTurns(-1) })

		_, callCount := runDeferredCall(t, gate)

		require.Equal(t, 2, callCount)
	})
}

func TestAJobRunsOnAServerThatIsNeverIdle(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gate := newPriorityGate()
		gate.addLiveTurns(1)

		duration, _ := runDeferredCall(t, gate)

		require.Equal(t, maxDeferral+callDuration, duration)
	})
}
