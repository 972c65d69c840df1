package membership

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// AssignTeams sets the team of each listed member or invited user. After Start it only gives a
// team to someone who has none.
func (s *Service) AssignTeams(ctx context.Context, userID, crawlID uuid.UUID, assignments []openapi.TeamAssignment) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.ChangeableStates, func(change crawlstore.Change) error {
		if err := rules.RequireMode(change.Crawl, model.ModeRace); err != nil {
			return err
		}
		for _, assignment := range assignments {
			participant := rules.FindParticipant(change.Crawl, assignment.UserID)
			if participant == nil || (!rules.IsMember(participant) && participant.Status != model.StatusInvited) {
				return rules.ErrParticipantNotFound
			}
			if err := setTeam(change, participant, assignment.TeamID); err != nil {
				return err
			}
		}
		return nil
	})
}

// BalanceTeams spreads the members and then the invited users over the teams at random. A route
// author who has not chosen to race stays without a team.
func (s *Service) BalanceTeams(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.UnstartedStates, func(change crawlstore.Change) error {
		teams := change.Crawl.Teams
		if len(teams) == 0 {
			return apperror.Conflict("too_few_teams", "Add the teams first.")
		}
		members := slices.DeleteFunc(rules.ListMembers(change.Crawl), func(member *model.Participant) bool {
			return member.IsRouteAuthor && member.TeamID == nil
		})
		participants := slices.Concat(shuffleParticipants(members), shuffleParticipants(rules.ListInvited(change.Crawl)))
		if len(participants) == 0 {
			return nil
		}
		for index, participant := range participants {
			participant.TeamID = &teams[index%len(teams)].ID
		}
		return change.Upsert(participants)
	})
}

func shuffleParticipants(participants []*model.Participant) []*model.Participant {
	rand.Shuffle(len(participants), func(i, j int) { participants[i], participants[j] = participants[j], participants[i] })
	return participants
}

// setTeam moves the participant to teamID, or out of any team when it is nil.
func setTeam(change crawlstore.Change, participant *model.Participant, teamID *uuid.UUID) error {
	if (teamID == nil && participant.TeamID == nil) || (teamID != nil && rules.IsOnTeam(participant, *teamID)) {
		return nil
	}
	if change.Crawl.State == model.StateLive && participant.TeamID != nil {
		return apperror.Conflict("teams_fixed", "Teams are fixed once the race has started.")
	}
	participant.TeamID = teamID
	if teamID == nil {
		return change.Upsert(participant)
	}
	team, err := rules.RequireTeam(change.Crawl, *teamID)
	if err != nil {
		return err
	}
	if rules.IsOnFinalStop(change.Crawl, team.ID) {
		return apperror.Conflict("team_on_final_stop", team.Name+" is on its final stop, so nobody can join it now.")
	}
	// Visits made without a team must not advance the new one.
	if err := change.Tx.Where("participant_id = ?", participant.ID).Delete(&model.StopVisit{}).Error; err != nil {
		return fmt.Errorf("delete the visits of participant %s: %w", participant.ID, err)
	}
	if err := change.Upsert(participant); err != nil || !participant.IsRouteAuthor {
		return err
	}
	return change.NotifyMembers(openapi.NotificationKindAnnouncement, participant.UserID,
		fmt.Sprintf("wrote the route of %s and has joined %s.", change.Crawl.Title, team.Name))
}
