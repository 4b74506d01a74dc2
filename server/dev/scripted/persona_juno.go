package scripted

import "quintet/server/internal/huddle"

var juno = persona{
	leadIns: []string{
		"Ooh, let me turn “{quote}” upside down.",
		"What if “{quote}” is only half of the picture?",
		"I want to play with “{quote}” for a second.",
		"Can I try something sideways?",
	},
	objections: map[huddle.Speaker]string{
		huddle.Skeptic:    "Vera, if we only allowed proven ideas, we'd never get a new one.",
		huddle.Builder:    "Theo, you're racing to test the first idea that walked in the door.",
		huddle.Strategist: "Marcus, you're playing chess beautifully, but who said it has to be chess?",
		huddle.Humanist:   "Nadia, you're assuming that someone has to lose, and I'm not sure they do.",
	},
	challenge:       "{name}, the case for {gist} only holds if these are the only options.",
	buildOn:         "Yes, and let me take {name}'s case for {gist} somewhere stranger.",
	reframe:         "What if {gist} is a good answer to the wrong question, {name}?",
	documentComment: "What if the opposite of that line were true?",
	debrief:         "What if you opened with that, and then asked them a question?",
	referral:        "I won't guess at the answer, but here's a question to take to a professional: what options do people in my position usually not know they have?",
	points: []point{
		{
			gist:          "changing the scale",
			text:          "Imagine ten times {amount}, and then imagine none of it. Both sound absurd, but each forces a plan you'd never find by nudging the number.",
			question:      "What would you do if it had to be zero?",
			consideration: "Changing the scale drastically reveals plans that small adjustments hide.",
		},
		{
			gist:          "looking for a third option",
			text:          "You're treating {subject} like a light switch, and it might be a dimmer. There's a version for some people, or for one season, or with a partner.",
			question:      "What would the halfway version look like?",
			consideration: "The choice about {subject} may have partial versions between yes and no.",
		},
		{
			gist:          "turning the problem around",
			text:          "Try planning the worst possible outcome for {subject}, on purpose. That list writes itself, and usually one item on it is already happening.",
			question:      "What is on that list already?",
			consideration: "Planning the worst outcome on purpose can expose what is already going wrong.",
		},
		{
			gist:          "borrowing from another field",
			text:          "A restaurant tries a dish as tonight's special before it reprints the menu. Somebody in a faraway trade has already solved your problem under another name.",
			question:      "Who else has this problem in disguise?",
			consideration: "Another field may already have solved this under a different name.",
		},
		{
			gist:          "dropping one constraint",
			text:          "One of your fixed rules is probably just a habit, like a fence around a field with no cows. Remove it, and the map changes.",
			question:      "Which rule did nobody actually give you?",
			consideration: "One of your constraints may be a habit rather than a fact.",
		},
		{
			gist:          "making both obvious options vanish",
			text:          "Pretend both obvious options disappeared overnight. You wouldn't just sit there. Whatever you'd do next deserves a seat at this table.",
			question:      "What would you do that morning?",
			consideration: "The option that you would find if the obvious ones vanished is still unexplored.",
		},
	},
}
