package model

import (
	"time"

	"github.com/google/uuid"
)

// CrawlMode is the game that a crawl plays.
type CrawlMode string

// Values of CrawlMode.
const (
	ModePlain CrawlMode = "plain"
	ModeRace  CrawlMode = "race"
	ModeGolf  CrawlMode = "golf"
)

// CrawlState is a node of the crawl state machine.
type CrawlState string

// Values of CrawlState.
const (
	StateDraft     CrawlState = "draft"
	StateUpcoming  CrawlState = "upcoming"
	StateLive      CrawlState = "live"
	StateFinished  CrawlState = "finished"
	StateCancelled CrawlState = "cancelled"
)

// Crawl is the aggregate root of a night out. Package crawlstore loads it with its child rows.
type Crawl struct {
	ID          uuid.UUID
	OrganiserID uuid.UUID
	Title       string
	Mode        CrawlMode
	State       CrawlState
	StartAt     time.Time
	StartedAt   *time.Time
	FinishedAt  *time.Time
	Vibe        *string
	Generated   bool
	IsSurprise  bool
	JoinCode    *string
	// Version counts edits of the plan and detects a stale edit.
	Version int
	// Revision counts every change to the crawl or its child rows and keys the read cache.
	Revision        int64
	RouteDistanceM  *int
	RouteDurationS  *int
	RouteGeometry   *string
	RouteIsEstimate bool
	// WinnerTeamID is a copy of the derived race result, for queries.
	WinnerTeamID *uuid.UUID
	CreatedAt    time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`

	Stops                []Stop
	Teams                []Team
	Participants         []Participant
	Visits               []StopVisit
	Unlocks              []StopUnlock
	Sabotages            []Sabotage
	GolfScores           []GolfScore
	ChallengeCompletions []ChallengeCompletion
}

// Stop is one bar of a crawl. Position starts at 0. The Leg fields describe the walk from the previous stop.
type Stop struct {
	ID            uuid.UUID
	CrawlID       uuid.UUID
	BarID         string
	Position      int
	Minutes       int
	Par           int
	Clue          string
	ChallengeText string
	LegDistanceM  int
	LegDurationS  int
	LegGeometry   string
	LegIsEstimate bool
	// PreviousBarID was the bar until ReplacedAt. Both are nil for a stop that was never replaced.
	PreviousBarID *string
	ReplacedAt    *time.Time

	Bar         *Bar
	PreviousBar *Bar
}

// Team is a side in a race. Its progress, freeze and remaining sabotages are derived by package rules.
type Team struct {
	ID       uuid.UUID
	CrawlID  uuid.UUID
	Position int
	Name     string
	Color    string
}

// ParticipantStatus is a user's relation to a crawl.
type ParticipantStatus string

// Values of ParticipantStatus. A withdrawn participant is still a member but no longer races.
const (
	StatusInvited   ParticipantStatus = "invited"
	StatusJoined    ParticipantStatus = "joined"
	StatusDeclined  ParticipantStatus = "declined"
	StatusLeft      ParticipantStatus = "left"
	StatusRemoved   ParticipantStatus = "removed"
	StatusWithdrawn ParticipantStatus = "withdrawn"
)

// MemberStatuses lists the statuses of the users who are in a crawl.
var MemberStatuses = []ParticipantStatus{StatusJoined, StatusWithdrawn}

// Participant relates a user to a crawl. UserID and User are nil after the account is deleted.
type Participant struct {
	ID      uuid.UUID
	CrawlID uuid.UUID
	UserID  *uuid.UUID
	TeamID  *uuid.UUID
	Status  ParticipantStatus
	// IsRouteAuthor marks a user who chose the stops and therefore sees all of them in a race.
	IsRouteAuthor bool
	JoinedAt      *time.Time
	// LeftAt is the time at which the status became left, removed or withdrawn.
	LeftAt *time.Time
	// IsWinner and GolfScore are copies of the derived result, for queries.
	IsWinner  bool
	GolfScore *int
	Sequence  int64     `gorm:"->"`
	CreatedAt time.Time `gorm:"autoCreateTime:false"`

	User *User
}

// Position is a member's last shared location in a live crawl.
type Position struct {
	CrawlID    uuid.UUID `gorm:"primaryKey"`
	UserID     uuid.UUID `gorm:"primaryKey"`
	Lat        float64
	Lon        float64
	RecordedAt time.Time
}
