package notify

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	reconnectDelay = 250 * time.Millisecond
	// A connection that is idle for pingInterval is pinged, since a lost one may give no error.
	pingInterval = 5 * time.Second
	queryTimeout = 5 * time.Second
)

// Subscriber receives the events of all instances. Its methods must not block.
type Subscriber interface {
	// HandleConnect is called when events start to arrive.
	HandleConnect()
	// HandleDisconnect is called when they stop. Events before the next HandleConnect are lost.
	HandleDisconnect()
	HandleEvent(event Event)
}

// Listen delivers events on a connection of its own, and reconnects, until ctx is cancelled.
func Listen(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger, subscriber Subscriber) {
	config = config.Copy()
	config.RuntimeParams["application_name"] = "quintet events"
	for {
		err := receiveEvents(ctx, config, subscriber)
		if ctx.Err() != nil {
			return
		}
		logger.ErrorContext(ctx, "event listener is disconnected", "error", err)
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

func receiveEvents(ctx context.Context, config *pgx.ConnConfig, subscriber Subscriber) error {
	setupCtx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(setupCtx, config)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(setupCtx, "LISTEN "+channel); err != nil {
		return fmt.Errorf("listen: %w", err)
	}
	subscriber.HandleConnect()
	defer subscriber.HandleDisconnect()
	for {
		notification, err := waitForNotification(ctx, connection)
		if err != nil {
			return fmt.Errorf("wait for an event: %w", err)
		}
		var event Event
		if notification != nil && json.Unmarshal([]byte(notification.Payload), &event) == nil {
			subscriber.HandleEvent(event)
		}
	}
}

// waitForNotification returns nil if the connection is idle and answers a ping.
func waitForNotification(ctx context.Context, connection *pgx.Conn) (*pgconn.Notification, error) {
	waitCtx, cancelWait := context.WithTimeout(ctx, pingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if !pgconn.Timeout(err) {
		return notification, err
	}
	pingCtx, cancelPing := context.WithTimeout(ctx, queryTimeout)
	defer cancelPing()
	return nil, connection.Ping(pingCtx)
}
