package generator_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func buildInput(vibe openapi.Vibe, stopCount int, bars []model.Bar) openapi.GeneratorInput {
	input := openapi.GeneratorInput{
		Vibe: vibe, StopCount: stopCount, Lat: servertest.HelsinkiCenter.Lat, Lon: servertest.HelsinkiCenter.Lon,
		Bars: []openapi.CandidateBar{},
	}
	for _, bar := range bars {
		input.Bars = append(input.Bars, openapi.CandidateBar{ID: bar.ID})
	}
	return input
}

// insertRow stores bars 50 m apart, eastwards from the centre.
func insertRow(server *servertest.Server, bars ...model.Bar) []model.Bar {
	for index, bar := range bars {
		bars[index] = server.InsertBar(servertest.OffsetEast(float64(50*index)), bar)
	}
	return bars
}

// loadHelsinki returns a user and 40 bars near the centre of Helsinki.
func loadHelsinki(t *testing.T) (*servertest.Server, servertest.User, []model.Bar) {
	server := servertest.New(t)
	servertest.LoadHelsinki(t, server.DB)
	var bars []model.Bar
	require.NoError(t, server.DB.Order("point(lon, lat) <-> point(24.9445, 60.1699)").Limit(40).Find(&bars).Error)
	return server, server.SignIn("alex"), bars
}

func generateCrawl(user servertest.User, input openapi.GeneratorInput) openapi.Crawl {
	return servertest.Decode[openapi.Crawl](user.Post("/crawls/generate", input))
}

func listStopNames(crawl openapi.Crawl) []string {
	var names []string
	for _, stop := range crawl.Stops {
		names = append(names, stop.Bar.Name)
	}
	return names
}

func TestAcceptance5CocktailsGivesADraftFromTheNearbyListWithARoute(t *testing.T) {
	_, alex, bars := loadHelsinki(t)
	input := buildInput(openapi.VibeCocktails, 4, bars)

	crawl := generateCrawl(alex, input)

	assert.Equal(t, openapi.CrawlStateDraft, crawl.State)
	assert.Equal(t, "Cocktail night in Helsinki", crawl.Title)
	assert.True(t, crawl.Generated)
	assert.NotEmpty(t, crawl.RouteGeometry)
	assert.False(t, crawl.IsEstimate)
	require.Len(t, crawl.Stops, 4)
	for _, stop := range crawl.Stops {
		assert.Contains(t, input.Bars, openapi.CandidateBar{ID: *stop.BarID})
		assert.Contains(t, []openapi.BarKind{openapi.BarKindCocktail, openapi.BarKindBar}, stop.Bar.Kind)
	}
}

func TestEveryVibePlansEightOpenStopsInHelsinki(t *testing.T) {
	_, alex, bars := loadHelsinki(t)

	for _, vibe := range []openapi.Vibe{openapi.VibeCheap, openapi.VibeCocktails, openapi.VibeDive, openapi.VibeClubbing, openapi.VibeMixed} {
		crawl := generateCrawl(alex, buildInput(vibe, 8, bars))

		assert.Len(t, crawl.Stops, 8, vibe)
		for _, stop := range crawl.Stops {
			assert.NotEqual(t, new(true), stop.IsClosedOnArrival, "%s: %s", vibe, stop.Bar.Name)
		}
	}
}

func TestUnknownRepeatedAndClosedBarsAreDropped(t *testing.T) {
	server := servertest.New(t)
	bars := insertRow(server, model.Bar{Name: "A"}, model.Bar{Name: "Closed", OpeningHours: new("10:00-18:00")}, model.Bar{Name: "B"})

	crawl := generateCrawl(server.SignIn("alex"), buildInput(openapi.VibeMixed, 4, append(bars, model.Bar{ID: "n-404"}, bars[0])))

	assert.Equal(t, []string{"A", "B"}, listStopNames(crawl))
}

func TestFewerThanTwoUsableBarsGiveNoPlan(t *testing.T) {
	server := servertest.New(t)
	bars := insertRow(server, model.Bar{Name: "Bar", Kind: model.BarKindBar}, model.Bar{Name: "Pub"})

	for _, sent := range [][]model.Bar{bars, nil} {
		response := server.SignIn("alex").Post("/crawls/generate", buildInput(openapi.VibeCocktails, 3, sent))

		assert.Equal(t, "Couldn't build a plan, try another vibe.", response.RequireError(http.StatusBadRequest, "no_plan"))
	}
	assert.Zero(t, server.CountRows("crawls"))
}

func TestOpeningHoursDecideTheOrder(t *testing.T) {
	server := servertest.New(t)
	bars := insertRow(server,
		model.Bar{Name: "Opens late", OpeningHours: new("21:30-02:00")}, model.Bar{Name: "Closes early", OpeningHours: new("12:00-21:00")},
		model.Bar{Name: "Any time"})

	crawl := generateCrawl(server.SignIn("alex"), buildInput(openapi.VibeMixed, 3, bars))

	assert.Equal(t, []string{"Closes early", "Any time", "Opens late"}, listStopNames(crawl))
}

