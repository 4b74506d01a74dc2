package panel

import "context"

// PanelModel is the language model behind the advisors.
type PanelModel interface {
	// StreamCompletion calls onDelta with each piece of the reply. Cancelling ctx closes the request.
	StreamCompletion(ctx context.Context, prompt Prompt, onDelta func(delta string) error) error
}

// Prompt is one request to a PanelModel.
type Prompt struct{}
