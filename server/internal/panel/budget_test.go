package panel_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"quintet/server/internal/attachment"
	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
)

const contextTokens = 4096

func (f *fixture) requirePromptsFitTheContext() {
	for _, prompt := range f.model.GetPrompts() {
		require.LessOrEqual(f.t, prompt.EstimateTokens()+prompt.MaxTokens, contextTokens, "%s prompt", prompt.Task.Kind())
	}
}

// createPitch returns ten minutes of speech.
func createPitch() string {
	var pitch strings.Builder
	for index := range 150 {
		fmt.Fprintf(&pitch, "Claim %d is that bakeries waste a lot of bread. ", index)
	}
	return pitch.String() + "So we ask for one million."
}

func getTranscriptPrefix(prompt panel.Prompt) string {
	prefix, _, _ := strings.Cut(prompt.User, "</transcript>")
	return prompt.System + prefix
}

func TestEachPromptExtendsThePreviousOnesPrefix(t *testing.T) {
	f := newAnsweredFixture(t, "")
	f.sendMessage("We have ten customers.")

	prompts := f.model.GetPrompts()
	for index, prompt := range prompts[1:] {
		require.True(t, strings.HasPrefix(getTranscriptPrefix(prompt), getTranscriptPrefix(prompts[index])))
	}
}

func TestATwoHourHuddleStaysInTheContextWithoutDroppingATurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t, launchTopic, "")
	for range 120 {
		f.AddUserTurn(strings.Repeat("We talked to another customer about it. ", 6))
		result, prompt := f.generateFirstTurn()
		require.Empty(t, prompt.Task.(panel.TurnTask).Excerpts)
		f.playRound()
		if result.MemorySequence > 0 {
			f.extendMemory(result.MemorySequence)
		}
	}

	_, prompt := f.generateFirstTurn()
	require.Contains(t, prompt.User, "<notes>\nThe advisors questioned the plan")
	f.requirePromptsFitTheContext()
}

func TestATenMinutePitchWithADeckKeepsItsStartItsEndAndThePassage(t *testing.T) {
	f := newAnsweredFixture(t, panel.GoalPrepare)
	f.shareFile(deck)
	f.material.Passages = []attachment.Passage{{FileName: "deck.pdf", PageNumber: 12, Text: strings.Repeat("Churn is low. ", 170)}}

	_, prompts := f.sendMessage(createPitch())

	for _, expected := range []string{"Claim 0 ", "So we ask for one million.", "page 12: Churn is low."} {
		require.Contains(t, prompts[0].User, expected)
	}
	f.requirePromptsFitTheContext()
}

func TestTheRollingSummaryReadsEveryWordOfALongTurn(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.AddUserTurn(createPitch() + " " + createPitch())

	f.extendMemory(2)

	var texts []string
	for _, prompt := range f.model.GetPrompts() {
		texts = append(texts, prompt.Task.(panel.MemoryTask).Lines[0].Text)
	}
	require.Equal(t, launchTopic+" "+createPitch()+" "+createPitch(), strings.Join(texts, " "))
	f.requirePromptsFitTheContext()
}

func TestTheRollingSummaryStopsBeforeAPendingTurn(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.AddTurn(huddle.Turn{Speaker: huddle.Skeptic, Segments: []string{"Why?"}}).Status = huddle.TurnPending

	f.extendMemory(2)

	require.Equal(t, 1, f.Memory.ThroughSequence)
}

func TestEveryPromptFitsTheContextWhateverTheInput(t *testing.T) {
	t.Parallel()
	drawText := func(t *rapid.T, maxLength int) string {
		unit := []rune(rapid.SampledFrom([]string{"We lost a loan. ", "word ", "1,", "这很冒险。", "🎉", "Это риск. "}).Draw(t, "unit"))
		length := rapid.SampledFrom([]int{maxLength / 50, maxLength / 5, maxLength}).Draw(t, "length")
		return strings.Repeat(string(unit), max(1, length/len(unit)))
	}
	rapid.Check(t, func(t *rapid.T) {
		f := newFixture(t, drawText(t, 500), panel.GoalPrepare)
		f.UserName = drawText(t, 80)
		f.model.replies = []string{"Notes on " + drawText(t, 2500)}
		f.extendMemory(1)
		for index := range rapid.IntRange(0, 20).Draw(t, "turnCount") {
			f.AddTurn(huddle.Turn{Speaker: panel.Advisors()[index%5].ID, Text: drawText(t, 400)})
		}
		for range rapid.IntRange(0, 10).Draw(t, "fileCount") {
			name := drawText(t, 200)
			f.shareFile(attachment.FileSummary{FileName: name, Kind: "document", PageCount: 200})
			f.material.Passages = append(f.material.Passages, attachment.Passage{FileName: name, PageNumber: 180, Text: drawText(t, 1000)})
			f.material.Images = append(f.material.Images, attachment.Image{FileName: name, PageNumber: 180})
		}

		f.sendMessage(drawText(t, 5000))
		_, err := f.generator.WritePerspectives(t.Context(), f.Discussion)

		require.NoError(t, err)
		f.requirePromptsFitTheContext()
	})
}
