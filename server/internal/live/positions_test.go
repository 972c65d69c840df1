package live_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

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

func TestPositionIsRefusedWhenItsPermissionEndsDuringTheRequest(t *testing.T) {
	statements := map[string]string{
		"sharing goes off":  "UPDATE users SET share_location = false",
		"the member leaves": "UPDATE participants SET status = 'left', left_at = now()",
		"the crawl ends":    "UPDATE crawls SET state = 'finished', finished_at = now(), join_code = NULL",
	}
	for name, statement := range statements {
		t.Run(name, func(t *testing.T) {
			server := servertest.New(t)
			alex := server.SignIn("alex")
			crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
			setSharing(alex, true)

			server.SendDuringTransaction(statement, func() servertest.Response { return sendPosition(crawl, alex) })

			assert.Zero(t, server.CountRows("positions"))
		})
	}
}

func TestLaterPositionReplacesTheEarlierOne(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	sharePositions(crawl, mia)
	server.Clock.Advance(time.Minute)

	mia.Put(crawl.GetPath("/position"), openapi.PositionInput{Lat: 60.2, Lon: 25}).RequireSuccess()

	expected := []openapi.Position{{UserID: mia.ID, Lat: 60.2, Lon: 25, UnixTime: server.Clock.Now().Unix()}}
	assert.Equal(t, expected, sendPoll(crawl, alex, "").Positions)
}

func TestLaterPositionIsRefusedOnceTheCrawlIsOverdue(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
	sharePositions(crawl, alex)

	server.Clock.Advance(12 * time.Hour)

	sendPosition(crawl, alex).RequireError(http.StatusConflict, "wrong_state")
}

func TestConcurrentPollsEachGetTheirOwnFriendsPositions(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon, sam := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon"), server.SignIn("sam")
	server.MakeFriends(alex, mia)
	server.MakeFriends(jon, sam)
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia, jon, sam)
	sharePositions(crawl, alex, mia, jon, sam)
	var requests []func() servertest.Response
	for _, viewer := range slices.Repeat([]servertest.User{alex, mia, jon, sam}, 10) {
		requests = append(requests, func() servertest.Response { return viewer.Get(crawl.GetPath("/live")) })
	}

	var seenUserIDs []uuid.UUID
	for _, response := range servertest.SendInParallel(requests...) {
		for _, position := range servertest.Decode[openapi.LivePoll](response).Positions {
			seenUserIDs = append(seenUserIDs, position.UserID)
		}
	}

	assert.Equal(t, slices.Repeat([]uuid.UUID{mia.ID, alex.ID, sam.ID, jon.ID}, 10), seenUserIDs)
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
