package standin_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/dev/standin"
	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/speech"
)

// The stub of flite writes its arguments after the output path to that path, one on each line.
const fliteScript = `output=$2; shift 2; printf '%s\n' "$@" > "$output"`

var chunk = speech.Audio{Data: []byte("samples\n"), Extension: ".m4a"}

// installStubs leaves only the given shell scripts on PATH.
func installStubs(t *testing.T, scriptByName map[string]string) {
	directory := t.TempDir()
	for name, script := range scriptByName {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), []byte("#!/bin/sh\n"+script), 0o700))
	}
	t.Setenv("PATH", directory)
}

func TestFliteGetsTheTextAsOneASCIIArgument(t *testing.T) {
	installStubs(t, map[string]string{"flite": fliteScript})

	output, err := standin.Flite{}.Synthesize(t.Context(), huddle.Builder, "-5% at the café’s $(door)?")

	require.NoError(t, err)
	assert.Equal(t, []string{"-t", "-5% at the cafe's $(door)? "}, strings.Split(string(output), "\n")[:2])
}

func TestFliteGivesEachAdvisorADifferentVoice(t *testing.T) {
	installStubs(t, map[string]string{"flite": fliteScript})

	isUsed := map[string]bool{}
	for _, advisor := range panel.Advisors() {
		arguments, err := standin.Flite{}.Synthesize(t.Context(), advisor.ID, "Why?")
		require.NoError(t, err)
		isUsed[string(arguments)] = true
	}

	assert.Len(t, isUsed, 5)
}

func TestPocketSphinxTranscribesWhatFFmpegDecoded(t *testing.T) {
	installStubs(t, map[string]string{
		"ffmpeg":                  `for output; do :; done; read -r input < "$2"; echo "decoded $input" > "$output"`,
		"pocketsphinx_continuous": `read -r input < "$2"; echo "heard $input"`,
	})

	text, err := standin.PocketSphinx{}.Transcribe(t.Context(), chunk)

	require.NoError(t, err)
	assert.Equal(t, "heard decoded samples\n", text)
}

func TestAudioThatFFmpegCannotDecodeIsRejected(t *testing.T) {
	installStubs(t, map[string]string{"ffmpeg": "exit 1"})

	_, err := standin.PocketSphinx{}.Transcribe(t.Context(), chunk)

	assert.ErrorIs(t, err, speech.ErrAudioRejected)
}

func TestPocketSphinxIsNotInstalledWithoutFFmpeg(t *testing.T) {
	installStubs(t, map[string]string{"pocketsphinx_continuous": ""})

	assert.False(t, standin.PocketSphinx{}.IsInstalled())
}
