package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"slices"

	"quintet/server/internal/app"
	"quintet/server/internal/config"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/evaluation"
)

// runEvaluatePanel writes its progress to standard error, and its report to standard output.
func runEvaluatePanel(ctx context.Context, args []string) error {
	printsTranscripts := slices.Equal(args, []string{"--transcripts"})
	if len(args) > 0 && !printsTranscripts {
		return errors.New("usage: quintet evaluate-panel [--transcripts]")
	}
	settings, err := config.LoadServices(config.GetEnvironment())
	if err := errors.Join(err, settings.RequirePanelModel()); err != nil {
		return err
	}
	scenarios, err := evaluation.ListScenarios()
	if err != nil {
		return err
	}
	model := app.NewServices(settings).PanelModel
	if err := model.WaitUntilReady(ctx); err != nil {
		return err
	}

	var report evaluation.Report
	for index, scenario := range scenarios {
		fmt.Fprintf(os.Stderr, "Scenario %d of %d: %s\n", index+1, len(scenarios), scenario.Name)
		result, err := evaluation.RunScenario(ctx, model, scenario, slog.Default())
		if err != nil {
			return fmt.Errorf("scenario %q: %w", scenario.Name, err)
		}
		report.Add(result)
		if printsTranscripts {
			printTranscript(os.Stdout, result)
		}
	}
	fmt.Printf("Model %s, %d scenarios. Verdicts and advice are counted by phrase matching.\n\n",
		settings.PanelModel.ModelID, len(scenarios))
	return report.Print(os.Stdout)
}

func printTranscript(output io.Writer, result evaluation.Result) {
	for _, turn := range result.Turns {
		name := "User"
		if advisor, isAdvisor := panel.GetAdvisor(turn.Speaker); isAdvisor {
			name = advisor.Name
		}
		fmt.Fprintf(output, "%s: %s\n", name, turn.Text)
	}
	for _, draft := range result.SummaryDrafts {
		fmt.Fprintf(output, "Summary draft: %s\n", draft)
	}
	fmt.Fprintln(output)
}
