package contract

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
	forEachOperation(t, Operation.RequiresToken, func(t *testing.T, server *testserver.Server, op Operation) {
		owner := CreateUser(t, server)

		response := owner.CreateRequest(op).sendAs(t, owner.GetClient(op))

		assert.Less(t, response.Status, http.StatusMultipleChoices, string(response.Body))
	})
}

func TestEveryRouteRefusesAMissingOrRevokedToken(t *testing.T) {
	forEachOperation(t, Operation.RequiresToken, func(t *testing.T, server *testserver.Server, op Operation) {
		owner := CreateUser(t, server)
		owner.Phone.SetGlassesLinked(false)
		require.Equal(t, http.StatusNoContent, owner.Phone.Post("/auth/sign-out", nil).Status)

		for name, token := range map[string]string{"missing": "", "malformed": "a.b.c", "revoked": owner.GetClient(op).Token} {
			response := owner.CreateRequest(op).sendAs(t, testserver.NewClient(t, server.URL, token))

			assert.Equal(t, api.ErrorCodeUnauthorized, response.GetCode(), name)
		}
	})
}

func TestGlassesAndSessionTokensAreNotInterchangeable(t *testing.T) {
	forEachOperation(t, Operation.RequiresToken, func(t *testing.T, server *testserver.Server, op Operation) {
		owner := CreateUser(t, server)
		wrongClient := owner.Glasses
		if op.Path == "/glasses/status" {
			wrongClient = owner.Phone
		}

		assert.Equal(t, api.ErrorCodeUnauthorized, owner.CreateRequest(op).sendAs(t, wrongClient).GetCode())
	})
}

func TestAnotherUsersResourceIsNotFound(t *testing.T) {
	namesResource := func(op Operation) bool { return len(op.ListResourceParameters()) > 0 }
	forEachOperation(t, namesResource, func(t *testing.T, server *testserver.Server, op Operation) {
		owner, caller := CreateUser(t, server), CreateUser(t, server)

		assert.Equal(t, api.ErrorCodeNotFound, owner.CreateRequest(op).sendAs(t, caller.Phone).GetCode())
		for _, name := range op.ListResourceParameters() {
			mixed := caller.CreateRequest(op)
			mixed.Parameters[name] = owner.Values[name].(string)

			assert.Equal(t, api.ErrorCodeNotFound, mixed.sendAs(t, caller.Phone).GetCode(), "only %s is foreign", name)
		}
	})
}

func TestNoResponseHoldsAnotherUsersData(t *testing.T) {
	forEachOperation(t, Operation.RequiresToken, func(t *testing.T, server *testserver.Server, op Operation) {
		owner, caller := CreateUser(t, server), CreateUser(t, server)
		requests := []Request{caller.CreateRequest(op)}
		// A create request that repeats an id is answered with the existing resource.
		if _, hasID := requests[0].Fields["id"]; hasID {
			for _, name := range []string{"huddleId", "turnId", "attachmentId"} {
				repeated := caller.CreateRequest(op)
				repeated.Fields["id"] = owner.Values[name]
				requests = append(requests, repeated)
			}
		}

		for _, request := range requests {
			body := string(request.sendAs(t, caller.GetClient(op)).Body)

			assert.NotContains(t, body, owner.Secret)
			assert.NotContains(t, body, owner.Phone.UserID.String())
		}
	})
}
