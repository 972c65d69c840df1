package model

import (
	"time"

	"github.com/google/uuid"
)

// Photo is one picture in a crawl's album. Deleting the row queues the removal of its objects.
type Photo struct {
	ID           uuid.UUID
	CrawlID      uuid.UUID
	UserID       uuid.UUID
	StopID       *uuid.UUID
	BarID        *string
	StorageKey   string
	ThumbnailKey string
	Caption      *string
	Width        int
	Height       int
	// IsHidden is set by the organiser. Only the uploader sees a hidden photo.
	IsHidden  bool
	CreatedAt time.Time

	User *User
	Bar  *Bar
}
