package crawl

import (
	"context"
	"fmt"

	"hopline/internal/clue"
	"hopline/internal/model"
	"hopline/internal/rules"
)

// refreshClues drafts a clue for each new bar of a race that came without one. A drafted clue gives
// the way from the previous stop, so it is drafted again too; a clue that someone wrote stays.
func (s *Service) refreshClues(ctx context.Context, crawl *model.Crawl, previousStops []model.Stop) error {
	if crawl.Mode != model.ModeRace {
		return nil
	}
	previousDrafts, err := s.draftClues(ctx, previousStops)
	if err != nil {
		return err
	}
	drafts, err := s.draftClues(ctx, crawl.Stops)
	if err != nil {
		return err
	}
	for position := range crawl.Stops {
		stop := &crawl.Stops[position]
		previous := rules.FindStopByBar(previousStops, stop.BarID)
		if (previous == nil && stop.Clue == "") || (previous != nil && stop.Clue == previousDrafts[previous.Position]) {
			stop.Clue = drafts[position]
		}
	}
	return nil
}

func (s *Service) draftClues(ctx context.Context, stops []model.Stop) ([]string, error) {
	bars := make([]model.Bar, len(stops))
	for position, stop := range stops {
		bars[position] = *stop.Bar
	}
	clues, err := clue.DraftClues(s.Store.DB.WithContext(ctx), bars)
	if err != nil {
		return nil, fmt.Errorf("draft clues: %w", err)
	}
	return clues, nil
}
