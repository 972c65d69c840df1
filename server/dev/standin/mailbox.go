// Package standin holds the development and test replacements of external services.
package standin

import (
	"context"
	"slices"
	"strings"
	"sync"

	"hopline/internal/mail"
)

// Mailbox is a mail.Sender that keeps messages in memory.
type Mailbox struct {
	// OnSend, if set, is called with each message. Its error fails the delivery.
	OnSend func(mail.Message) error

	mutex    sync.Mutex
	messages []mail.Message
}

// Send stores message.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	if m.OnSend != nil {
		if err := m.OnSend(message); err != nil {
			return err
		}
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ListMessages returns the messages sent to address, newest first.
func (m *Mailbox) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range slices.Backward(m.messages) {
		if strings.EqualFold(message.To, address) {
			messages = append(messages, message)
		}
	}
	return messages
}
