package panel

import (
	"context"
	"errors"
	"time"

	"quintet/server/internal/metrics"
	"quintet/server/internal/panel/classify"
	"quintet/server/internal/panel/spoken"
)

// maxTurnWordCount ends a turn after the sentence that reaches it. The prompt asks for 25 to 60 words.
const maxTurnWordCount = 70

var (
	speakerLabels = listSpeakerLabels()

	errEmptyReply = errors.New("reply has no usable text")
	// errReplyComplete closes the stream when the rest of it would not be spoken.
	errReplyComplete = errors.New("reply is complete")
)

// turnWriter passes one advisor turn from the model to a TurnSink.
type turnWriter struct {
	sink            TurnSink
	plan            turnPlan
	needsDisclaimer bool
	hasStarted      bool
	sinkErr         error
}

// streamReply makes one call to model. An unfinished sentence at the end of a broken reply is not spoken.
func (w *turnWriter) streamReply(ctx context.Context, model PanelModel, prompt Prompt) error {
	filter := spoken.NewFilter(spoken.Options{SpeakerNames: speakerLabels, MaxWordCount: maxTurnWordCount})
	startTime, hasDelta := time.Now(), false
	err := model.StreamCompletion(ctx, prompt, func(delta string) error {
		if !hasDelta {
			hasDelta = true
			metrics.ObserveStage(metrics.FirstToken, time.Since(startTime))
		}
		segments := filter.Write(delta)
		if err := w.writeSegments(ctx, filter.GetSpeakerName(), segments); err != nil || !filter.IsDone() {
			return err
		}
		return errReplyComplete
	})
	if err != nil && !errors.Is(err, errReplyComplete) {
		return err
	}

	segments := filter.Flush()
	if err := w.writeSegments(ctx, filter.GetSpeakerName(), segments); err != nil || w.hasStarted {
		return err
	}
	return errEmptyReply
}

// writeSegments starts the turn at its first segment. speakerName is the label that the model wrote, if any.
func (w *turnWriter) writeSegments(ctx context.Context, speakerName string, segments []string) error {
	for _, segment := range segments {
		if classify.IsDisclaimer(segment) {
			continue
		}
		if !w.hasStarted {
			w.hasStarted = true
			w.sinkErr = w.startTurn(ctx, speakerName)
		}
		if w.sinkErr == nil {
			w.sinkErr = w.sink.AddSegment(ctx, segment)
		}
	}
	return w.sinkErr
}

func (w *turnWriter) startTurn(ctx context.Context, speakerName string) error {
	start := TurnStart{AdvisorID: w.plan.speaker.ID, IsLastInRound: w.plan.isLastInRound}
	if named, isFound := findAdvisor(speakerName); isFound && containsAdvisor(w.plan.candidates, named.ID) {
		start.AdvisorID = named.ID
	}
	if w.plan.target != nil {
		start.ReplyToTurnID = &w.plan.target.ID
	}
	if err := w.sink.StartTurn(ctx, start); err != nil || !w.needsDisclaimer {
		return err
	}
	return w.sink.AddSegment(ctx, Disclaimer)
}
