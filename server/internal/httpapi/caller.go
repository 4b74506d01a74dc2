package httpapi

import (
	"context"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"

	"quintet/server/internal/apperror"
	"quintet/server/internal/auth"
)

// MaxUserRequestsPerMinute applies on each instance. A fast talker's huddle makes about 150.
const MaxUserRequestsPerMinute = 3000

const glassesSecurityScheme = "glassesToken"

type (
	sessionKey struct{}
	clientKey  struct{}
)

// getSession returns the caller of a route that requires a token.
func getSession(ctx context.Context) auth.Session {
	session, _ := ctx.Value(sessionKey{}).(auth.Session)
	return session
}

// getClientAddress returns the caller of a route that requires no token.
func getClientAddress(ctx context.Context) netip.Addr {
	address, _ := ctx.Value(clientKey{}).(netip.Addr)
	return address
}

// callerIdentifier enforces each route's OpenAPI security requirement and the per-user rate limit.
type callerIdentifier struct {
	auth         *auth.Service
	userRequests limiter.Store
}

func (i callerIdentifier) identifyCaller(c *gin.Context, route *routers.Route) error {
	ctx := c.Request.Context()
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	if len(requirements) == 0 {
		address, _ := netip.ParseAddr(c.ClientIP())
		c.Request = c.Request.WithContext(context.WithValue(ctx, clientKey{}, address))
		return nil
	}

	authenticate := i.auth.Authenticate
	if _, ok := requirements[0][glassesSecurityScheme]; ok {
		authenticate = i.auth.AuthenticateGlasses
	}
	session, err := authenticate(ctx, getBearerToken(c))
	if err != nil {
		return err
	}
	c.Request = c.Request.WithContext(context.WithValue(ctx, sessionKey{}, session))

	_, _, _, isAllowed, err := i.userRequests.Take(ctx, session.UserID.String())
	if err == nil && !isAllowed {
		return apperror.New(apperror.RateLimited, "requests are limited to %d a minute", MaxUserRequestsPerMinute)
	}
	return err
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
