package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"quintet/server/internal/config"
)

const (
	// drainTimeout is shorter than the 30 s that container runtimes usually allow before SIGKILL.
	drainTimeout      = 20 * time.Second
	readHeaderTimeout = 10 * time.Second
	// transferTimeout lets a 20 MB document cross a link of 400 kbit/s.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	maxHeaderBytes  = 32 << 10
)

// Listen opens the listener on HOST and PORT.
func (a *App) Listen() (net.Listener, error) {
	listener, err := net.Listen("tcp", config.JoinAddress(a.settings.Host, a.settings.Port))
	if err != nil {
		return nil, fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	return listener, nil
}

// Serve runs the instance until ctx is cancelled. It then finishes the requests in progress, and
// only after that stops the live huddles and the jobs.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	taskContext, stopTasks := context.WithCancel(context.WithoutCancel(ctx))
	defer stopTasks()
	group, ctx := errgroup.WithContext(ctx)

	if port := a.settings.MetricsPort; port != nil {
		metricsListener, err := net.Listen("tcp", config.JoinAddress(a.settings.MetricsHost, *port))
		if err != nil {
			return fmt.Errorf("listen on METRICS_HOST and METRICS_PORT: %w", err)
		}
		a.core.logger.Info("serving metrics", "address", metricsListener.Addr().String())
		mux := http.NewServeMux()
		mux.Handle("GET /metrics", promhttp.Handler())
		group.Go(func() error { return a.serveHTTP(ctx, metricsListener, mux) })
	}
	group.Go(func() error { return a.RunTasks(taskContext) })
	group.Go(func() error {
		defer stopTasks()
		return a.serveHTTP(ctx, listener, a.Handler)
	})
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ErrorLog:          slog.NewLogLogger(a.core.logger.Handler(), slog.LevelWarn),
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	a.isDraining.Store(true)
	drainContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	if err := server.Shutdown(drainContext); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	a.core.logger.Warn("closing connections that outlasted the drain timeout")
	return server.Close()
}
