package panel

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
)

// rejectedPromptPercent of the context is used for the second attempt after ErrPromptRejected.
const rejectedPromptPercent = 75

// Generator writes turns, titles and summaries for a Discussion. It stores nothing.
type Generator struct {
	Model     PanelModel
	Materials MaterialSelector
	Logger    *slog.Logger
}

// TurnResult describes a generated turn.
type TurnResult struct {
	IsLastInRound bool
	// MemorySequence is the turn up to which the rolling summary should be extended, or zero.
	MemorySequence int
}

// GenerateTurn streams the discussion's next advisor turn into sink.
func (g *Generator) GenerateTurn(
	ctx context.Context, discussion Discussion, request TurnRequest, sink TurnSink,
) (TurnResult, error) {
	state := discussion.getState()
	plan := planTurn(discussion, state, request)
	result := TurnResult{IsLastInRound: plan.isLastInRound}
	if plan.intent == IntentPointToHelp {
		return result, (&turnWriter{sink: sink, plan: plan}).writeSegments(ctx, "", selfHarmSegments)
	}

	if err := sink.WaitForModel(ctx); err != nil {
		return result, err
	}
	selected, err := g.selectMaterial(ctx, discussion)
	if err != nil {
		return result, err
	}
	task := newTurnTask(discussion, state, plan)
	contextTokens := g.Model.GetContextTokens()
	prompt, transcriptBudget := buildTurnPrompt(task, discussion, selected, contextTokens)
	result.MemorySequence = findMemorySequence(discussion.Turns, transcriptBudget)

	writer := &turnWriter{sink: sink, plan: plan, needsDisclaimer: state.IsSensitive && !state.HasDisclaimer}
	err = writer.streamReply(ctx, g.Model, prompt)
	if err != nil && !writer.hasStarted && writer.sinkErr == nil && ctx.Err() == nil && !errors.Is(err, ErrModelUnavailable) {
		g.Logger.WarnContext(ctx, "retrying advisor turn", "huddleId", discussion.HuddleID, "error", err)
		if errors.Is(err, ErrPromptRejected) {
			selected.Images = nil
			prompt, _ = buildTurnPrompt(task, discussion, selected, contextTokens*rejectedPromptPercent/100)
		}
		err = writer.streamReply(ctx, g.Model, prompt)
	}

	switch {
	case err == nil, writer.sinkErr != nil:
		return result, writer.sinkErr
	case ctx.Err() != nil:
		return result, ctx.Err()
	case writer.hasStarted:
		// A retry would repeat what the user has already heard. If the model is down, the next turn finds out.
		g.Logger.WarnContext(ctx, "advisor turn ended early", "huddleId", discussion.HuddleID, "error", err)
		return result, nil
	case errors.Is(err, ErrModelUnavailable):
		return result, err
	default:
		return result, fmt.Errorf("%w: %w", ErrModelUnavailable, err)
	}
}
