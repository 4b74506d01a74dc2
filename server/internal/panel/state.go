package panel

import (
	"cmp"
	"strings"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel/classify"
)

// State is what the panel's rules need to know about the turns so far. It is stored with the Memory.
type State struct {
	TurnOrder        TurnOrder `json:"turnOrder"`
	AdvisorTurnCount int       `json:"advisorTurnCount"`
	// UserMessageCount counts the topic, but no shared files.
	UserMessageCount int  `json:"userMessageCount"`
	IsAnswered       bool `json:"isAnswered"`
	IsSensitive      bool `json:"isSensitive"`
	HasDisclaimer    bool `json:"hasDisclaimer"`
	NeedsCare        bool `json:"needsCare"`
	// Cues come from the last run of consecutive user turns.
	Cues     Cues     `json:"cues"`
	RolePlay RolePlay `json:"rolePlay"`
}

// Cues are what the user's latest words call for.
type Cues struct {
	AskedAdvisorID   huddle.Speaker `json:"askedAdvisorId"`
	MentionsSelfHarm bool           `json:"mentionsSelfHarm"`
	RequestsDebrief  bool           `json:"requestsDebrief"`
}

// RolePlay is a rehearsal in progress. It is zero if there is none.
type RolePlay struct {
	AdvisorID huddle.Speaker `json:"advisorId"`
	Role      string         `json:"role"`
}

var (
	addressFinder = classify.NewAddressFinder(listLowerCaseNames())
	roleFinder    = classify.NewRoleFinder(listLowerCaseNames())
)

func (s State) applyTurn(turn huddle.Turn, goal Goal) State {
	if turn.Speaker == huddle.User {
		return s.applyUserTurn(turn, goal)
	}
	s.TurnOrder = s.TurnOrder.addTurn(turn.Speaker)
	s.AdvisorTurnCount++
	s.IsAnswered = true
	s.HasDisclaimer = s.HasDisclaimer || strings.Contains(getTurnText(turn), Disclaimer)
	s.IsSensitive = s.IsSensitive || classify.IsSensitive(getTurnText(turn))
	return s
}

func (s State) applyUserTurn(turn huddle.Turn, goal Goal) State {
	if s.IsAnswered {
		s.Cues, s.IsAnswered = Cues{}, false
	}
	if turn.AttachmentID != nil {
		return s
	}
	s.UserMessageCount++
	s.IsSensitive = s.IsSensitive || classify.IsSensitive(turn.Text)

	if turn.AskedAdvisorID != nil {
		s.Cues.AskedAdvisorID = *turn.AskedAdvisorID
	} else if addressed, isFound := findAdvisor(addressFinder.Find(turn.Text)); isFound {
		s.Cues.AskedAdvisorID = addressed.ID
	}

	if classify.MentionsSelfHarm(turn.Text) {
		s.Cues.MentionsSelfHarm, s.NeedsCare, s.RolePlay = true, true, RolePlay{}
	} else if goal == GoalPrepare {
		s = s.applyRehearsalRequest(turn.Text)
	}
	return s
}

// applyRehearsalRequest prefers the role, because "play my boss, then we debrief" starts a rehearsal.
func (s State) applyRehearsalRequest(text string) State {
	if role := roleFinder.Find(text); role != "" {
		s.RolePlay = RolePlay{AdvisorID: cmp.Or(s.Cues.AskedAdvisorID, s.RolePlay.AdvisorID, huddle.Skeptic), Role: role}
		s.Cues.RequestsDebrief = false
	} else if s.UserMessageCount > 1 && classify.RequestsDebrief(text) {
		s.RolePlay = RolePlay{}
		s.Cues.RequestsDebrief = true
	}
	return s
}
