package live_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
)

// failNextRound makes the model fail on a new user turn, and waits for the pause.
func (f *fixture) failNextRound(ref huddle.Ref, device *fakeDevice) {
	f.panel.setFailure(panel.ErrModelUnavailable)
	f.createUserTurn(ref)
	require.Equal(f.t, huddle.PanelUnavailable, f.waitForPause(device))
	f.panel.beforeSegment.Store(nil)
}

// resumeWithoutReply resumes a huddle whose opening round was played, so that no round starts.
func (f *fixture) resumeWithoutReply(ref huddle.Ref) *fakeDevice {
	f.reportPlayback(ref, f.listTurns(ref)[3], 2)
	f.pauseHuddle(ref)
	f.resumeHuddle(ref, phone)
	return f.joinHuddle(ref)
}

func TestModelFailureAfterAReplyRefundsTheRunningMinute(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()
	f.advanceAndMeter(2*time.Minute + 10*time.Second)

	f.failNextRound(ref, device)

	require.Equal(t, 28, f.getBalance())
	require.Equal(t, 120, f.getSecondsUsed(ref))
	require.Equal(t, 2, f.getHuddle(ref).ChargedMinutes)
}

func TestModelFailureDropsAStretchThatProducedNothing(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	f.advanceAndMeter(10 * time.Second)
	device := f.resumeWithoutReply(ref)
	f.advanceAndMeter(3 * time.Minute)

	f.failNextRound(ref, device)

	require.Equal(t, 29, f.getBalance())
	require.Equal(t, 10, f.getSecondsUsed(ref))
	require.Equal(t, 1, f.getHuddle(ref).ChargedMinutes)
}

func TestModelFailureKeepsTheWholeMinutesOfAStretchWithATranscript(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	device := f.resumeWithoutReply(ref)
	f.advanceAndMeter(3*time.Minute + 10*time.Second)
	_, err := f.pool.Exec(f.ctx, `UPDATE huddles SET last_transcribed_at = $2 WHERE id = $1`, ref.ID, f.clock.Now())
	require.NoError(t, err)

	f.failNextRound(ref, device)

	require.Equal(t, 27, f.getBalance())
}

func TestRunningMinuteIsRefundedThreeTimesADayAtMost(t *testing.T) {
	f := newFixture(t, 30)
	failInFirstMinute := func() (balance int) {
		ref, device := f.startHuddle()
		f.advanceAndMeter(10 * time.Second)
		f.failNextRound(ref, device)
		return f.getBalance()
	}

	balances := []int{failInFirstMinute(), failInFirstMinute(), failInFirstMinute(), failInFirstMinute()}
	f.advanceAndMeter(24 * time.Hour)
	balances = append(balances, failInFirstMinute())

	require.Equal(t, []int{30, 30, 30, 29, 29}, balances)
}

func TestResumeAfterAModelFailureAnswersTheLastTurn(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()
	f.failNextRound(ref, device)

	f.resumeHuddle(ref, phone)
	f.joinHuddle(ref)
	f.waitForRound(ref)

	require.Equal(t, []string{"played:Go on.", "pending:", "pending:", "pending:"}, f.describeTurns(ref))
}

func TestRoundIsRetriedAfterAFailureOfTheServersOwn(t *testing.T) {
	f := newFixture(t, 30)
	f.panel.beforeSegment.Store(new(func(context.Context, int, int) error {
		f.panel.beforeSegment.Store(nil)
		return errors.New("connection reset")
	}))

	ref, _ := f.startHuddle()

	require.Equal(t, huddle.Active, f.getHuddle(ref).Status)
	require.Len(t, f.listTurns(ref), 4)
}

func TestPanicInThePanelPausesOnlyItsHuddle(t *testing.T) {
	f := newFixture(t, 30)
	f.panel.beforeSegment.Store(new(func(context.Context, int, int) error { panic("index out of range") }))

	device := f.joinHuddle(f.createHuddle(f.newCreation()))

	require.Equal(t, huddle.PanelUnavailable, f.waitForPause(device))
}
