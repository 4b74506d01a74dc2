package auth_test

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/auth"
	"quintet/server/test/testserver"
)

func listDevices(t *testing.T, client *testserver.Client) []api.DeviceSession {
	return testserver.Decode[api.DeviceSessionList](t, client.Get("/me/devices")).Devices
}

func TestSignOutRevokesOnlyItsOwnToken(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	first, second := server.SignIn(t, email), server.SignIn(t, email)

	require.Equal(t, http.StatusNoContent, first.Post("/auth/sign-out", nil).Status)

	assert.Equal(t, http.StatusUnauthorized, first.Get("/me").Status)
	assert.Equal(t, http.StatusOK, second.Get("/me").Status)
}

func TestDeviceListMarksTheCaller(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	server.SignIn(t, email)

	devices := listDevices(t, server.SignIn(t, email))

	require.Len(t, devices, 2)
	assert.True(t, devices[0].IsCurrent)
	assert.False(t, devices[1].IsCurrent)
}

func TestRevokingADeviceInvalidatesItsToken(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	lost, current := server.SignIn(t, email), server.SignIn(t, email)

	response := current.Delete("/me/devices/" + listDevices(t, current)[1].ID.String())

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Equal(t, http.StatusUnauthorized, lost.Get("/me").Status)
}

func TestOneDeviceTooManyRevokesTheLeastRecentlySeen(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	oldest, latest := server.SignIn(t, email), server.SignIn(t, email)

	for range auth.MaxDeviceCount - 1 {
		latest = server.SignIn(t, email)
	}

	assert.Equal(t, http.StatusUnauthorized, oldest.Get("/me").Status)
	assert.Len(t, listDevices(t, latest), auth.MaxDeviceCount)
}

func TestOnlyAnUnusedSessionTimesOut(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	unused, used := server.SignIn(t, email), server.SignIn(t, email)

	server.Clock.Advance(auth.SessionIdleTimeout / 2)
	used.Get("/me")
	server.Clock.Advance(auth.SessionIdleTimeout / 2)

	assert.Equal(t, http.StatusUnauthorized, unused.Get("/me").Status)
	assert.Equal(t, http.StatusOK, used.Get("/me").Status)
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	claims := jwt.RegisteredClaims{ID: listDevices(t, server.SignIn(t, email))[0].ID.String()}

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		assert.Equal(t, http.StatusUnauthorized, testserver.NewClient(t, server.URL, token).Get("/me").Status, method.Alg())
	}
}
