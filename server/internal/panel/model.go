package panel

import (
	"context"
	"errors"

	"quintet/server/internal/attachment"
)

var (
	// ErrModelUnavailable is wrapped by an error after which the model has no retries left.
	ErrModelUnavailable = errors.New("panel model is unavailable")
	// ErrPromptRejected is wrapped when the server refuses one prompt, usually for its size or its images.
	ErrPromptRejected = errors.New("panel model rejected the prompt")
	// ErrReplyTruncated is wrapped when a reply stops at Prompt.MaxTokens.
	ErrReplyTruncated = errors.New("reply reached max_tokens")
)

// PanelModel is the language model behind the advisors.
type PanelModel interface { //nolint:revive // The name pairs with Transcriber and VoiceSynth in the settings.
	// StreamCompletion calls onDelta with each piece of the reply, and stops at its first error.
	// Cancelling ctx closes the request.
	StreamCompletion(ctx context.Context, prompt Prompt, onDelta func(delta string) error) error
	// WaitUntilReady returns at once if the model is loaded, and otherwise loads it.
	WaitUntilReady(ctx context.Context) error
	// SupportsVision reports whether the model is known to accept Prompt.Images.
	SupportsVision(ctx context.Context) bool
	// GetContextTokens returns the limit for a prompt and its reply together.
	GetContextTokens() int
}

// Prompt is one request to a PanelModel: a system message and a user message, which every chat template accepts.
type Prompt struct {
	// Task is the data from which User was rendered.
	Task        Task
	System      string
	User        string
	Images      []attachment.Image
	MaxTokens   int
	Temperature float32
	// IsLive is set if a user is waiting for the reply. Other prompts may queue for longer.
	IsLive bool
}
