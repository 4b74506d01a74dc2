package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"
	"golang.org/x/sync/errgroup"

	"quintet/server/internal/clock"
	"quintet/server/internal/config"
	"quintet/server/internal/httpapi"
	"quintet/server/internal/jobs"
	"quintet/server/internal/live"
	"quintet/server/internal/storage"
)

// Options holds everything that an entry point supplies.
type Options struct {
	Clock  clock.Clock
	Logger *slog.Logger
	// Pool is connected to a migrated database.
	Pool     *pgxpool.Pool
	Services Services
	Settings config.Server
}

// App is one server instance.
type App struct {
	// Handler serves the API, the sockets and the pages. An entry point may wrap it before Serve.
	Handler http.Handler
	Live    *live.Service

	core       *core
	isDraining atomic.Bool
	settings   config.Server
}

// New wires an App. Its background work starts with Serve or RunTasks.
func New(options Options) (*App, error) {
	c, err := newCore(options)
	if err != nil {
		return nil, err
	}
	app := &App{core: c, settings: options.Settings}
	services := options.Services
	handlers := &httpapi.Handlers{
		Attachments:        wireAttachments(c),
		Auth:               wireAuth(c, services.Mailer, options.Settings.JWTSecret),
		Clock:              c.clock,
		Credits:            wireCredits(c, services.PaymentVerifier),
		HasPaymentVerifier: services.PaymentVerifier != nil,
		IsDraining:         &app.isDraining,
		Pool:               c.pool,
		Transcription:      wireTranscription(c, services.Transcriber),
	}
	handlers.Panel = wirePanel(c, services.PanelModel, handlers.Attachments)
	var sockets http.Handler
	handlers.Live, sockets = wireLive(c, handlers.Panel, handlers.Auth)
	if handlers.Voices, err = wireVoices(c, services.VoiceSynth, int64(options.Settings.VoiceCacheMB)<<20); err != nil {
		return nil, err
	}
	router, err := wireRouter(c, handlers, options.Settings)
	if err != nil {
		return nil, err
	}

	mux := http.NewServeMux()
	mux.Handle("/socket.io/", sockets)
	mux.Handle("/", router)
	app.Handler, app.Live = mux, handlers.Live
	return app, nil
}

// RunTasks runs the jobs and the live huddles until ctx is cancelled or a task fails.
func (a *App) RunTasks(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, task := range a.core.tasks {
		group.Go(func() error { return task(ctx) })
	}
	return group.Wait()
}

func newCore(options Options) (*core, error) {
	directory, err := storage.Open(options.Settings.StorageDir)
	if err != nil {
		return nil, err
	}
	runner, err := jobs.NewRunner(options.Pool, options.Logger)
	if err != nil {
		return nil, err
	}
	c := &core{clock: options.Clock, jobs: runner, logger: options.Logger, pool: options.Pool, storage: directory}
	c.tasks = append(c.tasks, runner.Run)
	return c, nil
}

func wireRouter(c *core, handlers *httpapi.Handlers, settings config.Server) (http.Handler, error) {
	userRequests, err := newRateLimiter(c, httpapi.MaxUserRequestsPerMinute)
	if err != nil {
		return nil, err
	}
	return httpapi.NewRouter(handlers, httpapi.RouterOptions{
		Logger:         c.logger,
		TrustedProxies: settings.TrustedProxies,
		UserRequests:   userRequests,
		WebDirectory:   settings.WebDir,
	})
}

// newRateLimiter returns in-memory counters that are closed when the tasks stop.
func newRateLimiter(c *core, maxCountPerMinute uint64) (limiter.Store, error) {
	store, err := memorystore.New(&memorystore.Config{
		Tokens: maxCountPerMinute, Interval: time.Minute, SweepInterval: time.Minute, SweepMinTTL: time.Minute,
	})
	if err != nil {
		return nil, fmt.Errorf("create rate limiter: %w", err)
	}
	c.tasks = append(c.tasks, func(ctx context.Context) error {
		<-ctx.Done()
		return store.Close(context.WithoutCancel(ctx))
	})
	return store, nil
}
