package panel

import (
	"slices"
	"strings"

	"quintet/server/internal/huddle"
)

// Advisor is one member of the panel. Its persona is in prompts/personas, under its ID.
type Advisor struct {
	ID     huddle.Speaker
	Name   string
	Stance string
	Order  int
}

const advisorCount = 5

var advisors = [advisorCount]Advisor{
	{ID: huddle.Skeptic, Name: "Vera", Stance: "Tests what you take for granted", Order: 1},
	{ID: huddle.Builder, Name: "Theo", Stance: "Turns ideas into small experiments", Order: 2},
	{ID: huddle.Strategist, Name: "Marcus", Stance: "Looks at the long game and the trade-offs", Order: 3},
	{ID: huddle.Humanist, Name: "Nadia", Stance: "Speaks for the people involved", Order: 4},
	{ID: huddle.Explorer, Name: "Juno", Stance: "Finds the option nobody listed", Order: 5},
}

// Advisors returns the five advisors in panel order.
func Advisors() []Advisor { return slices.Clone(advisors[:]) }

// GetAdvisor returns the advisor with the given id, and false for the user or an unknown id.
func GetAdvisor(id huddle.Speaker) (Advisor, bool) {
	index := slices.IndexFunc(advisors[:], func(advisor Advisor) bool { return advisor.ID == id })
	if index < 0 {
		return Advisor{}, false
	}
	return advisors[index], true
}

// findAdvisor returns the advisor with the given lower-case name or id.
func findAdvisor(name string) (Advisor, bool) {
	for _, advisor := range advisors {
		if name == strings.ToLower(advisor.Name) {
			return advisor, true
		}
	}
	return GetAdvisor(huddle.Speaker(name))
}

func listLowerCaseNames() []string {
	names := make([]string, len(advisors))
	for index, advisor := range advisors {
		names[index] = strings.ToLower(advisor.Name)
	}
	return names
}

// listSpeakerLabels returns what a model may call the advisors in a label: their names and ids.
func listSpeakerLabels() []string {
	labels := listLowerCaseNames()
	for _, advisor := range advisors {
		labels = append(labels, string(advisor.ID))
	}
	return labels
}
