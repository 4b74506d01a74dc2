package panel_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/evaluation"
)

func TestTheModelsFirstLineChoosesTheFirstResponder(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.model.replies = []string{"Juno\nWhat if you never launched?"}

	turns, _ := f.playRound()

	require.Equal(t, huddle.Explorer, turns[0].Speaker)
	require.Equal(t, "What if you never launched?", turns[0].Text)
}

func TestKeywordsChooseTheFirstResponderIfTheModelNamesNone(t *testing.T) {
	f := newFixture(t, "I am worried that my team has lost trust in me.", "")
	f.model.replies = []string{"Who stopped talking first?"}

	turns, _ := f.playRound()

	require.Equal(t, huddle.Humanist, turns[0].Speaker)
}

func TestTheModelCannotChooseThePreviousSpeaker(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.AddTurn(huddle.Turn{Speaker: huddle.Skeptic, Text: "Why March?"})
	f.model.replies = []string{"Vera\nWhy, though?"}

	turns, _ := f.sendMessage("Because of the fair.")

	require.NotEqual(t, huddle.Skeptic, turns[0].Speaker)
}

func TestAnAskWinsEvenForThePreviousSpeaker(t *testing.T) {
	f := newAnsweredFixture(t, "")
	previous := f.Turns[len(f.Turns)-1].Speaker
	f.AddUserTurn("Say more.").AskedAdvisorID = &previous

	turns, _ := f.playRound()

	require.Equal(t, previous, turns[0].Speaker)
	require.NotEqual(t, previous, turns[1].Speaker)
}

func TestAnAdvisorWhoWasSkippedBeforeSpeakingDoesNotStartAgain(t *testing.T) {
	f := newFixture(t, "Vera, is the evidence there?", "")
	f.model.replies = []string{"Vera\nIt is not."}
	var output evaluation.Transcript

	_, err := f.generator.GenerateTurn(t.Context(), f.Discussion, panel.TurnRequest{SkippedAdvisorID: huddle.Skeptic}, &output)

	require.NoError(t, err)
	require.NotEqual(t, huddle.Skeptic, output.Turns[0].Speaker)
}

func TestAddressingAnAdvisorIsAnAsk(t *testing.T) {
	f := newAnsweredFixture(t, "")
	f.model.replies = []string{"Vera\nI will answer anyway."}

	turns, _ := f.sendMessage("Marcus, what do you think?")

	require.Equal(t, huddle.Strategist, turns[0].Speaker)
}

func TestAnAskAppliesToOneRoundOnly(t *testing.T) {
	f := newFixture(t, "Marcus, should we launch?", "")
	f.playRound()

	_, prompts := f.sendMessage("I see.")

	require.Len(t, prompts[0].Task.(panel.TurnTask).Candidates, 4)
}

func TestALaterResponderGetsTheTargetAndThePointsAlreadyMade(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.AddTurn(huddle.Turn{Speaker: huddle.Builder, Text: "Ship a page first."})
	f.model.replies = []string{"Vera\nNobody asked for March."}

	turns, prompts := f.sendMessage("We have a page.")

	require.Equal(t, &turns[0].ID, turns[1].ReplyToTurnID)
	require.Contains(t, prompts[1].User, "Vera said: <quote>Nobody asked for March.</quote>")
	require.Contains(t, prompts[1].User, "must not repeat:\nTheo: <quote>Ship a page first.</quote>")
}

func TestRoundsVaryInLengthAndIntent(t *testing.T) {
	f := newFixture(t, launchTopic, panel.GoalSolve)
	lengths, intents := map[int]bool{}, map[panel.Intent]bool{}
	for range 30 {
		_, prompts := f.sendMessage("Go on.")
		lengths[len(prompts)] = true
		for _, prompt := range prompts[1:] {
			intents[getIntent(prompt)] = true
		}
	}

	require.Equal(t, map[int]bool{2: true, 3: true}, lengths)
	require.Equal(t, map[panel.Intent]bool{
		panel.IntentChallenge: true, panel.IntentBuildOn: true, panel.IntentReframe: true, panel.IntentAskUser: true,
	}, intents)
}

func TestOnlyTheLastTurnOfARoundHandsTheFloorBack(t *testing.T) {
	_, prompts := newFixture(t, launchTopic, "").playRound()

	require.NotContains(t, prompts[0].User, "question to the user")
	require.Contains(t, prompts[len(prompts)-1].User, "End with one short question to the user.")
}

func TestKeepGoingRepliesToTheLastAdvisor(t *testing.T) {
	f := newAnsweredFixture(t, "")
	lastTurnID := f.Turns[len(f.Turns)-1].ID

	turns, _ := f.playRound()

	require.Equal(t, &lastTurnID, turns[0].ReplyToTurnID)
}

