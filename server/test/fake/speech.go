package fake

import (
	"bytes"
	"cmp"
	"context"
	"slices"
	"sync"
	"time"

	"quintet/server/internal/huddle"
	"quintet/server/internal/speech"
)

const (
	// FixedTranscript is the Transcriber's text unless a test supplies another.
	FixedTranscript = "I want to know whether the price is right."
	// TranscriptMarker in an audio file makes the Transcriber return the bytes after it.
	TranscriptMarker = "transcript:"

	defaultSpeechDuration = 100 * time.Millisecond
)

// Transcriber returns fixed text, and records the audio that it gets.
type Transcriber struct {
	mutex       sync.Mutex
	failure     error
	queuedTexts []string
	requests    []speech.Audio
}

// SetFailure makes every call return err. Nil ends the failure.
func (t *Transcriber) SetFailure(err error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.failure = err
}

// QueueTexts replaces the results of the next successful calls.
func (t *Transcriber) QueueTexts(texts ...string) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.queuedTexts = texts
}

// GetRequests returns the audio of every call so far.
func (t *Transcriber) GetRequests() []speech.Audio {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return slices.Clone(t.requests)
}

// Transcribe implements speech.Transcriber.
func (t *Transcriber) Transcribe(_ context.Context, audio speech.Audio) (string, error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.requests = append(t.requests, audio)
	if t.failure != nil {
		return "", t.failure
	}
	if _, text, ok := bytes.Cut(audio.Data, []byte(TranscriptMarker)); ok {
		return string(text), nil
	}
	if len(t.queuedTexts) == 0 {
		return FixedTranscript, nil
	}
	text := t.queuedTexts[0]
	t.queuedTexts = t.queuedTexts[1:]
	return text, nil
}

// SynthesisRequest is one call to a VoiceSynth.
type SynthesisRequest struct {
	AdvisorID huddle.Speaker `json:"advisorId"`
	Text      string         `json:"text"`
}

// VoiceSynth returns silence, and records what it is asked to say.
type VoiceSynth struct {
	mutex    sync.Mutex
	duration time.Duration
	failure  error
	requests []SynthesisRequest
}

// SetFailure makes every call return err. Nil ends the failure.
func (v *VoiceSynth) SetFailure(err error) {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	v.failure = err
}

// SetDuration sets the length of the silence. Zero restores the default of 100 ms.
func (v *VoiceSynth) SetDuration(duration time.Duration) {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	v.duration = duration
}

// GetRequests returns every call so far.
func (v *VoiceSynth) GetRequests() []SynthesisRequest {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	return append([]SynthesisRequest{}, v.requests...)
}

// Synthesize implements speech.VoiceSynth.
func (v *VoiceSynth) Synthesize(_ context.Context, advisorID huddle.Speaker, text string) ([]byte, error) {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	v.requests = append(v.requests, SynthesisRequest{AdvisorID: advisorID, Text: text})
	if v.failure != nil {
		return nil, v.failure
	}
	return CreateSilentWAV(cmp.Or(v.duration, defaultSpeechDuration)), nil
}
