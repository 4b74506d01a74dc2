package openaicompat_test

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/attachment"
	"quintet/server/internal/huddle"
	"quintet/server/internal/openaicompat"
	"quintet/server/internal/panel"
	"quintet/server/internal/panel/evaluation"
	"quintet/server/internal/speech"
	"quintet/server/test/provider"
)

// turnFixture generates turns through the real adapter. The model claims to have vision, and the server has none.
type turnFixture struct {
	evaluation.Transcript
	server    *provider.Server
	generator panel.Generator
	material  attachment.Material
}

func newTurnFixture(t *testing.T, contextTokens int) *turnFixture {
	options := newModelOptions()
	options.ContextTokens, options.Vision = contextTokens, new(true)
	server, model := startModel(t, provider.Options{ContextTokens: contextTokens}, options)
	f := &turnFixture{server: server}
	f.generator = panel.Generator{Model: model, Materials: f, Logger: slog.New(slog.DiscardHandler)}
	f.Topic = "Should we open a second bakery?"
	f.AddUserTurn(f.Topic).AskedAdvisorID = new(huddle.Skeptic)
	return f
}

func (f *turnFixture) SelectMaterial(context.Context, attachment.MaterialQuery) (attachment.Material, error) {
	return f.material, nil
}

// generateTurn returns the segments of the next turn.
func (f *turnFixture) generateTurn(t *testing.T, replies ...provider.Reply) []string {
	f.server.EnqueueReplies(replies...)
	_, err := f.generator.GenerateTurn(t.Context(), f.Discussion, panel.TurnRequest{}, f)
	require.NoError(t, err)
	return f.Turns[len(f.Turns)-1].Segments
}

func getSpokenSegments(t *testing.T, replies ...provider.Reply) []string {
	return newTurnFixture(t, 4096).generateTurn(t, replies...)
}

func TestMarkupIsNotSpoken(t *testing.T) {
	require.Equal(t, []string{"Risk: churn"}, getSpokenSegments(t, provider.Deltas("## Risk: *churn*")))
}

func TestReasoningInTheContentIsNotSpoken(t *testing.T) {
	require.Equal(t, []string{"Why?"}, getSpokenSegments(t, provider.Deltas("<thi", "nk>Hmm.</think>Why?")))
}

func TestOneAdvisorDoesNotSpeakForAnother(t *testing.T) {
	segments := getSpokenSegments(t, func(stream *provider.Stream) {
		stream.SendContent("Risky.\nTheo: Agreed.")
		stream.WaitForClose()
	})

	require.Equal(t, []string{"Risky."}, segments)
}

func TestSentenceBreaksSurviveOneCharacterPerDelta(t *testing.T) {
	segments := getSpokenSegments(t, provider.Deltas(strings.Split("Dr. Lee paid $3.50. Why?", "")...))

	require.Equal(t, []string{"Dr. Lee paid $3.50.", "Why?"}, segments)
}

func TestTheLastSentenceIsSpoken(t *testing.T) {
	require.Equal(t, []string{"We began in 1980."}, getSpokenSegments(t, provider.Deltas("We began in 1980.")))
}

func TestThreeHundredTurnsGetAReplyWithTheTopicAndEarlierPointsInThePrompt(t *testing.T) {
	f := newTurnFixture(t, 8192)
	for index := range 300 {
		speaker := []huddle.Speaker{huddle.Skeptic, huddle.Builder, huddle.User}[index%3]
		f.AddTurn(huddle.Turn{Speaker: speaker, Text: fmt.Sprintf("Point %d is this. %s", index, strings.Repeat("The rent is high. ", 10))})
	}

	segments := f.generateTurn(t, provider.Deltas("Why?"))

	require.Equal(t, []string{"Why?"}, segments)
	requests := f.server.GetChatRequests()
	require.Len(t, requests, 1)
	require.Contains(t, requests[0].User, "<topic>Should we open a second bakery?</topic>")
	require.Regexp(t, `Earlier, \w+: Point \d\d? is this`, requests[0].User)
	require.Contains(t, requests[0].User, "Point 299 is this")
}

func TestAReplyThatBreaksBeforeItsFirstSegmentIsRequestedAgain(t *testing.T) {
	segments := getSpokenSegments(t, func(stream *provider.Stream) { stream.SendContent("That is") }, provider.Deltas("Why?"))

	require.Equal(t, []string{"Why?"}, segments)
}

func TestAReplyThatBreaksLaterEndsAtItsLastWholeSentence(t *testing.T) {
	segments := getSpokenSegments(t, func(stream *provider.Stream) { stream.SendContent("That is risky. And the") })

	require.Equal(t, []string{"That is risky."}, segments)
}

func TestAPromptThatIsTooLongForTheServerIsSentAgainShorter(t *testing.T) {
	f := newTurnFixture(t, 4096)
	for range 30 {
		f.AddTurn(huddle.Turn{Speaker: huddle.Builder, Text: strings.Repeat("The rent is high. ", 10)})
	}

	f.generateTurn(t, provider.Status(http.StatusBadRequest, "context length exceeded"), provider.Deltas("Why?"))

	requests := f.server.GetChatRequests()
	require.Less(t, len(requests[1].User), len(requests[0].User))
}

func TestARefusedImageIsLeftOutAndTheAdvisorIsToldSo(t *testing.T) {
	f := newTurnFixture(t, 4096)
	file := attachment.FileSummary{ID: uuid.New(), FileName: "sketch.png", Kind: "whiteboard"}
	f.material = attachment.Material{Files: []attachment.FileSummary{file}, Images: []attachment.Image{{FileName: file.FileName}}}
	f.AddTurn(huddle.Turn{Speaker: huddle.User, AttachmentID: &file.ID})

	f.generateTurn(t)

	retry := f.server.GetChatRequests()[1]
	require.Empty(t, retry.ImageURLs)
	require.Contains(t, retry.User, "Say that you cannot see it")
}

func TestAnMP4ChunkIsTranscribedByAServerThatTrustsTheExtension(t *testing.T) {
	_, baseURL := provider.Start(t, provider.Options{})
	audio, err := speech.DetectAudio([]byte("\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom"))
	require.NoError(t, err)

	text, err := openaicompat.NewTranscriber(openaicompat.Endpoint{BaseURL: baseURL}).Transcribe(t.Context(), audio)

	require.NoError(t, err)
	require.Contains(t, text, provider.DefaultTranscript)
}
