package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/testserver"
)

// This shows that the other tests' requests are refused only for what those tests change.
func TestEveryRouteAcceptsItsGeneratedRequest(t *testing.T) {
	forEachOperation(t, operation.requiresToken, func(t *testing.T, server *testserver.Server, op operation) {
		owner := createUser(t, server)

		response := owner.createRequest(op).sendAs(t, owner.getClient(op))

		assert.Less(t, response.Status, http.StatusMultipleChoices, string(response.Body))
	})
}

func TestEveryRouteRefusesAMissingOrRevokedToken(t *testing.T) {
	forEachOperation(t, operation.requiresToken, func(t *testing.T, server *testserver.Server, op operation) {
		owner := createUser(t, server)
		owner.phone.SetGlassesLinked(false)
		require.Equal(t, http.StatusNoContent, owner.phone.Post("/auth/sign-out", nil).Status)

		for name, token := range map[string]string{"missing": "", "malformed": "a.b.c", "revoked": owner.getClient(op).Token} {
			response := owner.createRequest(op).sendAs(t, testserver.NewClient(t, server.URL, token))

			assert.Equal(t, api.ErrorCodeUnauthorized, response.GetCode(), name)
		}
	})
}

func TestGlassesAndSessionTokensAreNotInterchangeable(t *testing.T) {
	forEachOperation(t, operation.requiresToken, func(t *testing.T, server *testserver.Server, op operation) {
		owner := createUser(t, server)
		wrongClient := owner.glasses
		if op.Path == "/glasses/status" {
			wrongClient = owner.phone
		}

		assert.Equal(t, api.ErrorCodeUnauthorized, owner.createRequest(op).sendAs(t, wrongClient).GetCode())
	})
}

func TestAnotherUsersResourceIsNotFound(t *testing.T) {
	namesResource := func(op operation) bool { return len(op.listResourceParameters()) > 0 }
	forEachOperation(t, namesResource, func(t *testing.T, server *testserver.Server, op operation) {
		owner, caller := createUser(t, server), createUser(t, server)

		assert.Equal(t, api.ErrorCodeNotFound, owner.createRequest(op).sendAs(t, caller.phone).GetCode())
		for _, name := range op.listResourceParameters() {
			mixed := caller.createRequest(op)
			mixed.parameters[name] = owner.values[name].(string)

			assert.Equal(t, api.ErrorCodeNotFound, mixed.sendAs(t, caller.phone).GetCode(), "only %s is foreign", name)
		}
	})
}

func TestNoResponseHoldsAnotherUsersData(t *testing.T) {
	forEachOperation(t, operation.requiresToken, func(t *testing.T, server *testserver.Server, op operation) {
		owner, caller := createUser(t, server), createUser(t, server)
		requests := []request{caller.createRequest(op)}
		// A create request that repeats an id is answered with the existing resource.
		if _, hasID := requests[0].fields["id"]; hasID {
			for _, name := range []string{"huddleId", "turnId", "attachmentId"} {
				repeated := caller.createRequest(op)
				repeated.fields["id"] = owner.values[name]
				requests = append(requests, repeated)
			}
		}

		for _, request := range requests {
			body := string(request.sendAs(t, caller.getClient(op)).Body)

			assert.NotContains(t, body, owner.secret)
			assert.NotContains(t, body, owner.phone.UserID.String())
		}
	})
}
