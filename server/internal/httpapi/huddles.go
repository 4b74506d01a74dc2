package httpapi

import (
	"context"

	"github.com/google/uuid"

	"quintet/server/api"
	"quintet/server/internal/apimap"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
)

// ListHuddles implements GET /huddles.
func (h *Handlers) ListHuddles(ctx context.Context, request api.ListHuddlesRequestObject) (api.ListHuddlesResponseObject, error) {
	found, err := h.Live.ListHuddles(ctx, getSession(ctx).UserID, getOrZero(request.Params.Query), getOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	now := h.Clock.Now()
	huddles := mapItems(found.Items, func(item huddle.Huddle) api.Huddle { return apimap.FormatHuddle(item, now) })
	return api.ListHuddles200JSONResponse{Huddles: huddles, NextCursor: found.NextCursor}, nil
}

// CreateHuddle implements POST /huddles.
func (h *Handlers) CreateHuddle(ctx context.Context, request api.CreateHuddleRequestObject) (api.CreateHuddleResponseObject, error) {
	session, body := getSession(ctx), request.Body
	created, err := h.Live.CreateHuddle(ctx, live.Creation{
		Draft:    huddle.Draft{ID: body.ID, Topic: body.Topic, Goal: string(getOrZero(body.Goal))},
		UserID:   session.UserID,
		Client:   live.Client{ID: body.ClientID, DeviceKind: session.DeviceKind},
		IsPaused: getOrZero(body.InitialStatus) == api.HuddleCreationInitialStatusPaused,
	})
	return api.CreateHuddle200JSONResponse{HuddleResultJSONResponse: h.formatHuddle(created)}, err
}

// GetHuddle implements GET /huddles/{huddleId}.
func (h *Handlers) GetHuddle(ctx context.Context, request api.GetHuddleRequestObject) (api.GetHuddleResponseObject, error) {
	found, err := h.Live.GetHuddle(ctx, getHuddleRef(ctx, request.HuddleID))
	return api.GetHuddle200JSONResponse{HuddleResultJSONResponse: h.formatHuddle(found)}, err
}

// RenameHuddle implements PATCH /huddles/{huddleId}.
func (h *Handlers) RenameHuddle(ctx context.Context, request api.RenameHuddleRequestObject) (api.RenameHuddleResponseObject, error) {
	renamed, err := h.Live.RenameHuddle(ctx, getHuddleRef(ctx, request.HuddleID), request.Body.Title)
	return api.RenameHuddle200JSONResponse{HuddleResultJSONResponse: h.formatHuddle(renamed)}, err
}

// DeleteHuddle implements DELETE /huddles/{huddleId}.
func (h *Handlers) DeleteHuddle(ctx context.Context, request api.DeleteHuddleRequestObject) (api.DeleteHuddleResponseObject, error) {
	return api.DeleteHuddle204Response{}, h.Live.DeleteHuddle(ctx, getHuddleRef(ctx, request.HuddleID))
}

// PauseHuddle implements POST /huddles/{huddleId}/pause.
func (h *Handlers) PauseHuddle(ctx context.Context, request api.PauseHuddleRequestObject) (api.PauseHuddleResponseObject, error) {
	body, reason := getOrZero(request.Body), huddle.PausedByUser
	if body.Reason != nil {
		reason = huddle.PauseReason(*body.Reason)
	}
	paused, err := h.Live.PauseHuddle(ctx, getHuddleRef(ctx, request.HuddleID), reason, live.Stop{
		Epoch: body.Epoch, Position: apimap.ParsePosition(body.PlaybackPosition),
	})
	return api.PauseHuddle200JSONResponse{HuddleResultJSONResponse: h.formatHuddle(paused)}, err
}

// ResumeHuddle implements POST /huddles/{huddleId}/resume.
func (h *Handlers) ResumeHuddle(ctx context.Context, request api.ResumeHuddleRequestObject) (api.ResumeHuddleResponseObject, error) {
	resumed, err := h.Live.ResumeHuddle(ctx, getHuddleRef(ctx, request.HuddleID), live.Resumption{
		Client:        live.Client{ID: request.Body.ClientID, DeviceKind: getSession(ctx).DeviceKind},
		ExpectedEpoch: request.Body.ExpectedEpoch,
		Position:      apimap.ParsePosition(request.Body.PlaybackPosition),
	})
	return api.ResumeHuddle200JSONResponse{HuddleResultJSONResponse: h.formatHuddle(resumed)}, err
}

// EndHuddle implements POST /huddles/{huddleId}/end.
func (h *Handlers) EndHuddle(ctx context.Context, request api.EndHuddleRequestObject) (api.EndHuddleResponseObject, error) {
	body := getOrZero(request.Body)
	ended, err := h.Live.EndHuddle(ctx, getHuddleRef(ctx, request.HuddleID), live.Stop{
		Epoch: body.Epoch, Position: apimap.ParsePosition(body.PlaybackPosition),
	})
	return api.EndHuddle200JSONResponse{HuddleResultJSONResponse: h.formatHuddle(ended)}, err
}

func (h *Handlers) formatHuddle(found huddle.Huddle) api.HuddleResultJSONResponse {
	return api.HuddleResultJSONResponse(apimap.FormatHuddle(found, h.Clock.Now()))
}

func getHuddleRef(ctx context.Context, huddleID uuid.UUID) huddle.Ref {
	return huddle.Ref{ID: huddleID, UserID: getSession(ctx).UserID}
}
