package account

import (
	"net/mail"
	"strings"

	"quintet/server/internal/apperror"
)

// RFC 5321 limits a path to 256 bytes, including its angle brackets.
const maxEmailBytes = 254

// NormalizeEmail trims and lowercases a bare address, or returns apperror.InvalidEmail.
func NormalizeEmail(rawEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(rawEmail))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes || !isDomainName(domain) {
		return "", apperror.New(apperror.InvalidEmail, "email must have the form name@example.com")
	}
	return email, nil
}

func isDomainName(domain string) bool {
	return strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}
