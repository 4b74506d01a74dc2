package panel

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel/classify"
)

const (
	maxSummaryDraftCount = 3
	maxSummaryWordCount  = 80
	// statementsShare is the divisor of the context that an advisor's own turns may fill.
	statementsShare = 8
	// maxOverviewLineTokens is what each line keeps when a transcript is too long to be read whole.
	maxOverviewLineTokens = 72
)

// Perspectives is what a huddle leaves the user with.
type Perspectives struct {
	Summaries     []Summary
	Disagreements []Point
	OpenQuestions []Point
}

// Summary lists one advisor's considerations.
type Summary struct {
	AdvisorID   huddle.Speaker
	Text        string
	HasSpoken   bool
	GeneratedAt time.Time
}

// WritePerspectives summarises a discussion whose Turns are all of its played turns. It leaves GeneratedAt zero.
func (g *Generator) WritePerspectives(ctx context.Context, discussion Discussion) (Perspectives, error) {
	var perspectives Perspectives
	lines := listLines(discussion.Turns)
	statementsTokens := g.Model.GetContextTokens() / statementsShare

	// All prompts share this background, so that a server can cache it. The skeptic's stands in for their size.
	background := newBackground(discussion)
	background.IsNumbered, background.NeedsCare = true, discussion.getState().NeedsCare
	largestTask := SummaryTask{Background: background, Advisor: advisors[0], IsRetry: true}
	background.Lines = selectOverview(lines, g.getFreeTokens(largestTask)-statementsTokens-excerptTokens)

	for _, advisor := range advisors {
		statements := slices.DeleteFunc(slices.Clone(lines), func(line Line) bool { return line.Speaker != advisor.ID })
		task := SummaryTask{Background: background, Advisor: advisor, Statements: sampleLines(statements, statementsTokens)}
		text, err := g.writeSummary(ctx, task)
		if err != nil {
			return Perspectives{}, fmt.Errorf("write summary of %s: %w", advisor.ID, err)
		}
		perspectives.Summaries = append(perspectives.Summaries,
			Summary{AdvisorID: advisor.ID, Text: text, HasSpoken: len(statements) > 0})
	}

	var err error
	perspectives.Disagreements, perspectives.OpenQuestions, err = g.writePoints(ctx, background, discussion.Turns)
	return perspectives, err
}

// writeSummary regenerates a draft that breaks a rule. If the last draft still does, those sentences are removed.
func (g *Generator) writeSummary(ctx context.Context, task SummaryTask) (string, error) {
	var draft string
	for range maxSummaryDraftCount {
		text, err := g.writeText(ctx, task, maxSummaryWordCount)
		if errors.Is(err, errEmptyReply) {
			continue
		}
		if err != nil {
			return "", err
		}
		if draft = strings.TrimPrefix(text, task.Advisor.Name+": "); !isForbidden(draft) {
			return draft, nil
		}
		task.IsRetry = true
	}

	sentences := slices.DeleteFunc(classify.SplitSentences(draft), isForbidden)
	if len(sentences) == 0 {
		return "", fmt.Errorf("all %d drafts were empty or only a verdict", maxSummaryDraftCount)
	}
	return strings.Join(sentences, " "), nil
}

func isForbidden(text string) bool {
	return classify.StatesVerdict(text) || classify.GivesProfessionalAdvice(text)
}

// selectOverview fits lines into budget. Of a long transcript it keeps runs of consecutive lines
// from its whole length, because a disagreement shows only between neighbours.
func selectOverview(lines []Line, budget int) []Line {
	maxLineCount := budget / (lineOverheadTokens + maxOverviewLineTokens)
	if len(lines) > maxLineCount && estimateLineTokens(lines...) > budget {
		runs := slices.Collect(slices.Chunk(lines, minRecentLineCount))
		lines = slices.Concat(sampleEvenly(runs, maxLineCount/minRecentLineCount)...)
	}
	return shrinkLines(lines, budget)
}
