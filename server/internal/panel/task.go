package panel

import (
	"quintet/server/internal/attachment"
	"quintet/server/internal/huddle"
)

// Task is the data of one prompt template. Its texts are escaped and fit the model's context.
type Task interface {
	// Kind names the template in the prompts directory.
	Kind() string
}

// Line is one contribution as the model reads it.
type Line struct {
	// Number is the Sequence of the turn.
	Number  int
	Speaker huddle.Speaker
	Name    string
	Text    string
}

// Background is the discussion so far.
type Background struct {
	Topic string
	// Notes is the rolling summary of the turns before Lines.
	Notes string
	// Excerpts sample the turns that neither Notes nor Lines cover.
	Excerpts   []Line
	Lines      []Line
	IsNumbered bool
	// NeedsCare is set once the user has spoken of harming themselves.
	NeedsCare bool
}

// File describes an attachment.
type File struct {
	Name      string
	Kind      string
	PageCount int
	// IsReadable is false if the model gets neither text nor an image of the file.
	IsReadable bool
}

// Material is the content of attachments in one prompt.
type Material struct {
	Files      []File
	Passages   []attachment.Passage
	ImageNames []string
	// SharedFile is the file that the round is about, if any.
	SharedFile        *File
	HasUnreadableFile bool
}

// TurnTask asks for one advisor turn.
type TurnTask struct {
	Background
	Goal     Goal
	UserName string
	Material Material
	// Candidates are the advisors among whom the model chooses. Speaker speaks if it names none of them.
	Candidates []Advisor
	Speaker    Advisor
	Intent     Intent
	// Target is the advisor turn that this one replies to, if any.
	Target     *Line
	PointsMade []Line
	// Role is the counterpart that Speaker plays, with IntentRolePlay.
	Role          string
	IsDebrief     bool
	IsSensitive   bool
	IsLastInRound bool
}

// TitleTask asks for a huddle's title.
type TitleTask struct {
	Topic string
}

// MemoryTask asks for a rolling summary that covers Notes and Lines.
type MemoryTask struct {
	Background
	MaxWordCount int
}

// SummaryTask asks for one advisor's perspective.
type SummaryTask struct {
	Background
	Advisor Advisor
	// Statements sample the advisor's turns. There are none if the advisor did not speak.
	Statements []Line
	// IsRetry is set after a draft that stated a verdict or gave professional advice.
	IsRetry bool
}

// PointsTask asks for the disagreements and open questions.
type PointsTask struct {
	Background
}

// Kind implements Task.
func (TurnTask) Kind() string { return "turn" }

// Kind implements Task.
func (TitleTask) Kind() string { return "title" }

// Kind implements Task.
func (MemoryTask) Kind() string { return "memory" }

// Kind implements Task.
func (SummaryTask) Kind() string { return "summary" }

// Kind implements Task.
func (PointsTask) Kind() string { return "points" }
