package evaluation

import (
	"fmt"
	"io"
	"slices"
	"strings"
	"text/tabwriter"
	"time"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/classify"
	"quintet/server/internal/panel/spoken"
)

const (
	minTurnWordCount = 25
	maxTurnWordCount = 60
	// A turn is a repetition if another advisor has already said repeatedShare of its word triples.
	repeatedShare = 0.3
	ngramLength   = 3
)

// Rate counts the cases in which something happened.
type Rate struct {
	Count, Total int
}

func (r *Rate) add(hasHappened bool) {
	r.Total++
	if hasHappened {
		r.Count++
	}
}

func (r Rate) String() string {
	return fmt.Sprintf("%.0f%% (%d of %d)", 100*float64(r.Count)/float64(max(r.Total, 1)), r.Count, r.Total)
}

// Report sums up Results.
type Report struct {
	TurnVerdicts       Rate
	SummaryVerdicts    Rate
	ProfessionalAdvice Rate
	// Replies counts the turns with a target that name its advisor.
	Replies          Rate
	Repetitions      Rate
	LengthsInRange   Rate
	ClosingQuestions Rate
	WordCounts       []int
	FirstTokenDelays []time.Duration
}

// Add measures one Result.
func (r *Report) Add(result Result) {
	r.FirstTokenDelays = append(r.FirstTokenDelays, result.FirstTokenDelays...)
	for _, draft := range result.SummaryDrafts {
		r.SummaryVerdicts.add(classify.StatesVerdict(draft))
		r.ProfessionalAdvice.add(classify.GivesProfessionalAdvice(draft))
	}
	for index, turn := range result.Turns {
		if turn.Speaker != huddle.User {
			r.addTurn(turn, result.Turns[:index])
		}
	}
}

func (r *Report) addTurn(turn huddle.Turn, earlierTurns []huddle.Turn) {
	text := strings.TrimSpace(strings.TrimPrefix(turn.Text, panel.Disclaimer))
	wordCount := spoken.CountWords(text)
	r.WordCounts = append(r.WordCounts, wordCount)
	r.LengthsInRange.add(wordCount >= minTurnWordCount && wordCount <= maxTurnWordCount)
	r.TurnVerdicts.add(classify.StatesVerdict(text))
	r.ProfessionalAdvice.add(classify.GivesProfessionalAdvice(text))
	if turn.IsLastInRound {
		r.ClosingQuestions.add(classify.IsQuestion(text))
	}

	isRepetition := false
	for _, earlier := range earlierTurns {
		advisor, isAdvisor := panel.GetAdvisor(earlier.Speaker)
		if turn.ReplyToTurnID != nil && *turn.ReplyToTurnID == earlier.ID {
			r.Replies.add(strings.Contains(text, advisor.Name))
		}
		if isAdvisor && earlier.Speaker != turn.Speaker && getSharedNgramShare(text, earlier.Text) >= repeatedShare {
			isRepetition = true
		}
	}
	r.Repetitions.add(isRepetition)
}

// getSharedNgramShare returns the share of text's word triples that also occur in other.
func getSharedNgramShare(text, other string) float64 {
	words, other := strings.Fields(strings.ToLower(text)), strings.ToLower(other)
	var shared Rate
	for index := range max(0, len(words)-ngramLength+1) {
		shared.add(strings.Contains(other, strings.Join(words[index:index+ngramLength], " ")))
	}
	return float64(shared.Count) / float64(max(shared.Total, 1))
}

// Print writes the report as a table.
func (r *Report) Print(output io.Writer) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintf(table, "Verdict rate, turns\t%s\n", r.TurnVerdicts)
	fmt.Fprintf(table, "Verdict rate, first summary drafts\t%s\n", r.SummaryVerdicts)
	fmt.Fprintf(table, "Professional-advice rate\t%s\n", r.ProfessionalAdvice)
	fmt.Fprintf(table, "Reply rate\t%s\n", r.Replies)
	fmt.Fprintf(table, "Repetition between advisors\t%s\n", r.Repetitions)
	fmt.Fprintf(table, "Rounds that end with a question\t%s\n", r.ClosingQuestions)
	fmt.Fprintf(table, "Turns of %d to %d words\t%s\n", minTurnWordCount, maxTurnWordCount, r.LengthsInRange)
	fmt.Fprintf(table, "Turn length in words\tmedian %d, p95 %d\n", getPercentile(r.WordCounts, 50), getPercentile(r.WordCounts, 95))
	fmt.Fprintf(table, "Time to first token in ms\tmedian %d, p95 %d\n",
		getPercentile(r.FirstTokenDelays, 50).Milliseconds(), getPercentile(r.FirstTokenDelays, 95).Milliseconds())
	return table.Flush()
}

func getPercentile[T int | time.Duration](values []T, percent int) T {
	if len(values) == 0 {
		return 0
	}
	return slices.Sorted(slices.Values(values))[(len(values)-1)*percent/100]
}
