package auth

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/notify"
)

// MaxDeviceCount limits a user's device sessions. One more revokes the least recently seen.
const MaxDeviceCount = 50

// Device describes where a user signs in.
type Device struct {
	Kind string
	Name string
}

// DeviceSession is one signed-in device.
type DeviceSession struct {
	ID uuid.UUID
	Device
	LastSeenAt time.Time
}

// ListDeviceSessions returns the user's device sessions, most recently seen first.
func (s *Service) ListDeviceSessions(ctx context.Context, userID uuid.UUID) ([]DeviceSession, error) {
	rows, _ := s.Pool.Query(ctx, `SELECT id, kind, name, last_seen_at FROM device_sessions
		WHERE user_id = $1 ORDER BY last_seen_at DESC`, userID)
	sessions, err := pgx.CollectRows(rows, pgx.RowToStructByName[DeviceSession])
	if err != nil {
		return nil, fmt.Errorf("list device sessions: %w", err)
	}
	return sessions, nil
}

// RevokeDeviceSession invalidates the session's token and closes its sockets.
func (s *Service) RevokeDeviceSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `DELETE FROM device_sessions WHERE id = $1 AND user_id = $2`, sessionID, userID)
		if err != nil {
			return fmt.Errorf("delete device session %s: %w", sessionID, err)
		}
		if result.RowsAffected() == 0 {
			return apperror.New(apperror.NotFound, "device session %s does not exist", sessionID)
		}
		return notify.Publish(ctx, tx, notify.Event{Kind: notify.AccountChanged, UserID: userID})
	})
}

func (s *Service) createDeviceSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, device Device) (token string, err error) {
	_, err = tx.Exec(ctx, `DELETE FROM device_sessions WHERE id IN (
		SELECT id FROM device_sessions WHERE user_id = $1 ORDER BY last_seen_at DESC OFFSET $2)`, userID, MaxDeviceCount-1)
	if err != nil {
		return "", fmt.Errorf("delete excess device sessions: %w", err)
	}
	session := Session{ID: uuid.New(), UserID: userID, DeviceKind: device.Kind}
	_, err = tx.Exec(ctx, `INSERT INTO device_sessions (id, user_id, kind, name, last_seen_at) VALUES ($1, $2, $3, $4, $5)`,
		session.ID, userID, device.Kind, strings.TrimSpace(device.Name), s.Clock.Now())
	if err != nil {
		return "", fmt.Errorf("create device session: %w", err)
	}
	if err := notify.Publish(ctx, tx, notify.Event{Kind: notify.AccountChanged, UserID: userID}); err != nil {
		return "", err
	}
	return s.signToken(session)
}
