package standin

import (
	"encoding/json"
	"net/http"

	"quintet/server/api"
)

// Status tells the app's dev entry which stand-ins to label.
type Status struct {
	IsMailPrinted   bool `json:"isMailPrinted"`
	IsPanelScripted bool `json:"isPanelScripted"`
}

// RegisterRoutes adds GET /dev/stand-ins and GET /dev/sign-in-code?email=.
func RegisterRoutes(mux *http.ServeMux, status Status, mailer *Mailer) {
	mux.HandleFunc("GET /dev/stand-ins", func(w http.ResponseWriter, _ *http.Request) {
		WriteJSON(w, http.StatusOK, status)
	})
	mux.HandleFunc("GET /dev/sign-in-code", func(w http.ResponseWriter, r *http.Request) {
		code := mailer.GetCode(r.URL.Query().Get("email"))
		if code == "" {
			WriteJSON(w, http.StatusNotFound, api.Error{Code: api.ErrorCodeNotFound, Message: "no code was printed for email"})
			return
		}
		WriteJSON(w, http.StatusOK, map[string]string{"code": code})
	})
}

// WriteJSON sends body as an uncached JSON response.
func WriteJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
