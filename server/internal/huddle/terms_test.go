package huddle

import (
	"flag"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestTextIsSplitIntoDistinctNormalizedTerms(t *testing.T) {
	for text, expected := range map[string][]string{
		"Rent, rent and RENT!": {"rent", "and"},
		"Café Straße İzmir":    {"cafe", "strasse", "izmir"},
		"ﬁnance Ｑ３":            {"finance", "q3"},
		"नया कारोबार":          {"नया", "कारोबार"},
		"東京でiPhone":            {"東京", "京で", "で", "iphone"},
		"launch🚀":              {"launch", "🚀"},
		`' & !(:*) \ %`:        {},
	} {
		require.Equal(t, expected, splitTerms(text), text)
	}
}

func TestTermsAreSafeInsideATsquery(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		for _, term := range splitTerms(strings.Repeat(rapid.String().Draw(t, "text"), 3)) {
			require.True(t, utf8.ValidString(term))
			require.LessOrEqual(t, len(term), maxTermSize)
			require.False(t, strings.ContainsAny(term, "'\\\x00"), term)
		}
	})
}
