package testserver

import (
	"context"
	"errors"
	"os"

	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/storage"
	"quintet/server/test/testdb"
)

// Run calls use with a Server outside a test, and then removes the server's database and files.
func Run(ctx context.Context, options Options, use func(*Server)) error {
	directory, err := os.MkdirTemp("", "quintet-test-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)

	return testdb.Use(ctx, func(pool *pgxpool.Pool, _ string) (err error) {
		options.Pool, options.StorageDirectory = pool, storage.Directory(directory)
		server, err := Start(options)
		if err != nil {
			return err
		}
		defer func() { err = errors.Join(err, server.Stop()) }()
		use(server)
		return nil
	})
}