func TestThePromptHoldsOnlyThePlayedPartOfAnInterruptedTurn(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.AddTurn(huddle.Turn{Speaker: huddle.Skeptic, Text: "Heard.", Segments: []string{"Heard.", "Unheard."}})

	_, prompts := f.sendMessage("Wait.")

	require.Contains(t, prompts[0].User, "Vera: Heard.\n")
	require.NotContains(t, prompts[0].User, "Unheard")
}

func TestThePromptHoldsAllOfAPendingTurn(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.AddTurn(huddle.Turn{Speaker: huddle.Skeptic, Segments: []string{"One.", "Two."}}).Status = huddle.TurnPending

	_, prompt := f.generateFirstTurn()

	require.Contains(t, prompt.User, "Vera: One. Two.\n")
}

func TestEachGoalChangesThePrompt(t *testing.T) {
	for goal, expected := range map[panel.Goal]string{
		"": "think this through", panel.GoalExplore: "wants to explore", panel.GoalSolve: "solve a problem",
		panel.GoalLearn: "wants to learn", panel.GoalPrepare: "is preparing",
	} {
		_, prompt := newFixture(t, launchTopic, goal).generateFirstTurn()
		require.Contains(t, prompt.User, expected)
	}
}

func TestPrepareOpensByInvitingThePitch(t *testing.T) {
	f := newFixture(t, "I pitch on Thursday.", panel.GoalPrepare)

	_, opening := f.playRound()
	_, next := f.sendMessage("We sell forecasts to bakeries.")

	require.Contains(t, opening[0].User, "Invite the user to give their pitch")
	require.Equal(t, panel.IntentOfferRolePlay, getIntent(opening[1]))
	require.Equal(t, panel.IntentRespond, getIntent(next[0]))
}

func TestTheAskedAdvisorAlonePlaysTheCounterpartUntilTheDebrief(t *testing.T) {
	f := newAnsweredFixture(t, panel.GoalPrepare)

	for _, text := range []string{"Marcus, play my manager.", "I would like a raise.", "Twelve percent."} {
		turns, prompts := f.sendMessage(text)

		require.Len(t, turns, 1)
		require.Equal(t, huddle.Strategist, turns[0].Speaker)
		require.Contains(t, prompts[0].User, "Play <quote>my manager</quote>")
	}
}

func TestAnotherAdvisorAnswersOutOfCharacterDuringARolePlay(t *testing.T) {
	f := newAnsweredFixture(t, panel.GoalPrepare)
	f.sendMessage("Marcus, play my manager.")

	aside, prompts := f.sendMessage("Nadia, was that too blunt?")
	resumed, _ := f.sendMessage("I would like a raise.")

	require.Equal(t, huddle.Humanist, aside[0].Speaker)
	require.Equal(t, panel.IntentRespond, getIntent(prompts[0]))
	require.Equal(t, huddle.Strategist, resumed[0].Speaker)
}

func TestTheOthersJoinInForTheDebrief(t *testing.T) {
	f := newAnsweredFixture(t, panel.GoalPrepare)
	f.sendMessage("Marcus, play my manager.")

	turns, prompts := f.sendMessage("Okay, let's debrief.")

	require.Len(t, turns, 3)
	require.NotEqual(t, huddle.Strategist, turns[0].Speaker)
	require.Contains(t, prompts[2].User, "this is the debrief")
}

func TestAnEmptyReplyIsRequestedAgain(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.model.replies = []string{"Vera\n***", "Vera\nWhy March?"}

	turns, _ := f.playRound()

	require.Equal(t, "Why March?", turns[0].Text)
}

func TestTwoEmptyRepliesMeanThatTheModelIsUnavailable(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	f.model.replies = []string{"", "<think>Hmm."}

	_, err := f.generator.GenerateTurn(t.Context(), f.Discussion, panel.TurnRequest{}, f)

	require.ErrorIs(t, err, panel.ErrModelUnavailable)
	require.Len(t, f.Turns, 1)
}

type failingSink struct {
	evaluation.Transcript
	err error
}

func (s *failingSink) AddSegment(context.Context, string) error { return s.err }

func TestASinkErrorIsNoModelFailure(t *testing.T) {
	f := newFixture(t, launchTopic, "")
	sink := &failingSink{err: errors.New("round is closed")}

	_, err := f.generator.GenerateTurn(t.Context(), f.Discussion, panel.TurnRequest{}, sink)

	require.Equal(t, sink.err, err)
	require.Len(t, f.model.GetPrompts(), 1)
}
