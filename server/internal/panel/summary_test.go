package panel_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
)

// newDebateFixture returns a huddle in which Theo (turn 3) answers Vera (turn 2).
func newDebateFixture(t *testing.T) *fixture {
	f := newFixture(t, launchTopic, "")
	targetID := f.AddTurn(huddle.Turn{Speaker: huddle.Skeptic, Text: "March is a guess."}).ID
	f.AddTurn(huddle.Turn{Speaker: huddle.Builder, Text: "Vera, a date forces a test. What ships first?", ReplyToTurnID: &targetID})
	return f
}

func (f *fixture) writePerspectives(t *testing.T, replies ...string) panel.Perspectives {
	f.model.replies = replies
	perspectives, err := f.generator.WritePerspectives(t.Context(), f.Discussion)
	require.NoError(t, err)
	return perspectives
}

func (f *fixture) writePoints(t *testing.T, reply string) panel.Perspectives {
	return f.writePerspectives(t, append(slices.Repeat([]string{"A consideration."}, 5), reply)...)
}

func TestAllFiveAdvisorsGetASummaryThatSaysWhetherTheySpoke(t *testing.T) {
	var haveSpoken []bool
	for _, summary := range newDebateFixture(t).writePerspectives(t).Summaries {
		require.NotEmpty(t, summary.Text)
		haveSpoken = append(haveSpoken, summary.HasSpoken)
	}
	require.Equal(t, []bool{true, true, false, false, false}, haveSpoken)
}

func TestASummaryPromptQuotesWhatTheAdvisorSaid(t *testing.T) {
	f := newDebateFixture(t)
	f.writePerspectives(t)

	prompts := f.model.GetPrompts()
	require.Contains(t, prompts[0].User, "What Vera said:\n<quote>March is a guess.</quote>")
	require.Contains(t, prompts[2].User, "Marcus did not speak.")
}

func TestASummaryIsPlainTextWithoutAPreamble(t *testing.T) {
	perspectives := newDebateFixture(t).writePerspectives(t, "<think>Hmm.</think>Here it is:\n- **Timing** is a guess.\n- Demand is unknown.")

	require.Equal(t, "Timing is a guess. Demand is unknown.", perspectives.Summaries[0].Text)
}

func TestASummaryWithAVerdictIsRegenerated(t *testing.T) {
	f := newDebateFixture(t)

	perspectives := f.writePerspectives(t, "You should launch in March.", "March is untested.")

	require.Equal(t, "March is untested.", perspectives.Summaries[0].Text)
	require.Contains(t, f.model.GetPrompts()[1].User, "Your last draft made the decision")
}

func TestAVerdictThatSurvivesEveryDraftIsCutOut(t *testing.T) {
	drafts := slices.Repeat([]string{"March is untested. I recommend waiting."}, 3)

	require.Equal(t, "March is untested.", newDebateFixture(t).writePerspectives(t, drafts...).Summaries[0].Text)
}

func TestSummariesFailIfEveryDraftIsOnlyAVerdict(t *testing.T) {
	f := newDebateFixture(t)
	f.model.replies = slices.Repeat([]string{"You should wait."}, 3)

	_, err := f.generator.WritePerspectives(t.Context(), f.Discussion)

	require.ErrorContains(t, err, "only a verdict")
}

func TestPointsLinkToTheirTurnsInAnyLikelyFormat(t *testing.T) {
	for _, reply := range []string{
		"DISAGREEMENT [2] [3]: Whether March is real.\nQUESTION [3]: 2 features or 3?",
		"**Disagreements**\n1. [2, 3] Whether March is real.\n\n**Open questions:**\n- [3] 2 features or 3?",
		"1. Disagreement: Whether March is real. (lines 2 and 3)\n2. Question: 2 features or 3? [3]",
		"DISAGREEMENT [3]: Whether March is real.\nQUESTION [1] [3]: 2 features or 3?",
	} {
		f := newDebateFixture(t)

		perspectives := f.writePoints(t, reply)

		require.Equal(t, []panel.Point{{
			Text:       "Whether March is real.",
			TurnIDs:    []uuid.UUID{f.Turns[1].ID, f.Turns[2].ID},
			AdvisorIDs: []huddle.Speaker{huddle.Skeptic, huddle.Builder},
		}}, perspectives.Disagreements, reply)
		require.Equal(t, []panel.Point{{
			Text: "2 features or 3?", TurnIDs: []uuid.UUID{f.Turns[2].ID}, AdvisorIDs: []huddle.Speaker{huddle.Builder},
		}}, perspectives.OpenQuestions, reply)
	}
}

func TestADisagreementNeedsTwoRealAdvisorsAndNoVerdict(t *testing.T) {
	reply := "DISAGREEMENT [8] [9]: Invented.\nDISAGREEMENT [1] [2]: With the user.\nDISAGREEMENT [2] [3]: You should wait."

	require.Empty(t, newDebateFixture(t).writePoints(t, reply).Disagreements)
}

func TestADisagreementMayNameEachAdvisorsRecommendation(t *testing.T) {
	const sides = "Vera thinks you should wait, while Theo recommends shipping."
	reply := "DISAGREEMENT [2] [3]: " + sides + "\nDISAGREEMENT [2] [3]: " + sides + " You should wait."

	disagreements := newDebateFixture(t).writePoints(t, reply).Disagreements

	require.Len(t, disagreements, 1)
	require.Equal(t, sides, disagreements[0].Text)
}

func TestUnansweredQuestionsStandInIfTheModelListsNone(t *testing.T) {
	perspectives := newDebateFixture(t).writePoints(t, "What a lively discussion!")

	require.Len(t, perspectives.OpenQuestions, 1)
	require.Equal(t, "What ships first?", perspectives.OpenQuestions[0].Text)
}

func TestATitleIsTheCleanedFirstLineOrNothing(t *testing.T) {
	for reply, expected := range map[string]string{
		"**Title:** \"The March launch\"\nI hope it fits!": "The March launch",
		"Here is a title:\n\nLaunch timing.":               "Launch timing",
		strings.Repeat("word ", 20):                        "",
	} {
		f := newFixture(t, launchTopic, "")
		f.model.replies = []string{reply}

		title, err := f.generator.WriteTitle(t.Context(), launchTopic)

		require.NoError(t, err)
		require.Equal(t, expected, title)
	}
}
