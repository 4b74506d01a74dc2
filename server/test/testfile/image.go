package testfile

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
)

// PhotoLocation is the name of the place in the GPS data of NewRotatedPhoto.
const PhotoLocation = "Rue de Rivoli 99"

// NewPNG returns a transparent image.
func NewPNG(width, height int) []byte {
	var buffer bytes.Buffer
	panicOnError(png.Encode(&buffer, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return buffer.Bytes()
}

// NewOversizedPNG returns a tiny file whose header declares width and height.
func NewOversizedPNG(width, height uint32) []byte {
	data := NewPNG(1, 1)
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

// NewRotatedPhoto returns a JPEG with GPS data, whose EXIF orientation turns it clockwise.
func NewRotatedPhoto(width, height int) []byte {
	return NewPhoto(width, height, "MM\x00\x2a\x00\x00\x00\x08"+
		"\x00\x02"+ // Two entries.
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"+ // Orientation 6.
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26"+ // The GPS directory is at offset 38.
		"\x00\x00\x00\x00"+
		"\x00\x01"+
		"\x00\x1c\x00\x07\x00\x00\x00\x10\x00\x00\x00\x38"+ // GPSAreaInformation, 16 bytes at offset 56.
		"\x00\x00\x00\x00"+PhotoLocation)
}

// NewPhoto returns a JPEG with exif as its EXIF data, white on the left and black on the right.
func NewPhoto(width, height int, exif string) []byte {
	bitmap := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(bitmap, image.Rect(0, 0, width/2, height), image.White, image.Point{}, draw.Src)
	var buffer bytes.Buffer
	panicOnError(jpeg.Encode(&buffer, bitmap, nil))
	payload := "Exif\x00\x00" + exif
	segment := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Insert(buffer.Bytes(), 2, append(segment, payload...)...)
}
