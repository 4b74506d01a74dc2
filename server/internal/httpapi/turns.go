package httpapi

import (
	"context"

	"quintet/server/api"
	"quintet/server/internal/apimap"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
)

// ListTurns implements GET /huddles/{huddleId}/turns.
func (h *Handlers) ListTurns(ctx context.Context, request api.ListTurnsRequestObject) (api.ListTurnsResponseObject, error) {
	found, err := h.Live.ListTurns(ctx, huddle.TurnQuery{
		UserID:       getSession(ctx).UserID,
		HuddleID:     request.HuddleID,
		Cursor:       getOrZero(request.Params.Cursor),
		IsDescending: getOrZero(request.Params.Order) == api.SortOrderDesc,
	})
	return api.ListTurns200JSONResponse{Turns: mapItems(found.Items, apimap.FormatTurn), NextCursor: found.NextCursor}, err
}

// CreateTurn implements POST /huddles/{huddleId}/turns.
func (h *Handlers) CreateTurn(ctx context.Context, request api.CreateTurnRequestObject) (api.CreateTurnResponseObject, error) {
	body := request.Body
	turn, err := h.Live.CreateTurn(ctx, getHuddleRef(ctx, request.HuddleID), live.TurnCreation{
		ID:             body.ID,
		Epoch:          body.Epoch,
		Text:           body.Text,
		Source:         string(body.Source),
		AskedAdvisorID: (*huddle.Speaker)(body.AdvisorID),
		Position:       apimap.ParsePosition(body.PlaybackPosition),
	})
	return api.CreateTurn200JSONResponse(apimap.FormatTurn(turn)), err
}

// CreateRound implements POST /huddles/{huddleId}/rounds.
func (h *Handlers) CreateRound(ctx context.Context, request api.CreateRoundRequestObject) (api.CreateRoundResponseObject, error) {
	body := request.Body
	round, err := h.Live.CreateRound(ctx, getHuddleRef(ctx, request.HuddleID), live.RoundCreation{
		ID:       body.ID,
		Epoch:    body.Epoch,
		IsSkip:   body.Reason == api.RoundCreationReasonSkip,
		Position: apimap.ParsePosition(body.PlaybackPosition),
	})
	return api.CreateRound200JSONResponse{ID: round.ID, HasReplies: round.HasReplies}, err
}
