package scripted

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
)

const (
	maxQuoteWordCount   = 12
	maxSubjectWordCount = 2
	sharedFileMarker    = "(shares a file)"
)

var (
	clausePattern = regexp.MustCompile(`(?i)[.,;:!?]+(?:\s+|$)|["“”()]| (?:but|because|although|so that) `)
	// clauseStartPattern matches what a quotation reads better without.
	clauseStartPattern = regexp.MustCompile(`(?i)^\s*(?:so|and|but|well|should (?:i|we)|how (?:do|can) (?:i|we)) `)
	amountPattern      = regexp.MustCompile(`(?i)[$€£]\d(?:[\d,.]*\d)?(?:k\b| million)?`)
	quantityPattern    = regexp.MustCompile(`(?i)\b\d[\d.]* ?(?:%|percent)|` +
		`\b(?:\d[\d,]*|two|three|four|five|six|ten|twelve) (?:days|weeks|months|years|users|customers|people|dollars)\b`)
	personPattern = regexp.MustCompile(`(?i)\b(?:my|our|the) (co-?founder|team|boss|manager|partner|wife|husband|kids|family|` +
		`mother|father|sister|brother|friend|colleague|landlord|investors?|customers|clients?|users|students)\b`)

	// determiners maps the word before a noun to its form in an advisor's mouth.
	determiners = map[string]string{"the": "the", "a": "the", "an": "the", "this": "this", "my": "your", "our": "your"}
	// stopWords cannot be part of a subject.
	stopWords = strings.Fields(`a about after all already also always am an and any are as at back be because been before
		being best bit but by can can't could couple did do does doesn't don't down even feel feels few for from get gets
		go goes going had has have he her here him his how i i'm if in into is isn't it it's just keep keeps know knows
		last like likes lot make makes me mean means might more most much must my need needs never next no not now of off
		on once one only or other our out over really right said same say says seems she should since so some still such
		take takes than that the their them then there they thing things think thinks this time to today too until up us
		very want wants was way we well went were what when where whether which while who why will with without won't
		would wrong yet you your day week month year first good bad idea`)
)

// details are the pieces of the user's words that fill a script's placeholders. A missing one is empty.
type details map[string]string

func findDetails(background panel.Background) details {
	latest := background.Topic
	for _, line := range background.Lines {
		if text := strings.TrimSpace(strings.ReplaceAll(line.Text, sharedFileMarker, "")); line.Speaker == huddle.User && text != "" {
			latest = text
		}
	}
	found := details{
		"{latest}":  latest,
		"{quote}":   findQuote(latest),
		"{subject}": cmp.Or(findSubject(background.Topic), findSubject(latest), "this decision"),
		"{figure}":  cmp.Or(amountPattern.FindString(latest), quantityPattern.FindString(latest)),
		"{amount}":  amountPattern.FindString(latest),
	}
	if match := personPattern.FindStringSubmatch(latest + " " + background.Topic); match != nil {
		found["{person}"] = "your " + strings.ToLower(match[1])
	}
	return found
}

var placeholderPattern = regexp.MustCompile(`\{[a-z]+\}`)

func (d details) canFill(script string) bool {
	return !slices.ContainsFunc(placeholderPattern.FindAllString(script, -1), func(name string) bool { return d[name] == "" })
}

func (d details) fill(script string) string {
	return placeholderPattern.ReplaceAllStringFunc(script, func(name string) string { return d[name] })
}

// findQuote returns the start of the clause with the most content words, or "" if none has two.
func findQuote(text string) string {
	quote, maxContentCount := "", 1
	for _, clause := range clausePattern.Split(text, -1) {
		words := keepLeadingWords(clauseStartPattern.ReplaceAllString(clause, ""), maxQuoteWordCount)
		if contentCount := len(slices.DeleteFunc(slices.Clone(words), isStopWord)); contentCount > maxContentCount {
			quote, maxContentCount = strings.Join(words, " "), contentCount
		}
	}
	return quote
}

// keepLeadingWords cuts a long clause before a stop word, so that it does not end in mid-phrase.
func keepLeadingWords(clause string, maxWordCount int) []string {
	words := strings.Fields(clause)
	if len(words) <= maxWordCount {
		return words
	}
	for count := maxWordCount; count > 1; count-- {
		if isStopWord(words[count]) && !isStopWord(words[count-1]) {
			return words[:count]
		}
	}
	return words[:maxWordCount]
}

// findSubject returns the first of the longest noun phrases that follow a determiner, such as "the free tier".
func findSubject(text string) string {
	var subject []string
	for _, clause := range clausePattern.Split(personPattern.ReplaceAllString(text, ","), -1) {
		words := strings.Fields(clause)
		for index, word := range words {
			determiner, isDeterminer := determiners[strings.ToLower(word)]
			if !isDeterminer {
				continue
			}
			phrase := []string{determiner}
			for _, next := range words[index+1:] {
				if isStopWord(next) || len(phrase) > maxSubjectWordCount || len(phrase) > 1 && strings.HasSuffix(next, "ed") {
					break
				}
				phrase = append(phrase, next)
			}
			if len(phrase) > max(1, len(subject)) {
				subject = phrase
			}
		}
	}
	return strings.Join(subject, " ")
}

func isStopWord(word string) bool {
	return slices.Contains(stopWords, strings.ReplaceAll(strings.ToLower(word), "’", "'"))
}
