package faults_test

import (
	"bytes"
	"io/fs"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/fake"
	"quintet/server/test/provider"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

func newSingleInstanceSession(t *testing.T) (*cluster, *session) {
	c := newCluster(t)
	instance := c.startInstance()
	return c, c.startSession(instance, instance)
}

func TestRoundGoesOnAfterAShortDatabaseOutage(t *testing.T) {
	c := newCluster(t)
	instance := c.startInstance()
	s := c.startSession(instance, instance)
	cutTurn, _ := s.stallInMidTurn(c)

	c.database.stop()
	s.device.WaitUntilClosed()
	c.database.start()
	s.reconnect(instance, &api.PlaybackPosition{TurnID: cutTurn.ID, SegmentCount: 1})

	replies := s.playRound(cutTurn.Sequence)
	require.Equal(t, []string{firstSentence}, replies[0].Segments)
	require.Equal(t, listFullTexts(replies), s.listTextsAfterOpening()[1:])
}

func TestLongDatabaseOutageIsChargedAsADisconnectAndLosesNoQueuedTurn(t *testing.T) {
	c := newCluster(t)
	instance := c.startInstance()
	s := c.startSession(instance, instance)
	queuedTurn := s.newTurn()

	c.database.stop()
	s.device.WaitUntilClosed()
	require.Equal(t, api.ErrorCodeUnavailable, s.client.Post(s.path+"/turns", queuedTurn).GetCode())
	require.Equal(t, http.StatusServiceUnavailable, s.client.Get("/readyz").Status)
	_, err := socketclient.TryConnect(t, instance.URL, s.token)
	require.Equal(t, socketclient.RefusalError(api.ErrorCodeUnavailable), err)
	c.addDowntime()
	c.database.start()

	s.requireChargedAsDisconnect()
	s.reconnect(instance, nil)
	queuedTurn.Epoch = s.huddle.Epoch
	replies := s.playRound(testserver.Decode[api.Turn](t, s.client.Post(s.path+"/turns", queuedTurn)).Sequence)
	require.Equal(t, append([]string{queuedTurn.Text}, listFullTexts(replies)...), s.listTextsAfterOpening())
}

func TestJobsRunAgainAfterADatabaseOutage(t *testing.T) {
	c := newCluster(t)
	instance := c.startInstance()
	s := c.startSession(instance, instance)
	c.database.stop()
	s.device.WaitUntilClosed()
	c.database.start()
	s.reconnect(instance, nil)

	s.client.Post(s.path+"/end", nil)

	socketclient.WaitFor(s.device, "status", func(h api.Huddle) bool { return h.SummaryStatus == api.SummaryStatusReady })
}

func (s *session) requirePausedAndRefunded() {
	s.t.Helper()
	paused := socketclient.WaitFor(s.device, "paused", func(api.PausedEvent) bool { return true })
	require.Equal(s.t, api.PauseReasonPanelUnavailable, paused.Reason)
	require.Equal(s.t, initialBalance, s.getBalance())
}

func TestModelThatAnswers429ToEveryRetryPausesTheHuddleAndRefundsTheMinute(t *testing.T) {
	c, s := newSingleInstanceSession(t)

	c.provider.SetControls(provider.Controls{ChatStatus: http.StatusTooManyRequests})
	s.createUserTurn()

	s.requirePausedAndRefunded()
}

func TestTurnThatAStoppedModelMissedIsAnsweredAfterTheResume(t *testing.T) {
	c, s := newSingleInstanceSession(t)

	c.panelModel.stop()
	question := s.createUserTurn()
	s.requirePausedAndRefunded()
	c.panelModel.start()
	s.huddle = testserver.Decode[api.Huddle](t, s.client.Post(s.path+"/resume", api.ResumeRequest{ClientID: *s.huddle.ClientID}))
	s.device.Join(s.huddle)

	replies := s.playRound(question.Sequence)
	require.Equal(t, append([]string{question.Text}, listFullTexts(replies)...), s.listTextsAfterOpening())
}

func TestChunkThatAStoppedTranscriberMissedIsTranscribedLater(t *testing.T) {
	c, s := newSingleInstanceSession(t)
	fields := map[string]string{"utteranceId": uuid.NewString(), "chunkIndex": "0"}
	uploadChunk := func() testserver.Response {
		return s.client.Upload(s.path+"/audio", fields, "chunk.wav", fake.CreateSilentWAV(time.Second))
	}

	c.transcriber.stop()
	require.Equal(t, http.StatusAccepted, uploadChunk().Status)
	c.transcriber.start()

	require.Equal(t, provider.DefaultTranscript, testserver.Decode[api.Transcription](t, s.retryRequest(uploadChunk)).Text)
}

func TestHuddleGoesOnAsTextWhileTheVoiceIsStopped(t *testing.T) {
	c, s := newSingleInstanceSession(t)

	c.voiceSynth.stop()
	replies := s.playRound(s.createUserTurn().Sequence)
	require.Equal(t, api.ErrorCodeSpeechUnavailable, s.client.Get(*replies[0].AudioURL).GetCode())
	c.voiceSynth.start()

	require.Equal(t, http.StatusOK, s.client.Get(*replies[0].AudioURL).Status)
	require.Equal(t, api.HuddleStatusActive, s.getHuddle().Status)
}

// A file size limit of 0 fails every write as a full disk does, and needs no root to set up.
var withFullStorage = []string{"sh", "-c", `ulimit -f 0 && exec "$@"`, "sh"}

func TestHuddleGoesOnWithVoicesWhileStorageIsFull(t *testing.T) {
	c := newCluster(t)
	instance := c.startInstance(withFullStorage...)
	s := c.startSession(instance, instance)

	replies := s.playRound(s.createUserTurn().Sequence)

	require.Equal(t, http.StatusOK, s.client.Get(*replies[0].AudioURL).Status)
	require.Empty(t, c.listStoredFiles())
}

func TestUploadIsRefusedCleanlyWhileStorageIsFullAndSucceedsAfterwards(t *testing.T) {
	c := newCluster(t)
	instance := c.startInstance(withFullStorage...)
	s := c.startSession(instance, instance)
	fields := map[string]string{"id": uuid.NewString()}
	upload := func() testserver.Response {
		return s.client.Upload(s.path+"/attachments", fields, "lease.txt", bytes.Repeat([]byte("Ten years. "), 1000))
	}

	require.Equal(t, api.ErrorCodeStorageFull, upload().GetCode())
	require.Empty(t, c.listStoredFiles())
	require.Empty(t, s.listTextsAfterOpening())

	s.client = testserver.NewClient(t, c.startInstance().URL, s.token)
	require.Equal(t, http.StatusOK, upload().Status)
}

func (c *cluster) listStoredFiles() (paths []string) {
	require.NoError(c.t, fs.WalkDir(os.DirFS(c.settings.StorageDirectory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}
