package spoken

import (
	"regexp"
	"slices"
	"strings"
)

const maxTagLength = 32

var (
	tagPrefixPattern  = regexp.MustCompile(`^(</?\|?|</?\|?[A-Za-z][\w|/]*>?|\[/?(?:T|TH|THI|THIN|THINK\]?)?)$`)
	reasoningTagNames = []string{"think", "thinking", "thought", "reasoning"}
)

// tagRemover drops tags such as <b> and <|im_end|>, and everything between reasoning tags.
type tagRemover struct {
	// prefix is text that can still become a tag.
	prefix      string
	isReasoning bool
}

// consume returns the text that next releases, and whether next completes a reasoning end tag.
func (t *tagRemover) consume(next rune) (text string, endsReasoning bool) {
	candidate := t.prefix + string(next)
	startsTag := next == '<' || next == '['
	if t.prefix == "" || len(candidate) > maxTagLength || !tagPrefixPattern.MatchString(candidate) {
		if startsTag {
			text, t.prefix = t.flush(), string(next)
			return text, false
		}
		t.prefix = candidate
		return t.flush(), false
	}
	if next != '>' && next != ']' {
		t.prefix = candidate
		return "", false
	}

	t.prefix = ""
	if !slices.Contains(reasoningTagNames, strings.ToLower(strings.Trim(candidate, "<>[]/|"))) {
		return "", false
	}
	t.isReasoning = candidate[1] != '/'
	return "", !t.isReasoning
}

func (t *tagRemover) flush() string {
	text := t.prefix
	t.prefix = ""
	if t.isReasoning {
		return ""
	}
	return text
}

// RemoveReasoning returns a complete reply without its reasoning and tags. It keeps the line breaks.
func RemoveReasoning(reply string) string {
	var remover tagRemover
	var result strings.Builder
	for _, next := range reply {
		text, endsReasoning := remover.consume(next)
		if endsReasoning {
			result.Reset()
		}
		result.WriteString(text)
	}
	return strings.TrimSpace(result.String() + remover.flush())
}
