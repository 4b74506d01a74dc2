package live

import (
	"context"
	"errors"
	"time"

	"quintet/server/internal/huddle"
)

const (
	meterInterval = time.Second
	meterTimeout  = 30 * time.Second
)

// RunMeter calls MeterHuddles once a second until ctx is cancelled. Every instance runs it, so that
// the huddles of a crashed instance are paused without waiting for a leader election.
func (s *Service) RunMeter(ctx context.Context) error {
	ticker := time.NewTicker(meterInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			if err := s.MeterHuddles(ctx); err != nil && ctx.Err() == nil {
				s.logger.ErrorContext(ctx, "metering failed", "error", err)
			}
		}
	}
}

// MeterHuddles stores this instance's heartbeats. It then charges every huddle that has completed a
// minute, and pauses those without heartbeat or time. Charges derive from timestamps, so calling it
// late, twice or concurrently changes no amount.
func (s *Service) MeterHuddles(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, meterTimeout)
	defer cancel()
	now := s.clock.Now()
	if heartbeats := s.listHeartbeats(now); len(heartbeats) > 0 {
		if err := huddle.SaveHeartbeats(ctx, s.pool, heartbeats); err != nil {
			return err
		}
	}
	refs, err := huddle.ListDue(ctx, s.pool, now, HeartbeatTimeout)
	if err != nil {
		return err
	}
	var failures []error
	for _, ref := range refs {
		if _, err := s.changeHuddle(ctx, ref, func(*change) error { return nil }); isFailure(err) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

func (s *Service) listHeartbeats(now time.Time) []huddle.Heartbeat {
	s.loopsMutex.Lock()
	defer s.loopsMutex.Unlock()
	heartbeats := make([]huddle.Heartbeat, 0, len(s.loops))
	for _, loop := range s.loops {
		heartbeats = append(heartbeats, huddle.Heartbeat{LoopID: loop.id, Time: now.Add(-loop.device.GetHeartbeatAge())})
	}
	return heartbeats
}

// getHeartbeat returns the stored heartbeat of h, or the newer one of its loop on this instance.
func (s *Service) getHeartbeat(h huddle.Huddle, now time.Time) time.Time {
	var heartbeat time.Time
	if h.HeartbeatAt != nil {
		heartbeat = *h.HeartbeatAt
	}
	if loop := s.findLoop(h.ID); loop != nil && h.HasLoop(loop.id) {
		if latest := now.Add(-loop.device.GetHeartbeatAge()); latest.After(heartbeat) {
			return latest
		}
	}
	return heartbeat
}
