// Package notify tells every server instance what changed, through PostgreSQL's NOTIFY.
// An event carries ids only: its receivers read the current state from the database.
package notify

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"quintet/server/internal/postgres"
)

const channel = "quintet_events"

// Kind names what changed.
type Kind string

// The event kinds.
const (
	// HuddleChanged means that the row of HuddleID changed.
	HuddleChanged Kind = "huddle"
	// SpeakerChanged means that another speaker has the floor in HuddleID.
	SpeakerChanged Kind = "speaker"
	// BalanceChanged means that the credit balance of UserID changed.
	BalanceChanged Kind = "balance"
	// AccountChanged means that the name, settings or device sessions of UserID changed.
	// Sockets whose device session no longer exists are closed.
	AccountChanged Kind = "account"
)

// Event is one change.
type Event struct {
	Kind     Kind      `json:"kind"`
	UserID   uuid.UUID `json:"userId"`
	HuddleID uuid.UUID `json:"huddleId,omitzero"`
}

// Publish sends event when the transaction of db commits.
func Publish(ctx context.Context, db postgres.Querier, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Kind, err)
	}
	if _, err := db.Exec(ctx, "SELECT pg_notify($1, $2)", channel, string(payload)); err != nil {
		return fmt.Errorf("publish %s event: %w", event.Kind, err)
	}
	return nil
}
