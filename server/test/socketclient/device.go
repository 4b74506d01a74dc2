package socketclient

import (
	"context"
	"encoding/json"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
)

const (
	// WaitTimeout only ends a test that would otherwise hang.
	WaitTimeout = time.Minute
	// PollInterval is how often a test checks a condition that has no signal.
	PollInterval = 5 * time.Millisecond
)

// Device is a Socket that records its events, and fails its test on a transport error.
type Device struct {
	*Socket
	t testing.TB

	eventsMutex sync.Mutex
	events      []Event
}

// Connect returns a Device that is closed when the test ends.
func Connect(t testing.TB, baseURL, token string) *Device {
	t.Helper()
	device, err := TryConnect(t, baseURL, token)
	require.NoError(t, err)
	return device
}

// Reconnect is Connect that retries, as the app does, while the server is unavailable.
func Reconnect(t testing.TB, baseURL, token string) (device *Device) {
	t.Helper()
	require.Eventually(t, func() bool {
		device, _ = TryConnect(t, baseURL, token)
		return device != nil
	}, WaitTimeout, 10*PollInterval, "the server accepts no socket")
	return device
}

// TryConnect is Connect that returns the error.
func TryConnect(t testing.TB, baseURL, token string) (device *Device, err error) {
	ctx, cancel := context.WithTimeout(t.Context(), WaitTimeout)
	defer cancel()
	device = &Device{t: t}
	device.Socket, err = Dial(ctx, baseURL, map[string]string{"token": token}, func(event Event) {
		device.eventsMutex.Lock()
		defer device.eventsMutex.Unlock()
		device.events = append(device.events, event)
	})
	if err != nil {
		return nil, err
	}
	t.Cleanup(device.Close)
	return device, nil
}

// Send emits an event and returns the error code of its acknowledgement, or "".
func (d *Device) Send(name string, args ...any) api.ErrorCode {
	d.t.Helper()
	ctx, cancel := context.WithTimeout(d.t.Context(), WaitTimeout)
	defer cancel()
	ack, err := d.Emit(ctx, name, args...)
	require.NoError(d.t, err)
	if ack.Error == nil {
		return ""
	}
	return ack.Error.Code
}

// Join makes the device the audio device of h.
func (d *Device) Join(h api.Huddle) {
	d.t.Helper()
	require.Empty(d.t, d.Send("joinHuddle", api.JoinHuddleEvent{HuddleID: h.ID, Epoch: h.Epoch}))
}

// Play reports that the first segmentCount segments of turn have started.
func (d *Device) Play(h api.Huddle, turn api.Turn, segmentCount int) {
	d.t.Helper()
	require.Empty(d.t, d.Send("reportPlayback", NewPlaybackEvent(h, turn, segmentCount)))
}

// NewPlaybackEvent returns the payload of reportPlayback and interruptTurn.
func NewPlaybackEvent(h api.Huddle, turn api.Turn, segmentCount int) api.PlaybackEvent {
	return api.PlaybackEvent{
		HuddleID:         h.ID,
		Epoch:            h.Epoch,
		PlaybackPosition: api.PlaybackPosition{TurnID: turn.ID, SegmentCount: segmentCount},
	}
}

// WaitForRound waits until a round that ends after afterSequence is complete, and returns those of its
// advisor turns that the device has received.
func (d *Device) WaitForRound(afterSequence int) []api.Turn {
	d.t.Helper()
	last := WaitFor(d, "turn", func(turn api.Turn) bool {
		return turn.Sequence > afterSequence && turn.IsLastInRound && turn.IsComplete && len(turn.Segments) > 0
	})
	var turns []api.Turn
	isSeen := map[uuid.UUID]bool{}
	for _, turn := range slices.Backward(ListEvents[api.Turn](d, "turn")) {
		if !isSeen[turn.ID] && turn.RoundID == last.RoundID && turn.Speaker != api.SpeakerUser && len(turn.Segments) > 0 {
			turns = append(turns, turn)
		}
		isSeen[turn.ID] = true
	}
	slices.SortFunc(turns, func(a, b api.Turn) int { return a.Sequence - b.Sequence })
	return turns
}

// WaitUntilClosed waits for the server to close the connection.
func (d *Device) WaitUntilClosed() {
	d.t.Helper()
	select {
	case <-d.Closed():
	case <-time.After(WaitTimeout):
		require.FailNow(d.t, "the socket is still open")
	}
}

// ListEvents returns the payloads of the events with name that have arrived.
func ListEvents[Payload any](d *Device, name string) []Payload {
	d.eventsMutex.Lock()
	defer d.eventsMutex.Unlock()
	var payloads []Payload
	for _, event := range d.events {
		if event.Name == name {
			var payload Payload
			require.NoError(d.t, json.Unmarshal(event.Payload, &payload))
			payloads = append(payloads, payload)
		}
	}
	return payloads
}

// WaitFor returns the first payload, past or future, of an event with name that isExpected accepts.
func WaitFor[Payload any](d *Device, name string, isExpected func(Payload) bool) (payload Payload) {
	d.t.Helper()
	require.Eventually(d.t, func() bool {
		payloads := ListEvents[Payload](d, name)
		index := slices.IndexFunc(payloads, isExpected)
		if index >= 0 {
			payload = payloads[index]
		}
		return index >= 0
	}, WaitTimeout, PollInterval, "no matching %s event", name)
	return payload
}
