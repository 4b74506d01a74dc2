package huddle

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
)

// maxTitleLength is the API's limit, in characters.
const maxTitleLength = 120

// Draft is what the user enters for a new huddle.
type Draft struct {
	ID    uuid.UUID
	Topic string
	Goal  string
}

// Insert stores a paused huddle without turns. An id that is taken is apperror.IDConflict.
func Insert(ctx context.Context, tx pgx.Tx, userID uuid.UUID, draft Draft, now time.Time) (Huddle, error) {
	inserted, err := queryOne[Huddle](ctx, tx, "new huddle", `
		INSERT INTO huddles (id, user_id, topic, goal, title, status, created_at, last_activity_at)
		VALUES ($1, $2, $3, nullif($4, ''), $5, 'paused', $6, $6)
		ON CONFLICT (id) DO NOTHING RETURNING `+huddleColumns,
		draft.ID, userID, draft.Topic, draft.Goal, formatTitle(draft.Topic), now)
	if apperror.GetCode(err) == apperror.NotFound {
		return Huddle{}, apperror.New(apperror.IDConflict, "huddle id %s is taken", draft.ID)
	}
	return inserted, err
}

// Save writes the live state of a locked huddle, increments its version and returns the row.
// The title and the summary status have their own writers.
func Save(ctx context.Context, tx pgx.Tx, h Huddle) (Huddle, error) {
	return queryOne[Huddle](ctx, tx, "saved huddle", `
		UPDATE huddles SET status = $2, pause_reason = $3,
			epoch = $4, client_id = $5, device_kind = $6, loop_id = $7, heartbeat_at = $8,
			active_ms = $9, active_since = $10, charged_minutes = $11,
			last_transcribed_at = $12, has_stretch_reply = $13,
			round_id = $14, is_round_open = $15, round_budget_ms = $16, last_sequence = $17, current_speaker = $18,
			last_activity_at = $19, deleted_at = $20, version = version + 1
		WHERE id = $1 RETURNING `+huddleColumns,
		h.ID, h.Status, h.PauseReason,
		h.Epoch, h.ClientID, h.DeviceKind, h.LoopID, h.HeartbeatAt,
		h.ActiveMs, h.ActiveSince, h.ChargedMinutes,
		h.LastTranscribedAt, h.HasStretchReply,
		h.RoundID, h.IsRoundOpen, h.RoundBudgetMs, h.LastSequence, h.CurrentSpeaker,
		h.LastActivityAt, h.DeletedAt)
}

// Rename sets a title that no generated title replaces.
func Rename(ctx context.Context, tx pgx.Tx, userID, huddleID uuid.UUID, title string) (Huddle, error) {
	title = formatTitle(title)
	if title == "" {
		return Huddle{}, apperror.New(apperror.InvalidRequest, "title is blank")
	}
	return queryOne[Huddle](ctx, tx, "huddle", `
		UPDATE huddles SET title = $3, title_source = 'user', version = version + 1
		WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL RETURNING `+huddleColumns, userID, huddleID, title)
}

// formatTitle returns text as one line of at most maxTitleLength characters.
func formatTitle(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxTitleLength {
		return string(characters)
	}
	return strings.TrimSpace(string(characters[:maxTitleLength-1])) + "…"
}
