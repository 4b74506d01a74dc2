package realtime_test

import (
	"context"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/fake"
	"quintet/server/test/socketclient"
	"quintet/server/test/testfile"
	"quintet/server/test/testserver"
)

// fillHuddle gives the huddle a row in every table and a file of every kind, and leaves it active.
func (f fixture) fillHuddle(t *testing.T) {
	t.Helper()
	first := f.device.WaitForRound(0)[0]
	f.device.Play(f.huddle, first, 2)
	attachmentID := uuid.NewString()
	for _, response := range []testserver.Response{
		f.client.Get(*first.AudioURL),
		f.client.Upload(f.path+"/audio", map[string]string{"utteranceId": uuid.NewString(), "chunkIndex": "0"},
			"chunk.wav", fake.CreateSilentWAV(time.Second)),
		f.client.Upload(f.path+"/attachments", map[string]string{"id": uuid.NewString()}, "lease.txt", []byte("Ten years.")),
		f.client.Upload(f.path+"/attachments", map[string]string{"id": attachmentID}, "plan.png", testfile.NewPNG(40, 30)),
		f.client.Get(f.path + "/attachments/" + attachmentID + "/preview"),
		f.client.Get("/huddles?query=bakery"),
		f.client.Post(f.path+"/end", nil),
	} {
		require.Equal(t, http.StatusOK, response.Status, string(response.Body))
	}
	socketclient.WaitFor(f.device, "status", func(h api.Huddle) bool { return h.SummaryStatus == api.SummaryStatusReady })
	f.device.Join(testserver.Decode[api.Huddle](t, f.client.Post(f.path+"/resume", api.ResumeRequest{ClientID: "test-client"})))
	require.DirExists(t, f.server.Storage.GetHuddlePath(f.huddle.ID))
}

// listTablesWith returns every table with a row that contains text. River's tables are left out:
// they keep the ids in finished jobs for a day.
func (f fixture) listTablesWith(ctx context.Context, t require.TestingT, text string) []string {
	rows, _ := f.server.Pool.Query(ctx, `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'river%'`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return slices.DeleteFunc(tables, func(table string) bool {
		var hasRow bool
		sql := `SELECT EXISTS (SELECT FROM ` + pgx.Identifier{table}.Sanitize() + ` AS item WHERE strpos(item::text, $1) > 0)`
		require.NoError(t, f.server.Pool.QueryRow(ctx, sql, text).Scan(&hasRow))
		return !hasRow
	})
}

func (f fixture) waitUntilPurged(t *testing.T, expectedTables ...string) {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.ElementsMatch(collect, expectedTables, f.listTablesWith(t.Context(), collect, f.huddle.ID.String()))
		_, err := os.Stat(f.server.Storage.GetHuddlePath(f.huddle.ID))
		assert.ErrorIs(collect, err, os.ErrNotExist)
	}, socketclient.WaitTimeout, 10*socketclient.PollInterval)
}

func TestDeletedHuddleLeavesOnlyItsCharges(t *testing.T) {
	f := newFixture(t)
	f.fillHuddle(t)

	require.Equal(t, http.StatusNoContent, f.client.Delete(f.path).Status)

	require.Equal(t, http.StatusNotFound, f.client.Get(f.path).Status)
	f.waitUntilPurged(t, "credit_ledger")
}

func TestDeletedAccountLeavesOnlyAnAnonymousLedger(t *testing.T) {
	f := newFixture(t)
	f.fillHuddle(t)
	email := testserver.Decode[api.User](t, f.client.Get("/me")).AuthSubject
	ledger := testserver.Decode[api.Credits](t, f.client.Get("/credits")).LedgerEntries
	purchase := ledger[len(ledger)-1]

	require.Equal(t, http.StatusNoContent, f.client.Delete("/me").Status)

	f.waitUntilPurged(t)
	for _, identifier := range []string{f.client.UserID.String(), email, *purchase.PaymentID} {
		require.Empty(t, f.listTablesWith(t.Context(), t, identifier), identifier)
	}
	require.Equal(t, []string{"credit_ledger"}, f.listTablesWith(t.Context(), t, purchase.ID.String()))
}
