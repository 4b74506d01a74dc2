package classify

import "quintet/server/internal/huddle"

var (
	sensitivePhrases = mustLoadPhrases("sensitive")
	selfHarmPhrases  = mustLoadPhrases("self_harm")
	advisorPhrases   = map[huddle.Speaker]phraseList{
		huddle.Skeptic:    mustLoadPhrases("skeptic"),
		huddle.Builder:    mustLoadPhrases("builder"),
		huddle.Strategist: mustLoadPhrases("strategist"),
		huddle.Humanist:   mustLoadPhrases("humanist"),
		huddle.Explorer:   mustLoadPhrases("explorer"),
	}
)

// IsSensitive reports whether text concerns a medical, legal or financial matter.
func IsSensitive(text string) bool { return sensitivePhrases.countMatches(text) > 0 }

// MentionsSelfHarm reports whether the speaker of text talks of harming themselves.
func MentionsSelfHarm(text string) bool { return selfHarmPhrases.countMatches(text) > 0 }

// GetRelevance returns the number of the advisor's keywords in text.
func GetRelevance(advisorID huddle.Speaker, text string) int {
	return advisorPhrases[advisorID].countMatches(text)
}
