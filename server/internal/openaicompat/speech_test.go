package openaicompat_test

import (
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/huddle"
	"quintet/server/internal/openaicompat"
	"quintet/server/internal/speech"
)

var mp4Chunk = speech.Audio{Data: []byte("samples"), MIMEType: "audio/mp4", Extension: ".m4a"}

func startSpeechServer(t *testing.T, handler http.HandlerFunc) (endpoint openaicompat.Endpoint, connectionCount *atomic.Int32) {
	connectionCount = &atomic.Int32{}
	server := httptest.NewUnstartedServer(handler)
	server.Config.ConnState = func(_ net.Conn, state http.ConnState) {
		if state == http.StateNew {
			connectionCount.Add(1)
		}
	}
	server.Start()
	t.Cleanup(server.Close)
	return openaicompat.Endpoint{BaseURL: server.URL + "/v1", ModelID: "speech-model", APIKey: "key"}, connectionCount
}

func TestTranscriberSendsTheContainersExtensionAndAsksForJSON(t *testing.T) {
	endpoint, _ := startSpeechServer(t, func(w http.ResponseWriter, r *http.Request) {
		_, file, err := r.FormFile("file")
		if assert.NoError(t, err) {
			assert.Equal(t, "chunk.m4a", file.Filename)
		}
		assert.Equal(t, "/v1/audio/transcriptions", r.URL.Path)
		assert.Equal(t, "Bearer key", r.Header.Get("Authorization"))
		assert.Equal(t, "speech-model", r.FormValue("model"))
		assert.Equal(t, "json", r.FormValue("response_format"))
		fmt.Fprint(w, `{"text": "Hello."}`)
	})

	text, err := openaicompat.NewTranscriber(endpoint).Transcribe(t.Context(), mp4Chunk)

	require.NoError(t, err)
	assert.Equal(t, "Hello.", text)
}

func TestTranscriberTellsRejectedAudioFromAnOutage(t *testing.T) {
	for _, test := range []struct {
		status     int
		body       string
		isRejected bool
	}{
		{http.StatusBadRequest, `{"error": {"message": "invalid audio"}}`, true},
		{http.StatusUnsupportedMediaType, `{"detail": "cannot decode"}`, true},
		{http.StatusUnauthorized, `{"error": {"message": "invalid key"}}`, false},
		{http.StatusServiceUnavailable, "busy", false},
	} {
		endpoint, _ := startSpeechServer(t, func(w http.ResponseWriter, _ *http.Request) {
			w.WriteHeader(test.status)
			fmt.Fprint(w, test.body)
		})

		_, err := openaicompat.NewTranscriber(endpoint).Transcribe(t.Context(), mp4Chunk)

		require.Error(t, err, test.body)
		assert.Equal(t, test.isRejected, errors.Is(err, speech.ErrAudioRejected), test.body)
	}
}

func TestVoiceSynthAsksForMP3InTheAdvisorsVoice(t *testing.T) {
	endpoint, _ := startSpeechServer(t, func(w http.ResponseWriter, r *http.Request) {
		var request map[string]any
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&request))
		assert.Equal(t, map[string]any{"model": "speech-model", "input": "Why?", "voice": "am_adam", "response_format": "mp3"}, request)
		fmt.Fprint(w, "samples")
	})
	synth := openaicompat.NewVoiceSynth(endpoint, map[huddle.Speaker]string{huddle.Builder: "am_adam"})

	data, err := synth.Synthesize(t.Context(), huddle.Builder, "Why?")

	require.NoError(t, err)
	assert.Equal(t, "samples", string(data))
}

func TestSpeechErrorsHoldNeitherTheKeyNorTheText(t *testing.T) {
	const text = "Why fire Sam?"
	endpoint, _ := startSpeechServer(t, func(w http.ResponseWriter, r *http.Request) {
		var request struct{ Input string }
		_ = json.NewDecoder(r.Body).Decode(&request)
		w.WriteHeader(http.StatusUnprocessableEntity)
		fmt.Fprintf(w, `{"detail": "model is required", "header": %q, "input": %q}`, r.Header.Get("Authorization"), request.Input)
	})

	_, voiceErr := openaicompat.NewVoiceSynth(endpoint, nil).Synthesize(t.Context(), huddle.Builder, text)
	_, transcriberErr := openaicompat.NewTranscriber(endpoint).Transcribe(t.Context(), mp4Chunk)

	for _, err := range []error{voiceErr, transcriberErr} {
		require.ErrorContains(t, err, "model is required")
		assert.NotContains(t, err.Error(), "Bearer key")
		assert.NotContains(t, err.Error(), text)
	}
}

func TestTranscriberReusesItsConnection(t *testing.T) {
	endpoint, connectionCount := startSpeechServer(t, func(w http.ResponseWriter, r *http.Request) {
		assert.NoError(t, r.ParseMultipartForm(1<<20))
		fmt.Fprintln(w, `{"text": "Hello."}`)
	})
	transcriber := openaicompat.NewTranscriber(endpoint)

	const requestCount = 20
	for range requestCount {
		_, err := transcriber.Transcribe(t.Context(), mp4Chunk)
		require.NoError(t, err)
	}

	assert.Less(t, int(connectionCount.Load()), requestCount/2)
}
