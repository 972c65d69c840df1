package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hopline/internal/config"
	"hopline/internal/mail"
	"hopline/internal/servicetest"
)

func sendMessage(t *testing.T, settings config.SMTP, message mail.Message) error {
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendDeliversOverSMTP(t *testing.T) {
	server := servicetest.StartSMTP(t)

	require.NoError(t, sendMessage(t, server.Settings, mail.Message{To: "mia@example.com", Subject: "Your code", Text: "123456"}))

	require.Len(t, server.ListMessages(), 1)
	received := server.ListMessages()[0]
	require.Contains(t, received, "To: <mia@example.com>")
	require.Contains(t, received, "Subject: Your code")
	require.Contains(t, received, "\r\n\r\n123456")
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	server := servicetest.StartSMTP(t)

	require.NoError(t, sendMessage(t, server.Settings, mail.Message{To: "mia@example.com", Subject: "Hi\r\nBcc: jon@example.com"}))

	require.NotContains(t, server.ListMessages()[0], "\r\nBcc:")
}

func TestErrorOmitsTheRecipient(t *testing.T) {
	err := sendMessage(t, servicetest.StartSMTP(t).Settings, mail.Message{To: servicetest.RejectedRecipient})

	require.Error(t, err)
	require.NotContains(t, err.Error(), servicetest.RejectedRecipient)
}

func TestStartTLSSendsNothingToAServerWithoutTLS(t *testing.T) {
	server := servicetest.StartSMTP(t)
	settings := server.Settings
	settings.Security = "starttls"

	require.ErrorContains(t, sendMessage(t, settings, mail.Message{To: "mia@example.com"}), "STARTTLS")
	require.Empty(t, server.ListMessages())
}

func TestUnknownSecurityIsRefused(t *testing.T) {
	_, err := mail.NewSMTPSender(config.SMTP{Host: "127.0.0.1", Port: 25, From: "a@example.com", Security: "ssl"})

	require.EqualError(t, err, `SMTP_SECURITY is "ssl", expected starttls, tls or none`)
}
