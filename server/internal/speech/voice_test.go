package speech_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/clock"
	"quintet/server/internal/huddle"
	"quintet/server/internal/speech"
	"quintet/server/internal/storage"
	"quintet/server/test/fake"
	"quintet/server/test/testserver"
)

// addAdvisorTurn stores a turn of two segments, and returns the path of its audio.
func (f *fixture) addAdvisorTurn() string {
	turnID := uuid.New()
	_, err := f.Pool.Exec(f.t.Context(), `INSERT INTO turns (id, huddle_id, round_id, sequence, speaker, segments, status, created_at)
		VALUES ($1, $2, $1, 100, 'skeptic', '{"Why now?", "Who asked?"}', 'played', $3)`, turnID, f.huddleID, f.Clock.Now())
	require.NoError(f.t, err)
	return f.getPath("/turns/" + turnID.String() + "/audio")
}

func TestSegmentIsSynthesizedOnceInItsAdvisorsVoice(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	path := f.addAdvisorTurn() + "?segment=1"

	first, second := f.client.Get(path), f.client.Get(path)

	assert.Equal(t, []fake.SynthesisRequest{{AdvisorID: huddle.Skeptic, Text: "Who asked?"}}, f.VoiceSynth.GetRequests())
	assert.Equal(t, "audio/wav", second.Header.Get("Content-Type"))
	assert.Equal(t, first.Body, second.Body)
}

func TestMissingSegmentIsNotFound(t *testing.T) {
	f := newFixture(t, testserver.Options{})

	assert.Equal(t, api.ErrorCodeNotFound, f.client.Get(f.addAdvisorTurn()+"?segment=2").GetCode())
}

func TestUnwritableCacheDoesNotSilenceTheVoice(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	require.NoError(t, os.WriteFile(f.Storage.GetHuddlePath(f.huddleID), nil, 0o600))

	assert.Equal(t, http.StatusOK, f.client.Get(f.addAdvisorTurn()).Status)
}

func TestVoiceFailureIsNotCached(t *testing.T) {
	f := newFixture(t, testserver.Options{})
	path := f.addAdvisorTurn()
	f.VoiceSynth.SetFailure(errOutage)
	require.Equal(t, api.ErrorCodeSpeechUnavailable, f.client.Get(path).GetCode())

	f.VoiceSynth.SetFailure(nil)

	assert.Equal(t, http.StatusOK, f.client.Get(path).Status)
}

func TestSampleIsSynthesizedOncePerAdvisor(t *testing.T) {
	f := newFixture(t, testserver.Options{})

	for _, advisorID := range []string{"builder", "explorer", "builder"} {
		require.Equal(t, http.StatusOK, f.client.Get("/advisors/"+advisorID+"/sample").Status)
	}

	assert.Len(t, f.VoiceSynth.GetRequests(), 2)
}

// writeHuddleFile creates a file of 100 bytes.
func writeHuddleFile(t *testing.T, path string, age time.Duration) string {
	require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o700))
	require.NoError(t, os.WriteFile(path, make([]byte, 100), 0o600))
	require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(-age)))
	return path
}

func TestPruneRemovesTheOldestAudioBeyondTheCap(t *testing.T) {
	cache := speech.VoiceCache{Clock: clock.System{}, MaxBytes: 150, Storage: storage.Directory(t.TempDir())}
	oldHuddleID := uuid.New()
	oldAudio := writeHuddleFile(t, cache.Storage.GetHuddlePath(oldHuddleID, "voice", "a"), time.Hour)
	attachment := writeHuddleFile(t, cache.Storage.GetHuddlePath(oldHuddleID, "attachments", "a"), time.Hour)
	newAudio := writeHuddleFile(t, cache.Storage.GetHuddlePath(uuid.New(), "voice", "a"), 0)

	require.NoError(t, cache.Prune(t.Context(), speech.VoiceCacheJob{}))

	assert.NoFileExists(t, oldAudio)
	assert.FileExists(t, attachment)
	assert.FileExists(t, newAudio)
}

func TestPruneRemovesExpiredAudioWithItsEmptyDirectories(t *testing.T) {
	cache := speech.VoiceCache{Clock: clock.System{}, MaxBytes: 1000, Storage: storage.Directory(t.TempDir())}
	huddleID := uuid.New()
	writeHuddleFile(t, cache.Storage.GetHuddlePath(huddleID, "voice", "a"), speech.VoiceCacheLifetime+time.Minute)

	require.NoError(t, cache.Prune(t.Context(), speech.VoiceCacheJob{}))

	assert.NoDirExists(t, cache.Storage.GetHuddlePath(huddleID))
}
