// Package testserver runs the real application on httptest, with fake external services.
package testserver

import (
	"cmp"
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"quintet/server/dev/standin"
	"quintet/server/internal/app"
	"quintet/server/internal/config"
	"quintet/server/internal/panel"
	"quintet/server/internal/storage"
	"quintet/server/test/fake"
	"quintet/server/test/testdb"
)

// Options changes the default server, which has every service.
type Options struct {
	WithoutPurchases bool
	WithoutSpeech    bool
	WithoutVision    bool
	WebDirectory     string

	// Logger discards everything by default.
	Logger *slog.Logger
	// PanelModel replaces the fake.
	PanelModel panel.PanelModel
	// Pool and StorageDirectory are new by default. Pass another Server's to run a second instance.
	Pool             *pgxpool.Pool
	StorageDirectory storage.Directory
}

// Server is a running application.
type Server struct {
	URL     string
	Pool    *pgxpool.Pool
	Storage storage.Directory

	Clock       *fake.Clock
	Faults      *Faults
	Mailer      *standin.Mailer
	Model       *fake.PanelModel
	Transcriber *fake.Transcriber
	VoiceSynth  *fake.VoiceSynth

	// Routes serves the application, and takes further routes.
	Routes *http.ServeMux

	listener    *httptest.Server
	clientCount atomic.Uint32
	instance    atomic.Pointer[instance]
}

// instance is one run of the application.
type instance struct {
	application *app.App
	stop        func() error
}

// New starts a Server that stops when the test ends.
func New(t testing.TB, options Options) *Server {
	t.Helper()
	if options.Pool == nil {
		options.Pool = testdb.New(t)
	}
	options.StorageDirectory = cmp.Or(options.StorageDirectory, storage.Directory(t.TempDir()))
	server, err := Start(options)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Stop()) })
	return server
}

// Start requires options.Pool and options.StorageDirectory.
func Start(options Options) (*Server, error) {
	s := &Server{
		Pool:        options.Pool,
		Storage:     options.StorageDirectory,
		Clock:       &fake.Clock{},
		Faults:      &Faults{},
		Mailer:      standin.NewMailer(io.Discard),
		Model:       fake.NewPanelModel(),
		Transcriber: &fake.Transcriber{},
		VoiceSynth:  &fake.VoiceSynth{},
		Routes:      http.NewServeMux(),
	}
	if err := s.startInstance(options); err != nil {
		return nil, err
	}
	s.Routes.Handle("/", s.Faults.wrapHandler(http.HandlerFunc(s.serveApplication)))
	standin.RegisterRoutes(s.Routes, standin.Status{}, s.Mailer)
	s.listener = httptest.NewServer(s.Routes)
	s.URL = s.listener.URL
	return s, nil
}

// Restart replaces the application. The address, database, files, clock and fakes stay.
func (s *Server) Restart(options Options) error {
	previous := s.instance.Load()
	return errors.Join(s.startInstance(options), previous.stop())
}

// AdvanceClock moves the clock forward, and charges the active huddles before it returns.
func (s *Server) AdvanceClock(ctx context.Context, duration time.Duration) error {
	s.Clock.Advance(duration)
	return s.instance.Load().application.Live.MeterHuddles(ctx)
}

// Stop closes every connection and waits for the background work.
func (s *Server) Stop() error {
	s.Faults.Set()
	s.listener.CloseClientConnections()
	err := s.instance.Load().stop()
	s.listener.Close()
	return err
}

func (s *Server) startInstance(options Options) error {
	s.Model.SetVision(!options.WithoutVision)
	services := app.Services{Mailer: s.Mailer, PanelModel: cmp.Or[panel.PanelModel](options.PanelModel, s.Model)}
	if !options.WithoutPurchases {
		services.PaymentVerifier = standin.PaymentVerifier{}
	}
	if !options.WithoutSpeech {
		services.Transcriber, services.VoiceSynth = s.Transcriber, s.VoiceSynth
	}
	application, err := app.New(app.Options{
		Clock:    s.Clock,
		Logger:   cmp.Or(options.Logger, slog.New(slog.DiscardHandler)),
		Pool:     s.Pool,
		Services: services,
		Settings: config.Server{
			JWTSecret:      "quintet-test-secret-0123456789abcdef",
			StorageDir:     string(s.Storage),
			TrustedProxies: []string{"127.0.0.1"},
			VoiceCacheMB:   64,
			WebDir:         options.WebDirectory,
		},
	})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- application.RunTasks(ctx) }()
	s.instance.Store(&instance{application: application, stop: sync.OnceValue(func() error {
		cancel()
		return <-result
	})})
	return nil
}

// serveApplication gives each request its own client address unless it names one, so that
// the tests that share a server do not share the per-client rate limits.
func (s *Server) serveApplication(w http.ResponseWriter, r *http.Request) {
	if r.Header.Get("X-Forwarded-For") == "" {
		index := s.clientCount.Add(1)
		r.Header.Set("X-Forwarded-For", netip.AddrFrom4([4]byte{10, byte(index >> 16), byte(index >> 8), byte(index)}).String())
	}
	s.instance.Load().application.Handler.ServeHTTP(w, r)
}
