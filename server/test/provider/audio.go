package provider

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"net/http"
	"path"
	"slices"
	"strings"
	"time"
)

// DefaultTranscript is the text of every transcription.
const DefaultTranscript = "I think we can launch in March."

const mp3FrameDuration = 24 * time.Millisecond

// silentMP3Frame is MPEG-2 layer III, mono, 24 kHz, 32 kbit/s.
var silentMP3Frame = append([]byte{0xFF, 0xF3, 0x44, 0xC0}, make([]byte, 92)...)

// containers gives the signature, and its offset, that each file extension promises.
var containers = []struct {
	extensions []string
	offset     int
	signature  string
}{
	{[]string{".mp4", ".m4a"}, 4, "ftyp"},
	{[]string{".webm"}, 0, "\x1A\x45\xDF\xA3"},
	{[]string{".wav"}, 0, "RIFF"},
	{[]string{".ogg", ".oga"}, 0, "OggS"},
}

// handleTranscription trusts the file's extension, as real servers do, and fails if it names another container.
func (s *Server) handleTranscription(writer http.ResponseWriter, request *http.Request) {
	deadline := time.Now().Add(s.options.TranscriptionDelay)
	file, header, err := request.FormFile("file")
	if err != nil {
		writeError(writer, http.StatusBadRequest, err.Error())
		return
	}
	defer file.Close()
	audio, _ := io.ReadAll(file)

	switch controls := s.getControls(); {
	case controls.TranscriptionStatus != 0:
		writeError(writer, controls.TranscriptionStatus, http.StatusText(controls.TranscriptionStatus))
	case isMislabelled(header.Filename, audio):
		writeError(writer, http.StatusBadRequest, "failed to decode "+header.Filename)
	case waitUntil(request.Context(), deadline):
		writeJSON(writer, http.StatusOK, map[string]string{"text": " " + cmp.Or(controls.Transcript, DefaultTranscript) + "\n"})
	}
}

func isMislabelled(fileName string, audio []byte) bool {
	for _, container := range containers {
		if len(audio) > container.offset && bytes.HasPrefix(audio[container.offset:], []byte(container.signature)) {
			return !slices.Contains(container.extensions, path.Ext(fileName))
		}
	}
	return false
}

func (s *Server) handleSpeech(writer http.ResponseWriter, request *http.Request) {
	deadline := time.Now().Add(s.options.SpeechDelay)
	var body struct{ Input string }
	err := json.NewDecoder(request.Body).Decode(&body)

	switch status := s.getControls().SpeechStatus; {
	case err != nil:
		writeError(writer, http.StatusBadRequest, err.Error())
	case status != 0:
		writeError(writer, status, http.StatusText(status))
	case waitUntil(request.Context(), deadline):
		duration := time.Duration(len(strings.Fields(body.Input))) * s.options.AudioPerWord
		writer.Header().Set("Content-Type", "audio/mpeg")
		_, _ = writer.Write(bytes.Repeat(silentMP3Frame, max(2, int(duration/mp3FrameDuration))))
	}
}
