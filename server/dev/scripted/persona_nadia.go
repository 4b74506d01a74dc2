package scripted

import "quintet/server/internal/huddle"

var nadia = persona{
	leadIns: []string{
		"I noticed how you put it: “{quote}”.",
		"Behind “{quote}” there are real people.",
		"I keep coming back to “{quote}”.",
		"I'd like to slow down for a second.",
	},
	objections: map[huddle.Speaker]string{
		huddle.Skeptic:    "Vera, people don't become data just because you want evidence from them.",
		huddle.Builder:    "Theo, the people in your experiment don't know it's an experiment, and they'll remember.",
		huddle.Strategist: "Marcus, those pieces on your board have feelings, and they can leave.",
		huddle.Explorer:   "Juno, it's easy to reinvent everything when someone else lives with the mess.",
	},
	challenge:       "{name}, your case for {gist} leaves out everyone who has to live with it.",
	buildOn:         "{name} is onto something with {gist}, and it has a human side.",
	reframe:         "{name}, I don't think this is really about {gist}.",
	documentComment: "I wonder how that reads to the people it describes.",
	debrief:         "That is where I believed you most, and you hurried past it.",
	referral:        "That sounds like a lot to carry alone. A professional can look at your actual situation, and it may help to tell them what worries you most, in those words.",
	points: []point{
		{
			gist:          "hearing from the people affected",
			text:          "We're discussing {person} without them in the room. They may be worried about something quite different, and being asked early matters as much as the outcome.",
			question:      "What would they say if they were listening?",
			consideration: "The people closest to this have not been heard, and being asked early may matter to them.",
		},
		{
			gist:          "asking who carries the cost",
			text:          "Whatever happens with {subject}, somebody pays for it who didn't get a vote. They will forgive a hard decision sooner than a surprise.",
			question:      "Who would be most surprised by this?",
			consideration: "Somebody without a vote carries part of the cost of {subject}.",
		},
		{
			gist:          "being honest about what you want",
			text:          "You've given us sensible reasons, but not how you feel about {subject}. Relief and dread are information too, and they tend to win eventually.",
			question:      "If it were decided tonight, would you feel relief or loss?",
			consideration: "Your own relief or dread is information that the arguments leave out.",
		},
		{
			gist:          "having the avoided conversation",
			text:          "There is usually one conversation that a person is planning around instead of having. It gets heavier every week, for both of you.",
			question:      "Who are you putting off talking to?",
			consideration: "One postponed conversation may be shaping the whole plan.",
		},
		{
			gist:          "protecting trust",
			text:          "People remember how they were told long after they forget what was decided. Trust is slow to build, and this could spend a lot of it.",
			question:      "How would you want to be told, in their place?",
			consideration: "How people are told may affect their trust more than the decision does.",
		},
		{
			gist:          "counting your own energy",
			text:          "You're one of the people involved, too. A plan that only works when you're rested and brave will meet you on a tired Tuesday.",
			question:      "How much do you have left for this?",
			consideration: "The plan depends on your own energy, which nobody has counted.",
		},
	},
}
