package crawl

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// Update edits a draft or an upcoming crawl whose version is still input.Version.
func (s *Service) Update(ctx context.Context, userID, crawlID uuid.UUID, input openapi.CrawlUpdate) error {
	edited, organiser, err := s.loadAsOrganiser(ctx, userID, crawlID, rules.UnstartedStates)
	if err != nil {
		return err
	}
	if edited.Version != input.Version {
		return errStaleEdit
	}
	seesRoute := !rules.GetVisibility(edited, organiser).HasHiddenStops()
	if !seesRoute && (input.Stops != nil || model.CrawlMode(input.Mode) != model.ModeRace) {
		return errHiddenRoute
	}
	if err := s.applyInput(ctx, edited, input, s.Store.Clock.Now()); err != nil {
		return err
	}
	if edited.State == model.StateUpcoming {
		if err := rules.RequireMinStopCount(len(edited.Stops)); err != nil {
			return err
		}
	}
	return s.saveEdit(ctx, userID, edited, seesRoute)
}

// ReplaceGeneratedPlan gives a generated draft another generated plan. Its invitations stay.
func (s *Service) ReplaceGeneratedPlan(
	ctx context.Context, userID, crawlID uuid.UUID, input openapi.CrawlInput, origin Origin,
) (openapi.Crawl, error) {
	edited, _, err := s.loadAsOrganiser(ctx, userID, crawlID, rules.DraftStates)
	if err != nil {
		return openapi.Crawl{}, err
	}
	if !edited.Generated {
		return openapi.Crawl{}, apperror.Conflict("not_generated", "Only a generated draft can get another plan.")
	}
	// Without its stored stops every stop gets a new id, so that no id links a hidden stop to a known bar.
	edited.Vibe, edited.IsSurprise, edited.Stops = origin.Vibe, origin.IsSurprise, nil
	if err := s.applyInput(ctx, edited, toUpdate(input), s.Store.Clock.Now()); err != nil {
		return openapi.Crawl{}, err
	}
	if err := s.saveEdit(ctx, userID, edited, !origin.IsSurprise); err != nil {
		return openapi.Crawl{}, err
	}
	return s.Get(ctx, userID, crawlID)
}

// Delete removes a draft or a cancelled crawl.
func (s *Service) Delete(ctx context.Context, userID, crawlID uuid.UUID) error {
	deletableStates := []model.CrawlState{model.StateDraft, model.StateCancelled}
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, deletableStates, crawlstore.Change.DeleteCrawl)
}

func (s *Service) loadAsOrganiser(
	ctx context.Context, userID, crawlID uuid.UUID, allowedStates []model.CrawlState,
) (*model.Crawl, *model.Participant, error) {
	crawl, err := s.Store.Load(ctx, crawlID)
	if err != nil {
		return nil, nil, err
	}
	organiser, err := rules.RequireOrganiserIn(crawl, userID, allowedStates)
	return crawl, organiser, err
}

func (s *Service) saveEdit(ctx context.Context, userID uuid.UUID, edited *model.Crawl, isRouteAuthor bool) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, edited.ID, rules.UnstartedStates, func(change crawlstore.Change) error {
		organiser := rules.FindParticipant(change.Crawl, userID)
		organiser.IsRouteAuthor = isRouteAuthor
		if err := change.Upsert(organiser); err != nil {
			return err
		}
		if err := savePlan(change, edited); err != nil {
			return err
		}
		return change.NotifyMembers(openapi.NotificationKindPlanChanged, &userID, fmt.Sprintf("changed the plan for %s.", edited.Title))
	})
}
