package main

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/dev/standin"
	"quintet/server/internal/config"
	"quintet/server/internal/openaicompat"
	"quintet/server/test/testdb"
)

func TestWithoutSpeechProgramsTheServerIsTextOnly(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	selection, err := selectServices(config.Environment{}, standin.NewMailer(io.Discard))

	require.NoError(t, err)
	assert.Nil(t, selection.services.Transcriber)
	assert.Nil(t, selection.services.VoiceSynth)
	assert.Equal(t, standin.Status{IsMailPrinted: true, IsPanelScripted: true}, selection.status)
}

func TestAConfiguredServiceReplacesItsStandIn(t *testing.T) {
	environment := config.Environment{"PANEL_MODEL_URL": "http://model.invalid/v1", "VOICE_SYNTH_URL": "http://voice.invalid/v1"}

	selection, err := selectServices(environment, standin.NewMailer(io.Discard))

	require.NoError(t, err)
	assert.IsType(t, &openaicompat.PanelModel{}, selection.services.PanelModel)
	assert.IsType(t, &openaicompat.VoiceSynth{}, selection.services.VoiceSynth)
}

func TestMissingDatabaseIsCreatedAndMigrated(t *testing.T) {
	databaseURL, drop, err := testdb.Create(t.Context())
	require.NoError(t, err)
	require.NoError(t, drop())
	t.Cleanup(func() { require.NoError(t, drop()) })

	pool, err := openDatabase(t.Context(), config.Database{URL: databaseURL, MaxConnectionCount: testdb.MaxConnectionCount})

	require.NoError(t, err)
	defer pool.Close()
	_, err = pool.Exec(t.Context(), "SELECT FROM users")
	assert.NoError(t, err)
}

func TestUnreachablePostgreSQLGivesOneLineThatNamesTheVariable(t *testing.T) {
	_, err := openDatabase(t.Context(), config.Database{URL: "postgres:///quintet?host=" + t.TempDir(), MaxConnectionCount: 1})

	require.ErrorContains(t, err, "set DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}
