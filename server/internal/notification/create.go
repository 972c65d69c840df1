// Package notification stores and serves each user's inbox.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/model"
	"hopline/internal/openapi"
)

// Event is something that one or more users are told about.
type Event struct {
	Kind         openapi.NotificationKind
	RecipientIDs []uuid.UUID
	// ActorID is the user who caused the event. The actor is never notified.
	ActorID *uuid.UUID
	CrawlID *uuid.UUID
	// Text continues the actor's display name ("invited you to Friday."), or is a whole sentence when ActorID is
	// nil. It must not contain a user's name, which would outlive that user's account.
	Text      string
	CreatedAt time.Time
}

// Create adds event to the inbox of each recipient, within the caller's transaction.
func Create(tx *gorm.DB, event Event) error {
	var rows []model.Notification
	for _, recipientID := range event.RecipientIDs {
		if event.ActorID != nil && *event.ActorID == recipientID {
			continue
		}
		// Version 7 ids keep the notifications of one instant in the order of their creation.
		rows = append(rows, model.Notification{
			ID: uuid.Must(uuid.NewV7()), UserID: recipientID, Kind: string(event.Kind), ActorID: event.ActorID,
			CrawlID: event.CrawlID, Text: event.Text, CreatedAt: event.CreatedAt,
		})
	}
	if len(rows) == 0 {
		return nil
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert %s notifications: %w", event.Kind, err)
	}
	return nil
}

// DeleteBetween removes the notifications of the given kinds that either user caused in the other's inbox.
func DeleteBetween(tx *gorm.DB, userID, otherID uuid.UUID, kinds ...openapi.NotificationKind) error {
	return tx.Where("(user_id, actor_id) IN ((?, ?), (?, ?)) AND kind IN ?", userID, otherID, otherID, userID, kinds).
		Delete(&model.Notification{}).Error
}
