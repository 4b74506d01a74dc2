package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/account"
	"quintet/server/internal/postgres"
	"quintet/server/test/testdb"
)

func TestServeNamesEveryMissingSetting(t *testing.T) {
	names := []string{"DATABASE_URL", "JWT_SECRET", "MAIL_FROM", "PANEL_MODEL_URL", "SMTP_URL", "STORAGE_DIR"}
	for _, name := range names {
		t.Setenv(name, "")
	}

	err := runServe(t.Context(), nil)

	for _, name := range names {
		assert.ErrorContains(t, err, name+" is not set")
	}
}

func TestProductionHasNoPaymentVerifier(t *testing.T) {
	services, err := createServices(map[string]string{
		"MAIL_FROM": "quintet@example.com", "PANEL_MODEL_URL": "http://model.invalid/v1", "SMTP_URL": "smtp://mail.invalid",
	})

	require.NoError(t, err)
	assert.Nil(t, services.PaymentVerifier)
}

func TestGrantCreditsCreditsAPaymentIDOnce(t *testing.T) {
	databaseURL := testdb.NewURL(t)
	t.Setenv("DATABASE_URL", databaseURL)
	require.NoError(t, runMigrate(t.Context(), nil))
	pool, err := postgres.Connect(t.Context(), databaseURL, 1)
	require.NoError(t, err)
	defer pool.Close()
	user, err := account.GetOrCreate(t.Context(), pool, "user@example.com", time.Now())
	require.NoError(t, err)

	for range 2 {
		require.NoError(t, runGrantCredits(t.Context(), []string{"User@example.com", "45", "invoice-7"}))
	}

	user, err = account.Get(t.Context(), pool, user.ID)
	require.NoError(t, err)
	assert.Equal(t, 45, user.CreditBalance)
}

func TestGrantCreditsNamesAnUnknownAccount(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.New(t).Config().ConnString())

	assert.ErrorContains(t, runGrantCredits(t.Context(), []string{"nobody@example.com", "30"}), "nobody@example.com")
}
