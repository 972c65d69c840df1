package servicetest

import (
	"io"
	"net"
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"hopline/internal/config"
)

// RejectedRecipient is an address that the SMTP server refuses.
const RejectedRecipient = "unknown@example.com"

// SMTP is a mail server in the test's process that records what it receives.
type SMTP struct {
	Settings config.SMTP

	t        testing.TB
	listener net.Listener
	mutex    sync.Mutex
	messages []string
}

// StartSMTP listens on a free port, without TLS or authentication.
func StartSMTP(t testing.TB) *SMTP {
	t.Helper()
	port, err := strconv.Atoi(ReservePorts(t, 1)[0])
	require.NoError(t, err)
	server := &SMTP{t: t, Settings: config.SMTP{Host: "127.0.0.1", Port: port, Security: "none", From: "Hopline <hello@hopline.example>"}}
	t.Cleanup(server.Stop)
	server.Start()
	return server
}

// Start begins to accept connections.
func (s *SMTP) Start() {
	listener, err := net.Listen("tcp", net.JoinHostPort(s.Settings.Host, strconv.Itoa(s.Settings.Port)))
	require.NoError(s.t, err)
	s.listener = listener
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{s}, nil }))
	// Serve returns an error once Stop has closed the listener.
	go func() { _ = server.Serve(listener) }()
}

// Stop refuses new connections.
func (s *SMTP) Stop() {
	_ = s.listener.Close()
}

// ListMessages returns the received messages with their headers, oldest first.
func (s *SMTP) ListMessages() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

type smtpSession struct {
	server *SMTP
}

func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	return nil
}

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, string(content))
	return err
}
