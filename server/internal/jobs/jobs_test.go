package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/jobs"
	"quintet/server/test/testdb"
)

type failingJob struct{}

func (failingJob) Kind() string { return "fail" }

func TestOnFailureIsRetriedWithoutAnotherRun(t *testing.T) {
	pool := testdb.New(t)
	runner, err := jobs.NewRunner(pool, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	var runCount, onFailureCount atomic.Int32
	recorded := make(chan struct{})
	jobs.Register(runner, jobs.Handler[failingJob]{
		MaxAttempts: 2,
		RetryDelay:  time.Millisecond,
		Run: func(context.Context, failingJob) error {
			runCount.Add(1)
			return errors.New("model is unavailable")
		},
		OnFailure: func(context.Context, failingJob) error {
			if onFailureCount.Add(1) == 1 {
				return errors.New("database is unavailable")
			}
			close(recorded)
			return nil
		},
	})
	var workers sync.WaitGroup
	t.Cleanup(workers.Wait)
	workers.Go(func() { assert.NoError(t, runner.Run(t.Context())) })

	require.NoError(t, pgx.BeginFunc(t.Context(), pool, func(tx pgx.Tx) error {
		return runner.Enqueue(t.Context(), tx, failingJob{})
	}))

	select {
	case <-recorded:
		assert.EqualValues(t, 2, runCount.Load())
	case <-time.After(time.Minute):
		t.Fatal("OnFailure was not called again")
	}
}
