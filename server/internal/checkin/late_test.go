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

// replaceSecondStop starts a race in which mia has reached the meeting point, and replaces the
// second stop's bar 10 minutes after the returned time.
func replaceSecondStop(server *servertest.Server, mia servertest.User) (crawl *servertest.Crawl, beforeReplacement time.Time) {
	crawl = server.StartRace(server.SignIn("alex"), []servertest.User{mia}, []servertest.User{server.SignIn("jon")})
	crawl.VisitStops(mia, 0)
	beforeReplacement = server.Clock.Now().Add(10 * time.Minute)
	server.Clock.Advance(20 * time.Minute)
	spare := server.InsertStopBar("Bier-Bier", servertest.OffsetEast(2000))
	crawl.Organiser.Put(crawl.GetStopPath(1, "/bar"), openapi.StopBarInput{BarID: spare.ID}).RequireSuccess()
	return crawl, beforeReplacement
}

func TestTapBeforeAReplacementCountsForTheStop(t *testing.T) {
	for name, hasBarID := range map[string]bool{"from Bar Detail": true, "by crawl id": false} {
		t.Run(name, func(t *testing.T) {
			server := servertest.New(t)
			mia := server.SignIn("mia")
			crawl, occurredAt := replaceSecondStop(server, mia)
			input := servertest.NewCheckInInput(crawl.Bars[1])
			input.OccurredAt = &occurredAt
			if !hasBarID {
				input.BarID, input.CrawlID = nil, &crawl.ID
			}

			checkIn := servertest.Decode[openapi.CheckIn](mia.Post("/check-ins", input))

			assert.Equal(t, crawl.Bars[1].ID, checkIn.Bar.ID)
			assert.Equal(t, &crawl.Stops[2].ID, crawl.GetLiveState(mia).NextStopID)
		})
	}
}

func TestTapAtTheOldBarAfterAReplacementIsAnOrdinaryOne(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl, _ := replaceSecondStop(server, mia)

	checkIn := servertest.Decode[openapi.CheckIn](mia.CheckIn(crawl.Bars[1]))

	assert.Nil(t, checkIn.StopID)
}
