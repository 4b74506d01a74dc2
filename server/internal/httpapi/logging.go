package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"quintet/server/internal/metrics"
)

// getRouteName returns the method and the route pattern, which hold nothing that the client chose.
func getRouteName(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unknown"
	}
	return c.Request.Method + " " + c.FullPath()
}

// logRequests logs the cause of a server error only: a client error may quote the user's input.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		route, status, duration := getRouteName(c), c.Writer.Status(), time.Since(startedAt)
		metrics.ObserveRequest(route, status, duration)

		level := slog.LevelInfo
		attributes := []any{"route", route, "status", status, "durationMs", duration.Milliseconds()}
		if userID := getSession(c).UserID; userID != uuid.Nil {
			attributes = append(attributes, "userId", userID)
		}
		if failure := c.Errors.Last(); failure != nil {
			code, _ := classifyError(failure.Err)
			attributes = append(attributes, "code", code)
			if status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, "error", failure.Error())
			}
		}
		logger.Log(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics gives Gin no writer, because its own report dumps the request.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}
