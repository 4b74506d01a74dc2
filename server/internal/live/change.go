package live

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/credit"
	"quintet/server/internal/huddle"
	"quintet/server/internal/notify"
)

// change is one locked huddle inside a transaction. Its methods edit the huddle in memory, and
// save writes it. Locks are taken in one order: the account, then huddles, then their rows.
type change struct {
	huddle.Huddle
	// stored is the row as the database has it.
	stored huddle.Huddle
	// pendingTurns caches the turns that listPendingTurns has read. It is nil until then.
	pendingTurns []huddle.Turn
	// changedTurns are the turns that were added or changed.
	changedTurns []huddle.Turn
	// account is nil in changeTurns.
	account *credit.Account
	tx      pgx.Tx
	now     time.Time
}

func (s *Service) newChange(tx pgx.Tx, account *credit.Account, locked huddle.Huddle) *change {
	return &change{Huddle: locked, stored: locked, account: account, tx: tx, now: s.clock.Now()}
}

// runTransaction commits also if run refuses the command with an apperror: what metering did before
// the refusal must stay. A command therefore refuses before any change that depends on its success.
func (s *Service) runTransaction(ctx context.Context, run func(tx pgx.Tx) error) error {
	var refusal error
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		refusal = run(tx)
		if apperror.IsInternal(refusal) {
			return refusal
		}
		return nil
	})
	if err != nil {
		return err
	}
	return refusal
}

// changeHuddle locks the account and the huddle, meters the huddle up to now, and calls edit.
// Every device of the user learns of the result.
func (s *Service) changeHuddle(ctx context.Context, ref huddle.Ref, edit func(c *change) error) (huddle.Huddle, error) {
	var result huddle.Huddle
	err := s.runTransaction(ctx, func(tx pgx.Tx) error {
		account, err := credit.LockAccount(ctx, tx, ref.UserID)
		if err != nil {
			return err
		}
		locked, err := huddle.Lock(ctx, tx, ref.UserID, ref.ID)
		if err != nil {
			return err
		}
		c := s.newChange(tx, account, locked)
		err = s.applyEdit(ctx, c, edit)
		result = c.Huddle
		return err
	})
	return result, err
}

func (s *Service) applyEdit(ctx context.Context, c *change, edit func(c *change) error) error {
	if err := c.meter(ctx, s.getHeartbeat(c.Huddle, c.now)); err != nil {
		return err
	}
	refusal := edit(c)
	if apperror.IsInternal(refusal) {
		return refusal
	}
	if err := c.publish(ctx); err != nil {
		return err
	}
	return refusal
}

// changeTurns is changeHuddle for the frequent writes of playback and generation, which happen on the
// instance of the huddle's loop. It locks only the huddle and does not meter. It emits the changed
// turns itself and does not announce the row, because NOTIFY serializes commits.
func (s *Service) changeTurns(ctx context.Context, ref huddle.Ref, edit func(c *change) error) error {
	loop := s.findLoop(ref.ID)
	hasLoop := loop != nil && loop.ref == ref
	if hasLoop {
		loop.emitMutex.Lock()
		defer loop.emitMutex.Unlock()
	}
	var c *change
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		locked, err := huddle.Lock(ctx, tx, ref.UserID, ref.ID)
		if err != nil {
			return err
		}
		c = s.newChange(tx, nil, locked)
		if err := edit(c); err != nil || c.Huddle == c.stored {
			return err
		}
		return c.save(ctx)
	})
	if err == nil && hasLoop && c.HasLoop(loop.id) {
		for _, turn := range c.changedTurns {
			loop.emitTurn(turn)
		}
	}
	return err
}

// publish saves the huddle and announces it, if it or one of its turns has changed.
func (c *change) publish(ctx context.Context) error {
	if c.Huddle == c.stored && len(c.changedTurns) == 0 {
		return nil
	}
	c.changedTurns = nil
	if err := c.save(ctx); err != nil {
		return err
	}
	return c.notify(ctx, notify.HuddleChanged)
}

func (c *change) save(ctx context.Context) error {
	hasNewSpeaker := c.CurrentSpeaker != c.stored.CurrentSpeaker
	saved, err := huddle.Save(ctx, c.tx, c.Huddle)
	if err != nil {
		return err
	}
	c.Huddle, c.stored = saved, saved
	if hasNewSpeaker {
		return c.notify(ctx, notify.SpeakerChanged)
	}
	return nil
}

func (c *change) notify(ctx context.Context, kind notify.Kind) error {
	return notify.Publish(ctx, c.tx, notify.Event{Kind: kind, UserID: c.UserID, HuddleID: c.ID})
}

func (c *change) checkEpoch(epoch int) error {
	if epoch != c.Epoch {
		return apperror.New(apperror.StaleEpoch, "epoch %d is not the huddle's epoch %d", epoch, c.Epoch)
	}
	return nil
}

// checkActive refuses a command unless the huddle is active under epoch.
func (c *change) checkActive(epoch int) error {
	if err := c.checkEpoch(epoch); err != nil || c.Status == huddle.Active {
		return err
	}
	if err := c.checkTimeLeft(); err != nil {
		return err
	}
	return apperror.New(apperror.HuddleNotActive, "huddle %s is %s", c.ID, c.Status)
}
