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

func linkGlasses(t *testing.T, f fixture) (token string) {
	t.Helper()
	f.client.Patch("/me", api.UserUpdate{Settings: &api.SettingsUpdate{GlassesLinked: new(true)}})
	code := testserver.Decode[api.GlassesCode](t, f.client.Post("/glasses/code", nil)).Code
	return testserver.Decode[api.GlassesLink](t, f.client.Post("/glasses/link", api.GlassesLinkRequest{Code: code})).Token
}

func TestHandshakeWithoutAValidSessionTokenIsRefused(t *testing.T) {
	f := newFixture(t)
	signedOut := signInNewUser(t)
	signedOut.Post("/auth/sign-out", nil)

	for name, auth := range map[string]any{
		"no token":        map[string]any{},
		"empty token":     map[string]any{"token": ""},
		"object as token": map[string]any{"token": map[string]any{"id": 1}},
		"altered token":   map[string]any{"token": f.client.Token + "x"},
		"revoked token":   map[string]any{"token": signedOut.Token},
		"glasses token":   map[string]any{"token": linkGlasses(t, f)},
	} {
		_, err := socketclient.Dial(t.Context(), f.server.URL, auth, func(socketclient.Event) {})
		require.Equal(t, socketclient.RefusalError(api.ErrorCodeUnauthorized), err, name)
	}
}

func TestSigningOutClosesOnlyThatSessionsSocket(t *testing.T) {
	f := newFixture(t)
	email := testserver.Decode[api.User](t, f.client.Get("/me")).AuthSubject
	other := f.server.SignIn(t, email)
	otherDevice := socketclient.Connect(t, f.server.URL, other.Token)

	other.Post("/auth/sign-out", nil)

	otherDevice.WaitUntilClosed()
	f.device.WaitForRound(f.createUserTurn(t, "Still here.").Sequence)
}

func TestDeletingTheAccountClosesItsSockets(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, http.StatusNoContent, f.client.Delete("/me").Status)

	f.device.WaitUntilClosed()
}

func TestEventsForAnotherUsersHuddleAreNotFound(t *testing.T) {
	f := newFixture(t)
	first := f.device.WaitForRound(0)[0]
	stranger := socketclient.Connect(t, f.server.URL, signInNewUser(t).Token)

	for _, name := range eventNames {
		require.Equal(t, api.ErrorCodeNotFound, stranger.Send(name, socketclient.NewPlaybackEvent(f.huddle, first, 1)), name)
	}

	require.Equal(t, first, testserver.Decode[api.TurnPage](t, f.client.Get(f.path+"/turns")).Turns[1])
}

func TestPositionInAnotherUsersTurnIsNotFound(t *testing.T) {
	f := newFixture(t)
	foreignTurn := newFixture(t).device.WaitForRound(0)[0]

	for _, name := range eventNames[1:] {
		require.Equal(t, api.ErrorCodeNotFound, f.device.Send(name, socketclient.NewPlaybackEvent(f.huddle, foreignTurn, 1)), name)
	}
}

func TestEventsUnderAnotherEpochAreStale(t *testing.T) {
	f := newFixture(t)
	first := f.device.WaitForRound(0)[0]
	f.client.Post(f.path+"/resume", api.ResumeRequest{ClientID: "other-client"})

	for _, name := range eventNames {
		require.Equal(t, api.ErrorCodeStaleEpoch, f.device.Send(name, socketclient.NewPlaybackEvent(f.huddle, first, 1)), name)
	}
}

func TestMalformedPayloadsAreInvalidAndLeaveTheSocketUsable(t *testing.T) {
	f := newFixture(t)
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
		"negative epoch":   newPayload(f.huddle.ID, -1),
		"fractional epoch": newPayload(f.huddle.ID, 1.5),
		"huge epoch":       newPayload(f.huddle.ID, 1e30),
	}

	for _, name := range eventNames {
		for description, args := range argsByCase {
			require.Equal(t, api.ErrorCodeInvalidRequest, f.device.Send(name, args...), "%s: %s", name, description)
		}
	}

	f.device.Join(f.huddle)
}

func TestUnparsablePacketsAffectNoOtherSocket(t *testing.T) {
	f := newFixture(t)

	for _, packet := range []string{"", "4", "42", "42[]", "42{}", "42[1]", `42["disconnect"]`, "451-[", "49", "\xff", "40{"} {
		device := socketclient.Connect(t, f.server.URL, f.client.Token)
		require.NoError(t, device.SendPacket(packet))
		// The server either closes this socket or answers on it.
		_, _ = device.Emit(t.Context(), "joinHuddle")
		device.Close()
	}

	f.device.WaitForRound(f.createUserTurn(t, "Still here.").Sequence)
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.device.SendPacket(`42["joinHuddle","`+strings.Repeat("x", 10_000)+`"]`))

	f.device.WaitUntilClosed()
}

func TestFloodOfEventsClosesTheSocket(t *testing.T) {
	f := newFixture(t)

	for range 2000 {
		if f.device.SendPacket(`42["unknown"]`) != nil {
			break
		}
	}

	f.device.WaitUntilClosed()
}

func TestUserCannotOpenUnlimitedSockets(t *testing.T) {
	f := newFixture(t)

	var err error
	for socketCount := 1; socketCount < 100 && !errors.As(err, new(socketclient.RefusalError)); socketCount++ {
		_, err = socketclient.TryConnect(t, f.server.URL, f.client.Token)
	}

	require.Equal(t, socketclient.RefusalError(api.ErrorCodeRateLimited), err)
}

func TestLongPollingIsRefused(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, http.StatusBadRequest, f.client.Get("/socket.io/?EIO=4&transport=polling").Status)
}

func TestLosingTheEventListenerClosesSocketsUntilItReconnects(t *testing.T) {
	f := newFixture(t)

	_, err := f.server.Pool.Exec(t.Context(), `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'quintet events'`)
	require.NoError(t, err)

	f.device.WaitUntilClosed()
	f.device = socketclient.Reconnect(t, f.server.URL, f.client.Token)
	f.device.Join(f.huddle)
	f.device.WaitForRound(f.createUserTurn(t, "Back again.").Sequence)
}
