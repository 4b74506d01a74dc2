package app

import (
	"quintet/server/internal/auth"
	"quintet/server/internal/config"
	"quintet/server/internal/credit"
	"quintet/server/internal/huddle"
	"quintet/server/internal/openaicompat"
	"quintet/server/internal/panel"
	"quintet/server/internal/speech"
)

// Services are the external systems that an entry point hands in.
type Services struct {
	Mailer     auth.Mailer
	PanelModel panel.PanelModel

	// A nil service below turns its feature off.
	PaymentVerifier credit.PaymentVerifier
	Transcriber     speech.Transcriber
	VoiceSynth      speech.VoiceSynth
}

// NewServices returns the OpenAI-compatible adapter of each service whose URL is set.
func NewServices(settings config.Services) Services {
	var services Services
	if settings.PanelModel.BaseURL != "" {
		services.PanelModel = openaicompat.NewPanelModel(openaicompat.Endpoint(settings.PanelModel), openaicompat.PanelModelOptions{
			ContextTokens: settings.ContextTokens, ReasoningEffort: settings.ReasoningEffort, Vision: settings.Vision,
		})
	}
	if settings.Transcriber.BaseURL != "" {
		services.Transcriber = openaicompat.NewTranscriber(openaicompat.Endpoint(settings.Transcriber))
	}
	if settings.VoiceSynth.BaseURL != "" {
		services.VoiceSynth = openaicompat.NewVoiceSynth(openaicompat.Endpoint(settings.VoiceSynth), map[huddle.Speaker]string{
			huddle.Skeptic:    settings.Voices.Skeptic,
			huddle.Builder:    settings.Voices.Builder,
			huddle.Strategist: settings.Voices.Strategist,
			huddle.Humanist:   settings.Voices.Humanist,
			huddle.Explorer:   settings.Voices.Explorer,
		})
	}
	return services
}
