// Package queue is the domain packages' view of the job queue.
package queue

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// Job holds the JSON-encodable arguments of one background job.
type Job interface {
	Kind() string
}

// Enqueuer adds a job that runs only if tx commits.
type Enqueuer interface {
	Enqueue(ctx context.Context, tx pgx.Tx, job Job) error
}
