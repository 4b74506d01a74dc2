package testdb

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/postgres"
)

// Use calls run with a pool on a new, migrated database, and then drops the database. It serves a
// TestMain whose tests run one at a time and keep apart by each having its own user.
func Use(ctx context.Context, run func(pool *pgxpool.Pool, databaseURL string) error) (err error) {
	databaseURL, drop, err := Create(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, drop()) }()
	pool, err := postgres.Connect(ctx, databaseURL, MaxConnectionCount)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	return run(pool, databaseURL)
}
