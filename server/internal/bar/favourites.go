package bar

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/model"
	"hopline/internal/openapi"
)

// ListFavourites returns the favourites of userID, most recently saved first.
func (s *Service) ListFavourites(ctx context.Context, userID uuid.UUID) (openapi.BarList, error) {
	listings, err := LoadListings(s.DB.WithContext(ctx).
		Joins("JOIN favourites ON favourites.bar_id = bars.id AND favourites.user_id = ?", userID).
		Order("favourites.created_at DESC, bars.id"))
	if err != nil {
		return openapi.BarList{}, err
	}
	now := s.Clock.Now()
	items := make([]openapi.Bar, len(listings))
	for index, listing := range listings {
		items[index] = listing.ToAPI(now)
	}
	return openapi.BarList{Items: items}, nil
}

// AddFavourite saves a bar. Saving it again changes nothing.
func (s *Service) AddFavourite(ctx context.Context, userID uuid.UUID, barID string) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if _, err := LoadByID(db, userID, barID, now); err != nil {
		return err
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&model.Favourite{UserID: userID, BarID: barID, CreatedAt: now}).Error
}

// RemoveFavourite removes a bar from the favourites, if it is one.
func (s *Service) RemoveFavourite(ctx context.Context, userID uuid.UUID, barID string) error {
	return s.DB.WithContext(ctx).Where("user_id = ? AND bar_id = ?", userID, barID).Delete(&model.Favourite{}).Error
}

func isFavourite(db *gorm.DB, userID uuid.UUID, barID string) (bool, error) {
	var rowCount int64
	err := db.Model(&model.Favourite{}).Where("user_id = ? AND bar_id = ?", userID, barID).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("load favourite: %w", err)
	}
	return rowCount > 0, nil
}
