package app

import (
	"net/http"

	"quintet/server/internal/auth"
	"quintet/server/internal/credit"
	"quintet/server/internal/live"
	"quintet/server/internal/panel"
)

func wireCredits(_ *core, _ credit.PaymentVerifier) *credit.Service {
	return &credit.Service{}
}

// wireLive also returns the handler for /socket.io/.
func wireLive(_ *core, _ *panel.Service, _ auth.Authenticator) (*live.Service, http.Handler) {
	return &live.Service{}, http.NotFoundHandler()
}
