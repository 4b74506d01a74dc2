package attachment

import "github.com/google/uuid"

// MaterialQuery describes what the next advisor turn is about.
type MaterialQuery struct {
	HuddleID uuid.UUID
	// Text holds the user's latest words. A mention of "page 12" or "slide 12" selects that page.
	Text string
	// SharedAttachmentIDs are the files that the round is about. Their content goes first.
	SharedAttachmentIDs []uuid.UUID
	// MaxTextBytes limits the total length of the passages.
	MaxTextBytes int
	// MaxImageCount is zero for a model without vision.
	MaxImageCount int
}

// Material is the content that is relevant to a MaterialQuery, most relevant first.
type Material struct {
	// Files lists every attachment of the huddle, oldest first.
	Files    []FileSummary
	Passages []Passage
	Images   []Image
}

// FileSummary names one attachment.
type FileSummary struct {
	ID        uuid.UUID
	FileName  string
	Kind      string
	PageCount int
	HasText   bool
}

// Passage is text from a document. PageNumber is zero if the format has no pages.
type Passage struct {
	FileName   string
	PageNumber int
	Text       string
}

// Image is a picture, or a PDF page without text. PageNumber is zero for a picture.
type Image struct {
	FileName   string
	PageNumber int
	MIMEType   string
	Data       []byte
}
