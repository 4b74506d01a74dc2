package document

import (
	"regexp"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"quintet/server/internal/apperror"
)

// A text file may hold a few stray control codes, and one more per bytesPerControlCode.
const (
	strayControlCodeCount = 2
	bytesPerControlCode   = 50
)

// colorCodes are the escape sequences in text that was saved from a terminal.
var colorCodes = regexp.MustCompile("\x1b\\[[0-9;]*m")

// ReadText decodes UTF-8, or UTF-16 with a byte order mark. A legacy code page is ambiguous,
// so it yields apperror.UnsupportedEncoding, as binary data does.
func ReadText(data []byte) ([]Page, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(encoding.UTF8Validator), data)
	text := colorCodes.ReplaceAllString(strings.TrimRight(string(decoded), "\x00"), "")
	if err != nil || isBinary(text) {
		return nil, apperror.New(apperror.UnsupportedEncoding, "text is neither UTF-8 nor UTF-16 with a byte order mark")
	}
	return []Page{{Text: normalizeText(text)}}, nil
}

func isBinary(text string) bool {
	controlCodeCount := 0
	for _, character := range text {
		if isControlCode(character) {
			controlCodeCount++
		}
	}
	return controlCodeCount > strayControlCodeCount+len(text)/bytesPerControlCode
}
