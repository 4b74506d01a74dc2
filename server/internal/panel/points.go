package panel

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel/classify"
	"quintet/server/internal/panel/spoken"
)

const (
	maxListedPointCount = 3
	maxPointWordCount   = 50
)

var (
	headingPattern = regexp.MustCompile(`(?i)^[\W\d]*(?:open )?(disagreement|question)s?\b`)
	// citationPattern matches "[2]", "[2, 3]" and "(lines 2 and 3)".
	citationPattern = regexp.MustCompile(`(?i)\[[\d,\s]+\]|\((?:lines?|turns?) [\d,\sand]+\)`)
	// pointPrefixPattern matches what is left before the text once the heading and the citations are removed.
	pointPrefixPattern = regexp.MustCompile(`^(?:[\s*:,.)–-]|(?:and|vs)\b|\d+[.:)]\s)*`)
	numberPattern      = regexp.MustCompile(`\d+`)
	// clauseBreakPattern separates the two sides of a disagreement.
	clauseBreakPattern = regexp.MustCompile(`[.;] |,? (?:while|whereas|but|yet) `)
)

// Point is a disagreement or an open question, with the advisor turns that it comes from.
type Point struct {
	Text    string      `json:"text"`
	TurnIDs []uuid.UUID `json:"turnIds"`
	// AdvisorIDs holds the speaker of each of TurnIDs.
	AdvisorIDs []huddle.Speaker `json:"advisorIds"`
}

func (p *Point) addTurn(turn huddle.Turn) {
	p.TurnIDs, p.AdvisorIDs = append(p.TurnIDs, turn.ID), append(p.AdvisorIDs, turn.Speaker)
}

func (p *Point) hasTwoAdvisors() bool {
	return slices.ContainsFunc(p.AdvisorIDs, func(id huddle.Speaker) bool { return id != p.AdvisorIDs[0] })
}

func (g *Generator) writePoints(
	ctx context.Context, background Background, turns []huddle.Turn,
) (disagreements, openQuestions []Point, err error) {
	statements := filterTurns(turns, isAdvisorStatement)
	if len(statements) == 0 {
		return nil, nil, nil
	}
	reply, err := g.completeTask(ctx, PointsTask{Background: background})
	if err != nil {
		return nil, nil, fmt.Errorf("write disagreements and open questions: %w", err)
	}
	disagreements, openQuestions = parsePoints(reply, statements)
	if len(openQuestions) == 0 {
		openQuestions = listUnansweredQuestions(turns)
	}
	return disagreements, openQuestions, nil
}

// parsePoints keeps the points that cite real statements. A heading also applies to the lines below it.
func parsePoints(reply string, statements []huddle.Turn) (disagreements, openQuestions []Point) {
	isDisagreement := true
	for line := range strings.Lines(reply) {
		if heading := headingPattern.FindStringSubmatch(line); heading != nil {
			isDisagreement, line = strings.EqualFold(heading[1], "disagreement"), line[len(heading[0]):]
		}
		text := pointPrefixPattern.ReplaceAllString(citationPattern.ReplaceAllString(line, ""), "")
		point := Point{Text: spoken.Clean(text, spoken.Options{MaxWordCount: maxPointWordCount})}
		cited := findCitedTurns(line, statements)
		if len(cited) == 0 || point.Text == "" || isForbiddenPoint(point.Text) {
			continue
		}
		if isDisagreement && len(cited) == 1 {
			// The other side is the turn that the cited one replied to.
			cited = append(filterTurns(statements, func(turn huddle.Turn) bool {
				return cited[0].ReplyToTurnID != nil && turn.ID == *cited[0].ReplyToTurnID
			}), cited...)
		}
		for _, turn := range cited {
			point.addTurn(turn)
		}

		if isDisagreement && point.hasTwoAdvisors() && len(disagreements) < maxListedPointCount {
			disagreements = append(disagreements, point)
		} else if !isDisagreement && len(openQuestions) < maxListedPointCount {
			openQuestions = append(openQuestions, point)
		}
	}
	return disagreements, openQuestions
}

// isForbiddenPoint allows a recommendation that is one advisor's side against another's, as in
// "Vera thinks you should wait, while Theo thinks you should ship".
func isForbiddenPoint(text string) bool {
	sideCount := 0
	var otherClauses []string
	for _, clause := range clauseBreakPattern.Split(text, -1) {
		if slices.ContainsFunc(advisors[:], func(advisor Advisor) bool { return strings.Contains(clause, advisor.Name) }) {
			sideCount++
		} else {
			otherClauses = append(otherClauses, clause)
		}
	}
	if sideCount < 2 {
		return isForbidden(text)
	}
	return classify.GivesProfessionalAdvice(text) || slices.ContainsFunc(otherClauses, classify.StatesVerdict)
}

func findCitedTurns(line string, statements []huddle.Turn) []huddle.Turn {
	numbers := numberPattern.FindAllString(strings.Join(citationPattern.FindAllString(line, -1), " "), -1)
	return filterTurns(statements, func(turn huddle.Turn) bool {
		return slices.Contains(numbers, strconv.Itoa(turn.Sequence))
	})
}

// listUnansweredQuestions returns the questions that advisors asked after the user's last turn, latest first.
func listUnansweredQuestions(turns []huddle.Turn) []Point {
	var questions []Point
	for _, turn := range slices.Backward(turns) {
		if turn.Speaker == huddle.User || len(questions) == maxListedPointCount {
			break
		}
		sentences := classify.SplitSentences(getTurnContent(turn))
		if last := len(sentences) - 1; last >= 0 && classify.IsQuestion(sentences[last]) {
			question := Point{Text: sentences[last]}
			question.addTurn(turn)
			questions = append(questions, question)
		}
	}
	return questions
}
