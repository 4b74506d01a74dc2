package huddle

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// maxTermSize is in bytes. Longer words match by their start.
const maxTermSize = 32

var (
	// unspacedScripts do not separate words. Other symbols, such as emoji, are treated like them.
	unspacedScripts = []*unicode.RangeTable{
		unicode.Han, unicode.Hiragana, unicode.Katakana,
		unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar, unicode.So,
	}
	// diacritics are the marks that people leave out when they type a query: accents, Hebrew points,
	// Arabic vowel signs, and variation selectors.
	diacritics = &unicode.RangeTable{R16: []unicode.Range16{
		{Lo: 0x0300, Hi: 0x036F, Stride: 1},
		{Lo: 0x05B0, Hi: 0x05BD, Stride: 1},
		{Lo: 0x064B, Hi: 0x0655, Stride: 1},
		{Lo: 0xFE00, Hi: 0xFE0F, Stride: 1},
	}}
)

// splitTerms returns the distinct search terms of text, in order, without letter case and diacritics.
// A term is a word, or in a script without spaces, each character together with the next one.
// PostgreSQL's parser is not used because it reads a whole Chinese or Thai sentence as one word.
func splitTerms(text string) []string {
	terms := []string{}
	isSeen := map[string]bool{}
	characters := []rune(normalizeText(text))
	for start := 0; start < len(characters); {
		end, next := findTerm(characters, start)
		term := string(characters[start:end])
		if len(term) > maxTermSize {
			term = strings.ToValidUTF8(term[:maxTermSize], "")
		}
		if term != "" && !isSeen[term] {
			isSeen[term] = true
			terms = append(terms, term)
		}
		start = next
	}
	return terms
}

// findTerm returns the end of the term at start, which is empty at a separator, and the next start.
func findTerm(characters []rune, start int) (end, next int) {
	if isUnspaced(characters[start]) {
		if start+1 < len(characters) && isUnspaced(characters[start+1]) {
			return start + 2, start + 1
		}
		return start + 1, start + 1
	}
	end = start
	for end < len(characters) && isWordCharacter(characters[end]) {
		end++
	}
	return end, max(end, start+1)
}

func normalizeText(text string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		if unicode.Is(diacritics, character) {
			return -1
		}
		return character
	}, cases.Fold().String(norm.NFKD.String(text))))
}

func isUnspaced(character rune) bool {
	return character > unicode.MaxLatin1 && unicode.In(character, unspacedScripts...)
}

func isWordCharacter(character rune) bool {
	return (unicode.IsLetter(character) || unicode.IsNumber(character) || unicode.IsMark(character)) &&
		!isUnspaced(character)
}

func isBlank(text string) bool { return strings.TrimSpace(text) == "" }
