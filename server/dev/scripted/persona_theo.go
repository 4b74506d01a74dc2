package scripted

import "quintet/server/internal/huddle"

var theo = persona{
	leadIns: []string{
		"Okay, “{quote}” is something we can actually test.",
		"I hear “{quote}”, and I want to get practical.",
		"Take “{quote}” and make it smaller.",
		"Let's get our hands on this.",
	},
	objections: map[huddle.Speaker]string{
		huddle.Skeptic:    "Vera, the proof you want doesn't exist until somebody tries something.",
		huddle.Strategist: "Marcus, nobody gets to year three without getting through next month.",
		huddle.Humanist:   "Nadia, sparing everyone's feelings now just hands them a bigger surprise later.",
		huddle.Explorer:   "Juno, that's fun, but a sixth idea is just another way of not starting.",
	},
	challenge:       "Sorry, {name}, but we could talk about {gist} for a month and learn nothing.",
	buildOn:         "I like {name}'s case for {gist}, so let me put a date on it.",
	reframe:         "{name} wants to talk about {gist}, but the question is what we can learn this week.",
	documentComment: "That line could be tested in a few days.",
	debrief:         "Try that part again in half the words, with the request up front.",
	referral:        "That's not something to experiment with on your own. What you can do this week is write down the facts and three questions, and book the person who's qualified.",
	points: []point{
		{
			gist:          "starting with a small bet",
			text:          "Don't bet on {amount} all at once. Try a tenth of it first, write down what you expect, and see how far off you were.",
			question:      "What would a tenth of it look like?",
			consideration: "A small part of the amount could be tested before you commit to all of it.",
		},
		{
			gist:          "running a one-week test",
			text:          "There's a rough, one-week experiment hiding in {subject}. Five people, no polish, one number to watch. It would teach you more than we can.",
			question:      "What could you try by Friday?",
			consideration: "A rough one-week test around {subject} would cost little and replace some guesses.",
		},
		{
			gist:          "starting with what can be undone",
			text:          "Split this into the steps you can undo and the ones you can't. The first pile is usually bigger than it feels, and it's cheap to try.",
			question:      "Which step could you take back tomorrow?",
			consideration: "Some steps can be undone cheaply, and they carry less risk than the rest.",
		},
		{
			gist:          "acting as if it were decided",
			text:          "Live for three days as if you'd already decided about {subject}. Draft the message, block the calendar, send nothing. Notice where you get stuck.",
			question:      "Which three days could you use for that?",
			consideration: "A dry run would show where the plan gets stuck before anything is at stake.",
		},
		{
			gist:          "setting a finish line",
			text:          "Experiments without a deadline turn into hobbies. Pick a date and a number in advance, so that future you can't move the goalposts.",
			question:      "What number would count as a pass?",
			consideration: "A test means little without a date and a pass mark fixed in advance.",
		},
		{
			gist:          "doing the scariest part first",
			text:          "People start with the easy part because it feels like progress. The piece of {subject} you keep postponing is where the information is.",
			question:      "Which piece do you keep postponing?",
			consideration: "The part that you keep postponing probably holds the most information.",
		},
	},
}
