// Package photo manages crawl albums and avatar photos.
package photo

import (
	"gorm.io/gorm"

	"hopline/internal/clock"
	"hopline/internal/crawlstore"
	"hopline/internal/media"
	"hopline/internal/model"
	"hopline/internal/objectstore"
	"hopline/internal/openapi"
	"hopline/internal/usersummary"
)

// Service stores, lists and removes photos.
type Service struct {
	DB          *gorm.DB
	Clock       clock.Clock
	Crawls      crawlstore.Store
	ObjectStore objectstore.Store
	Signer      media.Signer
	Users       usersummary.Builder
}

// PreloadDetails is a scope on photos that loads the associations which Build reads.
func PreloadDetails(db *gorm.DB) *gorm.DB {
	return db.
		Preload("User", func(db *gorm.DB) *gorm.DB { return db.Select(usersummary.Columns) }).
		Preload("Bar", func(db *gorm.DB) *gorm.DB { return db.Select("id", "name") })
}

// Build converts a photo that was loaded with PreloadDetails, and signs its URLs.
func (s *Service) Build(photo model.Photo) openapi.Photo {
	result := openapi.Photo{
		ID:           photo.ID,
		CrawlID:      photo.CrawlID,
		User:         usersummary.NewDeleted(photo.ID),
		StorageKey:   photo.StorageKey,
		URL:          s.Signer.SignURL(photo.StorageKey),
		ThumbnailURL: s.Signer.SignURL(photo.ThumbnailKey),
		Width:        photo.Width,
		Height:       photo.Height,
		Caption:      photo.Caption,
		IsHidden:     photo.IsHidden,
		CreatedAt:    photo.CreatedAt,
	}
	// User is nil when the account was deleted between the query and its preload.
	if photo.User != nil {
		result.User = s.Users.Build(*photo.User)
	}
	if photo.Bar != nil {
		result.StopName = &photo.Bar.Name
	}
	return result
}
