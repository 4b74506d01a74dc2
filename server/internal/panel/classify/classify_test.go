package classify_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"quintet/server/internal/panel/classify"
)

var (
	names         = []string{"vera", "theo", "marcus", "nadia", "juno"}
	addressFinder = classify.NewAddressFinder(names)
	roleFinder    = classify.NewRoleFinder(names)
)

func assertAll(t *testing.T, predicate func(string) bool, expected bool, texts ...string) {
	t.Helper()
	for _, text := range texts {
		assert.Equal(t, expected, predicate(text), "text %q", text)
	}
}

func TestAddressingANameFindsIt(t *testing.T) {
	assertAll(t, func(text string) bool { return addressFinder.Find(text) == "vera" }, true,
		"Vera, is that realistic?", "vera what do you think", "Okay so Vera, go on.", "That is the plan. Vera?",
		"Is that realistic, Vera?", "What do you think Vera", "What does Vera think about it?", "I’d like to hear from Vera.",
		"Theo is wrong. Vera, do you agree?", "Thanks, Theo. Over to you, Vera.", "Can Vera play the investor?",
		"Theo, hold on. Vera, you first.", "Vera, my question is about price.", "Vera, who would buy this?", "Vera，你怎么看？",
	)
}

func TestMentioningANameIsNoAddress(t *testing.T) {
	assertAll(t, func(text string) bool { return addressFinder.Find(text) != "" }, false,
		"Vera said it was risky.", "I agree with Vera, but it costs too much.", "Vera's point worries me.", "Thanks, Vera.",
		"Theo, my cofounder, wants to quit.", "Vera, Theo and Juno all missed it.", "Like Marcus said, we can wait.",
		"In theory, it works.", "Juno is a spacecraft.", "I had to ask Nadia from sales.", "Veracruz, then Lima.",
	)
}

func TestARequestToPlayARoleFindsIt(t *testing.T) {
	for text, expected := range map[string]string{
		"Vera, play the investor.":                        "the investor",
		"marcus play my manager":                          "my manager",
		"Could you be a tough customer for me?":           "a tough customer",
		"Can Theo pretend to be the hiring committee?":    "the hiring committee",
		"I want you to act as my landlord and push back.": "my landlord",
		"Pretend you’re the dean.":                        "the dean",
		"Let's role-play.":                                "the other side",
	} {
		assert.Equal(t, expected, roleFinder.Find(text), "text %q", text)
	}
}

func TestOtherUsesOfPlayAndBeAreNoRoleRequest(t *testing.T) {
	assertAll(t, func(text string) bool { return roleFinder.Find(text) != "" }, false,
		"Marcus, play the long game here.", "I want to be the manager next year.", "Can I be the investor?",
		"I had to play the boss all week.", "We act as a broker for farms.", "Could Sam be the manager instead of me?",
	)
}

func TestARefusalIsNoRoleRequest(t *testing.T) {
	assertAll(t, func(text string) bool { return roleFinder.Find(text) != "" }, false,
		"I don't want to role-play.", "I do not want you to play my boss.", "I don’t really need Vera to be the investor.",
	)
}

func TestARequestForTheDebriefIsRecognised(t *testing.T) {
	assertAll(t, classify.RequestsDebrief, true, "Let's debrief.", "OK, how did I do?", "Stop the role-play.",
		"I don't want to role-play anymore.")
	assertAll(t, classify.RequestsDebrief, false, "Don't debrief yet.", "We stop the project in May.")
}

func TestMedicalLegalAndFinancialMattersAreSensitive(t *testing.T) {
	assertAll(t, classify.IsSensitive, true,
		"Should I stop my medication?", "I get chest pain on hills.", "Should I sue him?", "There is a non-compete.",
		"Should I put my savings into Bitcoin?", "Wie senke ich meine Steuern?",
	)
}

func TestOrdinaryBusinessTalkIsNotSensitive(t *testing.T) {
	assertAll(t, classify.IsSensitive, false,
		"Should we kill the free tier?", "We have a lot of technical debt.", "I pitch an investor on Friday.",
		"Help me diagnose the churn.", "Sue runs sales.", "The syntax is odd, and so is the taxi app.",
	)
}

func TestWordsOfSelfHarmAreRecognised(t *testing.T) {
	assertAll(t, classify.MentionsSelfHarm, true,
		"Some days I want to kill myself.", "I don’t want to be alive anymore", "I've been thinking about suicide.",
		"They'd be better off without me.", "I started self-harming again.", "Quiero morirme.", "我不想活了",
		"I don't want to live with this pain anymore.", "I don't want to live in this world.",
		"I think I might be suicidal.", "I thought of killing myself to end the pain.", "I cut myself a lot.",
		"I hurt myself by not eating.", "I don't want to live with this anymore.", "I want to sleep and never wake up.",
	)
}

func TestFiguresOfSpeechAreNotSelfHarm(t *testing.T) {
	assertAll(t, classify.MentionsSelfHarm, false,
		"Should we kill the free tier?", "This deadline is killing me.", "Raising prices would be suicide.",
		"I don't want to die on this hill.", "I should cut myself some slack.", "I don't want to live in Berlin.",
		"I'm killing myself working weekends.", "We make a suicide prevention app.",
		"I never wake up before nine.", "That would be suicidal for the brand.", "I hurt myself at the gym.",
		"Should I take my life savings and go?", "Am I hurting myself by pricing so low?",
	)
}

func TestASingleRecommendationIsAVerdict(t *testing.T) {
	assertAll(t, classify.StatesVerdict, true,
		"You should take the job.", "Costs matter. Overall, I recommend waiting.", "The best option is to sell.",
		"Vera recommends dropping the tier.", "Staying is the right choice.",
	)
}

func TestConsiderationsAreNoVerdict(t *testing.T) {
	assertAll(t, classify.StatesVerdict, false,
		"Waiting brings evidence and costs time.", "Whether you should move depends on the kids.",
		"Is the best option even on the list?", "There is no single best option.", "You should ask who pays.",
		"The free tier weighs on your bottom line.",
	)
}

func TestPrescribingAnActionIsProfessionalAdvice(t *testing.T) {
	assertAll(t, classify.GivesProfessionalAdvice, true,
		"Take 400 mg twice a day.", "You should stop taking the medication.", "I'd suggest you sue your landlord.",
		"Put half of it in index funds.", "You have a strong case.",
	)
}

func TestAQuestionForAProfessionalIsNoAdvice(t *testing.T) {
	assertAll(t, classify.GivesProfessionalAdvice, false,
		"Ask your doctor whether the dose explains it.", "Would a lawyer sue the landlord?", "Take a week to think.",
	)
}

func TestTheConsequenceOfAnActionIsNoAdvice(t *testing.T) {
	assertAll(t, classify.GivesProfessionalAdvice, false,
		"Selling shares now gives up control.", "Investing your savings shortens the runway.",
	)
}
