package membership

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// Leave takes userID out of an upcoming or live crawl. An organiser's role passes to the earliest-joined member.
func (s *Service) Leave(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.Store.Update(ctx, crawlID, func(change crawlstore.Change) error {
		member, err := rules.RequireMember(change.Crawl, userID)
		if err != nil {
			return err
		}
		if err := rules.RequireState(change.Crawl, rules.JoinableStates...); err != nil {
			return err
		}
		if rules.IsOrganiser(change.Crawl, member) {
			successor := findSuccessor(change.Crawl)
			if successor == nil {
				return apperror.Conflict("last_member", "You're the only one in this crawl. Cancel or end it instead.")
			}
			if err := setOrganiser(change, successor); err != nil {
				return err
			}
		}
		return endParticipation(change, member, model.StatusLeft)
	})
}

// Remove takes a member out of the crawl, after which the join code refuses them, or withdraws an invitation.
func (s *Service) Remove(ctx context.Context, userID, crawlID, targetUserID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.ChangeableStates, func(change crawlstore.Change) error {
		participant := rules.FindParticipant(change.Crawl, targetUserID)
		switch {
		case participant == nil:
			return rules.ErrParticipantNotFound
		case targetUserID == userID:
			return apperror.Conflict("is_organiser", "You can't remove yourself. Leave the crawl instead.")
		case participant.JoinedAt == nil:
			return change.Tx.Delete(participant).Error
		default:
			return endParticipation(change, participant, model.StatusRemoved)
		}
	})
}

// Withdraw takes a racer out of a live race. They stay a member.
func (s *Service) Withdraw(ctx context.Context, userID, crawlID, targetUserID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.LiveStates, func(change crawlstore.Change) error {
		racer, err := rules.RequireTargetMember(change.Crawl, targetUserID)
		if err != nil {
			return err
		}
		if !rules.IsRacing(racer) {
			return apperror.Conflict("not_racing", "That person isn't racing.")
		}
		if err := endParticipation(change, racer, model.StatusWithdrawn); err != nil {
			return err
		}
		return change.Notify([]*model.Participant{racer}, openapi.NotificationKindAnnouncement, &userID,
			"withdrew you from the race in "+change.Crawl.Title+". You're still in the crawl.")
	})
}

// TransferOrganiserRole makes the member targetUserID the organiser.
func (s *Service) TransferOrganiserRole(ctx context.Context, userID, crawlID, targetUserID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.JoinableStates, func(change crawlstore.Change) error {
		successor, err := rules.RequireTargetMember(change.Crawl, targetUserID)
		if err != nil || targetUserID == userID {
			return err
		}
		return setOrganiser(change, successor)
	})
}

func findSuccessor(crawl *model.Crawl) *model.Participant {
	for _, member := range rules.ListMembers(crawl) {
		if member.UserID != nil && !rules.IsOrganiser(crawl, member) {
			return member
		}
	}
	return nil
}

// setOrganiser passes the role on, but not the knowledge of hidden stops.
func setOrganiser(change crawlstore.Change, successor *model.Participant) error {
	change.Crawl.OrganiserID = *successor.UserID
	if err := change.SaveCrawl(); err != nil || !slices.Contains(rules.JoinableStates, change.Crawl.State) {
		return err
	}
	return change.Notify([]*model.Participant{successor}, openapi.NotificationKindAnnouncement, nil,
		"You're now the organiser of "+change.Crawl.Title+".")
}

// endParticipation sets status to left, removed or withdrawn. LeftAt keeps the first such time.
func endParticipation(change crawlstore.Change, participant *model.Participant, status model.ParticipantStatus) error {
	participant.Status = status
	if participant.LeftAt == nil {
		participant.LeftAt = &change.Now
	}
	if err := change.Upsert(participant); err != nil || rules.IsMember(participant) {
		return err
	}
	return change.Tx.Delete(&model.Position{CrawlID: change.Crawl.ID, UserID: *participant.UserID}).Error
}
