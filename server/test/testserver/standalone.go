package testserver

import (
	"context"
	"errors"
	"os"

	"quintet/server/internal/postgres"
	"quintet/server/internal/storage"
	"quintet/server/test/testdb"
)

const standaloneConnectionCount = 10

// Run calls use with a Server outside a test, and then removes the server's database and files.
func Run(ctx context.Context, options Options, use func(*Server)) (err error) {
	databaseURL, dropDatabase, err := testdb.Create(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dropDatabase()) }()
	if options.Pool, err = postgres.Connect(ctx, databaseURL, standaloneConnectionCount); err != nil {
		return err
	}
	defer options.Pool.Close()
	if err := postgres.Migrate(ctx, options.Pool); err != nil {
		return err
	}
	directory, err := os.MkdirTemp("", "quintet-test-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	options.StorageDirectory = storage.Directory(directory)

	server, err := Start(options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Stop()) }()
	use(server)
	return nil
}
