// Package classify recognises requests, subjects and forbidden statements in text, without a model.
package classify

import (
	"embed"
	"strings"
	"unicode"
)

//go:embed phrases
var phraseFiles embed.FS

// phraseList is a file in the phrases directory. It holds comma-separated phrases that match whole words.
// A * matches the rest of a word, a phrase that starts with ! is an exception, and # starts a comment line.
type phraseList struct {
	phrases    []string
	exceptions []string
}

func mustLoadPhrases(name string) phraseList {
	content, err := phraseFiles.ReadFile("phrases/" + name + ".txt")
	if err != nil {
		panic(err)
	}
	var list phraseList
	for line := range strings.Lines(string(content)) {
		if strings.HasPrefix(line, "#") || strings.TrimSpace(line) == "" {
			continue
		}
		for entry := range strings.SplitSeq(line, ",") {
			phrase, isException := strings.CutPrefix(strings.TrimSpace(entry), "!")
			phrase = strings.NewReplacer(" *", "", "* ", "").Replace(" " + phrase + " ")
			if isException {
				list.exceptions = append(list.exceptions, phrase)
			} else {
				list.phrases = append(list.phrases, phrase)
			}
		}
	}
	return list
}

// countMatches returns the number of the list's phrases that occur in text.
func (l phraseList) countMatches(text string) int {
	words := normalizeWords(text)
	matchCount := 0
	for _, phrase := range l.phrases {
		if strings.Contains(words, phrase) && strings.Contains(l.removeExceptions(words, phrase), phrase) {
			matchCount++
		}
	}
	return matchCount
}

// removeExceptions keeps an exception that is part of phrase, which is then the more specific of the two.
func (l phraseList) removeExceptions(words, phrase string) string {
	for _, exception := range l.exceptions {
		if !strings.Contains(phrase, exception) {
			words = strings.ReplaceAll(words, exception, " ")
		}
	}
	return words
}

// normalizeText returns text in lower case, with plain apostrophes.
func normalizeText(text string) string {
	return strings.ReplaceAll(strings.ToLower(strings.TrimSpace(text)), "’", "'")
}

// normalizeWords returns the lower-case words of text without apostrophes, each between two spaces.
func normalizeWords(text string) string {
	words := strings.FieldsFunc(strings.ReplaceAll(normalizeText(text), "'", ""), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark)
	})
	return " " + strings.Join(words, " ") + " "
}
