package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/app"
	"quintet/server/internal/clock"
	"quintet/server/internal/config"
	"quintet/server/test/fake"
	"quintet/server/test/testdb"
	"quintet/server/test/testserver"
)

// blockingMailer keeps a request in progress until released is closed.
type blockingMailer struct{ started, released chan struct{} }

func (m blockingMailer) SendSignInCode(context.Context, string, string) error {
	close(m.started)
	<-m.released
	return nil
}

// metricsAddressLog receives the address that the server logs for its metrics listener.
type metricsAddressLog chan string

func (l metricsAddressLog) replaceAttribute(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Key == "address" {
		l <- attribute.Value.String()
	}
	return attribute
}

type instance struct {
	address, metricsAddress string
	shutDown                context.CancelFunc
}

func startInstance(t *testing.T, mailer blockingMailer) instance {
	log := make(metricsAddressLog, 1)
	server, err := app.New(app.Options{
		Clock:    clock.System{},
		Logger:   slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{ReplaceAttr: log.replaceAttribute})),
		Pool:     testdb.New(t),
		Services: app.Services{Mailer: mailer, PanelModel: fake.NewPanelModel()},
		Settings: config.Server{Host: "127.0.0.1", MetricsHost: "127.0.0.1", MetricsPort: new(uint16(0)), StorageDir: t.TempDir()},
	})
	require.NoError(t, err)
	listener, err := server.Listen()
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		assert.NoError(t, server.Serve(ctx, listener))
	}()
	t.Cleanup(func() { <-stopped })
	return instance{address: listener.Addr().String(), metricsAddress: <-log, shutDown: cancel}
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	mailer := blockingMailer{started: make(chan struct{}), released: make(chan struct{})}
	server := startInstance(t, mailer)
	isListenerClosed := func() bool {
		connection, err := net.Dial("tcp", server.address)
		return err != nil || connection.Close() != nil
	}
	go func() {
		defer close(mailer.released)
		<-mailer.started
		server.shutDown()
		assert.Eventually(t, isListenerClosed, 10*time.Second, 10*time.Millisecond)
	}()

	response := testserver.NewClient(t, "http://"+server.address, "").Post("/auth/code", api.SignInCodeRequest{Email: "user@example.com"})

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestMetricsAreServedOnlyOnTheirOwnPort(t *testing.T) {
	server := startInstance(t, blockingMailer{})

	public := testserver.NewClient(t, "http://"+server.address, "").Get("/metrics")
	private := testserver.NewClient(t, "http://"+server.metricsAddress, "").Get("/metrics")

	assert.Equal(t, http.StatusNotFound, public.Status)
	assert.Contains(t, string(private.Body), "quintet_http_request_duration_seconds_count")
}
