// Package servicecheck tries the external services and explains their failures to an operator.
package servicecheck

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"quintet/server/internal/openaicompat"
)

// checkTimeout covers loading a model.
const checkTimeout = 5 * time.Minute

// Check tries one service.
type Check struct {
	Name string
	// Run returns what it found out about a service that works.
	Run func(ctx context.Context) (finding string, err error)
}

// Run prints one line for each check, and returns an error that names the failed ones.
func Run(ctx context.Context, output io.Writer, checks ...Check) error {
	var failedNames []string
	for _, check := range checks {
		checkCtx, cancel := context.WithTimeout(ctx, checkTimeout)
		finding, err := check.Run(checkCtx)
		cancel()

		status := "ok"
		if absence, isAbsent := errors.AsType[absentError](err); isAbsent {
			status, finding = "off", string(absence)
		} else if err != nil {
			status, finding = "FAILED", err.Error()
			failedNames = append(failedNames, check.Name)
		}
		fmt.Fprintf(output, "%-8s%-14s%s\n", status, check.Name, finding)
	}
	if len(failedNames) > 0 {
		return fmt.Errorf("not working: %s", strings.Join(failedNames, ", "))
	}
	return nil
}

// absentError means that a service is not configured, which is no failure.
type absentError string

func (e absentError) Error() string { return string(e) }

// NewAbsentError is the result of a check whose service is not configured.
func NewAbsentError(variableName string) error { return absentError(variableName + " is not set") }

// explainFailure adds the setting to look at. prefix starts the names of the service's variables.
func explainFailure(prefix string, err error) error {
	hint := ""
	switch status := openaicompat.GetStatusCode(err); {
	case status == 0:
		hint = "Is the server running at " + prefix + "_URL?"
	case status == http.StatusUnauthorized, status == http.StatusForbidden:
		hint = "Check " + prefix + "_API_KEY."
	case status == http.StatusNotFound:
		hint = "Check " + prefix + "_ID, and that " + prefix + "_URL ends in /v1."
	case status == http.StatusTooManyRequests, status == http.StatusServiceUnavailable:
		hint = "The server is busy or out of quota."
	case status >= http.StatusInternalServerError:
		hint = "See that server's log."
	default:
		hint = "The server refused the request: check the " + prefix + "_ variables."
	}
	return fmt.Errorf("%w. %s", err, hint)
}
