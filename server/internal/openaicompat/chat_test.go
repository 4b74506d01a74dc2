package openaicompat_test

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/attachment"
	"quintet/server/internal/openaicompat"
	"quintet/server/internal/panel"
	"quintet/server/test/provider"
)

const (
	// A test that expects a timeout uses shortTimeout for it. No other timeout is reached.
	shortTimeout = 50 * time.Millisecond
	longTimeout  = time.Minute
)

var question = panel.Prompt{System: "Be brief.", User: "Why?", MaxTokens: 200, IsLive: true}

func newModelOptions() openaicompat.PanelModelOptions {
	return openaicompat.PanelModelOptions{Timing: openaicompat.Timing{
		FirstTokenTimeout: longTimeout, LoadTimeout: longTimeout, StallTimeout: longTimeout, IdleTimeout: longTimeout,
	}}
}

func startModel(
	t *testing.T, serverOptions provider.Options, options openaicompat.PanelModelOptions,
) (*provider.Server, *openaicompat.PanelModel) {
	server, baseURL := provider.Start(t, serverOptions)
	return server, openaicompat.NewPanelModel(openaicompat.Endpoint{BaseURL: baseURL, ModelID: "small", APIKey: "secret-key"}, options)
}

// completeQuestion sends question to a server that gives replies in turn.
func completeQuestion(t *testing.T, replies ...provider.Reply) (reply string, requestCount int, err error) {
	server, model := startModel(t, provider.Options{}, newModelOptions())
	server.EnqueueReplies(replies...)
	reply, err = panel.CollectReply(t.Context(), model, question)
	return reply, len(server.GetChatRequests()), err
}

func TestChatRequestCarriesTheSettings(t *testing.T) {
	options := newModelOptions()
	options.ReasoningEffort = "none"
	server, model := startModel(t, provider.Options{}, options)

	_, err := panel.CollectReply(t.Context(), model, question)

	require.NoError(t, err)
	request := server.GetChatRequests()[0]
	require.Equal(t,
		[]any{"small", "Bearer secret-key", "Be brief.", "Why?", 200, "none", true},
		[]any{request.Model, request.Authorization, request.System, request.User, request.MaxTokens, request.ReasoningEffort, request.Stream}, //nolint:staticcheck // Self-hosted servers read max_tokens.
	)
}

func TestImagesAreSentAsDataURIs(t *testing.T) {
	server, model := startModel(t, provider.Options{HasVision: true}, newModelOptions())
	prompt := question
	prompt.Images = []attachment.Image{{MIMEType: "image/png", Data: []byte("abc")}}

	_, err := panel.CollectReply(t.Context(), model, prompt)

	require.NoError(t, err)
	require.Equal(t, []string{"data:image/png;base64,YWJj"}, server.GetChatRequests()[0].ImageURLs)
}

func TestCommentsAndEmptyChunksAreIgnored(t *testing.T) {
	reply, _, err := completeQuestion(t, func(stream *provider.Stream) {
		for range 1000 {
			stream.SendLine(": keep-alive")
		}
		stream.SendLine(`data: {"choices":[]}`)
		stream.SendLine(`data:{"choices":[{"delta":{"content":null}}],"error":null}`)
		provider.Deltas("Because.")(stream)
	})

	require.NoError(t, err)
	require.Equal(t, "Because.", reply)
}

func TestReasoningFieldsAreNotPartOfTheReply(t *testing.T) {
	reply, _, err := completeQuestion(t, func(stream *provider.Stream) {
		stream.SendField("reasoning", "Hmm.")
		stream.SendField("reasoning_content", "Well.")
		provider.Deltas("Because.")(stream)
	})

	require.NoError(t, err)
	require.Equal(t, "Because.", reply)
}

func TestAReplyIsCompleteWithoutDoneEvenIfTheResponseStaysOpen(t *testing.T) {
	reply, _, err := completeQuestion(t, func(stream *provider.Stream) {
		stream.SendContent("Because.")
		stream.SendFinishReason("stop")
		stream.WaitForClose()
	})

	require.NoError(t, err)
	require.Equal(t, "Because.", reply)
}

