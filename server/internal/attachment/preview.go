package attachment

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io/fs"
	"os"
	"path/filepath"

	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment/document"
	"quintet/server/internal/attachment/picture"
	"quintet/server/internal/storage"
)

// PreviewSize is the longer edge of a preview, in pixels.
type PreviewSize int

// The preview sizes.
const (
	Thumbnail PreviewSize = 480
	Large     PreviewSize = 2048
	// modelInput is legible to a vision model, and costs about 1,000 tokens.
	modelInput PreviewSize = 1024
)

// GetPreview returns an image, or one page of a PDF, as JPEG. A page is rendered on first use.
func (s *Service) GetPreview(ctx context.Context, attachment Attachment, pageNumber int, size PreviewSize) ([]byte, error) {
	isPDFPage := attachment.MIMEType == PDF && pageNumber <= attachment.PageCount
	isImage := attachment.Kind != KindDocument && pageNumber == 1
	if !isPDFPage && !isImage {
		return nil, apperror.New(apperror.NotFound, "attachment %s has no preview of page %d", attachment.ID, pageNumber)
	}
	previewPath := s.getPreviewPath(attachment, pageNumber, size)
	preview, err := os.ReadFile(previewPath)
	if isImage || !errors.Is(err, fs.ErrNotExist) {
		return preview, err
	}

	file, err := s.OpenContent(attachment)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	bitmap, err := document.RenderPDFPage(ctx, file, pageNumber, int(size), ProcessingTimeout)
	if err != nil {
		return nil, err
	}
	if preview, err = picture.EncodeJPEG(bitmap); err != nil {
		return nil, err
	}
	if err := storage.WriteAtomically(previewPath, preview); err != nil {
		s.logger.WarnContext(ctx, "preview is not cached", "attachmentId", attachment.ID, "error", err)
	}
	return preview, nil
}

func (s *Service) writeImagePreviews(attachment Attachment, bitmap image.Image) error {
	// Each size is scaled from the previous one.
	for _, size := range []PreviewSize{Large, modelInput, Thumbnail} {
		bitmap = picture.Fit(bitmap, int(size))
		preview, err := picture.EncodeJPEG(bitmap)
		if err != nil {
			return err
		}
		if err := storage.WriteAtomically(s.getPreviewPath(attachment, 1, size), preview); err != nil {
			return fmt.Errorf("write preview: %w", err)
		}
	}
	return nil
}

func (s *Service) getPreviewPath(attachment Attachment, pageNumber int, size PreviewSize) string {
	return filepath.Join(filepath.Dir(s.getContentPath(attachment)), fmt.Sprintf("page-%d-%dpx.jpg", pageNumber, size))
}
