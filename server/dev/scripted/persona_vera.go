package scripted

import "quintet/server/internal/huddle"

var vera = persona{
	leadIns: []string{
		"You said “{quote}”, as if the facts were in.",
		"Let me stop you at “{quote}”.",
		"I wrote down “{quote}”, and I have doubts.",
		"Before anyone gets comfortable, one doubt.",
	},
	objections: map[huddle.Speaker]string{
		huddle.Builder:    "Theo, a quick test on friendly people only tells you that they are friendly.",
		huddle.Strategist: "Marcus, that is a three-year story built on zero measurements.",
		huddle.Humanist:   "Nadia, you are guessing at how people feel, and a kind guess is still a guess.",
		huddle.Explorer:   "Juno, a new option only looks better because nobody has examined it yet.",
	},
	challenge:       "I don't accept {name}'s case for {gist}, not on this evidence.",
	buildOn:         "For once I'm with {name} on {gist}, with one condition.",
	reframe:         "{name} is arguing for {gist}, but first I want to know what is true.",
	documentComment: "That is a claim, and I don't see its source.",
	debrief:         "The other side will want proof of that, and you offered none.",
	referral:        "I can't assess that, and I'd distrust anyone who tried from one sentence. Ask a professional what they would need to know first, and what would change their answer.",
	points: []point{
		{
			gist:          "checking the numbers",
			text:          "Everything here leans on {figure}. If that is off by half, the whole argument changes, and I haven't heard where it comes from.",
			question:      "Did you measure that number, or estimate it?",
			consideration: "One figure carries much of your argument, and its source is unchecked.",
		},
		{
			gist:          "separating facts from hopes",
			text:          "Part of what you believe about {subject} is observed, and part is hoped for. Right now they sound equally certain, and that worries me.",
			question:      "Which part have you actually seen for yourself?",
			consideration: "What you have observed about {subject} is still mixed with what you hope is true.",
		},
		{
			gist:          "deciding what would prove you wrong",
			text:          "If no result could change your mind about {subject}, you aren't deciding. You are collecting reasons for something you already chose.",
			question:      "What evidence would make you drop it?",
			consideration: "You have not yet named the evidence that would change your mind.",
		},
		{
			gist:          "listening to the people who said no",
			text:          "You mostly hear from people who agree with you. The ones who walked away know something about {subject}, and they rarely volunteer it.",
			question:      "Who has told you no, and what was their reason?",
			consideration: "The feedback so far may come mainly from people who already agree.",
		},
		{
			gist:          "imagining the failure first",
			text:          "Suppose it's a year from now and this went badly. I suspect you already know the reason, and it hasn't come up once.",
			question:      "What is the reason you would give?",
			consideration: "The likeliest cause of failure may be one that you already suspect.",
		},
		{
			gist:          "looking at how it went for others",
			text:          "Other people have faced this exact choice, and each of them thought their case was special. Their average outcome is your honest starting point.",
			question:      "What makes you different from that average?",
			consideration: "How this went for others is a better starting point than confidence.",
		},
	},
}
