package speech

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	// Whisper models emit tags such as [BLANK_AUDIO], ♪ lyrics ♪ and <|endoftext|>.
	tagPattern = regexp.MustCompile(`\[[^\]]*\]|♪[^♪]*♪|♪|<\|[^>]*\|>|\x00`)
	// They also describe sounds as (wind blowing) or *laughs*. Beside other words this may be speech, as in 401(k).
	descriptionPattern = regexp.MustCompile(`\([^)]*\)|\*[^*]*\*`)
)

// cleanTranscription returns text without tags, or "" if it holds no spoken words.
func cleanTranscription(text string) string {
	text = tagPattern.ReplaceAllString(strings.ToValidUTF8(text, ""), " ")
	if !strings.ContainsFunc(descriptionPattern.ReplaceAllString(text, ""), isWordCharacter) {
		return ""
	}
	return strings.Join(strings.Fields(text), " ")
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character)
}
