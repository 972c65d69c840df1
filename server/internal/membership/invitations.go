package membership

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/friend"
	"hopline/internal/model"
	"hopline/internal/rules"
)

// Invite invites friends of the organiser. On a draft, the notifications wait for Publish.
func (s *Service) Invite(ctx context.Context, userID, crawlID uuid.UUID, inviteeIDs []uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.ChangeableStates, func(change crawlstore.Change) error {
		invitees, err := listNewInvitees(change, inviteeIDs)
		if err != nil || len(invitees) == 0 {
			return err
		}
		if countParticipants(change.Crawl)+len(invitees) > rules.MaxParticipantCount {
			return errCrawlFull
		}
		for _, invitee := range invitees {
			invitee.Status = model.StatusInvited
		}
		if err := change.Upsert(invitees); err != nil || change.Crawl.State == model.StateDraft {
			return err
		}
		return change.NotifyInvited(invitees)
	})
}

// Accept turns the user's invitation into membership.
func (s *Service) Accept(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.Store.Update(ctx, crawlID, func(change crawlstore.Change) error {
		if _, err := rules.RequireViewer(change.Crawl, userID); err != nil {
			return err
		}
		_, err := admitUser(change, userID)
		return err
	})
}

// Decline refuses the user's invitation. They can still join with the code.
func (s *Service) Decline(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.Store.Update(ctx, crawlID, func(change crawlstore.Change) error {
		participant, err := rules.RequireViewer(change.Crawl, userID)
		if err != nil {
			return err
		}
		if participant.Status != model.StatusInvited {
			return apperror.Conflict("already_joined", "You've already joined this crawl. You can leave it instead.")
		}
		participant.Status = model.StatusDeclined
		return change.Upsert(participant)
	})
}

// listNewInvitees returns one row for each of userIDs that is neither a member nor invited.
func listNewInvitees(change crawlstore.Change, userIDs []uuid.UUID) ([]*model.Participant, error) {
	var friendIDs []uuid.UUID
	err := change.Tx.Model(&model.User{}).
		Where("id IN ? AND id IN (?)", userIDs, friend.SelectFriendIDs(change.Crawl.OrganiserID)).Pluck("id", &friendIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list the invited friends: %w", err)
	}
	var invitees []*model.Participant
	for index, userID := range userIDs {
		participant := findOrBuildParticipant(change, userID)
		if rules.IsMember(participant) || participant.Status == model.StatusInvited || slices.Contains(userIDs[:index], userID) {
			continue
		}
		if !slices.Contains(friendIDs, userID) {
			return nil, apperror.Forbidden("not_friend", "You can only invite friends. Share the join code with anyone else.")
		}
		invitees = append(invitees, participant)
	}
	return invitees, nil
}
