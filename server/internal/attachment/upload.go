package attachment

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

const (
	maxFileNameLength = 120
	defaultFileName   = "Attachment"
)

// Upload is a file on disk that is not yet an attachment. Call Close when the request ends.
type Upload struct {
	userID      uuid.UUID
	huddleID    uuid.UUID
	fileName    string
	storagePath string
	contentPath string
	isStored    bool
}

// Receive streams content into a new directory of the user's huddle.
func (s *Service) Receive(ctx context.Context, userID, huddleID uuid.UUID, fileName string, content io.Reader) (*Upload, error) {
	if _, err := huddle.Get(ctx, s.pool, userID, huddleID); err != nil {
		return nil, err
	}
	// The directory is not named after the attachment's id, which concurrent retries share.
	storagePath := filepath.Join("attachments", uuid.NewString(), "content")
	upload := &Upload{
		userID:      userID,
		huddleID:    huddleID,
		fileName:    cleanFileName(fileName),
		storagePath: storagePath,
		contentPath: s.storage.GetHuddlePath(huddleID, storagePath),
	}
	if err := writeContent(upload.contentPath, content); err != nil {
		return nil, errors.Join(err, upload.Close())
	}
	return upload, nil
}

// Close removes the upload's files, unless Create has stored it.
func (u *Upload) Close() error {
	if u.isStored {
		return nil
	}
	return os.RemoveAll(filepath.Dir(u.contentPath))
}

func writeContent(path string, content io.Reader) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return fmt.Errorf("create upload directory: %w", err)
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return fmt.Errorf("create upload file: %w", err)
	}
	sizeBytes, err := io.Copy(file, io.LimitReader(content, MaxDocumentBytes+1))
	if err = errors.Join(err, file.Close()); err != nil {
		return fmt.Errorf("write upload file: %w", err)
	}
	if sizeBytes > MaxDocumentBytes {
		return apperror.New(apperror.FileTooLarge, "file exceeds %d bytes", MaxDocumentBytes)
	}
	return nil
}

// cleanFileName returns one line without directories, or characters that reorder text.
func cleanFileName(fileName string) string {
	fileName = fileName[strings.LastIndexAny(fileName, `/\`)+1:]
	fileName = strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return ' '
		}
		return character
	}, fileName)
	characters := []rune(norm.NFC.String(strings.Join(strings.Fields(fileName), " ")))
	if len(characters) > maxFileNameLength {
		// The end is kept, because it holds the extension.
		const half = maxFileNameLength / 2
		return string(characters[:half-1]) + "…" + string(characters[len(characters)-half:])
	}
	return cmp.Or(string(characters), defaultFileName)
}
