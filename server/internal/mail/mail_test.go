// The tests replace the system's certificate authorities with their own.
//go:debug x509usefallbackroots=1

package mail_test

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/mail"
)

const (
	sender           = "Quintet <quintet@example.com>"
	refusedRecipient = "refused@example.com"
)

type delivery struct {
	credentials, recipient string
	content                []byte
}

type smtpSession struct {
	delivery   delivery
	deliveries chan<- delivery
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.delivery.credentials = username + " " + password
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 451, Message: "<" + recipient + "> is greylisted"}
	}
	s.delivery.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) (err error) {
	s.delivery.content, err = io.ReadAll(content)
	s.deliveries <- s.delivery
	return err
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

// getTrustedTLSConfig borrows httptest's certificate for 127.0.0.1, and makes this process trust it.
var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

// startSMTPServer listens on loopback. With a tlsConfig it offers STARTTLS, and authenticates only after it.
func startSMTPServer(t *testing.T, tlsConfig *tls.Config) (address string, deliveries chan delivery) {
	deliveries = make(chan delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{deliveries: deliveries}, nil
	}))
	server.TLSConfig, server.AllowInsecureAuth = tlsConfig, tlsConfig == nil
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return listener.Addr().String(), deliveries
}

func sendCode(t *testing.T, smtpURL, recipient string) error {
	mailer, err := mail.New(smtpURL, sender)
	require.NoError(t, err)
	return mailer.SendSignInCode(t.Context(), recipient, "042137")
}

func TestCodeReachesTheRecipient(t *testing.T) {
	address, deliveries := startSMTPServer(t, nil)

	require.NoError(t, sendCode(t, "smtp://"+address, "user@example.com"))

	received := <-deliveries
	message, err := netmail.ReadMessage(bytes.NewReader(received.content))
	require.NoError(t, err)
	assert.Equal(t, "user@example.com", received.recipient)
	assert.Equal(t, "042137 is your Quintet code", message.Header.Get("Subject"))
	assert.Contains(t, string(received.content), "Your Quintet sign-in code is 042137")
}

func TestCredentialsComeFromTheURL(t *testing.T) {
	address, deliveries := startSMTPServer(t, nil)

	require.NoError(t, sendCode(t, "smtp://mailer:p%40ss@"+address, "user@example.com"))

	assert.Equal(t, "mailer p@ss", (<-deliveries).credentials)
}

func TestCodeIsDeliveredAfterSTARTTLS(t *testing.T) {
	address, deliveries := startSMTPServer(t, getTrustedTLSConfig())

	require.NoError(t, sendCode(t, "smtp://mailer:password@"+address+"?tls=starttls", "user@example.com"))

	assert.Equal(t, "mailer password", (<-deliveries).credentials)
}

func TestSTARTTLSNeverFallsBackToPlainText(t *testing.T) {
	address, deliveries := startSMTPServer(t, nil)

	err := sendCode(t, "smtp://"+address+"?tls=starttls", "user@example.com")

	assert.Equal(t, apperror.Unavailable, apperror.GetCode(err))
	assert.Empty(t, deliveries)
}

func TestImplicitTLSNeverFallsBackToPlainText(t *testing.T) {
	address, deliveries := startSMTPServer(t, nil)

	err := sendCode(t, "smtps://"+address, "user@example.com")

	assert.Equal(t, apperror.Unavailable, apperror.GetCode(err))
	assert.Empty(t, deliveries)
}

func TestRefusalKeepsItsCauseButNotTheAddress(t *testing.T) {
	address, _ := startSMTPServer(t, nil)

	err := sendCode(t, "smtp://"+address, refusedRecipient)

	require.ErrorContains(t, err, "greylisted")
	assert.NotContains(t, err.Error(), refusedRecipient)
}

func TestNewNamesTheInvalidSetting(t *testing.T) {
	_, urlErr := mail.New("mail.example.com:587", sender)
	_, senderErr := mail.New("smtp://127.0.0.1", "Quintet")

	assert.ErrorContains(t, urlErr, "SMTP_URL")
	assert.ErrorContains(t, senderErr, "MAIL_FROM")
}

func TestCheckConnectionSendsNoMail(t *testing.T) {
	address, deliveries := startSMTPServer(t, nil)
	mailer, err := mail.New("smtp://mailer:password@"+address, sender)
	require.NoError(t, err)

	assert.NoError(t, mailer.CheckConnection(t.Context()))
	assert.Empty(t, deliveries)
}
