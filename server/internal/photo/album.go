package photo

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/friend"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/pagination"
	"hopline/internal/rules"
	"hopline/internal/visibility"
)

var errPhotoNotFound = apperror.NotFound("photo_not_found", "That photo is no longer here.")

// List returns one page of the crawl's album as userID may see it.
func (s *Service) List(ctx context.Context, userID, crawlID uuid.UUID, page pagination.Page) (openapi.PhotoList, error) {
	crawl, err := s.Crawls.Load(ctx, crawlID)
	if err != nil {
		return openapi.PhotoList{}, err
	}
	if _, err := rules.RequireMember(crawl, userID); err != nil {
		return openapi.PhotoList{}, err
	}
	db := s.DB.WithContext(ctx)
	filter, err := visibility.LoadFilter(db, userID, s.Clock.Now())
	if err != nil {
		return openapi.PhotoList{}, err
	}
	album := db.Model(&model.Photo{}).
		Where("crawl_id = ?", crawlID).
		Where("user_id = ? OR (NOT is_hidden AND user_id NOT IN (?) AND ?)",
			userID, friend.SelectBlockedIDs(userID), filter.MatchPhotos("photos")).
		Session(&gorm.Session{})

	var totalCount int64
	if err := album.Count(&totalCount).Error; err != nil {
		return openapi.PhotoList{}, err
	}
	var photos []model.Photo
	if err := album.Scopes(page.Scope("created_at", "id"), PreloadDetails).Find(&photos).Error; err != nil {
		return openapi.PhotoList{}, err
	}
	photos, nextCursor := pagination.Cut(page, photos, func(photo model.Photo) (time.Time, uuid.UUID) {
		return photo.CreatedAt, photo.ID
	})
	items := make([]openapi.Photo, len(photos))
	for index, photo := range photos {
		items[index] = s.Build(photo)
	}
	return openapi.PhotoList{Items: items, TotalCount: int(totalCount), NextCursor: nextCursor}, nil
}

// Delete removes a photo that userID uploaded.
func (s *Service) Delete(ctx context.Context, userID, photoID uuid.UUID) error {
	deletion := s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", photoID, userID).Delete(&model.Photo{})
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return errPhotoNotFound
	}
	return deletion.Error
}

// Hide hides a photo from everyone but its uploader. userID must organise the photo's crawl.
func (s *Service) Hide(ctx context.Context, userID, photoID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	photo, err := loadPhoto(db, photoID)
	if err != nil {
		return err
	}
	crawl, err := s.Crawls.Load(ctx, photo.CrawlID)
	if err != nil {
		return err
	}
	if _, err := rules.RequireOrganiser(crawl, userID); err != nil {
		return err
	}
	return db.Model(&model.Photo{}).Where("id = ?", photoID).Update("is_hidden", true).Error
}

func loadPhoto(db *gorm.DB, photoID uuid.UUID) (model.Photo, error) {
	var photo model.Photo
	err := db.Scopes(PreloadDetails).Take(&photo, "id = ?", photoID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return photo, errPhotoNotFound
	}
	return photo, err
}
