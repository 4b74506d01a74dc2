package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/config"
	"quintet/server/internal/postgres"
)

// openDatabase creates the database if it is missing, and migrates it.
func openDatabase(ctx context.Context, settings config.Database) (*pgxpool.Pool, error) {
	pool, err := postgres.Connect(ctx, settings.URL, settings.MaxConnectionCount)
	if postgres.GetState(err) == postgres.UnknownDatabase {
		if err = createDatabase(ctx, settings.URL); err == nil {
			pool, err = postgres.Connect(ctx, settings.URL, settings.MaxConnectionCount)
		}
	}
	if err != nil {
		// pgx reports each connection attempt on its own line.
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return nil, fmt.Errorf("cannot use PostgreSQL: start it, or set DATABASE_URL to its address (%s)", cause)
	}
	if err := postgres.Migrate(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name := pgx.Identifier{connectionConfig.Database}.Sanitize()
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+name); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
