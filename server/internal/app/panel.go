package app

import (
	"context"

	"quintet/server/internal/attachment"
	"quintet/server/internal/jobs"
	"quintet/server/internal/panel"
)

// modelJobAttemptCount is low because the model adapter retries within each attempt.
const modelJobAttemptCount = 2

func wirePanel(c *core, model panel.PanelModel, attachments *attachment.Service) *panel.Service {
	service := panel.NewService(panel.Dependencies{
		Clock: c.clock, Jobs: c.jobs, Logger: c.logger, Materials: attachments, Model: model, Pool: c.pool,
	})
	jobs.Register(c.jobs, jobs.Handler[panel.TitleJob]{
		Queue: jobs.ModelQueue, MaxAttempts: modelJobAttemptCount, Run: service.RunTitleJob,
	})
	jobs.Register(c.jobs, jobs.Handler[panel.MemoryJob]{
		Queue: jobs.ModelQueue, MaxAttempts: modelJobAttemptCount, Run: service.RunMemoryJob,
	})
	jobs.Register(c.jobs, jobs.Handler[panel.SummariesJob]{
		Queue: jobs.ModelQueue, MaxAttempts: modelJobAttemptCount, Run: service.RunSummariesJob,
		OnFailure: service.FailSummariesJob,
	})

	// Loading the model and probing its vision at start-up spares the first huddle the wait.
	c.tasks = append(c.tasks, func(ctx context.Context) error {
		if err := model.WaitUntilReady(ctx); err == nil {
			c.logger.InfoContext(ctx, "panel model is ready", "hasVision", model.SupportsVision(ctx))
		} else if ctx.Err() == nil {
			c.logger.WarnContext(ctx, "panel model is not ready", "error", err)
		}
		return nil
	})
	return service
}
