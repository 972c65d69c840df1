package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestAcceptance11DeletionSignsOutAndRemovesPhotosAndLeaderboardEntry(t *testing.T) {
	server := servertest.New(t)
	alex, mia, miasTablet := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	crawl.VisitStops(mia, 0)
	crawl.AddPhoto(mia)
	require.Len(t, servertest.Decode[openapi.Feed](alex.Get("/feed")).Items, 2)

	mia.Delete("/me").RequireSuccess()
	server.RunJobs()

	mia.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	miasTablet.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	assert.Empty(t, servertest.Decode[openapi.Feed](alex.Get("/feed")).Items)
	assert.Empty(t, crawl.ListPhotos(alex))
	assert.Len(t, servertest.Decode[openapi.Leaderboard](alex.Get("/leaderboard")).Items, 1)
	assert.Zero(t, server.CountStoredObjects())
}

func TestDeletionPassesACrawlToTheEarliestJoinedMember(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.PublishCrawl(openapi.CrawlModePlain, alex, mia, server.SignIn("jon"))

	alex.Delete("/me").RequireSuccess()

	view := crawl.GetView(mia)
	assert.Equal(t, mia.ID, view.OrganiserID)
	assert.Len(t, view.Participants, 2)
}

func TestDeletionRemovesCrawlsWithoutAnotherMember(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	server.CreateDraft(alex, openapi.CrawlModePlain, 1)
	server.StartCrawl(openapi.CrawlModePlain, alex).Transition("end")
	server.StartCrawl(openapi.CrawlModePlain, alex)

	alex.Delete("/me").RequireSuccess()

	assert.Zero(t, server.CountRows("crawls"))
}

func TestDeletedWinnerKeepsAnAnonymousRowAndTheWin(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModeGolf, alex, mia)
	crawl.SaveScore(alex, 0, 1).RequireSuccess()
	crawl.SaveScore(mia, 0, 4).RequireSuccess()
	crawl.Transition("end")

	alex.Delete("/me").RequireSuccess()

	players := crawl.GetResults(mia).Players
	require.Len(t, players, 2)
	assert.Equal(t, []any{"Deleted user", true, false}, []any{players[0].User.DisplayName, players[0].IsWinner, players[1].IsWinner})
	assert.Zero(t, mia.GetPointsTotal())
}

func TestFailedDeletionChangesNothing(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.PublishCrawl(openapi.CrawlModePlain, alex, mia)
	require.NoError(t, server.DB.Migrator().DropTable("pending_sign_ups"))

	assert.Equal(t, http.StatusInternalServerError, alex.Delete("/me").Status)

	assert.Equal(t, alex.ID, crawl.GetView(alex).OrganiserID)
}

func TestTurningSharingOffDeletesThePosition(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
	alex.Patch("/me", fields{"shareLocation": true}).RequireSuccess()
	alex.Put(crawl.GetPath("/position"), fields{"lat": 60.17, "lon": 24.94}).RequireSuccess()
	require.Equal(t, 1, server.CountRows("positions"))

	alex.Patch("/me", fields{"shareLocation": false}).RequireSuccess()

	assert.Zero(t, server.CountRows("positions"))
}

func TestConcurrentDeletionsAndCheckInsLeaveTheCrawlWithTheRemainingMember(t *testing.T) {
	server := servertest.New(t)
	for range 5 {
		alex, mia, jon := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon")
		server.MakeFriends(alex, mia, jon)
		crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia, jon)

		responses := servertest.SendInParallel(
			func() servertest.Response { return alex.Delete("/me") },
			func() servertest.Response { return mia.Delete("/me") },
			func() servertest.Response { return jon.CheckIn(crawl.Bars[0]) },
			func() servertest.Response { return mia.CheckIn(crawl.Bars[0]) },
		)

		for _, response := range responses[:3] {
			response.RequireSuccess()
		}
		assert.Less(t, responses[3].Status, http.StatusInternalServerError, "body: %s", responses[3].Body)
		assert.Equal(t, jon.ID, crawl.GetView(jon).OrganiserID)
		jon.Delete("/me").RequireSuccess()
	}
}

func TestDeletionDoesNotDeadlockWithTheUsersOwnCheckIn(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, server.SignIn("alex"), mia)

	responses := server.SendDuringTransaction("SELECT FROM crawls FOR NO KEY UPDATE",
		func() servertest.Response { return mia.Delete("/me") },
		func() servertest.Response {
			return mia.WithIdempotencyKey(uuid.NewString()).Post("/check-ins", servertest.NewCheckInInput(crawl.Bars[0]))
		},
	)

	responses[0].RequireSuccess()
	assert.Less(t, responses[1].Status, http.StatusInternalServerError, "body: %s", responses[1].Body)
}
