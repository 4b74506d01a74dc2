package postgres

import (
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// The SQLSTATE codes that callers act on.
const (
	ForeignKeyViolation = "23503"
	UniqueViolation     = "23505"
	UnknownDatabase     = "3D000"
	DiskFull            = "53100"
)

// Connection exception, transaction rollback, insufficient resources and operator intervention.
var transientStateClasses = []string{"08", "40", "53", "57"}

// GetState returns the SQLSTATE code in err's chain, or "".
func GetState(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}

// IsUnavailable reports whether err means that the database could not serve a valid query.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if state := GetState(err); state != "" {
		return slices.Contains(transientStateClasses, state[:2])
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
