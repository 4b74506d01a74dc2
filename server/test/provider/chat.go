package provider

import (
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/sashabaranov/go-openai"
)

// bytesPerToken is typical of English text.
const bytesPerToken = 4

// defaultTurn has an eight-word first sentence without a comma, so that no earlier segment can be cut from it.
// Its number keeps a cache of synthesized speech from answering in place of this server.
const defaultTurn = "That plan rests on %d untested assumptions today. " +
	"Nobody outside your team has paid for it yet, and polite interest in %[1]d meetings is not demand. " +
	"What would you need to see within %[1]d days to believe it?"

var (
	candidatePattern = regexp.MustCompile(`most relevant now: (\w+)`)
	codeWordPattern  = regexp.MustCompile(`^The code word is (\w+)`)
	turnCounter      atomic.Int64
)

// ChatRequest is a received chat request.
type ChatRequest struct {
	openai.ChatCompletionRequest
	Authorization string
	// System and User are the text of the two messages. Warm-ups and probes have no System.
	System    string
	User      string
	ImageURLs []string
}

// EnqueueReplies sets the answers to the next chat requests.
func (s *Server) EnqueueReplies(replies ...Reply) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.replies = append(s.replies, replies...)
}

// GetChatRequests returns the chat requests so far, oldest first.
func (s *Server) GetChatRequests() []ChatRequest {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

func (s *Server) handleChat(writer http.ResponseWriter, httpRequest *http.Request) {
	stream := &Stream{writer: writer, request: httpRequest, startTime: time.Now()}
	request := ChatRequest{Authorization: httpRequest.Header.Get("Authorization")}
	if err := json.NewDecoder(httpRequest.Body).Decode(&request.ChatCompletionRequest); err != nil {
		writeError(writer, http.StatusBadRequest, err.Error())
		return
	}
	for _, message := range request.Messages {
		if message.Role == openai.ChatMessageRoleSystem {
			request.System += message.Content
			continue
		}
		request.User += message.Content
		for _, part := range message.MultiContent {
			request.User += part.Text
			if part.ImageURL != nil {
				request.ImageURLs = append(request.ImageURLs, part.ImageURL.URL)
			}
		}
	}
	s.chooseReply(request)(stream)
}

func (s *Server) chooseReply(request ChatRequest) Reply {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.options.RecordsRequests {
		s.requests = append(s.requests, request)
	}
	tokenCount := (len(request.System)+len(request.User))/bytesPerToken + request.MaxTokens //nolint:staticcheck // Self-hosted servers read max_tokens.

	switch {
	case s.controls.ChatStatus != 0:
		return Status(s.controls.ChatStatus, http.StatusText(s.controls.ChatStatus))
	case !hasAlternatingRoles(request.Messages):
		return Status(http.StatusInternalServerError, "conversation roles must alternate")
	case s.options.ContextTokens > 0 && tokenCount > s.options.ContextTokens:
		return Status(http.StatusBadRequest, "the request exceeds the available context size")
	case len(request.ImageURLs) > 0 && !s.options.HasVision:
		return Status(http.StatusInternalServerError, "image input is not supported")
	case len(s.replies) > 0:
		reply := s.replies[0]
		s.replies = s.replies[1:]
		return reply
	default:
		return streamWords(getDefaultText(request), s.options.FirstTokenDelay, s.options.WordDelay)
	}
}

// hasAlternatingRoles accepts what common chat templates do: one optional system message, then
// alternating roles that start and end with the user's.
func hasAlternatingRoles(messages []openai.ChatCompletionMessage) bool {
	if len(messages) > 0 && messages[0].Role == openai.ChatMessageRoleSystem {
		messages = messages[1:]
	}
	roles := []string{openai.ChatMessageRoleUser, openai.ChatMessageRoleAssistant}
	for index, message := range messages {
		if message.Role != roles[index%2] {
			return false
		}
	}
	return len(messages)%2 == 1
}

func getDefaultText(request ChatRequest) string {
	switch {
	case request.System == "" && len(request.ImageURLs) > 0:
		return "Yellow."
	case codeWordPattern.MatchString(request.User):
		return codeWordPattern.FindStringSubmatch(request.User)[1]
	case request.System == "":
		return "OK."
	case strings.Contains(request.User, "Write only the title."):
		return "The launch plan"
	case strings.HasPrefix(request.System, "You keep the record"):
		return "The plan rests on untested demand. Waiting brings evidence, and costs time."
	}
	turn := fmt.Sprintf(defaultTurn, turnCounter.Add(1)+1)
	if match := candidatePattern.FindStringSubmatch(request.User); match != nil {
		return match[1] + "\n" + turn
	}
	return turn
}
