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
	client  *openai.Client
	modelID string
}

// NewTranscriber returns a Transcriber for endpoint.
func NewTranscriber(endpoint Endpoint) *Transcriber {
	return &Transcriber{client: newClient(endpoint), modelID: endpoint.ModelID}
}

// Transcribe implements speech.Transcriber.
func (t *Transcriber) Transcribe(ctx context.Context, audio speech.Audio) (string, error) {
	response, err := t.client.CreateTranscription(ctx, openai.AudioRequest{
		Model: t.modelID,
		// Servers choose their decoder by the extension.
		FilePath: "chunk" + audio.Extension,
		Reader:   bytes.NewReader(audio.Data),
		Format:   openai.AudioResponseFormatJSON,
	})
	if status := GetStatusCode(err); status == http.StatusBadRequest || status == http.StatusUnsupportedMediaType {
		return "", fmt.Errorf("%w: %w", speech.ErrAudioRejected, err)
	}
	if err != nil {
		return "", fmt.Errorf("request transcription: %w", err)
	}
	return response.Text, nil
}
