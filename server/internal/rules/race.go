package rules

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"hopline/internal/model"
	"hopline/internal/ranking"
)

// TeamStanding is a team's derived state in a race.
type TeamStanding struct {
	Team     *model.Team
	Progress Progress
	// CompletedCount counts the final stop only once every member has checked in there.
	CompletedCount int
	// FinishedAt is nil until the team has finished.
	FinishedAt *time.Time
	// Finishers are the members who share a win.
	Finishers []*model.Participant
	// Missing are the members whom the final stop still needs, once the team has reached it.
	Missing []*model.Participant
	// Rank is set by RankTeams.
	Rank int

	lastVisitSequence int64
}

// GetTeamStanding derives the standing of team, without its rank.
func GetTeamStanding(crawl *model.Crawl, team *model.Team) TeamStanding {
	standing := TeamStanding{Team: team, Progress: GetTeamProgress(crawl, team.ID)}
	standing.CompletedCount = len(standing.Progress)
	if len(crawl.Stops) == 0 || len(standing.Progress) < len(crawl.Stops) {
		return standing
	}
	evaluateFinalStop(crawl, &standing)
	if standing.FinishedAt == nil {
		standing.CompletedCount--
	}
	return standing
}

// evaluateFinalStop finishes the team at the moment when its last member checked in or stopped
// racing. A withdrawal therefore never takes the win from a team that finished before it.
func evaluateFinalStop(crawl *model.Crawl, standing *TeamStanding) {
	finalStop := crawl.Stops[len(crawl.Stops)-1]
	var finishedAt time.Time
	var arrived []*model.Participant
	for index := range crawl.Participants {
		participant := &crawl.Participants[index]
		if !IsOnTeam(participant, standing.Team.ID) || participant.JoinedAt == nil {
			continue
		}
		switch visit := FindVisit(crawl, participant.ID, finalStop.ID); {
		case visit != nil:
			arrived = append(arrived, participant)
			finishedAt = GetLaterTime(finishedAt, visit.OccurredAt)
			standing.lastVisitSequence = max(standing.lastVisitSequence, visit.Sequence)
		case participant.LeftAt != nil:
			finishedAt = GetLaterTime(finishedAt, *participant.LeftAt)
		default:
			standing.Missing = append(standing.Missing, participant)
		}
	}
	finishers := slices.DeleteFunc(arrived, func(participant *model.Participant) bool {
		return participant.LeftAt != nil && participant.LeftAt.Before(finishedAt)
	})
	if len(standing.Missing) == 0 && len(finishers) > 0 {
		standing.FinishedAt, standing.Finishers = &finishedAt, finishers
	}
}

// RankTeams returns every team's standing, best first. Finished teams rank by finishing time, then
// by earliest final check-in, then by order of arrival at the server. The others rank by progress.
func RankTeams(crawl *model.Crawl) []TeamStanding {
	standings := make([]TeamStanding, len(crawl.Teams))
	for index := range crawl.Teams {
		standings[index] = GetTeamStanding(crawl, &crawl.Teams[index])
	}
	ranking.AssignRanks(standings, compareStandings, func(standing *TeamStanding, rank int) { standing.Rank = rank })
	return standings
}

func compareStandings(a, b TeamStanding) int {
	order := cmp.Or(cmp.Compare(b.CompletedCount, a.CompletedCount), cmp.Compare(len(b.Progress), len(a.Progress)))
	if order != 0 || len(a.Progress) == 0 {
		return order
	}
	last := len(a.Progress) - 1
	arrivalOrder := a.Progress[last].Compare(b.Progress[last])
	if a.FinishedAt == nil {
		return arrivalOrder
	}
	return cmp.Or(a.FinishedAt.Compare(*b.FinishedAt), arrivalOrder, cmp.Compare(a.lastVisitSequence, b.lastVisitSequence))
}

// FindRaceWinner returns the first of the ranked standings if that team has finished, or nil.
func FindRaceWinner(standings []TeamStanding) *TeamStanding {
	if len(standings) == 0 || standings[0].FinishedAt == nil {
		return nil
	}
	return &standings[0]
}

// ListRacers returns the participants who currently play for teamID.
func ListRacers(crawl *model.Crawl, teamID uuid.UUID) []*model.Participant {
	return slices.DeleteFunc(ListMembers(crawl), func(member *model.Participant) bool {
		return !IsRacing(member) || !IsOnTeam(member, teamID)
	})
}

// ListActiveTeams returns the teams that have at least one racer.
func ListActiveTeams(crawl *model.Crawl) []model.Team {
	return slices.DeleteFunc(slices.Clone(crawl.Teams), func(team model.Team) bool {
		return len(ListRacers(crawl, team.ID)) == 0
	})
}

// IsOnFinalStop reports whether the team's current stop is the final one, or it has finished.
func IsOnFinalStop(crawl *model.Crawl, teamID uuid.UUID) bool {
	return crawl.State == model.StateLive && len(GetTeamProgress(crawl, teamID)) >= len(crawl.Stops)-1
}

// GetLaterTime returns the later of a and b.
func GetLaterTime(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}

// IsRouteAuthorRacing reports whether someone who knows the route plays for a team.
func IsRouteAuthorRacing(crawl *model.Crawl) bool {
	return slices.ContainsFunc(crawl.Participants, func(participant model.Participant) bool {
		return participant.IsRouteAuthor && IsRacing(&participant)
	})
}
