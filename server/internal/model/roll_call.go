package model

import (
	"time"

	"github.com/google/uuid"
)

// RollCallEntry is one member's status on the way home from a crawl.
type RollCallEntry struct {
	CrawlID   uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	Status    string
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}
