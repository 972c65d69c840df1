package crawl_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestAcceptance4PublishNeedsTwoStops(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.CreateDraft(alex, openapi.CrawlModePlain, 1)

	alex.Post(crawl.GetPath("/publish"), nil).RequireError(http.StatusConflict, "too_few_stops")
	alex.Put(crawl.GetPath(""), newUpdate(crawl, crawl.Bars[0], insertSpareBar(server))).RequireSuccess()
	crawl.Transition("publish")

	assert.Equal(t, openapi.CrawlStateUpcoming, crawl.State)
}

func TestStateMachineAllowsOnlyItsTransitions(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	refusedActionsByHistory := []struct{ history, refused []string }{
		{nil, []string{"start", "end"}},
		{[]string{"publish"}, []string{"publish", "end"}},
		{[]string{"publish", "start"}, []string{"publish", "start", "cancel"}},
		{[]string{"publish", "start", "end"}, []string{"publish", "start", "end", "cancel"}},
		{[]string{"cancel"}, []string{"publish", "start", "end", "cancel"}},
		{[]string{"publish", "cancel"}, []string{"publish", "start", "end", "cancel"}},
	}
	for _, testCase := range refusedActionsByHistory {
		crawl := server.CreateDraft(alex, openapi.CrawlModePlain, 2)
		for _, action := range testCase.history {
			crawl.Transition(action)
		}
		for _, action := range testCase.refused {
			alex.Post(crawl.GetPath("/"+action), nil).RequireError(http.StatusConflict, "wrong_state")
		}
	}
}

func TestStartIsAllowedFromSixtyMinutesBeforeStartAt(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.PublishCrawl(openapi.CrawlModePlain, alex)
	update := newUpdate(crawl, crawl.Bars...)
	update.StartAt = new(servertest.StartTime.Add(61 * time.Minute))
	alex.Put(crawl.GetPath(""), update).RequireSuccess()

	alex.Post(crawl.GetPath("/start"), nil).RequireError(http.StatusConflict, "too_early")
	server.Clock.Advance(time.Minute)
	crawl.Transition("start")

	assert.Equal(t, new(server.Clock.Now()), crawl.StartedAt)
}

func TestOnlyTheOrganiserStartsACrawl(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl := server.PublishCrawl(openapi.CrawlModePlain, server.SignIn("alex"), mia)

	mia.Post(crawl.GetPath("/start"), nil).RequireError(http.StatusForbidden, "not_organiser")
}

func TestRaceStartNeedsTwoTeamsWithMembers(t *testing.T) {
	server := servertest.New(t)
	crawl := server.PublishCrawl(openapi.CrawlModeRace, server.SignIn("alex"))
	crawl.Join(server.SignIn("mia"), &crawl.Teams[0].ID).RequireSuccess()

	crawl.Organiser.Post(crawl.GetPath("/start"), nil).RequireError(http.StatusConflict, "too_few_teams")
}

func TestCrawlReadsAsFinishedTwelveHoursAfterTheActualStart(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.PublishCrawl(openapi.CrawlModePlain, alex)
	server.Clock.Advance(2 * time.Hour)
	crawl.Transition("start")

	server.Clock.Advance(12*time.Hour - time.Second)
	assert.Equal(t, openapi.CrawlStateLive, crawl.GetLiveState(alex).Crawl.State)
	server.Clock.Advance(time.Minute)
	view := crawl.GetLiveState(alex).Crawl

	assert.Equal(t, openapi.CrawlStateFinished, view.State)
	assert.Equal(t, new(crawl.StartedAt.Add(12*time.Hour)), view.FinishedAt)
	assert.Nil(t, view.JoinCode)
}

func TestJobFinishesAnOverdueCrawlAndAwardsTheWin(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModeGolf, alex, mia)
	crawl.SaveScore(alex, 0, 4).RequireSuccess()
	crawl.SaveScore(mia, 0, 2).RequireSuccess()

	server.Clock.Advance(12 * time.Hour)
	server.RunJobs()

	assert.Equal(t, 30, mia.GetPointsTotal())
	assert.Len(t, mia.ListNotificationTexts(openapi.NotificationKindResult), 1)
}

func TestMembersAreNotifiedOfStartAndCancel(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	server.PublishCrawl(openapi.CrawlModePlain, alex, mia).Transition("cancel")

	assert.Equal(t, []string{"Alex started Friday Night."}, mia.ListNotificationTexts(openapi.NotificationKindCrawlStarted))
	assert.Equal(t, []string{"Alex cancelled Friday Night."}, mia.ListNotificationTexts(openapi.NotificationKindCrawlCancelled))
	assert.Empty(t, alex.ListNotificationTexts(openapi.NotificationKindCrawlStarted))
}

func TestPlainCrawlOfFourStopsEndsWithFortyPoints(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.CreateDraft(alex, openapi.CrawlModePlain, 4)
	crawl.Transition("publish")
	crawl.Transition("start")
	crawl.VisitStops(alex, 0, 1, 2, 3)
	crawl.Transition("end")

	results := crawl.GetResults(alex)

	assert.Equal(t, 40, results.MyPoints)
	assert.Equal(t, []openapi.PointLine{{Reason: openapi.PointReasonCheckin, Count: 4, Points: 40}}, results.MyPointLines)
	assert.Equal(t, 4, results.ReachedStopCount)
	assert.InDelta(t, *crawl.RouteDistanceM, results.WalkedDistanceM, 2)
	assert.Equal(t, 240, results.DurationS)
	require.Len(t, results.Players, 1)
	assert.Equal(t, 4, results.Players[0].CheckInCount)
}
