// Package speech transcribes the user's audio and synthesizes the advisors' voices.
package speech

import (
	"context"
	"errors"

	"github.com/gabriel-vasile/mimetype"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
)

// Audio is one complete audio file.
type Audio struct {
	Data     []byte
	MIMEType string
	// Extension starts with a dot.
	Extension string
}

// ErrAudioRejected means that a Transcriber cannot decode the audio, so that a retry is useless.
var ErrAudioRejected = errors.New("transcriber rejected the audio")

// Transcriber turns speech into text.
type Transcriber interface {
	Transcribe(ctx context.Context, audio Audio) (text string, err error)
}

// VoiceSynth speaks text in an advisor's voice, at normal speed.
type VoiceSynth interface {
	// Synthesize returns a complete file in a container that DetectAudio knows.
	Synthesize(ctx context.Context, advisorID huddle.Speaker, text string) ([]byte, error)
}

const wavMIMEType = "audio/wav"

// containers maps a detected type to its audio form. MP4 and WebM headers do not say whether video follows.
var containers = map[string]Audio{
	wavMIMEType:       {MIMEType: wavMIMEType, Extension: ".wav"},
	"audio/mpeg":      {MIMEType: "audio/mpeg", Extension: ".mp3"},
	"audio/flac":      {MIMEType: "audio/flac", Extension: ".flac"},
	"application/ogg": {MIMEType: "audio/ogg", Extension: ".ogg"},
	"video/webm":      {MIMEType: "audio/webm", Extension: ".webm"},
	"video/mp4":       {MIMEType: "audio/mp4", Extension: ".m4a"},
}

// DetectAudio identifies the container from the content, or returns apperror.UnsupportedAudio.
func DetectAudio(data []byte) (Audio, error) {
	for detected := mimetype.Detect(data); detected != nil; detected = detected.Parent() {
		if audio, ok := containers[detected.String()]; ok {
			audio.Data = data
			return audio, nil
		}
	}
	return Audio{}, apperror.New(apperror.UnsupportedAudio, "audio must be MP4, WebM, Ogg, WAV, MP3 or FLAC")
}
