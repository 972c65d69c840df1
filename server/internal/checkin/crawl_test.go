package checkin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hopline/internal/geo"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestFirstCheckInAdvancesTheGroup(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)

	checkIn := servertest.Decode[openapi.CheckIn](alex.CheckIn(crawl.Bars[0]))

	assert.Equal(t, &crawl.Stops[0].ID, checkIn.StopID)
	state := crawl.GetLiveState(mia)
	assert.Equal(t, &crawl.Stops[0].ID, state.GroupStopID)
	assert.Equal(t, &crawl.Stops[1].ID, state.NextStopID)
	assert.Equal(t, []uuid.UUID{alex.ID}, state.Stops[0].CheckedInUserIds)
	assert.Equal(t, []uuid.UUID{crawl.Stops[0].ID, crawl.Stops[1].ID}, state.CheckInStopIds)
	assert.Equal(t, []uuid.UUID{crawl.Stops[1].ID}, crawl.GetLiveState(alex).CheckInStopIds)
}

func TestCheckInBeforeStartIsLinkedToTheFirstStop(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.PublishCrawl(openapi.CrawlModePlain, alex)
	early := servertest.Decode[openapi.CheckIn](alex.CheckIn(crawl.Bars[0]))
	server.Clock.Advance(10 * time.Minute)

	crawl.Transition("start")

	firstStop := crawl.GetLiveState(alex).Stops[0]
	assert.True(t, firstStop.HasCheckedIn)
	assert.Equal(t, crawl.StartedAt, firstStop.ArrivalAt)
	repeated := servertest.Decode[openapi.CheckIn](alex.CheckIn(crawl.Bars[0]))
	assert.Equal(t, early.ID, repeated.ID)
	assert.Equal(t, 1, server.CountRows("check_ins"))
	assert.Equal(t, 10, alex.GetPointsTotal())
}

func TestCheckInWhoseCooldownEndedBeforeStartIsNotLinked(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.PublishCrawl(openapi.CrawlModePlain, alex)
	alex.CheckIn(crawl.Bars[0]).RequireSuccess()
	server.Clock.Advance(30 * time.Minute)

	crawl.Transition("start")

	assert.False(t, crawl.GetLiveState(alex).Stops[0].IsReached)
}

func TestTapInsideTheCooldownLinksALaterStopAtItsOwnTime(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
	crawl.VisitStops(alex, 1, 0)
	server.Clock.Advance(5 * time.Minute)

	link := servertest.Decode[openapi.CheckIn](alex.CheckIn(crawl.Bars[1]))

	assert.Zero(t, link.Points)
	assert.Equal(t, new(server.Clock.Now()), crawl.GetLiveState(alex).Stops[1].ArrivalAt)
	assert.Equal(t, 2, server.CountRows("check_ins"))
	alex.CheckIn(crawl.Bars[1]).RequireError(http.StatusConflict, "cooldown")
}

func TestQueuedCheckInCountsAfterTheGroupHasMovedOn(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	crawl.VisitStops(alex, 0, 1, 2)

	mia.ReplayCheckIn(crawl.Bars[0], servertest.StartTime).RequireSuccess()

	assert.True(t, crawl.GetLiveState(mia).Stops[0].HasCheckedIn)
}

func TestQueuedCheckInFromLongBeforeStartIsAnOrdinaryOne(t *testing.T) {
	server := servertest.New(t)
	crawl := server.StartCrawl(openapi.CrawlModePlain, server.SignIn("alex"))

	checkIn := servertest.Decode[openapi.CheckIn](crawl.Organiser.ReplayCheckIn(crawl.Bars[0], servertest.StartTime.AddDate(0, 0, -1)))

	assert.Nil(t, checkIn.CrawlID)
}

func TestCheckInTappedAfterTheFinishIsAnOrdinaryOne(t *testing.T) {
	server := servertest.New(t)
	crawl := server.StartCrawl(openapi.CrawlModePlain, server.SignIn("alex"))
	crawl.Transition("end")
	server.Clock.Advance(time.Minute)

	checkIn := servertest.Decode[openapi.CheckIn](crawl.CheckInHere(crawl.Organiser, crawl.Bars[0].Point()))

	assert.Nil(t, checkIn.CrawlID)
	assert.Zero(t, crawl.GetResults(crawl.Organiser).ReachedStopCount)
}

func TestCrawlIDAloneChecksInAtTheStopWhereTheUserStands(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	crawl.VisitStops(alex, 0)

	message := crawl.CheckInHere(mia, geo.Offset(crawl.Bars[1].Point(), 135, 250)).RequireError(http.StatusConflict, "too_far")
	checkIn := servertest.Decode[openapi.CheckIn](crawl.CheckInHere(mia, crawl.Bars[0].Point()))

	assert.Contains(t, message, "250 m from The King's Head")
	assert.Equal(t, &crawl.Stops[0].ID, checkIn.StopID)
	crawl.CheckInHere(mia, crawl.Bars[0].Point()).RequireError(http.StatusConflict, "cooldown")
}

func TestNonParticipantCannotCheckInToACrawl(t *testing.T) {
	server := servertest.New(t)
	crawl, stranger := server.StartCrawl(openapi.CrawlModePlain, server.SignIn("alex")), server.SignIn("sam")
	input := servertest.NewCheckInInput(crawl.Bars[0])
	input.CrawlID = &crawl.ID

	stranger.Post("/check-ins", input).RequireError(http.StatusNotFound, "crawl_not_found")
	crawl.CheckInHere(stranger, crawl.Bars[0].Point()).RequireError(http.StatusNotFound, "crawl_not_found")
}
