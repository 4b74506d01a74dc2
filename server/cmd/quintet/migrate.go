package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/config"
	"quintet/server/internal/postgres"
)

func runMigrate(ctx context.Context, args []string) error {
	if err := rejectArguments(args); err != nil {
		return err
	}
	pool, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	fmt.Println("The database is up to date.")
	return nil
}

func connectDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := config.LoadDatabase(config.GetEnvironment())
	if err != nil {
		return nil, err
	}
	return postgres.Connect(ctx, settings.URL, settings.MaxConnectionCount)
}
