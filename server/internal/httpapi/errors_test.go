package httpapi

import (
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/apperror"
)

func TestEveryErrorCodeOfTheDocumentHasAStatus(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	codes := document.Components.Schemas["ErrorCode"].Value.Enum

	assert.Len(t, statusByCode, len(codes))
	for _, code := range codes {
		assert.Contains(t, statusByCode, apperror.Code(code.(string)))
	}
}

func TestClassifyErrorFindsTheCauseAndHidesItsText(t *testing.T) {
	const detail = "private detail"
	for _, test := range []struct {
		cause        error
		expectedCode apperror.Code
	}{
		{&fs.PathError{Op: "write", Path: detail, Err: syscall.ENOSPC}, apperror.StorageFull},
		{&pgconn.PgError{Code: "57P01", Message: detail}, apperror.Unavailable},
		{&pgconn.PgError{Code: "23503", Message: detail}, apperror.NotFound},
		{&pgconn.PgError{Code: "42601", Message: detail}, apperror.Internal},
		{apperror.Wrap(&http.MaxBytesError{}, apperror.InvalidRequest, "malformed"), apperror.BodyTooLarge},
		{apperror.Wrap(errors.New(detail), apperror.SpeechUnavailable, "failed"), apperror.SpeechUnavailable},
	} {
		code, message := classifyError(fmt.Errorf("%s: %w", detail, test.cause))

		assert.Equal(t, test.expectedCode, code, test.cause)
		assert.NotContains(t, message, detail)
	}
}
