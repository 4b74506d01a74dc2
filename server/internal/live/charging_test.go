package live_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
)

func TestCompletedMinutesAreChargedAsTheyCompleteAndTheStartedOneAtTheEnd(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()

	f.advanceAndMeter(time.Second)
	require.Equal(t, 30, f.getBalance())
	f.advanceAndMeter(2*time.Minute + 9*time.Second)
	require.Equal(t, 28, f.getBalance())
	f.endHuddle(ref)
	require.Equal(t, 27, f.getBalance())
}

func TestEndChargesTheSameIfTheMeterNeverRan(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()

	f.clock.advance(2*time.Minute + 10*time.Second)
	f.endHuddle(ref)

	require.Equal(t, 27, f.getBalance())
}

func TestPaidSecondsCarryOverToTheNextResume(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	f.advanceAndMeter(10 * time.Second)
	f.pauseHuddle(ref)
	f.advanceAndMeter(time.Hour)

	f.resumeHuddle(ref, phone)
	f.joinHuddle(ref)
	f.advanceAndMeter(50 * time.Second)
	f.pauseHuddle(ref)

	require.Equal(t, 29, f.getBalance())
	require.Equal(t, 60, f.getSecondsUsed(ref))
}

func TestTimeNeverPassesWhatTheCreditsPayFor(t *testing.T) {
	f := newFixture(t, 2)
	ref, device := f.startHuddle()

	f.advanceAndMeter(10 * time.Minute)

	require.Equal(t, huddle.OutOfCredits, f.waitForPause(device))
	require.Equal(t, 120, f.getSecondsUsed(ref))
	require.Equal(t, 0, f.getBalance())
}

func TestPaidTimeCanBeUsedAtABalanceOfZeroUntilItRunsOut(t *testing.T) {
	f := newFixture(t, 1)
	ref, _ := f.startHuddle()
	f.advanceAndMeter(10 * time.Second)
	f.pauseHuddle(ref)
	f.resumeHuddle(ref, phone)
	f.joinHuddle(ref)

	f.advanceAndMeter(49 * time.Second)
	require.Equal(t, huddle.Active, f.getHuddle(ref).Status)
	f.advanceAndMeter(time.Second)
	require.Equal(t, huddle.OutOfCredits, f.getHuddle(ref).PauseReason)
}

func TestCommandsWithoutCreditOrPaidTimeAreOutOfCredits(t *testing.T) {
	f := newFixture(t, 1)
	ref, _ := f.startHuddle()
	f.advanceAndMeter(time.Minute)

	_, createErr := f.CreateHuddle(f.ctx, f.newCreation())
	_, resumeErr := f.ResumeHuddle(f.ctx, ref, live.Resumption{Client: phone})
	_, turnErr := f.CreateTurn(f.ctx, ref, f.newTurn(ref))

	for _, err := range []error{createErr, resumeErr, turnErr} {
		requireCode(t, apperror.OutOfCredits, err)
	}
}

func TestPurchaseInTheLastMinuteKeepsTheHuddleActive(t *testing.T) {
	f := newFixture(t, 1)
	ref, _ := f.startHuddle()
	f.advanceAndMeter(59 * time.Second)

	f.grantCredits(30)
	f.advanceAndMeter(2 * time.Second)

	require.Equal(t, huddle.Active, f.getHuddle(ref).Status)
	require.Equal(t, 30, f.getBalance())
}

func TestDeletingAnActiveHuddleChargesTheStartedMinute(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	f.advanceAndMeter(61 * time.Second)

	require.NoError(t, f.DeleteHuddle(f.ctx, ref))

	require.Equal(t, 28, f.getBalance())
}

func TestDisconnectIsChargedToTheLastHeartbeat(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()
	f.advanceAndMeter(50 * time.Second)

	device.disconnect()
	f.advanceAndMeter(14 * time.Second)
	require.Equal(t, huddle.Active, f.getHuddle(ref).Status)
	f.advanceAndMeter(time.Second)

	require.Equal(t, huddle.Disconnected, f.getHuddle(ref).PauseReason)
	require.Equal(t, 50, f.getSecondsUsed(ref))
	require.Equal(t, 29, f.getBalance())
}

func TestHuddleThatIsNeverJoinedIsChargedFifteenSeconds(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createHuddle(f.newCreation())

	f.advanceAndMeter(time.Hour)

	require.Equal(t, huddle.Disconnected, f.getHuddle(ref).PauseReason)
	require.Equal(t, 15, f.getSecondsUsed(ref))
}

func TestResumeAfterACrashDoesNotChargeTheDowntime(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()
	f.advanceAndMeter(70 * time.Second)
	device.disconnect()

	f.clock.advance(time.Hour)
	resumed := f.startInstance().resumeHuddle(ref, phone)

	require.Equal(t, 70, resumed.GetSecondsUsed(f.clock.Now()))
	require.Equal(t, 28, f.getBalance())
}

func TestWaitingForTheModelToLoadIsNotCharged(t *testing.T) {
	f := newFixture(t, 30)
	loading, loaded := make(chan struct{}), make(chan struct{})
	f.panel.load = sync.OnceFunc(func() {
		close(loading)
		<-loaded
	})
	ref := f.createHuddle(f.newCreation())
	f.joinHuddle(ref)
	<-loading

	f.advanceAndMeter(30 * time.Second)
	f.waitUntil(func() bool { return f.getSecondsUsed(ref) == 0 })
	close(loaded)
	f.waitForRound(ref)
	f.advanceAndMeter(40 * time.Second)

	require.Equal(t, 40, f.getSecondsUsed(ref))
	require.Equal(t, 30, f.getBalance())
}
