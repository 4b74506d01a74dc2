package fake

import (
	"encoding/binary"
	"time"
)

const (
	sampleRate     = 8000
	bytesPerSample = 2
)

// CreateSilentWAV returns a mono, 16-bit WAV file.
func CreateSilentWAV(duration time.Duration) []byte {
	const headerBytesAfterSize, formatBytes, pcmFormat, channelCount = 36, 16, 1, 1
	sampleBytes := uint32(duration*sampleRate/time.Second) * bytesPerSample
	encoding := binary.LittleEndian

	file := encoding.AppendUint32([]byte("RIFF"), headerBytesAfterSize+sampleBytes)
	file = encoding.AppendUint32(append(file, "WAVEfmt "...), formatBytes)
	file = encoding.AppendUint16(file, pcmFormat)
	file = encoding.AppendUint16(file, channelCount)
	file = encoding.AppendUint32(file, sampleRate)
	file = encoding.AppendUint32(file, sampleRate*bytesPerSample)
	file = encoding.AppendUint16(file, bytesPerSample)
	file = encoding.AppendUint16(file, 8*bytesPerSample)
	file = encoding.AppendUint32(append(file, "data"...), sampleBytes)
	return append(file, make([]byte, sampleBytes)...)
}
