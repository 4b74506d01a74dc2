package servicecheck

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"quintet/server/internal/openaicompat"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/spoken"
)

const (
	modelPrefix = "PANEL_MODEL"
	replyTokens = 256
	codeWord    = "marigold"
	// filler is five tokens in common tokenizers.
	filler       = "The road goes on. "
	fillerTokens = 5
)

// NewModelCheck tries a short reply, a prompt that nearly fills the context, and an image. model may be nil.
func NewModelCheck(model *openaicompat.PanelModel) Check {
	return Check{Name: "Panel model", Run: func(ctx context.Context) (string, error) {
		if model == nil {
			return "", errors.New("PANEL_MODEL_URL is not set")
		}
		if err := model.WaitUntilReady(ctx); err != nil {
			return "", explainFailure(modelPrefix, err)
		}
		startTime := time.Now()
		if _, err := askModel(ctx, model, "Say OK."); err != nil {
			return "", err
		}
		replyDuration := time.Since(startTime).Round(time.Millisecond)

		if err := checkContextSize(ctx, model); err != nil {
			return "", err
		}
		hasVision, err := model.ProbeVision(ctx)
		if err != nil {
			return "", explainFailure(modelPrefix, err)
		}
		return fmt.Sprintf("short reply in %s, context of %d tokens, vision %t", replyDuration, model.GetContextTokens(), hasVision), nil
	}}
}

// checkContextSize asks for the prompt's first words, because Ollama drops them on overflow without an error.
func checkContextSize(ctx context.Context, model panel.PanelModel) error {
	fillerCount := model.GetContextTokens() * 3 / 4 / fillerTokens
	reply, err := askModel(ctx, model, "The code word is "+codeWord+". "+strings.Repeat(filler, fillerCount)+"What is the code word?")
	if err == nil && !strings.Contains(strings.ToLower(reply), codeWord) {
		err = errors.New("the model could not repeat its start")
	}
	if err != nil {
		return fmt.Errorf("a long prompt failed, so the server's context may be smaller than PANEL_MODEL_CONTEXT_TOKENS (%d): %w",
			model.GetContextTokens(), err)
	}
	return nil
}

func askModel(ctx context.Context, model panel.PanelModel, question string) (string, error) {
	reply, err := panel.CollectReply(ctx, model, panel.Prompt{System: "Answer in one word.", User: question, MaxTokens: replyTokens})
	if err != nil && !errors.Is(err, panel.ErrReplyTruncated) {
		return "", explainFailure(modelPrefix, err)
	}
	if reply = spoken.RemoveReasoning(reply); reply == "" {
		return "", fmt.Errorf("no answer within %d tokens. If the model reasons, turn that off: see PANEL_MODEL_REASONING_EFFORT", replyTokens)
	}
	return reply, nil
}
