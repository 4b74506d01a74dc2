package document_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment/document"
	"quintet/server/test/testfile"
)

const (
	explicitBreak = `<w:p><w:r><w:br w:type="page"/></w:r></w:p>`
	renderedBreak = `<w:r><w:lastRenderedPageBreak/></w:r>`
)

var (
	newParagraph = testfile.NewParagraph
	newRun       = testfile.NewRun
	newTextBox   = func(text string) string { return "<w:txbxContent>" + newParagraph(text) + "</w:txbxContent>" }
)

func newTableRow(cells ...string) string {
	return "<w:tr><w:tc>" + strings.Join(cells, "</w:tc><w:tc>") + "</w:tc></w:tr>"
}

var bodyTests = map[string]struct{ body, expected string }{
	"runs of one word": {
		"<w:p>" + newRun("Reve") + newRun("nue") + "</w:p>" + newParagraph("R&amp;D"), "Revenue\nR&D",
	},
	"a table": {
		"<w:tbl>" + newTableRow(newParagraph("Plan"), newParagraph("Price")) +
			newTableRow(newParagraph("Pro")+newParagraph("yearly"), newParagraph("90")) + "</w:tbl>",
		"Plan | Price\nPro yearly | 90",
	},
	"a text box with its fallback copy": {
		"<w:p>" + newRun("Body") + "<mc:AlternateContent><mc:Choice>" + newTextBox("Box") + "</mc:Choice><mc:Fallback>" +
			newTextBox("Box") + "</mc:Fallback></mc:AlternateContent></w:p>",
		"Body\nBox",
	},
	"tracked changes": {
		"<w:p><w:moveFrom>" + newRun("now") + "</w:moveFrom>" + newRun("Charge ") +
			"<w:del><w:r><w:delText>60</w:delText></w:r></w:del><w:ins>" + newRun("90 ") + "</w:ins>" +
			"<w:moveTo>" + newRun("now") + "</w:moveTo></w:p>",
		"Charge 90 now",
	},
	"hidden text": {
		`<w:p><w:r><w:rPr><w:vanish/></w:rPr><w:t>Hidden</w:t></w:r>` +
			`<w:r><w:rPr><w:vanish w:val="0"/></w:rPr><w:t>Shown</w:t></w:r></w:p>`,
		"Shown",
	},
	"a field": {
		`<w:p><w:r><w:instrText>PAGEREF _Toc1</w:instrText></w:r>` + newRun("Summary") + "</w:p>", "Summary",
	},
	"tabs and line breaks": {
		`<w:p><w:pPr><w:tabs><w:tab w:pos="720"/></w:tabs></w:pPr>` +
			`<w:r><w:t>A</w:t><w:tab/><w:t>B</w:t><w:br/><w:t>C</w:t></w:r></w:p>`,
		"A\tB\nC",
	},
}

func readDOCX(t *testing.T, body string, supplements map[string]string) []document.Page {
	pages, err := document.ReadDOCX(t.Context(), testfile.NewDOCX(body, supplements), timeout)
	require.NoError(t, err)
	return pages
}

func TestReadDOCXReturnsTheTextAsItIsRead(t *testing.T) {
	for name, test := range bodyTests {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, []document.Page{{Text: test.expected}}, readDOCX(t, test.body, nil))
		})
	}
}

func TestReadDOCXAppendsNotesHeadersAndFooters(t *testing.T) {
	supplements := map[string]string{}
	for _, name := range []string{"header", "footer", "footnotes", "endnotes"} {
		supplements[name] = newParagraph(name)
	}

	pages := readDOCX(t, newParagraph("Body"), supplements)

	require.Equal(t, []document.Page{{Text: "Body"}, {Text: "footnotes\n\nendnotes\n\nheader\n\nfooter"}}, pages)
}

func TestReadDOCXCountsEachPageBreakOnce(t *testing.T) {
	splitCell := "<w:p>" + renderedBreak + newRun("cell") + "</w:p>"
	body := newParagraph("One") + explicitBreak + "<w:p>" + renderedBreak + newRun("Two") + "</w:p>" +
		"<w:tbl>" + newTableRow(splitCell, splitCell) + "</w:tbl>"

	require.Equal(t,
		[]document.Page{{Number: 1, Text: "One"}, {Number: 2, Text: "Two"}, {Number: 3, Text: "cell | cell"}},
		readDOCX(t, body, nil))
}

func TestReadDOCXNamesTheCauseOfARefusal(t *testing.T) {
	for name, test := range map[string]struct {
		data     []byte
		expected apperror.Code
	}{
		"a truncated archive": {testfile.NewDOCX(newParagraph("Text"), nil)[:200], apperror.DamagedFile},
		"malformed XML":       {testfile.NewDOCX("<w:p>", nil), apperror.DamagedFile},
		"a slide deck":        {testfile.NewPPTX(), apperror.UnsupportedFileType},
		"too much XML":        {testfile.NewDOCX(strings.Repeat(" ", document.MaxDOCXBytes), nil), apperror.FileTooComplex},
		"too deep nesting":    {testfile.NewDOCX(strings.Repeat("<w:sdt>", 1000), nil), apperror.FileTooComplex},
		"too many pages": {
			testfile.NewDOCX(strings.Repeat(explicitBreak, document.MaxPageCount+1), nil), apperror.FileTooComplex,
		},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := document.ReadDOCX(t.Context(), test.data, timeout)

			require.Equal(t, test.expected, apperror.GetCode(err))
		})
	}
}

func TestReadDOCXStopsAtTheTimeLimit(t *testing.T) {
	_, err := document.ReadDOCX(t.Context(), testfile.NewDOCX(newParagraph("Text"), nil), 0)

	require.Equal(t, apperror.FileTooComplex, apperror.GetCode(err))
}

// FuzzReadDOCX reads each input as an archive and as a body, because checksums reject most mutated archives.
func FuzzReadDOCX(f *testing.F) {
	for _, test := range bodyTests {
		f.Add([]byte(test.body))
		f.Add(testfile.NewDOCX(test.body, map[string]string{"header": test.body}))
	}
	f.Add([]byte(explicitBreak + renderedBreak))

	f.Fuzz(func(t *testing.T, input []byte) {
		for _, data := range [][]byte{input, testfile.NewDOCX(string(input), nil)} {
			pages, err := document.ReadDOCX(t.Context(), data, timeout)

			require.NotEqual(t, apperror.Internal, apperror.GetCode(err))
			for _, page := range pages {
				require.True(t, utf8.ValidString(page.Text))
				require.NotContains(t, page.Text, "\x00")
			}
		}
	})
}
