package model

import (
	"time"

	"github.com/google/uuid"
)

// Values of TagVote.Tag.
const (
	VoteTagCheap     = "cheap"
	VoteTagDive      = "dive"
	VoteTagCocktails = "cocktails"
	VoteTagDancing   = "dancing"
)

// Favourite is a bar that a user saved.
type Favourite struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	BarID     string    `gorm:"primaryKey"`
	CreatedAt time.Time
}

// TagVote is one user's statement that a tag describes a bar.
type TagVote struct {
	BarID     string    `gorm:"primaryKey"`
	Tag       string    `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
