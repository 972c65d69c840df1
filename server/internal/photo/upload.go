package photo

import (
	"context"
	"errors"
	"image"
	"mime/multipart"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"hopline/internal/idempotency"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/ratelimit"
	"hopline/internal/rules"
)

const maxConcurrentUploads = 48

// uploadSlots bounds the request bodies that the process holds in memory.
var uploadSlots = semaphore.NewWeighted(maxConcurrentUploads)

var uploadLimit = ratelimit.Limit{
	Name: "photo-upload", MaxCount: 300, Window: time.Hour,
	Message: "That's a lot of photos in one hour. Try again later.",
}

// Upload adds the photo in body to the album of a live or finished crawl.
func (s *Service) Upload(ctx context.Context, userID, crawlID uuid.UUID, idempotencyKey *string, body *multipart.Reader) (openapi.Photo, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	key := idempotency.Key{UserID: userID, Operation: "uploadPhoto", Value: idempotencyKey}
	if !uploadSlots.TryAcquire(1) {
		return openapi.Photo{}, errStoreUnavailable
	}
	defer uploadSlots.Release(1)
	// The body is read before any reply, because a phone sees an early reply as a broken connection.
	form, err := readForm(body)
	if err != nil {
		return openapi.Photo{}, err
	}
	if firstReply, isReplay, err := idempotency.Find[openapi.Photo](db, key); isReplay || err != nil {
		return firstReply, err
	}
	if err := uploadLimit.Consume(db, userID.String(), now); err != nil {
		return openapi.Photo{}, err
	}

	photo, err := s.buildPhotoRow(ctx, userID, crawlID, form, now)
	if err != nil {
		return openapi.Photo{}, err
	}
	var fullSize, thumbnail []byte
	err = useImage(ctx, form.file, func(picture image.Image) error {
		picture = limitSize(picture)
		photo.Width, photo.Height = picture.Bounds().Dx(), picture.Bounds().Dy()
		var fullSizeErr, thumbnailErr error
		fullSize, fullSizeErr = encodeJPEG(picture)
		thumbnail, thumbnailErr = encodeJPEG(cropThumbnail(picture))
		return errors.Join(fullSizeErr, thumbnailErr)
	})
	if err != nil {
		return openapi.Photo{}, err
	}
	objects, err := s.storeObjects(ctx, map[string][]byte{photo.StorageKey: fullSize, photo.ThumbnailKey: thumbnail}, now)
	if err != nil {
		return openapi.Photo{}, err
	}

	return idempotency.Run(db, key, now, func(tx *gorm.DB) (openapi.Photo, error) {
		if err := insertPhoto(tx, photo); err != nil {
			return openapi.Photo{}, err
		}
		storedPhoto, err := loadPhoto(tx, photo.ID)
		if err != nil {
			return openapi.Photo{}, err
		}
		return s.Build(storedPhoto), objects.cancelDeletion(tx)
	})
}

// insertPhoto stores photo, without its stop if that was dropped while the file was processed.
func insertPhoto(tx *gorm.DB, photo model.Photo) error {
	stop := tx.Exec("SELECT FROM stops WHERE id = ? FOR KEY SHARE", photo.StopID)
	if stop.Error != nil {
		return stop.Error
	}
	if stop.RowsAffected == 0 {
		photo.StopID = nil
	}
	return tx.Create(&photo).Error
}

// buildPhotoRow checks that userID may add to the album, and finds the stop at which the photo was added.
func (s *Service) buildPhotoRow(ctx context.Context, userID, crawlID uuid.UUID, form uploadForm, now time.Time) (model.Photo, error) {
	crawl, err := s.Crawls.Load(ctx, crawlID)
	if err != nil {
		return model.Photo{}, err
	}
	participant, err := rules.RequireMember(crawl, userID)
	if err != nil {
		return model.Photo{}, err
	}
	if err := rules.RequireState(crawl, model.StateLive, model.StateFinished); err != nil {
		return model.Photo{}, err
	}

	photoID := uuid.Must(uuid.NewV7())
	photo := model.Photo{
		ID: photoID, CrawlID: crawlID, UserID: userID, Caption: form.caption, CreatedAt: now,
		StorageKey:   "photos/" + photoID.String() + ".jpg",
		ThumbnailKey: "thumbnails/" + photoID.String() + ".jpg",
	}
	addedAt := now
	if form.occurredAt != nil && form.occurredAt.Before(now) {
		addedAt = *form.occurredAt
	}
	// A photo added after the finish may be from any stop.
	if crawl.FinishedAt == nil || addedAt.Before(*crawl.FinishedAt) {
		if stop := rules.FindStopAt(crawl, participant, addedAt); stop != nil {
			photo.StopID, photo.BarID = &stop.ID, &stop.BarID
		}
	}
	if stop := rules.FindKnownCurrentStop(crawl, participant); stop != nil {
		photo.StopID = &stop.ID
	}
	return photo, nil
}
