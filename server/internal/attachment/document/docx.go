package document

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/xml"
	"fmt"
	"io"
	"path"
	"slices"
	"strings"
	"time"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"quintet/server/internal/apperror"
)

// MaxDOCXBytes limits the decompressed size of the XML parts that are read.
const MaxDOCXBytes = 64 << 20

// supplementTypes are the relationship types of the parts that follow the body, in reading order.
var supplementTypes = []string{"footnotes", "endnotes", "header", "footer"}

// IsEncryptedDOCX reports whether an OLE container wraps a password-protected Office file.
func IsEncryptedDOCX(container []byte) bool {
	streamName, _ := unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM).NewEncoder().Bytes([]byte("EncryptedPackage"))
	return bytes.Contains(container, streamName)
}

// ReadDOCX returns the body with tracked changes accepted, then the notes, headers and footers.
// The body has page numbers only if the file records page breaks.
func ReadDOCX(ctx context.Context, data []byte, timeout time.Duration) ([]Page, error) {
	ctx, cancel := withTimeLimit(ctx, timeout)
	defer cancel()
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, newDamagedError(err)
	}
	file := docxFile{archive: archive, remainingBytes: MaxDOCXBytes}

	mainParts, err := file.listRelatedParts("", "officeDocument")
	if err != nil {
		return nil, err
	}
	if len(mainParts) == 0 || !strings.HasPrefix(mainParts[0], "word/") {
		return nil, apperror.New(apperror.UnsupportedFileType, "ZIP archive holds no Word document")
	}
	pageTexts, err := file.readText(ctx, mainParts[0])
	if err != nil {
		return nil, err
	}
	supplements, err := file.readSupplements(ctx, mainParts[0])
	if err != nil {
		return nil, err
	}

	pages := make([]Page, len(pageTexts))
	for index, text := range pageTexts {
		pages[index].Text = text
		if len(pageTexts) > 1 {
			pages[index].Number = index + 1
		}
	}
	if supplements != "" {
		pages = append(pages, Page{Text: supplements})
	}
	return pages, nil
}

type docxFile struct {
	archive        *zip.Reader
	remainingBytes uint64
}

func (f *docxFile) readSupplements(ctx context.Context, mainPart string) (string, error) {
	parts, err := f.listRelatedParts(mainPart, supplementTypes...)
	if err != nil {
		return "", err
	}
	var texts []string
	for _, part := range parts {
		pageTexts, err := f.readText(ctx, part)
		if err != nil {
			return "", err
		}
		// Sections usually repeat the same header.
		if text := strings.Join(pageTexts, "\n"); text != "" && !slices.Contains(texts, text) {
			texts = append(texts, text)
		}
	}
	return strings.Join(texts, "\n\n"), nil
}

// listRelatedParts returns the parts that sourcePart links to, in the order of relationshipTypes.
// An empty sourcePart is the package itself.
func (f *docxFile) listRelatedParts(sourcePart string, relationshipTypes ...string) ([]string, error) {
	directory, fileName := path.Split(sourcePart)
	relationshipsPart := directory + "_rels/" + fileName + ".rels"
	if f.findPart(relationshipsPart) == nil {
		return nil, nil
	}
	var index struct {
		Relationships []struct {
			Type   string `xml:",attr"`
			Target string `xml:",attr"`
		} `xml:"Relationship"`
	}
	err := f.decodePart(relationshipsPart, func(decoder *xml.Decoder) error { return decoder.Decode(&index) })
	if err != nil {
		return nil, err
	}

	var parts []string
	for _, relationshipType := range relationshipTypes {
		for _, relationship := range index.Relationships {
			if path.Base(relationship.Type) != relationshipType {
				continue
			}
			target, isAbsolute := strings.CutPrefix(relationship.Target, "/")
			if !isAbsolute {
				target = path.Join(directory, target)
			}
			parts = append(parts, target)
		}
	}
	return parts, nil
}

func (f *docxFile) readText(ctx context.Context, part string) (pageTexts []string, err error) {
	if err := ctx.Err(); err != nil {
		return nil, context.Cause(ctx)
	}
	err = f.decodePart(part, func(decoder *xml.Decoder) error {
		pageTexts, err = readWordXML(ctx, decoder)
		return err
	})
	return pageTexts, err
}

func (f *docxFile) decodePart(name string, decode func(*xml.Decoder) error) error {
	part := f.findPart(name)
	if part == nil {
		return newDamagedError(fmt.Errorf("part %q is missing", name))
	}
	// archive/zip fails a part that is longer than its declared size.
	if part.UncompressedSize64 > f.remainingBytes {
		return apperror.New(apperror.FileTooComplex, "DOCX decompresses to more than %d bytes", MaxDOCXBytes)
	}
	f.remainingBytes -= part.UncompressedSize64

	reader, err := part.Open()
	if err != nil {
		return newDamagedError(err)
	}
	defer reader.Close()
	decoder := xml.NewDecoder(transform.NewReader(reader, unicode.BOMOverride(transform.Nop)))
	// The format allows UTF-8 and UTF-16, and BOMOverride has already decoded the latter.
	decoder.CharsetReader = func(_ string, input io.Reader) (io.Reader, error) { return input, nil }

	err = decode(decoder)
	if apperror.IsInternal(err) {
		return newDamagedError(err)
	}
	return err
}

func (f *docxFile) findPart(name string) *zip.File {
	for _, part := range f.archive.File {
		if strings.EqualFold(part.Name, name) {
			return part
		}
	}
	return nil
}

func newDamagedError(cause error) error {
	return apperror.New(apperror.DamagedFile, "document is damaged: %.200v", cause)
}
