package panel

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
)

// ModelJob holds what every job that calls the model needs.
type ModelJob struct {
	HuddleID   uuid.UUID `json:"huddleId"`
	EnqueuedAt time.Time `json:"enqueuedAt"`
}

// TitleJob replaces a huddle's default title.
type TitleJob struct {
	ModelJob
}

// MemoryJob extends a huddle's rolling summary.
type MemoryJob struct {
	ModelJob
	ThroughSequence int `json:"throughSequence"`
}

// Kind implements queue.Job.
func (TitleJob) Kind() string { return "write_title" }

// Kind implements queue.Job.
func (MemoryJob) Kind() string { return "extend_memory" }

func (s *Service) newModelJob(huddleID uuid.UUID) ModelJob {
	return ModelJob{HuddleID: huddleID, EnqueuedAt: s.clock.Now()}
}

func (s *Service) enqueueRoundJobs(ctx context.Context, stored storedHuddle, memorySequence int) error {
	if !stored.NeedsTitle && memorySequence == 0 {
		return nil
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if stored.NeedsTitle {
			if err := s.jobs.Enqueue(ctx, tx, TitleJob{s.newModelJob(stored.ID)}); err != nil {
				return err
			}
		}
		if memorySequence == 0 {
			return nil
		}
		return s.jobs.Enqueue(ctx, tx, MemoryJob{ModelJob: s.newModelJob(stored.ID), ThroughSequence: memorySequence})
	})
}

// runModelJob calls run with a Generator that gives way to live turns, unless the huddle was deleted.
// It logs the cause of a failure.
func (s *Service) runModelJob(ctx context.Context, job ModelJob, run func(*Generator, storedHuddle) error) error {
	stored, err := getHuddle(ctx, s.pool, job.HuddleID)
	if apperror.GetCode(err) == apperror.NotFound {
		return nil
	}
	if err == nil {
		deferral := maxDeferral - s.clock.Now().Sub(job.EnqueuedAt)
		generator := s.generator
		generator.Model = deferredModel{PanelModel: generator.Model, gate: s.gate, deadline: time.Now().Add(deferral)}
		err = run(&generator, stored)
	}
	if err != nil && ctx.Err() == nil {
		s.logger.ErrorContext(ctx, "model job failed", "huddleId", job.HuddleID, "error", err)
	}
	return err
}

// RunTitleJob never replaces a title that the user chose, even while the model was writing.
func (s *Service) RunTitleJob(ctx context.Context, job TitleJob) error {
	return s.runModelJob(ctx, job.ModelJob, func(generator *Generator, stored storedHuddle) error {
		if !stored.NeedsTitle {
			return nil
		}
		title, err := generator.WriteTitle(ctx, stored.Topic)
		if err != nil {
			return err
		}
		return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
			_, err := updateHuddle(ctx, tx, stored.ID,
				`title = coalesce(nullif($2, ''), title), title_source = 'model'`, `title_source = 'topic'`, title)
			return err
		})
	})
}

// RunMemoryJob does nothing if the rolling summary already covers job.ThroughSequence.
func (s *Service) RunMemoryJob(ctx context.Context, job MemoryJob) error {
	return s.runModelJob(ctx, job.ModelJob, func(generator *Generator, stored storedHuddle) error {
		discussion, err := loadDiscussion(ctx, s.pool, stored, stored.ThroughSequence)
		if err != nil {
			return err
		}
		memory, err := generator.ExtendMemory(ctx, discussion, job.ThroughSequence)
		if err != nil {
			return err
		}
		return saveMemory(ctx, s.pool, stored.ID, memory)
	})
}
