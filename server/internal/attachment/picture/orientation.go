package picture

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

const (
	jpegScanMarker = 0xDA
	orientationTag = 0x0112
	exifEntryBytes = 12
)

// corrections turns an image upright, by EXIF orientation. imaging rotates counter-clockwise.
var corrections = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// applyOrientation reads the one tag itself: imaging's EXIF parser follows every directory without
// a bound, and refuses a photo whose metadata is malformed.
func applyOrientation(bitmap image.Image, jpegData []byte) image.Image {
	if correct, exists := corrections[readOrientation(findEXIF(jpegData))]; exists {
		return correct(bitmap)
	}
	return bitmap
}

func findEXIF(jpegData []byte) []byte {
	// A segment is 0xFF, a marker, a length that includes itself, and a payload.
	for rest := jpegData[2:]; len(rest) >= 4 && rest[0] == 0xFF && rest[1] != jpegScanMarker; {
		end := min(len(rest), max(4, 2+int(binary.BigEndian.Uint16(rest[2:]))))
		if exif, isEXIF := bytes.CutPrefix(rest[4:end], []byte("Exif\x00\x00")); isEXIF {
			return exif
		}
		rest = rest[end:]
	}
	return nil
}

// readOrientation returns zero if the first directory of exif has no orientation.
func readOrientation(exif []byte) uint16 {
	if len(exif) < 8 {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(exif, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directory := exif[min(uint32(len(exif)-2), byteOrder.Uint32(exif[4:])):]
	entries := directory[2:]
	for index := range min(int(byteOrder.Uint16(directory)), len(entries)/exifEntryBytes) {
		if entry := entries[index*exifEntryBytes:]; byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[8:])
		}
	}
	return 0
}
