package photo_test

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/app"
	"hopline/internal/config"
	"hopline/internal/objectstore"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// callbackStore calls beforePut before it stores an object.
type callbackStore struct {
	objectstore.Store
	beforePut func()
}

func (s *callbackStore) Put(ctx context.Context, key string, content []byte) error {
	s.beforePut()
	return s.Store.Put(ctx, key, content)
}

func TestUploadSurvivesItsStopBeingDroppedMeanwhile(t *testing.T) {
	store := &callbackStore{}
	server := servertest.New(t, func(_ *config.Server, dependencies *app.Dependencies) {
		store.Store, dependencies.ObjectStore = dependencies.ObjectStore, store
	})
	alex := server.SignIn("alex")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
	crawl.VisitStops(alex, 0)
	store.beforePut = sync.OnceFunc(func() { alex.Delete(crawl.GetStopPath(0, "")).RequireSuccess() })

	photo := crawl.AddPhoto(alex)

	assert.Equal(t, &crawl.Bars[0].Name, photo.StopName)
}
