package rules

import (
	"slices"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/model"
)

// Refusals that several features share.
var (
	ErrCrawlNotFound       = apperror.NotFound("crawl_not_found", "We couldn't find that crawl.")
	ErrParticipantNotFound = apperror.NotFound("participant_not_found", "That person isn't in this crawl.")
)

// RequireViewer returns the participant of a user who may read the crawl: a member or an invited
// user, and for a crawl that was never published only its organiser.
func RequireViewer(crawl *model.Crawl, userID uuid.UUID) (*model.Participant, error) {
	participant := FindParticipant(crawl, userID)
	if participant == nil {
		return nil, ErrCrawlNotFound
	}
	isInvited := participant.Status == model.StatusInvited && slices.Contains(JoinableStates, crawl.State)
	if !isInvited && !IsMember(participant) {
		return nil, ErrCrawlNotFound
	}
	return participant, nil
}

// RequireMember returns the participant of a user who is in the crawl.
func RequireMember(crawl *model.Crawl, userID uuid.UUID) (*model.Participant, error) {
	participant, err := RequireViewer(crawl, userID)
	if err != nil {
		return nil, err
	}
	if !IsMember(participant) {
		return nil, apperror.Forbidden("not_joined", "Accept the invitation first.")
	}
	return participant, nil
}

// RequireOrganiser returns the participant of userID when that user organises the crawl.
func RequireOrganiser(crawl *model.Crawl, userID uuid.UUID) (*model.Participant, error) {
	participant, err := RequireViewer(crawl, userID)
	if err != nil {
		return nil, err
	}
	if !IsOrganiser(crawl, participant) {
		return nil, apperror.Forbidden("not_organiser", "Only the organiser can do that.")
	}
	return participant, nil
}

// RequireOrganiserIn is RequireOrganiser for an action that needs one of allowedStates.
func RequireOrganiserIn(crawl *model.Crawl, userID uuid.UUID, allowedStates []model.CrawlState) (*model.Participant, error) {
	organiser, err := RequireOrganiser(crawl, userID)
	if err != nil {
		return nil, err
	}
	return organiser, RequireState(crawl, allowedStates...)
}

// RequireTargetMember returns the participant of a user whom a request names.
func RequireTargetMember(crawl *model.Crawl, userID uuid.UUID) (*model.Participant, error) {
	participant := FindParticipant(crawl, userID)
	if participant == nil || !IsMember(participant) {
		return nil, ErrParticipantNotFound
	}
	return participant, nil
}

// RequireStop returns the stop with stopID.
func RequireStop(crawl *model.Crawl, stopID uuid.UUID) (*model.Stop, error) {
	index := slices.IndexFunc(crawl.Stops, func(stop model.Stop) bool { return stop.ID == stopID })
	if index < 0 {
		return nil, apperror.NotFound("stop_not_found", "That stop is no longer part of this crawl.")
	}
	return &crawl.Stops[index], nil
}

// RequireTeam returns the team with teamID.
func RequireTeam(crawl *model.Crawl, teamID uuid.UUID) (*model.Team, error) {
	index := slices.IndexFunc(crawl.Teams, func(team model.Team) bool { return team.ID == teamID })
	if index < 0 {
		return nil, apperror.NotFound("team_not_found", "That team isn't in this race.")
	}
	return &crawl.Teams[index], nil
}

// RequireMode refuses an action of one game in a crawl of another mode.
func RequireMode(crawl *model.Crawl, mode model.CrawlMode) error {
	if crawl.Mode != mode {
		return apperror.Conflict("wrong_mode", "That only works in "+string(mode)+" mode.")
	}
	return nil
}
