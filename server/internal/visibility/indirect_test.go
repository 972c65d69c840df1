package visibility_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestFriendOutsideARaceSeesOnlyItsMeetingPointUntilTheFinish(t *testing.T) {
	server := servertest.New(t)
	alex, sam, jon := signInFriends(server)
	crawl := server.StartRace(alex, []servertest.User{server.SignIn("eve")}, []servertest.User{jon})
	crawl.VisitStops(jon, 0, 1)
	photo := crawl.AddPhoto(jon)

	liveFeed := string(sam.Get("/feed").Body)
	liveDetail := servertest.Decode[openapi.BarDetail](sam.Get("/bars/" + crawl.Bars[1].ID))
	server.Clock.Advance(time.Minute)
	crawl.Transition("end")
	finishedFeed := string(sam.Get("/feed").Body)

	assert.Contains(t, liveFeed, crawl.Bars[0].ID)
	assert.Empty(t, liveDetail.FriendVisits)
	for _, value := range []string{crawl.Bars[1].ID, photo.StorageKey} {
		assert.NotContains(t, liveFeed, value)
		assert.Contains(t, finishedFeed, value)
	}
}

func TestOrganiserCannotProbeHiddenStopsByChangingThePlan(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon := signInFriends(server)
	crawl := server.StartRace(alex, []servertest.User{mia}, []servertest.User{jon})
	alex.Put(crawl.GetPath("/organiser"), openapi.UserReference{UserID: mia.ID}).RequireSuccess()

	responses := map[string]servertest.Response{
		"swap for a hidden bar": mia.Put(crawl.GetStopPath(0, "/bar"), openapi.StopBarInput{BarID: crawl.Bars[2].ID}),
		"move a hidden stop first": mia.Put(crawl.GetPath("/stop-order"), openapi.StopOrderInput{
			StopIds: []uuid.UUID{crawl.Stops[2].ID, crawl.Stops[0].ID, crawl.Stops[1].ID},
		}),
	}

	for name, response := range responses {
		assert.Equal(t, http.StatusForbidden, response.Status, name)
		assert.Contains(t, string(response.Body), "route_hidden", name)
	}
	mia.Delete(crawl.GetStopPath(1, "")).RequireSuccess()
}

func TestRivalsPhotoStaysHiddenWhenTheirNextStopIsDropped(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon := signInFriends(server)
	crawl := server.StartRace(alex, []servertest.User{mia}, []servertest.User{jon})
	spare := server.InsertStopBar("Bier-Bier", servertest.OffsetEast(500))
	alex.Post(crawl.GetPath("/stops"), openapi.StopInput{BarID: spare.ID}).RequireSuccess()
	crawl.VisitStops(jon, 0, 1)
	jon.Post(crawl.GetPath("/guesses"), openapi.GuessInput{Name: crawl.Bars[2].Name}).RequireSuccess()
	crawl.AddPhoto(jon)

	alex.Delete(crawl.GetStopPath(2, "")).RequireSuccess()

	assert.Empty(t, crawl.ListPhotos(mia))
}

func TestPhotoOfAnOrganiserWhoWalksAheadIsHidden(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon := signInFriends(server)
	crawl := server.StartRace(alex, []servertest.User{mia}, []servertest.User{jon})
	crawl.VisitStops(mia, 0)
	crawl.VisitStops(alex, 1)

	crawl.AddPhoto(alex)

	assert.Empty(t, crawl.ListPhotos(mia))
}
