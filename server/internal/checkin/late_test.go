package checkin_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestQueuedCheckInOfARemovedMemberIsAnOrdinaryOne(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	input := servertest.NewCheckInInput(crawl.Bars[0])
	input.CrawlID, input.OccurredAt = &crawl.ID, new(server.Clock.Now())
	server.Clock.Advance(10 * time.Minute)
	alex.Delete(crawl.GetPath("/participants/" + mia.ID.String())).RequireSuccess()

	checkIn := servertest.Decode[openapi.CheckIn](mia.Post("/check-ins", input))

	assert.Nil(t, checkIn.CrawlID)
	assert.Equal(t, 10, mia.GetPointsTotal())
}

func TestEveryTapByCrawlIDIsAnOrdinaryCheckInOnceTheResultIsFinal(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl := server.StartRace(server.SignIn("alex"), []servertest.User{mia}, []servertest.User{server.SignIn("jon")})
	server.Clock.Advance(14 * time.Hour)

	for _, bar := range crawl.Bars {
		input := openapi.CheckInInput{CrawlID: &crawl.ID, Lat: bar.Lat, Lon: bar.Lon, AccuracyM: 10, OccurredAt: &servertest.StartTime}
		checkIn := servertest.Decode[openapi.CheckIn](mia.Post("/check-ins", input))

		assert.Equal(t, bar.ID, checkIn.Bar.ID)
		assert.Nil(t, checkIn.CrawlID)
	}
}

func TestCheckInAtALaterStopIsLinkedByASecondTapOnceTheEarlierStopHasArrived(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	server.Clock.Advance(40 * time.Minute)
	alex.CheckIn(crawl.Bars[1]).RequireSuccess()

	mia.ReplayCheckIn(crawl.Bars[0], servertest.StartTime).RequireSuccess()
	link := servertest.Decode[openapi.CheckIn](alex.CheckIn(crawl.Bars[1]))

	assert.Equal(t, &crawl.Stops[1].ID, link.StopID)
	assert.Equal(t, 10, alex.GetPointsTotal())
}
