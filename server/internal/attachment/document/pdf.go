package document

import (
	"context"
	"image"
	"io"
	"time"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/kovidgoyal/imaging"

	"quintet/server/internal/apperror"
)

// ReadPDF returns every page, also those without text. Text is in the order of the content
// stream, which keeps columns apart.
func ReadPDF(ctx context.Context, source io.Reader, timeout time.Duration) ([]Page, error) {
	var pages []Page
	err := withPDF(ctx, source, timeout, func(file pdfFile) error {
		counted, err := file.instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: file.handle})
		if err != nil {
			return err
		}
		if counted.PageCount > MaxPageCount {
			return newPageCountError()
		}
		textBytes := 0
		for pageNumber := 1; pageNumber <= counted.PageCount; pageNumber++ {
			text, err := readPageText(file, pageNumber)
			if err != nil {
				return err
			}
			if textBytes += len(text); textBytes > MaxTextBytes {
				return apperror.New(apperror.FileTooComplex, "PDF holds more than %d bytes of text", MaxTextBytes)
			}
			pages = append(pages, Page{Number: pageNumber, Text: normalizeText(text)})
		}
		return nil
	})
	return pages, err
}

// readPageText avoids GetPageText, which makes one WebAssembly call per character.
func readPageText(file pdfFile, pageNumber int) (string, error) {
	loaded, err := file.instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: file.getPage(pageNumber)})
	if err != nil {
		return "", err
	}
	counted, err := file.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: loaded.TextPage})
	if err != nil {
		return "", err
	}
	content, err := file.instance.FPDFText_GetText(&requests.FPDFText_GetText{TextPage: loaded.TextPage, Count: counted.Count})
	if err != nil {
		return "", err
	}
	_, err = file.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage})
	return content.Text, err
}

// RenderPDFPage draws one page into a square of edgePixels. Page numbers start at 1.
func RenderPDFPage(ctx context.Context, source io.Reader, pageNumber, edgePixels int, timeout time.Duration) (image.Image, error) {
	var bitmap image.Image
	err := withPDF(ctx, source, timeout, func(file pdfFile) error {
		rendered, err := file.instance.RenderPageInPixels(&requests.RenderPageInPixels{
			Page:        file.getPage(pageNumber),
			Width:       edgePixels,
			Height:      edgePixels,
			RenderFlags: enums.FPDF_RENDER_FLAG_ANNOT,
		})
		if err != nil {
			return err
		}
		defer rendered.Cleanup()
		// The pixels are in the instance's memory until Cleanup.
		bitmap = imaging.Clone(rendered.Result.RenderedImage)
		return nil
	})
	return bitmap, err
}
