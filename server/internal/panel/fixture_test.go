package panel_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/attachment"
	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/evaluation"
	"quintet/server/test/fake"
)

const launchTopic = "Should we launch in March?"

// fixture is a huddle in memory, and the MaterialSelector of its generator.
type fixture struct {
	evaluation.Transcript
	t         require.TestingT
	model     *queuedModel
	generator *panel.Generator
	material  attachment.Material
	lastQuery attachment.MaterialQuery
	// roundCount seeds the rounds, so that every run is the same.
	roundCount byte
}

// queuedModel answers with its queued replies, and then like the fake.
type queuedModel struct {
	*fake.PanelModel
	replies []string
}

func (m *queuedModel) StreamCompletion(ctx context.Context, prompt panel.Prompt, onDelta func(string) error) error {
	return m.PanelModel.StreamCompletion(ctx, prompt, func(reply string) error {
		if len(m.replies) > 0 {
			reply, m.replies = m.replies[0], m.replies[1:]
		}
		return onDelta(reply)
	})
}

func newFixture(t require.TestingT, topic string, goal panel.Goal) *fixture {
	f := &fixture{t: t, model: &queuedModel{PanelModel: fake.NewPanelModel()}}
	f.generator = &panel.Generator{Model: f.model, Materials: f, Logger: slog.New(slog.DiscardHandler)}
	f.Topic, f.Goal = topic, goal
	f.AddUserTurn(topic)
	return f
}

// newAnsweredFixture returns a huddle after its first round.
func newAnsweredFixture(t *testing.T, goal panel.Goal) *fixture {
	f := newFixture(t, launchTopic, goal)
	f.playRound()
	return f
}

func (f *fixture) SelectMaterial(_ context.Context, query attachment.MaterialQuery) (attachment.Material, error) {
	f.lastQuery = query
	material := f.material
	material.Images = material.Images[:min(len(material.Images), query.MaxImageCount)]
	return material, nil
}

// playRound returns the round's turns and prompts.
func (f *fixture) playRound() ([]huddle.Turn, []panel.Prompt) {
	turnCount, promptCount := len(f.Turns), len(f.model.GetPrompts())
	f.roundCount++
	require.NoError(f.t, f.PlayRound(context.Background(), f.generator, uuid.UUID{f.roundCount}))
	return f.Turns[turnCount:], f.model.GetPrompts()[promptCount:]
}

// sendMessage adds a user turn and plays its round.
func (f *fixture) sendMessage(text string) ([]huddle.Turn, []panel.Prompt) {
	f.AddUserTurn(text)
	return f.playRound()
}

func (f *fixture) shareFile(file attachment.FileSummary) {
	file.ID = uuid.New()
	f.material.Files = append(f.material.Files, file)
	f.AddTurn(huddle.Turn{Speaker: huddle.User, AttachmentID: &file.ID})
}

// generateFirstTurn generates a turn, without adding it to the huddle.
func (f *fixture) generateFirstTurn() (panel.TurnResult, panel.Prompt) {
	result, err := f.generator.GenerateTurn(context.Background(), f.Discussion, panel.TurnRequest{}, &evaluation.Transcript{})
	require.NoError(f.t, err)
	return result, f.getLastPrompt()
}

// extendMemory does what the memory job and the next turn's read do.
func (f *fixture) extendMemory(throughSequence int) {
	memory, err := f.generator.ExtendMemory(context.Background(), f.Discussion, throughSequence)
	require.NoError(f.t, err)
	f.Memory = memory
	for len(f.Turns) > 0 && f.Turns[0].Sequence <= memory.ThroughSequence {
		f.Turns = f.Turns[1:]
	}
}

func (f *fixture) getLastPrompt() panel.Prompt {
	prompts := f.model.GetPrompts()
	return prompts[len(prompts)-1]
}

func getIntent(prompt panel.Prompt) panel.Intent { return prompt.Task.(panel.TurnTask).Intent }
