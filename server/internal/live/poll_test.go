package live_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func sendPoll(crawl *servertest.Crawl, user servertest.User, revision string) openapi.LivePoll {
	return servertest.Decode[openapi.LivePoll](user.Get(crawl.GetPath("/live?revision=" + revision)))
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
