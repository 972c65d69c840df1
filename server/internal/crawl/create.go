package crawl

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/crawlstore"
	"hopline/internal/idempotency"
	"hopline/internal/joincode"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// Origin describes a crawl that the generator made. It is the zero value for any other.
type Origin struct {
	Vibe        *string
	IsGenerated bool
	// IsSurprise hides the stops and clues of a race from its organiser too.
	IsSurprise bool
	// StartNow also publishes and starts the crawl.
	StartNow bool
}

// Create stores a draft that key.UserID organises.
func (s *Service) Create(ctx context.Context, key idempotency.Key, input openapi.CrawlInput, origin Origin) (openapi.Crawl, error) {
	return s.createOnce(ctx, key, origin.StartNow, func(draft *model.Crawl) error {
		draft.Vibe, draft.Generated, draft.IsSurprise = origin.Vibe, origin.IsGenerated, origin.IsSurprise
		return s.applyInput(ctx, draft, toUpdate(input), draft.CreatedAt)
	})
}

// Rematch copies the plan of a finished crawl into a draft that key.UserID organises.
func (s *Service) Rematch(ctx context.Context, key idempotency.Key, crawlID uuid.UUID) (openapi.Crawl, error) {
	return s.createOnce(ctx, key, false, func(draft *model.Crawl) error {
		source, err := s.Store.Load(ctx, crawlID)
		if err != nil {
			return err
		}
		if _, err := rules.RequireMember(source, key.UserID); err != nil {
			return err
		}
		if err := rules.RequireState(source, model.StateFinished); err != nil {
			return err
		}
		draft.Title, draft.Mode, draft.Vibe, draft.IsSurprise = source.Title, source.Mode, source.Vibe, source.IsSurprise
		for _, stop := range source.Stops {
			stop.ID, stop.CrawlID, stop.PreviousBarID, stop.ReplacedAt = uuid.New(), draft.ID, nil, nil
			draft.Stops = append(draft.Stops, stop)
		}
		for _, team := range source.Teams {
			team.ID, team.CrawlID = uuid.New(), draft.ID
			draft.Teams = append(draft.Teams, team)
		}
		return s.computeRoute(ctx, draft)
	})
}

// createOnce stores the draft that fillPlan completes, unless key has already created one.
func (s *Service) createOnce(ctx context.Context, key idempotency.Key, startNow bool, fillPlan func(*model.Crawl) error) (openapi.Crawl, error) {
	db, now := s.Store.DB.WithContext(ctx), s.Store.Clock.Now()
	crawlID, isReplay, err := idempotency.Find[uuid.UUID](db, key)
	if err != nil {
		return openapi.Crawl{}, err
	}
	if isReplay {
		return s.Get(ctx, key.UserID, crawlID)
	}
	draft := newDraft(key.UserID, now)
	if err := fillPlan(draft); err != nil {
		return openapi.Crawl{}, err
	}
	crawlID, err = idempotency.Run(db, key, now, func(tx *gorm.DB) (uuid.UUID, error) {
		change := crawlstore.Change{Tx: tx, Crawl: draft, Now: now}
		if err := insertDraft(change); err != nil || !startNow {
			return draft.ID, err
		}
		if err := publishDraft(change); err != nil {
			return draft.ID, err
		}
		return draft.ID, startCrawl(change)
	})
	if err != nil {
		return openapi.Crawl{}, err
	}
	return s.Get(ctx, key.UserID, crawlID)
}

func newDraft(organiserID uuid.UUID, now time.Time) *model.Crawl {
	return &model.Crawl{
		ID: uuid.New(), OrganiserID: organiserID, State: model.StateDraft, StartAt: now,
		JoinCode: new(joincode.Generate()), Version: 1, CreatedAt: now, UpdatedAt: now,
	}
}

func insertDraft(change crawlstore.Change) error {
	draft := change.Crawl
	if err := change.Tx.Omit(clause.Associations).Create(draft).Error; err != nil {
		return fmt.Errorf("insert crawl %s: %w", draft.ID, err)
	}
	draft.Participants = []model.Participant{{
		ID: uuid.New(), CrawlID: draft.ID, UserID: &draft.OrganiserID, Status: model.StatusJoined,
		IsRouteAuthor: !draft.IsSurprise, JoinedAt: &change.Now, CreatedAt: change.Now,
	}}
	if err := change.Upsert(draft.Participants); err != nil {
		return err
	}
	return saveStopsAndTeams(change)
}

func toUpdate(input openapi.CrawlInput) openapi.CrawlUpdate {
	return openapi.CrawlUpdate{Title: input.Title, Mode: input.Mode, StartAt: input.StartAt, Stops: &input.Stops, Teams: input.Teams}
}
