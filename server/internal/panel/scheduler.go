package panel

import (
	"slices"

	"quintet/server/internal/huddle"
)

// All five advisors must speak in any 10 advisor turns. The longest-silent candidates get the turn once their
// age plus their number exceeds a limit. A later responder's limit is lower, because advisors who have
// spoken in the round are not candidates, and because a round can be cut short at any turn.
const (
	firstResponderLimit = 9
	laterResponderLimit = 7
)

// TurnOrder is the scheduler's view of the advisor turns so far, pending ones included.
type TurnOrder struct {
	// Ages holds, in panel order, the number of advisor turns that each advisor has been silent for.
	Ages            [advisorCount]int `json:"ages"`
	PreviousSpeaker huddle.Speaker    `json:"previousSpeaker"`
}

func (o TurnOrder) addTurn(speaker huddle.Speaker) TurnOrder {
	for index, advisor := range advisors {
		o.Ages[index]++
		if advisor.ID == speaker {
			o.Ages[index] = 0
		}
	}
	o.PreviousSpeaker = speaker
	return o
}

// listEligible returns the advisors who may speak after the roundTurnCount turns of the current round.
func (o TurnOrder) listEligible(roundTurnCount int) []Advisor {
	// The advisors of this round are the ones who are younger than it. One candidate always remains.
	minAge := min(roundTurnCount, advisorCount-1)
	var candidates, oldest []Advisor
	maxAge := 0
	for index, advisor := range advisors {
		age := o.Ages[index]
		if advisor.ID == o.PreviousSpeaker || age < minAge {
			continue
		}
		candidates = append(candidates, advisor)
		if age > maxAge {
			maxAge, oldest = age, nil
		}
		if age == maxAge {
			oldest = append(oldest, advisor)
		}
	}

	limit := firstResponderLimit
	if roundTurnCount > 0 {
		limit = laterResponderLimit
	}
	if maxAge+len(oldest) > limit {
		return oldest
	}
	return candidates
}

func containsAdvisor(candidates []Advisor, id huddle.Speaker) bool {
	return slices.ContainsFunc(candidates, func(candidate Advisor) bool { return candidate.ID == id })
}
