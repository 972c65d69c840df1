package rules

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"hopline/internal/model"
)

// Progress holds the first check-in time at each stop reached so far, in route order. Its length
// is the position of the current stop.
type Progress []time.Time

// GetGroupProgress returns the progress of everyone together, which is what counts outside a race.
func GetGroupProgress(crawl *model.Crawl) Progress {
	return computeProgress(crawl, func(uuid.UUID) bool { return true })
}

// GetTeamProgress returns the progress of teamID. Visits of members who have since left still count.
func GetTeamProgress(crawl *model.Crawl, teamID uuid.UUID) Progress {
	isOnTeam := map[uuid.UUID]bool{}
	for index := range crawl.Participants {
		if participant := &crawl.Participants[index]; IsOnTeam(participant, teamID) {
			isOnTeam[participant.ID] = true
		}
	}
	return computeProgress(crawl, func(participantID uuid.UUID) bool { return isOnTeam[participantID] })
}

// GetLeadingProgress returns the progress of the group, or in a race of the team that is furthest along.
func GetLeadingProgress(crawl *model.Crawl) Progress {
	if crawl.Mode != model.ModeRace {
		return GetGroupProgress(crawl)
	}
	var leading Progress
	for _, team := range crawl.Teams {
		if progress := GetTeamProgress(crawl, team.ID); len(progress) > len(leading) {
			leading = progress
		}
	}
	return leading
}

// GetOwnProgress returns the progress that the participant follows. In a race, a route author
// without a team follows the leading team, and anyone else without a team stays at the start.
func GetOwnProgress(crawl *model.Crawl, participant *model.Participant) Progress {
	switch {
	case crawl.Mode == model.ModeRace && participant.TeamID != nil:
		return GetTeamProgress(crawl, *participant.TeamID)
	case crawl.Mode == model.ModeRace && !participant.IsRouteAuthor:
		return nil
	default:
		return GetLeadingProgress(crawl)
	}
}

func computeProgress(crawl *model.Crawl, isCounted func(participantID uuid.UUID) bool) Progress {
	firstVisitAt := make(map[uuid.UUID]time.Time, len(crawl.Stops))
	for _, visit := range crawl.Visits {
		earliest, isKnown := firstVisitAt[visit.StopID]
		if isCounted(visit.ParticipantID) && (!isKnown || visit.OccurredAt.Before(earliest)) {
			firstVisitAt[visit.StopID] = visit.OccurredAt
		}
	}
	var progress Progress
	for _, stop := range crawl.Stops {
		reachedAt, isReached := firstVisitAt[stop.ID]
		if !isReached {
			break
		}
		progress = append(progress, reachedAt)
	}
	return progress
}

// ListOpenStops returns the stops for which a check-in by the participant counts: the current stop
// and every earlier one that they have not visited, since a queued check-in can arrive late.
func ListOpenStops(crawl *model.Crawl, participant *model.Participant) []*model.Stop {
	if participant.Status != model.StatusJoined {
		return nil
	}
	currentPosition := len(GetOwnProgress(crawl, participant))
	var stops []*model.Stop
	for index := range min(currentPosition+1, len(crawl.Stops)) {
		if stop := &crawl.Stops[index]; FindVisit(crawl, participant.ID, stop.ID) == nil {
			stops = append(stops, stop)
		}
	}
	return stops
}

// ListCheckInStops returns the stops that get a check-in button: of ListOpenStops, the one where
// the group is and the current one.
func ListCheckInStops(crawl *model.Crawl, participant *model.Participant) []*model.Stop {
	groupPosition := len(GetOwnProgress(crawl, participant)) - 1
	return slices.DeleteFunc(ListOpenStops(crawl, participant), func(stop *model.Stop) bool {
		return stop.Position < groupPosition
	})
}

// FindStopAt returns the last stop that the participant's group or team had reached at moment, or nil.
func FindStopAt(crawl *model.Crawl, participant *model.Participant, moment time.Time) *model.Stop {
	var stop *model.Stop
	for position, reachedAt := range GetOwnProgress(crawl, participant) {
		if !reachedAt.After(moment) {
			stop = &crawl.Stops[position]
		}
	}
	return stop
}
