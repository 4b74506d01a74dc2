package testserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/testserver"
)

func TestFaultAnswersOnlyItsCountOfMatchingRequests(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	client := testserver.NewClient(t, server.URL, "")

	server.Faults.Set(testserver.Fault{Path: "^/healthz$", Count: 1, DelayMs: 1, Status: http.StatusPaymentRequired})

	assert.Equal(t, http.StatusNoContent, client.Get("/readyz").Status)
	assert.Equal(t, api.ErrorCodeOutOfCredits, client.Get("/healthz").GetCode())
	assert.Equal(t, http.StatusNoContent, client.Get("/healthz").Status)
}

func TestDroppedResponseFollowsAHandledRequest(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	server.Faults.Set(testserver.Fault{DropResponse: true})

	response, err := http.Post(server.URL+"/auth/code", "application/json", strings.NewReader(`{"email": "user@example.com"}`))
	if err == nil {
		response.Body.Close()
	}

	require.Error(t, err)
	assert.NotEmpty(t, server.Mailer.GetCode("user@example.com"))
}
