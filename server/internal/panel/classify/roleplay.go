package classify

import (
	"regexp"
	"strings"
)

const (
	// requestStart keeps "I had to play the manager" from being a request.
	requestStart = `(?:^|[.!?,] |\b(?:you|please|someone|somebody|now|let's) |\b(?:you|someone) to |^\pL+ |\b(?:can|could|have|let) \pL+ |\b(?:like|want) \pL+ to )`
	counterparts = `investor|vc|manager|boss|ceo|cfo|cto|director|board member|customer|client|buyer|seller|interviewer|` +
		`recruiter|landlord|tenant|cofounder|co-founder|partner|colleague|employee|examiner|professor|journalist|` +
		`supplier|counterpart|other side|mother|father|mom|mum|dad|sister|brother|wife|husband|friend`
	article = `(?:the|my|our|an?)`
	// defaultRole is the role when the user names none.
	defaultRole = "the other side"
)

var (
	rolePatterns = []*regexp.Regexp{
		// "Play" and "be" have too many other uses to accept any noun after them.
		regexp.MustCompile(requestStart + `(?:play|be) (` + article + ` (?:[\pL-]+ ){0,2}?(?:` + counterparts + `))\b`),
		regexp.MustCompile(requestStart + `(?:act as|pretend to be|pretend (?:that )?you(?:'re| are)|role[- ]?play(?: as)?|` +
			`play the (?:role|part) of) (` + article + `(?: [\pL-]+){1,3}?)(?:$|[.!?,]| (?:and|who|for|so|while|in|at|now|please)\b)`),
	}
	unnamedRolePattern = regexp.MustCompile(`\b(?:let's|can we|could we|want to|like to) (?:do a |start a )?role[- ]?play\b`)
	// otherSubjectPattern matches a request that is not for an advisor, as in "can I be the manager".
	otherSubjectPattern = regexp.MustCompile(`\b(?:i|we|me|he|she|they|it|this|that)(?: to)? (?:play|be|act|pretend)\b`)
	debriefPhrases      = mustLoadPhrases("debrief")
)

// FindRole returns the role that text asks an advisor to play, such as "my manager", or "".
func FindRole(text string) string {
	text = strings.ReplaceAll(strings.ToLower(strings.TrimSpace(text)), "’", "'")
	for _, pattern := range rolePatterns {
		for _, match := range pattern.FindAllStringSubmatch(text, -1) {
			if !otherSubjectPattern.MatchString(match[0]) {
				return match[1]
			}
		}
	}
	if unnamedRolePattern.MatchString(text) {
		return defaultRole
	}
	return ""
}

// RequestsDebrief reports whether text asks to end a rehearsal and hear how it went.
func RequestsDebrief(text string) bool { return debriefPhrases.countMatches(text) > 0 }
