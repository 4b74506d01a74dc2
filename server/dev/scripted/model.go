// Package scripted is a stand-in for the language model. It fills English scripts with the user's words.
package scripted

import (
	"context"
	"fmt"
	"strings"
	"time"

	"quintet/server/internal/panel"
)

const (
	contextTokens = 16384
	wordDelay     = 25 * time.Millisecond
)

// PanelModel implements panel.PanelModel without a language model. The zero value does not pause between words.
type PanelModel struct {
	wordDelay time.Duration
}

// NewPanelModel returns a model that streams turns at the pace of a real one.
func NewPanelModel() *PanelModel { return &PanelModel{wordDelay: wordDelay} }

// StreamCompletion implements panel.PanelModel.
func (m *PanelModel) StreamCompletion(ctx context.Context, prompt panel.Prompt, onDelta func(string) error) error {
	switch task := prompt.Task.(type) {
	case panel.TurnTask:
		return m.streamWords(ctx, task.Speaker.Name+"\n"+writeTurn(task), onDelta)
	case panel.TitleTask:
		return onDelta(writeTitle(task.Topic))
	case panel.MemoryTask:
		return onDelta(writeNotes(task))
	case panel.SummaryTask:
		return onDelta(writeSummary(task))
	case panel.PointsTask:
		return onDelta(writePoints(task))
	default:
		return fmt.Errorf("no script for task %T", task)
	}
}

func (m *PanelModel) streamWords(ctx context.Context, text string, onDelta func(string) error) error {
	for word := range strings.SplitAfterSeq(text, " ") {
		select {
		case <-time.After(m.wordDelay):
		case <-ctx.Done():
			return ctx.Err()
		}
		if err := onDelta(word); err != nil {
			return err
		}
	}
	return nil
}

// WaitUntilReady implements panel.PanelModel.
func (m *PanelModel) WaitUntilReady(context.Context) error { return nil }

// SupportsVision implements panel.PanelModel. A script cannot read an image.
func (m *PanelModel) SupportsVision(context.Context) bool { return false }

// GetContextTokens implements panel.PanelModel.
func (m *PanelModel) GetContextTokens() int { return contextTokens }
