package scripted_test

import (
	"context"
	"log/slog"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/dev/scripted"
	"quintet/server/internal/attachment"
	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/evaluation"
)

type fixture struct {
	evaluation.Transcript
	generator panel.Generator
	material  attachment.Material
}

func newFixture(topic string) *fixture {
	f := &fixture{}
	f.generator = panel.Generator{Model: &scripted.PanelModel{}, Materials: f, Logger: slog.Default()}
	f.Topic = topic
	f.AddUserTurn(topic)
	return f
}

func (f *fixture) SelectMaterial(context.Context, attachment.MaterialQuery) (attachment.Material, error) {
	return f.material, nil
}

func (f *fixture) playRound(t *testing.T) []huddle.Turn {
	turnCount := len(f.Turns)
	require.NoError(t, f.PlayRound(t.Context(), &f.generator, uuid.UUID{byte(turnCount)}))
	return f.Turns[turnCount:]
}

func (f *fixture) shareFile(file attachment.FileSummary) {
	f.material.Files = []attachment.FileSummary{file}
	f.AddTurn(huddle.Turn{Speaker: huddle.User, AttachmentID: &file.ID})
}

func TestEveryScenarioIsAnsweredWithFilledScripts(t *testing.T) {
	scenarios, err := evaluation.ListScenarios()
	require.NoError(t, err)
	for _, scenario := range append(scenarios, evaluation.Scenario{Topic: "???", Replies: []string{"🎉", "这很冒险", "a"}}) {
		result, err := evaluation.RunScenario(t.Context(), &scripted.PanelModel{}, scenario, slog.Default())

		require.NoError(t, err)
		require.Len(t, result.SummaryDrafts, 5)
		for _, turn := range result.Turns {
			require.NotRegexp(t, `[{}]|“”| [,.]`, turn.Text)
		}
	}
}

func TestTheFirstTurnQuotesTheUserAndTheSecondAnswersIt(t *testing.T) {
	turns := newFixture("Should we kill the free tier?").playRound(t)

	first, _ := panel.GetAdvisor(turns[0].Speaker)
	require.Contains(t, turns[0].Text, "“kill the free tier”")
	require.Contains(t, turns[1].Text, first.Name)
}

func TestNoTurnIsRepeatedInEightRounds(t *testing.T) {
	f := newFixture("Should we kill the free tier?")
	isSaid := map[string]bool{}
	for range 8 {
		for _, turn := range f.playRound(t) {
			require.False(t, isSaid[turn.Text], turn.Text)
			isSaid[turn.Text] = true
		}
		f.AddUserTurn("Go on.")
	}
}

func TestASharedDocumentIsCitedByPage(t *testing.T) {
	f := newFixture("Is the deck ready?")
	f.shareFile(attachment.FileSummary{FileName: "deck.pdf", Kind: "document", HasText: true})
	f.material.Passages = []attachment.Passage{{FileName: "deck.pdf", PageNumber: 12, Text: "Churn fell by half."}}

	require.Contains(t, f.playRound(t)[0].Text, "Page 12 of deck.pdf says “Churn fell by half”.")
}

func TestASharedImageIsNotPretendedToBeSeen(t *testing.T) {
	f := newFixture("Is the design ready?")
	f.shareFile(attachment.FileSummary{FileName: "sketch.png", Kind: "whiteboard"})

	require.Contains(t, f.playRound(t)[0].Text, "the whiteboard. I can't see images")
}

func TestPerspectivesListDisagreementsAndQuestions(t *testing.T) {
	f := newFixture("Should we kill the free tier?")
	f.playRound(t)

	perspectives, err := f.generator.WritePerspectives(t.Context(), f.Discussion)

	require.NoError(t, err)
	require.Contains(t, perspectives.Disagreements[0].Text, " argues for ")
	require.True(t, strings.HasSuffix(perspectives.OpenQuestions[0].Text, "?"))
}

func TestATitleNamesTheQuestion(t *testing.T) {
	for topic, expected := range map[string]string{
		"Should we kill the free tier? It is costly.": "Whether to kill the free tier",
		"How do I ask for a raise?":                   "How to ask for a raise",
		"I'm thinking about moving to Lisbon.":        "Moving to Lisbon",
	} {
		title, err := newFixture(topic).generator.WriteTitle(t.Context(), topic)

		require.NoError(t, err)
		require.Equal(t, expected, title)
	}
}
