// Package scripted is a stand-in for the language model that builds replies from the user's words.
package scripted

import (
	"context"

	"quintet/server/internal/panel"
)

// PanelModel implements panel.PanelModel without a language model.
type PanelModel struct{}

// NewPanelModel returns a scripted model.
func NewPanelModel() *PanelModel { return &PanelModel{} }

// StreamCompletion implements panel.PanelModel.
func (m *PanelModel) StreamCompletion(_ context.Context, _ panel.Prompt, onDelta func(string) error) error {
	return onDelta("What would have to be true for that to work?")
}

// WaitUntilReady implements panel.PanelModel.
func (m *PanelModel) WaitUntilReady(context.Context) error { return nil }

// SupportsVision implements panel.PanelModel. A script sees nothing.
func (m *PanelModel) SupportsVision(context.Context) bool { return false }

// GetContextTokens implements panel.PanelModel.
func (m *PanelModel) GetContextTokens() int { return 8192 }
