package speech

import (
	"regexp"
	"strings"
	"unicode"
)

// Whisper models describe sounds as [BLANK_AUDIO], (wind blowing), *laughs* or ♪ lyrics ♪.
var nonSpeechPattern = regexp.MustCompile(`\[[^\]]*\]|\([^)]*\)|\*\pL[^*]*\*|♪[^♪]*♪|♪|<\|[^>]*\|>|\x00`)

// cleanTranscription returns only the spoken words, or "" if there are none.
func cleanTranscription(text string) string {
	text = nonSpeechPattern.ReplaceAllString(strings.ToValidUTF8(text, ""), " ")
	if !strings.ContainsFunc(text, func(r rune) bool { return unicode.IsLetter(r) || unicode.IsNumber(r) }) {
		return ""
	}
	return strings.Join(strings.Fields(text), " ")
}
