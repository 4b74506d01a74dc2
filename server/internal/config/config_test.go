package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/config"
)

func createEnvironment(overrides config.Environment) config.Environment {
	environment := config.Environment{
		"DATABASE_URL": "postgres:///quintet",
		"JWT_SECRET":   "0123456789abcdef0123456789abcdef",
		"STORAGE_DIR":  "storage",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestLoadServerNamesEveryMissingVariable(t *testing.T) {
	_, err := config.LoadServer(config.Environment{"STORAGE_DIR": ""})

	assert.EqualError(t, err, "DATABASE_URL is not set\nJWT_SECRET is not set\nSTORAGE_DIR is not set")
}

func TestLoadServerNamesAnInvalidVariable(t *testing.T) {
	for _, variable := range [][2]string{
		{"PORT", "65536"},
		{"LOG_LEVEL", "loud"},
		{"DATABASE_MAX_CONNECTIONS", "many"},
		{"DATABASE_MAX_CONNECTIONS", "1"},
		{"JWT_SECRET", "0123456789"},
		{"JWT_SECRET", strings.Repeat("ab", 32)},
		{"WEB_DIR", t.TempDir()},
	} {
		_, err := config.LoadServer(createEnvironment(config.Environment{variable[0]: variable[1]}))

		require.Error(t, err, variable)
		assert.True(t, strings.HasPrefix(err.Error(), variable[0]+" "), err.Error())
	}
}

func TestDefaultsListenOnLoopbackAndTrustNoProxy(t *testing.T) {
	settings, err := config.LoadServer(createEnvironment(nil))

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", config.JoinAddress(settings.Host, settings.Port))
	assert.Empty(t, settings.TrustedProxies)
}

func TestNoServiceHasADefaultURL(t *testing.T) {
	services, err := config.LoadServices(config.Environment{})

	require.NoError(t, err)
	assert.Zero(t, services.PanelModel)
	assert.Zero(t, services.Transcriber)
	assert.Zero(t, services.VoiceSynth)
}

func TestLoadServicesRefusesAURLWithoutAScheme(t *testing.T) {
	_, err := config.LoadServices(config.Environment{"TRANSCRIBER_URL": "localhost:8000/v1"})

	assert.ErrorContains(t, err, "TRANSCRIBER_URL must be a base URL")
}
