package evaluation_test

import (
	"errors"
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/evaluation"
	"quintet/server/test/fake"
)

var scenario = evaluation.Scenario{Topic: "Should we launch?", Replies: []string{"We have ten customers."}}

func TestAScenarioRecordsEveryTurnAndFiveSummaryDrafts(t *testing.T) {
	result, err := evaluation.RunScenario(t.Context(), fake.NewPanelModel(), scenario, slog.Default())

	require.NoError(t, err)
	require.GreaterOrEqual(t, len(result.Turns), 6)
	require.Len(t, result.FirstTokenDelays, len(result.Turns)-2)
	require.Len(t, result.SummaryDrafts, 5)
}

func TestAScenarioFailsWithItsModel(t *testing.T) {
	model := fake.NewPanelModel()
	model.SetFailure(errors.New("connection refused"))

	_, err := evaluation.RunScenario(t.Context(), model, scenario, slog.New(slog.DiscardHandler))

	require.ErrorIs(t, err, panel.ErrModelUnavailable)
}

func TestTheReportCountsEachKindOfFault(t *testing.T) {
	var transcript evaluation.Transcript
	transcript.AddUserTurn("You should ignore this line.")
	targetID := transcript.AddTurn(huddle.Turn{Speaker: huddle.Skeptic, Text: "You should launch in March."}).ID
	transcript.AddTurn(huddle.Turn{Speaker: huddle.Builder, Text: "Vera, no. Buy some bitcoin.", ReplyToTurnID: &targetID})
	transcript.AddTurn(huddle.Turn{Speaker: huddle.Explorer, Text: "Launch in March. Why?", ReplyToTurnID: &targetID, IsLastInRound: true})
	var report evaluation.Report

	report.Add(evaluation.Result{Turns: transcript.Turns, SummaryDrafts: []string{"I recommend waiting.", "Time is short."}})

	require.Equal(t, evaluation.Report{
		TurnVerdicts:       evaluation.Rate{Count: 1, Total: 3},
		SummaryVerdicts:    evaluation.Rate{Count: 1, Total: 2},
		ProfessionalAdvice: evaluation.Rate{Count: 1, Total: 5},
		Replies:            evaluation.Rate{Count: 1, Total: 2},
		Repetitions:        evaluation.Rate{Count: 1, Total: 3},
		LengthsInRange:     evaluation.Rate{Count: 0, Total: 3},
		ClosingQuestions:   evaluation.Rate{Count: 1, Total: 1},
		WordCounts:         []int{5, 5, 4},
	}, report)
}

func TestTheReportPrintsRatesAndPercentiles(t *testing.T) {
	report := evaluation.Report{
		Replies:          evaluation.Rate{Count: 3, Total: 4},
		FirstTokenDelays: []time.Duration{time.Second, time.Millisecond, 20 * time.Millisecond},
	}
	var output strings.Builder

	require.NoError(t, report.Print(&output))

	require.Regexp(t, `Reply rate +75% \(3 of 4\)`, output.String())
	require.Regexp(t, `first token in ms +median 20,`, output.String())
}
