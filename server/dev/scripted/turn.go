package scripted

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/classify"
)

const (
	inviteScript = "Let's get you ready for {subject}. Give it to us the way you would on the day, start to finish, " +
		"and tell us who is across the table. We won't interrupt."
	offerScript = "I'll be listening for the moment you ask for what you want. Any of us can play the other side: " +
		"just say who, and ask for the debrief when you're done. Ready when you are?"
)

var (
	rolePlayScripts = []string{
		"All right, I'm {role}, and I have ten minutes before my next meeting. I've heard a few of these lately, " +
			"and most didn't hold up. What exactly are you asking me for?",
		"You say “{quote}”. Everyone who sits in that chair tells me something similar, and I've been burned before. " +
			"Why should I believe it from you?",
		"You mentioned {figure}. That is more than I expected, and I'd have to defend it to other people. How did you get there?",
		"Suppose I like it. I still have three other priorities, and saying no costs me nothing today. " +
			"Why does this have to happen now?",
		"I'm not convinced yet. You've told me what you get out of this, and very little about me. What happens if I say no?",
	}
	careScripts = []string{
		"Thank you for staying and talking. Nothing has to be solved today, and you don't have to carry it alone.",
		"What you told us matters more than any plan. Someone who knows you would want to hear how heavy this has become.",
	}

	roleRequestPattern     = regexp.MustCompile(`(?i)\b(play|pretend|act as)\b`)
	documentMentionPattern = regexp.MustCompile(`(?i)\b(page|slide|deck|document|file|pdf|report)s?\b`)
)

// turnWriter composes one turn from a persona's script.
type turnWriter struct {
	task    panel.TurnTask
	persona persona
	details details
}

func writeTurn(task panel.TurnTask) string {
	writer := turnWriter{task: task, persona: personas[task.Speaker.ID], details: findDetails(task.Background)}
	writer.details["{role}"] = strings.NewReplacer("my ", "your ", "our ", "your ").Replace(task.Role)
	if task.Target != nil {
		writer.details["{name}"], writer.details["{gist}"] = task.Target.Name, writer.findTargetGist()
		// The first responder has had the chance to pick up the amount.
		delete(writer.details, "{amount}")
	}
	return writer.details.fill(writer.chooseScript())
}

func (w turnWriter) chooseScript() string {
	switch file := w.task.Material.SharedFile; {
	case w.task.NeedsCare:
		return w.addQuestion(w.chooseUnused(careScripts), "Who could you talk to today?")
	case w.task.Intent == panel.IntentInvite:
		return inviteScript
	case w.task.Intent == panel.IntentOfferRolePlay:
		return offerScript
	case w.task.Intent == panel.IntentRolePlay:
		return w.chooseUnused(rolePlayScripts)
	case w.task.IsDebrief:
		return w.writeDebrief()
	case file != nil && !file.IsReadable && w.task.Target == nil:
		return fmt.Sprintf("Thanks for sharing the %s. I can't see images here, and I won't guess at what it shows. "+
			"Talk us through it, starting with the part you're least sure of.", file.Kind)
	case file == nil && classify.IsSensitive(w.details["{latest}"]):
		return w.writeReferral()
	}

	chosen := w.choosePoint()
	script := cmp.Or(w.writeLink(), w.writeCitation(), w.chooseUnused(w.persona.leadIns)) + " " + chosen.text
	return w.addQuestion(script, chosen.question)
}

// addQuestion hands the floor back at the end of a round.
func (w turnWriter) addQuestion(script, question string) string {
	if !w.task.IsLastInRound {
		return script
	}
	return script + " " + question
}

func (w turnWriter) writeReferral() string {
	script := w.persona.referral
	if w.task.Target != nil {
		script = "I'm with {name} on that. " + script
	} else if w.details["{quote}"] != "" {
		script = "You said “{quote}”. " + script
	}
	return w.addQuestion(script, "Who could you take this to?")
}

// writeLink answers the target turn, if there is one.
func (w turnWriter) writeLink() string {
	if w.task.Target == nil {
		return ""
	}
	switch objection := w.persona.objections[w.task.Target.Speaker]; {
	case w.details["{gist}"] == "":
		return "While you think about that, let me add to what {name} said."
	case w.task.Intent == panel.IntentChallenge:
		return w.chooseUnused([]string{objection, w.persona.challenge})
	case w.task.Intent == panel.IntentReframe:
		return w.chooseUnused([]string{w.persona.reframe, objection})
	case w.task.Intent == panel.IntentAskUser:
		return "{name}'s case for {gist} depends on something only you know."
	default:
		return w.persona.buildOn
	}
}

// writeCitation quotes the most relevant passage when the user shares or mentions a document.
func (w turnWriter) writeCitation() string {
	material := w.task.Material
	if len(material.Passages) == 0 || material.SharedFile == nil && !documentMentionPattern.MatchString(w.details["{latest}"]) {
		return ""
	}
	passage := material.Passages[0]
	w.details["{passage}"], w.details["{source}"] = cmp.Or(findQuote(passage.Text), "very little"), passage.FileName
	if passage.PageNumber > 0 {
		w.details["{source}"] = fmt.Sprintf("Page %d of %s", passage.PageNumber, passage.FileName)
	}
	return "{source} says “{passage}”. " + w.persona.documentComment
}

// writeDebrief gives each advisor of the round another of the user's lines from before the request.
func (w turnWriter) writeDebrief() string {
	var quotes []string
	turnIndex := 0
	for _, line := range w.task.Lines {
		turnIndex++
		if line.Speaker != huddle.User {
			continue
		}
		turnIndex = 0
		if quote := findQuote(line.Text); quote != "" && !roleRequestPattern.MatchString(line.Text) && line.Text != w.details["{latest}"] {
			quotes = append(quotes, quote)
		}
	}
	w.details["{quote}"] = w.task.Topic
	if len(quotes) > 0 {
		w.details["{quote}"] = quotes[max(0, len(quotes)-1-turnIndex)]
	}

	script := "Out of character now, one moment stood out: “{quote}”. "
	if w.task.Target != nil {
		script = "{name} picked one moment, and mine is “{quote}”. "
	}
	return w.addQuestion(script+w.persona.debrief, "Which part felt hardest to say?")
}

func (w turnWriter) findTargetGist() string {
	for _, line := range w.task.Lines {
		if made, isFound := findPoint(line.Speaker, line.Text); isFound && line.Number == w.task.Target.Number {
			return made.gist
		}
	}
	return ""
}

func (w turnWriter) choosePoint() point {
	var scripts []string
	for _, candidate := range w.persona.points {
		scripts = append(scripts, candidate.text)
	}
	return w.persona.points[slices.Index(scripts, w.chooseUnused(scripts))]
}

// chooseUnused returns the first script that can be filled and has not been said, or else the least recent one.
func (w turnWriter) chooseUnused(scripts []string) string {
	fillable := slices.DeleteFunc(slices.Clone(scripts), func(script string) bool { return !w.details.canFill(script) })
	return slices.MinFunc(fillable, func(a, b string) int { return w.findLastUse(a) - w.findLastUse(b) })
}

// findLastUse returns the number of the last line that was filled from script, or zero.
func (w turnWriter) findLastUse(script string) int {
	for _, line := range slices.Backward(w.task.Lines) {
		if line.Speaker != huddle.User && containsScript(line.Text, script) {
			return line.Number
		}
	}
	return 0
}
