package history_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/bar"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestHistoryPagesOwnCheckInsNewestFirst(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	crawl.VisitStops(mia, 0)
	crawl.VisitStops(alex, 0, 1, 2)

	first := servertest.Decode[openapi.CheckInHistory](alex.Get("/me/check-ins?limit=2"))
	second := servertest.Decode[openapi.CheckInHistory](alex.Get("/me/check-ins?limit=2&cursor=" + *first.NextCursor))

	require.Len(t, first.Items, 2)
	require.Len(t, second.Items, 1)
	assert.Equal(t, bar.ToSummary(crawl.Bars[2]), first.Items[0].Bar)
	assert.Equal(t, []any{crawl.Bars[0].ID, crawl.Title}, []any{second.Items[0].Bar.ID, *second.Items[0].CrawlTitle})
	assert.Nil(t, second.NextCursor)
}

func TestStatsOfANewUserAreZero(t *testing.T) {
	stats := servertest.Decode[openapi.ProfileStats](servertest.New(t).SignIn("alex").Get("/me/stats"))

	assert.Equal(t, openapi.ProfileStats{VisitedBars: []openapi.BarSummary{}}, stats)
}

func TestStatsCountFinishedCrawlsWinsAndDistinctBars(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	crawl := server.StartCrawl(openapi.CrawlModeGolf, alex, mia)
	crawl.VisitStops(alex, 0, 1)
	crawl.SaveScore(alex, 0, 1).RequireSuccess()
	crawl.SaveScore(mia, 0, 4).RequireSuccess()
	crawl.Transition("end")
	server.PublishCrawl(openapi.CrawlModePlain, alex)
	server.Clock.Advance(time.Hour)
	crawl.VisitStops(alex, 0)

	assert.Equal(t, openapi.ProfileStats{
		PointsTotal: 60, CheckInCount: 3, BarCount: 2, CrawlCount: 1, WinCount: 1, FriendCount: 1,
		VisitedBars: []openapi.BarSummary{bar.ToSummary(crawl.Bars[0]), bar.ToSummary(crawl.Bars[1])},
	}, servertest.Decode[openapi.ProfileStats](alex.Get("/me/stats")))
}
