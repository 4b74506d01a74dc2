package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"os"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/sethvargo/go-limiter"

	"quintet/server/api"
	"quintet/server/internal/apperror"
)

// RouterOptions configures NewRouter.
type RouterOptions struct {
	Logger *slog.Logger
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string
	// UserRequests counts requests by user id.
	UserRequests limiter.Store
	// WebDirectory holds the built web client. If empty, no client is served.
	WebDirectory string
}

const gzipLevel = 7

var compressibleTypes = []string{
	"application/json", "font/ttf", "image/svg+xml", "text/css", "text/html", "text/javascript",
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter serves the API, the glasses page and the web client.
func NewRouter(handlers *Handlers, options RouterOptions) (http.Handler, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(logRequests(options.Logger), recoverPanics(), setSecurityHeaders)
	engine.NoRoute(abortWithUnknownRoute)

	if err := registerAPI(engine, handlers, options.UserRequests); err != nil {
		return nil, err
	}
	registerGlassesPage(engine)
	if options.WebDirectory != "" {
		registerWebClient(engine, os.DirFS(options.WebDirectory))
	}

	// The library's fast zstd level makes the web client about a tenth larger than gzip does.
	compress, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes(compressibleTypes), gzhttp.EnableZstd(false), gzhttp.CompressionLevel(gzipLevel))
	if err != nil {
		return nil, fmt.Errorf("create compression middleware: %w", err)
	}
	return compress(engine), nil
}

func registerAPI(router gin.IRouter, handlers *Handlers, userRequests limiter.Store) error {
	routes, err := loadRoutes()
	if err != nil {
		return err
	}
	callers := callerIdentifier{auth: handlers.Auth, userRequests: userRequests}
	// The caller is identified first, so that no body is read for an invalid token.
	checkedRouter := router.Group("", func(c *gin.Context) {
		route := routes[getRouteName(c)]
		err := callers.identifyCaller(c, route)
		if err == nil {
			err = validateRequest(c, route)
		}
		if err != nil {
			abortWithError(c, err)
		}
	})
	server := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithInvalidRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(checkedRouter, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidRequest(c, err) },
	})
	return nil
}

// copyContext gives handlers a context that may outlive the request. Gin reuses the original.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func abortWithUnknownRoute(c *gin.Context) {
	abortWithError(c, apperror.New(apperror.NotFound, "no route matches the method and path"))
}
