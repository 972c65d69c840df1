package challenge_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func completeChallenge(crawl *servertest.Crawl, user servertest.User, occurredAt *time.Time) servertest.Response {
	return user.Put(crawl.GetStopPath(0, "/challenge"), openapi.ChallengeInput{OccurredAt: occurredAt})
}

func TestChallengeEarnsFifteenPointsOnceInEveryMode(t *testing.T) {
	for _, mode := range []openapi.CrawlMode{openapi.CrawlModePlain, openapi.CrawlModeRace, openapi.CrawlModeGolf} {
		t.Run(string(mode), func(t *testing.T) {
			server := servertest.New(t)
			alex, mia := server.SignIn("alex"), server.SignIn("mia")
			var crawl *servertest.Crawl
			if mode == openapi.CrawlModeRace {
				crawl = server.StartRace(alex, []servertest.User{mia}, []servertest.User{server.SignIn("jon")})
			} else {
				crawl = server.StartCrawl(mode, alex, mia)
			}
			crawl.VisitStops(mia, 0)
			complete := func() servertest.Response { return completeChallenge(crawl, mia, nil) }

			assert.Equal(t, 2, servertest.CountSuccesses(servertest.SendInParallel(complete, complete)))

			state := crawl.GetLiveState(mia)
			assert.True(t, state.Stops[0].IsChallengeDone)
			assert.Equal(t, 25, state.MyPoints)
			assert.Equal(t, 25, mia.GetPointsTotal())
		})
	}
}

func TestChallengeNeedsTheUsersOwnCheckIn(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	crawl.VisitStops(alex, 0)

	completeChallenge(crawl, mia, nil).RequireError(http.StatusConflict, "not_checked_in")
}

func TestStopWithoutAChallengeEarnsNothing(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.PublishCrawl(openapi.CrawlModePlain, alex)
	stops := []openapi.StopInput{{BarID: crawl.Bars[0].ID}, {BarID: crawl.Bars[1].ID}}
	alex.Put(crawl.GetPath(""), openapi.CrawlUpdate{Version: crawl.Version, Title: crawl.Title, Mode: crawl.Mode, Stops: &stops}).RequireSuccess()
	crawl.Transition("start")
	crawl.VisitStops(alex, 0)

	completeChallenge(crawl, alex, nil).RequireError(http.StatusConflict, "no_challenge")
}

func TestQueuedChallengeCountsUntilTheResultIsFinal(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	crawl.VisitStops(alex, 0)
	crawl.VisitStops(mia, 0)
	tappedAt := server.Clock.Now()
	server.Clock.Advance(time.Minute)
	crawl.Transition("end")

	server.Clock.Advance(time.Hour)
	completeChallenge(crawl, mia, &tappedAt).RequireSuccess()
	server.Clock.Advance(time.Second)
	completeChallenge(crawl, alex, &tappedAt).RequireError(http.StatusConflict, "result_final")

	players := crawl.GetResults(alex).Players
	assert.Equal(t, mia.ID, players[0].UserID)
	assert.Equal(t, []int{25, 10}, []int{players[0].Points, players[1].Points})
}
