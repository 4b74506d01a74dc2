// Package apimap converts between domain types and the API types that both HTTP and sockets carry.
package apimap

import (
	"fmt"
	"time"

	"quintet/server/api"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
)

// FormatHuddle returns h as it is at now.
func FormatHuddle(h huddle.Huddle, now time.Time) api.Huddle {
	return api.Huddle{
		ID:             h.ID,
		UserID:         h.UserID,
		Topic:          h.Topic,
		Goal:           omitEmpty(api.Goal(h.Goal)),
		Title:          h.Title,
		Status:         api.HuddleStatus(h.Status),
		PauseReason:    omitEmpty(api.PauseReason(h.PauseReason)),
		SummaryStatus:  api.SummaryStatus(h.SummaryStatus),
		CreatedAt:      h.CreatedAt.UTC(),
		LastActivityAt: h.LastActivityAt.UTC(),
		SecondsUsed:    h.GetSecondsUsed(now),
		ChargedMinutes: h.ChargedMinutes,
		Epoch:          h.Epoch,
		ClientID:       omitEmpty(h.ClientID),
		DeviceKind:     omitEmpty(api.DeviceKind(h.DeviceKind)),
		Version:        h.Version,
	}
}

// FormatTurn returns t with the path of its audio.
func FormatTurn(t huddle.Turn) api.Turn {
	turn := api.Turn{
		ID:                 t.ID,
		HuddleID:           t.HuddleID,
		RoundID:            t.RoundID,
		Sequence:           t.Sequence,
		Speaker:            api.Speaker(t.Speaker),
		Text:               t.Text,
		Segments:           t.Segments,
		PlayedSegmentCount: t.PlayedSegmentCount,
		Status:             api.TurnStatus(t.Status),
		IsComplete:         t.IsComplete,
		IsLastInRound:      t.IsLastInRound,
		Source:             api.TurnSource(t.Source),
		ReplyToTurnID:      t.ReplyToTurnID,
		AskedAdvisorID:     (*api.AdvisorID)(t.AskedAdvisorID),
		AttachmentID:       t.AttachmentID,
		CreatedAt:          t.CreatedAt.UTC(),
	}
	if t.Speaker != huddle.User {
		turn.AudioURL = new(fmt.Sprintf("/huddles/%s/turns/%s/audio", t.HuddleID, t.ID))
	}
	return turn
}

// ParsePosition returns nil for nil.
func ParsePosition(position *api.PlaybackPosition) *live.Position {
	if position == nil {
		return nil
	}
	return &live.Position{TurnID: position.TurnID, SegmentCount: position.SegmentCount}
}

func omitEmpty[T ~string](value T) *T {
	if value == "" {
		return nil
	}
	return &value
}
