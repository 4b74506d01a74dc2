package testserver

import (
	"bytes"
	"cmp"
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"slices"
	"sync"
	"time"

	"quintet/server/api"
	"quintet/server/dev/standin"
)

// Fault changes how the server treats matching requests.
type Fault struct {
	// Method matches every method if empty.
	Method string `json:"method"`
	// Path is a regular expression. It matches every path if empty.
	Path string `json:"path"`
	// Count limits the number of affected requests. Zero means no limit.
	Count int `json:"count"`

	// DelayMs passes before anything else happens.
	DelayMs int `json:"delayMs"`
	// Status answers with an error. Code defaults to the usual one for 401, 402, 429 and 503.
	Status int           `json:"status"`
	Code   api.ErrorCode `json:"code"`
	// Hang leaves the request unanswered until the client gives up or the faults are replaced.
	Hang bool `json:"hang"`
	// Drop closes the connection without a response.
	Drop bool `json:"drop"`
	// DropResponse handles the request, then closes the connection without a response.
	DropResponse bool `json:"dropResponse"`
}

var defaultCodeByStatus = map[int]api.ErrorCode{
	http.StatusUnauthorized:       api.ErrorCodeUnauthorized,
	http.StatusPaymentRequired:    api.ErrorCodeOutOfCredits,
	http.StatusNotFound:           api.ErrorCodeNotFound,
	http.StatusTooManyRequests:    api.ErrorCodeRateLimited,
	http.StatusServiceUnavailable: api.ErrorCodeUnavailable,
}

// Faults holds a Server's active faults.
type Faults struct {
	mutex  sync.Mutex
	faults []Fault
	// replaced is closed by the next Set.
	replaced chan struct{}
}

// Set replaces the faults, and drops the hanging requests. The first matching fault applies.
func (f *Faults) Set(faults ...Fault) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.replaced != nil {
		close(f.replaced)
	}
	f.faults, f.replaced = slices.Clone(faults), make(chan struct{})
}

// takeFault returns the zero Fault if none matches.
func (f *Faults) takeFault(r *http.Request) (Fault, <-chan struct{}) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for index, fault := range f.faults {
		if (fault.Method != "" && fault.Method != r.Method) || !regexp.MustCompile(fault.Path).MatchString(r.URL.Path) {
			continue
		}
		if fault.Count == 1 {
			f.faults = slices.Delete(f.faults, index, index+1)
		} else if fault.Count > 1 {
			f.faults[index].Count--
		}
		return fault, f.replaced
	}
	return Fault{}, nil
}

func (f *Faults) wrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		fault, replaced := f.takeFault(r)
		if fault != (Fault{}) {
			// net/http notices a disconnected client only after the body has been read.
			body, _ := io.ReadAll(r.Body)
			r.Body = io.NopCloser(bytes.NewReader(body))
			waitForFault(r.Context(), fault, replaced)
		}
		switch {
		case fault.Hang, fault.Drop:
			panic(http.ErrAbortHandler)
		case fault.DropResponse:
			next.ServeHTTP(httptest.NewRecorder(), r)
			panic(http.ErrAbortHandler)
		case fault.Status != 0:
			code := cmp.Or(fault.Code, defaultCodeByStatus[fault.Status], api.ErrorCodeInternal)
			standin.WriteJSON(w, fault.Status, api.Error{Code: code, Message: "injected fault"})
		default:
			next.ServeHTTP(w, r)
		}
	})
}

func waitForFault(ctx context.Context, fault Fault, replaced <-chan struct{}) {
	var timeout <-chan time.Time
	if !fault.Hang {
		timeout = time.After(time.Duration(fault.DelayMs) * time.Millisecond)
	}
	select {
	case <-timeout:
	case <-replaced:
	case <-ctx.Done():
	}
}
