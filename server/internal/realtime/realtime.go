// Package realtime serves the socket.io events.
package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"quintet/server/internal/apperror"
	"quintet/server/internal/auth"
	"quintet/server/internal/clock"
	"quintet/server/internal/live"
	"quintet/server/internal/notify"
)

const (
	pingInterval = 5 * time.Second
	pingTimeout  = 10 * time.Second
	// handshakeTimeout is how long a connection may stay without a valid token.
	handshakeTimeout = 10 * time.Second
	// listenerTimeout is how long a handshake waits for the event listener.
	listenerTimeout = 2 * time.Second
	// queryTimeout bounds the database work for one event.
	queryTimeout = 10 * time.Second

	maxMessageSize = 8 << 10
	// The socket limits apply per instance.
	maxSocketCount     = 10_000
	maxUserSocketCount = 20
)

// Dependencies are what a Server is built from.
type Dependencies struct {
	Authenticator auth.Authenticator
	Clock         clock.Clock
	Live          *live.Service
	Logger        *slog.Logger
	Pool          *pgxpool.Pool
}

// Server is the handler for /socket.io/. It accepts sockets while Run runs.
//
// Sockets are open only while the event listener is connected. If it loses PostgreSQL they are
// closed: their heartbeats stop, so the outage is charged as a disconnect, and the clients reload
// what they missed when they reconnect.
type Server struct {
	Dependencies
	io      *socket.Server
	handler http.Handler

	mutex sync.Mutex
	users map[uuid.UUID]*user
	// listening is closed while the event listener is connected.
	listening chan struct{}
	// workers counts the loops and broadcasts. One is added only while its connection is in users.
	workers sync.WaitGroup
}

// NewServer returns a Server.
func NewServer(dependencies Dependencies) *Server {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetConnectTimeout(handshakeTimeout)
	options.SetMaxHttpBufferSize(maxMessageSize)
	options.SetServeClient(false)
	// The token is in the handshake and never in a cookie, so the origin grants nothing.
	options.SetCors(&types.Cors{Origin: "*"})

	s := &Server{
		Dependencies: dependencies,
		io:           socket.NewServer(nil, options),
		users:        map[uuid.UUID]*user{},
		listening:    make(chan struct{}),
	}
	s.handler = s.io.ServeHandler(nil)
	_ = s.io.Engine().On("connection", func(args ...any) { limitPacketRate(args[0].(engine.Socket)) })
	s.io.Use(s.authenticate)
	_ = s.io.On("connection", func(args ...any) { s.serveSocket(args[0].(*socket.Socket)) })
	return s
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if s.io.Engine().ClientsCount() >= maxSocketCount {
		http.Error(w, fmt.Sprintf("this instance has %d sockets", maxSocketCount), http.StatusServiceUnavailable)
		return
	}
	s.handler.ServeHTTP(w, r)
}

// Run forwards the events of all instances to this instance's sockets until ctx is cancelled.
// It then lets the advisors who are speaking finish, closes the sockets and waits for their loops.
func (s *Server) Run(ctx context.Context) error {
	listenerCtx, stopListener := context.WithCancel(context.WithoutCancel(ctx))
	defer stopListener()
	context.AfterFunc(ctx, func() {
		s.Live.Drain(listenerCtx)
		stopListener()
	})
	notify.Listen(listenerCtx, s.Pool.Config().ConnConfig, s.Logger, s)
	s.io.Close(nil)
	s.workers.Wait()
	return nil
}

// authenticate refuses a handshake with an error whose message is an error code.
func (s *Server) authenticate(client *socket.Socket, next func(*socket.ExtendedError)) {
	token, _ := client.Handshake().Auth["token"].(string)
	session, err := s.checkHandshake(token)
	if err == nil {
		client.SetData(handshake{session: session, token: token, releasePackets: holdPackets(client.Conn())})
		next(nil)
		return
	}
	code := apperror.GetCode(err)
	if code == apperror.Internal {
		s.Logger.Error("socket handshake failed", "error", err)
		code = apperror.Unavailable
	}
	next(socket.NewExtendedError(string(code), nil))
}

func (s *Server) checkHandshake(token string) (session auth.Session, err error) {
	defer recoverError(&err)
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	if session, err = s.Authenticator.Authenticate(ctx, token); err != nil {
		return session, err
	}
	s.mutex.Lock()
	listening, isFull := s.listening, s.isFull(session.UserID)
	s.mutex.Unlock()
	if isFull {
		return session, apperror.New(apperror.RateLimited, "the user has %d sockets", maxUserSocketCount)
	}
	select {
	case <-listening:
		return session, nil
	case <-time.After(listenerTimeout):
		return session, apperror.New(apperror.Unavailable, "the event listener is not connected")
	}
}
