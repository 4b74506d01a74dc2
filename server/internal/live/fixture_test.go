package live_test

import (
	"context"
	"flag"
	"log"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/credit"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
	"quintet/server/internal/notify"
	"quintet/server/test/socketclient"
	"quintet/server/test/testdb"
)

var (
	phone   = live.Client{ID: "phone", DeviceKind: "phone"}
	browser = live.Client{ID: "browser", DeviceKind: "web"}
)

var sharedPool *pgxpool.Pool

func TestMain(m *testing.M) {
	// Every step of the property test is a transaction, so the default of 100 checks is too slow.
	_ = flag.Set("rapid.checks", "20")
	_ = flag.Set("rapid.seed", "1")
	err := testdb.Use(context.Background(), func(pool *pgxpool.Pool, _ string) error {
		sharedPool = pool
		m.Run()
		return nil
	})
	if err != nil {
		log.Fatal(err)
	}
}

// fixture is one Service with one user, on a real database.
type fixture struct {
	*live.Service
	t      require.TestingT
	ctx    context.Context
	pool   *pgxpool.Pool
	clock  *manualClock
	jobs   *fakeQueue
	panel  *fakePanel
	userID uuid.UUID
	// workers holds the listener and the loops, which end with ctx.
	workers   *sync.WaitGroup
	listening chan struct{}
}

func newFixture(t *testing.T, balance int) *fixture {
	t.Helper()
	f := &fixture{
		t: t, ctx: t.Context(), pool: sharedPool,
		clock: &manualClock{}, jobs: &fakeQueue{}, panel: &fakePanel{}, workers: &sync.WaitGroup{},
	}
	t.Cleanup(f.workers.Wait)
	return f.startInstance().addUser(balance)
}

// startInstance returns the fixture with another Service on the same database.
func (f fixture) startInstance() *fixture {
	logger := slog.New(slog.DiscardHandler)
	f.Service = live.NewService(live.Dependencies{Clock: f.clock, Jobs: f.jobs, Logger: logger, Panel: f.panel, Pool: f.pool})
	f.listening = make(chan struct{})
	f.workers.Go(func() { notify.Listen(f.ctx, f.pool.Config().ConnConfig, logger, &f) })
	<-f.listening
	return &f
}

func (f *fixture) HandleConnect()                 { close(f.listening) }
func (f *fixture) HandleDisconnect()              {}
func (f *fixture) HandleEvent(event notify.Event) { f.WakeLoop(event.HuddleID) }

// addUser returns the fixture with another user.
func (f fixture) addUser(balance int) *fixture {
	f.userID = testdb.InsertUser(f.t, f.pool)
	if balance > 0 {
		f.grantCredits(balance)
	}
	return &f
}

func (f *fixture) grantCredits(creditCount int) {
	_, err := credit.NewService(f.pool, f.clock, nil).Grant(f.ctx, f.userID, creditCount, uuid.NewString())
	require.NoError(f.t, err)
}

func (f *fixture) newCreation() live.Creation {
	return live.Creation{Draft: huddle.Draft{ID: uuid.New(), Topic: "A second bakery"}, UserID: f.userID, Client: phone}
}

func (f *fixture) createHuddle(creation live.Creation) huddle.Ref {
	_, err := f.CreateHuddle(f.ctx, creation)
	require.NoError(f.t, err)
	return huddle.Ref{ID: creation.ID, UserID: creation.UserID}
}

func (f *fixture) createPaused() huddle.Ref {
	creation := f.newCreation()
	creation.IsPaused = true
	return f.createHuddle(creation)
}

// startHuddle creates a huddle, joins it, and waits until the opening round is generated.
func (f *fixture) startHuddle() (huddle.Ref, *fakeDevice) {
	ref := f.createHuddle(f.newCreation())
	device := f.joinHuddle(ref)
	f.waitForRound(ref)
	return ref, device
}

