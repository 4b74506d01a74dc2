package openaicompat

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"strings"
	"time"

	"quintet/server/internal/attachment"
	"quintet/server/internal/panel"
)

const (
	// visionWaitTimeout is how long SupportsVision waits for a probe, which then goes on without it.
	visionWaitTimeout = 2 * time.Second
	probeImageSize    = 64
	// probeReplyTokens leaves room for reasoning before the answer.
	probeReplyTokens = 256
)

func (m *PanelModel) isLoaded() bool {
	lastTokenAt := m.lastTokenAt.Load()
	return lastTokenAt != nil && time.Since(*lastTokenAt) < m.options.Timing.IdleTimeout
}

// WaitUntilReady implements panel.PanelModel. A failure wraps panel.ErrModelUnavailable.
func (m *PanelModel) WaitUntilReady(ctx context.Context) error {
	if m.isLoaded() {
		return nil
	}
	return m.shareProbe(ctx, "load", m.loadModel)
}

// shareProbe runs probe once for all concurrent callers. A caller that gives up does not cancel it,
// because Ollama abandons a load when its request closes.
func (m *PanelModel) shareProbe(ctx context.Context, name string, probe func(context.Context) error) error {
	results := m.probes.DoChan(name, func() (any, error) {
		probeCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), m.options.Timing.LoadTimeout)
		defer cancel()
		return nil, probe(probeCtx)
	})
	select {
	case result := <-results:
		return result.Err
	case <-ctx.Done():
		return ctx.Err()
	}
}

// loadModel asks for one token, and asks again for as long as the server says that it is loading.
func (m *PanelModel) loadModel(ctx context.Context) error {
	for {
		_, err := panel.CollectReply(ctx, m, panel.Prompt{User: "Say OK.", MaxTokens: 1})
		if failure, isFailure := errors.AsType[*requestError](err); isFailure && failure.isLoading() {
			continue
		}
		switch {
		case err == nil, errors.Is(err, panel.ErrReplyTruncated):
			return nil
		case errors.Is(err, panel.ErrModelUnavailable):
			return err
		case ctx.Err() != nil:
			return fmt.Errorf("%w: not loaded after %s", panel.ErrModelUnavailable, m.options.Timing.LoadTimeout)
		default:
			return fmt.Errorf("%w: %w", panel.ErrModelUnavailable, err)
		}
	}
}

// SupportsVision implements panel.PanelModel. It is false until a probe has had a definite result.
func (m *PanelModel) SupportsVision(ctx context.Context) bool {
	if hasVision := m.hasVision.Load(); hasVision != nil {
		return *hasVision
	}
	waitCtx, cancel := context.WithTimeout(ctx, visionWaitTimeout)
	defer cancel()
	hasVision, _ := m.ProbeVision(waitCtx)
	return hasVision
}

// ProbeVision is SupportsVision without the limit on waiting.
func (m *PanelModel) ProbeVision(ctx context.Context) (bool, error) {
	if m.hasVision.Load() == nil {
		if err := m.shareProbe(ctx, "vision", m.askForImageColor); err != nil {
			return false, err
		}
	}
	return *m.hasVision.Load(), nil
}

// askForImageColor checks the answer, because some servers drop an image without an error.
func (m *PanelModel) askForImageColor(ctx context.Context) error {
	// A rejection says something about images only if a request without one works.
	if err := m.WaitUntilReady(ctx); err != nil {
		return err
	}
	yellow := color.Palette{color.RGBA{R: 255, G: 255, A: 255}}
	var picture bytes.Buffer
	if err := png.Encode(&picture, image.NewPaletted(image.Rect(0, 0, probeImageSize, probeImageSize), yellow)); err != nil {
		return fmt.Errorf("encode probe image: %w", err)
	}

	reply, err := panel.CollectReply(ctx, m, panel.Prompt{
		User:      "What colour is this image? Answer with one English word.",
		Images:    []attachment.Image{{MIMEType: "image/png", Data: picture.Bytes()}},
		MaxTokens: probeReplyTokens,
	})
	if err != nil && !errors.Is(err, panel.ErrPromptRejected) && !errors.Is(err, panel.ErrReplyTruncated) {
		return err
	}
	m.hasVision.Store(new(strings.Contains(strings.ToLower(reply), "yellow")))
	return nil
}
