package crawl

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/bar"
	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
	"hopline/internal/textnorm"
)

// stopEdit returns the crawl's stops after one change, without modifying the crawl. It runs twice:
// before routing, and again under the lock to check its rules against the latest progress.
type stopEdit func(crawl *model.Crawl, visibility rules.Visibility) ([]model.Stop, error)

// AddStop appends a stop to a live crawl.
func (s *Service) AddStop(ctx context.Context, userID, crawlID uuid.UUID, input openapi.StopInput) error {
	targetBar, err := bar.LoadByID(s.Store.DB.WithContext(ctx), userID, input.BarID, s.Store.Clock.Now())
	if err != nil {
		return err
	}
	return s.changePlan(ctx, userID, crawlID, rules.LiveStates, "added a stop to", func(crawl *model.Crawl, visibility rules.Visibility) ([]model.Stop, error) {
		if visibility.HasHiddenStops() {
			return nil, errHiddenRoute
		}
		if len(crawl.Stops) >= rules.MaxStopCount {
			return nil, apperror.Conflict("too_many_stops", fmt.Sprintf("A crawl can have up to %d stops.", rules.MaxStopCount))
		}
		stops := append(slices.Clone(crawl.Stops), buildStop(crawl, input, &targetBar))
		return stops, cmp.Or(requireNoWinner(crawl), requireNewBar(crawl.Stops, &targetBar))
	})
}

// DropStop removes a stop from a live crawl, with its scores. Check-ins and points stay.
func (s *Service) DropStop(ctx context.Context, userID, crawlID, stopID uuid.UUID) error {
	return s.changePlan(ctx, userID, crawlID, rules.LiveStates, "dropped a stop from", func(crawl *model.Crawl, _ rules.Visibility) ([]model.Stop, error) {
		stop, err := rules.RequireStop(crawl, stopID)
		if err != nil {
			return nil, err
		}
		stops := slices.Delete(slices.Clone(crawl.Stops), stop.Position, stop.Position+1)
		if stop.Position == len(stops) {
			err = requireNoWinner(crawl)
		}
		return stops, cmp.Or(err, rules.RequireMinStopCount(len(stops)))
	})
}

// ReplaceStopBar moves a stop to another bar. Its visits, scores and challenges stay.
func (s *Service) ReplaceStopBar(ctx context.Context, userID, crawlID, stopID uuid.UUID, input openapi.StopBarInput) error {
	targetBar, err := bar.LoadByID(s.Store.DB.WithContext(ctx), userID, input.BarID, s.Store.Clock.Now())
	if err != nil {
		return err
	}
	return s.changePlan(ctx, userID, crawlID, rules.ChangeableStates, "swapped a stop in", func(crawl *model.Crawl, visibility rules.Visibility) ([]model.Stop, error) {
		stop, err := rules.RequireStop(crawl, stopID)
		if err != nil {
			return nil, err
		}
		// This covers a visible stop too: duplicate_stop would tell which bars the hidden ones are.
		if visibility.HasHiddenStops() {
			return nil, errHiddenRoute
		}
		stops := slices.Clone(crawl.Stops)
		replaced := &stops[stop.Position]
		if crawl.State == model.StateLive {
			replaced.PreviousBarID, replaced.ReplacedAt = &stop.BarID, new(s.Store.Clock.Now())
		}
		replaced.BarID, replaced.Bar, replaced.Clue = targetBar.ID, &targetBar, textnorm.CleanLines(getOrDefault(input.Clue, ""))
		return stops, requireNewBar(crawl.Stops, &targetBar)
	})
}

// ReorderStops puts the stops of a live crawl in the order of stopIDs. Reached stops cannot move.
func (s *Service) ReorderStops(ctx context.Context, userID, crawlID uuid.UUID, stopIDs []uuid.UUID) error {
	return s.changePlan(ctx, userID, crawlID, rules.LiveStates, "reordered the stops of", func(crawl *model.Crawl, visibility rules.Visibility) ([]model.Stop, error) {
		if visibility.HasHiddenStops() {
			return nil, errHiddenRoute
		}
		reachedCount := len(rules.GetLeadingProgress(crawl))
		var stops []model.Stop
		for position, stopID := range stopIDs {
			stop, err := rules.RequireStop(crawl, stopID)
			if err != nil {
				return nil, err
			}
			if position < reachedCount && stop.Position != position {
				return nil, apperror.Conflict("stop_reached", "A stop that has been reached can't be moved.")
			}
			if !slices.Contains(stopIDs[:position], stopID) {
				stops = append(stops, *stop)
			}
		}
		if len(stops) != len(crawl.Stops) || len(stops) != len(stopIDs) {
			return nil, apperror.Invalid("invalid_order", "The new order must list every stop once.")
		}
		return stops, nil
	})
}

// changePlan applies edit, routes the result and tells the members. action names no bar, since a stop can be hidden.
func (s *Service) changePlan(ctx context.Context, userID, crawlID uuid.UUID, allowedStates []model.CrawlState, action string, edit stopEdit) error {
	edited, organiser, err := s.loadAsOrganiser(ctx, userID, crawlID, allowedStates)
	if err != nil {
		return err
	}
	previousStops := edited.Stops
	if edited.Stops, err = edit(edited, rules.GetVisibility(edited, organiser)); err != nil {
		return err
	}
	if err := s.refreshClues(ctx, edited); err != nil {
		return err
	}
	if err := s.draftMissingClues(ctx, edited, previousStops); err != nil {
		return err
	}
	if err := s.computeRoute(ctx, edited); err != nil {
		return err
	}
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, allowedStates, func(change crawlstore.Change) error {
		if _, err := edit(change.Crawl, rules.GetVisibility(change.Crawl, organiser)); err != nil {
			return err
		}
		if err := savePlan(change, edited); err != nil {
			return err
		}
		if err := hideReplacedStops(change, previousStops); err != nil {
			return err
		}
		return change.NotifyMembers(openapi.NotificationKindPlanChanged, &userID, action+" "+edited.Title+".")
	})
}

// hideReplacedStops deletes the unlocks of the stops whose bar has changed.
func hideReplacedStops(change crawlstore.Change, previousStops []model.Stop) error {
	for _, stop := range change.Crawl.Stops {
		if rules.FindStopByBar(previousStops, stop.BarID) == nil {
			if err := change.Tx.Where("stop_id = ?", stop.ID).Delete(&model.StopUnlock{}).Error; err != nil {
				return fmt.Errorf("delete the unlocks of stop %s: %w", stop.ID, err)
			}
		}
	}
	return nil
}

func requireNoWinner(crawl *model.Crawl) error {
	if crawl.WinnerTeamID != nil {
		return apperror.Conflict("race_won", "A team has already finished, so the final stop can't change.")
	}
	return nil
}
