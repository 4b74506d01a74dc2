package contract

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/test/testserver"
)

// forEachOperation runs a subtest for each selected operation. The subtests share one server.
func forEachOperation(t *testing.T, isSelected func(Operation) bool, run func(*testing.T, *testserver.Server, Operation)) {
	operations := slices.DeleteFunc(ListOperations(t), func(op Operation) bool { return !isSelected(op) })
	require.NotEmpty(t, operations)
	server := testserver.New(t, testserver.Options{})
	for _, op := range operations {
		t.Run(op.Operation.OperationID, func(t *testing.T) { run(t, server, op) })
	}
}

func (r Request) sendAs(t *testing.T, client *testserver.Client) testserver.Response {
	contentType, body := r.EncodeBody(t)
	return r.sendBodyAs(t, client, contentType, body)
}

// sendBodyAs fails the test on a 5xx status, and on a JSON response that the document does not allow.
func (r Request) sendBodyAs(t *testing.T, client *testserver.Client, contentType string, body []byte) testserver.Response {
	response := client.Send(r.Op.Method, r.GetURL(), contentType, body)
	description := fmt.Sprintf("%s %.200s with body %.300q got %.300s", r.Op.Method, r.GetURL(), body, response.Body)
	assert.Less(t, response.Status, http.StatusInternalServerError, description)
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: &http.Request{Method: r.Op.Method}, Route: r.Op.Route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			ExcludeResponseBody: response.Status == http.StatusOK && response.Header.Get("Content-Type") != JSONType,
		},
	}), description)
	return response
}
