package httpapi_test

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/sethvargo/go-limiter/memorystore"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/auth"
	"quintet/server/internal/clock"
	"quintet/server/internal/httpapi"
	"quintet/server/test/testdb"
	"quintet/server/test/testserver"
)

const email = "user@example.com"

type mailerFunc func(code string)

func (f mailerFunc) SendSignInCode(_ context.Context, _, code string) error {
	f(code)
	return nil
}

// routerFixture serves the account routes without a listener, so that each log line precedes its response.
type routerFixture struct {
	router http.Handler
	log    bytes.Buffer
	code   string
}

func newRouterFixture(t *testing.T, maxUserRequestCount uint64) *routerFixture {
	f := &routerFixture{}
	pool := testdb.New(t)
	userRequests, err := memorystore.New(&memorystore.Config{Tokens: maxUserRequestCount, Interval: time.Hour})
	require.NoError(t, err)
	t.Cleanup(func() { _ = userRequests.Close(context.Background()) })
	service := &auth.Service{Clock: clock.System{}, Mailer: mailerFunc(func(code string) { f.code = code }), Pool: pool, Secret: []byte("key")}
	f.router, err = httpapi.NewRouter(&httpapi.Handlers{Auth: service, Pool: pool}, httpapi.RouterOptions{
		Logger: slog.New(slog.NewTextHandler(&f.log, nil)), UserRequests: userRequests,
	})
	require.NoError(t, err)
	return f
}

func (f *routerFixture) sendRequest(method, path, body string, header map[string]string) testserver.Response {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	for name, value := range header {
		request.Header.Set(name, value)
	}
	recorder := httptest.NewRecorder()
	f.router.ServeHTTP(recorder, request)
	return testserver.Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
}

func (f *routerFixture) signIn(t *testing.T, email string) (header map[string]string) {
	f.sendRequest(http.MethodPost, "/auth/code", `{"email": "`+email+`"}`, nil)
	response := f.sendRequest(http.MethodPost, "/auth/verify", `{"email": "`+email+`", "code": "`+f.code+`", "deviceKind": "web"}`, nil)
	return map[string]string{"Authorization": "Bearer " + testserver.Decode[api.SignInResult](t, response).Token}
}

func TestLogHoldsNoAddressCodeTokenOrInput(t *testing.T) {
	f := newRouterFixture(t, 10)
	header := f.signIn(t, email)

	f.sendRequest(http.MethodPatch, "/me?query=private", `{"displayName": "`+strings.Repeat("private", 20)+`"}`, header)
	f.sendRequest(http.MethodGet, "/private", "", header)

	require.Contains(t, f.log.String(), `route="PATCH /me" status=400`)
	for _, secret := range []string{email, strings.TrimPrefix(header["Authorization"], "Bearer "), "private"} {
		assert.NotContains(t, f.log.String(), secret)
	}
	assert.NotRegexp(t, `\b`+f.code+`\b`, f.log.String())
}

func TestPanicBecomesAnInternalErrorWithItsStackInTheLog(t *testing.T) {
	f := newRouterFixture(t, 10)

	// The fixture has no live service, so this handler dereferences nil.
	response := f.sendRequest(http.MethodDelete, "/me", "", f.signIn(t, email))

	assert.JSONEq(t, `{"code": "internal", "message": "internal error"}`, string(response.Body))
	assert.Contains(t, f.log.String(), "DeleteUser")
}

func TestRequestLimitAppliesPerUser(t *testing.T) {
	f := newRouterFixture(t, 1)
	phone, web, otherUser := f.signIn(t, email), f.signIn(t, email), f.signIn(t, "other@example.com")

	assert.Equal(t, http.StatusOK, f.sendRequest(http.MethodGet, "/me", "", phone).Status)
	assert.Equal(t, http.StatusTooManyRequests, f.sendRequest(http.MethodGet, "/me", "", web).Status)
	assert.Equal(t, http.StatusOK, f.sendRequest(http.MethodGet, "/me", "", otherUser).Status)
}

func TestForwardedAddressFromAnUntrustedPeerIsIgnored(t *testing.T) {
	f := newRouterFixture(t, 10)
	linkGlasses := func(forwardedAddress string) int {
		return f.sendRequest(http.MethodPost, "/glasses/link", `{"code": "0"}`, map[string]string{"X-Forwarded-For": forwardedAddress}).Status
	}
	for range auth.GlassesLinksPerClient.MaxCount {
		linkGlasses("198.51.100.1")
	}

	assert.Equal(t, http.StatusTooManyRequests, linkGlasses("198.51.100.2"))
}

func TestDatabaseOutageIsUnavailableAndSignsNobodyOut(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	client := server.SignIn(t, email)
	connectionConfig := server.Pool.Config().ConnConfig
	database := connectionConfig.Database
	connectionConfig.Database = "postgres"
	maintenance, err := pgx.ConnectConfig(t.Context(), connectionConfig)
	require.NoError(t, err)
	defer maintenance.Close(t.Context())

	_, err = maintenance.Exec(t.Context(), "ALTER DATABASE "+database+" ALLOW_CONNECTIONS false")
	require.NoError(t, err)
	_, err = maintenance.Exec(t.Context(), "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1", database)
	require.NoError(t, err)

	assert.Equal(t, api.ErrorCodeUnavailable, client.Get("/me").GetCode())
	assert.Equal(t, api.ErrorCodeUnavailable, client.Get("/readyz").GetCode())
	assert.Equal(t, http.StatusNoContent, client.Get("/healthz").Status)
}

func TestCapabilitiesNameTheConfiguredServices(t *testing.T) {
	client := testserver.New(t, testserver.Options{WithoutPurchases: true, WithoutVision: true}).SignIn(t, email)

	capabilities := testserver.Decode[api.Capabilities](t, client.Get("/capabilities"))

	assert.Equal(t, api.Capabilities{Transcription: true, Voice: true}, capabilities)
}

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	client := testserver.New(t, testserver.Options{}).SignIn(t, email)
	client.BuyCredits()
	client.StartHuddle(strings.Repeat("😀", 500))
	client.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", client.Get("/huddles").Header.Get("Content-Encoding"))
}
