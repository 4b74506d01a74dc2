package openaicompat

import (
	"context"

	"github.com/sashabaranov/go-openai"

	"quintet/server/internal/panel"
)

// PanelModelOptions are the settings of a PanelModel.
type PanelModelOptions struct {
	// ContextTokens is the context size that the server runs the model with.
	ContextTokens int
	// ReasoningEffort is sent as reasoning_effort unless it is empty.
	ReasoningEffort string
	// Vision overrides the vision probe.
	Vision *bool
}

// PanelModel implements panel.PanelModel with /chat/completions.
type PanelModel struct {
	client  *openai.Client
	options PanelModelOptions
}

// NewPanelModel returns a PanelModel. It sends no request.
func NewPanelModel(endpoint Endpoint, options PanelModelOptions) *PanelModel {
	return &PanelModel{client: newClient(endpoint), options: options}
}

// StreamCompletion implements panel.PanelModel.
func (m *PanelModel) StreamCompletion(context.Context, panel.Prompt, func(string) error) error {
	return panel.ErrModelUnavailable
}

// WaitUntilReady implements panel.PanelModel.
func (m *PanelModel) WaitUntilReady(context.Context) error { return nil }

// SupportsVision implements panel.PanelModel.
func (m *PanelModel) SupportsVision(context.Context) bool { return false }

// GetContextTokens implements panel.PanelModel.
func (m *PanelModel) GetContextTokens() int { return m.options.ContextTokens }
