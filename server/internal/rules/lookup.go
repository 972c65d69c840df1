package rules

import (
	"slices"

	"github.com/google/uuid"

	"hopline/internal/model"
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
