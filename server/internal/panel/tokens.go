package panel

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"quintet/server/internal/panel/classify"
)

const (
	// chatTemplateTokens covers the role markers that a server puts around the messages.
	chatTemplateTokens = 32
	// imageTokens is a typical cost of one image. The real cost depends on the model.
	imageTokens = 768
	// excerptTokens is the size of the pieces that shortenText keeps or omits.
	excerptTokens = 48
	ellipsis      = "..."
)

// getRuneCost returns tenths of a token. The server's tokenizer is unknown, so the costs err on the high side.
func getRuneCost(character rune) int {
	switch size := utf8.RuneLen(character); {
	case size == 1 && (character == ' ' || unicode.IsLetter(character)):
		return 3
	case size == 1:
		return 10
	case size == 2:
		return 7
	case size == 3:
		return 15
	default:
		return 30
	}
}

func estimateTokens(text string) int {
	cost := 0
	for _, character := range text {
		cost += getRuneCost(character)
	}
	return (cost + 9) / 10
}

// EstimateTokens returns the size of the prompt without its reply.
func (p Prompt) EstimateTokens() int {
	return chatTemplateTokens + estimateTokens(p.System) + estimateTokens(p.User) + len(p.Images)*imageTokens
}

// cutText splits text after at most maxTokens, at a space if there is one in the second half of head.
func cutText(text string, maxTokens int) (head, tail string) {
	cost := 0
	for index, character := range text {
		if cost += getRuneCost(character); cost <= maxTokens*10 {
			continue
		}
		if spaceIndex := strings.LastIndexByte(text[:index], ' '); spaceIndex > index/2 {
			index = spaceIndex
		}
		return text[:index], strings.TrimSpace(text[index:])
	}
	return text, ""
}

// truncateText keeps the start of text.
func truncateText(text string, maxTokens int) string {
	if estimateTokens(text) <= maxTokens {
		return text
	}
	head, _ := cutText(text, maxTokens-estimateTokens(ellipsis))
	return head + ellipsis
}

// splitText returns the sentences of text, each cut into pieces of at most excerptTokens.
func splitText(text string) []string {
	var pieces []string
	for _, tail := range classify.SplitSentences(text) {
		for tail != "" {
			var head string
			head, tail = cutText(tail, excerptTokens)
			pieces = append(pieces, head)
		}
	}
	return pieces
}

// shortenText keeps sentences from the whole length of text, including its first and its last.
func shortenText(text string, maxTokens int) string {
	tokenCount := estimateTokens(text)
	if tokenCount <= maxTokens {
		return text
	}
	pieces := splitText(text)
	for count := len(pieces) * maxTokens / tokenCount; count >= 2; count -= 1 + count/16 {
		if excerpt := strings.Join(sampleEvenly(pieces, count), " "+ellipsis+" "); estimateTokens(excerpt) <= maxTokens {
			return excerpt
		}
	}
	return truncateText(text, maxTokens)
}

// sampleEvenly returns at most count items in order. Two or more include the first and the last.
func sampleEvenly[T any](items []T, count int) []T {
	if len(items) <= count {
		return items
	}
	sample := make([]T, max(count, 0))
	for index := range sample {
		sample[index] = items[index*(len(items)-1)/max(count-1, 1)]
	}
	return sample
}
