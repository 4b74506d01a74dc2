package spoken

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

type boundary int

const (
	noBoundary boundary = iota
	clauseBoundary
	sentenceBoundary
)

const (
	// minClauseWordCount makes the first segment long enough to cover the synthesis of the second.
	minClauseWordCount = 4
	// A text without punctuation is cut at a space after maxSegmentLength runes, and anywhere after twice that.
	maxSegmentLength = 240
	closingMarks     = "\"'”’»)]）」』*_`"
	clauseMarks      = ",;:—–，、；：،؛"
	// Scripts that use these marks put no space after them.
	fullWidthMarks = "。！？，、；："
)

var (
	abbreviations = []string{
		"dr", "mr", "mrs", "ms", "prof", "st", "sr", "sra", "jr", "vs", "approx", "pp", "fig", "inc", "ltd", "bzw", "ca",
	}
	// initialsPattern matches "J", "U.S" and "e.g".
	initialsPattern   = regexp.MustCompile(`^[\p{Lu}\p{Ll}](\.[\p{Lu}\p{Ll}])*$`)
	listNumberPattern = regexp.MustCompile(`^[\s*#]*\d{1,2}$`)
)

// findBoundary reports whether a segment ends between buffer and next.
func findBoundary(buffer []rune, next rune, isFirstSegment bool) boundary {
	isSpace := unicode.IsSpace(next)
	if next == '\n' || len(buffer) >= 2*maxSegmentLength || isSpace && len(buffer) >= maxSegmentLength {
		return sentenceBoundary
	}

	markIndex := len(buffer) - 1
	for markIndex >= 0 && strings.ContainsRune(closingMarks, buffer[markIndex]) {
		markIndex--
	}
	if markIndex < 0 {
		return noBoundary
	}
	mark, beforeMark := buffer[markIndex], buffer[:markIndex]
	startsText := !strings.ContainsRune(closingMarks+fullWidthMarks, next)
	followsFullWidthMark := strings.ContainsRune(fullWidthMarks, mark) && startsText
	switch {
	case !isSpace && !followsFullWidthMark:
		return noBoundary
	case mark == '.' && isAbbreviation(string(beforeMark)):
		return noBoundary
	case unicode.Is(unicode.Sentence_Terminal, mark):
		return sentenceBoundary
	case isFirstSegment && strings.ContainsRune(clauseMarks, mark) && CountWords(string(beforeMark)) >= minClauseWordCount:
		return clauseBoundary
	default:
		return noBoundary
	}
}

// isAbbreviation reports whether a full stop after text belongs to its last word.
func isAbbreviation(text string) bool {
	word := strings.TrimLeft(text[strings.LastIndexByte(text, ' ')+1:], "(\"'“*_")
	return slices.Contains(abbreviations, strings.ToLower(word)) ||
		initialsPattern.MatchString(word) || listNumberPattern.MatchString(text)
}

// CountWords counts the words of text. In a script without spaces, it estimates them from the characters.
func CountWords(text string) int {
	const charactersPerWord = 2
	const thaiCharactersPerWord = 4
	wordCount := 0
	for field := range strings.FieldsSeq(text) {
		ideographCount, thaiCount, otherCount := 0, 0, 0
		for _, character := range field {
			switch {
			case unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana):
				ideographCount++
			case unicode.In(character, unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar):
				thaiCount++
			case unicode.IsLetter(character), unicode.IsNumber(character):
				otherCount++
			}
		}
		if ideographCount+thaiCount+otherCount > 0 {
			wordCount += max(1, ideographCount/charactersPerWord+thaiCount/thaiCharactersPerWord)
		}
	}
	return wordCount
}
