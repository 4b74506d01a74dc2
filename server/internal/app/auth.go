package app

import (
	"time"

	"quintet/server/internal/auth"
	"quintet/server/internal/jobs"
)

const expiryInterval = 5 * time.Minute

func wireAuth(c *core, mailer auth.Mailer, secret string) *auth.Service {
	service := &auth.Service{Clock: c.clock, Mailer: mailer, Pool: c.pool, Secret: []byte(secret)}
	jobs.Register(c.jobs, jobs.Handler[auth.ExpiryJob]{MaxAttempts: 1, Run: service.DeleteExpired})
	c.jobs.Schedule(auth.ExpiryJob{}, expiryInterval)
	return service
}
