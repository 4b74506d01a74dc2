package panel

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"quintet/server/internal/huddle"
)

// Goal is what the user wants from a huddle. It is empty if they chose none.
type Goal string

// The goals.
const (
	GoalExplore Goal = "explore"
	GoalSolve   Goal = "solve"
	GoalLearn   Goal = "learn"
	GoalPrepare Goal = "prepare"
)

// Discussion is everything that the panel knows about a huddle.
type Discussion struct {
	HuddleID uuid.UUID
	Topic    string
	Goal     Goal
	UserName string
	Memory   Memory
	// Turns are the played and pending turns after Memory.ThroughSequence.
	Turns []huddle.Turn
}

// Memory stands for the turns up to ThroughSequence, which are no longer read for a live turn.
type Memory struct {
	ThroughSequence int
	Notes           string
	State           State
}

// getState returns the State after the last turn.
func (d Discussion) getState() State {
	state := d.Memory.State
	for _, turn := range d.Turns {
		state = state.applyTurn(turn, d.Goal)
	}
	return state
}

// getLatestUserInput returns the words and files of the last run of consecutive user turns.
// If that run has no words, they are the topic's.
func (d Discussion) getLatestUserInput() (text string, attachmentIDs []uuid.UUID) {
	end := len(d.Turns)
	for end > 0 && d.Turns[end-1].Speaker != huddle.User {
		end--
	}
	start := end
	for start > 0 && d.Turns[start-1].Speaker == huddle.User {
		start--
	}

	var texts []string
	for _, turn := range d.Turns[start:end] {
		if turn.AttachmentID != nil {
			attachmentIDs = append(attachmentIDs, *turn.AttachmentID)
		} else {
			texts = append(texts, turn.Text)
		}
	}
	if len(texts) == 0 {
		return d.Topic, attachmentIDs
	}
	return strings.Join(texts, " "), attachmentIDs
}

// getTurnText returns what the user has heard of a turn, or is about to hear of a pending one.
func getTurnText(turn huddle.Turn) string {
	if turn.Status == huddle.TurnPending {
		return strings.Join(turn.Segments, " ")
	}
	return turn.Text
}

// getTurnContent omits the disclaimer, which a model would otherwise imitate.
func getTurnContent(turn huddle.Turn) string {
	return strings.TrimSpace(strings.ReplaceAll(getTurnText(turn), Disclaimer, ""))
}

// filterTurns returns the turns for which keep is true.
func filterTurns(turns []huddle.Turn, keep func(huddle.Turn) bool) []huddle.Turn {
	return slices.DeleteFunc(slices.Clone(turns), func(turn huddle.Turn) bool { return !keep(turn) })
}

// isAdvisorStatement is false for a turn that was skipped before its first words.
func isAdvisorStatement(turn huddle.Turn) bool {
	return turn.Speaker != huddle.User && getTurnContent(turn) != ""
}
