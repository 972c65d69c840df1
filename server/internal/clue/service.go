package clue

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/bar"
	"hopline/internal/clock"
	"hopline/internal/openapi"
)

// Service implements POST /clue-drafts.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Draft returns a clue and a challenge for each of barIDs, which are in route order.
func (s *Service) Draft(ctx context.Context, viewerID uuid.UUID, barIDs []string) (openapi.ClueDraftList, error) {
	db := s.DB.WithContext(ctx)
	stops, err := bar.LoadByIDs(db, viewerID, barIDs, s.Clock.Now())
	if err != nil {
		return openapi.ClueDraftList{}, err
	}
	clues, err := DraftClues(db, stops)
	if err != nil {
		return openapi.ClueDraftList{}, err
	}
	items := make([]openapi.ClueDraft, len(stops))
	for index, challenge := range DealChallenges(len(stops)) {
		items[index] = openapi.ClueDraft{BarID: barIDs[index], Clue: clues[index], ChallengeText: challenge}
	}
	return openapi.ClueDraftList{Items: items}, nil
}
