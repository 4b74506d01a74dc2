package fake

import (
	"context"
	"slices"
	"sync"

	"quintet/server/internal/panel"
)

// PanelModel answers every prompt with fixed text, and records the prompts.
type PanelModel struct {
	mutex     sync.Mutex
	prompts   []panel.Prompt
	failure   error
	hasVision bool
	// released is closed unless the model is on hold.
	released chan struct{}
}

// NewPanelModel returns a working model with vision.
func NewPanelModel() *PanelModel {
	released := make(chan struct{})
	close(released)
	return &PanelModel{hasVision: true, released: released}
}

// SetFailure makes every completion return err. Nil ends the failure.
func (m *PanelModel) SetFailure(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failure = err
}

// SetVision sets the result of SupportsVision.
func (m *PanelModel) SetVision(hasVision bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.hasVision = hasVision
}

// Hold makes completions wait before their first delta until release is called.
func (m *PanelModel) Hold() (release func()) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	released := make(chan struct{})
	m.released = released
	return sync.OnceFunc(func() { close(released) })
}

// GetPrompts returns every prompt so far, oldest first.
func (m *PanelModel) GetPrompts() []panel.Prompt {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.prompts)
}

// StreamCompletion implements panel.PanelModel.
func (m *PanelModel) StreamCompletion(ctx context.Context, prompt panel.Prompt, onDelta func(string) error) error {
	m.mutex.Lock()
	m.prompts = append(m.prompts, prompt)
	released := m.released
	m.mutex.Unlock()

	select {
	case <-released:
	case <-ctx.Done():
		return ctx.Err()
	}

	m.mutex.Lock()
	failure := m.failure
	m.mutex.Unlock()
	if failure != nil {
		return failure
	}
	return onDelta(getFixedReply(prompt.Task))
}

// WaitUntilReady implements panel.PanelModel.
func (m *PanelModel) WaitUntilReady(context.Context) error { return nil }

// SupportsVision implements panel.PanelModel.
func (m *PanelModel) SupportsVision(context.Context) bool {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.hasVision
}

// GetContextTokens implements panel.PanelModel.
func (m *PanelModel) GetContextTokens() int { return 4096 }
