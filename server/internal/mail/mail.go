// Package mail sends the sign-in email by SMTP.
package mail

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"net/netip"
	"net/url"
	"regexp"
	"strconv"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"quintet/server/internal/apperror"
	"quintet/server/internal/auth"
)

// sendTimeout lets the server answer before the app's timeout.
const sendTimeout = 8 * time.Second

var (
	//go:embed signin.txt
	textSource string
	//go:embed signin.html
	htmlSource string

	textTemplate = texttemplate.Must(texttemplate.New("text").Parse(textSource))
	htmlTemplate = template.Must(template.New("html").Parse(htmlSource))

	// SMTP servers quote the recipient in their refusals.
	addressPattern = regexp.MustCompile(`[^\s<>]+@[^\s<>]+`)
)

// Mailer implements auth.Mailer.
type Mailer struct {
	client *gomail.Client
	from   string
}

// New returns a Mailer for smtp[s]://[user:password@]host[:port]. smtps uses implicit TLS. smtp
// requires STARTTLS, except on a loopback host. The query ?tls=starttls or ?tls=none overrides that.
func New(smtpURL, from string) (*Mailer, error) {
	address, err := url.Parse(smtpURL)
	if err != nil || (address.Scheme != "smtp" && address.Scheme != "smtps") || address.Hostname() == "" {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, errors.New(`MAIL_FROM must have the form "Name <name@example.com>" or name@example.com`)
	}
	client, err := gomail.NewClient(address.Hostname(), getClientOptions(address)...)
	if err != nil {
		return nil, fmt.Errorf("apply SMTP_URL: %w", err)
	}
	return &Mailer{client: client, from: from}, nil
}

func getClientOptions(address *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	port, authentication := gomail.DefaultPortTLS, gomail.SMTPAuthAutoDiscover
	switch tlsMode := address.Query().Get("tls"); {
	case address.Scheme == "smtps":
		port = gomail.DefaultPortSSL
		options = append(options, gomail.WithSSL())
	case tlsMode == "none", tlsMode != "starttls" && isLoopback(address.Hostname()):
		authentication = gomail.SMTPAuthPlainNoEnc
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if explicitPort, err := strconv.Atoi(address.Port()); err == nil {
		port = explicitPort
	}
	if address.User != nil {
		password, _ := address.User.Password()
		options = append(options,
			gomail.WithSMTPAuth(authentication), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return append(options, gomail.WithPort(port))
}

func isLoopback(host string) bool {
	address, _ := netip.ParseAddr(host)
	return host == "localhost" || address.IsLoopback()
}

// CheckConnection connects and authenticates without sending mail.
func (m *Mailer) CheckConnection(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	connection, err := m.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP_URL: %w", err)
	}
	return m.client.CloseWithSMTPClient(connection)
}

// SendSignInCode implements auth.Mailer.
func (m *Mailer) SendSignInCode(ctx context.Context, email, code string) error {
	message := gomail.NewMsg()
	if err := message.To(email); err != nil {
		return apperror.New(apperror.InvalidEmail, "email is not a valid recipient")
	}
	message.Subject(code + " is your Quintet code")
	content := map[string]any{"Code": code, "LifetimeMinutes": int(auth.SignInCodeLifetime.Minutes())}
	err := errors.Join(
		message.From(m.from),
		message.SetBodyTextTemplate(textTemplate, content),
		message.AddAlternativeHTMLTemplate(htmlTemplate, content),
	)
	if err != nil {
		return fmt.Errorf("compose sign-in email: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil {
		cause := errors.New(addressPattern.ReplaceAllString(err.Error(), "[address]"))
		return apperror.Wrap(cause, apperror.Unavailable, "sign-in email could not be sent")
	}
	return nil
}
