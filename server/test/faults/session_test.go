package faults_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/deployment"
	"quintet/server/test/provider"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

const (
	initialBalance = 30
	firstSentence  = "That plan rests on one untested assumption today."
	secondSentence = "Nobody outside your team has paid for it yet."
)

// session does what the app does for one huddle.
type session struct {
	t      *testing.T
	token  string
	client *testserver.Client
	device *socketclient.Device
	huddle api.Huddle
	path   string
	// opening is the first round, which was played in full.
	opening []api.Turn
}

// startSession sends requests to one instance and opens its socket on another, or on the same.
func (c *cluster) startSession(forRequests, forSocket *deployment.Instance) *session {
	c.t.Helper()
	user, err := deployment.CreateUser(c.t.Context(), c.pool, initialBalance)
	require.NoError(c.t, err)
	s := &session{t: c.t, token: user.Token, client: testserver.NewClient(c.t, forRequests.URL, user.Token)}
	s.huddle = s.client.StartHuddle("Should we open a second bakery?")
	s.path = "/huddles/" + s.huddle.ID.String()
	s.device = socketclient.Connect(c.t, forSocket.URL, s.token)
	s.device.Join(s.huddle)
	s.opening = s.playRound(0)
	// The title job must not take a reply that the test has queued for an advisor.
	socketclient.WaitFor(s.device, "status", func(h api.Huddle) bool { return h.Title != h.Topic })
	return s
}

// reconnect opens a new socket on instance, resumes as the app does by itself, and joins.
func (s *session) reconnect(instance *deployment.Instance, position *api.PlaybackPosition) {
	s.t.Helper()
	s.client = testserver.NewClient(s.t, instance.URL, s.token)
	s.device = socketclient.Reconnect(s.t, instance.URL, s.token)
	s.huddle = testserver.Decode[api.Huddle](s.t, s.retryRequest(func() testserver.Response {
		return s.client.Post(s.path+"/resume", api.ResumeRequest{
			ClientID: *s.huddle.ClientID, ExpectedEpoch: &s.huddle.Epoch, PlaybackPosition: position,
		})
	}))
	s.device.Join(s.huddle)
}

// retryRequest repeats a request until it has a result.
func (s *session) retryRequest(send func() testserver.Response) (response testserver.Response) {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		response = send()
		return response.Status != http.StatusServiceUnavailable && response.Status != http.StatusAccepted
	}, socketclient.WaitTimeout, 10*socketclient.PollInterval)
	return response
}

func (s *session) newTurn() api.TurnCreation {
	return api.TurnCreation{ID: uuid.New(), Epoch: s.huddle.Epoch, Text: "The rent is high.", Source: api.TurnSourceVoice}
}

func (s *session) createUserTurn() api.Turn {
	s.t.Helper()
	return testserver.Decode[api.Turn](s.t, s.client.Post(s.path+"/turns", s.newTurn()))
}

func (s *session) playRound(afterSequence int) []api.Turn {
	s.t.Helper()
	turns := s.device.WaitForRound(afterSequence)
	last := turns[len(turns)-1]
	s.device.Play(s.huddle, last, len(last.Segments))
	return turns
}

// stallInMidTurn starts a round whose first advisor says firstSentence, and secondSentence only after
// release. It returns once the device has that first segment.
func (s *session) stallInMidTurn(c *cluster) (turn api.Turn, release func()) {
	s.t.Helper()
	ctx, release := context.WithCancel(s.t.Context())
	c.provider.EnqueueReplies(func(stream *provider.Stream) {
		stream.SendContent(firstSentence, " ", secondSentence[:10])
		<-ctx.Done()
		stream.SendContent(secondSentence[10:])
		stream.Finish()
	})
	question := s.createUserTurn()
	return socketclient.WaitFor(s.device, "turn", func(turn api.Turn) bool {
		return turn.RoundID == question.ID && len(turn.Segments) == 1
	}), release
}

func (s *session) getHuddle() api.Huddle {
	s.t.Helper()
	return testserver.Decode[api.Huddle](s.t, s.retryRequest(func() testserver.Response { return s.client.Get(s.path) }))
}

func (s *session) getBalance() int {
	s.t.Helper()
	return testserver.Decode[api.Credits](s.t, s.client.Get("/credits")).Balance
}

// listTextsAfterOpening requires the opening round to be intact, and returns the later turns' text.
func (s *session) listTextsAfterOpening() (texts []string) {
	s.t.Helper()
	turns := testserver.Decode[api.TurnPage](s.t, s.client.Get(s.path+"/turns")).Turns[1:]
	for _, turn := range turns {
		texts = append(texts, turn.Text)
	}
	require.Equal(s.t, listFullTexts(s.opening), texts[:len(s.opening)])
	return texts[len(s.opening):]
}

func listFullTexts(turns []api.Turn) (texts []string) {
	for _, turn := range turns {
		texts = append(texts, strings.Join(turn.Segments, " "))
	}
	return texts
}
