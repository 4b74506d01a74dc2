package panel

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/huddle"
)

// SummariesJob writes a huddle's Perspectives.
type SummariesJob struct {
	ModelJob
	// Sequence is the huddle's summary_sequence at enqueueing. A job for an older one has been superseded.
	Sequence int `json:"sequence"`
}

// Kind implements queue.Job.
func (SummariesJob) Kind() string { return "write_summaries" }

// EnqueueSummaries queues the summaries of a huddle that ends in tx, after its pending turns are settled.
// It does nothing if the current or queued summaries cover the last advisor turn.
func (s *Service) EnqueueSummaries(ctx context.Context, tx pgx.Tx, huddleID uuid.UUID) error {
	return s.requestSummaries(ctx, tx, huddleID, `summary_status IN ('none', 'failed') OR summary_sequence < $2`)
}

// RetrySummaries queues the summaries of the user's huddle again if they failed.
func (s *Service) RetrySummaries(ctx context.Context, userID, huddleID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := huddle.Get(ctx, tx, userID, huddleID); err != nil {
			return err
		}
		return s.requestSummaries(ctx, tx, huddleID, `summary_status = 'failed'`)
	})
}

// requestSummaries queues the job if the huddle meets condition, in which $2 is its last advisor turn.
func (s *Service) requestSummaries(ctx context.Context, tx pgx.Tx, huddleID uuid.UUID, condition string) error {
	job := SummariesJob{ModelJob: s.newModelJob(huddleID)}
	err := tx.QueryRow(ctx, `SELECT coalesce(max(sequence), 0) FROM turns
		WHERE huddle_id = $1 AND speaker <> 'user' AND status = 'played'`, huddleID).Scan(&job.Sequence)
	if err != nil {
		return fmt.Errorf("find last advisor turn of huddle %s: %w", huddleID, err)
	}
	isUpdated, err := updateHuddle(ctx, tx, huddleID, `summary_status = 'pending', summary_sequence = $2`, condition, job.Sequence)
	if err != nil || !isUpdated {
		return err
	}
	// A huddle that ends before its first round is complete has no title yet.
	if err := s.jobs.Enqueue(ctx, tx, TitleJob{job.ModelJob}); err != nil {
		return err
	}
	return s.jobs.Enqueue(ctx, tx, job)
}

// RunSummariesJob replaces the huddle's Perspectives all at once.
func (s *Service) RunSummariesJob(ctx context.Context, job SummariesJob) error {
	return s.runModelJob(ctx, job.ModelJob, func(generator *Generator, stored storedHuddle) error {
		if stored.SummarySequence != job.Sequence {
			return nil
		}
		discussion, err := loadDiscussion(ctx, s.pool, stored, 0)
		if err != nil {
			return err
		}
		discussion.Turns = filterTurns(discussion.Turns, func(turn huddle.Turn) bool { return turn.Status == huddle.TurnPlayed })
		perspectives, err := generator.WritePerspectives(ctx, discussion)
		if err != nil {
			return err
		}
		return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
			isUpdated, err := finishSummaries(ctx, tx, job, "ready")
			if err != nil || !isUpdated {
				return err
			}
			return s.savePerspectives(ctx, tx, job.HuddleID, perspectives)
		})
	})
}

// FailSummariesJob records that job has no attempts left. Earlier summaries stay readable.
func (s *Service) FailSummariesJob(ctx context.Context, job SummariesJob) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		_, err := finishSummaries(ctx, tx, job, "failed")
		return err
	})
}

func finishSummaries(ctx context.Context, tx pgx.Tx, job SummariesJob, status string) (isUpdated bool, err error) {
	return updateHuddle(ctx, tx, job.HuddleID,
		`summary_status = $2`, `summary_status = 'pending' AND summary_sequence = $3`, status, job.Sequence)
}

func (s *Service) savePerspectives(ctx context.Context, tx pgx.Tx, huddleID uuid.UUID, perspectives Perspectives) error {
	var batch pgx.Batch
	for _, summary := range perspectives.Summaries {
		batch.Queue(`INSERT INTO perspective_summaries (huddle_id, advisor_id, summary, has_spoken, generated_at)
			VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (huddle_id, advisor_id) DO UPDATE SET summary = $3, has_spoken = $4, generated_at = $5`,
			huddleID, summary.AdvisorID, summary.Text, summary.HasSpoken, s.clock.Now())
	}
	batch.Queue(`INSERT INTO discussion_points (huddle_id, disagreements, open_questions) VALUES ($1, $2, $3)
		ON CONFLICT (huddle_id) DO UPDATE SET disagreements = $2, open_questions = $3`,
		huddleID, perspectives.Disagreements, perspectives.OpenQuestions)
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save perspectives of huddle %s: %w", huddleID, err)
	}
	return nil
}

// GetPerspectives returns the latest Perspectives of the user's huddle, in panel order. They are empty before the first.
func (s *Service) GetPerspectives(ctx context.Context, userID, huddleID uuid.UUID) (Perspectives, error) {
	if _, err := huddle.Get(ctx, s.pool, userID, huddleID); err != nil {
		return Perspectives{}, err
	}
	rows, _ := s.pool.Query(ctx, `SELECT advisor_id, summary AS text, has_spoken, generated_at
		FROM perspective_summaries WHERE huddle_id = $1`, huddleID)
	summaries, err := pgx.CollectRows(rows, pgx.RowToStructByName[Summary])
	if err != nil {
		return Perspectives{}, fmt.Errorf("list summaries of huddle %s: %w", huddleID, err)
	}
	slices.SortFunc(summaries, func(a, b Summary) int {
		first, _ := GetAdvisor(a.AdvisorID)
		second, _ := GetAdvisor(b.AdvisorID)
		return first.Order - second.Order
	})

	perspectives := Perspectives{Summaries: summaries}
	err = s.pool.QueryRow(ctx, `SELECT disagreements, open_questions FROM discussion_points WHERE huddle_id = $1`, huddleID).
		Scan(&perspectives.Disagreements, &perspectives.OpenQuestions)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Perspectives{}, fmt.Errorf("get discussion points of huddle %s: %w", huddleID, err)
	}
	return perspectives, nil
}
