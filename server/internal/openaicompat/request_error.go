package openaicompat

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/sashabaranov/go-openai"
)

// maxErrorMessageLength keeps a server that echoes the request from putting the transcript into the log.
const maxErrorMessageLength = 200

// requestError is one failed request.
type requestError struct {
	// statusCode is zero if the request got no response, or failed in mid-stream.
	statusCode int
	message    string
}

// newRequestError removes secrets, such as the API key, from a message that quotes them.
func newRequestError(err error, secrets ...string) *requestError {
	failure := &requestError{message: err.Error()}
	if response, isResponse := errors.AsType[*openai.RequestError](err); isResponse {
		failure = &requestError{statusCode: response.HTTPStatusCode, message: string(response.Body)}
	} else if response, isResponse := errors.AsType[*openai.APIError](err); isResponse {
		failure = &requestError{statusCode: response.HTTPStatusCode, message: response.Message}
	}
	for _, secret := range secrets {
		if secret != "" {
			failure.message = strings.ReplaceAll(failure.message, secret, "[redacted]")
		}
	}
	return failure
}

func (e *requestError) Error() string {
	if e.statusCode == 0 {
		return fmt.Sprintf("%.*s", maxErrorMessageLength, e.message)
	}
	return fmt.Sprintf("status %d: %.*s", e.statusCode, maxErrorMessageLength, strings.TrimSpace(e.message))
}

// isTemporary includes 429 and 503, with which servers say that they are busy.
func (e *requestError) isTemporary() bool {
	return e.statusCode == 0 || e.statusCode == http.StatusRequestTimeout ||
		e.statusCode == http.StatusTooManyRequests || e.statusCode >= http.StatusInternalServerError
}

// isRejection reports whether the server refused this prompt. llama.cpp refuses an image with 500.
func (e *requestError) isRejection(hasImages bool) bool {
	switch e.statusCode {
	case http.StatusBadRequest, http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity:
		return true
	case http.StatusInternalServerError, http.StatusNotImplemented:
		return hasImages
	default:
		return false
	}
}

// isLoading recognises llama.cpp's answer while it reads the model.
func (e *requestError) isLoading() bool {
	return e.statusCode == http.StatusServiceUnavailable && strings.Contains(strings.ToLower(e.message), "loading")
}

// GetStatusCode returns the HTTP status in the error of any adapter of this package, or zero.
func GetStatusCode(err error) int {
	if failure, isFailure := errors.AsType[*requestError](err); isFailure {
		return failure.statusCode
	}
	return 0
}
