package document

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"sync"
	"time"

	"github.com/klippa-app/go-pdfium"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"

	"quintet/server/internal/apperror"
)

const (
	// MaxPDFMemoryBytes limits the memory of one PDFium instance.
	MaxPDFMemoryBytes = 256 << 20
	// MaxPDFInstanceCount limits the PDFs that are open at once, so that live huddles keep the CPU.
	MaxPDFInstanceCount = 2

	instanceWaitTimeout = 30 * time.Second
	wasmPageBytes       = 64 << 10
)

// getPool compiles PDFium when the process opens its first PDF.
var getPool = sync.OnceValues(func() (pdfium.Pool, error) {
	runtimeConfig := wazero.NewRuntimeConfig().
		WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
		WithMemoryLimitPages(MaxPDFMemoryBytes / wasmPageBytes).
		WithCloseOnContextDone(true)
	if cache, err := openCompilationCache(); err != nil {
		slog.Warn("PDFium is compiled without a cache", "error", err)
	} else {
		runtimeConfig = runtimeConfig.WithCompilationCache(cache)
	}
	return webassembly.Init(webassembly.Config{
		MaxTotal:      MaxPDFInstanceCount,
		RuntimeConfig: runtimeConfig,
		// The default would mount the root directory.
		FSConfig: wazero.NewFSConfig(),
		Stdout:   io.Discard,
		Stderr:   io.Discard,
	})
})

func openCompilationCache() (wazero.CompilationCache, error) {
	directory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	return wazero.NewCompilationCacheWithDir(filepath.Join(directory, "quintet", "pdfium"))
}

// pdfFile is a PDF that is open in its own sandbox.
type pdfFile struct {
	instance pdfium.Pdfium
	handle   references.FPDF_DOCUMENT
}

func (f pdfFile) getPage(pageNumber int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: f.handle, Index: pageNumber - 1}}
}

// withPDF opens source and calls use. Neither the read nor the timeout starts before an instance is available.
func withPDF(ctx context.Context, source io.Reader, timeout time.Duration, use func(pdfFile) error) error {
	instance, err := acquireInstance(ctx)
	if err != nil {
		return err
	}
	data, err := io.ReadAll(source)
	if err != nil {
		return errors.Join(fmt.Errorf("read PDF: %w", err), instance.Close())
	}
	ctx, cancel := withTimeLimit(ctx, timeout)
	defer cancel()
	// Kill interrupts the running call and releases the instance.
	stopKill := context.AfterFunc(ctx, func() { _ = instance.Kill() })

	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &data})
	if err == nil {
		err = use(pdfFile{instance: instance, handle: opened.Document})
	}
	if !stopKill() {
		return context.Cause(ctx)
	}
	// Close releases the instance even if it fails, which it does after a trap.
	_ = instance.Close()
	return classifyPDFError(err)
}

func acquireInstance(ctx context.Context) (pdfium.Pdfium, error) {
	pool, err := getPool()
	if err != nil {
		return nil, fmt.Errorf("start PDFium: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, instanceWaitTimeout)
	defer cancel()
	instance, err := pool.GetInstanceWithContext(ctx)
	if err != nil {
		return nil, apperror.New(apperror.Unavailable, "no PDFium instance is available: %v", err)
	}
	return instance, nil
}

func classifyPDFError(err error) error {
	switch {
	case !apperror.IsInternal(err):
		return err
	case errors.Is(err, pdfiumerrors.ErrPassword), errors.Is(err, pdfiumerrors.ErrSecurity):
		return apperror.New(apperror.PasswordRequired, "PDF is password-protected")
	case errors.Is(err, pdfiumerrors.ErrFormat), errors.Is(err, pdfiumerrors.ErrFile),
		errors.Is(err, pdfiumerrors.ErrPage), errors.Is(err, pdfiumerrors.ErrUnknown),
		errors.Is(err, pdfiumerrors.ErrSuccess):
		return newDamagedError(err)
	}
	// PDFium traps when an allocation fails.
	return apperror.New(apperror.FileTooComplex, "PDF cannot be read in %d bytes of memory", MaxPDFMemoryBytes)
}
