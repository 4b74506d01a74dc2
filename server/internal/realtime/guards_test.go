package realtime_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

var eventNames = []string{"joinHuddle", "reportPlayback", "interruptTurn"}

func linkGlasses(t *testing.T, r room) (token string) {
	t.Helper()
	r.client.Patch("/me", api.UserUpdate{Settings: &api.SettingsUpdate{GlassesLinked: new(true)}})
	code := testserver.Decode[api.GlassesCode](t, r.client.Post("/glasses/code", nil)).Code
	return testserver.Decode[api.GlassesLink](t, r.client.Post("/glasses/link", api.GlassesLinkRequest{Code: code})).Token
}

func TestHandshakeWithoutAValidSessionTokenIsRefused(t *testing.T) {
	r := newRoom(t)
	signedOut := r.server.SignIn(t, "signed-out@example.com")
	signedOut.Post("/auth/sign-out", nil)

	for name, auth := range map[string]any{
		"no token":        map[string]any{},
		"empty token":     map[string]any{"token": ""},
		"object as token": map[string]any{"token": map[string]any{"id": 1}},
		"altered token":   map[string]any{"token": r.client.Token + "x"},
		"revoked token":   map[string]any{"token": signedOut.Token},
		"glasses token":   map[string]any{"token": linkGlasses(t, r)},
	} {
		_, err := socketclient.Dial(t.Context(), r.server.URL, auth, func(socketclient.Event) {})
		require.Equal(t, socketclient.RefusalError(api.ErrorCodeUnauthorized), err, name)
	}
}

func TestSigningOutClosesOnlyThatSessionsSocket(t *testing.T) {
	r := newRoom(t)
	email := testserver.Decode[api.User](t, r.client.Get("/me")).AuthSubject
	other := r.server.SignIn(t, email)
	otherDevice := socketclient.Connect(t, r.server.URL, other.Token)

	other.Post("/auth/sign-out", nil)

	otherDevice.WaitUntilClosed()
	r.device.WaitForRound(r.say(t, "Still here.").Sequence)
}

func TestDeletingTheAccountClosesItsSockets(t *testing.T) {
	r := newRoom(t)

	require.Equal(t, http.StatusNoContent, r.client.Delete("/me").Status)

	r.device.WaitUntilClosed()
}

func TestEventsForAnotherUsersHuddleAreNotFound(t *testing.T) {
	r := newRoom(t)
	first := r.device.WaitForRound(0)[0]
	stranger := socketclient.Connect(t, r.server.URL, r.server.SignIn(t, "stranger@example.com").Token)

	for _, name := range eventNames {
		require.Equal(t, api.ErrorCodeNotFound, stranger.Send(name, socketclient.NewPlaybackEvent(r.huddle, first, 1)), name)
	}

	require.Equal(t, first, testserver.Decode[api.TurnPage](t, r.client.Get(r.path+"/turns")).Turns[1])
}

func TestPositionInAnotherUsersTurnIsNotFound(t *testing.T) {
	r := newRoom(t)
	foreignTurn := openRoom(t, r.server).device.WaitForRound(0)[0]

	for _, name := range eventNames[1:] {
		require.Equal(t, api.ErrorCodeNotFound, r.device.Send(name, socketclient.NewPlaybackEvent(r.huddle, foreignTurn, 1)), name)
	}
}

func TestEventsUnderAnotherEpochAreStale(t *testing.T) {
	r := newRoom(t)
	first := r.device.WaitForRound(0)[0]
	r.client.Post(r.path+"/resume", api.ResumeRequest{ClientID: "other-client"})

	for _, name := range eventNames {
		require.Equal(t, api.ErrorCodeStaleEpoch, r.device.Send(name, socketclient.NewPlaybackEvent(r.huddle, first, 1)), name)
	}
}

func TestMalformedPayloadsAreInvalidAndLeaveTheSocketUsable(t *testing.T) {
	r := newRoom(t)
	position := map[string]any{"turnId": uuid.New(), "segmentCount": 1}
	newPayload := func(huddleID, epoch any) []any {
		return []any{map[string]any{"huddleId": huddleID, "epoch": epoch, "playbackPosition": position}}
	}
	argsByCase := map[string][]any{
		"no payload":       {},
		"null":             {nil},
		"string":           {"huddle"},
		"array":            {[]int{1}},
		"empty object":     {map[string]any{}},
		"id is no UUID":    newPayload("1 OR true", 1),
		"id has NUL":       newPayload("\x00", 1),
		"negative epoch":   newPayload(r.huddle.ID, -1),
		"fractional epoch": newPayload(r.huddle.ID, 1.5),
		"huge epoch":       newPayload(r.huddle.ID, 1e30),
	}

	for _, name := range eventNames {
		for description, args := range argsByCase {
			require.Equal(t, api.ErrorCodeInvalidRequest, r.device.Send(name, args...), "%s: %s", name, description)
		}
	}

	r.device.Join(r.huddle)
}

func TestUnparsablePacketsAffectNoOtherSocket(t *testing.T) {
	r := newRoom(t)

	for _, packet := range []string{"", "4", "42", "42[]", "42{}", "42[1]", `42["disconnect"]`, "451-[", "49", "\xff", "40{"} {
		device := socketclient.Connect(t, r.server.URL, r.client.Token)
		require.NoError(t, device.SendPacket(packet))
		// The server either closes this socket or answers on it.
		_, _ = device.Emit(t.Context(), "joinHuddle")
		device.Close()
	}

	r.device.WaitForRound(r.say(t, "Still here.").Sequence)
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	r := newRoom(t)

	require.NoError(t, r.device.SendPacket(`42["joinHuddle","`+strings.Repeat("x", 10_000)+`"]`))

	r.device.WaitUntilClosed()
}

func TestFloodOfEventsClosesTheSocket(t *testing.T) {
	r := newRoom(t)

	for range 2000 {
		if r.device.SendPacket(`42["unknown"]`) != nil {
			break
		}
	}

	r.device.WaitUntilClosed()
}

func TestUserCannotOpenUnlimitedSockets(t *testing.T) {
	r := newRoom(t)

	var err error
	for socketCount := 1; socketCount < 100 && !errors.As(err, new(socketclient.RefusalError)); socketCount++ {
		_, err = socketclient.TryConnect(t, r.server.URL, r.client.Token)
	}

	require.Equal(t, socketclient.RefusalError(api.ErrorCodeRateLimited), err)
}

func TestLongPollingIsRefused(t *testing.T) {
	r := newRoom(t)

	require.Equal(t, http.StatusBadRequest, r.client.Get("/socket.io/?EIO=4&transport=polling").Status)
}

func TestLosingTheEventListenerClosesSocketsUntilItReconnects(t *testing.T) {
	r := newRoom(t)

	_, err := r.server.Pool.Exec(t.Context(), `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'quintet events'`)
	require.NoError(t, err)

	r.device.WaitUntilClosed()
	r.device = socketclient.Reconnect(t, r.server.URL, r.client.Token)
	r.device.Join(r.huddle)
	r.device.WaitForRound(r.say(t, "Back again.").Sequence)
}
