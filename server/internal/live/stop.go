package live

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/credit"
	"quintet/server/internal/huddle"
	"quintet/server/internal/notify"
)

// maxNeverStartedCount bounds the uploads that a user can keep without paying.
const maxNeverStartedCount = 3

// Stop is the input of PauseHuddle and EndHuddle.
type Stop struct {
	// Epoch is set by the audio device, which changes nothing once it has lost the huddle.
	Epoch    *int
	Position *Position
}

// PauseHuddle settles an active huddle and discards what was not played.
func (s *Service) PauseHuddle(
	ctx context.Context, ref huddle.Ref, reason huddle.PauseReason, stop Stop,
) (huddle.Huddle, error) {
	return s.changeHuddle(ctx, ref, func(c *change) error { return c.applyStop(ctx, reason, stop) })
}

// EndHuddle is PauseHuddle that also ends the huddle and queues its summaries.
func (s *Service) EndHuddle(ctx context.Context, ref huddle.Ref, stop Stop) (huddle.Huddle, error) {
	return s.changeHuddle(ctx, ref, func(c *change) error {
		if err := c.applyStop(ctx, huddle.PausedByUser, stop); err != nil || c.Status == huddle.Ended {
			return err
		}
		c.Status, c.PauseReason = huddle.Ended, ""
		if c.Epoch == 0 {
			// Nothing was paid for or discussed.
			return nil
		}
		return s.panel.EnqueueSummaries(ctx, c.tx, c.ID)
	})
}

func (c *change) applyStop(ctx context.Context, reason huddle.PauseReason, stop Stop) error {
	if stop.Epoch != nil {
		if err := c.checkEpoch(*stop.Epoch); err != nil {
			return err
		}
	}
	if c.Status == huddle.Active {
		c.LastActivityAt = c.now
	}
	return c.stop(ctx, reason, stop.Position)
}

// RenameHuddle sets the title.
func (s *Service) RenameHuddle(ctx context.Context, ref huddle.Ref, title string) (huddle.Huddle, error) {
	var renamed huddle.Huddle
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		if renamed, err = huddle.Rename(ctx, tx, ref.UserID, ref.ID, title); err != nil {
			return err
		}
		return publishHuddle(ctx, tx, ref)
	})
	return renamed, err
}

// DeleteHuddle settles and hides a huddle, and queues the removal of its rows and files.
func (s *Service) DeleteHuddle(ctx context.Context, ref huddle.Ref) error {
	_, err := s.changeHuddle(ctx, ref, func(c *change) error {
		if err := c.stop(ctx, huddle.PausedByUser, nil); err != nil {
			return err
		}
		c.DeletedAt = new(c.now)
		return s.jobs.Enqueue(ctx, c.tx, huddle.PurgeJob{})
	})
	return err
}

// DeleteAccount is DeleteHuddle for every huddle. It also anonymises the ledger and deletes the user.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		account, err := credit.LockAccount(ctx, tx, userID)
		if err != nil {
			return err
		}
		if err := s.pauseActiveHuddle(ctx, tx, account); err != nil {
			return err
		}
		if err := huddle.HideAll(ctx, tx, userID, s.clock.Now()); err != nil {
			return err
		}
		if err := account.Delete(ctx); err != nil {
			return err
		}
		if err := s.jobs.Enqueue(ctx, tx, huddle.PurgeJob{}); err != nil {
			return err
		}
		return notify.Publish(ctx, tx, notify.Event{Kind: notify.AccountChanged, UserID: userID})
	})
}

// deleteNeverStarted deletes the oldest never-started huddles beyond the limit, but not the new one.
func (s *Service) deleteNeverStarted(ctx context.Context, created *change) error {
	refs, err := huddle.HideNeverStarted(ctx, created.tx, created.Huddle, maxNeverStartedCount-1)
	if err != nil || len(refs) == 0 {
		return err
	}
	for _, ref := range refs {
		if err := publishHuddle(ctx, created.tx, ref); err != nil {
			return err
		}
	}
	return s.jobs.Enqueue(ctx, created.tx, huddle.PurgeJob{})
}

func publishHuddle(ctx context.Context, tx pgx.Tx, ref huddle.Ref) error {
	return notify.Publish(ctx, tx, notify.Event{Kind: notify.HuddleChanged, UserID: ref.UserID, HuddleID: ref.ID})
}
