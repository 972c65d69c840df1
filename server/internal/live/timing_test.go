package live_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestArrivalTimesFollowTheRealProgress(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
	server.Clock.Advance(19 * time.Minute)
	crawl.VisitStops(alex, 0)

	state := crawl.GetLiveState(alex)

	assert.Equal(t, 20, state.DelayMinutes)
	assert.Equal(t, new(servertest.StartTime.Add(65*time.Minute)), state.LeaveAt)
	assert.Equal(t, new(crawl.Stops[2].ArrivalAt.Add(20*time.Minute)), state.Stops[2].ArrivalAt)
}

func TestDelayGrowsWhileTheGroupOverstays(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
	alex.CheckIn(crawl.Bars[0]).RequireSuccess()
	server.Clock.Set(*crawl.Stops[1].ArrivalAt)
	onTime := sendPoll(crawl, alex, "")
	assert.Zero(t, onTime.State.DelayMinutes)

	server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, 15, sendPoll(crawl, alex, onTime.Revision).State.DelayMinutes)
}

func TestDelayWarnsOfAClosedBarAndSuggestsAnOrder(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	require.NoError(t, server.DB.Model(&crawl.Bars[2]).Update("opening_hours", "Mo-Su 16:00-22:45").Error)
	assert.Equal(t, new(false), crawl.GetLiveState(alex).Stops[2].IsClosedOnArrival)
	server.Clock.Advance(39 * time.Minute)
	crawl.VisitStops(alex, 0)

	state := crawl.GetLiveState(alex)

	assert.Equal(t, new(true), state.Stops[2].IsClosedOnArrival)
	require.Equal(t, &[]uuid.UUID{crawl.Stops[0].ID, crawl.Stops[2].ID, crawl.Stops[1].ID}, state.SuggestedStopIds)
	assert.Nil(t, crawl.GetLiveState(mia).SuggestedStopIds)
	alex.Put(crawl.GetPath("/stop-order"), openapi.StopOrderInput{StopIds: *state.SuggestedStopIds}).RequireSuccess()
	assert.Equal(t, new(false), crawl.GetLiveState(alex).Stops[1].IsClosedOnArrival)
}

func TestHiddenStopHasNoArrivalTimeAndDoesNotMoveTheDelay(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl := server.StartRace(server.SignIn("alex"), []servertest.User{mia}, []servertest.User{server.SignIn("jon")})
	crawl.VisitStops(mia, 0)
	first := sendPoll(crawl, mia, "")

	server.Clock.Advance(2 * time.Hour)

	assert.Nil(t, first.State.Stops[1].ArrivalAt)
	assert.Nil(t, sendPoll(crawl, mia, first.Revision).State)
}
