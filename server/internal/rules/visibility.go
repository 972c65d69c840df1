package rules

import (
	"slices"

	"github.com/google/uuid"

	"hopline/internal/model"
)

// Visibility says what one viewer may not see of one crawl. Every endpoint derives it from GetVisibility.
type Visibility struct {
	viewer *model.Participant
	// teamID is uuid.Nil for a viewer who has not joined a team.
	teamID uuid.UUID
	// hiddenStops holds the stops whose bar, challenge, legs and arrival time are withheld.
	hiddenStops []*model.Stop
	// lastCluePosition is the position of the last stop whose clue the viewer has unlocked.
	lastCluePosition int
}

// GetVisibility decides what the viewer sees. Only a race that has not finished hides anything,
// and it hides nothing from the author of its route. Anyone else sees the meeting point, the stops
// that their team has reached, solved or been shown, and a current stop that has no clue.
func GetVisibility(crawl *model.Crawl, viewer *model.Participant) Visibility {
	visibility := Visibility{viewer: viewer, lastCluePosition: len(crawl.Stops)}
	if crawl.Mode != model.ModeRace || crawl.State == model.StateFinished || viewer.IsRouteAuthor {
		return visibility
	}
	if viewer.TeamID != nil && viewer.JoinedAt != nil {
		visibility.teamID = *viewer.TeamID
	}
	currentPosition := len(GetTeamProgress(crawl, visibility.teamID))
	visibility.lastCluePosition = currentPosition
	for index := range crawl.Stops {
		if stop := &crawl.Stops[index]; isHiddenFromTeam(crawl, visibility.teamID, stop, currentPosition) {
			visibility.hiddenStops = append(visibility.hiddenStops, stop)
		}
	}
	return visibility
}

// FindHiddenCurrentStop returns the team's current stop if the team has yet to solve it, or nil.
func FindHiddenCurrentStop(crawl *model.Crawl, teamID uuid.UUID) *model.Stop {
	currentPosition := len(GetTeamProgress(crawl, teamID))
	if currentPosition < len(crawl.Stops) && isHiddenFromTeam(crawl, teamID, &crawl.Stops[currentPosition], currentPosition) {
		return &crawl.Stops[currentPosition]
	}
	return nil
}

func isHiddenFromTeam(crawl *model.Crawl, teamID uuid.UUID, stop *model.Stop, currentPosition int) bool {
	if stop.Position == 0 || stop.Position < currentPosition || (stop.Position == currentPosition && stop.Clue == "") {
		return false
	}
	return !slices.ContainsFunc(crawl.Unlocks, func(unlock model.StopUnlock) bool {
		return unlock.TeamID == teamID && unlock.StopID == stop.ID
	})
}

// ListHiddenStops returns the stops that are withheld, in route order.
func (v Visibility) ListHiddenStops() []*model.Stop {
	return v.hiddenStops
}

// HasHiddenStops reports whether any stop is withheld, and with it the route as a whole.
func (v Visibility) HasHiddenStops() bool {
	return len(v.hiddenStops) > 0
}

// IsStopHidden reports whether the stop at position is withheld.
func (v Visibility) IsStopHidden(position int) bool {
	return slices.ContainsFunc(v.hiddenStops, func(stop *model.Stop) bool { return stop.Position == position })
}

// IsClueHidden reports whether the clue of the stop at position is withheld.
func (v Visibility) IsClueHidden(position int) bool {
	return position > v.lastCluePosition
}

// CountLeadingVisibleStops returns the position of the first hidden stop, or stopCount without
// one. Legs and arrival times are shown only for the stops before it.
func (v Visibility) CountLeadingVisibleStops(stopCount int) int {
	if v.HasHiddenStops() {
		return v.hiddenStops[0].Position
	}
	return stopCount
}

// IsRival reports whether other could betray a hidden stop, so that their position is withheld,
// and also their check-ins and photos from hidden stops.
func (v Visibility) IsRival(other *model.Participant) bool {
	if !v.HasHiddenStops() || other.ID == v.viewer.ID {
		return false
	}
	return !IsOnTeam(other, v.teamID)
}

// FindKnownCurrentStop returns the current stop of a live race if the participant may already be
// standing there, because their team has solved it or they have checked in without a team. It
// returns nil otherwise. Their photos are withheld from everyone to whom that stop is hidden.
func FindKnownCurrentStop(crawl *model.Crawl, participant *model.Participant) *model.Stop {
	position := len(GetOwnProgress(crawl, participant))
	if crawl.State != model.StateLive || crawl.Mode != model.ModeRace || position == len(crawl.Stops) {
		return nil
	}
	stop := &crawl.Stops[position]
	isSolved := participant.TeamID != nil && FindHiddenCurrentStop(crawl, *participant.TeamID) == nil
	if isSolved || FindVisit(crawl, participant.ID, stop.ID) != nil {
		return stop
	}
	return nil
}
