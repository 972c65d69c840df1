package membership

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/crawlview"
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
)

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

// loadByCode returns the joinable crawl of joinCode. Only a wrong code stays counted against limit.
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
	return crawl, limit.Refund(db, subject)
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
