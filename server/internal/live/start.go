package live

import (
	"context"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/credit"
	"quintet/server/internal/huddle"
)

// minTopicLength is the API's limit in characters, applied here without surrounding spaces.
const minTopicLength = 3

// Client is an app launch or a browser tab.
type Client struct {
	ID         string
	DeviceKind string
}

// Creation is the input of CreateHuddle.
type Creation struct {
	huddle.Draft
	UserID   uuid.UUID
	Client   Client
	IsPaused bool
}

// CreateHuddle stores a huddle whose first turn is its topic. A retry returns the stored huddle.
func (s *Service) CreateHuddle(ctx context.Context, creation Creation) (huddle.Huddle, error) {
	creation.Topic = strings.TrimSpace(creation.Topic)
	if utf8.RuneCountInString(creation.Topic) < minTopicLength {
		return huddle.Huddle{}, apperror.New(apperror.InvalidRequest, "topic has fewer than %d characters", minTopicLength)
	}
	var result huddle.Huddle
	err := s.runTransaction(ctx, func(tx pgx.Tx) error {
		account, err := credit.LockAccount(ctx, tx, creation.UserID)
		if err != nil {
			return err
		}
		result, err = huddle.Get(ctx, tx, creation.UserID, creation.ID)
		if apperror.GetCode(err) == apperror.NotFound {
			result, err = s.insertHuddle(ctx, tx, account, creation)
		}
		return err
	})
	return result, err
}

func (s *Service) insertHuddle(
	ctx context.Context, tx pgx.Tx, account *credit.Account, creation Creation,
) (huddle.Huddle, error) {
	if !creation.IsPaused {
		if err := s.pauseActiveHuddle(ctx, tx, account); err != nil {
			return huddle.Huddle{}, err
		}
	}
	if account.Balance < 1 {
		return huddle.Huddle{}, apperror.New(apperror.OutOfCredits, "a new huddle needs a balance of at least 1")
	}
	inserted, err := huddle.Insert(ctx, tx, account.UserID, creation.Draft, s.clock.Now())
	if err != nil {
		return huddle.Huddle{}, err
	}
	c := s.newChange(tx, account, inserted)
	opening, err := c.addUserTurn(ctx, huddle.Turn{ID: uuid.New(), Text: creation.Topic, Source: typedSource})
	if err != nil {
		return huddle.Huddle{}, err
	}
	if creation.IsPaused {
		err = s.deleteNeverStarted(ctx, c)
	} else {
		c.activate(creation.Client)
		err = c.startRound(ctx, opening.ID)
	}
	if err != nil {
		return huddle.Huddle{}, err
	}
	err = c.publish(ctx)
	return c.Huddle, err
}

// Resumption is the input of ResumeHuddle.
type Resumption struct {
	Client Client
	// ExpectedEpoch marks an automatic resume, which never overrides what the user did elsewhere.
	ExpectedEpoch *int
	Position      *Position
}

// ResumeHuddle makes the client the audio device. If it is that already, the epoch stays.
func (s *Service) ResumeHuddle(ctx context.Context, ref huddle.Ref, resumption Resumption) (huddle.Huddle, error) {
	return s.changeHuddle(ctx, ref, func(c *change) error {
		if err := c.checkAutomaticResume(ctx, resumption); err != nil {
			return err
		}
		if c.Status == huddle.Active && c.ClientID == resumption.Client.ID {
			if err := c.applyPosition(ctx, resumption.Position); err != nil {
				return err
			}
			return c.answerLastTurn(ctx)
		}
		if c.Status != huddle.Active {
			// Metering may have just paused this huddle, which must not count as the other one.
			if err := c.publish(ctx); err != nil {
				return err
			}
			if err := s.pauseActiveHuddle(ctx, c.tx, c.account); err != nil {
				return err
			}
		}
		if err := c.discardPending(ctx, resumption.Position); err != nil {
			return err
		}
		if err := c.checkTimeLeft(); err != nil {
			return err
		}
		c.activate(resumption.Client)
		return c.answerLastTurn(ctx)
	})
}

func (c *change) checkAutomaticResume(ctx context.Context, resumption Resumption) error {
	if resumption.ExpectedEpoch == nil {
		return nil
	}
	// The same client under a newer epoch is a retry whose first response was lost.
	if c.ClientID != resumption.Client.ID {
		if err := c.checkEpoch(*resumption.ExpectedEpoch); err != nil {
			return err
		}
	}
	active, err := huddle.LockActive(ctx, c.tx, c.UserID)
	if apperror.IsInternal(err) {
		return err
	}
	isOtherActive := err == nil && active.ID != c.ID
	if c.Status == huddle.Ended || c.PauseReason == huddle.OtherHuddle || isOtherActive {
		return apperror.New(apperror.HuddleNotActive, "huddle %s was ended, or left for another huddle", c.ID)
	}
	return nil
}

// activate gives the huddle to client under a new epoch. A running stretch goes on.
func (c *change) activate(client Client) {
	if c.Status != huddle.Active {
		c.Status, c.PauseReason, c.ActiveSince = huddle.Active, "", new(c.now)
		c.LastTranscribedAt, c.HasStretchReply = nil, false
	}
	c.Epoch++
	c.ClientID, c.DeviceKind = client.ID, client.DeviceKind
	c.LoopID, c.HeartbeatAt, c.LastActivityAt = nil, new(c.now), c.now
}

// answerLastTurn starts a round if the last turn is the user's and no round is answering it.
func (c *change) answerLastTurn(ctx context.Context) error {
	if c.IsRoundOpen {
		return nil
	}
	lastTurn, err := huddle.GetLastTurn(ctx, c.tx, c.ID)
	if err != nil || lastTurn.Speaker != huddle.User {
		return err
	}
	return c.startRound(ctx, uuid.New())
}

// pauseActiveHuddle pauses and settles the user's active huddle, if there is one.
func (s *Service) pauseActiveHuddle(ctx context.Context, tx pgx.Tx, account *credit.Account) error {
	active, err := huddle.LockActive(ctx, tx, account.UserID)
	if apperror.GetCode(err) == apperror.NotFound {
		return nil
	}
	if err != nil {
		return err
	}
	return s.applyEdit(ctx, s.newChange(tx, account, active), func(c *change) error {
		return c.stop(ctx, huddle.OtherHuddle, nil)
	})
}
