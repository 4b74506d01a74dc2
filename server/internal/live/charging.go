package live

import (
	"context"
	"time"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

// HeartbeatTimeout is how long an active huddle may go without a heartbeat. It is also the least
// that a stretch which ends in a disconnect is charged for.
const HeartbeatTimeout = 15 * time.Second

// meter charges the minutes that an active huddle has completed, and pauses it if its last
// heartbeat is too old or its time is used up.
func (c *change) meter(ctx context.Context, heartbeat time.Time) error {
	if c.Status != huddle.Active {
		return nil
	}
	isDisconnected := c.now.Sub(heartbeat) >= HeartbeatTimeout
	activeTime := c.GetActiveTime(c.now)
	if isDisconnected {
		activeTime = max(c.GetActiveTime(heartbeat), c.GetActiveTime(c.ActiveSince.Add(HeartbeatTimeout)))
	}
	timeLimit := c.GetTimeLimit(c.account.Balance)
	switch {
	case activeTime >= timeLimit:
		return c.pause(ctx, huddle.OutOfCredits, timeLimit)
	case isDisconnected:
		return c.pause(ctx, huddle.Disconnected, activeTime)
	default:
		return c.chargeUpTo(ctx, int(activeTime/time.Minute))
	}
}

// pause ends the running stretch at activeTime and charges the started minute.
func (c *change) pause(ctx context.Context, reason huddle.PauseReason, activeTime time.Duration) error {
	c.Status, c.PauseReason = huddle.Paused, reason
	c.ActiveMs, c.ActiveSince = activeTime.Milliseconds(), nil
	c.LoopID, c.IsRoundOpen, c.CurrentSpeaker = nil, false, huddle.User
	if err := c.chargeUpTo(ctx, countStartedMinutes(activeTime)); err != nil {
		return err
	}
	if reason == huddle.Disconnected {
		// The device may go on playing what it has fetched. Its next command says how far it got.
		return nil
	}
	return c.discardPending(ctx, nil)
}

// stop applies the device's last position and pauses the huddle now, if it is active.
func (c *change) stop(ctx context.Context, reason huddle.PauseReason, position *Position) error {
	if err := c.discardPending(ctx, position); err != nil || c.Status != huddle.Active {
		return err
	}
	return c.pause(ctx, reason, c.GetActiveTime(c.now))
}

// pauseForModelFailure drops the time of a stretch that produced nothing, and otherwise refunds
// the running minute.
func (c *change) pauseForModelFailure(ctx context.Context) error {
	stretchStart := c.GetActiveTime(*c.ActiveSince)
	if !c.HasStretchReply && c.LastTranscribedAt == nil {
		if err := c.pause(ctx, huddle.PanelUnavailable, stretchStart); err != nil {
			return err
		}
		excessCount := c.ChargedMinutes - countStartedMinutes(stretchStart)
		c.rewindTo(stretchStart)
		if excessCount == 0 {
			return nil
		}
		return c.account.Refund(ctx, c.ID, excessCount, c.now)
	}

	activeTime := c.GetActiveTime(c.now)
	wholeMinutes := activeTime.Truncate(time.Minute)
	if err := c.pause(ctx, huddle.PanelUnavailable, activeTime); err != nil || activeTime == wholeMinutes {
		return err
	}
	isRefunded, err := c.account.RefundMinute(ctx, c.ID, c.now)
	if isRefunded {
		c.rewindTo(wholeMinutes)
	}
	return err
}

// rewindTo sets the time of a paused huddle back, with everything that is measured in it.
func (c *change) rewindTo(activeTime time.Duration) {
	c.ActiveMs, c.ChargedMinutes = activeTime.Milliseconds(), countStartedMinutes(activeTime)
	c.RoundBudgetMs = min(c.RoundBudgetMs, (activeTime + roundBurstTime).Milliseconds())
}

func (c *change) chargeUpTo(ctx context.Context, minuteCount int) error {
	dueCount := minuteCount - c.ChargedMinutes
	if dueCount <= 0 {
		return nil
	}
	c.ChargedMinutes = minuteCount
	return c.account.Charge(ctx, c.ID, dueCount, c.now)
}

// checkTimeLeft refuses a command if neither credit nor paid time remains.
func (c *change) checkTimeLeft() error {
	if c.GetActiveTime(c.now) >= c.GetTimeLimit(c.account.Balance) {
		return apperror.New(apperror.OutOfCredits, "the balance is 0 and huddle %s has no paid time left", c.ID)
	}
	return nil
}

func countStartedMinutes(activeTime time.Duration) int {
	return int((activeTime + time.Minute - 1) / time.Minute)
}
