package contract

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/png"
	"net/url"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/fake"
	"quintet/server/test/testserver"
)

// User owns one of every resource.
type User struct {
	Phone, Glasses *testserver.Client
	// Secret occurs in the user's address, topic, turn and file name.
	Secret string
	// Values holds a valid value for each parameter and property name that needs a particular one.
	Values map[string]any
}

// CreateUser returns a new user with credits and an active huddle.
func CreateUser(t testserver.Reporter, server *testserver.Server) User {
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

	return User{Phone: phone, Glasses: phone.LinkGlasses(), Secret: secret, Values: map[string]any{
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

func createPNG(t testserver.Reporter) []byte {
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 16, 16))))
	return file.Bytes()
}

// GetClient returns the client whose token op takes.
func (u User) GetClient(op Operation) *testserver.Client {
	if op.GetSecurityScheme() == "glassesToken" {
		return u.Glasses
	}
	return u.Phone
}

// Request is an operation's input, which a test may change before it is sent.
type Request struct {
	Op         Operation
	Parameters map[string]string
	Fields     map[string]any
}

// CreateRequest returns a valid request on the user's own resources.
func (u User) CreateRequest(op Operation) Request {
	parameters := map[string]string{}
	for _, parameter := range op.ListParameters() {
		if parameter.Value.In == openapi3.ParameterInPath {
			parameters[parameter.Value.Name] = u.Values[parameter.Value.Name].(string)
		}
	}
	_, schema := op.GetBodySchema()
	return Request{Op: op, Parameters: parameters, Fields: createExample("", schema, u.Values).(map[string]any)}
}

// GetURL returns the path and the query.
func (r Request) GetURL() string {
	path, query := r.Op.Path, url.Values{}
	for name, value := range r.Parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	return path + "?" + query.Encode()
}

// EncodeBody returns no body for an operation without one.
func (r Request) EncodeBody(t testserver.Reporter) (contentType string, body []byte) {
	switch contentType, _ = r.Op.GetBodySchema(); contentType {
	case JSONType:
		body, err := json.Marshal(r.Fields)
		require.NoError(t, err)
		return contentType, body
	case MultipartType:
		fields := map[string]string{}
		for name, value := range r.Fields {
			fields[name] = fmt.Sprint(value)
		}
		// The value of the file field becomes the file's name.
		fileName, content := fields["file"], createPNG(t)
		delete(fields, "file")
		if r.Op.Operation.OperationID == "transcribeChunk" {
			content = fake.CreateSilentWAV(time.Second)
		}
		return testserver.EncodeForm(t, fields, fileName, content)
	default:
		return "", nil
	}
}
