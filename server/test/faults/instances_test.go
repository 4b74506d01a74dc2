package faults_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

func TestRoundsJobsAndEventsWorkAcrossTwoInstances(t *testing.T) {
	c := newCluster(t)
	s := c.startSession(c.startInstance(), c.startInstance())

	replies := s.playRound(s.createUserTurn().Sequence)
	s.client.Post(s.path+"/end", nil)

	socketclient.WaitFor(s.device, "credits", func(event api.CreditsEvent) bool { return event.Balance < initialBalance })
	socketclient.WaitFor(s.device, "status", func(h api.Huddle) bool { return h.SummaryStatus == api.SummaryStatusReady })
	require.Equal(t, listFullTexts(replies), s.listTextsAfterOpening()[1:])
}

func TestHandoffWorksAcrossTwoInstances(t *testing.T) {
	c := newCluster(t)
	first, second := c.startInstance(), c.startInstance()
	s := c.startSession(first, first)
	phone := s.device

	s.client = testserver.NewClient(t, second.URL, s.token)
	s.huddle = testserver.Decode[api.Huddle](t, s.client.Post(s.path+"/resume", api.ResumeRequest{ClientID: "browser"}))
	s.device = socketclient.Connect(t, second.URL, s.token)
	s.device.Join(s.huddle)
	question := s.createUserTurn()
	s.playRound(question.Sequence)

	socketclient.WaitFor(phone, "paused", func(event api.PausedEvent) bool { return event.Reason == api.PauseReasonOtherDevice })
	for _, turn := range socketclient.ListEvents[api.Turn](phone, "turn") {
		require.Less(t, turn.Sequence, question.Sequence)
	}
}

func TestFileUploadedToOneInstanceIsServedByTheOther(t *testing.T) {
	c := newCluster(t)
	first, second := c.startInstance(), c.startInstance()
	s := c.startSession(first, second)
	attachmentID := uuid.NewString()

	s.client.Upload(s.path+"/attachments", map[string]string{"id": attachmentID}, "lease.txt", []byte("Ten years."))

	content := testserver.NewClient(t, second.URL, s.token).Get(s.path + "/attachments/" + attachmentID + "/content")
	require.Equal(t, "Ten years.", string(content.Body))
}

func TestSigningOutOnOneInstanceClosesTheSocketOnTheOther(t *testing.T) {
	c := newCluster(t)
	s := c.startSession(c.startInstance(), c.startInstance())

	require.Equal(t, http.StatusNoContent, s.client.Post("/auth/sign-out", nil).Status)

	s.device.WaitUntilClosed()
}

func TestRoundOfAKilledInstanceIsFinishedByTheOther(t *testing.T) {
	c := newCluster(t)
	killed, survivor := c.startInstance(), c.startInstance()
	s := c.startSession(killed, killed)
	cutTurn, _ := s.stallInMidTurn(c)

	killed.Kill()
	s.reconnect(survivor, &api.PlaybackPosition{TurnID: cutTurn.ID, SegmentCount: 1})

	replies := s.playRound(cutTurn.Sequence)
	require.Equal(t, []string{firstSentence}, replies[0].Segments)
	require.Contains(t, []int{2, 3}, len(replies))
	require.Equal(t, listFullTexts(replies), s.listTextsAfterOpening()[1:])
}

func TestDowntimeAfterACrashIsChargedAsADisconnect(t *testing.T) {
	c := newCluster(t)
	killed := c.startInstance()
	s := c.startSession(killed, killed)
	cutTurn, _ := s.stallInMidTurn(c)

	killed.Kill()
	c.addDowntime()
	restarted := c.startInstance()
	s.client = testserver.NewClient(t, restarted.URL, s.token)

	s.requireChargedAsDisconnect()
	s.reconnect(restarted, &api.PlaybackPosition{TurnID: cutTurn.ID, SegmentCount: 1})
	require.Equal(t, []string{"The rent is high.", firstSentence}, s.listTextsAfterOpening())
}

func TestTerminatedInstanceFinishesTheSpeakingAdvisorAndHandsOverTheRound(t *testing.T) {
	c := newCluster(t)
	terminated, survivor := c.startInstance(), c.startInstance()
	s := c.startSession(terminated, terminated)
	speakingTurn, release := s.stallInMidTurn(c)

	require.NoError(t, terminated.Terminate())
	waitUntilRefused(t, terminated.URL)
	release()
	require.NoError(t, terminated.Wait())
	s.device.WaitUntilClosed()
	s.reconnect(survivor, nil)

	replies := s.playRound(speakingTurn.Sequence)
	require.Equal(t, []string{firstSentence, secondSentence}, replies[0].Segments)
	require.Equal(t, listFullTexts(replies), s.listTextsAfterOpening()[1:])
}

func TestTerminatedInstanceAnswersTheRequestInProgress(t *testing.T) {
	c := newCluster(t)
	instance := c.startInstance()
	s := c.startSession(instance, instance)
	// While this transaction holds the huddle's row, the request waits inside the server.
	tx, err := c.pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), `SELECT FROM huddles FOR NO KEY UPDATE`)
	require.NoError(t, err)
	responses := make(chan testserver.Response, 1)
	go func() { responses <- s.client.Patch(s.path, api.HuddleUpdate{Title: "Bakery"}) }()
	c.waitForBlockedQuery("%title_source = 'user'%")

	require.NoError(t, instance.Terminate())
	waitUntilRefused(t, instance.URL)
	require.NoError(t, tx.Rollback(t.Context()))

	require.Equal(t, "Bakery", testserver.Decode[api.Huddle](t, <-responses).Title)
	require.NoError(t, instance.Wait())
}

func (s *session) requireChargedAsDisconnect() {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return s.getHuddle().Status == api.HuddleStatusPaused },
		socketclient.WaitTimeout, 10*socketclient.PollInterval)
	require.Equal(s.t, api.PauseReasonDisconnected, *s.getHuddle().PauseReason)
	require.Equal(s.t, initialBalance-1, s.getBalance())
}

func (c *cluster) waitForBlockedQuery(pattern string) {
	require.Eventually(c.t, func() (isBlocked bool) {
		err := c.pool.QueryRow(c.t.Context(), `SELECT EXISTS (SELECT FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE $1)`, pattern).Scan(&isBlocked)
		return err == nil && isBlocked
	}, socketclient.WaitTimeout, socketclient.PollInterval)
}

// waitUntilRefused waits until the instance at baseURL has begun to drain.
func waitUntilRefused(t *testing.T, baseURL string) {
	require.Eventually(t, func() bool {
		response, err := http.Get(baseURL + "/readyz")
		if err != nil {
			return true
		}
		defer response.Body.Close()
		return response.StatusCode == http.StatusServiceUnavailable
	}, socketclient.WaitTimeout, socketclient.PollInterval)
}
