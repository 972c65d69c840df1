package homesafe_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func startCrawl(t *testing.T) (server *servertest.Server, crawl *servertest.Crawl, alex, mia servertest.User) {
	t.Parallel()
	server = servertest.New(t)
	alex, mia = server.SignIn("alex"), server.SignIn("mia")
	return server, server.StartCrawl(openapi.CrawlModePlain, alex, mia), alex, mia
}

func setStatus(crawl *servertest.Crawl, user servertest.User, status openapi.RollCallStatus) servertest.Response {
	return user.Put(crawl.GetPath("/roll-call"), openapi.RollCallInput{Status: status})
}

func getStatusByUsername(crawl *servertest.Crawl, viewer servertest.User) map[string]openapi.RollCallStatus {
	statuses := map[string]openapi.RollCallStatus{}
	for _, entry := range servertest.Decode[openapi.RollCall](viewer.Get(crawl.GetPath("/roll-call"))).Items {
		statuses[entry.User.Username] = entry.Status
	}
	return statuses
}

func TestGroupSeesTheLatestStatusOfEachMember(t *testing.T) {
	_, crawl, alex, mia := startCrawl(t)

	setStatus(crawl, mia, openapi.RollCallStatusHeadingHome).RequireSuccess()
	setStatus(crawl, mia, openapi.RollCallStatusHome).RequireSuccess()

	require.Equal(t, map[string]openapi.RollCallStatus{"alex": "out", "mia": "home"}, getStatusByUsername(crawl, alex))
}

func TestStatusLeavesAFinishedCrawlUnchanged(t *testing.T) {
	_, crawl, _, mia := startCrawl(t)
	crawl.Transition("end")
	expected := crawl.GetResults(mia)

	setStatus(crawl, mia, openapi.RollCallStatusHome).RequireSuccess()

	require.Equal(t, expected, crawl.GetResults(mia))
}

func TestRollCallClosesADayAfterTheFinish(t *testing.T) {
	server, crawl, alex, mia := startCrawl(t)
	setStatus(crawl, mia, openapi.RollCallStatusHome).RequireSuccess()
	crawl.Transition("end")

	server.Clock.Advance(24 * time.Hour)

	require.Empty(t, getStatusByUsername(crawl, alex))
	setStatus(crawl, alex, openapi.RollCallStatusHome).RequireError(http.StatusConflict, "roll_call_closed")
}

func TestJobDeletesOnlyClosedRollCalls(t *testing.T) {
	server, crawl, _, mia := startCrawl(t)
	setStatus(crawl, mia, openapi.RollCallStatusHome).RequireSuccess()
	crawl.Transition("end")

	server.Clock.Advance(23 * time.Hour)
	server.RunJobs()
	require.Equal(t, 1, server.CountRows("roll_call_entries"))

	server.Clock.Advance(time.Hour)
	server.RunJobs()
	require.Zero(t, server.CountRows("roll_call_entries"))
}

func TestBlockedMemberDoesNotSeeWhoIsHome(t *testing.T) {
	_, crawl, alex, mia := startCrawl(t)

	mia.Block(alex)

	require.Equal(t, map[string]openapi.RollCallStatus{"alex": "out"}, getStatusByUsername(crawl, alex))
}
