package photo_test

import (
	"context"
	"errors"
	"image"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hopline/internal/app"
	"hopline/internal/config"
	"hopline/internal/model"
	"hopline/internal/objectstore"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// thumbnailFailingStore stores a photo but not its thumbnail.
type thumbnailFailingStore struct {
	objectstore.Store
}

func (s thumbnailFailingStore) Put(ctx context.Context, key string, content []byte) error {
	if strings.HasPrefix(key, "thumbnails/") {
		return errors.New("store is down")
	}
	return s.Store.Put(ctx, key, content)
}

func (f fixture) uploadAvatar() openapi.Me {
	return servertest.Decode[openapi.Me](f.mia.SendFile(http.MethodPut, "/me/avatar", servertest.NewJPEG(f.T, 900, 600), nil))
}

func (f fixture) countObjectsAfterJobs() int {
	f.Clock.Advance(2 * time.Hour)
	f.RunJobs()
	return f.CountStoredObjects()
}

func TestJobsKeepTheObjectsOfAnUpload(t *testing.T) {
	f := newFixture(t)
	f.crawl.AddPhoto(f.mia)

	require.Equal(t, 2, f.countObjectsAfterJobs())
}

func TestDeletedPhotoLosesItsObjects(t *testing.T) {
	f := newFixture(t)

	f.mia.Delete("/photos/" + f.crawl.AddPhoto(f.mia).ID.String()).RequireSuccess()

	require.Zero(t, f.countObjectsAfterJobs())
}

func TestDeletedCrawlLosesItsObjects(t *testing.T) {
	f := newFixture(t)
	f.crawl.AddPhoto(f.mia)

	require.NoError(t, f.DB.Delete(&model.Crawl{ID: f.crawl.ID}).Error)

	require.Zero(t, f.countObjectsAfterJobs())
}

func TestDeletedAccountLosesItsPhotosAndAvatar(t *testing.T) {
	f := newFixture(t)
	f.crawl.AddPhoto(f.mia)
	f.uploadAvatar()

	f.mia.Delete("/me").RequireSuccess()

	require.Zero(t, f.countObjectsAfterJobs())
}

func TestPartlyStoredUploadLeavesNothing(t *testing.T) {
	f := newFixture(t, func(_ *config.Server, dependencies *app.Dependencies) {
		dependencies.ObjectStore = thumbnailFailingStore{dependencies.ObjectStore}
	})

	f.uploadFile(servertest.NewJPEG(t, 8, 8), nil).RequireError(http.StatusServiceUnavailable, "photos_unavailable")

	require.Empty(t, f.crawl.ListPhotos(f.mia))
	require.Zero(t, f.countObjectsAfterJobs())
}

func TestAvatarIsCroppedToASquare(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, image.Pt(400, 400), f.downloadImage(*f.uploadAvatar().AvatarURL).Bounds().Size())
}

func TestNewAvatarReplacesTheOldObject(t *testing.T) {
	f := newFixture(t)

	f.uploadAvatar()
	f.uploadAvatar()

	require.Equal(t, 1, f.countObjectsAfterJobs())
}

func TestDeletedAvatarLosesItsObject(t *testing.T) {
	f := newFixture(t)
	f.uploadAvatar()

	me := servertest.Decode[openapi.Me](f.mia.Delete("/me/avatar"))

	require.Nil(t, me.AvatarURL)
	require.Zero(t, f.countObjectsAfterJobs())
}
