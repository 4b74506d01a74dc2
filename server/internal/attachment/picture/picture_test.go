package picture_test

import (
	"image"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment/picture"
	"quintet/server/test/testfile"
)

func TestDecodeReadsAPhotoWithAnyEXIFData(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		header := rapid.SampledFrom([]string{"", "MM\x00\x2a\x00\x00\x00\x08", "II\x2a\x00"}).Draw(t, "header")
		exif := header + string(rapid.SliceOf(rapid.Byte()).Draw(t, "directory"))

		_, err := picture.Decode(testfile.NewPhoto(8, 8, exif), picture.JPEG)

		require.NoError(t, err)
	})
}

func TestDecodeRefusesTooManyPixelsFromTheHeader(t *testing.T) {
	_, err := picture.Decode(testfile.NewOversizedPNG(30_000, 30_000), picture.PNG)

	require.Equal(t, apperror.FileTooComplex, apperror.GetCode(err))
}

func TestFitKeepsTheAspectRatio(t *testing.T) {
	fitted := picture.Fit(image.NewGray(image.Rect(0, 0, 400, 100)), 200)

	require.Equal(t, image.Pt(200, 50), fitted.Bounds().Size())
}

func TestEncodeJPEGDrawsTransparentPixelsWhite(t *testing.T) {
	data, err := picture.EncodeJPEG(image.NewNRGBA(image.Rect(0, 0, 8, 8)))
	require.NoError(t, err)

	bitmap, err := picture.Decode(data, picture.JPEG)

	require.NoError(t, err)
	red, _, _, _ := bitmap.At(4, 4).RGBA()
	require.EqualValues(t, 0xFFFF, red)
}
