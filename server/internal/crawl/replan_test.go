package crawl_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func startRace(server *servertest.Server) (crawl *servertest.Crawl, mia, jon servertest.User) {
	mia, jon = server.SignIn("mia"), server.SignIn("jon")
	return server.StartRace(server.SignIn("alex"), []servertest.User{mia}, []servertest.User{jon}), mia, jon
}

func reorderStops(crawl *servertest.Crawl, positions ...int) servertest.Response {
	var stopIDs []uuid.UUID
	for _, position := range positions {
		stopIDs = append(stopIDs, crawl.Stops[position].ID)
	}
	return crawl.Organiser.Put(crawl.GetPath("/stop-order"), openapi.StopOrderInput{StopIds: stopIDs})
}

func TestReplacedStopKeepsScoresProgressAndPoints(t *testing.T) {
	server := servertest.New(t)
	alex, mia, spare := server.SignIn("alex"), server.SignIn("mia"), insertSpareBar(server)
	crawl := server.StartCrawl(openapi.CrawlModeGolf, alex, mia)
	crawl.VisitStops(mia, 0, 1)
	crawl.SaveScore(mia, 1, 4).RequireSuccess()

	alex.Put(crawl.GetStopPath(1, "/bar"), openapi.StopBarInput{BarID: spare.ID}).RequireSuccess()

	state := crawl.GetLiveState(mia)
	assert.Equal(t, []string{crawl.Bars[0].ID, spare.ID, crawl.Bars[2].ID}, listBarIDs(state.Crawl))
	assert.Greater(t, *state.Crawl.RouteDistanceM, *crawl.RouteDistanceM)
	assert.Equal(t, &crawl.Stops[2].ID, state.NextStopID)
	assert.Equal(t, 2, state.Golf.Rows[0].GolfScore)
	assert.Equal(t, 20, state.MyPoints)
	assert.Equal(t, []string{"Alex swapped a stop in Friday Night."}, mia.ListNotificationTexts(openapi.NotificationKindPlanChanged))
}

func TestDroppedHoleCountsForNobodyAndPointsStay(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModeGolf, alex, mia)
	crawl.VisitStops(mia, 0, 1)
	crawl.SaveScore(mia, 0, 3).RequireSuccess()
	crawl.SaveScore(mia, 1, 9).RequireSuccess()

	alex.Delete(crawl.GetStopPath(1, "")).RequireSuccess()

	state := crawl.GetLiveState(mia)
	assert.Equal(t, 7, state.Golf.TotalPar)
	assert.Zero(t, state.Golf.Rows[0].GolfScore)
	assert.Equal(t, &crawl.Stops[2].ID, state.NextStopID)
	assert.Equal(t, 20, state.MyPoints)
	crawl.SaveScore(alex, 1, 2).RequireError(http.StatusNotFound, "stop_not_found")
	alex.Delete(crawl.GetStopPath(2, "")).RequireError(http.StatusConflict, "too_few_stops")
}

func TestAddedStopBecomesTheNextOneAfterTheLast(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
	crawl.VisitStops(alex, 0, 1, 2)
	alex.Post(crawl.GetPath("/stops"), openapi.StopInput{BarID: crawl.Bars[0].ID}).RequireError(http.StatusBadRequest, "duplicate_stop")

	view := servertest.Decode[openapi.Crawl](alex.Post(crawl.GetPath("/stops"), openapi.StopInput{BarID: insertSpareBar(server).ID}))

	require.Len(t, view.Stops, 4)
	assert.Positive(t, view.Stops[3].Leg.DistanceM)
	assert.Equal(t, &view.Stops[3].ID, crawl.GetLiveState(alex).NextStopID)
}

func TestReorderMovesOnlyStopsThatNobodyHasReached(t *testing.T) {
	crawl, mia, _ := startRace(servertest.New(t))
	crawl.VisitStops(mia, 0)

	reorderStops(crawl, 1, 0, 2).RequireError(http.StatusConflict, "stop_reached")
	reorderStops(crawl, 0, 1).RequireError(http.StatusBadRequest, "invalid_order")
	reorderStops(crawl, 0, 1, 1).RequireError(http.StatusBadRequest, "invalid_order")
	view := servertest.Decode[openapi.Crawl](reorderStops(crawl, 0, 2, 1))

	assert.Equal(t, []string{crawl.Bars[0].ID, crawl.Bars[2].ID, crawl.Bars[1].ID}, listBarIDs(view))
}

func TestReplacedRaceStopGetsANewClueAndIsHiddenAgain(t *testing.T) {
	server := servertest.New(t)
	crawl, mia, jon := startRace(server)
	crawl.VisitStops(jon, 0, 1)
	crawl.VisitStops(mia, 0)
	mia.Post(crawl.GetPath("/guesses"), openapi.GuessInput{Name: "kings head"}).RequireSuccess()

	crawl.Organiser.Put(crawl.GetStopPath(1, "/bar"), openapi.StopBarInput{BarID: insertSpareBar(server).ID}).RequireSuccess()

	stop := crawl.GetView(mia).Stops[1]
	assert.True(t, stop.IsHidden)
	assert.Contains(t, *stop.Clue, "Look for a pub")
	assert.False(t, crawl.GetView(jon).Stops[1].IsHidden)
	assert.Equal(t, new("Clue number 3"), crawl.GetView(jon).Stops[2].Clue)
}

func TestDraftedClueFollowsAChangeOfThePreviousStop(t *testing.T) {
	server := servertest.New(t)
	crawl, _, _ := startRace(server)
	input := openapi.StopBarInput{BarID: insertSpareBar(server).ID}
	before := servertest.Decode[openapi.Crawl](crawl.Organiser.Put(crawl.GetStopPath(2, "/bar"), input))

	after := servertest.Decode[openapi.Crawl](crawl.Organiser.Delete(crawl.GetStopPath(1, "")))

	assert.Contains(t, *before.Stops[2].Clue, " south")
	assert.NotEqual(t, before.Stops[2].Clue, after.Stops[1].Clue)
}

func TestFinalStopIsFixedOnceATeamHasFinished(t *testing.T) {
	server := servertest.New(t)
	crawl, mia, _ := startRace(server)
	crawl.VisitStops(mia, 0, 1, 2)

	crawl.Organiser.Post(crawl.GetPath("/stops"), openapi.StopInput{BarID: insertSpareBar(server).ID}).RequireError(http.StatusConflict, "race_won")
	crawl.Organiser.Delete(crawl.GetStopPath(2, "")).RequireError(http.StatusConflict, "race_won")
	crawl.Organiser.Delete(crawl.GetStopPath(1, "")).RequireSuccess()

	assert.Equal(t, 80, mia.GetPointsTotal())
}

func TestDroppingTheFinalStopFinishesATeamAtThePreviousOne(t *testing.T) {
	crawl, mia, _ := startRace(servertest.New(t))
	crawl.VisitStops(mia, 0, 1)

	crawl.Organiser.Delete(crawl.GetStopPath(2, "")).RequireSuccess()

	assert.Equal(t, &crawl.Teams[0].ID, crawl.GetResults(mia).WinnerTeamID)
}
