package openaicompat_test

import (
	"context"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/panel"
	"quintet/server/test/provider"
)

func TestAColdModelGetsLongerThanTheFirstTokenTimeout(t *testing.T) {
	options := newModelOptions()
	options.Timing.FirstTokenTimeout = shortTimeout
	server, model := startModel(t, provider.Options{FirstTokenDelay: 3 * shortTimeout}, options)

	_, err := panel.CollectReply(t.Context(), model, question)

	require.NoError(t, err)
	require.Len(t, server.GetChatRequests(), 1)
}

func TestAJobGetsLongerThanTheFirstTokenTimeout(t *testing.T) {
	options := newModelOptions()
	options.Timing.FirstTokenTimeout = shortTimeout
	_, model := startModel(t, provider.Options{FirstTokenDelay: 3 * shortTimeout}, options)
	require.NoError(t, model.WaitUntilReady(t.Context()))

	_, err := panel.CollectReply(t.Context(), model, panel.Prompt{User: "Sum it up."})

	require.NoError(t, err)
}

func TestWarmingContinuesWhileTheServerSaysThatItIsLoading(t *testing.T) {
	server, model := startModel(t, provider.Options{}, newModelOptions())
	server.EnqueueReplies(slices.Repeat([]provider.Reply{provider.Status(http.StatusServiceUnavailable, "Loading model")}, 10)...)

	require.NoError(t, model.WaitUntilReady(t.Context()))
	require.Len(t, server.GetChatRequests(), 11)
}

func TestAModelThatNeverLoadsIsUnavailable(t *testing.T) {
	options := newModelOptions()
	options.Timing.LoadTimeout = shortTimeout
	_, model := startModel(t, provider.Options{FirstTokenDelay: longTimeout}, options)

	require.ErrorIs(t, model.WaitUntilReady(t.Context()), panel.ErrModelUnavailable)
}

func TestAWarmModelIsNotAskedAgain(t *testing.T) {
	server, model := startModel(t, provider.Options{}, newModelOptions())
	require.NoError(t, model.WaitUntilReady(t.Context()))

	require.NoError(t, model.WaitUntilReady(t.Context()))

	require.Len(t, server.GetChatRequests(), 1)
}

func TestAnIdleModelIsWarmedAgain(t *testing.T) {
	options := newModelOptions()
	options.Timing.IdleTimeout = 0
	server, model := startModel(t, provider.Options{}, options)

	require.NoError(t, model.WaitUntilReady(t.Context()))
	require.NoError(t, model.WaitUntilReady(t.Context()))

	require.Len(t, server.GetChatRequests(), 2)
}

func TestACallerThatLeavesDoesNotAbandonTheLoad(t *testing.T) {
	server, model := startModel(t, provider.Options{}, newModelOptions())
	ctx, cancel := context.WithCancel(t.Context())
	loaded := make(chan struct{})
	server.EnqueueReplies(func(stream *provider.Stream) {
		cancel()
		<-loaded
		provider.Deltas("OK")(stream)
	})

	require.ErrorIs(t, model.WaitUntilReady(ctx), context.Canceled)
	close(loaded)

	require.NoError(t, model.WaitUntilReady(t.Context()))
	require.Len(t, server.GetChatRequests(), 1)
}

func TestTheVisionProbeRunsOnceAndTellsWhetherImagesAreAccepted(t *testing.T) {
	for _, expected := range []bool{true, false} {
		server, model := startModel(t, provider.Options{HasVision: expected}, newModelOptions())

		hasVision, err := model.ProbeVision(t.Context())

		require.NoError(t, err)
		require.Equal(t, expected, hasVision)
		require.Equal(t, expected, model.SupportsVision(t.Context()))
		require.Len(t, server.GetChatRequests(), 2, "a warm-up and a probe")
	}
}

func TestAServerThatIgnoresTheImageHasNoVision(t *testing.T) {
	server, model := startModel(t, provider.Options{HasVision: true}, newModelOptions())
	server.EnqueueReplies(provider.Deltas("OK"), provider.Deltas("I see no image."))

	hasVision, err := model.ProbeVision(t.Context())

	require.NoError(t, err)
	require.False(t, hasVision)
}

func TestAnOutageDuringTheVisionProbeIsNotRemembered(t *testing.T) {
	server, model := startModel(t, provider.Options{HasVision: true}, newModelOptions())
	server.SetControls(provider.Controls{ChatStatus: http.StatusInternalServerError})
	_, err := model.ProbeVision(t.Context())
	require.ErrorIs(t, err, panel.ErrModelUnavailable)
	server.SetControls(provider.Controls{})

	hasVision, err := model.ProbeVision(t.Context())

	require.NoError(t, err)
	require.True(t, hasVision)
}

func TestTheVisionSettingReplacesTheProbe(t *testing.T) {
	options := newModelOptions()
	options.Vision = new(true)
	server, model := startModel(t, provider.Options{}, options)

	require.True(t, model.SupportsVision(t.Context()))
	require.Empty(t, server.GetChatRequests())
}
