package panel

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"quintet/server/internal/panel/spoken"
)

const (
	// minScribeReplyTokens holds the longest written reply: the notes, or six points.
	minScribeReplyTokens = maxNotesTokens
	maxTitleWordCount    = 10
	maxTitleLength       = 80
)

// getFreeTokens returns the room that task leaves for more transcript lines.
func (g *Generator) getFreeTokens(task Task) int {
	return g.Model.GetContextTokens() - minScribeReplyTokens - newScribePrompt(task).EstimateTokens()
}

// completeTask returns the model's whole reply without its reasoning. A truncated reply is kept if it has text.
func (g *Generator) completeTask(ctx context.Context, task Task) (string, error) {
	prompt := withReplyLimit(newScribePrompt(task), g.Model.GetContextTokens())
	reply, err := CollectReply(ctx, g.Model, prompt)
	reply = spoken.RemoveReasoning(reply)
	if err != nil && (reply == "" || !errors.Is(err, ErrReplyTruncated)) {
		return "", err
	}
	return reply, nil
}

// CollectReply returns the whole reply to prompt. It also returns the text that arrived before an error.
func CollectReply(ctx context.Context, model PanelModel, prompt Prompt) (string, error) {
	var reply strings.Builder
	err := model.StreamCompletion(ctx, prompt, func(delta string) error {
		reply.WriteString(delta)
		return nil
	})
	return reply.String(), err
}

// writeText returns the reply to task as one paragraph of plain text.
func (g *Generator) writeText(ctx context.Context, task Task, maxWordCount int) (string, error) {
	reply, err := g.completeTask(ctx, task)
	if err != nil {
		return "", err
	}
	text := spoken.Clean(removePreamble(reply), spoken.Options{MaxWordCount: maxWordCount})
	if text == "" {
		return "", errEmptyReply
	}
	return text, nil
}

// removePreamble drops a first line such as "Here is the summary:".
func removePreamble(reply string) string {
	firstLine, rest, _ := strings.Cut(reply, "\n")
	if rest != "" && strings.HasSuffix(strings.TrimRight(firstLine, " *\r"), ":") {
		return strings.TrimSpace(rest)
	}
	return reply
}

// WriteTitle returns a short title for topic, or "" if the model's reply is not one.
func (g *Generator) WriteTitle(ctx context.Context, topic string) (string, error) {
	reply, err := g.completeTask(ctx, TitleTask{Topic: quoteMaterial(topic, maxTopicTokens)})
	if err != nil {
		return "", fmt.Errorf("write title: %w", err)
	}
	firstLine, _, _ := strings.Cut(removePreamble(reply), "\n")
	title := strings.Trim(spoken.Clean(firstLine, spoken.Options{MaxWordCount: maxTitleLength}), `"“”«».。 `)
	if spoken.CountWords(title) > maxTitleWordCount || utf8.RuneCountInString(title) > maxTitleLength {
		return "", nil
	}
	return title, nil
}
