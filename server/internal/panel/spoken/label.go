package spoken

import (
	"regexp"
	"slices"
	"strings"
)

type labelKind int

const (
	noLabel labelKind = iota
	speakerLabel
	userLabel
	// captionLabel introduces the reply or its speaker, as in "Speaker: Vera".
	captionLabel
)

var (
	// labelPattern matches "Vera", "As Vera", "Vera (to Theo)", "Vera, the skeptic" and "Vera says".
	labelPattern = regexp.MustCompile(
		`^(?:as |the )?(\pL+)(?: ?\(.*\)|, the \pL+|'s (?:reply|response|turn)| says| replies| responds)?\.?$`)
	userNames    = []string{"user", "human"}
	captionNames = []string{"speaker", "advisor", "name", "assistant", "reply", "response", "summary", "title", "notes"}
)

// parseLabel classifies the text that may be a label.
func parseLabel(text string, speakerNames []string) (speakerName string, kind labelKind) {
	match := labelPattern.FindStringSubmatch(strings.ToLower(strings.Trim(text, " \t*_#>-–—[]\"“”`")))
	switch {
	case match == nil:
		return "", noLabel
	case slices.Contains(speakerNames, match[1]):
		return match[1], speakerLabel
	case slices.Contains(userNames, match[1]):
		return "", userLabel
	case slices.Contains(captionNames, match[1]):
		return "", captionLabel
	default:
		return "", noLabel
	}
}
