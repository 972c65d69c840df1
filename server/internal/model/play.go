package model

import (
	"time"

	"github.com/google/uuid"
)

// CheckIn records a user at a bar. CrawlID and StopID are set when it counted for a stop.
type CheckIn struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	BarID      string
	CrawlID    *uuid.UUID
	StopID     *uuid.UUID
	Lat        float64
	Lon        float64
	AccuracyM  float64
	OccurredAt time.Time
	CreatedAt  time.Time `gorm:"autoCreateTime:false"`
}

// StopVisit links a check-in to a stop. Sequence is the order of arrival at the server.
type StopVisit struct {
	StopID        uuid.UUID `gorm:"primaryKey"`
	ParticipantID uuid.UUID `gorm:"primaryKey"`
	CrawlID       uuid.UUID
	CheckInID     *uuid.UUID
	OccurredAt    time.Time
	Sequence      int64 `gorm:"->"`
}

// UnlockKind is the way in which a team learned a hidden stop.
type UnlockKind string

// Values of UnlockKind.
const (
	UnlockSolved   UnlockKind = "solved"
	UnlockRevealed UnlockKind = "revealed"
)

// StopUnlock makes a hidden stop visible to a team before it checks in there.
type StopUnlock struct {
	StopID    uuid.UUID `gorm:"primaryKey"`
	TeamID    uuid.UUID `gorm:"primaryKey"`
	CrawlID   uuid.UUID
	Kind      UnlockKind
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
}

// SabotageFreeze is the only value of Sabotage.Kind.
const SabotageFreeze = "freeze"

// Sabotage freezes ToTeamID from CreatedAt.
type Sabotage struct {
	ID            uuid.UUID
	CrawlID       uuid.UUID
	FromTeamID    uuid.UUID
	ToTeamID      uuid.UUID
	ParticipantID uuid.UUID
	Kind          string
	CreatedAt     time.Time `gorm:"autoCreateTime:false"`
}

// GolfScore is one cell of the scorecard. Sips is nil for a skipped hole.
type GolfScore struct {
	StopID           uuid.UUID `gorm:"primaryKey"`
	ParticipantID    uuid.UUID `gorm:"primaryKey"`
	CrawlID          uuid.UUID
	Sips             *int
	IsOrganiserEntry bool
	OccurredAt       time.Time
}

// ChallengeCompletion records that a participant did the challenge of a stop.
type ChallengeCompletion struct {
	StopID        uuid.UUID `gorm:"primaryKey"`
	ParticipantID uuid.UUID `gorm:"primaryKey"`
	CrawlID       uuid.UUID
	OccurredAt    time.Time
}

// PointReason is the cause of a PointEvent.
type PointReason string

// Values of PointReason.
const (
	ReasonCheckIn   PointReason = "checkin"
	ReasonChallenge PointReason = "challenge"
	ReasonRaceWin   PointReason = "race_win"
	ReasonGolfWin   PointReason = "golf_win"
)

// PointEvent is a row of the points ledger. CreatedAt is the time of the action, not of its upload.
type PointEvent struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CrawlID   *uuid.UUID
	Reason    PointReason
	Points    int
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
}
