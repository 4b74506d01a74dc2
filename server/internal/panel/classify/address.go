package classify

import (
	"regexp"
	"strings"
)

// AddressFinder finds the person whom a text speaks to, as opposed to one whom it speaks about.
type AddressFinder struct {
	name      *regexp.Regexp
	addresses []*regexp.Regexp
	// description matches "Theo, my cofounder, ..." and "Vera, Theo and ...", which only look like addresses.
	description *regexp.Regexp
}

// NewAddressFinder returns a finder for the given lower-case names.
func NewAddressFinder(names []string) *AddressFinder {
	expand := strings.NewReplacer(
		"NAME", `(`+strings.Join(names, "|")+`)`,
		"START", `(?:^|[.!?¿]\s*)(?:(?:hey|hi|ok|okay|so|and|but|well|now|alright|right|yes|no|wait),? )*`,
	)
	compile := func(pattern string) *regexp.Regexp { return regexp.MustCompile(expand.Replace(pattern)) }
	return &AddressFinder{
		name:        compile(`NAME`),
		description: compile(`NAME, (?:who (?:is|was|has|runs|works)\b[^,.?!]*,|(?:my|our|the|an?)(?: [\pL-]+){1,3},|NAME\b)`),
		addresses: []*regexp.Regexp{
			compile(`STARTNAME(?:[,:?，、]|!| [-–—]|$)`),
			// A transcript often has no comma.
			compile(`STARTNAME (?:what|whats|what's|how|why|where|which|please|tell me|give me|help me|play|pretend|any thoughts)\b`),
			compile(`\bNAME,? (?:do|did|can|could|would|will|are|have|don't) you\b`),
			compile(`, ?NAME\?`),
			compile(`, NAME, (?:what|how|why|where|which)\b`),
			compile(`\b(?:what do you (?:think|say)|do you agree|(?:what|how) about you|your (?:take|view|turn)),? NAME\b`),
			compile(`\bwhat (?:does|would) NAME (?:think|say|make of)\b`),
			compile(`(?:\b(?:like to|want to|let's|can i|can we) hear from|\bquestion (?:is )?for|STARTover to(?: you,?)?|(?:START|\blet me |\blike to )ask) NAME\b`),
			compile(`\b(?:can|could|like|want|have|let) NAME (?:to )?(?:play|pretend|act as|role-?play|be my|be the)\b`),
		},
	}
}

// Find returns the last name that text addresses, or "".
func (f *AddressFinder) Find(text string) string {
	text = normalizeText(text)
	if !f.name.MatchString(text) {
		return ""
	}
	text = f.description.ReplaceAllString(text, "someone")

	name, lastIndex := "", -1
	for _, address := range f.addresses {
		for _, match := range address.FindAllStringSubmatchIndex(text, -1) {
			if match[2] > lastIndex {
				name, lastIndex = text[match[2]:match[3]], match[2]
			}
		}
	}
	return name
}
