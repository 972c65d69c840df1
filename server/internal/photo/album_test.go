package photo_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestAlbumIsPagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	oldest, middle, newest := f.crawl.AddPhoto(f.mia), f.crawl.AddPhoto(f.alex), f.crawl.AddPhoto(f.mia)

	firstPage := servertest.Decode[openapi.PhotoList](f.alex.Get(f.crawl.GetPath("/photos?limit=2")))
	lastPage := servertest.Decode[openapi.PhotoList](f.alex.Get(f.crawl.GetPath("/photos?cursor=" + url.QueryEscape(*firstPage.NextCursor))))

	require.Equal(t, []openapi.Photo{newest, middle}, firstPage.Items)
	require.Equal(t, openapi.PhotoList{Items: []openapi.Photo{oldest}, TotalCount: 3}, lastPage)
}

func TestOnlyTheUploaderDeletesAPhoto(t *testing.T) {
	f := newFixture(t)
	path := "/photos/" + f.crawl.AddPhoto(f.mia).ID.String()

	f.alex.Delete(path).RequireError(http.StatusNotFound, "photo_not_found")
	f.mia.Delete(path).RequireSuccess()

	require.Empty(t, f.crawl.ListPhotos(f.alex))
}

func TestHiddenPhotoIsVisibleOnlyToItsUploader(t *testing.T) {
	f := newFixture(t)

	f.alex.Post("/photos/"+f.crawl.AddPhoto(f.mia).ID.String()+"/hide", nil).RequireSuccess()

	require.Empty(t, f.crawl.ListPhotos(f.alex))
	require.True(t, f.crawl.ListPhotos(f.mia)[0].IsHidden)
}

func TestBlockHidesPhotosInBothDirections(t *testing.T) {
	f := newFixture(t)
	alexPhoto, miaPhoto := f.crawl.AddPhoto(f.alex), f.crawl.AddPhoto(f.mia)

	f.mia.Block(f.alex)

	require.Equal(t, []openapi.Photo{alexPhoto}, f.crawl.ListPhotos(f.alex))
	require.Equal(t, []openapi.Photo{miaPhoto}, f.crawl.ListPhotos(f.mia))
}

func TestRivalPhotoFromAHiddenStopAppearsOnceTheTeamGetsThere(t *testing.T) {
	f := newFixture(t)
	owl, fox := f.SignIn("owl"), f.SignIn("fox")
	race := f.StartRace(f.SignIn("host"), []servertest.User{owl}, []servertest.User{fox})
	race.VisitStops(fox, 0, 1)
	race.AddPhoto(fox)
	require.Equal(t, openapi.PhotoList{Items: []openapi.Photo{}}, servertest.Decode[openapi.PhotoList](owl.Get(race.GetPath("/photos"))))

	race.VisitStops(owl, 0, 1)

	require.Len(t, race.ListPhotos(owl), 1)
}

func TestRivalPhotoIsWithheldOnceTheyHaveSolvedAHiddenStop(t *testing.T) {
	f := newFixture(t)
	owl, fox := f.SignIn("owl"), f.SignIn("fox")
	race := f.StartRace(f.SignIn("host"), []servertest.User{owl}, []servertest.User{fox})
	race.VisitStops(fox, 0)
	meetingPointPhoto := race.AddPhoto(fox)
	fox.Post(race.GetPath("/guesses"), openapi.GuessInput{Name: race.Bars[1].Name}).RequireSuccess()

	race.AddPhoto(fox)

	require.Equal(t, []openapi.Photo{meetingPointPhoto}, race.ListPhotos(owl))
}

func TestPhotoURLExpiresWithinAnHour(t *testing.T) {
	f := newFixture(t)
	photo := f.crawl.AddPhoto(f.mia)

	f.Clock.Advance(30 * time.Minute)
	f.downloadFile(photo.URL).RequireSuccess()
	f.Clock.Advance(30 * time.Minute)
	f.downloadFile(photo.URL).RequireError(http.StatusForbidden, "link_expired")
}

func TestSignatureOpensNoOtherPhoto(t *testing.T) {
	f := newFixture(t)
	photo, otherPhoto := f.crawl.AddPhoto(f.mia), f.crawl.AddPhoto(f.mia)

	f.downloadFile(strings.Replace(photo.URL, photo.StorageKey, otherPhoto.StorageKey, 1)).
		RequireError(http.StatusForbidden, "link_expired")
}
