package realtime_test

import (
	"context"
	"net/http"
	"runtime"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/panel"
	"quintet/server/test/fake"
	"quintet/server/test/socketclient"
	"quintet/server/test/testserver"
)

const (
	workerCount      = 4
	huddlesPerWorker = 250
	// A leak of one goroutine or 2 kB per huddle exceeds these. Pools and job workers vary by less.
	maxGoroutineGrowth = 50
	maxHeapGrowth      = 2 << 20
)

// statelessModel is the fake model without its record of prompts.
type statelessModel struct{ *fake.PanelModel }

func (statelessModel) StreamCompletion(ctx context.Context, prompt panel.Prompt, onDelta func(string) error) error {
	return fake.NewPanelModel().StreamCompletion(ctx, prompt, onDelta)
}

// runHuddles starts huddleCount huddles in each worker, each on a new socket. It leaves them in the
// middle of their first round, half by a pause and half by dropping the socket.
func runHuddles(t *testing.T, server *testserver.Server, huddleCount int) {
	var workers sync.WaitGroup
	for range workerCount {
		// A subtest releases its devices when it ends.
		workers.Go(func() {
			t.Run("user", func(t *testing.T) {
				client := server.SignIn(t, uuid.NewString()+"@example.com")
				client.Post("/credits/confirm", api.PaymentConfirmation{PaymentID: "test_credits-300_" + uuid.NewString()})
				for index := range huddleCount {
					created := client.StartHuddle("Should we open a second bakery?")
					device := socketclient.Connect(t, server.URL, client.Token)
					device.Join(created)
					if index%2 == 0 {
						require.Equal(t, http.StatusOK, client.Post("/huddles/"+created.ID.String()+"/pause", nil).Status)
						waitForPause(device)
					}
					device.Close()
				}
			})
		})
	}
	workers.Wait()
}

func measureUsage() (goroutineCount int, heapSize int64) {
	// The second collection frees what sync.Pool has kept.
	runtime.GC()
	runtime.GC()
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	return runtime.NumGoroutine(), int64(stats.HeapAlloc)
}

func TestThousandHuddlesLeaveNoGoroutinesAndNoMemory(t *testing.T) {
	server := testserver.New(t, testserver.Options{PanelModel: statelessModel{fake.NewPanelModel()}})
	runHuddles(t, server, 10)
	initialGoroutineCount, initialHeapSize := measureUsage()

	runHuddles(t, server, huddlesPerWorker)

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		goroutineCount, heapSize := measureUsage()
		assert.Less(t, goroutineCount-initialGoroutineCount, maxGoroutineGrowth)
		assert.Less(t, heapSize-initialHeapSize, int64(maxHeapGrowth))
	}, socketclient.WaitTimeout, 20*socketclient.PollInterval)
}
