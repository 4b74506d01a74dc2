package realtime

import (
	"time"

	"github.com/zishang520/socket.io/servers/engine/v3"
)

// A transport that sends more than maxPacketCount packets in one packetWindow is closed.
const (
	maxPacketCount = 500
	packetWindow   = 10 * time.Second
)

// The "packet" listeners below run on the goroutine that reads the transport, before socket.io.

// limitPacketRate bounds the queue of a socket's events, which socket.io does not, and the
// handshakes that one transport can attempt.
func limitPacketRate(transport engine.Socket) {
	var windowStart time.Time
	var packetCount int
	_ = transport.On("packet", func(...any) {
		if time.Since(windowStart) >= packetWindow {
			windowStart, packetCount = time.Now(), 0
		}
		if packetCount++; packetCount > maxPacketCount {
			transport.Close(true)
		}
	})
}

// holdPackets stops reading from transport until release is called. socket.io v3.0.6 confirms a
// handshake just before it registers the socket, and closes a transport whose first event arrives
// in between. The app sends joinHuddle at exactly that moment.
func holdPackets(transport engine.Socket) (release func()) {
	released := make(chan struct{})
	_ = transport.Once("packet", func(...any) {
		select {
		case <-released:
		case <-time.After(handshakeTimeout):
		}
	})
	return func() { close(released) }
}