func (f *fixture) joinHuddle(ref huddle.Ref) *fakeDevice {
	device := &fakeDevice{}
	run, err := f.JoinHuddle(f.ctx, ref, f.getHuddle(ref).Epoch, device)
	require.NoError(f.t, err)
	ctx, cancel := context.WithCancel(f.ctx)
	ended := make(chan struct{})
	f.workers.Go(func() {
		defer close(ended)
		run(ctx)
	})
	device.disconnect = func() {
		cancel()
		<-ended
	}
	return device
}

// advanceAndMeter moves the clock and meters, as the ticker would.
func (f *fixture) advanceAndMeter(duration time.Duration) {
	f.clock.advance(duration)
	require.NoError(f.t, f.MeterHuddles(f.ctx))
}

func (f *fixture) pauseHuddle(ref huddle.Ref) huddle.Huddle {
	paused, err := f.PauseHuddle(f.ctx, ref, huddle.PausedByUser, live.Stop{})
	require.NoError(f.t, err)
	return paused
}

func (f *fixture) endHuddle(ref huddle.Ref) huddle.Huddle {
	ended, err := f.EndHuddle(f.ctx, ref, live.Stop{})
	require.NoError(f.t, err)
	return ended
}

func (f *fixture) resumeHuddle(ref huddle.Ref, client live.Client) huddle.Huddle {
	resumed, err := f.ResumeHuddle(f.ctx, ref, live.Resumption{Client: client})
	require.NoError(f.t, err)
	return resumed
}

func (f *fixture) newTurn(ref huddle.Ref) live.TurnCreation {
	return live.TurnCreation{ID: uuid.New(), Epoch: f.getHuddle(ref).Epoch, Text: "Go on.", Source: "voice"}
}

func (f *fixture) createUserTurn(ref huddle.Ref) huddle.Turn {
	turn, err := f.CreateTurn(f.ctx, ref, f.newTurn(ref))
	require.NoError(f.t, err)
	return turn
}

func (f *fixture) newPlayback(ref huddle.Ref, turn huddle.Turn, segmentCount int) live.Playback {
	return live.Playback{Epoch: f.getHuddle(ref).Epoch, Position: live.Position{TurnID: turn.ID, SegmentCount: segmentCount}}
}

func (f *fixture) reportPlayback(ref huddle.Ref, turn huddle.Turn, segmentCount int) {
	require.NoError(f.t, f.ReportPlayback(f.ctx, ref, f.newPlayback(ref, turn, segmentCount)))
}

func (f *fixture) getHuddle(ref huddle.Ref) huddle.Huddle {
	found, err := f.GetHuddle(f.ctx, ref)
	require.NoError(f.t, err)
	return found
}

func (f *fixture) getBalance() int {
	balance, err := credit.GetBalance(f.ctx, f.pool, f.userID)
	require.NoError(f.t, err)
	return balance
}

func (f *fixture) getSecondsUsed(ref huddle.Ref) int {
	return f.getHuddle(ref).GetSecondsUsed(f.clock.Now())
}

func (f *fixture) listTurns(ref huddle.Ref) []huddle.Turn {
	turns, err := huddle.ListTranscript(f.ctx, f.pool, ref.ID, 0)
	require.NoError(f.t, err)
	return turns
}

// describeTurns returns each turn after the topic as "status:played text".
func (f *fixture) describeTurns(ref huddle.Ref) []string {
	descriptions := []string{}
	for _, turn := range f.listTurns(ref)[1:] {
		descriptions = append(descriptions, string(turn.Status)+":"+turn.Text)
	}
	return descriptions
}

func (f *fixture) waitForRound(ref huddle.Ref) {
	f.waitUntil(func() bool { return !f.getHuddle(ref).IsRoundOpen })
}

func (f *fixture) waitForPause(device *fakeDevice) huddle.PauseReason {
	f.waitUntil(func() bool { return len(device.pauses.list()) > 0 })
	return device.pauses.list()[0]
}

func (f *fixture) waitUntil(isMet func() bool) {
	require.Eventually(f.t, isMet, socketclient.WaitTimeout, socketclient.PollInterval)
}

func requireCode(t require.TestingT, expected apperror.Code, err error) {
	require.Equal(t, expected, apperror.GetCode(err), "%v", err)
}
