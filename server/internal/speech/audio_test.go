package speech

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDetectAudioNamesTheContainerByItsContent(t *testing.T) {
	for _, test := range []struct{ recorder, header, expectedExtension string }{
		{"iOS", "\x00\x00\x00\x1cftypM4A \x00\x00\x00\x00M4A mp42isom", ".m4a"},
		{"Android", "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42", ".m4a"},
		{"Safari", "\x00\x00\x00\x1cftypiso5\x00\x00\x00\x01isomiso5hlsf", ".m4a"},
		{"Chromium", "\x1a\x45\xdf\xa3\x9f\x42\x86\x81\x01\x42\xf7\x81\x01\x42\xf2\x81\x04\x42\xf3\x81\x08\x42\x82\x84webm\x42\x87\x81\x04", ".webm"},
		{"Firefox", "OggS\x00\x02" + string(make([]byte, 20)) + "\x01\x13OpusHead\x01\x01", ".ogg"},
		{"WAV", "RIFF\x24\x00\x00\x00WAVEfmt ", ".wav"},
		{"MP3", "ID3\x04\x00\x00\x00\x00\x00\x23TSSE", ".mp3"},
	} {
		audio, err := DetectAudio([]byte(test.header))

		assert.NoError(t, err, test.recorder)
		assert.Equal(t, test.expectedExtension, audio.Extension, test.recorder)
	}
}

func TestCleanTranscriptionKeepsOnlySpokenWords(t *testing.T) {
	for text, expected := range map[string]string{
		" [BLANK_AUDIO]\n":       "",
		"(wind blowing) ...":     "",
		"♪ la la la ♪":           "",
		" Thank you.":            "Thank you.",
		"*coughs*":               "",
		"My 401(k) is small":     "My 401(k) is small",
		"Well maybe [MUSIC] not": "Well maybe not",
		"Is 2 * 3 * 4 enough?":   "Is 2 * 3 * 4 enough?",
		"价格合适吗？<|endoftext|>":    "价格合适吗？",
		"a\x00b\xff":             "a b",
	} {
		assert.Equal(t, expected, cleanTranscription(text), text)
	}
}
