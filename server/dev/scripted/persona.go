package scripted

import (
	"slices"
	"strings"

	"quintet/server/internal/huddle"
)

// persona is one advisor's script. Its texts may hold the placeholders of details.
type persona struct {
	// leadIns react to the user's words.
	leadIns []string
	// objections answer another advisor's way of thinking.
	objections map[huddle.Speaker]string
	// links answer the {gist} of the point of the advisor called {name}.
	challenge, buildOn, reframe string
	// documentComment follows a quotation from a document, and debrief one from a rehearsal.
	documentComment, debrief string
	// referral replaces a point about a medical, legal or financial matter.
	referral string
	// points that need a figure or a person come first, so that they are used when they can be.
	points []point
}

// point is one argument.
type point struct {
	// gist completes "the case for ...".
	gist     string
	text     string
	question string
	// consideration stands for the point in a summary.
	consideration string
}

var personas = map[huddle.Speaker]persona{
	huddle.Skeptic: vera, huddle.Builder: theo, huddle.Strategist: marcus, huddle.Humanist: nadia, huddle.Explorer: juno,
}

// containsScript reports whether text was filled from script, by the script's longest fixed part.
func containsScript(text, script string) bool {
	parts := placeholderPattern.Split(script, -1)
	return strings.Contains(text, strings.TrimSpace(slices.MaxFunc(parts, func(a, b string) int { return len(a) - len(b) })))
}

// findPoint returns the point that an advisor made in text.
func findPoint(speaker huddle.Speaker, text string) (point, bool) {
	for _, candidate := range personas[speaker].points {
		if containsScript(text, candidate.text) {
			return candidate, true
		}
	}
	return point{}, false
}
