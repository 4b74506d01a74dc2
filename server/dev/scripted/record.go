package scripted

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/classify"
)

const (
	maxTitleWordCount     = 9
	minConsiderationCount = 2
	maxConsiderationCount = 3
)

var titleRules = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(`(?i)^should (?:i|we) `), "Whether to "},
	{regexp.MustCompile(`(?i)^(how|what|when|where) (?:do|can|should) (?:i|we) `), "$1 to "},
	{regexp.MustCompile(`(?i)^(?:i|we)(?:['’]m| am|['’]re| are)? (?:want to|need to|have to|trying to) `), "How to "},
	{regexp.MustCompile(`(?i)^(?:(?:i|we)(?:['’]m| am|['’]re| are) (?:thinking (?:about|of) )?|help me |(?:i|we) have )`), ""},
}

func writeTitle(topic string) string {
	for _, rule := range titleRules {
		topic = rule.pattern.ReplaceAllString(topic, rule.replacement)
	}
	title := []rune(strings.Join(keepLeadingWords(clausePattern.Split(topic, 2)[0], maxTitleWordCount), " "))
	if len(title) > 0 {
		title[0] = unicode.ToUpper(title[0])
	}
	return string(title)
}

func writeNotes(task panel.MemoryTask) string {
	notes := []string{task.Notes}
	for _, line := range task.Lines {
		if made, isFound := findPoint(line.Speaker, line.Text); isFound {
			notes = append(notes, fmt.Sprintf("%s argued for %s.", line.Name, made.gist))
		} else {
			notes = append(notes, fmt.Sprintf("%s said “%s”.", line.Name, findQuote(line.Text)))
		}
	}
	return strings.Join(notes, " ")
}

// writeSummary lists the points that the advisor made, then ones that they would make.
func writeSummary(task panel.SummaryTask) string {
	var considerations []string
	addPoint := func(made point, maxCount int) {
		if len(considerations) < maxCount && !slices.Contains(considerations, made.consideration) {
			considerations = append(considerations, made.consideration)
		}
	}
	for _, line := range task.Lines {
		if made, isFound := findPoint(line.Speaker, line.Text); isFound && line.Speaker == task.Advisor.ID {
			addPoint(made, maxConsiderationCount)
		}
	}
	topicDetails := findDetails(panel.Background{Topic: task.Topic})
	for _, unmade := range personas[task.Advisor.ID].points {
		if topicDetails.canFill(unmade.text) {
			addPoint(unmade, minConsiderationCount)
		}
	}
	return topicDetails.fill(strings.Join(considerations, " "))
}

// writePoints lists the objections in order, and the questions latest first.
func writePoints(task panel.PointsTask) string {
	var disagreements, questions []string
	for index, line := range task.Lines {
		if line.Speaker == huddle.User {
			continue
		}
		sentences := classify.SplitSentences(line.Text)
		made, hasPoint := findPoint(line.Speaker, line.Text)
		if last := sentences[len(sentences)-1]; hasPoint && classify.IsQuestion(last) {
			questions = slices.Insert(questions, 0, fmt.Sprintf("QUESTION [%d]: %s", line.Number, last))
		}
		for _, earlier := range slices.Backward(task.Lines[max(0, index-2):index]) {
			if opposed, isFound := findPoint(earlier.Speaker, earlier.Text); isFound && hasPoint && isObjection(line, earlier) {
				disagreements = append(disagreements, fmt.Sprintf("DISAGREEMENT [%d] [%d]: %s argues for %s, while %s puts %s first.",
					earlier.Number, line.Number, earlier.Name, opposed.gist, line.Name, made.gist))
				break
			}
		}
	}
	return strings.Join(slices.Concat(disagreements, questions), "\n")
}

func isObjection(line, earlier panel.Line) bool {
	return strings.Contains(line.Text, earlier.Name) && !containsScript(line.Text, personas[line.Speaker].buildOn)
}
