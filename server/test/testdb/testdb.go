// Package testdb gives each test its own PostgreSQL database.
package testdb

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/postgres"
)

const (
	defaultServerURL = "postgres:///postgres"
	// MaxConnectionCount keeps parallel tests below PostgreSQL's default limit of 100.
	MaxConnectionCount = 5
)

// New returns a pool on a new, migrated database that is dropped when the test ends.
func New(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.Connect(t.Context(), NewURL(t), MaxConnectionCount)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	require.NoError(t, postgres.Migrate(t.Context(), pool))
	return pool
}

// NewURL returns the address of a new, empty database that is dropped when the test ends.
func NewURL(t testing.TB) string {
	t.Helper()
	databaseURL, drop, err := Create(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop()) })
	return databaseURL
}

// Create makes an empty database on the server that DATABASE_URL names, or on the local one.
func Create(ctx context.Context) (databaseURL string, drop func() error, err error) {
	serverURL, isSet := os.LookupEnv("DATABASE_URL")
	if !isSet {
		serverURL = defaultServerURL
	}
	address, err := url.Parse(serverURL)
	if err != nil {
		return "", nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	address.Path = "/postgres"
	maintenanceURL := address.String()

	name := "quintet_test_" + strings.ToLower(rand.Text())
	if err := execute(ctx, maintenanceURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, err
	}
	address.Path = "/" + name
	return address.String(), func() error {
		// WITH (FORCE) would fail for an ordinary role whenever autovacuum is in the database.
		return execute(context.WithoutCancel(ctx), maintenanceURL,
			"ALTER DATABASE "+name+" ALLOW_CONNECTIONS false",
			"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE usename = current_user AND datname = '"+name+"'",
			"DROP DATABASE "+name)
	}, nil
}

func execute(ctx context.Context, databaseURL string, statements ...string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return err
		}
	}
	return nil
}
