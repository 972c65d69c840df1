package live

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hopline/internal/crawlview"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// viewerState is one member's view of a crawl at one moment.
type viewerState struct {
	crawl      *model.Crawl
	viewer     *model.Participant
	visibility rules.Visibility
	progress   rules.Progress
	now        time.Time
}

func newViewerState(crawl *model.Crawl, viewer *model.Participant, now time.Time) viewerState {
	return viewerState{
		crawl: crawl, viewer: viewer, now: now,
		visibility: rules.GetVisibility(crawl, viewer), progress: rules.GetOwnProgress(crawl, viewer),
	}
}

// getRevision extends the stored revision with the parts of the state that time alone changes.
func (v viewerState) getRevision() string {
	freezeCount := 0
	for _, team := range v.crawl.Teams {
		if rules.FindFreeze(v.crawl, team.ID, v.now) != nil {
			freezeCount++
		}
	}
	return fmt.Sprintf("%d.%d.%d", v.crawl.Revision, freezeCount, v.getOverdueDuration()/time.Minute)
}

// buildState returns the live state without Crawl and MyPoints.
func (v viewerState) buildState() *openapi.LiveState {
	state := &openapi.LiveState{
		Stops: v.buildStops(), CheckInStopIds: []uuid.UUID{}, Race: v.buildRace(), Golf: crawlview.BuildGolfCard(v.crawl),
	}
	reachedCount := len(v.progress)
	if reachedCount > 0 {
		state.GroupStopID = &v.crawl.Stops[reachedCount-1].ID
	}
	if reachedCount < len(v.crawl.Stops) {
		state.NextStopID = &v.crawl.Stops[reachedCount].ID
	}
	if v.crawl.State != model.StateLive {
		return state
	}
	for _, stop := range rules.ListCheckInStops(v.crawl, v.viewer) {
		state.CheckInStopIds = append(state.CheckInStopIds, stop.ID)
	}
	v.addTiming(state)
	return state
}

func (v viewerState) buildStops() []openapi.LiveStop {
	visitorIDs := v.groupVisitorIDsByStop()
	stops := make([]openapi.LiveStop, len(v.crawl.Stops))
	for position, stop := range v.crawl.Stops {
		stops[position] = openapi.LiveStop{
			StopID:           stop.ID,
			IsReached:        position < len(v.progress),
			HasCheckedIn:     slices.Contains(visitorIDs[stop.ID], *v.viewer.UserID),
			IsChallengeDone:  rules.HasCompletedChallenge(v.crawl, v.viewer.ID, stop.ID),
			CheckedInUserIds: append([]uuid.UUID{}, visitorIDs[stop.ID]...),
		}
		if position < len(v.progress) {
			stops[position].ArrivalAt = &v.progress[position]
		}
	}
	return stops
}

// groupVisitorIDsByStop returns the user ids of the members who checked in at each stop; in a race, of teammates only.
func (v viewerState) groupVisitorIDsByStop() map[uuid.UUID][]uuid.UUID {
	publicIDs := map[uuid.UUID]uuid.UUID{}
	for _, member := range rules.ListMembers(v.crawl) {
		isTeammate := v.viewer.TeamID != nil && rules.IsOnTeam(member, *v.viewer.TeamID)
		if v.crawl.Mode != model.ModeRace || isTeammate || member == v.viewer {
			publicIDs[member.ID] = crawlview.GetPublicID(member)
		}
	}
	visitorIDs := map[uuid.UUID][]uuid.UUID{}
	for _, visit := range v.crawl.Visits {
		if publicID, isShown := publicIDs[visit.ParticipantID]; isShown {
			visitorIDs[visit.StopID] = append(visitorIDs[visit.StopID], publicID)
		}
	}
	return visitorIDs
}

func (v viewerState) buildRace() *openapi.RaceState {
	if v.crawl.Mode != model.ModeRace {
		return nil
	}
	race := &openapi.RaceState{
		Teams: []openapi.TeamProgress{}, Reveals: []openapi.Reveal{},
		WinnerTeamID: v.crawl.WinnerTeamID, IsOrganiserRacing: rules.IsRouteAuthorRacing(v.crawl),
	}
	for index := range v.crawl.Teams {
		race.Teams = append(race.Teams, v.buildTeamProgress(&v.crawl.Teams[index]))
	}
	for _, unlock := range v.crawl.Unlocks {
		if unlock.Kind == model.UnlockRevealed {
			position := slices.IndexFunc(v.crawl.Stops, func(stop model.Stop) bool { return stop.ID == unlock.StopID })
			race.Reveals = append(race.Reveals, openapi.Reveal{TeamID: unlock.TeamID, StopOrder: position + 1, RevealedAt: unlock.CreatedAt})
		}
	}
	return race
}

func (v viewerState) buildTeamProgress(team *model.Team) openapi.TeamProgress {
	standing := rules.GetTeamStanding(v.crawl, team)
	progress := openapi.TeamProgress{
		TeamID:              team.ID,
		Progress:            standing.CompletedCount,
		SabotageLeft:        rules.CountSabotagesLeft(v.crawl, team.ID),
		FinishedAt:          standing.FinishedAt,
		MissingUserIds:      rules.ListUserIDs(standing.Missing),
		IsCurrentStopHidden: rules.FindHiddenCurrentStop(v.crawl, team.ID) != nil,
	}
	if freeze := rules.FindFreeze(v.crawl, team.ID, v.now); freeze != nil {
		progress.FrozenUntil, progress.FrozenByTeamID = new(rules.GetFreezeEnd(freeze)), &freeze.FromTeamID
	}
	return progress
}
