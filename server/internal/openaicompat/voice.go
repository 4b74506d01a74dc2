package openaicompat

import (
	"context"
	"fmt"
	"io"

	"github.com/sashabaranov/go-openai"

	"quintet/server/internal/huddle"
)

// maxSpeechBytes holds a minute of WAV from a server that ignores the requested format.
const maxSpeechBytes = 8 << 20

// VoiceSynth implements speech.VoiceSynth with /audio/speech.
type VoiceSynth struct {
	client   *openai.Client
	endpoint Endpoint
	voiceIDs map[huddle.Speaker]string
}

// NewVoiceSynth returns a VoiceSynth for endpoint. voiceIDs names the server's voice for each advisor.
func NewVoiceSynth(endpoint Endpoint, voiceIDs map[huddle.Speaker]string) *VoiceSynth {
	return &VoiceSynth{client: newClient(endpoint), endpoint: endpoint, voiceIDs: voiceIDs}
}

// Synthesize implements speech.VoiceSynth. It asks for MP3, because WAV saturates a slow link.
func (v *VoiceSynth) Synthesize(ctx context.Context, advisorID huddle.Speaker, text string) ([]byte, error) {
	response, err := v.client.CreateSpeech(ctx, openai.CreateSpeechRequest{
		Model:          openai.SpeechModel(v.endpoint.ModelID),
		Input:          text,
		Voice:          openai.SpeechVoice(v.voiceIDs[advisorID]),
		ResponseFormat: openai.SpeechResponseFormatMp3,
	})
	if err != nil {
		// A validation error may quote the input, which is transcript text.
		failure := newRequestError(err, v.endpoint.APIKey, text)
		return nil, fmt.Errorf("request speech in voice %q: %w", v.voiceIDs[advisorID], failure)
	}
	defer response.Close()
	data, err := io.ReadAll(io.LimitReader(response, maxSpeechBytes))
	if err != nil {
		return nil, fmt.Errorf("read speech: %w", err)
	}
	return data, nil
}