func TestClubbingEndsAtAClub(t *testing.T) {
	server := servertest.New(t)
	bars := insertRow(server, model.Bar{Name: "Club", Kind: model.BarKindClub}, model.Bar{Name: "A"}, model.Bar{Name: "B"})

	crawl := generateCrawl(server.SignIn("alex"), buildInput(openapi.VibeClubbing, 3, bars))

	assert.Equal(t, []string{"B", "A", "Club"}, listStopNames(crawl))
}

func TestACompactWalkIsPreferred(t *testing.T) {
	server := servertest.New(t)
	bars := append(insertRow(server, model.Bar{Name: "A"}, model.Bar{Name: "B"}, model.Bar{Name: "C"}),
		server.InsertBar(servertest.OffsetEast(-900), model.Bar{Name: "Outlier"}))

	assert.Equal(t, []string{"A", "B", "C"}, listStopNames(generateCrawl(server.SignIn("alex"), buildInput(openapi.VibeMixed, 3, bars))))
}

func TestTagVotesOutweighAShortDetour(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	bars := insertRow(server, model.Bar{Name: "A"}, model.Bar{Name: "B"}, model.Bar{Name: "C"}, model.Bar{Name: "D"}, model.Bar{Name: "Voted"})
	require.NoError(t, server.DB.Create(&model.TagVote{BarID: bars[4].ID, Tag: model.VoteTagDive, UserID: alex.ID}).Error)

	assert.Contains(t, listStopNames(generateCrawl(alex, buildInput(openapi.VibeDive, 3, bars))), "Voted")
}

func TestTryAnotherGivesTheSameDraftADifferentPlan(t *testing.T) {
	server, alex, bars := loadHelsinki(t)
	input := buildInput(openapi.VibeMixed, 4, bars)
	previous := generateCrawl(alex, input)
	input.ReplaceCrawlID = new(previous.ID)

	for range 5 {
		next := generateCrawl(alex, input)

		require.Len(t, next.Stops, 4)
		assert.NotElementsMatch(t, listStopNames(previous), listStopNames(next))
		previous = next
	}
	assert.Equal(t, 1, server.CountRows("crawls"))
}

func TestTryAnotherOnTheDraftOfAnotherUserIsNotFound(t *testing.T) {
	server, alex, bars := loadHelsinki(t)
	input := buildInput(openapi.VibeMixed, 3, bars)
	input.ReplaceCrawlID = new(generateCrawl(alex, input).ID)

	assert.Equal(t, http.StatusNotFound, server.SignIn("mia").Post("/crawls/generate", input).Status)
}

func TestSurpriseRaceHidesItsRouteFromTheOrganiserAlsoAfterTryAnother(t *testing.T) {
	server, alex, bars := loadHelsinki(t)
	input := buildInput(openapi.VibeMixed, 4, bars)
	input.IsSurprise = new(true)
	first := generateCrawl(alex, input)
	input.IsSurprise, input.ReplaceCrawlID = nil, &first.ID

	for _, crawl := range []openapi.Crawl{first, generateCrawl(alex, input)} {
		assert.Equal(t, openapi.CrawlModeRace, crawl.Mode)
		assert.Len(t, crawl.Teams, 2)
		assert.Nil(t, crawl.RouteGeometry)
		for _, stop := range crawl.Stops[1:] {
			assert.Equal(t, openapi.Stop{ID: stop.ID, Order: stop.Order, Minutes: stop.Minutes, IsHidden: true}, stop)
		}
	}
	assert.Equal(t, 4, server.CountRows("(SELECT FROM stops WHERE clue <> '' AND challenge_text <> '') AS drafted"))
}

func TestGoNowReturnsALiveCrawlWithAJoinCode(t *testing.T) {
	_, alex, bars := loadHelsinki(t)
	input := buildInput(openapi.VibeMixed, 4, bars)
	input.StartNow = new(true)

	crawl := generateCrawl(alex, input)

	assert.Equal(t, openapi.CrawlStateLive, crawl.State)
	assert.Len(t, *crawl.JoinCode, 8)
}

func TestSurpriseRaceCannotStartNow(t *testing.T) {
	input := buildInput(openapi.VibeMixed, 4, nil)
	input.StartNow, input.IsSurprise = new(true), new(true)

	servertest.New(t).SignIn("alex").Post("/crawls/generate", input).RequireError(http.StatusBadRequest, "cannot_start_now")
}

func TestReplayReturnsTheFirstCrawl(t *testing.T) {
	_, alex, bars := loadHelsinki(t)
	alex.Client = alex.WithIdempotencyKey("generate-once")
	first := generateCrawl(alex, buildInput(openapi.VibeMixed, 4, bars))

	assert.Equal(t, first.ID, generateCrawl(alex, buildInput(openapi.VibeMixed, 4, nil)).ID)
}
