package realtime_test

import (
	"context"
	"log"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/api"
	"quintet/server/internal/storage"
	"quintet/server/test/socketclient"
	"quintet/server/test/testdb"
	"quintet/server/test/testserver"
)

var sharedServer *testserver.Server

func TestMain(m *testing.M) {
	err := testdb.Use(context.Background(), func(pool *pgxpool.Pool, _ string) error {
		directory, err := os.MkdirTemp("", "quintet-test-")
		if err != nil {
			return err
		}
		defer os.RemoveAll(directory)
		sharedServer, err = testserver.Start(testserver.Options{Pool: pool, StorageDirectory: storage.Directory(directory)})
		if err != nil {
			return err
		}
		m.Run()
		return sharedServer.Stop()
	})
	if err != nil {
		log.Fatal(err)
	}
}

func signInNewUser(t *testing.T) *testserver.Client {
	t.Helper()
	return sharedServer.SignIn(t, uuid.NewString()+"@example.com")
}

// fixture is a user with 30 credits and an active huddle that a socket has joined.
type fixture struct {
	server *testserver.Server
	client *testserver.Client
	device *socketclient.Device
	huddle api.Huddle
	path   string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := sharedServer
	client := signInNewUser(t)
	client.BuyCredits()
	created := client.StartHuddle("Should we open a second bakery?")
	device := socketclient.Connect(t, server.URL, client.Token)
	device.Join(created)
	return fixture{server, client, device, created, "/huddles/" + created.ID.String()}
}

func (f fixture) createUserTurn(t *testing.T, text string) api.Turn {
	t.Helper()
	return testserver.Decode[api.Turn](t, f.client.Post(f.path+"/turns", api.TurnCreation{
		ID: uuid.New(), Epoch: f.huddle.Epoch, Text: text, Source: api.TurnSourceVoice,
	}))
}

func waitForBalance(device *socketclient.Device, balance int) {
	socketclient.WaitFor(device, "credits", func(event api.CreditsEvent) bool { return event.Balance == balance })
}

func waitForPause(device *socketclient.Device) api.PausedEvent {
	return socketclient.WaitFor(device, "paused", func(api.PausedEvent) bool { return true })
}
