// Package document extracts the text of PDF, DOCX and TXT files, and renders PDF pages.
// A file that cannot be read yields an apperror whose code names the cause.
package document

import (
	"context"
	"regexp"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"quintet/server/internal/apperror"
)

// The limits of one document.
const (
	MaxPageCount = 1000
	// MaxTextBytes limits the text that is extracted from a PDF.
	MaxTextBytes = 20 << 20
)

// Page is the text of one page. Number is zero for text that belongs to no page.
type Page struct {
	Number int
	Text   string
}

var (
	lineEndings = strings.NewReplacer(
		"\r\n", "\n", "\r", "\n", "\f", "\n", "\v", "\n", "\u0085", "\n", "\u2028", "\n", "\u2029", "\n")
	blankLines = regexp.MustCompile(`\n{3,}`)
	// presentationForms holds the Latin ligatures and the shaped Hebrew and Arabic letters.
	presentationForms = &unicode.RangeTable{R16: []unicode.Range16{
		{Lo: 0xFB00, Hi: 0xFDFF, Stride: 1},
		{Lo: 0xFE70, Hi: 0xFEFC, Stride: 1},
	}}
)

// normalizeText gives equal text the same bytes, whichever program wrote it.
func normalizeText(text string) string {
	cleanup := transform.Chain(
		runes.Remove(runes.Predicate(isInvisible)),
		runes.If(runes.In(presentationForms), norm.NFKC, nil),
		norm.NFC,
	)
	// These transformers replace invalid input and return no error.
	text, _, _ = transform.String(cleanup, lineEndings.Replace(text))

	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = strings.TrimRightFunc(line, unicode.IsSpace)
	}
	return strings.TrimSpace(blankLines.ReplaceAllString(strings.Join(lines, "\n"), "\n\n"))
}

// isInvisible also matches U+0002 and U+FFFE, which PDFium writes for a hyphen at a line's end.
func isInvisible(character rune) bool {
	switch character {
	case '\u00AD', '\u200B', '\uFEFF', '\uFFFE':
		return true
	}
	return isControlCode(character)
}

func isControlCode(character rune) bool {
	return unicode.IsControl(character) && !unicode.IsSpace(character)
}

// withTimeLimit returns a context whose cause after timeout is apperror.FileTooComplex.
func withTimeLimit(ctx context.Context, timeout time.Duration) (context.Context, context.CancelFunc) {
	return context.WithTimeoutCause(ctx, timeout,
		apperror.New(apperror.FileTooComplex, "reading the document takes more than %s", timeout))
}

func newPageCountError() error {
	return apperror.New(apperror.FileTooComplex, "document has more than %d pages", MaxPageCount)
}
