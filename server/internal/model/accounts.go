package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. Email, BirthDate and Country are never shown to another user.
type User struct {
	ID                   uuid.UUID
	Username             string
	DisplayName          string
	Email                *string
	AvatarColor          int
	AvatarKey            *string
	BirthDate            time.Time
	Country              string
	ShareLocation        bool
	NotificationsEnabled bool
	PointsTotal          int
	CreatedAt            time.Time
}

// Session backs one session token. Deleting the row revokes the token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// EmailCode is the most recent sign-in code sent to an address.
type EmailCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// PendingSignUp is a verified email address or Apple identity that has no account yet.
type PendingSignUp struct {
	TokenHash         []byte `gorm:"primaryKey"`
	Email             *string
	AppleSubject      *string
	AppleRefreshToken *string
	ExpiresAt         time.Time
}

// AppleIdentity links Apple's subject identifier to an account.
type AppleIdentity struct {
	Subject      string `gorm:"primaryKey"`
	UserID       uuid.UUID
	RefreshToken *string
}

// FriendshipStatus is the state of a friend request.
type FriendshipStatus string

// The values of FriendshipStatus.
const (
	FriendshipPending  FriendshipStatus = "pending"
	FriendshipAccepted FriendshipStatus = "accepted"
	FriendshipDeclined FriendshipStatus = "declined"
)

// Friendship is the single row for a pair of users, whichever of them sent the request.
type Friendship struct {
	ID          uuid.UUID
	RequesterID uuid.UUID
	AddresseeID uuid.UUID
	Status      FriendshipStatus
	CreatedAt   time.Time
}

// Block records that BlockerID blocked BlockedID. Its effects apply in both directions.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
