package attachment

import (
	"path"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const maxMentionedPageCount = 6

var (
	smallNumbers = strings.Fields(`zero one two three four five six seven eight nine ten eleven twelve
		thirteen fourteen fifteen sixteen seventeen eighteen nineteen`)
	tens = strings.Fields(`twenty thirty forty fifty sixty seventy eighty ninety`)

	// A transcriber may spell a number out.
	numberWordPattern = `\b(?:` + strings.Join(slices.Concat(smallNumbers, tens), "|") + `)\b`
	numberPattern     = `(?:\d{1,4}|(?:a\s+hundred|` + numberWordPattern + `)` +
		`(?:[\s-]+(?:hundred(?:\s+and)?\b|` + numberWordPattern + `))*)`
	rangePattern    = `(` + numberPattern + `)(?:\s*(?:-|–|to|through)\s*(` + numberPattern + `))?`
	pageWordPattern = `(?:pages?|slides?|pp?\.|pg\.?|seiten?|folien?|p[aá]gin(?:as?|e)|diapositiv[ae]s?|sid[ae]|stron\pL*|` +
		`страниц\pL*|слайд\pL*|стр\.|σελίδα|ال?صفحة|صفحة|עמוד|पृष्ठ|पेज|スライド|슬라이드)`

	pageRange = regexp.MustCompile(rangePattern)
	// pageMention matches "page 12", "slides 3 to 5, 8 and 9", "12th slide" and "第12页".
	pageMention = regexp.MustCompile(
		`(?:^|[^a-z])` + pageWordPattern + `\s*(?:number|no\.|#)?\s*` +
			`(` + rangePattern + `(?:\s*(?:,\s*and|,|and|or|&)\s*` + rangePattern + `)*)` +
			`|\d{1,4}(?:(?:st|nd|rd|th)\s+(?:page|slide)|\s*(?:页|頁|ページ|페이지))`)
)

// listMentionedPages returns the page numbers that text names. Those of the latest mention are first.
func listMentionedPages(text string) []int {
	var pageNumbers []int
	mentions := pageMention.FindAllString(strings.ToLower(norm.NFKC.String(text)), -1)
	for _, mention := range slices.Backward(mentions) {
		for _, bounds := range pageRange.FindAllStringSubmatch(mention, -1) {
			first := parseNumber(bounds[1])
			last := max(first, parseNumber(bounds[2]))
			for pageNumber := max(first, 1); pageNumber <= last && len(pageNumbers) < maxMentionedPageCount; pageNumber++ {
				if !slices.Contains(pageNumbers, pageNumber) {
					pageNumbers = append(pageNumbers, pageNumber)
				}
			}
		}
	}
	return pageNumbers
}

// parseNumber reads digits or English words. It stops at a word that cannot continue the number,
// as in "page twelve two things stand out".
func parseNumber(text string) int {
	if number, err := strconv.Atoi(text); err == nil {
		return number
	}
	number := 0
	for word := range strings.FieldsFuncSeq(text, isWordSeparator) {
		value := slices.Index(smallNumbers, word)
		if index := slices.Index(tens, word); index >= 0 {
			value = (index + 2) * 10
		}
		switch {
		case word == "hundred":
			number = max(number, 1) * 100
		case value < 0: // "a" or "and"
		case number%100 == 0, value < 10 && number%100 >= 20 && number%10 == 0:
			number += value
		case value >= 10 && number < 10: // "one eighty"
			number = number*100 + value
		default:
			return number
		}
	}
	return number
}

// isFileMentioned reports whether terms include a word of the file's name, or its kind.
func isFileMentioned(file Attachment, terms []string) bool {
	nameTerms := listSearchTerms(strings.TrimSuffix(file.FileName, path.Ext(file.FileName)) + " " + string(file.Kind))
	return slices.ContainsFunc(nameTerms, func(term string) bool {
		// Shorter words are mostly articles and version numbers.
		return len(term) > 3 && slices.Contains(terms, term)
	})
}
