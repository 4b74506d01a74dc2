package spoken_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"quintet/server/internal/panel/spoken"
)

var options = spoken.Options{SpeakerNames: []string{"vera", "theo", "skeptic"}, MaxWordCount: 70}

func filterDeltas(deltas ...string) (segments []string, speakerName string) {
	filter := spoken.NewFilter(options)
	for _, delta := range deltas {
		segments = append(segments, filter.Write(delta)...)
	}
	return append(segments, filter.Flush()...), filter.GetSpeakerName()
}

// requireSegments takes the expected segments of each reply, separated by " / ".
func requireSegments(t *testing.T, cases map[string]string) {
	t.Helper()
	for reply, expected := range cases {
		segments, _ := filterDeltas(reply)
		require.Equal(t, expected, strings.Join(segments, " / "), "reply %q", reply)
	}
}

func TestMarkupIsNotSpoken(t *testing.T) {
	requireSegments(t, map[string]string{
		"## Risk: *churn*":                        "Risk: churn",
		"- one thing\n- another":                  "one thing / another",
		"1. Ask them.\n2. Wait.":                  "Ask them. / Wait.",
		"It is **very** `odd`.":                   "It is very odd.",
		"See [the deck](https://example.com/a).":  "See the deck.",
		"*laughs* No. (pauses) Why? 🎉":            "No. / Why?",
		"\"That is odd. Why now?\"\n\n(42 words)": "That is odd. / Why now?",
		"```text\nOdd.\n```\n---":                 "Odd.",
		"<b>Odd</b>.<|im_end|>":                   "Odd.",
		"A NUL\x00 cannot be stored.":             "A NUL cannot be stored.",
	})
}

func TestSymbolsWithMeaningAreKept(t *testing.T) {
	requireSegments(t, map[string]string{
		"Is churn <5% or >9%?":   "Is churn <5% or >9%?",
		"C# is your #1 skill.":   "C# is your #1 skill.",
		"That is 3*40 dollars.":  "That is 3 × 40 dollars.",
		`You said "soon" twice.`: `You said "soon" twice.`,
	})
}

func TestReasoningIsNotSpoken(t *testing.T) {
	requireSegments(t, map[string]string{
		"<think>Hmm. A <b>trap</b>.</think>Why?": "Why?",
		"<Thinking>\nHmm.\n</Thinking>\n\nWhy?":  "Why?",
		"[THINK]Hmm.[/THINK]Why?":                "Why?",
		"Let me see</think>Why?":                 "Why?",
		"Why? <think>It never ends.":             "Why?",
	})
}

func TestAnotherSpeakersLineEndsTheReply(t *testing.T) {
	requireSegments(t, map[string]string{
		"Risky.\nTheo: Agreed.":         "Risky.",
		"Risky. Theo: Agreed.":          "Risky.",
		"Risky.\n\n**Theo:** Agreed.":   "Risky.",
		"Risky.\nTheo (nodding): Yes.":  "Risky.",
		"Risky.\nUser: I know.\nOkay.":  "Risky.",
		"I am with Theo: it is cheap.":  "I am with Theo: / it is cheap.",
		"Risky. Theo, you are too fast": "Risky. / Theo, you are too fast",
	})
}

func TestTheLeadingLabelNamesTheSpeaker(t *testing.T) {
	for _, reply := range []string{
		"Vera\nWhy?", "Vera: Why?", "Vera - Why?", "**Vera:** Why?", "### Vera\n\nWhy?", "[Vera]\nWhy?", "Speaker: Vera\nWhy?",
		"Vera (the skeptic): Why?", "Vera, the skeptic:\nWhy?", "Vera.\r\nWhy?", "Vera\nVera: Why?", "<think>Theo?</think>\nVera：Why?",
	} {
		segments, speakerName := filterDeltas(reply)
		require.Equal(t, []string{"Why?"}, segments, "reply %q", reply)
		require.Equal(t, "vera", speakerName, "reply %q", reply)
	}
}

