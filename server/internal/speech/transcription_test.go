package speech_test

import (
	"errors"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/speech"
	"quintet/server/test/fake"
	"quintet/server/test/testserver"
)

const (
	mp4Header    = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42"
	jobTimeout   = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

var (
	silence   = fake.CreateSilentWAV(time.Second)
	errOutage = errors.New("injected outage")
)

// fixture is a user with an active huddle.
type fixture struct {
	*testserver.Server
	t           *testing.T
	client      *testserver.Client
	huddleID    uuid.UUID
	utteranceID uuid.UUID
}

func newFixture(t *testing.T, options testserver.Options) *fixture {
	server := testserver.New(t, options)
	client := server.SignIn(t, "user@example.com")
	client.BuyCredits()
	return &fixture{Server: server, t: t, client: client, huddleID: client.StartHuddle("Pricing").ID, utteranceID: uuid.New()}
}

func (f *fixture) getPath(suffix string) string { return "/huddles/" + f.huddleID.String() + suffix }

func (f *fixture) uploadChunk(index int, audio []byte) testserver.Response {
	fields := map[string]string{"utteranceId": f.utteranceID.String(), "chunkIndex": strconv.Itoa(index)}
	return f.client.Upload(f.getPath("/audio"), fields, "chunk.webm", audio)
}

func (f *fixture) transcribeChunk(index int) string {
	return testserver.Decode[api.Transcription](f.t, f.uploadChunk(index, silence)).Text
}

func (f *fixture) countChunks(condition string) (rowCount int) {
	require.NoError(f.t, f.Pool.QueryRow(f.t.Context(), `SELECT count(*) FROM audio_chunks WHERE `+condition).Scan(&rowCount))
	return rowCount
}

func (f *fixture) setUsage(column string, chunkCount int) {
	_, err := f.Pool.Exec(f.t.Context(), `UPDATE transcription_usage SET `+column+` = $1`, chunkCount)
	require.NoError(f.t, err)
}

func TestRepeatedChunkIsTranscribedOnce(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.Transcriber.QueueTexts("first", "second")

	texts := []string{f.transcribeChunk(0), f.transcribeChunk(0), f.transcribeChunk(1)}

	assert.Equal(t, []string{"first", "first", "second"}, texts)
}

func TestMislabelledMP4ChunkIsTranscribedAsMP4(t *testing.T) {
	f := newFixture(t, testserver.Options{})

	require.Equal(t, http.StatusOK, f.uploadChunk(0, []byte(mp4Header)).Status)

	assert.Equal(t, ".m4a", f.Transcriber.GetRequests()[0].Extension)
}

func TestNonSpeechTagGivesAnEmptyText(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.Transcriber.QueueTexts("[BLANK_AUDIO]")

	assert.Empty(t, f.transcribeChunk(0))
}

func TestInvalidChunkNeverReachesTheTranscriber(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	for _, test := range []struct {
		name         string
		index        int
		audio        []byte
		expectedCode api.ErrorCode
	}{
		{"empty file", 0, nil, api.ErrorCodeUnsupportedAudio},
		{"text file", 0, []byte("not audio"), api.ErrorCodeUnsupportedAudio},
		{"negative index", -1, silence, api.ErrorCodeInvalidRequest},
		{"large MP4", 0, append([]byte(mp4Header), make([]byte, speech.MaxCompressedChunkBytes)...), api.ErrorCodeBodyTooLarge},
		{"large WAV", 0, append(fake.CreateSilentWAV(0), make([]byte, speech.MaxChunkBytes)...), api.ErrorCodeBodyTooLarge},
	} {
		assert.Equal(t, test.expectedCode, f.uploadChunk(test.index, test.audio).GetCode(), test.name)
	}

	assert.Empty(t, f.Transcriber.GetRequests())
}

func TestJobTranscribesAFailedChunkAndDeletesItsAudio(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.Transcriber.SetFailure(errOutage)
	require.Equal(t, http.StatusAccepted, f.uploadChunk(0, silence).Status)
	require.Equal(t, http.StatusAccepted, f.uploadChunk(0, silence).Status)

	f.Transcriber.SetFailure(nil)

	require.Eventually(t, func() bool { return f.countChunks("audio IS NOT NULL") == 0 }, jobTimeout, pollInterval)
	assert.Equal(t, fake.FixedTranscript, f.transcribeChunk(0))
}

func TestChunkCanBeUploadedAgainAfterItsJobGaveUp(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.Transcriber.SetFailure(errOutage)
	f.uploadChunk(0, silence)

	_, err := f.Pool.Exec(t.Context(), `UPDATE river_job SET max_attempts = attempt + 1 WHERE kind = $1`, speech.RetryJob{}.Kind())
	require.NoError(t, err)
	require.Eventually(t, func() bool { return f.countChunks("true") == 0 }, jobTimeout, pollInterval)
	f.Transcriber.SetFailure(nil)

	assert.Equal(t, fake.FixedTranscript, f.transcribeChunk(0))
}

func TestChunkWhoseJobIsLostIsTranscribedOnALaterUpload(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	_, err := f.Pool.Exec(t.Context(), `INSERT INTO audio_chunks (huddle_id, utterance_id, chunk_index, audio, created_at)
		VALUES ($1, $2, 0, $3, $4)`, f.huddleID, f.utteranceID, silence, f.Clock.Now())
	require.NoError(t, err)
	require.Equal(t, http.StatusAccepted, f.uploadChunk(0, silence).Status)

	f.Clock.Advance(speech.MaxQueueTime)

	assert.Equal(t, fake.FixedTranscript, f.transcribeChunk(0))
}

func TestRejectedAudioIsNotRetried(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.Transcriber.SetFailure(speech.ErrAudioRejected)

	assert.Equal(t, api.ErrorCodeUnsupportedAudio, f.uploadChunk(0, silence).GetCode())
	assert.Zero(t, f.countChunks("true"))
}

func TestLateChunksAreTranscribedUpToTheLimit(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.transcribeChunk(0)
	f.client.Post(f.getPath("/end"), nil)
	f.setUsage("late_chunk_count", speech.MaxLateChunkCount-1)

	assert.Equal(t, fake.FixedTranscript, f.transcribeChunk(1))
	assert.Equal(t, api.ErrorCodeLateAudioLimit, f.uploadChunk(2, silence).GetCode())
}

func TestEachPauseHasItsOwnLateLimit(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.client.Post(f.getPath("/pause"), nil)
	f.transcribeChunk(0)
	f.setUsage("late_chunk_count", speech.MaxLateChunkCount)

	f.client.Post(f.getPath("/resume"), api.ResumeRequest{ClientID: "test-client"})
	f.client.Post(f.getPath("/pause"), nil)

	assert.Equal(t, fake.FixedTranscript, f.transcribeChunk(1))
}

func TestChunksOfAnActiveHuddleAreBoundedByItsChargedMinutes(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.transcribeChunk(0)
	f.setUsage("chunk_count", speech.MaxChunksPerMinute+speech.MaxLateChunkCount)
	require.Equal(t, api.ErrorCodeRateLimited, f.uploadChunk(1, silence).GetCode())

	f.client.Post(f.getPath("/pause"), nil)

	assert.Equal(t, fake.FixedTranscript, f.transcribeChunk(1), "pausing charges the started minute")
}

func TestHuddleThatNeverStartedGetsNoTranscription(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.huddleID = uuid.New()
	f.client.Post("/huddles", map[string]any{"id": f.huddleID, "clientId": "a", "topic": "Pricing", "initialStatus": "paused"})

	assert.Equal(t, api.ErrorCodeHuddleNotActive, f.uploadChunk(0, silence).GetCode())
}

func TestStoredTextExpires(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	f.transcribeChunk(0)
	f.Clock.Advance(speech.ChunkLifetime)
	f.transcribeChunk(1)

	service := speech.TranscriptionService{Clock: f.Clock, Pool: f.Pool}
	require.NoError(t, service.DeleteExpiredChunks(t.Context(), speech.ChunkExpiryJob{}))

	assert.Zero(t, f.countChunks("chunk_index = 0"))
	assert.Equal(t, 1, f.countChunks("chunk_index = 1"))
}

func TestTextOnlyServerRefusesSpeech(t *testing.T) {
	f := newFixture(t, testserver.Options{WithoutSpeech: true})

	assert.Equal(t, api.ErrorCodeSpeechUnavailable, f.uploadChunk(0, silence).GetCode())
	assert.Equal(t, api.ErrorCodeSpeechUnavailable, f.client.Get("/advisors/skeptic/sample").GetCode())
}
