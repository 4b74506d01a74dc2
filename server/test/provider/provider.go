// Package provider is a local OpenAI-compatible server for chat, transcription and speech.
// It replays the quirks of self-hosted servers in tests, and simulates their latency in benchmarks.
package provider

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"
)

// Options configure a Server. The zero value answers at once.
type Options struct {
	TranscriptionDelay time.Duration
	FirstTokenDelay    time.Duration
	// WordDelay separates the words of a reply.
	WordDelay   time.Duration
	SpeechDelay time.Duration
	// AudioPerWord sets the length of the synthesized silence.
	AudioPerWord time.Duration
	// ContextTokens, if set, makes a larger request fail as it does on llama.cpp.
	ContextTokens int
	HasVision     bool
	// RecordsRequests keeps the chat requests for GetChatRequests.
	RecordsRequests bool
}

// BenchmarkOptions holds the delays against which every benchmark is measured.
var BenchmarkOptions = Options{
	TranscriptionDelay: 300 * time.Millisecond,
	FirstTokenDelay:    350 * time.Millisecond,
	WordDelay:          20 * time.Millisecond,
	SpeechDelay:        200 * time.Millisecond,
	AudioPerWord:       360 * time.Millisecond,
}

// Controls change a running Server. A status of zero means that the service works.
type Controls struct {
	ChatStatus          int
	TranscriptionStatus int
	SpeechStatus        int
	// Transcript replaces DefaultTranscript.
	Transcript string
}

// Server serves /v1/chat/completions, /v1/audio/transcriptions and /v1/audio/speech.
type Server struct {
	*http.ServeMux
	options Options

	mutex    sync.Mutex
	controls Controls
	replies  []Reply
	requests []ChatRequest
}

// New returns a Server.
func New(options Options) *Server {
	server := &Server{ServeMux: http.NewServeMux(), options: options}
	server.HandleFunc("POST /v1/chat/completions", server.handleChat)
	server.HandleFunc("POST /v1/audio/transcriptions", server.handleTranscription)
	server.HandleFunc("POST /v1/audio/speech", server.handleSpeech)
	return server
}

// Start serves a recording Server on loopback until the test ends. baseURL ends in /v1.
func Start(t testing.TB, options Options) (server *Server, baseURL string) {
	options.RecordsRequests = true
	server = New(options)
	listener := httptest.NewServer(server)
	t.Cleanup(func() {
		listener.CloseClientConnections()
		listener.Close()
	})
	return server, listener.URL + "/v1"
}

// SetControls replaces all controls.
func (s *Server) SetControls(controls Controls) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.controls = controls
}

func (s *Server) getControls() Controls {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.controls
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}

func writeError(writer http.ResponseWriter, status int, message string) {
	writeJSON(writer, status, map[string]any{"error": map[string]any{"code": status, "message": message}})
}

// waitUntil reports whether deadline came before the client left.
func waitUntil(ctx context.Context, deadline time.Time) bool {
	select {
	case <-time.After(time.Until(deadline)):
		return true
	case <-ctx.Done():
		return false
	}
}
