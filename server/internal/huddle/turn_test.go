package huddle

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func newPendingTurn() *Turn {
	return &Turn{Status: TurnPending, Segments: []string{"One.", "Two."}}
}

func TestTurnIsPendingUntilItIsCompleteAndItsLastSegmentHasStarted(t *testing.T) {
	turn := newPendingTurn()

	turn.Play(2)
	require.Equal(t, TurnPending, turn.Status)
	turn.Complete()
	require.Equal(t, TurnPlayed, turn.Status)
}

func TestPositionPastTheSegmentsCountsOnlyThoseThatExist(t *testing.T) {
	turn := newPendingTurn()

	turn.Play(1000)

	require.Equal(t, 2, turn.PlayedSegmentCount)
	require.Equal(t, "One. Two.", turn.Text)
}

func TestDiscardingKeepsThePlayedSegments(t *testing.T) {
	turn := newPendingTurn()
	turn.Play(1)

	turn.Discard()

	require.Equal(t, TurnPlayed, turn.Status)
	require.Equal(t, []string{"One."}, turn.Segments)
}

func TestDiscardingAnUnplayedTurnLeavesNoText(t *testing.T) {
	turn := newPendingTurn()

	turn.Discard()

	require.Equal(t, TurnDiscarded, turn.Status)
	require.Empty(t, turn.Segments)
}
