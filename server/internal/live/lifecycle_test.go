package live_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
	"quintet/server/test/testdb"
)

func TestTopicIsTheFirstTurnAndThePanelAnswersIt(t *testing.T) {
	f := newFixture(t, 30)

	ref, _ := f.startHuddle()

	turns := f.listTurns(ref)
	require.Equal(t, huddle.User, turns[0].Speaker)
	require.Equal(t, "A second bakery", turns[0].Text)
	require.Equal(t, turns[0].ID, turns[1].RoundID)
}

func TestRepeatedCreationReturnsTheStoredHuddle(t *testing.T) {
	f := newFixture(t, 30)
	creation := f.newCreation()
	expected := f.getHuddle(f.createHuddle(creation))

	repeated, err := f.CreateHuddle(f.ctx, creation)

	require.NoError(t, err)
	require.Equal(t, expected, repeated)
}

func TestHuddleIDOfAnotherUserIsAConflict(t *testing.T) {
	f := newFixture(t, 30)
	creation := f.addUser(30).newCreation()
	creation.ID = f.createPaused().ID

	_, err := f.CreateHuddle(f.ctx, creation)

	requireCode(t, apperror.IDConflict, err)
}

func TestTopicOfSpacesAroundTwoCharactersIsInvalid(t *testing.T) {
	f := newFixture(t, 30)
	creation := f.newCreation()
	creation.Topic = "  ab \n"

	_, err := f.CreateHuddle(f.ctx, creation)

	requireCode(t, apperror.InvalidRequest, err)
}

func TestStartingAHuddlePausesAndSettlesTheActiveOne(t *testing.T) {
	f := newFixture(t, 30)
	_, device := f.startHuddle()
	f.advanceAndMeter(10 * time.Second)

	f.createHuddle(f.newCreation())

	require.Equal(t, huddle.OtherHuddle, f.waitForPause(device))
	require.Equal(t, 29, f.getBalance())
}

func TestBalanceIsCheckedAfterTheOtherHuddleIsSettled(t *testing.T) {
	f := newFixture(t, 1)
	other := f.createPaused()
	ref, _ := f.startHuddle()
	f.advanceAndMeter(10 * time.Second)

	_, err := f.ResumeHuddle(f.ctx, other, live.Resumption{Client: phone})

	requireCode(t, apperror.OutOfCredits, err)
	require.Equal(t, huddle.OtherHuddle, f.getHuddle(ref).PauseReason)
}

func TestMovingToAnotherDeviceSettlesNothing(t *testing.T) {
	f := newFixture(t, 30)
	ref, device := f.startHuddle()
	f.advanceAndMeter(10 * time.Second)

	resumed := f.resumeHuddle(ref, browser)

	require.Equal(t, huddle.OtherDevice, f.waitForPause(device))
	require.Equal(t, 2, resumed.Epoch)
	require.Equal(t, 10, f.getSecondsUsed(ref))
	require.Equal(t, 30, f.getBalance())
}

func TestSimultaneousResumesLeaveOneOwnerAndOneCharge(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createPaused()
	var results recorder[huddle.Huddle]

	var resumes sync.WaitGroup
	for instance, client := range map[*fixture]live.Client{f: phone, f.startInstance(): browser} {
		resumes.Go(func() {
			resumed, err := instance.ResumeHuddle(f.ctx, ref, live.Resumption{Client: client})
			assert.NoError(t, err)
			results.add(resumed)
		})
	}
	resumes.Wait()
	f.advanceAndMeter(10 * time.Second)

	var owners []string
	for _, resumed := range results.list() {
		if _, err := f.PauseHuddle(f.ctx, ref, huddle.PausedByUser, live.Stop{Epoch: &resumed.Epoch}); err == nil {
			owners = append(owners, resumed.ClientID)
		}
	}
	require.Equal(t, []string{f.getHuddle(ref).ClientID}, owners)
	require.Equal(t, 29, f.getBalance())
}

func TestSimultaneousStartsLeaveOneActiveHuddle(t *testing.T) {
	f := newFixture(t, 30)
	refs := []huddle.Ref{f.createPaused(), f.createPaused(), f.createPaused()}

	var resumes sync.WaitGroup
	for index := range 12 {
		resumes.Go(func() {
			_, err := f.ResumeHuddle(f.ctx, refs[index%len(refs)], live.Resumption{Client: phone})
			assert.NoError(t, err)
		})
	}
	resumes.Wait()

	statuses := []huddle.Status{f.getHuddle(refs[0]).Status, f.getHuddle(refs[1]).Status, f.getHuddle(refs[2]).Status}
	require.ElementsMatch(t, []huddle.Status{huddle.Active, huddle.Paused, huddle.Paused}, statuses)
}

