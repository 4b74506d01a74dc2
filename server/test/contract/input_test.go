package contract

import (
	"bytes"
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"quintet/server/api"
	"quintet/server/internal/httpapi"
	"quintet/server/test/testserver"
)

// unusualTexts may be accepted or refused, depending on the field.
var unusualTexts = []string{
	"", "   ", "a\x00b", `\u0000`, "\xff\xfe", "😀😀😀", "-1", "1.5", "2147483648", "99999999999999999999", "null",
	`'"\%_ & | ! :* <->`, "../../a", "a\r\nb", uuid.Nil.String(), strings.Repeat("é", 200), strings.Repeat("a", 20001),
}

var unusualJSON = []string{
	`null`, `true`, `-1`, `0`, `1.0`, `1.5`, `2147483647`, `2147483648`, `1e400`, `[]`, `{}`, `"\ud800abc"`, "\"a\xffb\"",
	`{"turnId": "` + uuid.NewString() + `", "segmentCount": 1000}`,
}

func TestNoUnusualFieldCausesAServerError(t *testing.T) {
	var values []any
	for _, text := range unusualTexts {
		values = append(values, text)
	}
	for _, text := range unusualJSON {
		values = append(values, json.RawMessage(text))
	}
	forEachOperation(t, Operation.HasBody, func(t *testing.T, server *testserver.Server, op Operation) {
		_, schema := op.GetBodySchema()
		for name := range schema.Properties {
			// A user per field keeps limits and state changes from hiding the later fields.
			owner := CreateUser(t, server)
			for _, value := range values {
				request := owner.CreateRequest(op)
				request.Fields[name] = value

				request.sendAs(t, owner.Phone)
			}
		}
	})
}

func TestNoUnusualParameterCausesAServerError(t *testing.T) {
	forEachOperation(t, Operation.HasParameters, func(t *testing.T, server *testserver.Server, op Operation) {
		owner := CreateUser(t, server)
		for _, parameter := range op.ListParameters() {
			// An empty path parameter would select another route.
			for _, text := range unusualTexts[1:] {
				request := owner.CreateRequest(op)
				request.Parameters[parameter.Value.Name] = text

				request.sendAs(t, owner.Phone)
			}
		}
	})
}

func TestMalformedBodyIsAnInvalidRequest(t *testing.T) {
	forEachOperation(t, Operation.HasBody, func(t *testing.T, server *testserver.Server, op Operation) {
		owner := CreateUser(t, server)
		request := owner.CreateRequest(op)
		contentType, body := request.EncodeBody(t)

		for name, malformed := range map[string][]byte{
			"truncated":     body[:len(body)*3/4],
			"array":         []byte("[]"),
			"NUL":           []byte(`{"a": "\u0000"}`),
			"invalid UTF-8": []byte("{\"a\": \"\xff\"}"),
			"deeply nested": bytes.Repeat([]byte("["), 100_000),
		} {
			assert.Equal(t, api.ErrorCodeInvalidRequest, request.sendBodyAs(t, owner.Phone, contentType, malformed).GetCode(), name)
		}
		assert.Equal(t, api.ErrorCodeInvalidRequest, request.sendBodyAs(t, owner.Phone, "text/plain", body).GetCode(), "content type")
	})
}

func TestOversizedBodyIsRefused(t *testing.T) {
	forEachOperation(t, Operation.HasBody, func(t *testing.T, server *testserver.Server, op Operation) {
		owner := CreateUser(t, server)
		request := owner.CreateRequest(op)
		contentType, body := request.EncodeBody(t)
		if contentType == JSONType {
			body = append(body, bytes.Repeat([]byte(" "), httpapi.MaxJSONBytes)...)
		} else {
			padding := bytes.Repeat([]byte(" "), int(httpapi.MaxUploadBytes[op.Operation.OperationID]))
			closingBoundaryIndex := bytes.LastIndex(body, []byte("\r\n--"))
			body = bytes.Join([][]byte{body[:closingBoundaryIndex], body[closingBoundaryIndex:]}, padding)
		}

		code := request.sendBodyAs(t, owner.Phone, contentType, body).GetCode()

		assert.Contains(t, []api.ErrorCode{api.ErrorCodeBodyTooLarge, api.ErrorCodeFileTooLarge}, code)
	})
}

func TestUnusualButValidTopicIsStoredUnchanged(t *testing.T) {
	client := testserver.New(t, testserver.Options{}).SignIn(t, "user@example.com")
	client.BuyCredits()

	for _, topic := range []string{strings.Repeat("😀", 500), `Why does \u0000 break C:\users?`} {
		assert.Equal(t, topic, client.StartHuddle(topic).Topic)
	}
}
