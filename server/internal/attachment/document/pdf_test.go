package document_test

import (
	"bytes"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment/document"
	"quintet/server/test/testfile"
)

const timeout = time.Minute

func readPDF(t *testing.T, data []byte) ([]document.Page, error) {
	return document.ReadPDF(t.Context(), bytes.NewReader(data), timeout)
}

func TestReadPDFNumbersEveryPage(t *testing.T) {
	pages, err := readPDF(t, testfile.NewPDF("First", "", "Third"))

	require.NoError(t, err)
	require.Equal(t, []document.Page{{Number: 1, Text: "First"}, {Number: 2}, {Number: 3, Text: "Third"}}, pages)
}

func TestReadPDFKeepsColumnsApart(t *testing.T) {
	var file testfile.PDF
	file.AddPage(file.DrawText(40, "Left one\nLeft two") + file.DrawText(320, "Right one\nRight two"))

	pages, err := readPDF(t, file.Encode())

	require.NoError(t, err)
	require.Equal(t, "Left one\nLeft two\nRight one\nRight two", pages[0].Text)
}

func TestReadPDFReturnsTheTextAsItIsRead(t *testing.T) {
	for name, test := range map[string]struct{ drawn, expected string }{
		"ligatures":             {"Eﬃcient cash ﬂow", "Efficient cash flow"},
		"a hyphenated word":     {"Our reve-\nnue grew", "Our revenue grew"},
		"Cyrillic":              {"Выручка выросла", "Выручка выросла"},
		"Japanese":              {"売上が伸びた", "売上が伸びた"},
		"Hebrew":                {"םולש", "שלום"},
		"a supplementary plane": {"Gothic 𐌲𐌿", "Gothic 𐌲𐌿"},
	} {
		t.Run(name, func(t *testing.T) {
			pages, err := readPDF(t, testfile.NewPDF(test.drawn))

			require.NoError(t, err)
			require.Equal(t, test.expected, pages[0].Text)
		})
	}
}

func TestReadPDFNamesTheCauseOfARefusal(t *testing.T) {
	encrypted := testfile.PDF{IsEncrypted: true}
	encrypted.AddPage(testfile.ScannedPage)

	for code, data := range map[apperror.Code][]byte{
		apperror.PasswordRequired: encrypted.Encode(),
		apperror.DamagedFile:      testfile.NewPDF("Text")[:60],
		apperror.FileTooComplex:   testfile.NewPDF(slices.Repeat([]string{""}, document.MaxPageCount+1)...),
	} {
		t.Run(string(code), func(t *testing.T) {
			_, err := readPDF(t, data)

			require.Equal(t, code, apperror.GetCode(err))
		})
	}
}

func TestReadPDFReleasesItsInstanceAtTheTimeLimit(t *testing.T) {
	var slow testfile.PDF
	slow.AddPage(strings.Repeat(slow.DrawText(40, "word"), 100_000))
	data := slow.Encode()

	for range document.MaxPDFInstanceCount + 1 {
		_, err := document.ReadPDF(t.Context(), bytes.NewReader(data), 20*time.Millisecond)
		require.Equal(t, apperror.FileTooComplex, apperror.GetCode(err))
	}

	_, err := readPDF(t, testfile.NewPDF("Text"))
	require.NoError(t, err)
}

func TestRenderPDFPageDrawsTheRequestedPage(t *testing.T) {
	bitmap, err := document.RenderPDFPage(t.Context(), bytes.NewReader(testfile.NewPDF("Text", "")), 2, 200, timeout)

	require.NoError(t, err)
	require.Equal(t, 200, bitmap.Bounds().Dy())
	red, green, _, _ := bitmap.At(75, 90).RGBA()
	require.Greater(t, red, 4*green)
}
