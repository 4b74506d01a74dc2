package huddle

import (
	"strings"
	"time"

	"github.com/google/uuid"
)

// Speaker is the user or an advisor's id.
type Speaker string

// The speakers.
const (
	User       Speaker = "user"
	Skeptic    Speaker = "skeptic"
	Builder    Speaker = "builder"
	Strategist Speaker = "strategist"
	Humanist   Speaker = "humanist"
	Explorer   Speaker = "explorer"
)

// TurnStatus says whether the user has heard a turn. Played and discarded are final.
type TurnStatus string

// The turn statuses.
const (
	TurnPending   TurnStatus = "pending"
	TurnPlayed    TurnStatus = "played"
	TurnDiscarded TurnStatus = "discarded"
)

// Turn is one contribution to a huddle.
type Turn struct {
	ID       uuid.UUID
	HuddleID uuid.UUID
	RoundID  uuid.UUID
	Sequence int
	Speaker  Speaker
	// Text holds the user's words, or the advisor's played segments.
	Text string
	// Segments holds an advisor's generated text, played or not.
	Segments           []string
	PlayedSegmentCount int
	Status             TurnStatus
	IsComplete         bool
	IsLastInRound      bool
	Source             string
	ReplyToTurnID      *uuid.UUID
	AskedAdvisorID     *Speaker
	// AttachmentID is set on a user turn that shares a file.
	AttachmentID *uuid.UUID
	CreatedAt    time.Time
}

// Play records that playback of the first segmentCount segments has started. It never goes back.
func (t *Turn) Play(segmentCount int) {
	t.PlayedSegmentCount = max(t.PlayedSegmentCount, min(segmentCount, len(t.Segments)))
	t.Text = strings.Join(t.Segments[:t.PlayedSegmentCount], " ")
	t.updateStatus()
}

// Complete records that no further segment will arrive.
func (t *Turn) Complete() {
	t.IsComplete = true
	t.updateStatus()
}

// Discard cuts the turn to its played segments, which makes its status final.
func (t *Turn) Discard() {
	t.Segments = t.Segments[:t.PlayedSegmentCount]
	t.Complete()
}

func (t *Turn) updateStatus() {
	switch {
	case !t.IsComplete || t.PlayedSegmentCount < len(t.Segments):
		t.Status = TurnPending
	case len(t.Segments) == 0:
		t.Status = TurnDiscarded
	default:
		t.Status = TurnPlayed
	}
}

// Progress is a comparable summary of everything that can change in a turn.
type Progress struct {
	Status             TurnStatus
	SegmentCount       int
	PlayedSegmentCount int
	IsComplete         bool
}

// GetProgress returns the turn's Progress.
func (t Turn) GetProgress() Progress {
	return Progress{t.Status, len(t.Segments), t.PlayedSegmentCount, t.IsComplete}
}
