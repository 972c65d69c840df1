// Package mail sends plain-text email over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"hopline/internal/config"
)

const sendTimeout = 8 * time.Second

// Message is a plain-text email to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is the Sender that opens one SMTP connection for each message.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates the settings. It does not connect.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(settings.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM is %q: %w", settings.From, err)
	}
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send delivers message. Its errors are logged, so they never contain the recipient's address.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return err
	}
	if email.To(message.To) != nil {
		return errors.New("recipient address is invalid")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)

	err := s.client.DialAndSendWithContext(ctx, email)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}
