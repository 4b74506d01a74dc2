package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"quintet/server/internal/postgres"
	"quintet/server/test/testdb"
)

func TestMigrateSucceedsWhenInstancesStartTogether(t *testing.T) {
	pool, err := postgres.Connect(t.Context(), testdb.NewURL(t), testdb.MaxConnectionCount)
	require.NoError(t, err)
	defer pool.Close()

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return postgres.Migrate(t.Context(), pool) })
	}

	require.NoError(t, instances.Wait())
}
