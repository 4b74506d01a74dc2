package live_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
	"quintet/server/internal/panel"
)

// ledgerMachine runs random commands on the huddles of one user.
type ledgerMachine struct {
	f            *fixture
	refs         []huddle.Ref
	device       *fakeDevice
	grantedCount int
}

func TestBalanceEqualsTheLedgerAndPaysForAllActiveTime(t *testing.T) {
	base := newFixture(t, 0)
	rapid.Check(t, func(t *rapid.T) {
		machine := &ledgerMachine{f: base.addUser(3), grantedCount: 3}
		machine.f.t = t
		machine.Start(t)
		t.Repeat(rapid.StateMachineActions(machine))
		machine.Disconnect(t)
	})
}

func (m *ledgerMachine) drawRef(t *rapid.T) huddle.Ref {
	return m.refs[rapid.IntRange(0, len(m.refs)-1).Draw(t, "huddleIndex")]
}

// isAccepted fails the test on an error that is not a refusal.
func isAccepted(t *rapid.T, err error) bool {
	require.NotEqual(t, apperror.Internal, apperror.GetCode(err), "%v", err)
	return err == nil
}

func (m *ledgerMachine) joinHuddle(ref huddle.Ref) {
	m.device = m.f.joinHuddle(ref)
	m.f.waitForRound(ref)
}

func (m *ledgerMachine) Buy(t *rapid.T) {
	creditCount := rapid.IntRange(1, 4).Draw(t, "creditCount")
	m.f.grantCredits(creditCount)
	m.grantedCount += creditCount
}

func (m *ledgerMachine) Start(t *rapid.T) {
	if created, err := m.f.CreateHuddle(m.f.ctx, m.f.newCreation()); isAccepted(t, err) {
		m.refs = append(m.refs, huddle.Ref{ID: created.ID, UserID: created.UserID})
		m.joinHuddle(m.refs[len(m.refs)-1])
	}
}

func (m *ledgerMachine) Resume(t *rapid.T) {
	ref, client := m.drawRef(t), rapid.SampledFrom([]live.Client{phone, browser}).Draw(t, "client")
	if _, err := m.f.ResumeHuddle(m.f.ctx, ref, live.Resumption{Client: client}); isAccepted(t, err) {
		m.joinHuddle(ref)
	}
}

func (m *ledgerMachine) Stop(t *rapid.T) {
	var err error
	switch ref := m.drawRef(t); rapid.SampledFrom([]string{"pause", "pause", "end", "delete"}).Draw(t, "command") {
	case "pause":
		_, err = m.f.PauseHuddle(m.f.ctx, ref, huddle.PausedByUser, live.Stop{})
	case "end":
		_, err = m.f.EndHuddle(m.f.ctx, ref, live.Stop{})
	default:
		err = m.f.DeleteHuddle(m.f.ctx, ref)
	}
	isAccepted(t, err)
}

func (m *ledgerMachine) Wait(t *rapid.T) {
	m.f.clock.advance(time.Duration(rapid.IntRange(1, 150).Draw(t, "seconds")) * 997 * time.Millisecond)
	if rapid.Bool().Draw(t, "isMetered") {
		m.f.advanceAndMeter(0)
	}
}

func (m *ledgerMachine) Disconnect(*rapid.T) { m.device.disconnect() }

func (m *ledgerMachine) FailModel(t *rapid.T) {
	ref := m.drawRef(t)
	if _, err := m.f.ResumeHuddle(m.f.ctx, ref, live.Resumption{Client: phone}); isAccepted(t, err) {
		m.joinHuddle(ref)
		m.f.panel.setFailure(panel.ErrModelUnavailable)
		m.f.createUserTurn(ref)
		m.f.waitForRound(ref)
		m.f.panel.beforeSegment.Store(nil)
	}
}

func (m *ledgerMachine) Check(t *rapid.T) {
	var ledgerSum, chargedMinutes, unsettledCount int
	require.NoError(t, m.f.pool.QueryRow(m.f.ctx, `
		SELECT (SELECT sum(delta) FROM credit_ledger WHERE user_id = $1), sum(charged_minutes),
			count(*) FILTER (WHERE status <> 'active' AND charged_minutes <> ceil(active_ms / 60000.0))
		FROM huddles WHERE user_id = $1`, m.f.userID).Scan(&ledgerSum, &chargedMinutes, &unsettledCount))

	balance := m.f.getBalance()
	require.GreaterOrEqual(t, balance, 0)
	require.Equal(t, ledgerSum, balance)
	require.Equal(t, m.grantedCount-chargedMinutes, balance)
	require.Zero(t, unsettledCount, "huddles whose charge is not their started minutes")
}
