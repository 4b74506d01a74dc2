package live_test

import (
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
)

// listLatest returns the last emitted state of each turn that was not discarded, by sequence.
func (d *fakeDevice) listLatest() map[int]huddle.Progress {
	latest := map[int]huddle.Progress{}
	for _, turn := range d.turns.list() {
		latest[turn.Sequence] = turn.GetProgress()
		if turn.Status == huddle.TurnDiscarded {
			delete(latest, turn.Sequence)
		}
	}
	return latest
}

func (f *fixture) waitForPendingTurns(device *fakeDevice, sequences ...int) {
	expected := map[int]huddle.Progress{}
	for _, sequence := range sequences {
		expected[sequence] = huddle.Progress{Status: huddle.TurnPending, SegmentCount: 2, IsComplete: true}
	}
	f.waitUntil(func() bool { return maps.Equal(expected, device.listLatest()) })
}

// startStalled starts a huddle whose opening round waits before one segment until it is cancelled.
func (f *fixture) startStalled(turnIndex, segmentIndex int) (ref huddle.Ref, device *fakeDevice, cancelled <-chan struct{}) {
	stalled, cancelled := f.panel.blockGeneration(turnIndex, segmentIndex)
	ref = f.createHuddle(f.newCreation())
	device = f.joinHuddle(ref)
	<-stalled
	return ref, device, cancelled
}

func TestEachSegmentIsEmittedAsItArrives(t *testing.T) {
	f := newFixture(t, 30)

	_, device, _ := f.startStalled(0, 1)

	require.Equal(t, map[int]huddle.Progress{2: {Status: huddle.TurnPending, SegmentCount: 1}}, device.listLatest())
}

func TestCommandOnAnotherInstanceReachesTheDevice(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()

	f.startInstance().createRound(ref, live.RoundCreation{ID: uuid.New(), Epoch: 1})

	f.waitForPendingTurns(device, 5, 6, 7)
}

func TestNewSocketGetsThePendingTurnsWithoutAModelCall(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()
	f.reportPlayback(ref, f.listTurns(ref)[1], 2)
	device.disconnect()

	f.waitForPendingTurns(f.joinHuddle(ref), 3, 4)

	require.Len(t, f.panel.requests.list(), 3)
}

func TestLoopThatMovesInMidRoundKeepsWhatWasEmittedAndFinishesTheRound(t *testing.T) {
	f := newFixture(t, 30)
	ref, _, cancelled := f.startStalled(1, 1)

	other := f.startInstance()
	other.joinHuddle(ref)
	<-cancelled
	other.waitForRound(ref)
	other.reportPlayback(ref, f.listTurns(ref)[3], 2)

	expected := []string{"played:skeptic0. skeptic1.", "played:builder0.", "played:humanist0. humanist1."}
	require.Equal(t, expected, f.describeTurns(ref))
}

func TestLoopThatMovesBeforeATurnsFirstSegmentGeneratesThatTurnAgain(t *testing.T) {
	f := newFixture(t, 30)
	ref, device, _ := f.startStalled(2, 0)
	device.disconnect()

	f.waitForPendingTurns(f.joinHuddle(ref), 2, 3, 5)
}

func TestSecondJoinOfOneSocketDoesNotCutTheTurn(t *testing.T) {
	f := newFixture(t, 30)
	ref, device, _ := f.startStalled(0, 1)
	emittedCount := len(device.turns.list())

	run, err := f.JoinHuddle(f.ctx, ref, 1, device)
	require.NoError(t, err)
	run(f.ctx)

	f.waitUntil(func() bool { return len(device.turns.list()) > emittedCount })
	require.False(t, f.listTurns(ref)[1].IsComplete)
}

func TestWhatWasPlayedOfflineIsStoredByTheResume(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()
	position := live.Position{TurnID: f.listTurns(ref)[2].ID, SegmentCount: 1}
	device.disconnect()
	f.advanceAndMeter(time.Minute)

	resumed, err := f.ResumeHuddle(f.ctx, ref, live.Resumption{Client: phone, ExpectedEpoch: new(1), Position: &position})

	require.NoError(t, err)
	require.False(t, resumed.IsRoundOpen)
	require.Equal(t, []string{"played:skeptic0. skeptic1.", "played:builder0."}, f.describeTurns(ref))
}

func TestPauseCancelsTheModelCallAndEmitsTheDiscards(t *testing.T) {
	f := newFixture(t, 30)
	ref, device, cancelled := f.startStalled(1, 1)

	f.pauseHuddle(ref)

	<-cancelled
	require.Equal(t, huddle.PausedByUser, f.waitForPause(device))
	require.Empty(t, device.listLatest())
}

func TestPlayedTextOfAnActiveHuddleIsFoundBySearch(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	countMatches := func() int {
		found, err := f.ListHuddles(f.ctx, f.userID, "builder1", "")
		require.NoError(t, err)
		return len(found.Items)
	}
	require.Zero(t, countMatches())

	f.reportPlayback(ref, f.listTurns(ref)[2], 2)

	require.Equal(t, 1, countMatches())
}
