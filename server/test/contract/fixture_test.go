package contract_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/png"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/fake"
	"quintet/server/test/testserver"
)

// user owns one of every resource.
type user struct {
	phone, glasses *testserver.Client
	// secret occurs in the user's address, topic, turn and file name.
	secret string
	// values holds a valid value for each parameter and property name that needs a particular one.
	values map[string]any
}

func createUser(t *testing.T, server *testserver.Server) user {
	secret := "secret" + strings.ReplaceAll(uuid.NewString(), "-", "")
	email := secret + "@example.com"
	phone := server.SignIn(t, email)
	phone.BuyCredits()
	huddle := phone.StartHuddle(secret)

	attachmentID, turnID := uuid.NewString(), uuid.NewString()
	testserver.Decode[api.Attachment](t, phone.Upload(
		"/huddles/"+huddle.ID.String()+"/attachments", map[string]string{"id": attachmentID}, secret+".png", createPNG(t)))
	_, err := server.Pool.Exec(t.Context(), `INSERT INTO turns (id, huddle_id, round_id, sequence, speaker, text, segments, status, created_at)
		VALUES ($1, $2, $1, 100, 'skeptic', $3, ARRAY[$3], 'played', now())`, turnID, huddle.ID, secret)
	require.NoError(t, err)

	return user{phone: phone, glasses: phone.LinkGlasses(), secret: secret, values: map[string]any{
		"advisorId":       "skeptic",
		"attachmentId":    attachmentID,
		"deviceSessionId": testserver.Decode[api.DeviceSessionList](t, phone.Get("/me/devices")).Devices[0].ID.String(),
		"email":           email,
		"epoch":           huddle.Epoch,
		"huddleId":        huddle.ID.String(),
		"paymentId":       "test_credits-30_" + secret,
		"turnId":          turnID,
	}}
}

func createPNG(t *testing.T) []byte {
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 16, 16))))
	return file.Bytes()
}

func (u user) getClient(op operation) *testserver.Client {
	if op.getSecurityScheme() == "glassesToken" {
		return u.glasses
	}
	return u.phone
}

// request is an operation's input, which a test may change before it is sent.
type request struct {
	operation
	parameters map[string]string
	fields     map[string]any
}

// createRequest returns a valid request on the user's own resources.
func (u user) createRequest(op operation) request {
	parameters := map[string]string{}
	for _, parameter := range op.listParameters() {
		if parameter.Value.In == openapi3.ParameterInPath {
			parameters[parameter.Value.Name] = u.values[parameter.Value.Name].(string)
		}
	}
	_, schema := op.getBodySchema()
	return request{operation: op, parameters: parameters, fields: createExample("", schema, u.values).(map[string]any)}
}

func (r request) getURL() string {
	path, query := r.Path, url.Values{}
	for name, value := range r.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	return path + "?" + query.Encode()
}

func (r request) encodeBody(t *testing.T) (contentType string, body []byte) {
	switch contentType, _ = r.getBodySchema(); contentType {
	case jsonType:
		body, err := json.Marshal(r.fields)
		require.NoError(t, err)
		return contentType, body
	case multipartType:
		fields := map[string]string{}
		for name, value := range r.fields {
			fields[name] = fmt.Sprint(value)
		}
		// The value of the file field becomes the file's name.
		fileName, content := fields["file"], createPNG(t)
		delete(fields, "file")
		if r.Operation.OperationID == "transcribeChunk" {
			content = fake.CreateSilentWAV(time.Second)
		}
		return testserver.EncodeForm(t, fields, fileName, content)
	default:
		return "", nil
	}
}

func (r request) sendAs(t *testing.T, client *testserver.Client) testserver.Response {
	contentType, body := r.encodeBody(t)
	return r.sendBodyAs(t, client, contentType, body)
}

// sendBodyAs fails the test on a 5xx status, and on a JSON response that the document does not allow.
func (r request) sendBodyAs(t *testing.T, client *testserver.Client, contentType string, body []byte) testserver.Response {
	response := client.Send(r.Method, r.getURL(), contentType, body)
	description := fmt.Sprintf("%s %.200s with body %.300q got %s", r.Method, r.getURL(), body, response.Body)
	assert.Less(t, response.Status, http.StatusInternalServerError, description)
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: &http.Request{Method: r.Method}, Route: r.Route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			ExcludeResponseBody: response.Status == http.StatusOK && response.Header.Get("Content-Type") != jsonType,
		},
	}), description)
	return response
}
