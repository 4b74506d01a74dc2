package httpapi

import (
	"context"

	"quintet/server/api"
	"quintet/server/internal/account"
)

func (h *Handlers) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := account.Get(ctx, h.Pool, getSession(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetUser200JSONResponse{UserResultJSONResponse: api.UserResultJSONResponse(formatUser(user))}, nil
}

func (h *Handlers) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	update := account.UserUpdate{DisplayName: request.Body.DisplayName, Settings: account.SettingsUpdate(getOrZero(request.Body.Settings))}
	user, err := account.Update(ctx, h.Pool, getSession(ctx).UserID, update)
	if err != nil {
		return nil, err
	}
	return api.UpdateUser200JSONResponse{UserResultJSONResponse: api.UserResultJSONResponse(formatUser(user))}, nil
}

func (h *Handlers) DeleteUser(ctx context.Context, _ api.DeleteUserRequestObject) (api.DeleteUserResponseObject, error) {
	return api.DeleteUser204Response{}, h.Live.DeleteAccount(ctx, getSession(ctx).UserID)
}

func formatUser(user account.User) api.User {
	result := api.User{
		AuthSubject:   user.AuthSubject,
		CreatedAt:     user.CreatedAt,
		CreditBalance: user.CreditBalance,
		ID:            user.ID,
		Settings:      api.Settings(user.Settings),
	}
	if user.DisplayName != "" {
		result.DisplayName = &user.DisplayName
	}
	return result
}
