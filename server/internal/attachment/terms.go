package attachment

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

// stemLength is the prefix of a non-ASCII word that stands for all its inflections.
// PostgreSQL stems the ASCII words.
const stemLength = 5

var (
	// optionalMarks are Latin accents and Hebrew and Arabic vowel points, which writers often omit.
	optionalMarks = &unicode.RangeTable{R16: []unicode.Range16{
		{Lo: 0x0300, Hi: 0x036F, Stride: 1},
		{Lo: 0x05B0, Hi: 0x05BD, Stride: 1},
		{Lo: 0x064B, Hi: 0x0652, Stride: 1},
	}}
	// bigramScripts put no spaces between words, or join particles to them.
	bigramScripts = []*unicode.RangeTable{
		unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul,
		unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar,
	}
)

// listSearchTerms splits text into terms that PostgreSQL's parser keeps whole, in any script.
func listSearchTerms(text string) []string {
	folding := transform.Chain(norm.NFKD, runes.Remove(runes.In(optionalMarks)), cases.Fold(), norm.NFC)
	// These transformers replace invalid input and return no error.
	folded, _, _ := transform.String(folding, text)

	var terms []string
	for word := range strings.FieldsFuncSeq(folded, isWordSeparator) {
		// A word such as "2024年の売上" holds runs of both kinds.
		characters := []rune(word)
		start := 0
		for end := 1; end <= len(characters); end++ {
			if end == len(characters) || isBigramScript(characters[end]) != isBigramScript(characters[start]) {
				terms = appendTerms(terms, characters[start:end])
				start = end
			}
		}
	}
	return terms
}

func appendTerms(terms []string, characters []rune) []string {
	if isBigramScript(characters[0]) && len(characters) > 1 {
		for index := range len(characters) - 1 {
			terms = append(terms, string(characters[index:index+2]))
		}
		return terms
	}
	word := string(characters)
	if isASCII := len(word) == len(characters); !isASCII {
		word = string(characters[:min(len(characters), stemLength)])
	}
	return append(terms, word)
}

func isWordSeparator(character rune) bool {
	return !unicode.IsLetter(character) && !unicode.IsNumber(character) && !unicode.IsMark(character)
}

func isBigramScript(character rune) bool {
	// The Japanese long vowel mark belongs to no script.
	return character > unicode.MaxLatin1 && (character == 'ー' || unicode.In(character, bigramScripts...))
}
