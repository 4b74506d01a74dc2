package realtime_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/panel"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

// room is a user with 30 credits and an active huddle that a socket has joined.
type room struct {
	server *testserver.Server
	client *testserver.Client
	device *socketclient.Device
	huddle api.Huddle
	path   string
}

func openRoom(t *testing.T, server *testserver.Server) room {
	t.Helper()
	client := server.SignIn(t, uuid.NewString()+"@example.com")
	client.BuyCredits()
	created := client.StartHuddle("Should we open a second bakery?")
	device := socketclient.Connect(t, server.URL, client.Token)
	device.Join(created)
	return room{server, client, device, created, "/huddles/" + created.ID.String()}
}

func newRoom(t *testing.T) room {
	t.Helper()
	t.Parallel()
	return openRoom(t, testserver.New(t, testserver.Options{}))
}

func (r room) say(t *testing.T, text string) api.Turn {
	t.Helper()
	return testserver.Decode[api.Turn](t, r.client.Post(r.path+"/turns", api.TurnCreation{
		ID: uuid.New(), Epoch: r.huddle.Epoch, Text: text, Source: api.TurnSourceVoice,
	}))
}

func waitForBalance(device *socketclient.Device, balance int) {
	socketclient.WaitFor(device, "credits", func(event api.CreditsEvent) bool { return event.Balance == balance })
}

func waitForPause(device *socketclient.Device) api.PausedEvent {
	return socketclient.WaitFor(device, "paused", func(api.PausedEvent) bool { return true })
}

func TestUserTurnIsAnsweredByARoundWithItsID(t *testing.T) {
	r := newRoom(t)
	r.device.WaitForRound(0)

	question := r.say(t, "The rent is high.")

	replies := r.device.WaitForRound(question.Sequence)
	require.Contains(t, []int{2, 3}, len(replies))
	require.Equal(t, question.ID, replies[0].RoundID)
	require.NotNil(t, replies[1].ReplyToTurnID)
}

func TestOnlyThePlayedPartOfAnInterruptedRoundIsStoredAndSentToTheModel(t *testing.T) {
	r := newRoom(t)
	replies := r.device.WaitForRound(0)
	first := replies[0]

	require.Empty(t, r.device.Send("interruptTurn", socketclient.NewPlaybackEvent(r.huddle, first, 1)))
	stored := testserver.Decode[api.TurnPage](t, r.client.Get(r.path+"/turns")).Turns
	promptCount := len(r.server.Model.GetPrompts())
	r.device.WaitForRound(r.say(t, "Wait, no.").Sequence)

	require.Len(t, stored, 2)
	require.Equal(t, first.Segments[:1], stored[1].Segments)
	require.Equal(t, first.Segments[0], stored[1].Text)
	prompt := findTurnPrompt(t, r.server.Model.GetPrompts()[promptCount:])
	require.Contains(t, prompt, first.Segments[0])
	require.NotContains(t, prompt, first.Segments[1])
	require.NotContains(t, prompt, replies[1].Segments[0])
}

func TestConnectedHuddleIsChargedWhenTheClockAdvances(t *testing.T) {
	r := newRoom(t)

	r.server.Clock.Advance(2*time.Minute + time.Second)

	waitForBalance(r.device, 28)
	require.Equal(t, api.HuddleStatusActive, testserver.Decode[api.Huddle](t, r.client.Get(r.path)).Status)
}

func TestDeviceIsToldWhenTheCreditsRunOut(t *testing.T) {
	r := newRoom(t)

	r.server.Clock.Advance(31 * time.Minute)

	expected := api.PausedEvent{HuddleID: r.huddle.ID, Epoch: r.huddle.Epoch, Reason: api.PauseReasonOutOfCredits}
	require.Equal(t, expected, waitForPause(r.device))
	waitForBalance(r.device, 0)
}

func TestPreviousDeviceIsToldOfAHandoff(t *testing.T) {
	r := newRoom(t)

	r.client.Post(r.path+"/resume", api.ResumeRequest{ClientID: "other-client"})

	expected := api.PausedEvent{HuddleID: r.huddle.ID, Epoch: r.huddle.Epoch, Reason: api.PauseReasonOtherDevice}
	require.Equal(t, expected, waitForPause(r.device))
}

func TestOtherDeviceGetsSpeakerAndStatusButNoTurns(t *testing.T) {
	r := newRoom(t)
	observer := socketclient.Connect(t, r.server.URL, r.client.Token)
	first := r.device.WaitForRound(r.say(t, "The rent is high.").Sequence)[0]

	r.device.Play(r.huddle, first, 1)
	r.client.Patch(r.path, api.HuddleUpdate{Title: "Bakery"})

	socketclient.WaitFor(observer, "speaker", func(event api.SpeakerEvent) bool { return event.Speaker == first.Speaker })
	socketclient.WaitFor(observer, "status", func(h api.Huddle) bool { return h.Title == "Bakery" })
	require.Empty(t, socketclient.ListEvents[api.Turn](observer, "turn"))
}

func TestDeletionIsAnnouncedWithDeletedAt(t *testing.T) {
	r := newRoom(t)

	r.client.Delete(r.path)

	deleted := socketclient.WaitFor(r.device, "status", func(h api.Huddle) bool { return h.DeletedAt != nil })
	require.Equal(t, r.huddle.ID, deleted.ID)
}

func TestEventsOfOneUserNeverReachAnother(t *testing.T) {
	r := newRoom(t)
	stranger := r.server.SignIn(t, "stranger@example.com")
	device := socketclient.Connect(t, r.server.URL, stranger.Token)

	r.client.Post(r.path+"/end", nil)
	waitForBalance(r.device, 29)
	stranger.BuyCredits()

	waitForBalance(device, 30)
	require.Len(t, socketclient.ListEvents[api.CreditsEvent](device, "credits"), 1)
	require.Empty(t, socketclient.ListEvents[api.Huddle](device, "status"))
}

func TestModelFailurePausesTheHuddleAndRefundsTheMinute(t *testing.T) {
	r := newRoom(t)
	r.device.WaitForRound(0)
	r.server.Model.SetFailure(fmt.Errorf("status 429: %w", panel.ErrModelUnavailable))

	r.say(t, "The rent is high.")

	require.Equal(t, api.PauseReasonPanelUnavailable, waitForPause(r.device).Reason)
	credits := testserver.Decode[api.Credits](t, r.client.Get("/credits"))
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
