// Package testfile generates the documents and images that tests upload.
package testfile

import (
	"bytes"
	"fmt"
	"slices"
	"strings"
	"unicode/utf16"
)

// ScannedPage is the content of a PDF page that has a picture and no text.
const ScannedPage = "0.8 0.1 0.1 rg 100 300 400 300 re f"

// firstMappedCode is the character code of a PDF's first non-ASCII character.
const firstMappedCode = 0xC0

// PDF builds a file page by page.
type PDF struct {
	// IsEncrypted declares a user password.
	IsEncrypted bool

	contents         []string
	mappedCharacters []rune
}

// NewPDF returns a file with one page per text. An empty text gives a ScannedPage.
func NewPDF(pageTexts ...string) []byte {
	var file PDF
	for _, text := range pageTexts {
		if text == "" {
			file.AddPage(ScannedPage)
		} else {
			file.AddPage(file.DrawText(40, text))
		}
	}
	return file.Encode()
}

// AddPage appends a page with a content stream.
func (p *PDF) AddPage(content string) {
	p.contents = append(p.contents, content)
}

// DrawText returns the operators that draw the lines of text as a column at x.
func (p *PDF) DrawText(x int, text string) string {
	var content strings.Builder
	fmt.Fprintf(&content, "BT /F1 10 Tf 14 TL %d 750 Td ", x)
	for line := range strings.SplitSeq(text, "\n") {
		fmt.Fprintf(&content, "<%x> Tj T* ", p.encodeText(line))
	}
	return content.String() + "ET "
}

func (p *PDF) encodeText(text string) []byte {
	var codes []byte
	for _, character := range text {
		if character < 0x80 {
			codes = append(codes, byte(character))
			continue
		}
		if !slices.Contains(p.mappedCharacters, character) {
			p.mappedCharacters = append(p.mappedCharacters, character)
		}
		codes = append(codes, byte(firstMappedCode+slices.Index(p.mappedCharacters, character)))
	}
	return codes
}

func (p *PDF) encodeUnicodeMap() string {
	entries := ""
	for index, character := range p.mappedCharacters {
		entries += fmt.Sprintf("<%02x> <", firstMappedCode+index)
		for _, unit := range utf16.AppendRune(nil, character) {
			entries += fmt.Sprintf("%04x", unit)
		}
		entries += ">\n"
	}
	return fmt.Sprintf("begincmap 1 begincodespacerange <00> <ff> endcodespacerange %d beginbfchar\n%sendbfchar endcmap",
		len(p.mappedCharacters), entries)
}

// Encode returns the file.
func (p *PDF) Encode() []byte {
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"", // The page tree, whose children follow.
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding /ToUnicode 4 0 R >>",
		encodeStream(p.encodeUnicodeMap()),
	}
	var pageReferences []string
	for _, content := range p.contents {
		objects = append(objects, encodeStream(content), fmt.Sprintf(
			"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Resources << /Font << /F1 3 0 R >> >> /Contents %d 0 R >>",
			len(objects)+1))
		pageReferences = append(pageReferences, fmt.Sprintf("%d 0 R", len(objects)))
	}
	objects[1] = fmt.Sprintf("<< /Type /Pages /Count %d /Kids [%s] >>", len(p.contents), strings.Join(pageReferences, " "))

	file := bytes.NewBufferString("%PDF-1.4\n")
	offsets := bytes.NewBufferString("0000000000 65535 f \n")
	for index, object := range objects {
		fmt.Fprintf(offsets, "%010d 00000 n \n", file.Len())
		fmt.Fprintf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	encryption := ""
	if p.IsEncrypted {
		hash := strings.Repeat("ab", 32)
		encryption = fmt.Sprintf("/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <%s> /U <%s> >>", hash, hash)
	}
	fmt.Fprintf(file, "xref\n0 %d\n%strailer\n<< /Size %[1]d /Root 1 0 R %[3]s >>\nstartxref\n%d\n%%%%EOF\n",
		len(objects)+1, offsets, encryption, file.Len())
	return file.Bytes()
}

func encodeStream(content string) string {
	return fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(content), content)
}

// NewReportPages returns the texts of pageCount pages with lineCount lines each.
func NewReportPages(pageCount, lineCount int) []string {
	pages := make([]string, pageCount)
	for index := range pages {
		line := fmt.Sprintf("Section %d reviews the revenue and the costs of the company in each region.\n", index+1)
		pages[index] = strings.Repeat(line, lineCount)
	}
	return pages
}
