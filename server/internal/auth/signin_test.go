package auth_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/auth"
	"quintet/server/test/testserver"
)

const email = "user@example.com"

func verifyCode(t *testing.T, server *testserver.Server, email, code string) testserver.Response {
	request := api.SignInRequest{Email: email, Code: code, DeviceKind: api.DeviceKindPhone}
	return testserver.NewClient(t, server.URL, "").Post("/auth/verify", request)
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestFirstSignInCreatesAUserWithoutCredits(t *testing.T) {
	server := testserver.New(t, testserver.Options{})

	result := testserver.Decode[api.SignInResult](t, verifyCode(t, server, email, server.RequestCode(t, email)))

	assert.Equal(t, email, result.User.AuthSubject)
	assert.Zero(t, result.User.CreditBalance)
	assert.Equal(t, api.Settings{VoiceSpeed: 1}, result.User.Settings)
}

func TestAddressIgnoresLetterCaseAndSurroundingSpaces(t *testing.T) {
	server := testserver.New(t, testserver.Options{})

	assert.Equal(t, server.SignIn(t, email).UserID, server.SignIn(t, "  User@Example.COM ").UserID)
}

func TestCodeIsStoredOnlyAsAKeyedHash(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	code := server.RequestCode(t, email)

	var isRecoverable bool
	err := server.Pool.QueryRow(t.Context(),
		`SELECT position($1 IN code_hash) > 0 OR code_hash = sha256($1) FROM sign_in_codes`, []byte(code)).Scan(&isRecoverable)

	require.NoError(t, err)
	assert.False(t, isRecoverable)
}

func TestCodeIsRedeemedOnceByConcurrentRequests(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	code := server.RequestCode(t, email)

	var successCount atomic.Int32
	var requests sync.WaitGroup
	for range auth.MaxSignInAttemptCount {
		requests.Go(func() {
			if verifyCode(t, server, email, code).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	earlierCode := server.RequestCode(t, "earlier@example.com")
	server.Clock.Advance(time.Minute)
	laterCode := server.RequestCode(t, "later@example.com")

	server.Clock.Advance(9 * time.Minute)

	assert.Equal(t, api.ErrorCodeInvalidCode, verifyCode(t, server, "earlier@example.com", earlierCode).GetCode())
	assert.Equal(t, http.StatusOK, verifyCode(t, server, "later@example.com", laterCode).Status)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := server.RequestCode(t, email)
		for range wrongCount {
			require.Equal(t, api.ErrorCodeInvalidCode, verifyCode(t, server, email, getWrongCode(code)).GetCode())
		}

		assert.Equal(t, expectedStatus, verifyCode(t, server, email, code).Status, "after %d wrong codes", wrongCount)
	}
}

func TestCodeIsRefusedForAnotherAddress(t *testing.T) {
	server := testserver.New(t, testserver.Options{})

	response := verifyCode(t, server, "other@example.com", server.RequestCode(t, email))

	assert.Equal(t, api.ErrorCodeInvalidCode, response.GetCode())
}

func TestCodesPerAddressAreLimitedAcrossInstances(t *testing.T) {
	first := testserver.New(t, testserver.Options{})
	second := testserver.New(t, testserver.Options{Pool: first.Pool})
	for range auth.CodesPerEmail.MaxCount {
		first.RequestCode(t, email)
	}

	response := testserver.NewClient(t, second.URL, "").Post("/auth/code", api.SignInCodeRequest{Email: "USER@example.com"})

	assert.Equal(t, api.ErrorCodeRateLimited, response.GetCode())
}

func TestCodesPerAddressAreLimitedPerDay(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	for range auth.DailyCodesPerEmail.MaxCount {
		server.RequestCode(t, email)
		server.Clock.Advance(auth.CodesPerEmail.Window)
	}

	response := testserver.NewClient(t, server.URL, "").Post("/auth/code", api.SignInCodeRequest{Email: email})

	assert.Equal(t, api.ErrorCodeRateLimited, response.GetCode())
}

func TestSigningInResetsTheLimitOfTheAddress(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	for range auth.CodesPerEmail.MaxCount {
		server.SignIn(t, email)
	}

	assert.Len(t, server.RequestCode(t, email), 6)
}

func TestCodesPerClientAreLimited(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	for name, addressFormat := range map[string]string{
		"with a forged X-Forwarded-For prefix": "198.51.100.%d, 192.0.2.1",
		"across one IPv6 prefix":               "2001:db8::%x",
	} {
		t.Run(name, func(t *testing.T) {
			client := testserver.NewClient(t, server.URL, "")
			requestCode := func(index int) testserver.Response {
				client.Header.Set("X-Forwarded-For", fmt.Sprintf(addressFormat, index))
				return client.Post("/auth/code", api.SignInCodeRequest{Email: fmt.Sprintf("user%d@example.com", index)})
			}
			for index := range auth.CodesPerClient.MaxCount {
				require.Equal(t, http.StatusNoContent, requestCode(index).Status)
			}

			assert.Equal(t, api.ErrorCodeRateLimited, requestCode(auth.CodesPerClient.MaxCount).GetCode())
		})
	}
}

func TestExpiryJobDeletesOnlyExpiredCodes(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	server.RequestCode(t, "expired@example.com")
	server.Clock.Advance(auth.SignInCodeLifetime)
	server.RequestCode(t, email)

	service := auth.Service{Clock: server.Clock, Pool: server.Pool}
	require.NoError(t, service.DeleteExpired(t.Context(), auth.ExpiryJob{}))

	var remaining []string
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT array_agg(email) FROM sign_in_codes`).Scan(&remaining))
	assert.Equal(t, []string{email}, remaining)
}
