package panel_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/openaicompat"
	"quintet/server/test/provider"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

// liveFixture is a joined huddle on the whole server, whose model is the real adapter on a local provider.
type liveFixture struct {
	t        *testing.T
	server   *testserver.Server
	provider *provider.Server
	client   *testserver.Client
	device   *socketclient.Device
	huddle   api.Huddle
	path     string
	log      *logBuffer
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// newUnjoinedFixture has generated no turn yet.
func newUnjoinedFixture(t *testing.T) *liveFixture {
	f := &liveFixture{t: t, log: &logBuffer{}}
	var baseURL string
	f.provider, baseURL = provider.Start(t, provider.Options{ContextTokens: contextTokens})
	timing := openaicompat.DefaultTiming
	timing.RetryDelay = time.Millisecond
	f.server = testserver.New(t, testserver.Options{
		Logger:     slog.New(slog.NewTextHandler(f.log, nil)),
		PanelModel: openaicompat.NewPanelModel(openaicompat.Endpoint{BaseURL: baseURL}, openaicompat.PanelModelOptions{Timing: timing}),
	})
	f.client = f.server.SignIn(t, "thinker@example.com")
	f.client.BuyCredits()
	f.huddle = f.client.StartHuddle(launchTopic)
	f.path = "/huddles/" + f.huddle.ID.String()
	f.device = socketclient.Connect(t, f.server.URL, f.client.Token)
	return f
}

// newLiveFixture has played the first round.
func newLiveFixture(t *testing.T) (*liveFixture, []api.Turn) {
	f := newUnjoinedFixture(t)
	f.device.Join(f.huddle)
	return f, f.playRound(0)
}

func (f *liveFixture) playRound(afterSequence int) []api.Turn {
	turns := f.device.WaitForRound(afterSequence)
	last := turns[len(turns)-1]
	f.device.Play(f.huddle, last, len(last.Segments))
	return turns
}

func (f *liveFixture) postTurn(text string) api.Turn {
	return testserver.Decode[api.Turn](f.t, f.client.Post(f.path+"/turns", api.TurnCreation{
		ID: uuid.New(), Epoch: f.huddle.Epoch, Text: text, Source: api.TurnSourceTyped,
	}))
}

func (f *liveFixture) endHuddle() api.Huddle {
	return testserver.Decode[api.Huddle](f.t, f.client.Post(f.path+"/end", struct{}{}))
}

func (f *liveFixture) resumeWithoutJoining() {
	f.huddle = testserver.Decode[api.Huddle](f.t, f.client.Post(f.path+"/resume", map[string]string{"clientId": "test-client"}))
}

func (f *liveFixture) resumeHuddle() {
	f.resumeWithoutJoining()
	f.device.Join(f.huddle)
}

func (f *liveFixture) retrySummaries() {
	require.Equal(f.t, http.StatusNoContent, f.client.Post(f.path+"/perspectives", nil).Status)
}

func (f *liveFixture) getHuddle() api.Huddle {
	return testserver.Decode[api.Huddle](f.t, f.client.Get(f.path))
}

func (f *liveFixture) getPerspectives() api.Perspectives {
	return testserver.Decode[api.Perspectives](f.t, f.client.Get(f.path+"/perspectives"))
}

func (f *liveFixture) waitForSummaryStatus(expected api.SummaryStatus) {
	require.Eventually(f.t, func() bool { return f.getHuddle().SummaryStatus == expected },
		socketclient.WaitTimeout, socketclient.PollInterval)
}

func (f *liveFixture) waitForModelJobs() {
	require.Eventually(f.t, func() bool {
		var jobCount int
		err := f.server.Pool.QueryRow(f.t.Context(),
			`SELECT count(*) FROM river_job WHERE queue = 'model' AND finalized_at IS NULL`).Scan(&jobCount)
		return err == nil && jobCount == 0
	}, socketclient.WaitTimeout, socketclient.PollInterval)
}
