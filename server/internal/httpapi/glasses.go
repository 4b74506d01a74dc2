package httpapi

import (
	"context"
	"embed"
	"net/http"
	"path"

	"github.com/gin-gonic/gin"

	"quintet/server/api"
	"quintet/server/internal/account"
	"quintet/server/internal/apperror"
	"quintet/server/internal/auth"
	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
)

//go:embed glassespage
var glassesPageFiles embed.FS

func registerGlassesPage(router gin.IRouter) {
	router.GET("/glasses", func(c *gin.Context) { serveGlassesFile(c, "index.html") })
	router.GET("/glasses/assets/:name", func(c *gin.Context) { serveGlassesFile(c, c.Param("name")) })
}

func serveGlassesFile(c *gin.Context, name string) {
	name = path.Join("glassespage", name)
	if !isRegularFile(glassesPageFiles, name) {
		abortWithUnknownRoute(c)
		return
	}
	c.Header("Content-Security-Policy", glassesPolicy)
	http.ServeFileFS(c.Writer, c.Request, glassesPageFiles, name)
}

func (h *Handlers) CreateGlassesCode(ctx context.Context, _ api.CreateGlassesCodeRequestObject) (api.CreateGlassesCodeResponseObject, error) {
	code, err := h.Auth.CreateGlassesCode(ctx, getSession(ctx).UserID)
	return api.CreateGlassesCode200JSONResponse{Code: code, ExpiresInSeconds: int(auth.GlassesCodeLifetime.Seconds())}, err
}

func (h *Handlers) LinkGlasses(ctx context.Context, request api.LinkGlassesRequestObject) (api.LinkGlassesResponseObject, error) {
	token, err := h.Auth.LinkGlasses(ctx, request.Body.Code, getClientAddress(ctx))
	return api.LinkGlasses200JSONResponse{Token: token}, err
}

func (h *Handlers) GetGlassesStatus(ctx context.Context, _ api.GetGlassesStatusRequestObject) (api.GetGlassesStatusResponseObject, error) {
	user, err := account.Get(ctx, h.Pool, getSession(ctx).UserID)
	if err != nil {
		return nil, err
	}
	status := api.GetGlassesStatus200JSONResponse{CreditBalance: user.CreditBalance}
	recent, err := huddle.GetMostRecent(ctx, h.Pool, user.ID)
	if apperror.GetCode(err) == apperror.NotFound {
		return status, nil
	}
	if err != nil {
		return nil, err
	}
	status.Huddle = &api.GlassesHuddle{
		SecondsUsed: recent.GetSecondsUsed(h.Clock.Now()), Status: api.HuddleStatus(recent.Status), Title: recent.Title,
	}
	if advisor, ok := panel.GetAdvisor(recent.CurrentSpeaker); ok && recent.Status == huddle.Active {
		status.Huddle.AdvisorID, status.Huddle.AdvisorName = new(api.AdvisorID(advisor.ID)), &advisor.Name
	}
	return status, nil
}
