package live_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
	"quintet/server/test/testdb"
)

func (f *fixture) newSkip(ref huddle.Ref, turn huddle.Turn) live.RoundCreation {
	playback := f.newPlayback(ref, turn, 1)
	return live.RoundCreation{ID: uuid.New(), Epoch: playback.Epoch, IsSkip: true, Position: &playback.Position}
}

func (f *fixture) createRound(ref huddle.Ref, creation live.RoundCreation) huddle.Round {
	round, err := f.CreateRound(f.ctx, ref, creation)
	require.NoError(f.t, err)
	f.waitForRound(ref)
	return round
}

func TestPositionIsCumulativeAndNeverGoesBack(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	turns := f.listTurns(ref)

	f.reportPlayback(ref, turns[2], 1)
	f.reportPlayback(ref, turns[2], 0)
	f.reportPlayback(ref, turns[1], 1)

	require.Equal(t, []string{"played:skeptic0. skeptic1.", "pending:builder0.", "pending:"}, f.describeTurns(ref))
}

func TestSpeakerFollowsPlayback(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	playback := f.newPlayback(ref, f.listTurns(ref)[3], 2)

	require.NoError(t, f.ReportPlayback(f.ctx, ref, playback))
	require.Equal(t, huddle.Humanist, f.getHuddle(ref).CurrentSpeaker)
	playback.IsFinished = true
	require.NoError(t, f.ReportPlayback(f.ctx, ref, playback))
	require.Equal(t, huddle.User, f.getHuddle(ref).CurrentSpeaker)
}

func TestUserTurnKeepsThePlayedPartAndDiscardsTheRest(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()
	device.disconnect()
	creation := f.newTurn(ref)
	creation.Position = &live.Position{TurnID: f.listTurns(ref)[1].ID, SegmentCount: 1}

	_, err := f.CreateTurn(f.ctx, ref, creation)

	require.NoError(t, err)
	require.Equal(t, []string{"played:skeptic0.", "played:Go on."}, f.describeTurns(ref))
}

func TestRepeatedTurnChangesNothingEvenAfterAPause(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createHuddle(f.newCreation())
	creation := f.newTurn(ref)
	expected, err := f.CreateTurn(f.ctx, ref, creation)
	require.NoError(t, err)
	paused := f.pauseHuddle(ref)

	repeated, err := f.CreateTurn(f.ctx, ref, creation)

	require.NoError(t, err)
	require.Equal(t, expected, repeated)
	require.Equal(t, paused, f.getHuddle(ref))
}

func TestTurnForAPausedHuddleIsRefused(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createPaused()

	_, err := f.CreateTurn(f.ctx, ref, f.newTurn(ref))

	requireCode(t, apperror.HuddleNotActive, err)
}

func TestTurnIDThatIsTakenIsAConflictAndDiscardsNothing(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	round := f.createRound(ref, live.RoundCreation{ID: uuid.New(), Epoch: 1})
	expected := f.listTurns(ref)
	foreignTurn := f.listTurns(f.addUser(30).createPaused())[0]

	for _, takenID := range []uuid.UUID{expected[1].ID, round.ID, foreignTurn.ID} {
		creation := f.newTurn(ref)
		creation.ID = takenID
		_, err := f.CreateTurn(f.ctx, ref, creation)
		requireCode(t, apperror.IDConflict, err)
	}

	require.Equal(t, expected, f.listTurns(ref))
}

func TestInterruptCancelsTheModelCall(t *testing.T) {
	f := newFixture(t, 30)
	ref, _, cancelled := f.startStalled(1, 1)

	require.NoError(t, f.InterruptTurn(f.ctx, ref, f.newPlayback(ref, f.listTurns(ref)[1], 1)))

	<-cancelled
	require.Equal(t, []string{"played:skeptic0."}, f.describeTurns(ref))
}

func TestLateInterruptLeavesTheNextRoundAlone(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	interrupted := f.listTurns(ref)[1]
	f.createUserTurn(ref)
	f.waitForRound(ref)

	require.NoError(t, f.InterruptTurn(f.ctx, ref, f.newPlayback(ref, interrupted, 1)))

	require.Equal(t, []string{"played:Go on.", "pending:", "pending:", "pending:"}, f.describeTurns(ref))
}

func TestSkipCutsTheTurnAndRegeneratesTheRestOfItsRound(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	turns := f.listTurns(ref)

	round := f.createRound(ref, f.newSkip(ref, turns[1]))

	require.True(t, round.HasReplies)
	require.Equal(t, []string{"played:skeptic0.", "pending:", "pending:"}, f.describeTurns(ref))
	require.Equal(t, round.ID, f.listTurns(ref)[2].RoundID)
	require.Equal(t, f.panel.requests.list()[1:3], f.panel.requests.list()[3:])
}

func TestSkipBeforeTheFirstSegmentTellsThePanelWhomToLeaveOut(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	skip := f.newSkip(ref, f.listTurns(ref)[1])
	skip.Position.SegmentCount = 0

	f.createRound(ref, skip)

	require.Equal(t, huddle.Skeptic, f.panel.requests.list()[3].SkippedAdvisorID)
}

func TestSkippingEveryTurnReturnsTheFloorAfterTheLast(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	var hasReplies []bool

	for index := 1; index <= 3; index++ {
		hasReplies = append(hasReplies, f.createRound(ref, f.newSkip(ref, f.listTurns(ref)[index])).HasReplies)
	}

	require.Equal(t, []bool{true, true, false}, hasReplies)
	require.Equal(t, []string{"played:skeptic0.", "played:builder0.", "played:humanist0."}, f.describeTurns(ref))
}

func TestRepeatedRoundChangesNothing(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	skip := f.newSkip(ref, f.listTurns(ref)[1])
	f.createRound(ref, skip)
	expected := f.listTurns(ref)

	require.True(t, f.createRound(ref, skip).HasReplies)

	require.Equal(t, expected, f.listTurns(ref))
}

func TestAttachmentSharedTwiceAddsOneTurnAndOneRound(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	attachmentID := testdb.InsertAttachment(t, f.pool, ref.ID)

	for range 2 {
		require.NoError(t, f.ShareAttachment(f.ctx, f.userID, ref.ID, attachmentID))
		f.waitForRound(ref)
	}

	require.Equal(t, &attachmentID, f.listTurns(ref)[1].AttachmentID)
	require.Len(t, f.panel.requests.list(), 6)
}

func TestRoundsPastTheAllowanceAreDelayedAndTheirTurnsStored(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createHuddle(f.newCreation())

	for range 100 {
		f.createUserTurn(ref)
	}

	require.Len(t, f.listTurns(ref), 101)
	require.Equal(t, 2*time.Second, live.GetRoundDelay(f.getHuddle(ref), f.clock.Now()))
	f.joinHuddle(ref)
	f.advanceAndMeter(2 * time.Second)
	f.waitForRound(ref)
	require.Len(t, f.panel.requests.list(), 3)
}

func TestPausingDoesNotRenewTheAllowanceOfRounds(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createHuddle(f.newCreation())
	for range 40 {
		f.createUserTurn(ref)
	}

	f.pauseHuddle(ref)
	f.advanceAndMeter(time.Hour)

	require.Equal(t, 2*time.Second, live.GetRoundDelay(f.resumeHuddle(ref, phone), f.clock.Now()))
}
