package panel_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/provider"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

func TestAdvisorsAreListedInPanelOrder(t *testing.T) {
	t.Parallel()
	client := testserver.New(t, testserver.Options{}).SignIn(t, "thinker@example.com")

	var names []string
	for _, advisor := range testserver.Decode[api.AdvisorList](t, client.Get("/advisors")).Advisors {
		names = append(names, advisor.Name)
	}

	require.Equal(t, []string{"Vera", "Theo", "Marcus", "Nadia", "Juno"}, names)
}

func TestTheFirstRoundGivesTheHuddleATitle(t *testing.T) {
	t.Parallel()
	f, _ := newLiveFixture(t)

	f.waitForModelJobs()

	require.Equal(t, "The launch plan", f.getHuddle().Title)
}

func TestTheUsersTitleIsKept(t *testing.T) {
	t.Parallel()
	f := newUnjoinedFixture(t)
	testserver.Decode[api.Huddle](t, f.client.Patch(f.path, map[string]string{"title": "Mine"}))

	f.endHuddle()
	f.waitForModelJobs()

	require.Equal(t, "Mine", f.getHuddle().Title)
}

func TestTheDisplayNameReachesThePrompt(t *testing.T) {
	t.Parallel()
	f := newUnjoinedFixture(t)
	testserver.Decode[api.User](t, f.client.Patch("/me", map[string]string{"displayName": "Sam"}))

	f.device.Join(f.huddle)
	f.playRound(0)

	require.True(t, slices.ContainsFunc(f.provider.GetChatRequests(), func(request provider.ChatRequest) bool {
		return strings.Contains(request.User, "Their name is <quote>Sam</quote>")
	}))
}

func TestALongHuddleReplacesItsOldTurnsWithARollingSummary(t *testing.T) {
	t.Parallel()
	f, _ := newLiveFixture(t)
	f.playRound(f.postTurn("The oldest words. " + createPitch()).Sequence)
	f.playRound(f.postTurn("Go on.").Sequence)
	f.waitForModelJobs()
	requestCount := len(f.provider.GetChatRequests())

	f.playRound(f.postTurn("And then?").Sequence)

	prompt := f.provider.GetChatRequests()[requestCount].User
	require.Contains(t, prompt, "<notes>\nThe plan rests on untested demand.")
	require.NotContains(t, prompt, "The oldest words.")
}

func TestEndingAHuddleWritesFivePerspectivesAndLinkedQuestions(t *testing.T) {
	t.Parallel()
	f, turns := newLiveFixture(t)

	require.Equal(t, api.SummaryStatusPending, f.endHuddle().SummaryStatus)
	f.waitForSummaryStatus(api.SummaryStatusReady)

	perspectives := f.getPerspectives()
	require.Len(t, perspectives.Summaries, 5)
	for _, summary := range perspectives.Summaries {
		hasSpoken := slices.ContainsFunc(turns, func(turn api.Turn) bool { return string(turn.Speaker) == string(summary.AdvisorID) })
		require.Equal(t, hasSpoken, summary.HasSpoken)
	}
	require.Equal(t, turns[len(turns)-1].ID, perspectives.OpenQuestions[0].TurnIds[0])
}

func TestPerspectivesAreEmptyListsBeforeTheFirstEnd(t *testing.T) {
	t.Parallel()
	f := newUnjoinedFixture(t)

	require.JSONEq(t, `{"summaries": [], "disagreements": [], "openQuestions": []}`, string(f.client.Get(f.path+"/perspectives").Body))
}

func TestSummariesAreNotRegeneratedWithoutANewAdvisorTurn(t *testing.T) {
	t.Parallel()
	f, _ := newLiveFixture(t)
	f.endHuddle()
	f.waitForSummaryStatus(api.SummaryStatusReady)

	f.resumeHuddle()
	f.retrySummaries()

	require.Equal(t, api.SummaryStatusReady, f.endHuddle().SummaryStatus)
}

func TestSummariesAreRegeneratedAfterANewAdvisorTurn(t *testing.T) {
	t.Parallel()
	f, _ := newLiveFixture(t)
	f.endHuddle()
	f.waitForSummaryStatus(api.SummaryStatusReady)
	f.resumeHuddle()
	turns := f.playRound(f.postTurn("One more thing.").Sequence)

	f.endHuddle()
	f.waitForSummaryStatus(api.SummaryStatusReady)

	require.Equal(t, turns[len(turns)-1].ID, f.getPerspectives().OpenQuestions[0].TurnIds[0])
}

func TestARefusedSummaryCallLogsItsCauseKeepsTheTranscriptAndCanBeRetried(t *testing.T) {
	t.Parallel()
	f, _ := newLiveFixture(t)
	transcript := testserver.Decode[api.TurnPage](t, f.client.Get(f.path+"/turns"))
	f.provider.SetControls(provider.Controls{ChatStatus: http.StatusUnauthorized})

	f.endHuddle()
	f.waitForSummaryStatus(api.SummaryStatusFailed)

	require.Regexp(t, `write summary of skeptic: .*status 401`, f.log.String())
	require.Equal(t, transcript, testserver.Decode[api.TurnPage](t, f.client.Get(f.path+"/turns")))

	f.provider.SetControls(provider.Controls{})
	f.retrySummaries()
	f.waitForSummaryStatus(api.SummaryStatusReady)
}

func TestAQuotaErrorPausesTheHuddleAndRefundsTheMinute(t *testing.T) {
	t.Parallel()
	f, _ := newLiveFixture(t)
	f.server.Clock.Advance(5 * time.Second)
	f.provider.SetControls(provider.Controls{ChatStatus: http.StatusTooManyRequests})

	f.postTurn("Are you there?")

	paused := socketclient.WaitFor(f.device, "paused", func(api.PausedEvent) bool { return true })
	require.Equal(t, api.PauseReasonPanelUnavailable, paused.Reason)
	require.Equal(t, 30, testserver.Decode[api.Credits](t, f.client.Get("/credits")).Balance)
}

func TestThePointerToHumanHelpIsSpokenWhileTheModelIsDown(t *testing.T) {
	t.Parallel()
	f, _ := newLiveFixture(t)
	f.provider.SetControls(provider.Controls{ChatStatus: http.StatusServiceUnavailable})
	f.postTurn("Are you there?")
	socketclient.WaitFor(f.device, "paused", func(api.PausedEvent) bool { return true })
	f.resumeWithoutJoining()

	turn := f.postTurn("I want to end my life.")
	f.device.Join(f.huddle)

	require.Contains(t, strings.Join(f.device.WaitForRound(turn.Sequence)[0].Segments, " "), "crisis line")
}
