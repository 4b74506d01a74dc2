package standin

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"quintet/server/internal/huddle"
	"quintet/server/internal/speech"
)

var fliteVoiceArguments = map[huddle.Speaker][]string{
	huddle.Skeptic:    {"-voice", "slt"},
	huddle.Builder:    {"-voice", "awb"},
	huddle.Strategist: {"-voice", "rms"},
	huddle.Humanist:   {"-voice", "slt", "--setf", "int_f0_target_mean=225"},
	huddle.Explorer:   {"-voice", "kal16"},
}

var asciiPunctuation = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`, "–", ", ", "—", ", ")

// Flite speaks English with the flite program.
type Flite struct{}

// IsInstalled reports whether flite is on PATH.
func (Flite) IsInstalled() bool { return isOnPath("flite") }

// Synthesize implements speech.VoiceSynth.
func (Flite) Synthesize(ctx context.Context, advisorID huddle.Speaker, text string) ([]byte, error) {
	directory, err := os.MkdirTemp("", "quintet-flite-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	outputPath := filepath.Join(directory, "speech.wav")

	// flite reads the argument after -t as text, even if it starts with a hyphen.
	arguments := append([]string{"-o", outputPath, "-t", convertToASCII(text) + " "}, fliteVoiceArguments[advisorID]...)
	if err := exec.CommandContext(ctx, "flite", arguments...).Run(); err != nil {
		return nil, fmt.Errorf("run flite: %w", err)
	}
	return os.ReadFile(outputPath)
}

// convertToASCII removes accents, and drops what has no ASCII form.
func convertToASCII(text string) string {
	return strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII {
			return -1
		}
		return character
	}, norm.NFKD.String(asciiPunctuation.Replace(text)))
}

// PocketSphinx transcribes English with the ffmpeg and pocketsphinx_continuous programs.
type PocketSphinx struct{}

// IsInstalled reports whether both programs are on PATH.
func (PocketSphinx) IsInstalled() bool {
	return isOnPath("ffmpeg") && isOnPath("pocketsphinx_continuous")
}

// Transcribe implements speech.Transcriber.
func (PocketSphinx) Transcribe(ctx context.Context, audio speech.Audio) (string, error) {
	directory, err := os.MkdirTemp("", "quintet-pocketsphinx-")
	if err != nil {
		return "", err
	}
	defer os.RemoveAll(directory)
	// ffmpeg gets a file, because it cannot seek to an MP4's index on a pipe.
	inputPath, samplesPath := filepath.Join(directory, "chunk"+audio.Extension), filepath.Join(directory, "samples.raw")
	if err := os.WriteFile(inputPath, audio.Data, 0o600); err != nil {
		return "", err
	}

	err = exec.CommandContext(ctx, "ffmpeg", "-i", inputPath, "-ar", "16000", "-ac", "1", "-f", "s16le", samplesPath).Run()
	if exit, ok := errors.AsType[*exec.ExitError](err); ok && exit.Exited() {
		return "", fmt.Errorf("%w: ffmpeg: %w", speech.ErrAudioRejected, err)
	}
	if err != nil {
		return "", fmt.Errorf("run ffmpeg: %w", err)
	}
	text, err := exec.CommandContext(ctx, "pocketsphinx_continuous", "-infile", samplesPath, "-logfn", os.DevNull).Output()
	if err != nil {
		return "", fmt.Errorf("run pocketsphinx_continuous: %w", err)
	}
	return string(text), nil
}

func isOnPath(program string) bool {
	_, err := exec.LookPath(program)
	return err == nil
}
