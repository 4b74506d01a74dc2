package testfile

import (
	"archive/zip"
	"bytes"
	"fmt"
	"maps"
	"slices"
	"unicode/utf16"
)

const wordNamespaces = `xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" ` +
	`xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"`

// NewParagraph returns the WordprocessingML of one paragraph.
func NewParagraph(text string) string {
	return "<w:p>" + NewRun(text) + "</w:p>"
}

// NewRun returns the WordprocessingML of one run.
func NewRun(text string) string {
	return "<w:r><w:t>" + text + "</w:t></w:r>"
}

// NewDOCX returns a file with body. supplements maps a relationship type, such as "header", to its content.
func NewDOCX(body string, supplements map[string]string) []byte {
	parts := map[string]string{
		"[Content_Types].xml": "<Types/>",
		"_rels/.rels":         "<Relationships>" + newRelationship("officeDocument", "word/document.xml") + "</Relationships>",
		"word/document.xml":   fmt.Sprintf("<w:document %s><w:body>%s</w:body></w:document>", wordNamespaces, body),
	}
	relationships := ""
	for relationshipType, content := range supplements {
		relationships += newRelationship(relationshipType, relationshipType+".xml")
		parts["word/"+relationshipType+".xml"] = fmt.Sprintf("<w:part %s>%s</w:part>", wordNamespaces, content)
	}
	parts["word/_rels/document.xml.rels"] = "<Relationships>" + relationships + "</Relationships>"
	return NewZIP(parts)
}

// NewPPTX returns a minimal slide deck.
func NewPPTX() []byte {
	return NewZIP(map[string]string{
		"[Content_Types].xml":  "<Types/>",
		"_rels/.rels":          "<Relationships>" + newRelationship("officeDocument", "ppt/presentation.xml") + "</Relationships>",
		"ppt/presentation.xml": "<presentation/>",
	})
}

func newRelationship(relationshipType, target string) string {
	return fmt.Sprintf(`<Relationship Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/%s" Target="%s"/>`,
		relationshipType, target)
}

// NewZIP returns an archive of the named entries.
func NewZIP(entries map[string]string) []byte {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for _, name := range slices.Sorted(maps.Keys(entries)) {
		entry, err := archive.Create(name)
		panicOnError(err)
		_, err = entry.Write([]byte(entries[name]))
		panicOnError(err)
	}
	panicOnError(archive.Close())
	return buffer.Bytes()
}

// NewOLEContainer returns the signature of a compound file and the name of one stream.
func NewOLEContainer(streamName string) []byte {
	container := append([]byte("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"), make([]byte, 1016)...)
	for _, unit := range utf16.Encode([]rune(streamName)) {
		container = append(container, byte(unit), byte(unit>>8))
	}
	return container
}

// panicOnError is for writes to memory, which do not fail.
func panicOnError(err error) {
	if err != nil {
		panic(err)
	}
}
