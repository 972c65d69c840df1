// Package membership manages who is in a crawl: joining, invitations, leaving, the organiser role and teams.
package membership

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/crawlview"
	"hopline/internal/friend"
	"hopline/internal/joincode"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/ratelimit"
	"hopline/internal/rules"
)

const tooManyCodesMessage = "That's a lot of codes. Wait a few minutes and try again."

var (
	userCodeLimit = ratelimit.Limit{Name: "join_code_user", MaxCount: 20, Window: 10 * time.Minute, Message: tooManyCodesMessage}
	// A whole group can open its link through one bar's Wi-Fi, so an address gets a higher limit.
	addressCodeLimit = ratelimit.Limit{Name: "join_code_address", MaxCount: 200, Window: 10 * time.Minute, Message: tooManyCodesMessage}

	errUnknownCode = apperror.NotFound("invalid_join_code", "That code doesn't work. Check it, or ask the organiser for a new one.")
	errCannotJoin  = apperror.Forbidden("cannot_join", "You can't join this crawl.")
	errCrawlFull   = apperror.Conflict("crawl_full", fmt.Sprintf("A crawl can have up to %d people.", rules.MaxParticipantCount))
)

// Service implements the membership operations.
type Service struct {
	Store crawlstore.Store
	Views crawlview.Builder
}

// Preview returns what joinCode leads to for userID, without any stop.
func (s *Service) Preview(ctx context.Context, userID uuid.UUID, joinCode string) (openapi.JoinPreview, error) {
	crawl, err := s.loadByCode(ctx, joinCode, userCodeLimit, userID.String())
	if err != nil {
		return openapi.JoinPreview{}, err
	}
	preview := s.buildPreview(crawl)
	if participant := rules.FindParticipant(crawl, userID); participant != nil && rules.IsMember(participant) {
		preview.JoinedCrawlID = &crawl.ID
		return preview, nil
	}
	return preview, checkMayJoin(s.Store.DB.WithContext(ctx), crawl, userID)
}

// PreviewAnonymously is Preview for the invitation page, rate-limited by clientAddress.
func (s *Service) PreviewAnonymously(ctx context.Context, joinCode, clientAddress string) (openapi.JoinPreview, error) {
	crawl, err := s.loadByCode(ctx, joinCode, addressCodeLimit, clientAddress)
	if err != nil {
		return openapi.JoinPreview{}, err
	}
	return s.buildPreview(crawl), nil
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
		member, err := admit(change, userID)
		if err != nil || input.TeamID == nil || member.TeamID != nil || change.Crawl.State == model.StateLive {
			return err
		}
		return setTeam(change, member, input.TeamID)
	})
}

// RenewJoinCode replaces the join code with a new one.
func (s *Service) RenewJoinCode(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.setJoinCode(ctx, userID, crawlID, new(joincode.Generate()))
}

// RevokeJoinCode leaves the crawl without a join code.
func (s *Service) RevokeJoinCode(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.setJoinCode(ctx, userID, crawlID, nil)
}

func (s *Service) setJoinCode(ctx context.Context, userID, crawlID uuid.UUID, joinCode *string) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.ChangeableStates, func(change crawlstore.Change) error {
		change.Crawl.JoinCode = joinCode
		return change.SaveCrawl()
	})
}

func (s *Service) loadByCode(ctx context.Context, joinCode string, limit ratelimit.Limit, subject string) (*model.Crawl, error) {
	db := s.Store.DB.WithContext(ctx)
	if err := limit.Consume(db, subject, s.Store.Clock.Now()); err != nil {
		return nil, err
	}
	joinCode = joincode.Normalize(joinCode)
	var crawlIDs []uuid.UUID
	if err := db.Model(&model.Crawl{}).Where("join_code = ?", joinCode).Pluck("id", &crawlIDs).Error; err != nil {
		return nil, fmt.Errorf("look up a join code: %w", err)
	}
	if len(crawlIDs) == 0 {
		return nil, errUnknownCode
	}
	crawl, err := s.Store.Load(ctx, crawlIDs[0])
	if err != nil {
		return nil, err
	}
	if !slices.Contains(rules.JoinableStates, crawl.State) || crawl.JoinCode == nil || *crawl.JoinCode != joinCode {
		return nil, errUnknownCode
	}
	return crawl, nil
}

func (s *Service) buildPreview(crawl *model.Crawl) openapi.JoinPreview {
	preview := openapi.JoinPreview{
		Title:            crawl.Title,
		Mode:             openapi.CrawlMode(crawl.Mode),
		State:            openapi.CrawlState(crawl.State),
		StartAt:          crawl.StartAt,
		Organiser:        s.Views.BuildUser(rules.FindParticipant(crawl, crawl.OrganiserID)),
		StopCount:        len(crawl.Stops),
		ParticipantCount: len(rules.ListMembers(crawl)),
		Teams:            []openapi.Team{},
	}
	if crawl.State == model.StateUpcoming {
		preview.Teams = crawlview.BuildTeams(crawl.Teams)
	}
	return preview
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

// admit makes userID a member. Someone who returns gets their old team back, but nobody joins a
// team that is on its final stop: a former member stays withdrawn, and a new one has no team.
func admit(change crawlstore.Change, userID uuid.UUID) (*model.Participant, error) {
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
