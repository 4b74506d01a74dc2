package attachment

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"quintet/server/internal/attachment/document"
)

func TestSplitPassagesLosesNoTextAndSplitsNoCharacter(t *testing.T) {
	removeSpaces := func(text string) string { return strings.Join(strings.Fields(text), "") }

	rapid.Check(t, func(t *rapid.T) {
		pieces := rapid.SampledFrom([]string{"word", " ", ". ", "\n\n", "。", strings.Repeat("売🚀", 60)})
		text := strings.TrimSpace(strings.Join(rapid.SliceOfN(pieces, 0, 60).Draw(t, "pieces"), ""))

		joined := ""
		for _, passage := range splitPassages([]document.Page{{Number: 7, Text: text}}) {
			require.LessOrEqual(t, len(passage.Text), maxPassageBytes)
			require.True(t, utf8.ValidString(passage.Text))
			joined += passage.Text
		}
		require.Equal(t, removeSpaces(text), removeSpaces(joined))
	})
}
