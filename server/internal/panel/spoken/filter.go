// Package spoken turns a model's stream into segments that a voice can read aloud.
//
// Every stage consumes one rune at a time, so the result does not depend on how the stream is split into deltas.
package spoken

import (
	"strings"
	"unicode/utf8"
)

// Options configure a Filter.
type Options struct {
	// SpeakerNames are the lower-case names that a model may write as a label, as in "Vera: ...".
	SpeakerNames []string
	// MaxWordCount ends the reply after the sentence that reaches it.
	MaxWordCount int
}

// Filter removes reasoning, markup and other speakers' lines from one reply, and cuts the rest
// into segments: the first clause, so that speech can start early, and then sentences.
type Filter struct {
	options   Options
	tags      tagRemover
	undecoded []byte
	// buffer holds the text since the last boundary.
	buffer      []rune
	segments    []string
	speakerName string
	wordCount   int
	isDone      bool
}

// NewFilter returns a Filter for one reply.
func NewFilter(options Options) *Filter { return &Filter{options: options} }

// Write consumes a delta and returns the segments that it completes.
func (f *Filter) Write(delta string) []string {
	f.undecoded = append(f.undecoded, delta...)
	for utf8.FullRune(f.undecoded) {
		next, size := utf8.DecodeRune(f.undecoded)
		f.undecoded = f.undecoded[size:]
		text, endsReasoning := f.tags.consume(next)
		if endsReasoning {
			// Some chat templates open the reasoning themselves, so only its end tag arrives.
			f.buffer = nil
		}
		f.consumeText(text)
	}
	return f.takeSegments()
}

// Flush returns the remaining text at the end of a complete reply.
func (f *Filter) Flush() []string {
	f.consumeText(f.tags.flush() + "\n")
	return f.takeSegments()
}

// GetSpeakerName returns the one of SpeakerNames that labelled the reply, or "".
// It is final once a segment has been returned.
func (f *Filter) GetSpeakerName() string { return f.speakerName }

// IsDone reports whether the rest of the stream would be ignored.
func (f *Filter) IsDone() bool { return f.isDone }

func (f *Filter) consumeText(text string) {
	for _, next := range text {
		if f.isDone {
			return
		}
		if next == '\r' || f.canEndLabel(next) && f.consumeLabel() {
			continue
		}
		if kind := findBoundary(f.buffer, next, f.wordCount == 0); kind != noBoundary {
			f.cutSegment(kind)
		}
		if next != '\n' {
			f.buffer = append(f.buffer, next)
		}
	}
}

// canEndLabel accepts "Vera. " and "Vera - " only before the reply. Later they address her.
func (f *Filter) canEndLabel(next rune) bool {
	if next == ' ' && f.wordCount == 0 && len(f.buffer) > 0 {
		return strings.ContainsRune(".-–—", f.buffer[len(f.buffer)-1])
	}
	return next == '\n' || next == ':' || next == '：'
}

// consumeLabel reports whether the buffer is a label. One before the reply names its speaker,
// and one after it starts somebody else's line.
func (f *Filter) consumeLabel() bool {
	name, kind := parseLabel(string(f.buffer), f.options.SpeakerNames)
	switch {
	case kind == noLabel, kind == captionLabel && f.wordCount > 0:
		return false
	case kind == userLabel, f.wordCount > 0:
		f.isDone = true
	case f.speakerName == "":
		f.speakerName = name
	}
	f.buffer = nil
	return true
}

func (f *Filter) cutSegment(kind boundary) {
	text := removeMarkup(string(f.buffer))
	f.buffer = nil
	wordCount := CountWords(text)
	if wordCount == 0 {
		return
	}
	f.segments = append(f.segments, text)
	f.wordCount += wordCount
	f.isDone = kind != clauseBoundary && f.wordCount >= f.options.MaxWordCount
}

func (f *Filter) takeSegments() []string {
	segments := f.segments
	f.segments = nil
	return segments
}

// Clean returns the spoken text of a complete reply.
func Clean(reply string, options Options) string {
	filter := NewFilter(options)
	return strings.Join(append(filter.Write(reply), filter.Flush()...), " ")
}