func TestRepeatedAutomaticResumeKeepsItsEpoch(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createHuddle(f.newCreation())
	f.advanceAndMeter(time.Minute)
	resumption := live.Resumption{Client: phone, ExpectedEpoch: new(1)}

	for range 2 {
		resumed, err := f.ResumeHuddle(f.ctx, ref, resumption)
		require.NoError(t, err)
		require.Equal(t, 2, resumed.Epoch)
	}
}

func TestAutomaticResumeNeverOverridesWhatTheUserDidElsewhere(t *testing.T) {
	f := newFixture(t, 30)
	for _, scenario := range []struct {
		act      func(ref huddle.Ref)
		expected apperror.Code
	}{
		{func(ref huddle.Ref) { f.resumeHuddle(ref, browser) }, apperror.StaleEpoch},
		{func(ref huddle.Ref) { f.endHuddle(ref) }, apperror.HuddleNotActive},
		{func(huddle.Ref) { f.createHuddle(f.newCreation()) }, apperror.HuddleNotActive},
	} {
		ref := f.createHuddle(f.newCreation())
		scenario.act(ref)

		_, err := f.ResumeHuddle(f.ctx, ref, live.Resumption{Client: phone, ExpectedEpoch: new(1)})

		requireCode(t, scenario.expected, err)
	}
}

func TestAutomaticResumeOfADisconnectedHuddleLeavesAnotherActiveHuddleAlone(t *testing.T) {
	f := newFixture(t, 30)
	disconnected := f.createHuddle(f.newCreation())
	f.advanceAndMeter(time.Minute)
	active := f.createHuddle(f.newCreation())

	_, err := f.ResumeHuddle(f.ctx, disconnected, live.Resumption{Client: phone, ExpectedEpoch: new(1)})

	requireCode(t, apperror.HuddleNotActive, err)
	require.Equal(t, huddle.Active, f.getHuddle(active).Status)
}

func TestDeviceThatLostTheHuddleChangesNothing(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createHuddle(f.newCreation())
	turn := f.newTurn(ref)
	expected := f.resumeHuddle(ref, browser)

	_, pauseErr := f.PauseHuddle(f.ctx, ref, huddle.PausedByUser, live.Stop{Epoch: &turn.Epoch})
	_, endErr := f.EndHuddle(f.ctx, ref, live.Stop{Epoch: &turn.Epoch})
	_, turnErr := f.CreateTurn(f.ctx, ref, turn)
	_, roundErr := f.CreateRound(f.ctx, ref, live.RoundCreation{ID: uuid.New(), Epoch: turn.Epoch})

	for _, err := range []error{pauseErr, endErr, turnErr, roundErr} {
		requireCode(t, apperror.StaleEpoch, err)
	}
	require.Equal(t, expected, f.getHuddle(ref))
}

func TestRepeatedEndQueuesTheSummariesOnce(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()

	require.Equal(t, f.endHuddle(ref), f.endHuddle(ref))

	require.Equal(t, []uuid.UUID{ref.ID}, f.panel.summarized.list())
}

func TestEndedHuddleCanBeResumed(t *testing.T) {
	f := newFixture(t, 30)
	ref, _ := f.startHuddle()
	f.endHuddle(ref)

	require.Equal(t, huddle.Active, f.resumeHuddle(ref, phone).Status)
}

func TestNeverStartedHuddleCostsNothingAndGetsNoModelWork(t *testing.T) {
	f := newFixture(t, 30)
	ref := f.createPaused()

	require.NoError(t, f.ShareAttachment(f.ctx, f.userID, ref.ID, testdb.InsertAttachment(t, f.pool, ref.ID)))
	f.advanceAndMeter(time.Hour)

	require.Nil(t, f.endHuddle(ref).RoundID)
	require.Empty(t, f.panel.summarized.list())
	require.Equal(t, 30, f.getBalance())
}

func TestFourthNeverStartedHuddleReplacesTheOldest(t *testing.T) {
	f := newFixture(t, 30)
	var refs []huddle.Ref

	for range 4 {
		refs = append(refs, f.createPaused())
		f.advanceAndMeter(time.Second)
	}

	listed, err := f.ListHuddles(f.ctx, f.userID, "", "")
	require.NoError(t, err)
	require.Len(t, listed.Items, 3)
	_, err = f.GetHuddle(f.ctx, refs[0])
	requireCode(t, apperror.NotFound, err)
	require.Len(t, f.jobs.list(), 1)
}
