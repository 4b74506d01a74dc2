package config

import (
	"errors"
	"fmt"
	"net/url"
)

const minContextTokens = 4096

// Endpoint is one OpenAI-compatible service. An empty BaseURL means that it is absent.
type Endpoint struct {
	BaseURL string `env:"URL"`
	ModelID string `env:"ID"`
	APIKey  string `env:"API_KEY"`
}

// Voices holds the speech server's voice id for each advisor.
type Voices struct {
	Skeptic    string `env:"SKEPTIC" envDefault:"nova"`
	Builder    string `env:"BUILDER" envDefault:"echo"`
	Strategist string `env:"STRATEGIST" envDefault:"onyx"`
	Humanist   string `env:"HUMANIST" envDefault:"shimmer"`
	Explorer   string `env:"EXPLORER" envDefault:"alloy"`
}

// Services holds the settings of the language model and the speech services.
type Services struct {
	PanelModel      Endpoint `envPrefix:"PANEL_MODEL_"`
	ContextTokens   int      `env:"PANEL_MODEL_CONTEXT_TOKENS" envDefault:"4096"`
	ReasoningEffort string   `env:"PANEL_MODEL_REASONING_EFFORT" envDefault:"none"`
	// Vision overrides the probe for image support.
	Vision *bool `env:"PANEL_MODEL_VISION"`

	Transcriber Endpoint `envPrefix:"TRANSCRIBER_"`
	VoiceSynth  Endpoint `envPrefix:"VOICE_SYNTH_"`
	Voices      Voices   `envPrefix:"VOICE_SYNTH_VOICE_"`
}

// LoadServices returns an error that names every invalid variable. Each service may be absent.
func LoadServices(environment Environment) (Services, error) {
	services, err := parse[Services](environment)
	if services.ContextTokens < minContextTokens {
		err = errors.Join(err, fmt.Errorf("PANEL_MODEL_CONTEXT_TOKENS must be at least %d", minContextTokens))
	}
	return services, errors.Join(err,
		validateEndpoint("PANEL_MODEL", services.PanelModel),
		validateEndpoint("TRANSCRIBER", services.Transcriber),
		validateEndpoint("VOICE_SYNTH", services.VoiceSynth),
	)
}

// RequirePanelModel returns an error if the language model is absent.
func (s Services) RequirePanelModel() error {
	if s.PanelModel.BaseURL == "" {
		return errors.New("PANEL_MODEL_URL is not set")
	}
	return nil
}

func validateEndpoint(prefix string, endpoint Endpoint) error {
	if endpoint.BaseURL == "" {
		return nil
	}
	address, err := url.Parse(endpoint.BaseURL)
	if err != nil || (address.Scheme != "http" && address.Scheme != "https") || address.Host == "" {
		return fmt.Errorf("%s_URL must be a base URL such as http://127.0.0.1:11434/v1", prefix)
	}
	return nil
}
