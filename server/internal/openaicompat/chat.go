package openaicompat

import (
	"cmp"
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/sashabaranov/go-openai"
	"golang.org/x/sync/singleflight"

	"quintet/server/internal/panel"
)

// DefaultContextTokens is Ollama's default context, and the smallest that the panel's prompts are laid out for.
const DefaultContextTokens = 4096

const maxAttemptCount = 3

// PanelModelOptions are the settings of a PanelModel.
type PanelModelOptions struct {
	// ContextTokens is the context size that the server runs the model with. Zero means DefaultContextTokens.
	ContextTokens int
	// ReasoningEffort is sent as reasoning_effort unless it is empty.
	ReasoningEffort string
	// Vision overrides the vision probe.
	Vision *bool
	// Timing is DefaultTiming if zero.
	Timing Timing
}

// Timing holds the timeouts and delays of a PanelModel.
type Timing struct {
	// FirstTokenTimeout applies to a live prompt on a loaded model, and LoadTimeout to any other first token.
	FirstTokenTimeout time.Duration
	LoadTimeout       time.Duration
	// StallTimeout is the longest gap between two tokens.
	StallTimeout time.Duration
	// RetryDelay precedes the second attempt, and doubles for the third.
	RetryDelay time.Duration
	// IdleTimeout is how long after its last token a model counts as loaded.
	IdleTimeout time.Duration
}

// DefaultTiming gives up on a live turn within a minute, which is what a failure refunds.
// Ollama unloads a model after five idle minutes.
var DefaultTiming = Timing{
	FirstTokenTimeout: 15 * time.Second,
	LoadTimeout:       2 * time.Minute,
	StallTimeout:      10 * time.Second,
	RetryDelay:        300 * time.Millisecond,
	IdleTimeout:       4 * time.Minute,
}

// PanelModel implements panel.PanelModel with /chat/completions.
type PanelModel struct {
	client   *openai.Client
	endpoint Endpoint
	options  PanelModelOptions
	// lastTokenAt is nil before the first token and after a failure.
	lastTokenAt atomic.Pointer[time.Time]
	// hasVision is nil until it is known.
	hasVision atomic.Pointer[bool]
	// probes lets concurrent callers share one warm-up and one vision probe.
	probes singleflight.Group
}

// NewPanelModel returns a PanelModel. It sends no request.
func NewPanelModel(endpoint Endpoint, options PanelModelOptions) *PanelModel {
	options.ContextTokens = cmp.Or(options.ContextTokens, DefaultContextTokens)
	options.Timing = cmp.Or(options.Timing, DefaultTiming)
	model := &PanelModel{client: newClient(endpoint), endpoint: endpoint, options: options}
	model.hasVision.Store(options.Vision)
	return model
}

// GetContextTokens implements panel.PanelModel.
func (m *PanelModel) GetContextTokens() int { return m.options.ContextTokens }

// StreamCompletion implements panel.PanelModel. It retries a temporary failure only before the first delta.
func (m *PanelModel) StreamCompletion(ctx context.Context, prompt panel.Prompt, onDelta func(string) error) error {
	for attempt := 1; ; attempt++ {
		hasDelta := false
		err := m.streamOnce(ctx, prompt, func(delta string) error {
			hasDelta = true
			return onDelta(delta)
		})
		failure, isFailure := errors.AsType[*requestError](err)
		switch {
		case !isFailure || hasDelta:
			return err
		case failure.isRejection(len(prompt.Images) > 0):
			return fmt.Errorf("%w: %w", panel.ErrPromptRejected, err)
		case !failure.isTemporary() || attempt == maxAttemptCount:
			m.lastTokenAt.Store(nil)
			return fmt.Errorf("%w: attempt %d: %w", panel.ErrModelUnavailable, attempt, err)
		}
		if err := waitFor(ctx, m.options.Timing.RetryDelay<<(attempt-1)); err != nil {
			return err
		}
	}
}

func (m *PanelModel) newRequest(prompt panel.Prompt) openai.ChatCompletionRequest {
	request := openai.ChatCompletionRequest{
		Model: m.endpoint.ModelID,
		// Self-hosted servers ignore max_completion_tokens, which replaces this field at OpenAI.
		MaxTokens:       prompt.MaxTokens, //nolint:staticcheck
		Temperature:     prompt.Temperature,
		ReasoningEffort: m.options.ReasoningEffort,
	}
	if prompt.System != "" {
		request.Messages = []openai.ChatCompletionMessage{{Role: openai.ChatMessageRoleSystem, Content: prompt.System}}
	}
	request.Messages = append(request.Messages, newUserMessage(prompt))
	return request
}

// newUserMessage puts images after the text, where they do not break the server's cached prefix.
func newUserMessage(prompt panel.Prompt) openai.ChatCompletionMessage {
	if len(prompt.Images) == 0 {
		return openai.ChatCompletionMessage{Role: openai.ChatMessageRoleUser, Content: prompt.User}
	}
	parts := []openai.ChatMessagePart{{Type: openai.ChatMessagePartTypeText, Text: prompt.User}}
	for _, image := range prompt.Images {
		dataURI := "data:" + image.MIMEType + ";base64," + base64.StdEncoding.EncodeToString(image.Data)
		parts = append(parts, openai.ChatMessagePart{
			Type: openai.ChatMessagePartTypeImageURL, ImageURL: &openai.ChatMessageImageURL{URL: dataURI},
		})
	}
	return openai.ChatCompletionMessage{Role: openai.ChatMessageRoleUser, MultiContent: parts}
}

func waitFor(ctx context.Context, delay time.Duration) error {
	select {
	case <-time.After(delay):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
