package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"quintet/server/api"
	"quintet/server/internal/account"
	"quintet/server/internal/apperror"
	"quintet/server/test/testserver"
)

func TestNormalizeEmailAcceptsOrdinaryAddresses(t *testing.T) {
	for rawEmail, expected := range map[string]string{
		" First.Last+Tag@Example.COM\n": "first.last+tag@example.com",
		"o'neill@mail.example.org":      "o'neill@mail.example.org",
		"ZOË@example.com":               "zoë@example.com",
	} {
		email, err := account.NormalizeEmail(rawEmail)

		assert.NoError(t, err)
		assert.Equal(t, expected, email)
	}
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, rawEmail := range []string{
		"", "user", "user@", "@example.com", "user@example", "user@example.com.", "two words@example.com",
		"User <user@example.com>", "a@example.com, b@example.com", "user@example.com\r\nBcc: other@example.com",
		"user@[192.0.2.1]", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := account.NormalizeEmail(rawEmail)

		assert.Equal(t, apperror.InvalidEmail, apperror.GetCode(err), rawEmail)
	}
}

func TestUpdatesFromTwoDevicesKeepEachOthersFields(t *testing.T) {
	server := testserver.New(t, testserver.Options{})
	phone, web := server.SignIn(t, "user@example.com"), server.SignIn(t, "user@example.com")

	phone.Patch("/me", api.UserUpdate{DisplayName: new(" Two \n words "), Settings: &api.SettingsUpdate{VoiceSpeed: new(1.25)}})
	web.Patch("/me", api.UserUpdate{Settings: &api.SettingsUpdate{OpenMic: new(true)}})

	user := testserver.Decode[api.User](t, phone.Get("/me"))
	assert.Equal(t, new("Two words"), user.DisplayName)
	assert.Equal(t, api.Settings{OpenMic: true, VoiceSpeed: 1.25}, user.Settings)
}

func TestBlankDisplayNameRemovesTheName(t *testing.T) {
	client := testserver.New(t, testserver.Options{}).SignIn(t, "user@example.com")
	client.Patch("/me", api.UserUpdate{DisplayName: new("Name")})

	user := testserver.Decode[api.User](t, client.Patch("/me", api.UserUpdate{DisplayName: new("  ")}))

	assert.Nil(t, user.DisplayName)
}
