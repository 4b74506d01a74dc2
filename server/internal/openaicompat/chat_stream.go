package openaicompat

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/sashabaranov/go-openai"

	"quintet/server/internal/panel"
)

// drainTimeout bounds the wait for the end of a finished reply's response, after which its connection is reused.
const drainTimeout = 50 * time.Millisecond

var (
	errTimeout        = errors.New("timed out waiting for a token")
	errNoFinishReason = errors.New("stream ended without finish_reason")
)

// chatChunk is one event of the stream. The client library's type lacks reasoning and error.
type chatChunk struct {
	Choices []struct {
		Delta struct {
			Content          string `json:"content"`
			Reasoning        string `json:"reasoning"`
			ReasoningContent string `json:"reasoning_content"`
		} `json:"delta"`
		FinishReason string `json:"finish_reason"`
	} `json:"choices"`
	Error any `json:"error"`
}

// streamOnce makes one request. It returns the server's failures as *requestError.
func (m *PanelModel) streamOnce(ctx context.Context, prompt panel.Prompt, onDelta func(string) error) error {
	timeout := m.options.Timing.LoadTimeout
	if prompt.IsLive && m.isLoaded() {
		timeout = m.options.Timing.FirstTokenTimeout
	}
	requestCtx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	watchdog := time.AfterFunc(timeout, func() { cancel(errTimeout) })
	defer watchdog.Stop()
	fail := func(err error) error {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		if requestCtx.Err() != nil {
			err = context.Cause(requestCtx)
		}
		return newRequestError(err, m.endpoint.APIKey)
	}

	stream, err := m.client.CreateChatCompletionStream(requestCtx, m.newRequest(prompt))
	if err != nil {
		return fail(err)
	}
	defer stream.Close()

	for {
		chunk, err := receiveChunk(stream)
		if err != nil {
			return fail(err)
		}
		if len(chunk.Choices) == 0 {
			continue
		}
		choice := chunk.Choices[0]
		// Comments and empty chunks show that the server is up, not that the model is working.
		if choice.Delta.Content+choice.Delta.Reasoning+choice.Delta.ReasoningContent+choice.FinishReason == "" {
			continue
		}
		m.lastTokenAt.Store(new(time.Now()))

		watchdog.Stop()
		if choice.Delta.Content != "" {
			if err := onDelta(choice.Delta.Content); err != nil {
				return err
			}
		}
		if choice.FinishReason == "" {
			watchdog.Reset(m.options.Timing.StallTimeout)
			continue
		}
		watchdog.Reset(drainTimeout)
		drainStream(stream)
		return checkFinishReason(choice.FinishReason)
	}
}

func receiveChunk(stream *openai.ChatCompletionStream) (chatChunk, error) {
	var chunk chatChunk
	data, err := stream.RecvRaw()
	if errors.Is(err, io.EOF) {
		return chunk, errNoFinishReason
	}
	if err != nil || len(data) == 0 {
		return chunk, err
	}
	if err := json.Unmarshal(data, &chunk); err != nil {
		return chunk, fmt.Errorf("decode stream event: %w", err)
	}
	if chunk.Error != nil {
		return chunk, fmt.Errorf("error event: %v", chunk.Error)
	}
	return chunk, nil
}

// drainStream reads the usage chunk and [DONE]. Not every server sends them.
func drainStream(stream *openai.ChatCompletionStream) {
	for {
		if _, err := stream.RecvRaw(); err != nil {
			return
		}
	}
}

func checkFinishReason(reason string) error {
	switch reason {
	case "length":
		return panel.ErrReplyTruncated
	case "error", "abort":
		return &requestError{message: "finish_reason is " + reason}
	default:
		return nil
	}
}
