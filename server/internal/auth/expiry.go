package auth

import (
	"context"
	"fmt"
)

// ExpiryJob runs DeleteExpired.
type ExpiryJob struct{}

// Kind implements queue.Job.
func (ExpiryJob) Kind() string { return "expire_codes" }

// DeleteExpired removes expired codes, rate limit counters and device sessions.
func (s *Service) DeleteExpired(ctx context.Context, _ ExpiryJob) error {
	now := s.Clock.Now()
	_, err := s.Pool.Exec(ctx, `WITH
		sign_in AS (DELETE FROM sign_in_codes WHERE expires_at <= $1),
		glasses AS (DELETE FROM glasses_codes WHERE expires_at <= $1),
		limits AS (DELETE FROM rate_limits WHERE expires_at <= $1)
		DELETE FROM device_sessions WHERE last_seen_at <= $2`, now, now.Add(-SessionIdleTimeout))
	if err != nil {
		return fmt.Errorf("delete expired codes and sessions: %w", err)
	}
	return nil
}
