// Package membership manages who is in a crawl: joining, invitations, leaving, the organiser role and teams.
package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/crawlview"
	"hopline/internal/friend"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

var (
	errCannotJoin = apperror.Forbidden("cannot_join", "You can't join this crawl.")
	errCrawlFull  = apperror.Conflict("crawl_full", fmt.Sprintf("A crawl can have up to %d people.", rules.MaxParticipantCount))
)

// Service implements the membership operations.
type Service struct {
	Store crawlstore.Store
	Views crawlview.Builder
}

// Join makes userID a member of the crawl behind input.JoinCode and returns the crawl's id. Joining
// again changes nothing. input.TeamID applies before Start, to a user without a team.
func (s *Service) Join(ctx context.Context, userID uuid.UUID, input openapi.JoinInput) (uuid.UUID, error) {
	found, err := s.loadByCode(ctx, input.JoinCode, userCodeLimit, userID.String())
	if err != nil {
		return uuid.Nil, err
	}
	return found.ID, s.Store.Update(ctx, found.ID, func(change crawlstore.Change) error {
		if change.Crawl.JoinCode == nil || *change.Crawl.JoinCode != *found.JoinCode {
			return errUnknownCode
		}
		member, err := admitUser(change, userID)
		if err != nil || input.TeamID == nil || member.TeamID != nil || change.Crawl.State == model.StateLive {
			return err
		}
		return setTeam(change, member, input.TeamID)
	})
}

func checkMayJoin(db *gorm.DB, crawl *model.Crawl, userID uuid.UUID) error {
	isBlocked, err := friend.IsBlocked(db, crawl.OrganiserID, userID)
	if err != nil {
		return fmt.Errorf("look up a block by the organiser of crawl %s: %w", crawl.ID, err)
	}
	participant := rules.FindParticipant(crawl, userID)
	if isBlocked || (participant != nil && participant.Status == model.StatusRemoved) {
		return errCannotJoin
	}
	isCounted := participant != nil && participant.Status == model.StatusInvited
	if !isCounted && countParticipants(crawl) >= rules.MaxParticipantCount {
		return errCrawlFull
	}
	return nil
}

// admitUser makes userID a member. Someone who returns gets their old team back, but nobody joins a
// team that is on its final stop: a former member stays withdrawn, and a new one has no team.
func admitUser(change crawlstore.Change, userID uuid.UUID) (*model.Participant, error) {
	participant := findOrBuildParticipant(change, userID)
	if rules.IsMember(participant) {
		return participant, nil
	}
	if err := checkMayJoin(change.Tx, change.Crawl, userID); err != nil {
		return nil, err
	}
	isTeamClosed := participant.TeamID != nil && rules.IsOnFinalStop(change.Crawl, *participant.TeamID)
	switch {
	case isTeamClosed && participant.LeftAt != nil:
		participant.Status = model.StatusWithdrawn
	case isTeamClosed:
		participant.Status, participant.TeamID = model.StatusJoined, nil
	default:
		participant.Status, participant.LeftAt = model.StatusJoined, nil
	}
	participant.JoinedAt = &change.Now
	return participant, change.Upsert(participant)
}

// findOrBuildParticipant returns the row of userID, or a new one that has no status and is not stored.
func findOrBuildParticipant(change crawlstore.Change, userID uuid.UUID) *model.Participant {
	if participant := rules.FindParticipant(change.Crawl, userID); participant != nil {
		return participant
	}
	return &model.Participant{ID: uuid.New(), CrawlID: change.Crawl.ID, UserID: &userID, CreatedAt: change.Now}
}

// countParticipants counts the members and the open invitations.
func countParticipants(crawl *model.Crawl) int {
	return len(rules.ListMembers(crawl)) + len(rules.ListInvited(crawl))
}
