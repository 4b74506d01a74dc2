package realtime_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/panel"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

func TestUserTurnIsAnsweredByARoundWithItsID(t *testing.T) {
	f := newFixture(t)
	f.device.WaitForRound(0)

	question := f.createUserTurn(t, "The rent is high.")

	replies := f.device.WaitForRound(question.Sequence)
	require.Contains(t, []int{2, 3}, len(replies))
	require.Equal(t, question.ID, replies[0].RoundID)
	require.NotNil(t, replies[1].ReplyToTurnID)
}

func TestOnlyThePlayedPartOfAnInterruptedRoundIsStoredAndSentToTheModel(t *testing.T) {
	f := newFixture(t)
	replies := f.device.WaitForRound(0)
	first := replies[0]

	require.Empty(t, f.device.Send("interruptTurn", socketclient.NewPlaybackEvent(f.huddle, first, 1)))
	stored := testserver.Decode[api.TurnPage](t, f.client.Get(f.path+"/turns")).Turns
	promptCount := len(f.server.Model.GetPrompts())
	f.device.WaitForRound(f.createUserTurn(t, "Wait, no.").Sequence)

	require.Len(t, stored, 2)
	require.Equal(t, first.Segments[:1], stored[1].Segments)
	require.Equal(t, first.Segments[0], stored[1].Text)
	prompt := findTurnPrompt(t, f.server.Model.GetPrompts()[promptCount:])
	require.Contains(t, prompt, first.Segments[0])
	require.NotContains(t, prompt, first.Segments[1])
	require.NotContains(t, prompt, replies[1].Segments[0])
}

func TestConnectedHuddleIsChargedWhenTheClockAdvances(t *testing.T) {
	f := newFixture(t)
	f.device.WaitForRound(0)

	f.server.Clock.Advance(2*time.Minute + time.Second)

	waitForBalance(f.device, 28)
	require.Equal(t, api.HuddleStatusActive, testserver.Decode[api.Huddle](t, f.client.Get(f.path)).Status)
}

func TestDeviceIsToldWhenTheCreditsRunOut(t *testing.T) {
	f := newFixture(t)
	f.device.WaitForRound(0)

	f.server.Clock.Advance(31 * time.Minute)

	expected := api.PausedEvent{HuddleID: f.huddle.ID, Epoch: f.huddle.Epoch, Reason: api.PauseReasonOutOfCredits}
	require.Equal(t, expected, waitForPause(f.device))
	waitForBalance(f.device, 0)
}

func TestPreviousDeviceIsToldOfAHandoff(t *testing.T) {
	f := newFixture(t)

	f.client.Post(f.path+"/resume", api.ResumeRequest{ClientID: "other-client"})

	expected := api.PausedEvent{HuddleID: f.huddle.ID, Epoch: f.huddle.Epoch, Reason: api.PauseReasonOtherDevice}
	require.Equal(t, expected, waitForPause(f.device))
}

func TestOtherDeviceGetsSpeakerAndStatusButNoTurns(t *testing.T) {
	f := newFixture(t)
	observer := socketclient.Connect(t, f.server.URL, f.client.Token)
	first := f.device.WaitForRound(f.createUserTurn(t, "The rent is high.").Sequence)[0]

	f.device.Play(f.huddle, first, 1)
	f.client.Patch(f.path, api.HuddleUpdate{Title: "Bakery"})

	socketclient.WaitFor(observer, "speaker", func(event api.SpeakerEvent) bool { return event.Speaker == first.Speaker })
	socketclient.WaitFor(observer, "status", func(h api.Huddle) bool { return h.Title == "Bakery" })
	require.Empty(t, socketclient.ListEvents[api.Turn](observer, "turn"))
}

func TestDeletionIsAnnouncedWithDeletedAt(t *testing.T) {
	f := newFixture(t)

	f.client.Delete(f.path)

	deleted := socketclient.WaitFor(f.device, "status", func(h api.Huddle) bool { return h.DeletedAt != nil })
	require.Equal(t, f.huddle.ID, deleted.ID)
}

func TestEventsOfOneUserNeverReachAnother(t *testing.T) {
	f := newFixture(t)
	stranger := signInNewUser(t)
	device := socketclient.Connect(t, f.server.URL, stranger.Token)

	f.client.Post(f.path+"/end", nil)
	waitForBalance(f.device, 29)
	stranger.BuyCredits()

	waitForBalance(device, 30)
	require.Len(t, socketclient.ListEvents[api.CreditsEvent](device, "credits"), 1)
	require.Empty(t, socketclient.ListEvents[api.Huddle](device, "status"))
}

func TestModelFailurePausesTheHuddleAndRefundsTheMinute(t *testing.T) {
	f := newFixture(t)
	f.device.WaitForRound(0)
	f.server.Model.SetFailure(fmt.Errorf("status 429: %w", panel.ErrModelUnavailable))
	t.Cleanup(func() { f.server.Model.SetFailure(nil) })

	f.createUserTurn(t, "The rent is high.")

	require.Equal(t, api.PauseReasonPanelUnavailable, waitForPause(f.device).Reason)
	credits := testserver.Decode[api.Credits](t, f.client.Get("/credits"))
	require.Equal(t, 30, credits.Balance)
	require.Equal(t, api.LedgerReasonRefund, credits.LedgerEntries[0].Reason)
}

// findTurnPrompt returns the user message of the first prompt for an advisor turn.
func findTurnPrompt(t *testing.T, prompts []panel.Prompt) string {
	t.Helper()
	index := slices.IndexFunc(prompts, func(prompt panel.Prompt) bool {
		_, isTurn := prompt.Task.(panel.TurnTask)
		return isTurn
	})
	require.NotEqual(t, -1, index)
	return prompts[index].User
}