func TestSentencesEndOnlyWhereAReaderWouldPause(t *testing.T) {
	requireSegments(t, map[string]string{
		"Dr. Lee paid $3.50. Why?":        "Dr. Lee paid $3.50. / Why?",
		"Try the U.S. first. Then wait.":  "Try the U.S. first. / Then wait.",
		"Open deck.pdf at p. 12. See?":    "Open deck.pdf at p. 12. / See?",
		"You said “never.” Really?! Why?": "You said “never.” / Really?! / Why?",
		"We began in 1980.":               "We began in 1980.",
	})
}

func TestSentencesEndInAnyScript(t *testing.T) {
	requireSegments(t, map[string]string{
		"这很冒险。为什么是现在？":              "这很冒险。 / 为什么是现在？",
		"「本当ですか？」それは危険です。":          "「本当ですか？」 / それは危険です。",
		"यह जोखिम है। अभी क्यों?":   "यह जोखिम है। / अभी क्यों?",
		"لماذا الآن؟ هذا خطير.":     "لماذا الآن؟ / هذا خطير.",
		"Это риск. ¿Por qué ahora?": "Это риск. / ¿Por qué ahora?",
	})
}

func TestOnlyTheFirstSegmentMayBeAClause(t *testing.T) {
	requireSegments(t, map[string]string{
		"If that number is right, you are fine. If that number is wrong, you are not.": "If that number is right, / you are fine. / If that number is wrong, you are not.",
		"No, Theo, that is slow.":            "No, Theo, that is slow.",
		"You have only about 1,200 of them.": "You have only about 1,200 of them.",
		"如果这个数字是对的，你就没事。":                    "如果这个数字是对的， / 你就没事。",
	})
}

func TestASegmentIsReturnedAtTheSpaceAfterIt(t *testing.T) {
	filter := spoken.NewFilter(options)
	require.Empty(t, filter.Write("That is risky."))
	require.Equal(t, []string{"That is risky."}, filter.Write(" "))
}

func TestTextWithoutPunctuationIsCutIntoBoundedSegments(t *testing.T) {
	segments, _ := filterDeltas(strings.Repeat("ความเสี่ยง", 200))
	require.NotEmpty(t, segments)
	require.LessOrEqual(t, utf8.RuneCountInString(segments[0]), 480)
}

func TestAReplyEndsAfterTheSentenceThatReachesTheWordLimit(t *testing.T) {
	segments, _ := filterDeltas(strings.Repeat("This sentence has exactly six words. ", 30))
	require.Len(t, segments, 12)
}

func TestRemoveReasoningKeepsLineBreaks(t *testing.T) {
	require.Equal(t, "A [1]\nB", spoken.RemoveReasoning("It began.\nHmm.</think>\nA [1]\nB"))
}

var replyGenerator = rapid.Map(
	rapid.SliceOfN(rapid.OneOf(rapid.StringN(0, 4, -1), rapid.SampledFrom([]string{
		"<think>", "</think>", "<", "[", "Vera", "Theo:", "User:", "\n", " ", " ", ". ", ", ", "? ", "Dr.", "$3.50", "**", "## ",
		"1. ", `"`, "the plan is risky", "这很冒险", "。", "，", "🎉", "[a](b)", "\xff",
	})), 0, 40),
	func(pieces []string) string { return strings.Join(pieces, "") },
)

func TestAnySplitIntoDeltasGivesTheSameSegments(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		reply := replyGenerator.Draw(t, "reply")
		var deltas []string
		for rest := reply; rest != ""; {
			byteCount := rapid.IntRange(1, min(len(rest), 12)).Draw(t, "byteCount")
			deltas, rest = append(deltas, rest[:byteCount]), rest[byteCount:]
		}

		expectedSegments, expectedName := filterDeltas(reply)
		segments, speakerName := filterDeltas(deltas...)

		require.Equal(t, expectedSegments, segments)
		require.Equal(t, expectedName, speakerName)
	})
}

func TestEverySegmentIsStorableTextWithAWord(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		segments, _ := filterDeltas(replyGenerator.Draw(t, "reply"))
		for _, segment := range segments {
			require.True(t, utf8.ValidString(segment))
			require.False(t, strings.ContainsAny(segment, "\x00\n*`"), "segment %q", segment)
			require.Positive(t, spoken.CountWords(segment))
		}
	})
}
