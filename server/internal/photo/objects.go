package photo

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"time"

	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/outbox"
)

// DeleteObjectTask is the outbox kind whose payload is a storage key. Triggers in the photos
// migration use the same name.
const DeleteObjectTask = "delete-object"

const (
	storeTimeout = 10 * time.Second
	// orphanLifetime is longer than any request.
	orphanLifetime = time.Hour
)

var errStoreUnavailable = apperror.Unavailable("photos_unavailable", "Photos are unavailable right now. Try again in a moment.")

// pendingObjects holds the outbox tasks that will delete newly stored objects, unless the
// transaction that records the objects calls cancelDeletion.
type pendingObjects []int64

func (s *Service) storeObjects(ctx context.Context, contentByKey map[string][]byte, now time.Time) (pendingObjects, error) {
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	var pending pendingObjects
	for key, content := range contentByKey {
		taskID, err := outbox.Schedule(s.DB.WithContext(ctx), DeleteObjectTask, key, now.Add(orphanLifetime))
		if err != nil {
			return nil, err
		}
		pending = append(pending, taskID)
		if err := s.ObjectStore.Put(ctx, key, content); err != nil {
			return nil, errors.Join(errStoreUnavailable, err)
		}
	}
	return pending, nil
}

func (p pendingObjects) cancelDeletion(tx *gorm.DB) error {
	for _, taskID := range p {
		if err := outbox.Cancel(tx, taskID); err != nil {
			return err
		}
	}
	return nil
}

// OpenObject returns the JPEG behind a signed URL. expiresAt is in Unix seconds.
func (s *Service) OpenObject(ctx context.Context, key string, expiresAt int64, signature string) (io.ReadCloser, error) {
	if !s.Signer.IsValid(key, expiresAt, signature) {
		return nil, apperror.Forbidden("link_expired", "This photo link has expired.")
	}
	content, err := s.ObjectStore.Get(ctx, key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errPhotoNotFound
	}
	if err != nil {
		return nil, errors.Join(errStoreUnavailable, err)
	}
	return content, nil
}
