// Package standin holds the development replacements for mail, payments and speech.
package standin

import (
	"context"
	"fmt"
	"io"
	"sync"

	"quintet/server/internal/account"
)

// Mailer prints each sign-in code instead of sending it, and remembers it.
type Mailer struct {
	output io.Writer

	mutex       sync.Mutex
	codeByEmail map[string]string
	latestCode  string
}

// NewMailer returns a Mailer that prints to output.
func NewMailer(output io.Writer) *Mailer {
	return &Mailer{output: output, codeByEmail: map[string]string{}}
}

// SendSignInCode implements auth.Mailer.
func (m *Mailer) SendSignInCode(_ context.Context, email, code string) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.codeByEmail[email], m.latestCode = code, code
	_, err := fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", email, code)
	return err
}

// GetCode returns the latest code for rawEmail, or for any address if it is empty. It returns "" if there is none.
func (m *Mailer) GetCode(rawEmail string) string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if rawEmail == "" {
		return m.latestCode
	}
	email, _ := account.NormalizeEmail(rawEmail)
	return m.codeByEmail[email]
}
