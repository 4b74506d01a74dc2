package live

import (
	"context"
	"time"
)

const (
	drainTimeout      = 5 * time.Second
	drainPollInterval = 20 * time.Millisecond
)

// Drain starts no further advisor turn, and waits for the turns that have begun to speak, which
// would otherwise be cut short. The loops that take over on another instance finish the rounds.
func (s *Service) Drain(ctx context.Context) {
	ctx, cancel := context.WithTimeout(ctx, drainTimeout)
	defer cancel()
	s.isDraining.Store(true)
	for s.streamingTurnCount.Load() > 0 {
		if !sleep(ctx, drainPollInterval) {
			return
		}
	}
}
