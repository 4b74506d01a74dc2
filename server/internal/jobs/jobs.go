// Package jobs runs background jobs on River, whose queue is in PostgreSQL.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"quintet/server/internal/queue"
)

// The queues. Jobs that wait for a model or a transcriber have their own, so that they never delay the others.
const (
	DefaultQueue = river.QueueDefault
	ModelQueue   = "model"
	SpeechQueue  = "speech"
)

const (
	defaultWorkerCount = 8
	modelWorkerCount   = 4
	speechWorkerCount  = 8
	jobTimeout         = 10 * time.Minute
	rescueDelay        = jobTimeout + time.Minute
	// onFailureAttemptCount attempts follow Handler.MaxAttempts, and call only OnFailure.
	onFailureAttemptCount = 5
	// River's default of 1 s would delay a job that is inserted just after another.
	fetchPollInterval = 100 * time.Millisecond
	fetchCooldown     = 10 * time.Millisecond
)

// Handler runs one kind of job.
type Handler[T queue.Job] struct {
	// Queue is DefaultQueue if empty.
	Queue string
	// MaxAttempts is River's default of 25 if zero.
	MaxAttempts int
	// RetryDelay is the time between attempts. If zero, attempt n is retried after n^4 seconds.
	RetryDelay time.Duration
	Run        func(ctx context.Context, job T) error
	// OnFailure, if set, is called after the last attempt has failed or was lost with its instance.
	// It is retried if it fails, and requires MaxAttempts.
	OnFailure func(ctx context.Context, job T) error
}

// Runner enqueues and runs jobs. Register every handler before Run.
type Runner struct {
	client        *river.Client[pgx.Tx]
	workers       *river.Workers
	insertOptions map[string]*river.InsertOpts
}

// NewRunner returns a Runner without handlers.
func NewRunner(pool *pgxpool.Pool, logger *slog.Logger) (*Runner, error) {
	workers := river.NewWorkers()
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		FetchCooldown:        fetchCooldown,
		FetchPollInterval:    fetchPollInterval,
		JobTimeout:           jobTimeout,
		Logger:               slog.New(warningHandler{logger.Handler()}),
		RescueStuckJobsAfter: rescueDelay,
		Workers:              workers,
		Queues: map[string]river.QueueConfig{
			DefaultQueue: {MaxWorkers: defaultWorkerCount},
			ModelQueue:   {MaxWorkers: modelWorkerCount},
			SpeechQueue:  {MaxWorkers: speechWorkerCount},
		},
	})
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &Runner{client: client, workers: workers, insertOptions: map[string]*river.InsertOpts{}}, nil
}

// warningHandler drops River's statistics, which it logs every few seconds at the info level.
type warningHandler struct{ slog.Handler }

func (h warningHandler) Enabled(ctx context.Context, level slog.Level) bool {
	return level >= slog.LevelWarn && h.Handler.Enabled(ctx, level)
}

// Register sets the handler for jobs of type T.
func Register[T queue.Job](runner *Runner, handler Handler[T]) {
	var job T
	options := &river.InsertOpts{Queue: handler.Queue, MaxAttempts: handler.MaxAttempts}
	if handler.OnFailure != nil {
		options.MaxAttempts += onFailureAttemptCount
	}
	runner.insertOptions[job.Kind()] = options
	river.AddWorker(runner.workers, &worker[T]{handler: handler})
}

type worker[T queue.Job] struct {
	river.WorkerDefaults[T]
	handler Handler[T]
}

func (w *worker[T]) Work(ctx context.Context, row *river.Job[T]) error {
	lastRunAttempt := row.MaxAttempts - onFailureAttemptCount
	if w.handler.OnFailure == nil || row.Attempt < lastRunAttempt {
		return w.handler.Run(ctx, row.Args)
	}
	runErr := errors.New("no attempt is left")
	if row.Attempt == lastRunAttempt {
		if runErr = w.handler.Run(ctx, row.Args); runErr == nil {
			return nil
		}
	}
	if err := w.handler.OnFailure(context.WithoutCancel(ctx), row.Args); err != nil {
		return errors.Join(runErr, err)
	}
	return river.JobCancel(runErr)
}

func (w *worker[T]) NextRetry(row *river.Job[T]) time.Time {
	if w.handler.RetryDelay == 0 {
		return w.WorkerDefaults.NextRetry(row)
	}
	return time.Now().Add(w.handler.RetryDelay)
}

// Schedule enqueues job at start-up and then once per interval, from one instance only.
func (r *Runner) Schedule(job queue.Job, interval time.Duration) {
	r.client.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return job, r.insertOptions[job.Kind()] },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// Enqueue implements queue.Enqueuer.
func (r *Runner) Enqueue(ctx context.Context, tx pgx.Tx, job queue.Job) error {
	if _, err := r.client.InsertTx(ctx, tx, job, r.insertOptions[job.Kind()]); err != nil {
		return fmt.Errorf("enqueue %s job: %w", job.Kind(), err)
	}
	return nil
}

// Run works on jobs until ctx is cancelled. Jobs that are cancelled with it are retried later.
func (r *Runner) Run(ctx context.Context) error {
	switch err := r.client.Start(ctx); {
	case err == nil:
		<-r.client.Stopped()
	case ctx.Err() == nil:
		return fmt.Errorf("start job client: %w", err)
	}
	return nil
}
