package osmimport

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"
)

// SkipReason says why an element of the file was not stored.
type SkipReason string

// The reasons for skipping an element.
const (
	SkipUnnamed    SkipReason = "without a name"
	SkipClosed     SkipReason = "closed for good"
	SkipNoPosition SkipReason = "without a position in the file"
	SkipNegativeID SkipReason = "with a negative id"
	SkipDuplicate  SkipReason = "mapped twice"
	SkipOlder      SkipReason = "already stored from a newer snapshot"
)

// Counts describes what happened to the bars or the places of a file.
type Counts struct {
	AddedCount    int
	UpdatedCount  int
	SkippedCounts map[SkipReason]int
}

func (c *Counts) addSkipped(reason SkipReason, count int) {
	if count == 0 {
		return
	}
	if c.SkippedCounts == nil {
		c.SkippedCounts = map[SkipReason]int{}
	}
	c.SkippedCounts[reason] += count
}

func (c Counts) String() string {
	var details strings.Builder
	skippedCount := 0
	for _, reason := range slices.Sorted(maps.Keys(c.SkippedCounts)) {
		skippedCount += c.SkippedCounts[reason]
		fmt.Fprintf(&details, "\n  %d %s", c.SkippedCounts[reason], reason)
	}
	return fmt.Sprintf("%d added, %d updated, %d skipped%s", c.AddedCount, c.UpdatedCount, skippedCount, details.String())
}

// StreetCounts describes the walkable ways of a file.
type StreetCounts struct {
	WayCount           int
	IncompleteWayCount int
	TileCount          int
	// UnchangedReason is empty when the source's streets were replaced.
	UnchangedReason string
}

func (c StreetCounts) String() string {
	if c.UnchangedReason != "" {
		return "unchanged, because " + c.UnchangedReason
	}
	return fmt.Sprintf("%d ways in %d tiles, %d cut at nodes missing from the file", c.WayCount, c.TileCount, c.IncompleteWayCount)
}

// Report is the outcome of an import.
type Report struct {
	SourceName     string
	SnapshotAt     time.Time
	Bars           Counts
	HiddenBarCount int
	Places         Counts
	Streets        StreetCounts
}

func (r Report) String() string {
	return fmt.Sprintf("Source: %s, snapshot of %s\nBars: %s\nBars hidden: %d\nNeighbourhoods and stations: %s\nStreets: %s",
		r.SourceName, r.SnapshotAt.UTC().Format(time.RFC3339), r.Bars, r.HiddenBarCount, r.Places, r.Streets)
}
