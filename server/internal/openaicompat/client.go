// Package openaicompat connects to self-hosted servers that speak the OpenAI HTTP API.
package openaicompat

import (
	"math"
	"net/http"

	"github.com/sashabaranov/go-openai"
)

// maxIdleConnectionCount replaces net/http's default of 2 per host, with which most
// concurrent huddles would pay for a new connection on every call.
const maxIdleConnectionCount = 256

// Endpoint is one model on one server.
type Endpoint struct {
	// BaseURL ends before /chat/completions, for example http://127.0.0.1:11434/v1.
	BaseURL string
	ModelID string
	// APIKey is optional.
	APIKey string
}

// newClient returns a client that reuses its connections. Callers set timeouts through the context.
func newClient(endpoint Endpoint) *openai.Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns = maxIdleConnectionCount
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount

	config := openai.DefaultConfig(endpoint.APIKey)
	config.BaseURL = endpoint.BaseURL
	config.HTTPClient = &http.Client{Transport: transport}
	// A busy server sends any number of keep-alive comments. The stream's timeouts bound the wait.
	config.EmptyMessagesLimit = math.MaxUint
	return openai.NewClientWithConfig(config)
}
