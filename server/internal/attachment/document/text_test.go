package document_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment/document"
)

const cleanText = "Café plan\n\nZoë pays 30 € a month.\n売上 🚀"

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) string {
	encoded, err := textEncoding.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestReadTextReadsEachVariantAsTheCleanFile(t *testing.T) {
	windowsText := strings.ReplaceAll(cleanText, "\n", "\r\n")

	for name, variant := range map[string]string{
		"UTF-8":                  cleanText,
		"UTF-8 with a BOM":       "\uFEFF" + cleanText,
		"UTF-16 little-endian":   encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), windowsText),
		"UTF-16 big-endian":      encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), cleanText),
		"CRLF":                   windowsText,
		"CR":                     strings.ReplaceAll(cleanText, "\n", "\r"),
		"decomposed accents":     norm.NFD.String(cleanText),
		"trailing spaces":        strings.ReplaceAll(cleanText, "\n", " \t\n") + "\n\n",
		"a stray NUL":            strings.Replace(cleanText, "plan", "plan\x00", 1),
		"terminal colours":       "\x1b[1;32m" + cleanText + "\x1b[0m",
		"NUL padding":            cleanText + strings.Repeat("\x00", 500),
		"a DOS end-of-file mark": windowsText + "\x1a",
	} {
		t.Run(name, func(t *testing.T) {
			pages, err := document.ReadText([]byte(variant))

			require.NoError(t, err)
			require.Equal(t, []document.Page{{Text: cleanText}}, pages)
		})
	}
}

func TestReadTextRefusesAnAmbiguousEncoding(t *testing.T) {
	for name, data := range map[string]string{
		"Windows-1252":         encodeText(t, charmap.Windows1252, "Café plan"),
		"UTF-16 without a BOM": encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM), "Our plan"),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := document.ReadText([]byte(data))

			require.Equal(t, apperror.UnsupportedEncoding, apperror.GetCode(err))
		})
	}
}
