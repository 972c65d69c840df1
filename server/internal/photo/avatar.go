package photo

import (
	"context"
	"image"
	"mime/multipart"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/model"
)

// UploadAvatar replaces the avatar of userID with a square crop of the photo in body.
func (s *Service) UploadAvatar(ctx context.Context, userID uuid.UUID, body *multipart.Reader) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if !uploadSlots.TryAcquire(1) {
		return errStoreUnavailable
	}
	defer uploadSlots.Release(1)
	form, err := readForm(body)
	if err != nil {
		return err
	}
	if err := uploadLimit.Consume(db, userID.String(), now); err != nil {
		return err
	}

	var avatar []byte
	err = useImage(ctx, form.file, func(picture image.Image) (err error) {
		avatar, err = encodeJPEG(cropThumbnail(picture))
		return err
	})
	if err != nil {
		return err
	}
	key := "avatars/" + uuid.NewString() + ".jpg"
	objects, err := s.storeObjects(ctx, map[string][]byte{key: avatar}, now)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		update := tx.Model(&model.User{ID: userID}).Update("avatar_key", key)
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		return objects.cancelDeletion(tx)
	})
}

// DeleteAvatar removes the avatar photo of userID.
func (s *Service) DeleteAvatar(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Model(&model.User{ID: userID}).Update("avatar_key", nil).Error
}
