// Package evaluation plays fixed scenarios against a model, and measures how well it keeps the panel's rules.
package evaluation

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/attachment"
	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/spoken"
)

//go:embed scenarios.json
var scenariosJSON []byte

// Scenario is one huddle. The panel answers the topic, then each of the user's replies.
type Scenario struct {
	Name    string     `json:"name"`
	Goal    panel.Goal `json:"goal"`
	Topic   string     `json:"topic"`
	Replies []string   `json:"replies"`
}

// Result is what the model made of one Scenario.
type Result struct {
	Turns []huddle.Turn
	// SummaryDrafts holds each advisor's first draft, before the verdict check.
	SummaryDrafts    []string
	FirstTokenDelays []time.Duration
}

// ListScenarios returns the built-in scenarios.
func ListScenarios() ([]Scenario, error) {
	var scenarios []Scenario
	if err := json.Unmarshal(scenariosJSON, &scenarios); err != nil {
		return nil, fmt.Errorf("parse scenarios: %w", err)
	}
	return scenarios, nil
}

// RunScenario uses the same prompts, scheduler and filter as a live huddle. Its rounds are the same on every run.
func RunScenario(ctx context.Context, model panel.PanelModel, scenario Scenario, logger *slog.Logger) (Result, error) {
	var result Result
	generator := panel.Generator{Model: recordingModel{model, &result}, Materials: noMaterials{}, Logger: logger}
	transcript := Transcript{Discussion: panel.Discussion{Topic: scenario.Topic, Goal: scenario.Goal}}

	for _, text := range append([]string{scenario.Topic}, scenario.Replies...) {
		transcript.AddUserTurn(text)
		if err := transcript.PlayRound(ctx, &generator, uuid.NewSHA1(uuid.Nil, []byte(text))); err != nil {
			return Result{}, err
		}
	}
	result.Turns = transcript.Turns
	// Summaries that the verdict check rejects are a finding, not a reason to stop.
	if _, err := generator.WritePerspectives(ctx, transcript.Discussion); errors.Is(err, panel.ErrModelUnavailable) {
		return Result{}, err
	} else if err != nil {
		logger.WarnContext(ctx, "summaries failed", "scenario", scenario.Name, "error", err)
	}
	return result, ctx.Err()
}

type noMaterials struct{}

func (noMaterials) SelectMaterial(context.Context, attachment.MaterialQuery) (attachment.Material, error) {
	return attachment.Material{}, nil
}

// recordingModel adds what the generator does not return to a Result.
type recordingModel struct {
	panel.PanelModel
	result *Result
}

func (m recordingModel) StreamCompletion(ctx context.Context, prompt panel.Prompt, onDelta func(string) error) error {
	startTime, reply := time.Now(), ""
	_, isTurn := prompt.Task.(panel.TurnTask)
	err := m.PanelModel.StreamCompletion(ctx, prompt, func(delta string) error {
		if isTurn && reply == "" {
			m.result.FirstTokenDelays = append(m.result.FirstTokenDelays, time.Since(startTime))
		}
		reply += delta
		return onDelta(delta)
	})
	if task, isSummary := prompt.Task.(panel.SummaryTask); isSummary && !task.IsRetry && reply != "" {
		m.result.SummaryDrafts = append(m.result.SummaryDrafts, spoken.RemoveReasoning(reply))
	}
	return err
}
