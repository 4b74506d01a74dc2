package realtime

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"quintet/server/api"
	"quintet/server/internal/apimap"
	"quintet/server/internal/auth"
	"quintet/server/internal/huddle"
)

// handshake is what authenticate hands to serveSocket.
type handshake struct {
	session        auth.Session
	token          string
	releasePackets func()
}

// connection is one authenticated socket. It implements live.Device.
type connection struct {
	handshake
	server *Server
	socket *socket.Socket
	// ctx is cancelled, under Server.mutex, when the socket closes.
	ctx         context.Context
	cancel      context.CancelFunc
	heartbeatAt atomic.Pointer[time.Time]
}

// serveSocket runs on the socket's queue, before any of its events.
func (s *Server) serveSocket(client *socket.Socket) {
	c := &connection{handshake: client.Data().(handshake), server: s, socket: client}
	c.releasePackets()
	c.ctx, c.cancel = context.WithCancel(context.Background())
	c.recordHeartbeat()
	_ = client.Conn().On("heartbeat", c.recordHeartbeat)
	// A client could otherwise leave and rejoin the namespace on one transport without limit.
	_ = client.On("disconnect", func(...any) { c.close() })
	handleEvent(c, "joinHuddle", "JoinHuddleEvent", c.joinHuddle)
	handleEvent(c, "reportPlayback", "PlaybackEvent", c.reportPlayback)
	handleEvent(c, "interruptTurn", "PlaybackEvent", c.interruptTurn)

	if !s.addConnection(c) || !client.Connected() {
		c.close()
		return
	}
	// A revocation between the handshake and addConnection has reached no socket.
	c.checkSession()
}

// close ends the connection's loops and its transport. The client then reconnects by itself.
func (c *connection) close() {
	c.server.removeConnection(c)
	c.socket.Conn().Close(false)
}

// checkSession closes the connection unless its token is still valid, and reports which.
func (c *connection) checkSession() (isValid bool) {
	ctx, cancel := context.WithTimeout(c.ctx, queryTimeout)
	defer cancel()
	if _, err := c.server.Authenticator.Authenticate(ctx, c.token); err != nil {
		c.close()
		return false
	}
	return true
}

// startWorker calls run with the connection's context, also if that is cancelled already.
func (c *connection) startWorker(run func(ctx context.Context)) {
	c.server.mutex.Lock()
	defer c.server.mutex.Unlock()
	if c.ctx.Err() != nil {
		// Server.Run may be waiting for the workers, and run returns at once.
		go run(c.ctx)
		return
	}
	c.server.workers.Go(func() { run(c.ctx) })
}

func (c *connection) recordHeartbeat(...any) { c.heartbeatAt.Store(new(time.Now())) }

// GetHeartbeatAge implements live.Device.
func (c *connection) GetHeartbeatAge() time.Duration { return time.Since(*c.heartbeatAt.Load()) }

// EmitTurn implements live.Device.
func (c *connection) EmitTurn(turn huddle.Turn) { c.emit("turn", apimap.FormatTurn(turn)) }

// EmitPaused implements live.Device.
func (c *connection) EmitPaused(huddleID uuid.UUID, epoch int, reason huddle.PauseReason) {
	c.emit("paused", api.PausedEvent{HuddleID: huddleID, Epoch: epoch, Reason: api.PauseReason(reason)})
}

func (c *connection) emit(name string, payload any) {
	// Emit fails only for a reserved name.
	_ = c.socket.Emit(name, payload)
}
