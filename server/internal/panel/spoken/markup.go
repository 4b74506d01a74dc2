package spoken

import (
	"regexp"
	"strings"
)

const stageDirections = `(?:laugh|chuckle|sigh|pause|nod|smile|smirk|grin|shrug|lean|clear)s(?: [a-z]+){0,3}`

// markupRules apply in order to one segment.
var markupRules = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	// A code fence, or an aside such as "(42 words)" that fills the segment.
	{regexp.MustCompile("^\\s*(```.*|[*_]*\\([^()]*\\)[*_]*)\\s*$"), ""},
	{regexp.MustCompile(`(?i)\*` + stageDirections + `\*|[(\[]` + stageDirections + `[)\]]`), ""},
	// A link keeps its text.
	{regexp.MustCompile(`!?\[([^\]]*)\]\([^)]*\)`), "$1"},
	{regexp.MustCompile(`(\d) ?\* ?(\d)`), "$1 × $2"},
	{regexp.MustCompile("[*`\\[\\]]|~~"), ""},
	// Heading, quotation and list markers.
	{regexp.MustCompile(`^\s*(?:(?:#+|>|[-+•]|\d{1,2}[.)])\s+|##+)+`), ""},
	{regexp.MustCompile(`[_|]`), " "},
	// Emoji with their modifiers, and control characters, which PostgreSQL or a voice would reject.
	{regexp.MustCompile(`[\x{1F000}-\x{1FAFF}\x{2600}-\x{27BF}\x{2B00}-\x{2BFF}]\x{200D}?|[\x{FE0F}\x{FFFD}\x00-\x08\x0E-\x1F]`), ""},
	{regexp.MustCompile(`\s+([,.])(\s|$)`), "$1$2"},
}

// removeMarkup returns the words and punctuation of a segment.
func removeMarkup(text string) string {
	for _, rule := range markupRules {
		text = rule.pattern.ReplaceAllString(text, rule.replacement)
	}
	text = strings.Join(strings.Fields(text), " ")
	// A quotation mark around the whole reply has no partner within one segment.
	if quoteCount := strings.Count(text, `"`) + strings.Count(text, "“") + strings.Count(text, "”"); quoteCount == 1 {
		text = strings.TrimSpace(strings.Trim(text, `"“”`))
	}
	return text
}
