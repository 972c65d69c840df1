package crawl

import (
	"context"
	"fmt"

	"hopline/internal/clue"
	"hopline/internal/model"
	"hopline/internal/rules"
)

// refreshClues brings the drafted directions in a race's clues in line with the order of its stops.
func (s *Service) refreshClues(ctx context.Context, crawl *model.Crawl) (err error) {
	if crawl.Mode != model.ModeRace {
		return nil
	}
	for position := range crawl.Stops {
		stop := &crawl.Stops[position]
		stop.Clue, err = clue.RefreshClue(s.Store.DB.WithContext(ctx), stop.Clue, *stop.Bar, findPreviousBar(crawl, position))
		if err != nil {
			return fmt.Errorf("refresh the clue of stop %s: %w", stop.ID, err)
		}
	}
	return nil
}

// draftMissingClues drafts a clue for each stop of a race that has none and whose bar is not in previousStops.
func (s *Service) draftMissingClues(ctx context.Context, crawl *model.Crawl, previousStops []model.Stop) (err error) {
	if crawl.Mode != model.ModeRace {
		return nil
	}
	for position := range crawl.Stops {
		stop := &crawl.Stops[position]
		if stop.Clue != "" || rules.FindStopByBar(previousStops, stop.BarID) != nil {
			continue
		}
		if stop.Clue, err = clue.DraftClue(s.Store.DB.WithContext(ctx), *stop.Bar, findPreviousBar(crawl, position)); err != nil {
			return fmt.Errorf("draft a clue for stop %s: %w", stop.ID, err)
		}
	}
	return nil
}

func findPreviousBar(crawl *model.Crawl, position int) *model.Bar {
	if position == 0 {
		return nil
	}
	return crawl.Stops[position-1].Bar
}
