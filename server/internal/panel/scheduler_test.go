package panel

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"quintet/server/internal/huddle"
)

// simulateHuddle returns the turns of a long huddle. The user interrupts, skips and says "Keep going" at random,
// and the model names any candidate.
func simulateHuddle(t *rapid.T) []huddle.Turn {
	goal := rapid.SampledFrom([]Goal{"", GoalExplore, GoalSolve, GoalLearn, GoalPrepare}).Draw(t, "goal")
	discussion := Discussion{Goal: goal}
	var turns []huddle.Turn
	addTurn := func(turn huddle.Turn) {
		turn.ID, turn.Status = uuid.New(), huddle.TurnPlayed
		turns, discussion.Turns = append(turns, turn), append(discussion.Turns, turn)
		if len(discussion.Turns) > minRecentLineCount {
			discussion.Memory.State = discussion.Memory.State.applyTurn(discussion.Turns[0], goal)
			discussion.Turns = discussion.Turns[1:]
		}
	}

	for roundIndex := range 60 {
		if roundIndex == 0 || rapid.IntRange(0, 4).Draw(t, "userAction") > 0 {
			addTurn(huddle.Turn{Speaker: huddle.User, Text: "Go on."})
		}
		request := TurnRequest{RoundSeed: uuid.UUID{byte(roundIndex), rapid.Byte().Draw(t, "seed")}}
		for playedCount := rapid.IntRange(0, 5).Draw(t, "playedCount"); request.RoundTurnCount < playedCount; request.RoundTurnCount++ {
			plan := planTurn(discussion, discussion.getState(), request)
			turn := huddle.Turn{
				Speaker:       rapid.SampledFrom(plan.candidates).Draw(t, "speaker").ID,
				RoundID:       request.RoundSeed,
				Text:          "A point.",
				IsLastInRound: plan.isLastInRound,
			}
			if plan.target != nil {
				turn.ReplyToTurnID = &plan.target.ID
			}
			addTurn(turn)
			if plan.isLastInRound {
				break
			}
		}
	}
	return filterTurns(turns, isAdvisorStatement)
}

func TestNoAdvisorSpeaksTwiceInARowAndAllSpeakInAnyTenTurns(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		var speakers []huddle.Speaker
		for _, turn := range simulateHuddle(t) {
			speakers = append(speakers, turn.Speaker)
		}
		require.Equal(t, speakers, slices.Compact(slices.Clone(speakers)))
		for end := 10; end <= len(speakers); end++ {
			require.Len(t, slices.Compact(slices.Sorted(slices.Values(speakers[end-10:end]))), advisorCount)
		}
	})
}

func TestARoundHasTwoOrThreeAdvisorsWhoReplyToEachOther(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		var round []huddle.Turn
		for _, turn := range simulateHuddle(t) {
			if len(round) > 0 && round[0].RoundID != turn.RoundID {
				round = nil
			}
			if len(round) > 0 {
				require.NotNil(t, turn.ReplyToTurnID)
				require.True(t, slices.ContainsFunc(round, func(earlier huddle.Turn) bool { return earlier.ID == *turn.ReplyToTurnID }))
				require.False(t, slices.ContainsFunc(round, func(earlier huddle.Turn) bool { return earlier.Speaker == turn.Speaker }))
			}
			round = append(round, turn)
			require.LessOrEqual(t, len(round), 3)
			require.False(t, turn.IsLastInRound && len(round) < 2)
		}
	})
}

// Random huddles seldom reach the worst case, so this test visits every reachable state.
func TestNoSequenceOfChoicesLeavesAnAdvisorSilentForTenTurns(t *testing.T) {
	type position struct {
		order          TurnOrder
		roundTurnCount int
	}
	isVisited := map[position]bool{}
	for queue := []position{{}}; len(queue) > 0; queue = queue[1:] {
		current := queue[0]
		if isVisited[current] {
			continue
		}
		isVisited[current] = true
		require.Less(t, slices.Max(current.order.Ages[:]), 10)
		for _, advisor := range current.order.listEligible(current.roundTurnCount) {
			next := current.order.addTurn(advisor.ID)
			queue = append(queue, position{next, 0}, position{next, (current.roundTurnCount + 1) % maxRoundLength})
		}
	}
}
