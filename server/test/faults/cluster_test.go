// Package faults_test breaks processes of the production binary, their database and their providers.
package faults_test

import (
	"context"
	"errors"
	"log"
	"net/url"
	"os"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"quintet/server/test/deployment"
	"quintet/server/test/provider"
	"quintet/server/test/testdb"
)

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "quintet-faults-")
	if err != nil {
		log.Fatal(err)
	}
	if binaryPath, err = deployment.Build(context.Background(), directory, "cmd/quintet"); err == nil {
		m.Run()
	}
	if err = errors.Join(err, os.RemoveAll(directory)); err != nil {
		log.Fatal(err)
	}
}

// cluster is what the instances of one deployment share. They reach each service through a proxy.
type cluster struct {
	t        *testing.T
	settings deployment.Settings
	// pool bypasses the proxy.
	pool     *pgxpool.Pool
	provider *provider.Server

	database, panelModel, transcriber, voiceSynth *proxy
}

func newCluster(t *testing.T) *cluster {
	t.Helper()
	c := &cluster{t: t, pool: testdb.New(t)}
	config := c.pool.Config().ConnConfig
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	c.database = startProxy(t, network, address)
	databaseURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Host: c.database.address, Path: config.Database,
	}

	server, baseURL := provider.Start(t, provider.Options{})
	providerURL, err := url.Parse(baseURL)
	require.NoError(t, err)
	c.provider = server
	c.panelModel = startProxy(t, "tcp", providerURL.Host)
	c.transcriber = startProxy(t, "tcp", providerURL.Host)
	c.voiceSynth = startProxy(t, "tcp", providerURL.Host)

	c.settings = deployment.Settings{
		DatabaseURL:      databaseURL.String(),
		StorageDirectory: t.TempDir(),
		PanelModelURL:    "http://" + c.panelModel.address + providerURL.Path,
		TranscriberURL:   "http://" + c.transcriber.address + providerURL.Path,
		VoiceSynthURL:    "http://" + c.voiceSynth.address + providerURL.Path,
		Variables:        []string{"DATABASE_MAX_CONNECTIONS=4"},
	}
	t.Cleanup(c.requireBalancesEqualLedgers)
	return c
}

// startInstance runs the server, through the wrapper command if there is one.
func (c *cluster) startInstance(wrapper ...string) *deployment.Instance {
	c.t.Helper()
	instance, err := deployment.Start(c.t.Context(), c.settings, append(wrapper, binaryPath, "serve")...)
	require.NoError(c.t, err)
	c.t.Cleanup(func() {
		instance.Kill()
		if c.t.Failed() {
			c.t.Log(instance.GetLog())
		}
	})
	return instance
}

func (c *cluster) requireBalancesEqualLedgers() {
	var mismatchCount int
	require.NoError(c.t, c.pool.QueryRow(context.Background(), `
		SELECT count(*) FROM users
		WHERE credit_balance <> (SELECT sum(delta) FROM credit_ledger WHERE user_id = users.id)`).Scan(&mismatchCount))
	require.Zero(c.t, mismatchCount, "users whose balance is not the sum of their ledger")
}

// addDowntime has the effect of ten minutes without a heartbeat. The binary runs on the system's
// clock, so the timestamps move back instead.
func (c *cluster) addDowntime() {
	_, err := c.pool.Exec(c.t.Context(), `UPDATE huddles
		SET active_since = active_since - interval '10 minutes', heartbeat_at = heartbeat_at - interval '10 minutes'`)
	require.NoError(c.t, err)
}
