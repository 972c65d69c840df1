package rules

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/model"
)

// Limits of sabotage.
const (
	SabotagesPerTeam = 2
	FreezeDuration   = 5 * time.Minute
)

// GetFreezeEnd returns the first moment at which the sabotaged team can check in again.
func GetFreezeEnd(sabotage *model.Sabotage) time.Time {
	return sabotage.CreatedAt.Add(FreezeDuration)
}

// FindFreeze returns the sabotage that freezes teamID at moment, or nil.
func FindFreeze(crawl *model.Crawl, teamID uuid.UUID, moment time.Time) *model.Sabotage {
	for index := range crawl.Sabotages {
		sabotage := &crawl.Sabotages[index]
		if sabotage.ToTeamID == teamID && !moment.Before(sabotage.CreatedAt) && moment.Before(GetFreezeEnd(sabotage)) {
			return sabotage
		}
	}
	return nil
}

// CountSabotagesLeft returns how many more sabotages teamID may use.
func CountSabotagesLeft(crawl *model.Crawl, teamID uuid.UUID) int {
	count := SabotagesPerTeam
	for _, sabotage := range crawl.Sabotages {
		if sabotage.FromTeamID == teamID {
			count--
		}
	}
	return count
}

// CheckSabotage reports why fromTeamID cannot freeze target at now.
func CheckSabotage(crawl *model.Crawl, fromTeamID uuid.UUID, target *model.Team, now time.Time) error {
	switch {
	case target.ID == fromTeamID:
		return apperror.Conflict("own_team", "You can't sabotage your own team.")
	case GetTeamStanding(crawl, target).FinishedAt != nil:
		return apperror.Conflict("team_finished", fmt.Sprintf("%s has already finished.", target.Name))
	case len(ListRacers(crawl, target.ID)) == 0:
		return apperror.Conflict("team_empty", fmt.Sprintf("Nobody is racing for %s.", target.Name))
	case hasUnexpiredFreeze(crawl, target.ID, now):
		return apperror.Conflict("already_frozen", fmt.Sprintf("%s is already frozen.", target.Name))
	case CountSabotagesLeft(crawl, fromTeamID) <= 0:
		return apperror.Conflict("no_sabotages_left", "Your team has used both of its sabotages.")
	default:
		return nil
	}
}

// hasUnexpiredFreeze also counts a freeze that a replica with a faster clock dated after now.
func hasUnexpiredFreeze(crawl *model.Crawl, teamID uuid.UUID, now time.Time) bool {
	return slices.ContainsFunc(crawl.Sabotages, func(sabotage model.Sabotage) bool {
		return sabotage.ToTeamID == teamID && now.Before(GetFreezeEnd(&sabotage))
	})
}

// CheckFreeze refuses a race check-in that the participant tapped at occurredAt during a freeze.
func CheckFreeze(crawl *model.Crawl, participant *model.Participant, occurredAt, now time.Time) error {
	if !IsRacing(participant) {
		return nil
	}
	freeze := FindFreeze(crawl, *participant.TeamID, occurredAt)
	if freeze == nil {
		return nil
	}
	if remaining := GetFreezeEnd(freeze).Sub(now); remaining > 0 {
		return apperror.Conflict("frozen", "Your team is frozen. You can check in again in "+formatMinutes(remaining)+".")
	}
	return apperror.Conflict("frozen", "Your team was frozen when you tapped, so that check-in didn't count.")
}
