package model

import (
	"time"

	"github.com/google/uuid"
)

// Notification is one entry of a user's inbox. With an ActorID, Text continues the actor's display name.
type Notification struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Kind      string
	ActorID   *uuid.UUID
	CrawlID   *uuid.UUID
	Text      string
	IsRead    bool
	CreatedAt time.Time

	Actor *User
}

// Report is a user's complaint to the operator about a user, a bar or a photo.
type Report struct {
	ID           uuid.UUID
	ReporterID   *uuid.UUID
	TargetKind   string
	TargetID     string
	TargetUserID *uuid.UUID
	Reason       string
	Details      string
	CreatedAt    time.Time
	Resolution   *string
	ResolvedAt   *time.Time
}
