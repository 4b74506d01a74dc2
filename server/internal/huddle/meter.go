package huddle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/postgres"
)

// Meter is a huddle's active time and what was charged for it.
type Meter struct {
	// ActiveMs excludes the running stretch.
	ActiveMs int64
	// ActiveSince is the start of the running stretch, and nil unless the huddle is active.
	ActiveSince    *time.Time
	ChargedMinutes int
}

// GetActiveTime returns the active time at now, the running stretch included.
func (m Meter) GetActiveTime(now time.Time) time.Duration {
	activeTime := time.Duration(m.ActiveMs) * time.Millisecond
	if m.ActiveSince != nil {
		activeTime += max(0, now.Sub(*m.ActiveSince).Truncate(time.Millisecond))
	}
	return activeTime
}

// GetSecondsUsed returns GetActiveTime in whole seconds.
func (m Meter) GetSecondsUsed(now time.Time) int {
	return int(m.GetActiveTime(now) / time.Second)
}

// GetTimeLimit returns the active time that the charged minutes and balance pay for.
func (m Meter) GetTimeLimit(balance int) time.Duration {
	// A Duration overflows at about 150 million minutes.
	const maxMinuteCount = 100_000_000
	return time.Duration(min(m.ChargedMinutes+balance, maxMinuteCount)) * time.Minute
}

// Ref identifies a huddle and its owner.
type Ref struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// ListDue returns the active huddles that have completed an uncharged minute, have no time left,
// or have had no heartbeat for heartbeatTimeout.
func ListDue(ctx context.Context, db postgres.Querier, now time.Time, heartbeatTimeout time.Duration) ([]Ref, error) {
	return queryAll[Ref](ctx, db, "due huddles", `
		SELECT id, user_id FROM huddles
		CROSS JOIN LATERAL (SELECT active_ms + 1000 * date_part('epoch', $1 - active_since) AS total_ms) AS meter
		WHERE status = 'active' AND (
			heartbeat_at <= $2
			OR total_ms >= (charged_minutes + 1) * 60000.0
			OR total_ms >= charged_minutes * 60000.0 AND (SELECT credit_balance FROM users WHERE id = user_id) = 0)`,
		now, now.Add(-heartbeatTimeout))
}

// Heartbeat is the last time that the socket of a loop answered a ping.
type Heartbeat struct {
	LoopID uuid.UUID
	Time   time.Time
}

// SaveHeartbeats stores those that are over a second newer than the stored ones, in one statement.
// It skips locked rows, so it takes no part in the lock order; the next call stores them.
func SaveHeartbeats(ctx context.Context, db postgres.Querier, heartbeats []Heartbeat) error {
	loopIDs, times := make([]uuid.UUID, len(heartbeats)), make([]time.Time, len(heartbeats))
	for index, heartbeat := range heartbeats {
		loopIDs[index], times[index] = heartbeat.LoopID, heartbeat.Time
	}
	_, err := db.Exec(ctx, `
		WITH newer AS (
			SELECT id, heartbeat.time FROM huddles
			JOIN unnest($1::uuid[], $2::timestamptz[]) AS heartbeat (loop_id, time) USING (loop_id)
			WHERE status = 'active' AND heartbeat.time > heartbeat_at + interval '1 second'
			FOR NO KEY UPDATE OF huddles SKIP LOCKED)
		UPDATE huddles SET heartbeat_at = newer.time FROM newer WHERE huddles.id = newer.id`, loopIDs, times)
	if err != nil {
		return fmt.Errorf("save %d heartbeats: %w", len(heartbeats), err)
	}
	return nil
}
