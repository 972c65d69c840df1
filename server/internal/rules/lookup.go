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

// IsMember reports whether the participant is in the crawl, racing or not.
func IsMember(participant *model.Participant) bool {
	return slices.Contains(model.MemberStatuses, participant.Status)
}

// IsRacing reports whether the participant currently plays for a team.
func IsRacing(participant *model.Participant) bool {
	return participant.Status == model.StatusJoined && participant.TeamID != nil
}

// IsOnTeam reports whether the participant is or was assigned to teamID.
func IsOnTeam(participant *model.Participant, teamID uuid.UUID) bool {
	return participant.TeamID != nil && *participant.TeamID == teamID
}

// IsOrganiser reports whether the participant holds the organiser role.
func IsOrganiser(crawl *model.Crawl, participant *model.Participant) bool {
	return participant.UserID != nil && *participant.UserID == crawl.OrganiserID
}

// FindParticipant returns the row of userID in any status, or nil.
func FindParticipant(crawl *model.Crawl, userID uuid.UUID) *model.Participant {
	for index := range crawl.Participants {
		if participant := &crawl.Participants[index]; participant.UserID != nil && *participant.UserID == userID {
			return participant
		}
	}
	return nil
}

// HasLeft reports whether userID was a member once and no longer is.
func HasLeft(crawl *model.Crawl, userID uuid.UUID) bool {
	participant := FindParticipant(crawl, userID)
	return participant != nil && participant.JoinedAt != nil && !IsMember(participant)
}

// ListMembers returns the participants for whom IsMember holds, earliest joined first.
func ListMembers(crawl *model.Crawl) []*model.Participant {
	var members []*model.Participant
	for index := range crawl.Participants {
		if participant := &crawl.Participants[index]; IsMember(participant) {
			members = append(members, participant)
		}
	}
	slices.SortStableFunc(members, func(a, b *model.Participant) int { return a.JoinedAt.Compare(*b.JoinedAt) })
	return members
}

// ListUserIDs returns the user ids of participants, without deleted accounts.
func ListUserIDs(participants []*model.Participant) []uuid.UUID {
	userIDs := make([]uuid.UUID, 0, len(participants))
	for _, participant := range participants {
		if participant.UserID != nil {
			userIDs = append(userIDs, *participant.UserID)
		}
	}
	return userIDs
}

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

// FindVisit returns the participant's visit to stopID, or nil.
func FindVisit(crawl *model.Crawl, participantID, stopID uuid.UUID) *model.StopVisit {
	for index := range crawl.Visits {
		if visit := &crawl.Visits[index]; visit.ParticipantID == participantID && visit.StopID == stopID {
			return visit
		}
	}
	return nil
}

// HasCompletedChallenge reports whether the participant has done the challenge of stopID.
func HasCompletedChallenge(crawl *model.Crawl, participantID, stopID uuid.UUID) bool {
	return slices.ContainsFunc(crawl.ChallengeCompletions, func(completion model.ChallengeCompletion) bool {
		return completion.ParticipantID == participantID && completion.StopID == stopID
	})
}

// RequireMode refuses an action of one game in a crawl of another mode.
func RequireMode(crawl *model.Crawl, mode model.CrawlMode) error {
	if crawl.Mode != mode {
		return apperror.Conflict("wrong_mode", "That only works in "+string(mode)+" mode.")
	}
	return nil
}

// RequireOtherMember returns the participant of a user whom a request names.
func RequireOtherMember(crawl *model.Crawl, userID uuid.UUID) (*model.Participant, error) {
	participant := FindParticipant(crawl, userID)
	if participant == nil || !IsMember(participant) {
		return nil, ErrParticipantNotFound
	}
	return participant, nil
}

// ListInvited returns the participants who have yet to answer their invitation.
func ListInvited(crawl *model.Crawl) []*model.Participant {
	var invited []*model.Participant
	for index := range crawl.Participants {
		if participant := &crawl.Participants[index]; participant.Status == model.StatusInvited {
			invited = append(invited, participant)
		}
	}
	return invited
}

// FindStopByBar returns the stop at barID, or nil.
func FindStopByBar(stops []model.Stop, barID string) *model.Stop {
	index := slices.IndexFunc(stops, func(stop model.Stop) bool { return stop.BarID == barID })
	if index < 0 {
		return nil
	}
	return &stops[index]
}
