package testserver

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
)

// Reporter is the part of testing.TB that a Client needs.
type Reporter interface {
	require.TestingT
	Context() context.Context
	Helper()
}

// Client sends requests as one device. A transport failure fails its test.
type Client struct {
	Token  string
	UserID uuid.UUID
	// Header is added to every request.
	Header http.Header

	t       Reporter
	baseURL string
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// GetCode returns the code of an Error response, or "".
func (r Response) GetCode() api.ErrorCode {
	var failure api.Error
	if r.Status < http.StatusBadRequest || json.Unmarshal(r.Body, &failure) != nil {
		return ""
	}
	return failure.Code
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](t Reporter, response Response) T {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, string(response.Body))
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// NewClient returns a Client for the server at baseURL. token may be empty.
func NewClient(t Reporter, baseURL, token string) *Client {
	return &Client{Token: token, Header: http.Header{}, t: t, baseURL: baseURL}
}

// RequestCode requests a sign-in code for email and returns it.
func (s *Server) RequestCode(t Reporter, email string) string {
	t.Helper()
	response := NewClient(t, s.URL, "").Post("/auth/code", api.SignInCodeRequest{Email: email})
	require.Equal(t, http.StatusNoContent, response.Status, string(response.Body))
	return s.Mailer.GetCode(email)
}

// SignIn returns a Client with a new phone session.
func (s *Server) SignIn(t Reporter, email string) *Client {
	t.Helper()
	client := NewClient(t, s.URL, "")
	request := api.SignInRequest{Email: email, Code: s.RequestCode(t, email), DeviceKind: api.DeviceKindPhone}
	result := Decode[api.SignInResult](t, client.Post("/auth/verify", request))
	client.Token, client.UserID = result.Token, result.User.ID
	return client
}

// BuyCredits confirms a test payment for the pack of 30 credits.
func (c *Client) BuyCredits() {
	c.t.Helper()
	Decode[api.Purchase](c.t, c.Post("/credits/confirm", api.PaymentConfirmation{PaymentID: "test_credits-30_" + uuid.NewString()}))
}

// StartHuddle creates an active huddle. The user needs a credit.
func (c *Client) StartHuddle(topic string) api.Huddle {
	c.t.Helper()
	return Decode[api.Huddle](c.t, c.Post("/huddles", api.HuddleCreation{ID: uuid.New(), ClientID: "test-client", Topic: topic}))
}

// SetGlassesLinked changes the user's glassesLinked setting.
func (c *Client) SetGlassesLinked(isLinked bool) {
	c.t.Helper()
	Decode[api.User](c.t, c.Patch("/me", api.UserUpdate{Settings: &api.SettingsUpdate{GlassesLinked: &isLinked}}))
}

// CreateGlassesCode turns glassesLinked on and returns a link code.
func (c *Client) CreateGlassesCode() string {
	c.t.Helper()
	c.SetGlassesLinked(true)
	return Decode[api.GlassesCode](c.t, c.Post("/glasses/code", nil)).Code
}

// LinkGlasses returns a Client with a glasses token of the same user.
func (c *Client) LinkGlasses() *Client {
	c.t.Helper()
	link := Decode[api.GlassesLink](c.t, c.Post("/glasses/link", api.GlassesLinkRequest{Code: c.CreateGlassesCode()}))
	return NewClient(c.t, c.baseURL, link.Token)
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, "", nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, "", nil) }

// Post sends body as JSON, or no body if it is nil.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, "application/json", encoded)
}

// Upload posts a multipart form: fields, then content as the part named "file".
func (c *Client) Upload(path string, fields map[string]string, fileName string, content []byte) Response {
	c.t.Helper()
	contentType, body := EncodeForm(c.t, fields, fileName, content)
	return c.Send(http.MethodPost, path, contentType, body)
}

// EncodeForm returns the body that Upload sends.
func EncodeForm(t Reporter, fields map[string]string, fileName string, content []byte) (contentType string, body []byte) {
	t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		require.NoError(t, form.WriteField(name, fields[name]))
	}
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return form.FormDataContentType(), buffer.Bytes()
}

// Send sends body unchanged.
func (c *Client) Send(method, path, contentType string, body []byte) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	maps.Copy(request.Header, c.Header)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content}
}
