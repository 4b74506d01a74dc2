package provider

import (
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"time"
)

// wordPattern puts the space before a word, as tokenizers do.
var wordPattern = regexp.MustCompile(`\s*\S+`)

// Reply answers one chat request.
type Reply func(stream *Stream)

// Stream writes server-sent events.
type Stream struct {
	writer    http.ResponseWriter
	request   *http.Request
	startTime time.Time
}

// SendLine sends one raw line, such as a comment, and the blank line that ends an event.
func (s *Stream) SendLine(line string) {
	s.writer.Header().Set("Content-Type", "text/event-stream")
	_, _ = fmt.Fprintf(s.writer, "%s\n\n", line)
	_ = http.NewResponseController(s.writer).Flush()
}

func (s *Stream) sendChoice(choice map[string]any) {
	data, _ := json.Marshal(map[string]any{"object": "chat.completion.chunk", "choices": []any{choice}})
	s.SendLine("data: " + string(data))
}

// SendField sends a delta with one field, such as reasoning_content.
func (s *Stream) SendField(name, text string) {
	s.sendChoice(map[string]any{"delta": map[string]string{name: text}, "finish_reason": nil})
}

// SendContent sends one delta for each text.
func (s *Stream) SendContent(texts ...string) {
	for _, text := range texts {
		s.SendField("content", text)
	}
}

// SendFinishReason sends the last chunk, without [DONE].
func (s *Stream) SendFinishReason(reason string) {
	s.sendChoice(map[string]any{"delta": map[string]string{}, "finish_reason": reason})
}

// Finish ends the reply normally.
func (s *Stream) Finish() {
	s.SendFinishReason("stop")
	s.SendLine(`data: {"choices":[],"usage":{"total_tokens":1}}`)
	s.SendLine("data: [DONE]")
}

// WaitForClose blocks until the client closes the request.
func (s *Stream) WaitForClose() { <-s.request.Context().Done() }

// Deltas is a complete reply with one delta for each text.
func Deltas(texts ...string) Reply {
	return func(stream *Stream) {
		stream.SendField("role", "assistant")
		stream.SendContent(texts...)
		stream.Finish()
	}
}

// Status is an error response.
func Status(status int, message string) Reply {
	return func(stream *Stream) { writeError(stream.writer, status, message) }
}

// streamWords times each word from the start of the request, so that delays do not add up under load.
func streamWords(text string, firstTokenDelay, wordDelay time.Duration) Reply {
	return func(stream *Stream) {
		stream.SendField("role", "assistant")
		for index, word := range wordPattern.FindAllString(text, -1) {
			if !waitUntil(stream.request.Context(), stream.startTime.Add(firstTokenDelay+time.Duration(index)*wordDelay)) {
				return
			}
			stream.SendContent(word)
		}
		stream.Finish()
	}
}
