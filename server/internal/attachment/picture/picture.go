// Package picture decodes uploaded images, and encodes them again without their metadata.
package picture

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"math"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/image/webp"

	"quintet/server/internal/apperror"
)

// The MIME types that images are stored as.
const (
	JPEG = "image/jpeg"
	PNG  = "image/png"
)

const (
	// MaxPixelCount admits the 50-megapixel photos of current phones.
	MaxPixelCount = 52_000_000
	// MaxStoredPixelCount is the size that a larger image is scaled down to.
	MaxStoredPixelCount = 8_000_000

	maxEdgePixels = 65_535
	jpegQuality   = 85
)

type codec struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
}

// These decode only the first frame of an animation.
var codecs = map[string]codec{
	JPEG:         {jpeg.DecodeConfig, jpeg.Decode},
	PNG:          {png.DecodeConfig, png.Decode},
	"image/gif":  {gif.DecodeConfig, gif.Decode},
	"image/webp": {webp.DecodeConfig, webp.Decode},
}

// IsSupported reports whether Decode reads mimeType.
func IsSupported(mimeType string) bool {
	_, isSupported := codecs[mimeType]
	return isSupported
}

// Decode returns the image upright and with at most MaxStoredPixelCount pixels.
func Decode(data []byte, mimeType string) (image.Image, error) {
	codec := codecs[mimeType]
	config, err := codec.decodeConfig(bytes.NewReader(data))
	if err != nil {
		return nil, newDamagedError(err)
	}
	if config.Width*config.Height > MaxPixelCount || max(config.Width, config.Height) > maxEdgePixels {
		return nil, apperror.New(apperror.FileTooComplex, "image of %d x %d exceeds %d pixels, or %d on one edge",
			config.Width, config.Height, MaxPixelCount, maxEdgePixels)
	}
	bitmap, err := codec.decode(bytes.NewReader(data))
	if err != nil {
		return nil, newDamagedError(err)
	}
	if bitmap.Bounds().Empty() {
		return nil, apperror.New(apperror.EmptyFile, "image has no pixels")
	}
	bitmap = scaleDown(bitmap, math.Sqrt(MaxStoredPixelCount/float64(config.Width*config.Height)))
	if mimeType == JPEG {
		bitmap = applyOrientation(bitmap, data)
	}
	return bitmap, nil
}

// Fit scales bitmap down into a square of edgePixels.
func Fit(bitmap image.Image, edgePixels int) image.Image {
	size := bitmap.Bounds().Size()
	return scaleDown(bitmap, float64(edgePixels)/float64(max(size.X, size.Y)))
}

func scaleDown(bitmap image.Image, factor float64) image.Image {
	if factor >= 1 {
		return bitmap
	}
	scale := func(length int) int { return max(1, int(math.Round(float64(length)*factor))) }
	return imaging.Resize(bitmap, scale(bitmap.Bounds().Dx()), scale(bitmap.Bounds().Dy()), imaging.CatmullRom)
}

// EncodeJPEG draws bitmap on white, because JPEG would turn transparent pixels black.
func EncodeJPEG(bitmap image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	opaque := imaging.PasteOntoBackground(bitmap, color.White)
	if err := jpeg.Encode(&buffer, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}

// EncodePNG keeps line art and transparency exact.
func EncodePNG(bitmap image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&buffer, bitmap); err != nil {
		return nil, fmt.Errorf("encode PNG: %w", err)
	}
	return buffer.Bytes(), nil
}

func newDamagedError(cause error) error {
	return apperror.New(apperror.DamagedFile, "image is damaged: %.200v", cause)
}
