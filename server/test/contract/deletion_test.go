package contract

import (
	"context"
	"io/fs"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/test/testserver"
)

const (
	jobTimeout   = 30 * time.Second
	pollInterval = 50 * time.Millisecond
)

// useEveryFeature leaves a row or a file for everything that a huddle can hold.
func useEveryFeature(t *testing.T, owner User) {
	for _, op := range ListOperations(t) {
		switch op.Operation.OperationID {
		case "transcribeChunk", "getSegmentAudio", "getAttachmentPreview", "createGlassesCode", "endHuddle":
			require.Equal(t, http.StatusOK, owner.CreateRequest(op).sendAs(t, owner.Phone).Status)
		}
	}
}

// findTraces returns the files, and the tables with a row that matches pattern. Finished jobs hold ids only.
func findTraces(t require.TestingT, server *testserver.Server, pattern string) []string {
	ctx := context.Background()
	rows, _ := server.Pool.Query(ctx, `SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'river%'`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	traces, err := fs.Glob(os.DirFS(server.Storage.GetHuddlesPath()), "*")
	require.NoError(t, err)
	for _, table := range tables {
		var hasMatch bool
		require.NoError(t, server.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM `+table+` t WHERE t::text ~ $1)`, pattern).Scan(&hasMatch))
		if hasMatch {
			traces = append(traces, table)
		}
	}
	return traces
}

func TestAccountDeletionLeavesNoRowOrFileOfTheUser(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	owner := CreateUser(t, server)
	useEveryFeature(t, owner)
	pattern := owner.Secret + "|" + owner.Phone.UserID.String() + "|" + owner.Values["huddleId"].(string)
	require.NotEmpty(t, findTraces(t, server, pattern))

	require.Equal(t, http.StatusNoContent, owner.Phone.Delete("/me").Status)

	assert.EventuallyWithT(t, func(t *assert.CollectT) { assert.Empty(t, findTraces(t, server, pattern)) }, jobTimeout, pollInterval)
}

func TestAccountDeletionRevokesEveryToken(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	owner := CreateUser(t, server)

	server.SignIn(t, owner.Values["email"].(string)).Delete("/me")

	assert.Equal(t, http.StatusUnauthorized, owner.Phone.Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, owner.Glasses.Get("/glasses/status").Status)
}
