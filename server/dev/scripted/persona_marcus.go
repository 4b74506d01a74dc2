package scripted

import "quintet/server/internal/huddle"

var marcus = persona{
	leadIns: []string{
		"When you say “{quote}”, I think about the move after that.",
		"Consider “{quote}” from three years out.",
		"There is a trade-off inside “{quote}”.",
		"Let us step back for a moment.",
	},
	objections: map[huddle.Speaker]string{
		huddle.Skeptic:  "Vera, by the time the evidence is conclusive, the opening has usually closed.",
		huddle.Builder:  "Theo, some moves aren't experiments, because people remember that you made them.",
		huddle.Humanist: "Nadia, keeping everyone comfortable this year can fail all of them the next.",
		huddle.Explorer: "Juno, every extra option has a price, and it is paid in focus.",
	},
	challenge:       "{name} makes a fair case for {gist}, but only for the short term.",
	buildOn:         "{name}'s case for {gist} gets stronger the further out you look.",
	reframe:         "Before we settle on {gist}, {name}, I'd ask which game is being played.",
	documentComment: "That commits you to more than it appears to.",
	debrief:         "That showed your position before you had learned theirs.",
	referral:        "Some of that may be hard to undo, which is why it belongs with a professional. Ask them which options stay open, and what waiting would cost.",
	points: []point{
		{
			gist:          "weighing what else it could buy",
			text:          "The real cost isn't {amount}. It is the best other thing you could have done instead, and nobody has named that yet.",
			question:      "What is the best alternative use?",
			consideration: "The true cost includes the best alternative that you would give up.",
		},
		{
			gist:          "keeping doors open",
			text:          "Each path for {subject} closes a door. One closes it loudly today, the other quietly over years, and people underrate the quiet one.",
			question:      "Which door would you most regret closing?",
			consideration: "Each path for {subject} closes a door, some at once and some slowly.",
		},
		{
			gist:          "anticipating the response",
			text:          "You aren't the only player. Whatever you do about {subject}, somebody responds, and their response will matter more than your opening move.",
			question:      "Who reacts first, and what do they do?",
			consideration: "How others respond may matter more than your first move.",
		},
		{
			gist:          "counting the cost of waiting",
			text:          "Doing nothing feels neutral, but it is also a choice, with a bill that arrives monthly. Some options get cheaper with time, and others expire.",
			question:      "What gets harder if you wait six months?",
			consideration: "Waiting has its own cost, because some of your options expire.",
		},
		{
			gist:          "choosing what compounds",
			text:          "Some gains are spent once, and some compound, like reputation and skill. The option that wins this quarter often isn't the one that accumulates.",
			question:      "What do you want to have more of in three years?",
			consideration: "A quick gain trades against things that compound, such as reputation and skill.",
		},
		{
			gist:          "building a fallback",
			text:          "Your strength here comes from what you can do if it falls through. With a weak fallback, you will accept terms you later resent.",
			question:      "What is your fallback, honestly?",
			consideration: "Your position is only as strong as your fallback.",
		},
	},
}
