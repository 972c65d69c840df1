package rules

import (
	"fmt"
	"math"
	"slices"
	"time"

	"hopline/internal/apperror"
	"hopline/internal/model"
)

// Limits of a check-in.
const (
	MaxCheckInDistanceM = 100
	MaxAccuracyM        = 75
	Cooldown            = 30 * time.Minute
	// MaxActionAge is the age from which a queued check-in, score or challenge is refused.
	MaxActionAge = 7 * 24 * time.Hour
)

// ResolveOccurredAt returns the time of a tap: now when occurredAt is nil or in the future.
func ResolveOccurredAt(occurredAt *time.Time, now time.Time) (time.Time, error) {
	if occurredAt == nil || occurredAt.After(now) {
		return now, nil
	}
	if now.Sub(*occurredAt) > MaxActionAge {
		return time.Time{}, apperror.Invalid("too_old", "This is more than 7 days old, so it can no longer be saved.")
	}
	return occurredAt.UTC().Truncate(time.Microsecond), nil
}

// CheckAccuracy refuses a GPS fix whose accuracyM exceeds MaxAccuracyM.
func CheckAccuracy(accuracyM float64) error {
	if accuracyM <= MaxAccuracyM {
		return nil
	}
	return apperror.Conflict("low_accuracy", fmt.Sprintf(
		"Your location is only accurate to %s, and a check-in needs %d m. Try again from the doorway.",
		formatDistance(accuracyM), MaxAccuracyM))
}

// CheckDistance refuses a check-in whose distanceM from bar exceeds MaxCheckInDistanceM.
func CheckDistance(bar *model.Bar, distanceM float64) error {
	if distanceM <= MaxCheckInDistanceM {
		return nil
	}
	return apperror.Conflict("too_far", fmt.Sprintf(
		"You're %s from %s. Get within %d m to check in.", formatDistance(distanceM), bar.Name, MaxCheckInDistanceM))
}

// NewCooldownError returns the refusal for a check-in at bar within Cooldown of the one at previousAt.
func NewCooldownError(bar *model.Bar, previousAt, now time.Time) error {
	if remaining := previousAt.Add(Cooldown).Sub(now); remaining > 0 {
		return apperror.Conflict("cooldown", fmt.Sprintf(
			"You've already checked in at %s. You can check in there again in %s.", bar.Name, formatMinutes(remaining)))
	}
	return apperror.Conflict("cooldown", fmt.Sprintf("You had already checked in at %s within 30 minutes of that.", bar.Name))
}

// ListBarsAt returns the bars at which a tap at occurredAt counts for stop: its bar, and the
// previous one if the stop was replaced after the tap.
func ListBarsAt(stop *model.Stop, occurredAt time.Time) []*model.Bar {
	if stop.ReplacedAt != nil && occurredAt.Before(*stop.ReplacedAt) {
		return []*model.Bar{stop.Bar, stop.PreviousBar}
	}
	return []*model.Bar{stop.Bar}
}

// FindStopForTap returns the first stop for which ListBarsAt includes barID, or nil.
func FindStopForTap(crawl *model.Crawl, barID string, occurredAt time.Time) *model.Stop {
	for index := range crawl.Stops {
		stop := &crawl.Stops[index]
		if slices.ContainsFunc(ListBarsAt(stop, occurredAt), func(bar *model.Bar) bool { return bar.ID == barID }) {
			return stop
		}
	}
	return nil
}

// ClampVisitTime returns the time of the participant's visit to stop for a tap at occurredAt. It
// is never before Start, and in a race never before the team reached the previous stop.
func ClampVisitTime(crawl *model.Crawl, participant *model.Participant, stop *model.Stop, occurredAt time.Time) time.Time {
	visitedAt := GetLaterTime(occurredAt, *crawl.StartedAt)
	if crawl.Mode == model.ModeRace && stop.Position > 0 {
		return GetLaterTime(visitedAt, GetOwnProgress(crawl, participant)[stop.Position-1])
	}
	return visitedAt
}

func formatMinutes(duration time.Duration) string {
	return fmt.Sprintf("%.0f min", math.Ceil(duration.Minutes()))
}

func formatDistance(distanceM float64) string {
	if distanceM >= 1000 {
		return fmt.Sprintf("%.1f km", distanceM/1000)
	}
	return fmt.Sprintf("%.0f m", distanceM)
}
