// Package attachment stores the files of a huddle and selects their content for the panel.
package attachment

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"quintet/server/internal/apperror"
	"quintet/server/internal/clock"
	"quintet/server/internal/huddle"
	"quintet/server/internal/postgres"
	"quintet/server/internal/storage"
)

// The limits of a huddle's attachments. The document and picture packages limit their content.
const (
	MaxCountPerHuddle = 10
	MaxImageBytes     = 10 << 20
	MaxDocumentBytes  = 20 << 20
	// ProcessingTimeout limits the extraction of one document, or the rendering of one page.
	ProcessingTimeout = 20 * time.Second
	// MaxConcurrentUploadCount limits the received files that are in memory at once.
	MaxConcurrentUploadCount = 2
)

// Kind says what a file is to the panel.
type Kind string

// The kinds.
const (
	KindImage      Kind = "image"
	KindDocument   Kind = "document"
	KindDiagram    Kind = "diagram"
	KindWhiteboard Kind = "whiteboard"
)

// Attachment is one stored file.
type Attachment struct {
	ID       uuid.UUID
	HuddleID uuid.UUID
	Kind     Kind
	// FileName is for display only.
	FileName string
	// StoragePath is relative to the huddle's directory.
	StoragePath string
	MIMEType    string
	SizeBytes   int
	// PageCount is zero if the file has no pages.
	PageCount int
	// ImagePageNumbers lists the PDF pages with little or no text.
	ImagePageNumbers []int
	HasText          bool
	CreatedAt        time.Time
}

const attachmentColumns = `id, huddle_id, kind, file_name, storage_path, mime_type, size_bytes, page_count,
	image_page_numbers, extracted_text IS NOT NULL AS has_text, created_at`

// Service stores attachments.
type Service struct {
	pool        *pgxpool.Pool
	storage     storage.Directory
	clock       clock.Clock
	logger      *slog.Logger
	uploadSlots *semaphore.Weighted
}

// NewService returns a Service that keeps its files in directory.
func NewService(pool *pgxpool.Pool, directory storage.Directory, clock clock.Clock, logger *slog.Logger) *Service {
	return &Service{
		pool:        pool,
		storage:     directory,
		clock:       clock,
		logger:      logger,
		uploadSlots: semaphore.NewWeighted(MaxConcurrentUploadCount),
	}
}

// List returns the attachments of the user's huddle, oldest first.
func (s *Service) List(ctx context.Context, userID, huddleID uuid.UUID) ([]Attachment, error) {
	if _, err := huddle.Get(ctx, s.pool, userID, huddleID); err != nil {
		return nil, err
	}
	return listAttachments(ctx, s.pool, huddleID)
}

func listAttachments(ctx context.Context, db postgres.Querier, huddleID uuid.UUID) ([]Attachment, error) {
	rows, _ := db.Query(ctx, `SELECT `+attachmentColumns+` FROM attachments WHERE huddle_id = $1 ORDER BY sequence`, huddleID)
	attachments, err := pgx.CollectRows(rows, pgx.RowToStructByName[Attachment])
	if err != nil {
		return nil, fmt.Errorf("list attachments of huddle %s: %w", huddleID, err)
	}
	return attachments, nil
}

// Get returns an attachment of the user's huddle. Any other is apperror.NotFound.
func (s *Service) Get(ctx context.Context, userID, huddleID, attachmentID uuid.UUID) (Attachment, error) {
	attachments, err := s.List(ctx, userID, huddleID)
	if err != nil {
		return Attachment{}, err
	}
	if found, exists := findAttachment(attachments, attachmentID); exists {
		return found, nil
	}
	return Attachment{}, newNotFoundError(attachmentID)
}

func findAttachment(attachments []Attachment, attachmentID uuid.UUID) (Attachment, bool) {
	for _, candidate := range attachments {
		if candidate.ID == attachmentID {
			return candidate, true
		}
	}
	return Attachment{}, false
}

// GetExtractedText returns the text with a form feed between pages, or nil if there is none.
func (s *Service) GetExtractedText(ctx context.Context, attachment Attachment) (*string, error) {
	var text *string
	err := s.pool.QueryRow(ctx, `SELECT extracted_text FROM attachments WHERE id = $1`, attachment.ID).Scan(&text)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, newNotFoundError(attachment.ID)
	}
	if err != nil {
		return nil, fmt.Errorf("get text of attachment %s: %w", attachment.ID, err)
	}
	return text, nil
}

// OpenContent opens the stored file.
func (s *Service) OpenContent(attachment Attachment) (*os.File, error) {
	return os.Open(s.getContentPath(attachment))
}

// SetKind marks an image as a diagram, or the reverse.
func (s *Service) SetKind(ctx context.Context, attachment Attachment, kind Kind) (Attachment, error) {
	if attachment.Kind != KindImage && attachment.Kind != KindDiagram {
		return Attachment{}, apperror.New(apperror.InvalidRequest, "kind of a %s cannot change", attachment.Kind)
	}
	if _, err := s.pool.Exec(ctx, `UPDATE attachments SET kind = $2 WHERE id = $1`, attachment.ID, kind); err != nil {
		return Attachment{}, fmt.Errorf("set kind of attachment %s: %w", attachment.ID, err)
	}
	attachment.Kind = kind
	return attachment, nil
}

// Delete removes the attachment with its turn, passages, file and previews.
func (s *Service) Delete(ctx context.Context, attachment Attachment) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM attachments WHERE id = $1`, attachment.ID); err != nil {
		return fmt.Errorf("delete attachment %s: %w", attachment.ID, err)
	}
	return os.RemoveAll(filepath.Dir(s.getContentPath(attachment)))
}

func (s *Service) getContentPath(attachment Attachment) string {
	return s.storage.GetHuddlePath(attachment.HuddleID, attachment.StoragePath)
}

func newNotFoundError(attachmentID uuid.UUID) error {
	return apperror.New(apperror.NotFound, "attachment %s does not exist", attachmentID)
}
