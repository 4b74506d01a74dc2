package openaicompat

import (
	"bytes"
	"context"
	"fmt"
	"net/http"

	"github.com/sashabaranov/go-openai"

	"quintet/server/internal/speech"
)

// Transcriber implements speech.Transcriber with /audio/transcriptions.
type Transcriber struct {
	client   *openai.Client
	endpoint Endpoint
}

// NewTranscriber returns a Transcriber for endpoint.
func NewTranscriber(endpoint Endpoint) *Transcriber {
	return &Transcriber{client: newClient(endpoint), endpoint: endpoint}
}

// Transcribe implements speech.Transcriber.
func (t *Transcriber) Transcribe(ctx context.Context, audio speech.Audio) (string, error) {
	response, err := t.client.CreateTranscription(ctx, openai.AudioRequest{
		Model: t.endpoint.ModelID,
		// Servers choose their decoder by the extension.
		FilePath: "chunk" + audio.Extension,
		Reader:   bytes.NewReader(audio.Data),
		Format:   openai.AudioResponseFormatJSON,
	})
	if err == nil {
		return response.Text, nil
	}
	failure := newRequestError(err, t.endpoint.APIKey)
	if failure.statusCode == http.StatusBadRequest || failure.statusCode == http.StatusUnsupportedMediaType {
		return "", fmt.Errorf("%w: %w", speech.ErrAudioRejected, failure)
	}
	return "", fmt.Errorf("request transcription: %w", failure)
}
