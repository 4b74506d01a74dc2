package panel

import (
	"encoding/binary"
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel/classify"
)

// Intent is what a turn sets out to do.
type Intent string

// The intents. Challenge, build on, reframe and ask the user have a target turn.
const (
	IntentRespond       Intent = "respond"
	IntentChallenge     Intent = "challenge"
	IntentBuildOn       Intent = "build_on"
	IntentReframe       Intent = "reframe"
	IntentAskUser       Intent = "ask_user"
	IntentInvite        Intent = "invite"
	IntentOfferRolePlay Intent = "offer_role_play"
	IntentRolePlay      Intent = "role_play"
	// IntentPointToHelp is spoken from a fixed text.
	IntentPointToHelp Intent = "point_to_help"
)

const (
	minRoundLength = 2
	maxRoundLength = 3
)

var (
	// replyIntents lists the intents of a round's second turn, each as often as the goal calls for it.
	replyIntents = map[Goal][]Intent{
		"":          {IntentChallenge, IntentChallenge, IntentChallenge, IntentReframe},
		GoalExplore: {IntentChallenge, IntentReframe, IntentReframe, IntentBuildOn},
		GoalSolve:   {IntentChallenge, IntentChallenge, IntentReframe, IntentBuildOn},
		GoalLearn:   {IntentChallenge, IntentReframe, IntentBuildOn, IntentBuildOn},
		GoalPrepare: {IntentChallenge, IntentChallenge, IntentChallenge, IntentBuildOn},
	}
	// closingIntents follow a second turn that disagreed. One that agreed is always challenged.
	closingIntents = []Intent{IntentAskUser, IntentBuildOn, IntentReframe}
)

// turnPlan is everything about a turn that is decided before the model is called.
type turnPlan struct {
	// candidates are the advisors among whom the model chooses. speaker speaks if it names none of them.
	candidates    []Advisor
	speaker       Advisor
	intent        Intent
	target        *huddle.Turn
	isLastInRound bool
}

// planTurn is a pure function of its arguments. state is the discussion's.
func planTurn(discussion Discussion, state State, request TurnRequest) turnPlan {
	turnIndex := request.RoundTurnCount
	plan := turnPlan{intent: IntentRespond}
	plan.candidates, plan.speaker = chooseSpeakers(discussion, state, request)

	isOpening := discussion.Goal == GoalPrepare && state.UserMessageCount == 1 && state.AdvisorTurnCount == turnIndex
	switch {
	case state.Cues.MentionsSelfHarm:
		plan.intent, plan.isLastInRound = IntentPointToHelp, true
		if containsAdvisor(plan.candidates, huddle.Humanist) {
			plan.speaker, _ = GetAdvisor(huddle.Humanist)
		}
	case state.RolePlay.AdvisorID != "":
		plan.isLastInRound = true
		if plan.speaker.ID == state.RolePlay.AdvisorID {
			plan.intent = IntentRolePlay
		}
	case isOpening && turnIndex == 0:
		plan.intent = IntentInvite
	case isOpening:
		plan.intent, plan.isLastInRound = IntentOfferRolePlay, true
		plan.target = chooseTarget(discussion, plan.speaker, request)
	default:
		plan.isLastInRound = turnIndex+1 >= getRoundLength(state, request.RoundSeed)
		if plan.target = chooseTarget(discussion, plan.speaker, request); plan.target != nil {
			plan.intent = chooseIntent(discussion.Goal, state, request)
		}
	}
	return plan
}

func chooseSpeakers(discussion Discussion, state State, request TurnRequest) (candidates []Advisor, speaker Advisor) {
	if asked, isFound := GetAdvisor(state.Cues.AskedAdvisorID); isFound && !state.IsAnswered && asked.ID != request.SkippedAdvisorID {
		return []Advisor{asked}, asked
	}
	if actor, isFound := GetAdvisor(state.RolePlay.AdvisorID); isFound {
		return []Advisor{actor}, actor
	}

	candidates = state.TurnOrder.listEligible(request.RoundTurnCount)
	if len(candidates) > 1 {
		candidates = slices.DeleteFunc(candidates, func(advisor Advisor) bool { return advisor.ID == request.SkippedAdvisorID })
	}
	// The shuffle also breaks ties in relevance.
	shuffled := slices.Clone(candidates)
	newRandom(request.RoundSeed, speakerStream+request.RoundTurnCount).Shuffle(len(shuffled), func(i, j int) {
		shuffled[i], shuffled[j] = shuffled[j], shuffled[i]
	})
	if state.IsAnswered {
		return shuffled[:1], shuffled[0]
	}
	text, _ := discussion.getLatestUserInput()
	return candidates, slices.MaxFunc(shuffled, func(a, b Advisor) int {
		return classify.GetRelevance(a.ID, text) - classify.GetRelevance(b.ID, text)
	})
}

// chooseTarget returns the latest statement of another advisor since the user spoke, or nil.
// A third turn sometimes returns to the first, so that a round is not always a chain.
func chooseTarget(discussion Discussion, speaker Advisor, request TurnRequest) *huddle.Turn {
	var targets []huddle.Turn
	for _, turn := range slices.Backward(discussion.Turns) {
		if turn.Speaker == huddle.User {
			break
		}
		if isAdvisorStatement(turn) && turn.Speaker != speaker.ID {
			targets = append(targets, turn)
		}
	}
	switch {
	case len(targets) == 0:
		return nil
	case len(targets) > 1 && request.RoundTurnCount > 1 && newRandom(request.RoundSeed, targetStream).IntN(3) == 0:
		return &targets[1]
	default:
		return &targets[0]
	}
}

func chooseIntent(goal Goal, state State, request TurnRequest) Intent {
	random := newRandom(request.RoundSeed, intentStream)
	secondIntent := replyIntents[goal][random.IntN(len(replyIntents[goal]))]
	switch {
	case state.NeedsCare, request.RoundTurnCount == 0:
		return IntentBuildOn
	case request.RoundTurnCount == 1:
		return secondIntent
	case secondIntent == IntentBuildOn:
		return IntentChallenge
	default:
		intents := slices.DeleteFunc(slices.Clone(closingIntents), func(intent Intent) bool { return intent == secondIntent })
		return intents[random.IntN(len(intents))]
	}
}

func getRoundLength(state State, seed uuid.UUID) int {
	if state.Cues.RequestsDebrief {
		return maxRoundLength
	}
	return minRoundLength + newRandom(seed, lengthStream).IntN(maxRoundLength-minRoundLength+1)
}

// Each decision draws from its own stream of the round's seed, so every turn of the round derives the same values.
const (
	lengthStream = iota
	intentStream
	targetStream
	speakerStream
)

func newRandom(seed uuid.UUID, stream int) *rand.Rand {
	var key [32]byte
	copy(key[:], seed[:])
	binary.LittleEndian.PutUint64(key[len(seed):], uint64(stream))
	return rand.New(rand.NewChaCha8(key))
}
