package visibility_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// visitAndShare has the rival do everything at a stop that could betray it.
func visitAndShare(server *servertest.Server, crawl *servertest.Crawl, rival servertest.User, position int) {
	crawl.VisitStops(rival, position)
	crawl.AddPhoto(rival)
	rival.Put(crawl.GetStopPath(position, "/challenge"), openapi.ChallengeInput{}).RequireSuccess()
	bar := crawl.Bars[position]
	rival.Put(crawl.GetPath("/position"), openapi.PositionInput{Lat: bar.Lat, Lon: bar.Lon}).RequireSuccess()
	// After the cooldown, a second check-in is an ordinary one that is not linked to the stop.
	server.Clock.Advance(30 * time.Minute)
	rival.CheckIn(bar).RequireSuccess()
	rival.Put(crawl.GetPath("/position"), openapi.PositionInput{Lat: bar.Lat, Lon: bar.Lon}).RequireSuccess()
}

func signInFriends(server *servertest.Server) (alex, mia, jon servertest.User) {
	alex, mia, jon = server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon")
	server.MakeFriends(alex, mia, jon)
	jon.Patch("/me", openapi.MeUpdate{ShareLocation: new(true)}).RequireSuccess()
	return alex, mia, jon
}

func TestRacerLearnsNothingOfAHiddenStopFromAnyGetOperation(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon := signInFriends(server)
	crawl := server.CreateDraft(alex, openapi.CrawlModeRace, 4)
	for position := range crawl.Bars {
		hours := fmt.Sprintf("Mo-Su 1%d:00-05:00", position)
		require.NoError(t, server.DB.Model(&crawl.Bars[position]).Update("opening_hours", hours).Error)
	}
	audit := newAudit(server, mia, jon, crawl.Bars)
	audit.crawl = crawl

	crawl.Transition("publish")
	crawl.Join(mia, &crawl.Teams[0].ID).RequireSuccess()
	crawl.Join(jon, &crawl.Teams[1].ID).RequireSuccess()
	audit.checkStage("published", 1, 1)

	crawl.Transition("start")
	for position := range crawl.Bars {
		visitAndShare(server, crawl, jon, position)
	}
	audit.checkStage("rival has finished", 1, 1)

	crawl.VisitStops(mia, 0)
	audit.checkStage("at the meeting point", 1, 2)

	mia.Post(crawl.GetPath("/guesses"), openapi.GuessInput{Name: "kings hed"}).RequireSuccess()
	audit.checkStage("clue solved", 2, 2)

	alex.Put(crawl.GetPath("/organiser"), openapi.UserReference{UserID: mia.ID}).RequireSuccess()
	crawl.VisitStops(mia, 1)
	audit.checkStage("role inherited", 2, 3)

	mia.Post(crawl.GetPath("/teams/"+crawl.Teams[0].ID.String()+"/reveal"), nil).RequireSuccess()
	audit.checkStage("stop revealed", 3, 3)

	mia.Post(crawl.GetPath("/end"), nil).RequireSuccess()
	audit.checkStage("finished", 4, 4)
}

func TestSurpriseOrganiserLearnsNothingOfAHiddenStopFromAnyGetOperation(t *testing.T) {
	server := servertest.New(t)
	alex, _, jon := signInFriends(server)
	input := openapi.GeneratorInput{Vibe: openapi.VibeMixed, StopCount: 3, Lat: 60.17, Lon: 24.94, IsSurprise: new(true)}
	var bars []model.Bar
	for index, name := range servertest.StopBarNames {
		bars = append(bars, server.InsertStopBar(name, geo.Offset(geo.Point{Lat: 60.1712, Lon: 24.94}, 10, float64(index*300))))
		input.Bars = append(input.Bars, openapi.CandidateBar{ID: bars[index].ID})
	}
	audit := newAudit(server, alex, jon, bars)

	crawl := &servertest.Crawl{Crawl: servertest.Decode[openapi.Crawl](alex.Post("/crawls/generate", input)), Organiser: alex}
	audit.crawl = crawl
	assert.True(t, crawl.Stops[1].IsHidden)
	audit.checkStage("draft", 1, 1)
	alex.Post(crawl.GetPath("/rematch"), nil).RequireError(http.StatusConflict, "wrong_state")
	update := openapi.CrawlUpdate{Version: crawl.Version, Title: crawl.Title, Mode: openapi.CrawlModePlain}
	alex.Put(crawl.GetPath(""), update).RequireError(http.StatusForbidden, "route_hidden")

	crawl.Transition("publish")
	crawl.Join(alex, &crawl.Teams[0].ID).RequireSuccess()
	crawl.Join(jon, &crawl.Teams[1].ID).RequireSuccess()
	audit.checkStage("published", 1, 1)

	crawl.Transition("start")
	require.NoError(t, server.DB.Joins("JOIN stops ON stops.bar_id = bars.id").Order("position").Find(&crawl.Bars).Error)
	for position := range crawl.Bars {
		visitAndShare(server, crawl, jon, position)
	}
	crawl.VisitStops(alex, 0)
	audit.checkStage("rival has finished", 1, 2)
	alex.Put(crawl.GetStopPath(2, "/bar"), openapi.StopBarInput{BarID: bars[0].ID}).RequireError(http.StatusForbidden, "route_hidden")

	crawl.Transition("end")
	assert.True(t, servertest.Decode[openapi.Crawl](alex.Post(crawl.GetPath("/rematch"), nil)).Stops[1].IsHidden)
}

func TestCancelledRaceKeepsItsStopsHidden(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon := signInFriends(server)
	crawl := server.PublishCrawl(openapi.CrawlModeRace, alex, mia)
	audit := newAudit(server, mia, jon, crawl.Bars)
	audit.crawl = crawl

	alex.Post(crawl.GetPath("/cancel"), nil).RequireSuccess()

	audit.checkStage("cancelled", 1, 1)
}

func TestUserAddedBarStaysUnknownWhileItsStopIsHidden(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon := signInFriends(server)
	crawl := server.StartRace(alex, []servertest.User{mia}, []servertest.User{jon})
	added := servertest.Decode[openapi.Bar](alex.Post("/bars", openapi.BarInput{Name: "Secret Cellar", Kind: openapi.BarKindBar, Lat: 60.16, Lon: 24.93}))
	alex.Put(crawl.GetStopPath(1, "/bar"), openapi.StopBarInput{BarID: added.ID}).RequireSuccess()
	crawl.VisitStops(mia, 0)

	mia.Get("/bars/"+added.ID).RequireError(http.StatusNotFound, "bar_not_found")
	crawl.CheckInHere(mia, geo.Point{Lat: added.Lat, Lon: added.Lon}).RequireSuccess()
	mia.Get("/bars/" + added.ID).RequireSuccess()
}

func TestRivalsEarlierCheckInAtAHiddenBarStaysVisible(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon := signInFriends(server)
	crawl := server.StartRace(alex, []servertest.User{mia}, []servertest.User{jon})
	lastWeek := servertest.StartTime.AddDate(0, 0, -6)
	jon.ReplayCheckIn(crawl.Bars[1], lastWeek).RequireSuccess()
	crawl.VisitStops(jon, 0, 1)

	visits := servertest.Decode[openapi.BarDetail](mia.Get("/bars/" + crawl.Bars[1].ID)).FriendVisits

	require.Len(t, visits, 1)
	assert.Equal(t, lastWeek, visits[0].LastCheckInAt)
}
