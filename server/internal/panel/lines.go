package panel

import (
	"slices"

	"quintet/server/internal/huddle"
)

const (
	// lineOverheadTokens covers a line's number, name and delimiters.
	lineOverheadTokens = 12
	// droppedBlockLength lines leave the prompt together, so that its prefix stays the same for several rounds.
	droppedBlockLength = 8
	// minRecentLineCount lines hold a user turn and a full round.
	minRecentLineCount = maxRoundLength + 1
	// excerptShare is the divisor of the transcript's budget that samples the dropped lines.
	excerptShare = 4
)

func newLine(turn huddle.Turn) Line {
	line := Line{Number: turn.Sequence, Speaker: turn.Speaker, Name: "User", Text: escapeMaterial(getTurnContent(turn))}
	if advisor, isAdvisor := GetAdvisor(turn.Speaker); isAdvisor {
		line.Name = advisor.Name
	}
	if turn.AttachmentID != nil {
		line.Text = "(shares a file)"
	}
	return line
}

// listLines omits turns without words, and joins consecutive user turns under the last one's number.
func listLines(turns []huddle.Turn) []Line {
	var lines []Line
	for _, turn := range turns {
		line := newLine(turn)
		switch last := len(lines) - 1; {
		case line.Text == "":
		case last >= 0 && line.Speaker == huddle.User && lines[last].Speaker == huddle.User:
			lines[last].Text += " " + line.Text
			lines[last].Number = line.Number
		default:
			lines = append(lines, line)
		}
	}
	return lines
}

func estimateLineTokens(lines ...Line) int {
	tokenCount := 0
	for _, line := range lines {
		tokenCount += lineOverheadTokens + estimateTokens(line.Text)
	}
	return tokenCount
}

// shortenLines limits the text of each line to maxTokens.
func shortenLines(lines []Line, maxTokens int) []Line {
	shortened := slices.Clone(lines)
	for index := range shortened {
		shortened[index].Text = shortenText(shortened[index].Text, maxTokens)
	}
	return shortened
}

// shrinkLines shortens the longest lines until all fit into budget.
func shrinkLines(lines []Line, budget int) []Line {
	shrunk := lines
	for maxTokens := budget; maxTokens > 0 && estimateLineTokens(shrunk...) > budget; maxTokens = maxTokens * 7 / 8 {
		shrunk = shortenLines(lines, maxTokens)
	}
	return shrunk
}

// sampleLines returns short excerpts from the whole length of lines that fit into budget.
func sampleLines(lines []Line, budget int) []Line {
	return shrinkLines(sampleEvenly(lines, budget/(lineOverheadTokens+excerptTokens)), budget)
}

// findRecentIndex returns the index of the first line that must stay in the prompt: the user's latest,
// unless the advisors have gone on for more than a round since.
func findRecentIndex(lines []Line) int {
	minIndex := max(0, len(lines)-minRecentLineCount)
	for index := len(lines) - 1; index > minIndex; index-- {
		if lines[index].Speaker == huddle.User {
			return index
		}
	}
	return minIndex
}

// fitLines returns the latest lines that fit into budget, and excerpts of the ones before them.
// It drops lines only while the rolling summary is behind.
func fitLines(lines []Line, budget int) (excerpts, recent []Line) {
	if estimateLineTokens(lines...) <= budget {
		return nil, lines
	}
	recentIndex := findRecentIndex(lines)
	start, tokenCount := 0, estimateLineTokens(lines...)
	for start < recentIndex && tokenCount > budget-budget/excerptShare {
		end := min(start+droppedBlockLength, recentIndex)
		tokenCount -= estimateLineTokens(lines[start:end]...)
		start = end
	}
	excerpts = sampleLines(lines[:start], budget/excerptShare)
	return excerpts, shrinkLines(lines[start:], budget-estimateLineTokens(excerpts...))
}
