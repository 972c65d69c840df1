package model

import (
	"time"

	"github.com/google/uuid"

	"hopline/internal/geo"
)

// Values of Bar.Kind.
const (
	BarKindPub      = "pub"
	BarKindBar      = "bar"
	BarKindCocktail = "cocktail"
	BarKindClub     = "club"
	BarKindOther    = "other"
)

// Values of Bar.MapTags.
const (
	MapTagOutdoorSeating = "outdoor_seating"
	MapTagStepFree       = "step_free"
	MapTagFood           = "food"
	MapTagHappyHour      = "happy_hour"
	MapTagCocktails      = "cocktails"
)

// Values of Place.Kind.
const (
	PlaceKindTown          = "town"
	PlaceKindNeighbourhood = "neighbourhood"
	PlaceKindStation       = "station"
)

// Bar is a targetBar imported from OpenStreetMap or added by a user.
type Bar struct {
	// ID is n-, w- or r- plus the OpenStreetMap id. Left empty on create, it becomes u- plus a number.
	ID   string `gorm:"primaryKey;default:(-)"`
	Name string
	// SearchName is textnorm.Fold(Name).
	SearchName   string
	Kind         string
	Lat          float64
	Lon          float64
	OpeningHours *string
	TimeZone     string
	Address      *string
	Street       *string
	MapTags      []string `gorm:"serializer:json;default:'[]'"`
	// IsHidden removes the bar from discovery. Its check-ins and stops stay valid.
	IsHidden bool
	// IsPublic is false for a user's bar until other users have confirmed it by checking in.
	IsPublic  bool
	CreatedBy *uuid.UUID
	FetchedAt time.Time
}

// Point returns the bar's position.
func (b Bar) Point() geo.Point {
	return geo.Point{Lat: b.Lat, Lon: b.Lon}
}

// Place is a town, neighbourhood or station that place search can find.
type Place struct {
	ID   string
	Kind string
	Name string
	// Region is the state or province. A neighbourhood or station takes that of the nearest town.
	Region     string
	Country    string
	Lat        float64
	Lon        float64
	Population int
	TimeZone   string
	FetchedAt  time.Time
}

// Point returns the place's position.
func (p Place) Point() geo.Point {
	return geo.Point{Lat: p.Lat, Lon: p.Lon}
}

// StreetTile holds the encoded streets of one import source inside one grid cell.
type StreetTile struct {
	TileKey  int32 `gorm:"primaryKey"`
	SourceID int32 `gorm:"primaryKey"`
	Data     []byte
}
