package live_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func sendPoll(crawl *servertest.Crawl, user servertest.User, revision string) openapi.LivePoll {
	return servertest.Decode[openapi.LivePoll](user.Get(crawl.GetPath("/live?revision=" + revision)))
}

func sendPosition(crawl *servertest.Crawl, user servertest.User) servertest.Response {
	return user.Put(crawl.GetPath("/position"), openapi.PositionInput{Lat: 60.171234567, Lon: 24.941234567})
}

func setSharing(user servertest.User, isSharing bool) {
	user.Patch("/me", openapi.MeUpdate{ShareLocation: &isSharing}).RequireSuccess()
}

func sharePositions(crawl *servertest.Crawl, users ...servertest.User) {
	for _, user := range users {
		setSharing(user, true)
		sendPosition(crawl, user).RequireSuccess()
	}
}

func listPositionUserIDs(crawl *servertest.Crawl, user servertest.User) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, position := range sendPoll(crawl, user, "").Positions {
		userIDs = append(userIDs, position.UserID)
	}
	return userIDs
}

func TestPollOmitsTheStateUntilSomethingChanges(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModeGolf, alex, mia)
	revision := sendPoll(crawl, alex, "").Revision
	server.Clock.Advance(5 * time.Second)

	assert.JSONEq(t, `{"revision": "`+revision+`", "positions": []}`, string(alex.Get(crawl.GetPath("/live?revision="+revision)).Body))
	crawl.SaveScore(mia, 0, 2).RequireSuccess()

	assert.Equal(t, mia.ID, sendPoll(crawl, alex, revision).State.Golf.Rows[0].UserID)
}

func TestUnchangedPollWithNineFriendsPositionsIsUnderOneKilobyte(t *testing.T) {
	server := servertest.New(t)
	var players []servertest.User
	for index := range 10 {
		players = append(players, server.SignIn(fmt.Sprintf("player%d", index)))
	}
	server.MakeFriends(players...)
	crawl := server.StartCrawl(openapi.CrawlModePlain, players[0], players[1:]...)
	for index, player := range players {
		setSharing(player, true)
		position := geo.Offset(crawl.Bars[0].Point(), float64(index*37), 300)
		player.Put(crawl.GetPath("/position"), openapi.PositionInput{Lat: position.Lat, Lon: position.Lon}).RequireSuccess()
	}
	first := sendPoll(crawl, players[0], "")
	require.Len(t, first.Positions, 9)

	response := players[0].Get(crawl.GetPath("/live?revision=" + first.Revision))

	response.RequireSuccess()
	assert.Less(t, len(response.Body), 1000)
}

func TestPollReportsTheEndOfAFreeze(t *testing.T) {
	server := servertest.New(t)
	mia, jon := server.SignIn("mia"), server.SignIn("jon")
	crawl := server.StartRace(server.SignIn("alex"), []servertest.User{mia}, []servertest.User{jon})
	crawl.VisitStops(jon, 0)
	crawl.Sabotage(mia, 1).RequireSuccess()
	revision := sendPoll(crawl, jon, "").Revision

	server.Clock.Advance(5 * time.Minute)

	assert.Nil(t, sendPoll(crawl, jon, revision).State.Race.Teams[1].FrozenUntil)
}

func TestRemovedMemberGetsNoCachedPoll(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	sendPoll(crawl, mia, "")

	alex.Delete(crawl.GetPath("/participants/" + mia.ID.String())).RequireSuccess()

	mia.Get(crawl.GetPath("/live")).RequireError(http.StatusNotFound, "crawl_not_found")
}

func TestPositionShowsOnlyToFriendsInTheCrawl(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon")
	server.MakeFriends(alex, mia)
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia, jon)

	sharePositions(crawl, mia)

	expected := []openapi.Position{{UserID: mia.ID, Lat: 60.17123, Lon: 24.94123, UnixTime: servertest.StartTime.Unix()}}
	assert.Equal(t, expected, sendPoll(crawl, alex, "").Positions)
	assert.Empty(t, listPositionUserIDs(crawl, jon))
}

func TestPositionNeedsSharingAndALiveCrawl(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)

	sendPosition(crawl, alex).RequireError(http.StatusConflict, "sharing_off")
	setSharing(alex, true)
	sendPosition(server.PublishCrawl(openapi.CrawlModePlain, alex), alex).RequireError(http.StatusConflict, "wrong_state")

	assert.Zero(t, server.CountRows("positions"))
}

func TestPositionIsDeleted(t *testing.T) {
	causes := map[string]func(*servertest.Server, *servertest.Crawl, servertest.User){
		"when sharing goes off": func(_ *servertest.Server, _ *servertest.Crawl, user servertest.User) { setSharing(user, false) },
		"when the crawl ends":   func(_ *servertest.Server, crawl *servertest.Crawl, _ servertest.User) { crawl.Transition("end") },
		"on leaving": func(_ *servertest.Server, crawl *servertest.Crawl, user servertest.User) {
			user.Post(crawl.GetPath("/leave"), nil).RequireSuccess()
		},
		"after 30 minutes": func(server *servertest.Server, _ *servertest.Crawl, _ servertest.User) {
			server.Clock.Advance(30 * time.Minute)
			server.RunJobs()
		},
	}
	for name, cause := range causes {
		t.Run(name, func(t *testing.T) {
			server := servertest.New(t)
			mia := server.SignIn("mia")
			crawl := server.StartCrawl(openapi.CrawlModePlain, server.SignIn("alex"), mia)
			sharePositions(crawl, mia)

			cause(server, crawl, mia)

			assert.Zero(t, server.CountRows("positions"))
		})
	}
}

func TestBlockingHidesAPosition(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	sharePositions(crawl, alex, mia)

	mia.Block(alex)

	assert.Empty(t, listPositionUserIDs(crawl, alex))
	assert.Empty(t, listPositionUserIDs(crawl, mia))
}

func TestRacerSeesOnlyTeammatesPositions(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon, sam := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon"), server.SignIn("sam")
	server.MakeFriends(alex, mia, jon, sam)
	crawl := server.StartRace(alex, []servertest.User{mia, jon}, []servertest.User{sam})

	sharePositions(crawl, alex, mia, jon, sam)

	assert.Equal(t, []uuid.UUID{jon.ID}, listPositionUserIDs(crawl, mia))
	assert.ElementsMatch(t, []uuid.UUID{mia.ID, jon.ID, sam.ID}, listPositionUserIDs(crawl, alex))
}
