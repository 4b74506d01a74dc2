package attachment

import (
	"bytes"
	"context"
	"image"
	"strings"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"

	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment/document"
	"quintet/server/internal/attachment/picture"
)

// The MIME types of documents.
const (
	PDF  = "application/pdf"
	DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
	TXT  = "text/plain"
)

// minTextPageLength is above the length of a scanner's stamp or a page number.
const minTextPageLength = 30

// content is what an uploaded file holds: a bitmap or pages.
type content struct {
	mimeType string
	bitmap   image.Image
	pages    []document.Page
}

// readContent detects the type from data alone.
func readContent(ctx context.Context, data []byte) (content, error) {
	if len(data) == 0 {
		return content{}, newEmptyFileError()
	}
	detected := mimetype.Detect(data)
	for format := detected; format != nil; format = format.Parent() {
		if picture.IsSupported(format.String()) {
			return readImage(data, format.String())
		}
	}

	read, err := readDocument(ctx, data, detected)
	if err != nil {
		return content{}, err
	}
	// A PDF without text still has pages to look at.
	if read.getText() == nil && (read.mimeType != PDF || len(read.pages) == 0) {
		return content{}, newEmptyFileError()
	}
	return read, nil
}

func readImage(data []byte, mimeType string) (content, error) {
	if len(data) > MaxImageBytes {
		return content{}, apperror.New(apperror.FileTooLarge, "image exceeds %d bytes", MaxImageBytes)
	}
	bitmap, err := picture.Decode(data, mimeType)
	return content{mimeType: mimeType, bitmap: bitmap}, err
}

func readDocument(ctx context.Context, data []byte, detected *mimetype.MIME) (content, error) {
	unsupportedError := apperror.New(apperror.UnsupportedFileType, "File type not supported: %s", detected)
	switch {
	case detected.Is(PDF):
		pages, err := document.ReadPDF(ctx, bytes.NewReader(data), ProcessingTimeout)
		return content{mimeType: PDF, pages: pages}, err
	// Detection reads only the first entries of an archive, so a DOCX can pass for a plain ZIP.
	case detected.Is(DOCX), detected.Is("application/zip"):
		pages, err := document.ReadDOCX(ctx, data, ProcessingTimeout)
		return content{mimeType: DOCX, pages: pages}, err
	case isSubtype(detected, "application/x-ole-storage") && document.IsEncryptedDOCX(data):
		return content{}, apperror.New(apperror.PasswordRequired, "document is password-protected")
	case detected.Is("text/rtf"), detected.Is("text/html"), detected.Is("image/svg+xml"):
		return content{}, unsupportedError
	}
	// Text has no signature: a stray NUL, or first letters such as "MZ", make it pass for binary.
	pages, err := document.ReadText(data)
	if err != nil && !isSubtype(detected, TXT) {
		return content{}, unsupportedError
	}
	return content{mimeType: TXT, pages: pages}, err
}

func isSubtype(format *mimetype.MIME, mimeType string) bool {
	return format != nil && (format.Is(mimeType) || isSubtype(format.Parent(), mimeType))
}

// getText returns the pages with a form feed between them, or nil if none has text.
func (c content) getText() *string {
	texts := make([]string, len(c.pages))
	for index, page := range c.pages {
		texts[index] = page.Text
	}
	text := strings.Join(texts, "\f")
	if strings.TrimSpace(text) == "" {
		return nil
	}
	return &text
}

func (c content) getPageCount() int {
	pageCount := 0
	for _, page := range c.pages {
		pageCount = max(pageCount, page.Number)
	}
	return pageCount
}

func (c content) listImagePageNumbers() []int {
	pageNumbers := []int{}
	for _, page := range c.pages {
		if c.mimeType == PDF && utf8.RuneCountInString(page.Text) < minTextPageLength {
			pageNumbers = append(pageNumbers, page.Number)
		}
	}
	return pageNumbers
}

func newEmptyFileError() error {
	return apperror.New(apperror.EmptyFile, "file has no content")
}
