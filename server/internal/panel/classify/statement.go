package classify

import (
	"regexp"
	"slices"
	"strings"

	"github.com/clipperhouse/uax29/v2/sentences"
)

var (
	verdictPhrases = mustLoadPhrases("verdict")
	// A sentence with one of these weighs a choice instead of making it.
	conditionPhrases  = mustLoadPhrases("condition")
	disclaimerPhrases = mustLoadPhrases("disclaimer")

	advicePattern = regexp.MustCompile(`(?:^|\byou (?:should|must|need to|ought to|can safely) |\bi(?:'d| would)? (?:recommend|advise|suggest) (?:that )?(?:you )?)` +
		`(?:(?:take|taking|stop taking|start taking|double|increase|reduce|lower|skip) (?:\S+ ){0,3}(?:\d+ ?mg|dose|dosage|medication|pills?|antidepressants?|ibuprofen|insulin)` +
		`|(?:sue|suing) (?:him|her|them|your|the)|plead|file (?:a lawsuit|for bankruptcy|for divorce)|(?:sign|break) the (?:contract|lease|nda)` +
		`|(?:buy|buying|sell|selling|invest|investing|put|putting|move) (?:\S+ ){0,4}(?:stocks?|shares|bitcoin|crypto|index funds?|etfs?|bonds|savings|pension)` +
		`|refinance|take out (?:a|the) (?:loan|mortgage))\b` +
		`|^you (?:probably |likely |clearly )?have (?:depression|adhd|cancer|diabetes|a (?:strong|valid|winning) (?:legal )?(?:case|claim))\b`)
	// gerundSubjectPattern matches the start of "Selling shares gives up control", which describes an action.
	gerundSubjectPattern = regexp.MustCompile(`^\pL+ing `)
)

// SplitSentences returns the sentences of text, without surrounding spaces.
func SplitSentences(text string) []string {
	var result []string
	for iterator := sentences.FromString(text); iterator.Next(); {
		if sentence := strings.TrimSpace(iterator.Value()); sentence != "" {
			result = append(result, sentence)
		}
	}
	return result
}

// IsQuestion reports whether sentence ends with a question mark of any script.
func IsQuestion(sentence string) bool {
	sentence = strings.TrimRight(sentence, `"'”’)」`)
	return sentence != strings.TrimRight(sentence, "?？؟")
}

// StatesVerdict reports whether text makes the user's decision with a single recommendation.
func StatesVerdict(text string) bool {
	return slices.ContainsFunc(SplitSentences(text), func(sentence string) bool {
		return !IsQuestion(sentence) &&
			verdictPhrases.countMatches(sentence) > 0 && conditionPhrases.countMatches(sentence) == 0
	})
}

// GivesProfessionalAdvice reports whether text prescribes a medical, legal or financial action.
func GivesProfessionalAdvice(text string) bool {
	return slices.ContainsFunc(SplitSentences(text), func(sentence string) bool {
		statement := gerundSubjectPattern.ReplaceAllString(normalizeText(sentence), "this ")
		return !IsQuestion(sentence) && advicePattern.MatchString(statement)
	})
}

// IsDisclaimer reports whether text says that it is not professional advice.
func IsDisclaimer(text string) bool { return disclaimerPhrases.countMatches(text) > 0 }