func TestAStreamThatBreaksAfterTextFailsWithoutARetry(t *testing.T) {
	for expected, lastLine := range map[string]string{
		"without finish_reason":  "data: [DONE]",
		"out of memory":          `data: {"error":{"message":"out of memory"}}`,
		"slot was lost":          `data: {"id":"1","error":"slot was lost"}`,
		"decode stream event":    `data: {"choices":[{"del`,
		"finish_reason is abort": `data: {"choices":[{"delta":{},"finish_reason":"abort"}]}`,
	} {
		reply, requestCount, err := completeQuestion(t, func(stream *provider.Stream) {
			stream.SendContent("Beca")
			stream.SendLine(lastLine)
		})

		require.ErrorContains(t, err, expected)
		require.Equal(t, "Beca", reply)
		require.Equal(t, 1, requestCount)
	}
}

func TestAReplyThatReachesMaxTokensIsReportedAsTruncated(t *testing.T) {
	_, _, err := completeQuestion(t, func(stream *provider.Stream) {
		stream.SendField("reasoning", "Hmm, hmm")
		stream.SendFinishReason("length")
	})

	require.ErrorIs(t, err, panel.ErrReplyTruncated)
}

func TestABusyServerIsAskedAgain(t *testing.T) {
	reply, _, err := completeQuestion(t,
		provider.Status(http.StatusServiceUnavailable, "no slot"), provider.Status(http.StatusTooManyRequests, "busy"), provider.Deltas("Because."))

	require.NoError(t, err)
	require.Equal(t, "Because.", reply)
}

func TestRetriesEndAfterThreeAttempts(t *testing.T) {
	_, requestCount, err := completeQuestion(t, slices.Repeat([]provider.Reply{provider.Status(http.StatusTooManyRequests, "quota")}, 9)...)

	require.ErrorIs(t, err, panel.ErrModelUnavailable)
	require.ErrorContains(t, err, "status 429: quota")
	require.Equal(t, 3, requestCount)
}

func TestARefusedKeyIsNotRetried(t *testing.T) {
	_, requestCount, err := completeQuestion(t, provider.Status(http.StatusUnauthorized, "bad key"))

	require.ErrorIs(t, err, panel.ErrModelUnavailable)
	require.Equal(t, 1, requestCount)
}

func TestAnErrorHoldsNeitherTheKeyNorALongEcho(t *testing.T) {
	_, _, err := completeQuestion(t, provider.Status(http.StatusUnauthorized, "secret-key "+strings.Repeat("echo ", 500)))

	require.NotContains(t, err.Error(), "secret-key")
	require.Less(t, len(err.Error()), 300)
}

func TestCommentsDoNotPostponeTheFirstTokenTimeout(t *testing.T) {
	options := newModelOptions()
	options.Timing.FirstTokenTimeout = shortTimeout
	server, model := startModel(t, provider.Options{}, options)
	require.NoError(t, model.WaitUntilReady(t.Context()))
	server.EnqueueReplies(slices.Repeat([]provider.Reply{func(stream *provider.Stream) {
		stream.SendLine(": keep-alive")
		stream.WaitForClose()
	}}, 3)...)

	_, err := panel.CollectReply(t.Context(), model, question)

	require.ErrorIs(t, err, panel.ErrModelUnavailable)
	require.ErrorContains(t, err, "timed out")
}

func TestAStalledStreamTimesOut(t *testing.T) {
	options := newModelOptions()
	options.Timing.StallTimeout = shortTimeout
	server, model := startModel(t, provider.Options{}, options)
	server.EnqueueReplies(func(stream *provider.Stream) {
		stream.SendContent("Beca")
		stream.WaitForClose()
	})

	_, err := panel.CollectReply(t.Context(), model, question)

	require.ErrorContains(t, err, "timed out")
}

func TestCancellingClosesTheUpstreamRequest(t *testing.T) {
	server, model := startModel(t, provider.Options{}, newModelOptions())
	closed := make(chan struct{})
	server.EnqueueReplies(func(stream *provider.Stream) {
		stream.SendContent("Beca")
		stream.WaitForClose()
		close(closed)
	})
	ctx, cancel := context.WithCancel(t.Context())

	err := model.StreamCompletion(ctx, question, func(string) error {
		cancel()
		return nil
	})

	require.Equal(t, context.Canceled, err)
	<-closed
}
