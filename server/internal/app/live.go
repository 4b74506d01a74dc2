package app

import (
	"context"
	"net/http"
	"time"

	"quintet/server/internal/auth"
	"quintet/server/internal/credit"
	"quintet/server/internal/huddle"
	"quintet/server/internal/jobs"
	"quintet/server/internal/live"
	"quintet/server/internal/panel"
	"quintet/server/internal/realtime"
)

const (
	indexInterval = time.Minute
	// Each deletion enqueues a purge. The schedule retries the huddles that one could not remove.
	purgeInterval = time.Hour
)

func wireCredits(c *core, verifier credit.PaymentVerifier) *credit.Service {
	return credit.NewService(c.pool, c.clock, verifier)
}

// wireLive also returns the handler for /socket.io/.
func wireLive(c *core, panels *panel.Service, authenticator auth.Authenticator) (*live.Service, http.Handler) {
	service := live.NewService(live.Dependencies{
		Clock: c.clock, Jobs: c.jobs, Logger: c.logger, Panel: panels, Pool: c.pool,
	})
	sockets := realtime.NewServer(realtime.Dependencies{
		Authenticator: authenticator, Clock: c.clock, Live: service, Logger: c.logger, Pool: c.pool,
	})
	c.tasks = append(c.tasks, service.RunMeter, sockets.Run)

	jobs.Register(c.jobs, jobs.Handler[huddle.PurgeJob]{
		MaxAttempts: 5,
		Run:         func(ctx context.Context, _ huddle.PurgeJob) error { return huddle.Purge(ctx, c.pool, c.storage) },
	})
	c.jobs.Schedule(huddle.PurgeJob{}, purgeInterval)
	jobs.Register(c.jobs, jobs.Handler[huddle.IndexJob]{
		MaxAttempts: 1,
		Run:         func(ctx context.Context, _ huddle.IndexJob) error { return huddle.IndexInactive(ctx, c.pool) },
	})
	c.jobs.Schedule(huddle.IndexJob{}, indexInterval)
	return service, sockets
}
