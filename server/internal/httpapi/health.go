package httpapi

import (
	"context"
	"time"

	"quintet/server/api"
	"quintet/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if h.IsDraining.Load() {
		return nil, apperror.New(apperror.Unavailable, "instance is draining")
	}
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, apperror.Wrap(err, apperror.Unavailable, "database is unavailable")
	}
	return api.GetReadiness204Response{}, nil
}

func (h *Handlers) GetCapabilities(ctx context.Context, _ api.GetCapabilitiesRequestObject) (api.GetCapabilitiesResponseObject, error) {
	return api.GetCapabilities200JSONResponse{
		Purchases:     h.HasPaymentVerifier,
		Transcription: h.Transcription.IsAvailable(),
		Vision:        h.Panel.SupportsVision(ctx),
		Voice:         h.Voices.IsAvailable(),
	}, nil
}
