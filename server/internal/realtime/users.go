package realtime

import (
	"context"
	"math"
	"slices"
	"sync"

	"github.com/google/uuid"

	"quintet/server/api"
	"quintet/server/internal/apimap"
	"quintet/server/internal/apperror"
	"quintet/server/internal/credit"
	"quintet/server/internal/huddle"
	"quintet/server/internal/notify"
)

// user holds the sockets that one user has on this instance.
type user struct {
	// connections is guarded by Server.mutex.
	connections []*connection
	// broadcastMutex is held from reading a value until emitting it, so that no older one follows.
	broadcastMutex sync.Mutex
}

// isFull requires s.mutex.
func (s *Server) isFull(userID uuid.UUID) bool {
	owner := s.users[userID]
	return owner != nil && len(owner.connections) >= maxUserSocketCount
}

// addConnection reports false if the conditions of the handshake no longer hold.
func (s *Server) addConnection(c *connection) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	select {
	case <-s.listening:
	default:
		return false
	}
	userID := c.session.UserID
	if s.isFull(userID) {
		return false
	}
	if s.users[userID] == nil {
		s.users[userID] = &user{}
	}
	s.users[userID].connections = append(s.users[userID].connections, c)
	return true
}

func (s *Server) removeConnection(c *connection) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	c.cancel()
	owner := s.users[c.session.UserID]
	if owner == nil {
		return
	}
	owner.connections = slices.DeleteFunc(owner.connections, func(other *connection) bool { return other == c })
	if len(owner.connections) == 0 {
		delete(s.users, c.session.UserID)
	}
}

func (s *Server) listConnections(owner *user) []*connection {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(owner.connections)
}

// HandleConnect implements notify.Subscriber.
func (s *Server) HandleConnect() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	close(s.listening)
}

// HandleDisconnect implements notify.Subscriber.
func (s *Server) HandleDisconnect() {
	s.mutex.Lock()
	s.listening = make(chan struct{})
	var connections []*connection
	for _, owner := range s.users {
		connections = append(connections, owner.connections...)
	}
	s.mutex.Unlock()
	for _, c := range connections {
		c.close()
	}
}

// HandleEvent implements notify.Subscriber.
func (s *Server) HandleEvent(event notify.Event) {
	if event.Kind == notify.HuddleChanged {
		s.Live.WakeLoop(event.HuddleID)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if owner := s.users[event.UserID]; owner != nil {
		s.workers.Go(func() { s.broadcast(owner, event) })
	}
}

func (s *Server) broadcast(owner *user, event notify.Event) {
	owner.broadcastMutex.Lock()
	defer owner.broadcastMutex.Unlock()
	name, payload, err := s.loadEvent(event)
	if apperror.IsInternal(err) {
		s.Logger.Error("loading an event failed", "kind", event.Kind, "error", err)
	}
	for _, c := range s.listConnections(owner) {
		switch {
		case apperror.IsInternal(err):
			// The client reloads what it missed when it reconnects.
			c.close()
		case event.Kind == notify.AccountChanged && !c.checkSession():
		case err == nil:
			c.emit(name, payload)
		}
	}
}

// loadEvent reads the current state of what event names. A refusal means that it no longer exists.
func (s *Server) loadEvent(event notify.Event) (name string, payload any, err error) {
	defer recoverError(&err)
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	switch event.Kind {
	case notify.HuddleChanged:
		h, err := huddle.Get(ctx, s.Pool, event.UserID, event.HuddleID)
		if apperror.GetCode(err) == apperror.NotFound {
			return "status", s.formatDeletedHuddle(event), nil
		}
		return "status", apimap.FormatHuddle(h, s.Clock.Now()), err
	case notify.SpeakerChanged:
		h, err := huddle.Get(ctx, s.Pool, event.UserID, event.HuddleID)
		return "speaker", api.SpeakerEvent{HuddleID: h.ID, Speaker: api.Speaker(h.CurrentSpeaker)}, err
	case notify.BalanceChanged:
		balance, err := credit.GetBalance(ctx, s.Pool, event.UserID)
		return "credits", api.CreditsEvent{Balance: balance}, err
	default:
		return "account", api.AccountEvent{UserID: event.UserID}, nil
	}
}

// formatDeletedHuddle returns a tombstone, since the row may have been purged already.
func (s *Server) formatDeletedHuddle(event notify.Event) api.Huddle {
	now := s.Clock.Now().UTC()
	return api.Huddle{
		ID:             event.HuddleID,
		UserID:         event.UserID,
		Status:         api.HuddleStatusEnded,
		SummaryStatus:  api.SummaryStatusNone,
		CreatedAt:      now,
		LastActivityAt: now,
		DeletedAt:      &now,
		Version:        math.MaxInt32,
	}
}
