package document

import (
	"bytes"
	"context"
	"encoding/xml"
	"errors"
	"io"
	"slices"

	"quintet/server/internal/apperror"
)

const (
	maxElementDepth = 256
	cellSeparator   = " | "
)

// omittedElements hold text that a reader of the final document does not see, or sees once only.
var omittedElements = []string{
	"del", "moveFrom", // Tracked removals.
	"Fallback",         // A second copy of a text box, for older versions of Word.
	"rt",               // The pronunciation above ruby text.
	"pPr", "rPrChange", // Paragraph formatting and former run formatting.
}

// wordReader collects the text of one WordprocessingML part.
type wordReader struct {
	pageTexts []string
	text      []byte
	// openElements is the path from the root to the current element.
	openElements []string
	// omittedDepth is the depth of the outermost open element whose content is left out, or zero.
	omittedDepth int
	cellDepth    int
	// hasRowPageBreak is set once per table row: Word repeats the break in each cell of a split row.
	hasRowPageBreak bool
}

// readWordXML returns the text of each page.
func readWordXML(ctx context.Context, decoder *xml.Decoder) ([]string, error) {
	var reader wordReader
	for ctx.Err() == nil {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			if len(reader.pageTexts) == 0 || reader.hasPageText() {
				reader.endPage()
			}
			return reader.pageTexts, nil
		}
		if err != nil {
			return nil, err
		}
		reader.readToken(token)
		if len(reader.openElements) > maxElementDepth {
			return nil, apperror.New(apperror.FileTooComplex, "DOCX nests more than %d elements", maxElementDepth)
		}
		if len(reader.pageTexts) > MaxPageCount {
			return nil, newPageCountError()
		}
	}
	return nil, context.Cause(ctx)
}

func (r *wordReader) readToken(token xml.Token) {
	depth := len(r.openElements)
	switch token := token.(type) {
	case xml.StartElement:
		r.openElements = append(r.openElements, token.Name.Local)
		if r.omittedDepth == 0 {
			r.startElement(token)
		}
	case xml.EndElement:
		r.openElements = r.openElements[:depth-1]
		switch r.omittedDepth {
		case 0:
			r.endElement(token.Name.Local)
		case depth:
			r.omittedDepth = 0
		}
	case xml.CharData:
		if r.omittedDepth == 0 && depth > 0 && r.openElements[depth-1] == "t" {
			r.text = append(r.text, token...)
		}
	}
}

func (r *wordReader) startElement(element xml.StartElement) {
	depth := len(r.openElements)
	if slices.Contains(omittedElements, element.Name.Local) {
		r.omittedDepth = depth
		return
	}
	switch element.Name.Local {
	case "vanish":
		// Hidden text is a run property, so the path ends in r, rPr, vanish.
		isSwitchedOff := slices.Contains([]string{"0", "false", "off"}, getAttribute(element, "val"))
		if !isSwitchedOff && depth > 2 && r.openElements[depth-3] == "r" {
			r.omittedDepth = depth - 2
		}
	case "tab", "ptab":
		r.text = append(r.text, '\t')
	case "noBreakHyphen":
		r.text = append(r.text, '-')
	case "br", "cr", "txbxContent":
		if getAttribute(element, "type") == "page" {
			r.endPage()
		} else {
			r.endLine()
		}
	case "lastRenderedPageBreak":
		// After an explicit break the page is still empty, and Word marks the same break again.
		if r.hasPageText() && !r.hasRowPageBreak {
			r.endPage()
		}
		r.hasRowPageBreak = r.cellDepth > 0
	case "tc":
		r.cellDepth++
	}
}

func (r *wordReader) endElement(name string) {
	switch name {
	case "p":
		r.endLine()
	case "tc":
		r.cellDepth--
		r.text = append(bytes.TrimRight(r.text, " \n"), cellSeparator...)
	case "tr":
		r.hasRowPageBreak = false
		r.text = append(bytes.TrimSuffix(r.text, []byte(cellSeparator)), '\n')
	}
}

// endLine keeps a table row on one line.
func (r *wordReader) endLine() {
	if r.cellDepth > 0 {
		r.text = append(r.text, ' ')
	} else {
		r.text = append(r.text, '\n')
	}
}

func (r *wordReader) hasPageText() bool {
	r.text = bytes.TrimLeft(r.text, " \t\n")
	return len(r.text) > 0
}

func (r *wordReader) endPage() {
	r.pageTexts = append(r.pageTexts, normalizeText(string(r.text)))
	r.text = r.text[:0]
}

func getAttribute(element xml.StartElement, name string) string {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}
