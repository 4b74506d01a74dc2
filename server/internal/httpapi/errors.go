package httpapi

import (
	"errors"
	"net/http"
	"syscall"

	"github.com/gin-gonic/gin"

	"quintet/server/api"
	"quintet/server/internal/apperror"
	"quintet/server/internal/postgres"
)

// statusClientClosedRequest is nginx's status for a request whose client has disconnected.
const statusClientClosedRequest = 499

// A wrong code is not 401 and a rejected payment is not 402: clients sign out or pause on those.
var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:       http.StatusBadRequest,
	apperror.InvalidEmail:         http.StatusBadRequest,
	apperror.InvalidCode:          http.StatusBadRequest,
	apperror.PaymentRejected:      http.StatusBadRequest,
	apperror.Unauthorized:         http.StatusUnauthorized,
	apperror.OutOfCredits:         http.StatusPaymentRequired,
	apperror.NotFound:             http.StatusNotFound,
	apperror.IDConflict:           http.StatusConflict,
	apperror.StaleEpoch:           http.StatusConflict,
	apperror.HuddleNotActive:      http.StatusConflict,
	apperror.LateAudioLimit:       http.StatusConflict,
	apperror.PurchasesUnavailable: http.StatusConflict,
	apperror.GlassesNotLinked:     http.StatusConflict,
	apperror.AttachmentLimit:      http.StatusConflict,
	apperror.BodyTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.FileTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.UnsupportedAudio:     http.StatusUnsupportedMediaType,
	apperror.UnsupportedFileType:  http.StatusUnsupportedMediaType,
	apperror.FileTooComplex:       http.StatusUnprocessableEntity,
	apperror.PasswordRequired:     http.StatusUnprocessableEntity,
	apperror.DamagedFile:          http.StatusUnprocessableEntity,
	apperror.EmptyFile:            http.StatusUnprocessableEntity,
	apperror.UnsupportedEncoding:  http.StatusUnprocessableEntity,
	apperror.RateLimited:          http.StatusTooManyRequests,
	apperror.Internal:             http.StatusInternalServerError,
	apperror.SpeechUnavailable:    http.StatusServiceUnavailable,
	apperror.Unavailable:          http.StatusServiceUnavailable,
	apperror.StorageFull:          http.StatusInsufficientStorage,
}

// classifyError returns what the client may know about err.
func classifyError(err error) (code apperror.Code, message string) {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.BodyTooLarge, "request body exceeds the limit of this route"
	}
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded.Code, coded.Message
	}
	switch state := postgres.GetState(err); {
	case errors.Is(err, syscall.ENOSPC), errors.Is(err, syscall.EDQUOT), errors.Is(err, syscall.EFBIG), state == postgres.DiskFull:
		return apperror.StorageFull, "server storage is full"
	case state == postgres.ForeignKeyViolation:
		return apperror.NotFound, "resource was deleted during the request"
	case postgres.IsUnavailable(err):
		return apperror.Unavailable, "database is unavailable"
	default:
		return apperror.Internal, "internal error"
	}
}

// abortWithError responds with an Error, and keeps err for the request log.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	switch {
	case c.Writer.Written():
		c.Abort()
	case c.Request.Context().Err() != nil:
		c.AbortWithStatus(statusClientClosedRequest)
	default:
		code, message := classifyError(err)
		// A response that failed before its first byte may have set these for another body.
		c.Writer.Header().Del("Content-Type")
		c.Writer.Header().Del("Content-Length")
		c.AbortWithStatusJSON(statusByCode[code], api.Error{Code: api.ErrorCode(code), Message: message})
	}
}

func abortWithInvalidRequest(c *gin.Context, cause error) {
	abortWithError(c, apperror.Wrap(cause, apperror.InvalidRequest, "request has a malformed parameter or body"))
}
