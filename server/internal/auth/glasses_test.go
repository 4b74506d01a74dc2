package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/auth"
	"quintet/server/test/testserver"
)

func linkGlasses(t *testing.T, server *testserver.Server, code string) testserver.Response {
	client := testserver.NewClient(t, server.URL, "")
	client.Header.Set("X-Forwarded-For", "192.0.2.1")
	return client.Post("/glasses/link", api.GlassesLinkRequest{Code: code})
}

func TestGlassesCodeRequiresTheSetting(t *testing.T) {
	client := testserver.New(t, testserver.Options{}).SignIn(t, email)

	assert.Equal(t, api.ErrorCodeGlassesNotLinked, client.Post("/glasses/code", nil).GetCode())
}

func TestGlassesCodeWorksOnce(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	code := server.SignIn(t, email).CreateGlassesCode()

	assert.Equal(t, http.StatusOK, linkGlasses(t, server, code[:4]+" "+code[4:]).Status)
	assert.Equal(t, api.ErrorCodeInvalidCode, linkGlasses(t, server, code).GetCode())
}

func TestGlassesCodeExpires(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	code := server.SignIn(t, email).CreateGlassesCode()

	server.Clock.Advance(auth.GlassesCodeLifetime)

	assert.Equal(t, api.ErrorCodeInvalidCode, linkGlasses(t, server, code).GetCode())
}

func TestGlassesLinkAttemptsAreLimitedPerClient(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	code := server.SignIn(t, email).CreateGlassesCode()
	for range auth.GlassesLinksPerClient.MaxCount {
		linkGlasses(t, server, "0")
	}

	assert.Equal(t, api.ErrorCodeRateLimited, linkGlasses(t, server, code).GetCode())
}

func TestTurningGlassesOffRevokesTokenAndCodeForGood(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	phone := server.SignIn(t, email)
	glasses, unusedCode := phone.LinkGlasses(), phone.CreateGlassesCode()

	phone.SetGlassesLinked(false)
	phone.SetGlassesLinked(true)

	assert.Equal(t, http.StatusUnauthorized, glasses.Get("/glasses/status").Status)
	assert.Equal(t, api.ErrorCodeInvalidCode, linkGlasses(t, server, unusedCode).GetCode())
}

func TestGlassesStatusHasOnlyTheBalanceBeforeTheFirstHuddle(t *testing.T) {
	phone := testserver.New(t, testserver.Options{}).SignIn(t, email)
	phone.BuyCredits()

	status := testserver.Decode[api.GlassesStatus](t, phone.LinkGlasses().Get("/glasses/status"))

	assert.Equal(t, api.GlassesStatus{CreditBalance: 30}, status)
}

func TestGlassesStatusFollowsTheMostRecentHuddle(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	phone := server.SignIn(t, email)
	phone.BuyCredits()
	phone.StartHuddle("An earlier topic")
	phone.StartHuddle("Free tier or trial?")
	server.Clock.Advance(5 * time.Second)

	status := testserver.Decode[api.GlassesStatus](t, phone.LinkGlasses().Get("/glasses/status"))

	require.NotNil(t, status.Huddle)
	assert.Equal(t, "Free tier or trial?", status.Huddle.Title)
	assert.GreaterOrEqual(t, status.Huddle.SecondsUsed, 5)
}
