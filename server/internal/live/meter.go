package live

import (
	"context"
	"errors"
	"sync"
	"time"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

const (
	meterInterval = time.Second
	meterTimeout  = 30 * time.Second
)

// RunMeter does the work of MeterHuddles once a second until ctx is cancelled. Every instance runs
// it, so that the huddles of a crashed instance are paused without waiting for a leader election.
func (s *Service) RunMeter(ctx context.Context) error {
	// Heartbeats have their own goroutine: if they waited for a slow charge, other instances would
	// take this one's huddles for disconnected.
	var workers sync.WaitGroup
	workers.Go(func() { s.repeatTask(ctx, s.saveHeartbeats) })
	workers.Go(func() { s.repeatTask(ctx, s.meterDueHuddles) })
	workers.Wait()
	return nil
}

func (s *Service) repeatTask(ctx context.Context, task func(ctx context.Context) error) {
	for sleep(ctx, meterInterval) {
		taskCtx, cancel := context.WithTimeout(ctx, meterTimeout)
		if err := task(taskCtx); err != nil && ctx.Err() == nil {
			s.logger.ErrorContext(ctx, "metering failed", "error", err)
		}
		cancel()
	}
}

// MeterHuddles stores this instance's heartbeats. It then charges every huddle that has completed a
// minute, and pauses those without heartbeat or time. Charges derive from timestamps, so calling it
// late, twice or concurrently changes no amount.
func (s *Service) MeterHuddles(ctx context.Context) error {
	if err := s.saveHeartbeats(ctx); err != nil {
		return err
	}
	return s.meterDueHuddles(ctx)
}

func (s *Service) meterDueHuddles(ctx context.Context) error {
	refs, err := huddle.ListDue(ctx, s.pool, s.clock.Now(), HeartbeatTimeout)
	if err != nil {
		return err
	}
	var failures []error
	for _, ref := range refs {
		if _, err := s.changeHuddle(ctx, ref, func(*change) error { return nil }); apperror.IsInternal(err) {
			failures = append(failures, err)
		}
		if ctx.Err() != nil {
			break
		}
	}
	return errors.Join(failures...)
}

func (s *Service) saveHeartbeats(ctx context.Context) error {
	heartbeats := s.listHeartbeats(s.clock.Now())
	if len(heartbeats) == 0 {
		return nil
	}
	return huddle.SaveHeartbeats(ctx, s.pool, heartbeats)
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
