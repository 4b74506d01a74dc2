package httpapi

import (
	"context"

	"quintet/server/api"
	"quintet/server/internal/auth"
)

func (h *Handlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.Auth.RequestSignInCode(ctx, request.Body.Email, getClientAddress(ctx))
}

func (h *Handlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	device := auth.Device{Kind: string(request.Body.DeviceKind), Name: getOrZero(request.Body.DeviceName)}
	token, user, err := h.Auth.SignIn(ctx, auth.SignInRequest{
		Email: request.Body.Email, Code: request.Body.Code, Device: device, Client: getClientAddress(ctx),
	})
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: token, User: formatUser(user)}, nil
}

func (h *Handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	session := getSession(ctx)
	return api.SignOut204Response{}, h.Auth.RevokeDeviceSession(ctx, session.UserID, session.ID)
}

func (h *Handlers) ListDeviceSessions(ctx context.Context, _ api.ListDeviceSessionsRequestObject) (api.ListDeviceSessionsResponseObject, error) {
	caller := getSession(ctx)
	sessions, err := h.Auth.ListDeviceSessions(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	devices := mapItems(sessions, func(session auth.DeviceSession) api.DeviceSession {
		return api.DeviceSession{
			ID:         session.ID,
			IsCurrent:  session.ID == caller.ID,
			Kind:       api.DeviceKind(session.Kind),
			LastSeenAt: session.LastSeenAt,
			Name:       session.Name,
		}
	})
	return api.ListDeviceSessions200JSONResponse{Devices: devices}, nil
}

func (h *Handlers) RevokeDeviceSession(ctx context.Context, request api.RevokeDeviceSessionRequestObject) (api.RevokeDeviceSessionResponseObject, error) {
	return api.RevokeDeviceSession204Response{}, h.Auth.RevokeDeviceSession(ctx, getSession(ctx).UserID, request.DeviceSessionID)
}
