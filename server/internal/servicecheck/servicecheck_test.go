package servicecheck_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/openaicompat"
	"quintet/server/internal/servicecheck"
	"quintet/server/test/provider"
)

func runChecks(t *testing.T, baseURL string) (string, error) {
	endpoint := openaicompat.Endpoint{BaseURL: baseURL}
	voiceSynth := openaicompat.NewVoiceSynth(endpoint, nil)
	var output strings.Builder
	err := servicecheck.Run(t.Context(), &output,
		servicecheck.NewModelCheck(openaicompat.NewPanelModel(endpoint, openaicompat.PanelModelOptions{})),
		servicecheck.NewVoiceCheck(voiceSynth),
		servicecheck.NewTranscriberCheck(openaicompat.NewTranscriber(endpoint), voiceSynth),
	)
	return output.String(), err
}

func TestWorkingServicesPass(t *testing.T) {
	_, baseURL := provider.Start(t, provider.Options{HasVision: true, ContextTokens: 4096})

	output, err := runChecks(t, baseURL)

	require.NoError(t, err, output)
	require.Regexp(t, `ok +Panel model .*vision true\nok +Voices +five voices, audio/mpeg.*\nok +Transcriber +heard "The panel`, output)
}

func TestEachFailureNamesTheSettingToCheck(t *testing.T) {
	server, baseURL := provider.Start(t, provider.Options{})
	server.SetControls(provider.Controls{
		ChatStatus: http.StatusUnauthorized, SpeechStatus: http.StatusBadRequest, TranscriptionStatus: http.StatusNotFound,
	})

	output, err := runChecks(t, baseURL)

	require.EqualError(t, err, "not working: Panel model, Voices, Transcriber")
	require.Regexp(t, `PANEL_MODEL_API_KEY.*\n.*VOICE_SYNTH_VOICE_SKEPTIC.*\n.*TRANSCRIBER_ID`, output)
}

func TestAServerThatSilentlyDropsTheStartOfALongPromptFails(t *testing.T) {
	server, baseURL := provider.Start(t, provider.Options{})
	server.EnqueueReplies(provider.Deltas("OK"), provider.Deltas("OK"), provider.Deltas("Road"))

	output, _ := runChecks(t, baseURL)

	require.Regexp(t, `FAILED +Panel model .*PANEL_MODEL_CONTEXT_TOKENS`, output)
}

func TestAModelThatOnlyReasonsFails(t *testing.T) {
	server, baseURL := provider.Start(t, provider.Options{})
	server.EnqueueReplies(provider.Deltas("<think>"), func(stream *provider.Stream) {
		stream.SendContent("<think>Hmm")
		stream.SendFinishReason("length")
	})

	output, _ := runChecks(t, baseURL)

	require.Regexp(t, `FAILED +Panel model .*PANEL_MODEL_REASONING_EFFORT`, output)
}

func TestAbsentSpeechServicesAreNoFailure(t *testing.T) {
	var output strings.Builder

	err := servicecheck.Run(t.Context(), &output, servicecheck.NewVoiceCheck(nil), servicecheck.NewTranscriberCheck(nil, nil))

	require.NoError(t, err)
	require.Regexp(t, `off +Voices +VOICE_SYNTH_URL is not set\noff +Transcriber`, output.String())
}
