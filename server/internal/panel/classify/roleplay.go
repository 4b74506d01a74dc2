package classify

import (
	"regexp"
	"strings"
)

const (
	// requestStart keeps "I had to play the manager" from being a request. NAME stands for any advisor.
	requestStart = `(?:^|[.!?,] |\b(?:please|let's) |\b(?:you|someone|somebody|NAME) (?:to )?)`
	counterparts = `investor|vc|manager|boss|ceo|cfo|cto|director|board member|customer|client|buyer|seller|interviewer|` +
		`recruiter|landlord|tenant|cofounder|co-founder|partner|colleague|employee|examiner|professor|journalist|` +
		`supplier|counterpart|other side|mother|father|mom|mum|dad|sister|brother|wife|husband|friend`
	article = `(?:the|my|our|an?)`
	// defaultRole is the role when the user names none.
	defaultRole = "the other side"
)

var (
	roleRequests = []string{
		// "Play" and "be" have too many other uses to accept any noun after them.
		`(?:play|be) (` + article + ` (?:[\pL-]+ ){0,2}?(?:` + counterparts + `))\b`,
		`(?:act as|pretend to be|pretend (?:that )?you(?:'re| are)|role[- ]?play(?: as)?|play the (?:role|part) of) ` +
			`(` + article + `(?: [\pL-]+){1,3}?)(?:$|[.!?,]| (?:and|who|for|so|while|in|at|now|please)\b)`,
	}
	unnamedRolePattern = regexp.MustCompile(`\b(?:let's|can we|could we|want to|like to) (?:do a |start a )?role[- ]?play\b`)
	// refusalPattern matches a clause such as "don't want you to play my boss".
	refusalPattern = regexp.MustCompile(`\b(?:don't|do not|wouldn't|would not) (?:really )?(?:want|need|like)\b[^.!?,]*`)
	debriefPhrases = mustLoadPhrases("debrief")
)

// RoleFinder finds the role that a text asks an advisor to play.
type RoleFinder struct {
	requests []*regexp.Regexp
}

// NewRoleFinder returns a finder for advisors with the given lower-case names.
func NewRoleFinder(names []string) *RoleFinder {
	start := strings.Replace(requestStart, "NAME", strings.Join(names, "|"), 1)
	finder := &RoleFinder{}
	for _, request := range roleRequests {
		finder.requests = append(finder.requests, regexp.MustCompile(start+request))
	}
	return finder
}

// Find returns a role such as "my manager", or "".
func (f *RoleFinder) Find(text string) string {
	text = refusalPattern.ReplaceAllString(normalizeText(text), "refuse")
	for _, request := range f.requests {
		if match := request.FindStringSubmatch(text); match != nil {
			return match[1]
		}
	}
	if unnamedRolePattern.MatchString(text) {
		return defaultRole
	}
	return ""
}

// RequestsDebrief reports whether text asks to end a rehearsal and hear how it went.
func RequestsDebrief(text string) bool { return debriefPhrases.countMatches(text) > 0 }
