package live

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

const (
	typedSource = "typed"
	voiceSource = "voice"
)

// TurnCreation is the input of CreateTurn.
type TurnCreation struct {
	ID             uuid.UUID
	Epoch          int
	Text           string
	Source         string
	AskedAdvisorID *huddle.Speaker
	Position       *Position
}

// CreateTurn stores the user's words, discards the pending turns and starts a round with the turn's id.
// A retry returns the stored turn, whatever has happened to the huddle since.
func (s *Service) CreateTurn(ctx context.Context, ref huddle.Ref, creation TurnCreation) (huddle.Turn, error) {
	text := strings.TrimSpace(creation.Text)
	if text == "" {
		return huddle.Turn{}, apperror.New(apperror.InvalidRequest, "text is blank")
	}
	var turn huddle.Turn
	_, err := s.changeHuddle(ctx, ref, func(c *change) (err error) {
		if turn, err = c.getUserTurn(ctx, creation.ID, false); apperror.GetCode(err) != apperror.NotFound {
			return err
		}
		if err := c.checkActive(creation.Epoch); err != nil {
			return err
		}
		turn, err = c.addUserTurn(ctx, huddle.Turn{
			ID: creation.ID, Text: text, Source: creation.Source, AskedAdvisorID: creation.AskedAdvisorID,
		})
		if err != nil {
			return err
		}
		return c.replaceRound(ctx, turn.ID, creation.Position)
	})
	return turn, err
}

// ShareAttachment adds a user turn with the attachment's id, once. An active huddle starts a round.
func (s *Service) ShareAttachment(ctx context.Context, userID, huddleID, attachmentID uuid.UUID) error {
	_, err := s.changeHuddle(ctx, huddle.Ref{ID: huddleID, UserID: userID}, func(c *change) error {
		if _, err := c.getUserTurn(ctx, attachmentID, true); apperror.GetCode(err) != apperror.NotFound {
			return err
		}
		_, err := c.addUserTurn(ctx, huddle.Turn{ID: attachmentID, Source: typedSource, AttachmentID: &attachmentID})
		if err != nil || c.Status != huddle.Active {
			return err
		}
		return c.replaceRound(ctx, attachmentID, nil)
	})
	return err
}

// getUserTurn returns apperror.NotFound if turnID is free in this huddle, and apperror.IDConflict if
// another kind of turn or a round without a user turn has it.
func (c *change) getUserTurn(ctx context.Context, turnID uuid.UUID, hasAttachment bool) (huddle.Turn, error) {
	turn, err := huddle.GetTurn(ctx, c.tx, c.UserID, c.ID, turnID)
	if err == nil && turn.Speaker == huddle.User && (turn.AttachmentID != nil) == hasAttachment {
		return turn, nil
	}
	if apperror.GetCode(err) == apperror.NotFound {
		_, err = huddle.GetRound(ctx, c.tx, c.ID, turnID)
	}
	if err != nil {
		return huddle.Turn{}, err
	}
	return huddle.Turn{}, apperror.New(apperror.IDConflict, "turn id %s is taken", turnID)
}

func (c *change) addUserTurn(ctx context.Context, turn huddle.Turn) (huddle.Turn, error) {
	turn.RoundID, turn.Speaker, turn.Status, turn.IsComplete = turn.ID, huddle.User, huddle.TurnPlayed, true
	inserted, err := c.addTurn(ctx, turn)
	if err == nil {
		c.LastActivityAt = c.now
	}
	return inserted, err
}

func (c *change) addTurn(ctx context.Context, turn huddle.Turn) (huddle.Turn, error) {
	turn.HuddleID, turn.Sequence, turn.CreatedAt = c.ID, c.LastSequence+1, c.now
	inserted, err := huddle.InsertTurn(ctx, c.tx, turn)
	if err == nil {
		c.LastSequence, c.changedTurns = inserted.Sequence, append(c.changedTurns, inserted)
	}
	return inserted, err
}
