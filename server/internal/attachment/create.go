package attachment

import (
	"context"
	"fmt"
	"os"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment/picture"
	"quintet/server/internal/huddle"
	"quintet/server/internal/postgres"
)

// Create reads upload and stores it. A repeated attachmentID returns the first result.
// requestedKind applies to images only, and may be empty.
func (s *Service) Create(ctx context.Context, upload *Upload, attachmentID uuid.UUID, requestedKind Kind) (Attachment, error) {
	siblings, err := listAttachments(ctx, s.pool, upload.huddleID)
	if err != nil {
		return Attachment{}, err
	}
	if existing, exists := findAttachment(siblings, attachmentID); exists {
		return existing, nil
	}
	if len(siblings) >= MaxCountPerHuddle {
		return Attachment{}, newLimitError()
	}

	if err := s.uploadSlots.Acquire(ctx, 1); err != nil {
		return Attachment{}, fmt.Errorf("wait for an upload slot: %w", err)
	}
	defer s.uploadSlots.Release(1)

	created, read, err := s.processUpload(ctx, upload, requestedKind)
	if err != nil {
		return Attachment{}, err
	}
	created.ID = attachmentID
	// A commit that is cancelled halfway could store a row whose file Close then removes.
	err = s.insertAttachment(context.WithoutCancel(ctx), upload.userID, created, read)
	if postgres.GetState(err) == postgres.UniqueViolation {
		return s.resolveDuplicateID(ctx, upload, attachmentID)
	}
	if err != nil {
		return Attachment{}, err
	}
	upload.isStored = true
	return created, nil
}

func (s *Service) processUpload(ctx context.Context, upload *Upload, requestedKind Kind) (Attachment, content, error) {
	data, err := os.ReadFile(upload.contentPath)
	if err != nil {
		return Attachment{}, content{}, fmt.Errorf("read upload: %w", err)
	}
	read, err := readContent(ctx, data)
	if err != nil {
		return Attachment{}, content{}, err
	}
	created := Attachment{
		HuddleID:         upload.huddleID,
		Kind:             KindDocument,
		FileName:         upload.fileName,
		StoragePath:      upload.storagePath,
		MIMEType:         read.mimeType,
		SizeBytes:        len(data),
		PageCount:        read.getPageCount(),
		ImagePageNumbers: read.listImagePageNumbers(),
		HasText:          read.getText() != nil,
		CreatedAt:        s.clock.Now(),
	}
	if read.bitmap == nil {
		return created, read, nil
	}

	created.Kind = KindImage
	if requestedKind == KindDiagram || requestedKind == KindWhiteboard {
		created.Kind = requestedKind
	}
	if data, created.MIMEType, err = encodeImage(read); err != nil {
		return Attachment{}, content{}, err
	}
	created.SizeBytes = len(data)
	// The original is overwritten, because its metadata can hold a location.
	if err := os.WriteFile(upload.contentPath, data, 0o600); err != nil {
		return Attachment{}, content{}, fmt.Errorf("write image: %w", err)
	}
	return created, read, s.writeImagePreviews(created, read.bitmap)
}

// encodeImage keeps a PNG lossless while it fits MaxImageBytes.
func encodeImage(read content) (data []byte, mimeType string, err error) {
	if read.mimeType == picture.PNG {
		if data, err = picture.EncodePNG(read.bitmap); err != nil || len(data) <= MaxImageBytes {
			return data, picture.PNG, err
		}
	}
	data, err = picture.EncodeJPEG(read.bitmap)
	return data, picture.JPEG, err
}

func (s *Service) insertAttachment(ctx context.Context, userID uuid.UUID, created Attachment, read content) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := insertPassages(ctx, tx, created.ID, splitPassages(read.pages)); err != nil {
			return err
		}
		// The row lock serializes the huddle's uploads, and excludes its deletion.
		if _, err := huddle.Lock(ctx, tx, userID, created.HuddleID); err != nil {
			return err
		}
		inserted, err := tx.Exec(ctx, `INSERT INTO attachments (id, huddle_id, kind, file_name, storage_path,
				mime_type, size_bytes, page_count, image_page_numbers, extracted_text, created_at)
			SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11
			WHERE (SELECT count(*) FROM attachments WHERE huddle_id = $2 AND id <> $1) < $12`,
			created.ID, created.HuddleID, created.Kind, created.FileName, created.StoragePath, created.MIMEType,
			created.SizeBytes, created.PageCount, created.ImagePageNumbers, read.getText(), created.CreatedAt,
			MaxCountPerHuddle)
		if err != nil {
			return fmt.Errorf("insert attachment %s: %w", created.ID, err)
		}
		if inserted.RowsAffected() == 0 {
			return newLimitError()
		}
		return nil
	})
}

// resolveDuplicateID returns the attachment that a concurrent retry stored.
func (s *Service) resolveDuplicateID(ctx context.Context, upload *Upload, attachmentID uuid.UUID) (Attachment, error) {
	existing, err := s.Get(ctx, upload.userID, upload.huddleID, attachmentID)
	if apperror.GetCode(err) == apperror.NotFound {
		return Attachment{}, apperror.New(apperror.IDConflict, "id %s belongs to another attachment", attachmentID)
	}
	return existing, err
}

func newLimitError() error {
	return apperror.New(apperror.AttachmentLimit, "huddle has reached the limit of %d attachments", MaxCountPerHuddle)
}
