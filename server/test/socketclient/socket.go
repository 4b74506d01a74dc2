// Package socketclient is a socket.io client for tests and benchmarks, over WebSocket only.
package socketclient

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"sync"

	"github.com/gorilla/websocket"

	"quintet/server/api"
)

// The packet types: Engine.IO's digit, then for a message socket.io's.
const (
	pingPacket         = "2"
	pongPacket         = "3"
	connectPacket      = "40"
	eventPacket        = "42"
	ackPacket          = "43"
	connectErrorPacket = "44"
)

var packetPattern = regexp.MustCompile(`(?s)^(4\d|\d)(\d*)(.*)$`)

// ErrClosed means that the connection closed before the server answered.
var ErrClosed = errors.New("socket is closed")

// RefusalError is the error code with which the server refused a handshake.
type RefusalError api.ErrorCode

func (e RefusalError) Error() string { return "handshake refused: " + string(e) }

// Event is one event from the server.
type Event struct {
	Name    string
	Payload json.RawMessage
}

// Socket is one connection. It answers pings and does not reconnect.
type Socket struct {
	connection *websocket.Conn
	onEvent    func(Event)
	handshake  chan error
	closed     chan struct{}

	// mutex also serializes writes.
	mutex     sync.Mutex
	lastAckID int
	acks      map[int]chan api.EventAck
}

// Dial connects with auth as the handshake's payload. onEvent is called in order and must not block.
func Dial(ctx context.Context, baseURL string, auth any, onEvent func(Event)) (*Socket, error) {
	address := "ws" + strings.TrimPrefix(baseURL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(ctx, address, nil)
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", address, err)
	}
	response.Body.Close()
	s := &Socket{
		connection: connection,
		onEvent:    onEvent,
		handshake:  make(chan error, 1),
		closed:     make(chan struct{}),
		acks:       map[int]chan api.EventAck{},
	}
	go s.readPackets()
	if err = s.sendJSON(connectPacket, auth); err == nil {
		select {
		case err = <-s.handshake:
		case <-s.closed:
			err = ErrClosed
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	if err != nil {
		s.Close()
		return nil, err
	}
	return s, nil
}

// Emit sends an event and waits for its acknowledgement.
func (s *Socket) Emit(ctx context.Context, name string, args ...any) (api.EventAck, error) {
	result := make(chan api.EventAck, 1)
	s.mutex.Lock()
	s.lastAckID++
	ackID := s.lastAckID
	s.acks[ackID] = result
	s.mutex.Unlock()
	if err := s.sendJSON(eventPacket+strconv.Itoa(ackID), append([]any{name}, args...)); err != nil {
		return api.EventAck{}, err
	}
	select {
	case ack := <-result:
		return ack, nil
	case <-s.closed:
		return api.EventAck{}, ErrClosed
	case <-ctx.Done():
		return api.EventAck{}, ctx.Err()
	}
}

// SendPacket sends packet unchanged.
func (s *Socket) SendPacket(packet string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, []byte(packet))
}

// Closed returns a channel that is closed when the connection has ended.
func (s *Socket) Closed() <-chan struct{} { return s.closed }

// Close drops the connection without a closing handshake.
func (s *Socket) Close() {
	s.connection.Close()
	<-s.closed
}

func (s *Socket) sendJSON(prefix string, payload any) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode packet: %w", err)
	}
	return s.SendPacket(prefix + string(encoded))
}

func (s *Socket) readPackets() {
	defer close(s.closed)
	defer s.connection.Close()
	for {
		_, packet, err := s.connection.ReadMessage()
		if err != nil || s.handlePacket(packet) != nil {
			return
		}
	}
}

func (s *Socket) handlePacket(packet []byte) error {
	parts := packetPattern.FindSubmatch(packet)
	if parts == nil {
		return fmt.Errorf("malformed packet %q", packet)
	}
	switch packetType, payload := string(parts[1]), parts[3]; packetType {
	case pingPacket:
		return s.SendPacket(pongPacket)
	case connectPacket:
		s.handshake <- nil
	case connectErrorPacket:
		var refusal struct{ Message string }
		if err := json.Unmarshal(payload, &refusal); err != nil {
			return err
		}
		s.handshake <- RefusalError(refusal.Message)
	case eventPacket:
		var event Event
		if err := json.Unmarshal(payload, &[]any{&event.Name, &event.Payload}); err != nil {
			return err
		}
		s.onEvent(event)
	case ackPacket:
		var ack api.EventAck
		if err := json.Unmarshal(payload, &[]any{&ack}); err != nil {
			return err
		}
		ackID, _ := strconv.Atoi(string(parts[2]))
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.acks[ackID] <- ack
		delete(s.acks, ackID)
	}
	return nil
}
