package servicecheck

import (
	"context"
	_ "embed"
	"fmt"
	"strings"
	"time"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/speech"
)

const sampleText = "The panel is ready to listen."

//go:embed silence.wav
var silentWAV []byte

// NewVoiceCheck tries each advisor's voice. voiceSynth may be nil.
func NewVoiceCheck(voiceSynth speech.VoiceSynth) Check {
	return Check{Name: "Voices", Run: func(ctx context.Context) (string, error) {
		if voiceSynth == nil {
			return "", NewAbsentError("VOICE_SYNTH_URL")
		}
		var audio speech.Audio
		var duration time.Duration
		for _, advisor := range panel.Advisors() {
			startTime := time.Now()
			data, err := voiceSynth.Synthesize(ctx, advisor.ID, sampleText)
			if err != nil {
				return "", fmt.Errorf("%s's voice (VOICE_SYNTH_VOICE_%s): %w",
					advisor.Name, strings.ToUpper(string(advisor.ID)), explainFailure("VOICE_SYNTH", err))
			}
			if audio, err = speech.DetectAudio(data); err != nil {
				return "", fmt.Errorf("the response is not audio: %w", err)
			}
			duration = time.Since(startTime).Round(time.Millisecond)
		}
		return fmt.Sprintf("five voices, %s, a sentence in %s", audio.MIMEType, duration), nil
	}}
}

// NewTranscriberCheck transcribes a synthesized sentence, or silence if there is no working voice. Both may be nil.
func NewTranscriberCheck(transcriber speech.Transcriber, voiceSynth speech.VoiceSynth) Check {
	return Check{Name: "Transcriber", Run: func(ctx context.Context) (string, error) {
		if transcriber == nil {
			return "", NewAbsentError("TRANSCRIBER_URL")
		}
		audio, description := createSample(ctx, voiceSynth)
		startTime := time.Now()
		text, err := transcriber.Transcribe(ctx, audio)
		if err != nil {
			return "", explainFailure("TRANSCRIBER", err)
		}
		return fmt.Sprintf("heard %s as %q in %s", description, strings.TrimSpace(text), time.Since(startTime).Round(time.Millisecond)), nil
	}}
}

func createSample(ctx context.Context, voiceSynth speech.VoiceSynth) (audio speech.Audio, description string) {
	if voiceSynth != nil {
		// The voice check reports a failure.
		data, _ := voiceSynth.Synthesize(ctx, huddle.Skeptic, sampleText)
		if audio, err := speech.DetectAudio(data); err == nil {
			return audio, fmt.Sprintf("%q", sampleText)
		}
	}
	return speech.Audio{Data: silentWAV, MIMEType: "audio/wav", Extension: ".wav"}, "silence"
}
