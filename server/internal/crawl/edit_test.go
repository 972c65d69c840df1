package crawl_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func insertSpareBar(server *servertest.Server) model.Bar {
	return server.InsertStopBar("Bier-Bier", geo.Point{Lat: 60.166, Lon: 24.95})
}

func newUpdate(crawl *servertest.Crawl, bars ...model.Bar) openapi.CrawlUpdate {
	stops := []openapi.StopInput{}
	for _, bar := range bars {
		stops = append(stops, openapi.StopInput{BarID: bar.ID})
	}
	return openapi.CrawlUpdate{Version: crawl.Version, Title: crawl.Title, Mode: crawl.Mode, Stops: &stops}
}

func listBarIDs(view openapi.Crawl) []string {
	var barIDs []string
	for _, stop := range view.Stops {
		barIDs = append(barIDs, *stop.BarID)
	}
	return barIDs
}

func TestCreateAppliesTheDefaults(t *testing.T) {
	server := servertest.New(t)
	input := openapi.CrawlInput{Title: "  Friday   Night ", Mode: openapi.CrawlModeGolf, Stops: []openapi.StopInput{{BarID: insertSpareBar(server).ID}}}

	view := servertest.Decode[openapi.Crawl](server.SignIn("alex").Post("/crawls", input))

	assert.Equal(t, "Friday Night", view.Title)
	assert.Equal(t, openapi.CrawlStateDraft, view.State)
	assert.Equal(t, servertest.StartTime, view.StartAt)
	assert.Equal(t, new(3), view.Stops[0].Par)
	assert.Equal(t, 45, view.Stops[0].Minutes)
	assert.Regexp(t, "^[A-Z2-9]{8}$", *view.JoinCode)
	assert.Equal(t, servertest.PublicURL+"/join/"+*view.JoinCode, *view.JoinURL)
}

func TestCreateRefusesInvalidInput(t *testing.T) {
	server := servertest.New(t)
	alex, stop := server.SignIn("alex"), openapi.StopInput{BarID: insertSpareBar(server).ID}
	changesByCode := map[string]func(*openapi.CrawlInput){
		"missing_name":   func(input *openapi.CrawlInput) { input.Title = "   " },
		"duplicate_stop": func(input *openapi.CrawlInput) { input.Stops = append(input.Stops, stop) },
		"duplicate_team": func(input *openapi.CrawlInput) { input.Teams = &[]openapi.TeamInput{{Name: "Owls"}, {Name: "owls "}} },
		"invalid_start":  func(input *openapi.CrawlInput) { input.StartAt = new(servertest.StartTime.AddDate(6, 0, 0)) },
	}
	for code, change := range changesByCode {
		input := openapi.CrawlInput{Title: "Friday", Mode: openapi.CrawlModeRace, Stops: []openapi.StopInput{stop}}
		change(&input)
		alex.Post("/crawls", input).RequireError(http.StatusBadRequest, code)
	}
	assert.Zero(t, server.CountRows("crawls"))
}

func TestTitleLimitCountsCharacters(t *testing.T) {
	alex := servertest.New(t).SignIn("alex")
	input := openapi.CrawlInput{Title: strings.Repeat("酒", 60), Mode: openapi.CrawlModePlain, Stops: []openapi.StopInput{}}

	alex.Post("/crawls", input).RequireSuccess()
	input.Title += "酒"

	assert.Equal(t, http.StatusBadRequest, alex.Post("/crawls", input).Status)
}

func TestReplayedCreateReturnsTheSameDraft(t *testing.T) {
	server := servertest.New(t)
	client := server.SignIn("alex").WithIdempotencyKey("create-1")
	input := openapi.CrawlInput{Title: "Friday", Mode: openapi.CrawlModePlain, Stops: []openapi.StopInput{}}

	first := servertest.Decode[openapi.Crawl](client.Post("/crawls", input))
	second := servertest.Decode[openapi.Crawl](client.Post("/crawls", input))

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, 1, server.CountRows("crawls"))
}

func TestAcceptance12ReorderRecalculatesTheRoute(t *testing.T) {
	server := servertest.New(t)
	crawl := server.CreateDraft(server.SignIn("alex"), openapi.CrawlModePlain, 3)
	bars := crawl.Bars

	view := servertest.Decode[openapi.Crawl](crawl.Organiser.Put(crawl.GetPath(""), newUpdate(crawl, bars[2], bars[0], bars[1])))

	assert.Equal(t, []string{bars[2].ID, bars[0].ID, bars[1].ID}, listBarIDs(view))
	assert.Equal(t, crawl.Stops[2].ID, view.Stops[0].ID)
	assert.Nil(t, view.Stops[0].Leg)
	assert.InDelta(t, *crawl.RouteDistanceM*3/2, *view.RouteDistanceM, 3)
	assert.NotEqual(t, crawl.RouteGeometry, view.RouteGeometry)
}

func TestOneOfTwoParallelEditsIsRefusedAsStale(t *testing.T) {
	server := servertest.New(t)
	crawl := server.PublishCrawl(openapi.CrawlModePlain, server.SignIn("alex"))
	sendEdit := func() servertest.Response {
		return crawl.Organiser.Put(crawl.GetPath(""), newUpdate(crawl, crawl.Bars[:2]...))
	}

	assert.Equal(t, 1, servertest.CountSuccesses(servertest.SendInParallel(sendEdit, sendEdit)))
	sendEdit().RequireError(http.StatusConflict, "stale_edit")
}

func TestUpcomingCrawlKeepsTwoStops(t *testing.T) {
	server := servertest.New(t)
	crawl := server.PublishCrawl(openapi.CrawlModePlain, server.SignIn("alex"))

	crawl.Organiser.Put(crawl.GetPath(""), newUpdate(crawl, crawl.Bars[0])).RequireError(http.StatusConflict, "too_few_stops")
}

func TestModeIsFixedAtStart(t *testing.T) {
	server := servertest.New(t)
	crawl := server.StartCrawl(openapi.CrawlModePlain, server.SignIn("alex"))
	update := openapi.CrawlUpdate{Version: crawl.Version, Title: crawl.Title, Mode: openapi.CrawlModeGolf}

	crawl.Organiser.Put(crawl.GetPath(""), update).RequireError(http.StatusConflict, "wrong_state")
}

func TestEditKeepsTheMembersOfAKeptTeam(t *testing.T) {
	server := servertest.New(t)
	mia, jon := server.SignIn("mia"), server.SignIn("jon")
	crawl := server.PublishCrawl(openapi.CrawlModeRace, server.SignIn("alex"))
	crawl.Join(mia, &crawl.Teams[0].ID).RequireSuccess()
	crawl.Join(jon, &crawl.Teams[1].ID).RequireSuccess()
	update := newUpdate(crawl, crawl.Bars...)
	update.Teams = &[]openapi.TeamInput{{Name: "Bats"}, {ID: &crawl.Teams[0].ID, Name: "Night Owls", Color: new(openapi.TeamColorAmber)}}

	view := servertest.Decode[openapi.Crawl](crawl.Organiser.Put(crawl.GetPath(""), update))

	require.Len(t, view.Teams, 2)
	assert.Equal(t, openapi.TeamColorTeal, view.Teams[0].Color)
	assert.Equal(t, &view.Teams[1].ID, crawl.GetView(mia).MyTeamID)
	assert.Nil(t, crawl.GetView(jon).MyTeamID)
	assert.Len(t, mia.ListNotificationTexts(openapi.NotificationKindPlanChanged), 1)
}

func TestOnlyAnUnpublishedOrCancelledCrawlCanBeDeleted(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	crawl := server.PublishCrawl(openapi.CrawlModeRace, alex)

	alex.Delete(crawl.GetPath("")).RequireError(http.StatusConflict, "wrong_state")
	crawl.Transition("cancel")
	alex.Delete(crawl.GetPath("")).RequireSuccess()
	alex.Delete(server.CreateDraft(alex, openapi.CrawlModePlain, 2).GetPath("")).RequireSuccess()

	assert.Zero(t, server.CountRows("crawls"))
}

func TestRematchCopiesThePlanIntoTheMembersOwnDraft(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl := server.StartRace(server.SignIn("alex"), []servertest.User{mia}, []servertest.User{server.SignIn("jon")})
	mia.Post(crawl.GetPath("/rematch"), nil).RequireError(http.StatusConflict, "wrong_state")
	crawl.Transition("end")

	draft := servertest.Decode[openapi.Crawl](mia.Post(crawl.GetPath("/rematch"), nil))

	assert.Equal(t, openapi.CrawlStateDraft, draft.State)
	assert.Equal(t, mia.ID, draft.OrganiserID)
	assert.Equal(t, listBarIDs(crawl.Crawl), listBarIDs(draft))
	assert.Equal(t, new("Clue number 2"), draft.Stops[1].Clue)
	assert.Equal(t, "Foxes", draft.Teams[1].Name)
	assert.Equal(t, crawl.Stops, crawl.GetView(mia).Stops)
}

func TestTitleOfInvisibleCharactersIsRefused(t *testing.T) {
	alex := servertest.New(t).SignIn("alex")

	for _, title := range []string{"\u200b", "\a\u202e", "\u3000\ufeff", "\u3164"} {
		input := openapi.CrawlInput{Title: title, Mode: openapi.CrawlModePlain, Stops: []openapi.StopInput{}}
		alex.Post("/crawls", input).RequireError(http.StatusBadRequest, "missing_name")
	}
}

func TestTextsAreStoredWithoutControlCharacters(t *testing.T) {
	server := servertest.New(t)
	stop := openapi.StopInput{BarID: insertSpareBar(server).ID, Clue: new(" One\r\nTwo\x00 "), ChallengeText: new("\u200b")}
	input := openapi.CrawlInput{Title: "\u202e金曜日\x1b 👩\u200d🎤", Mode: openapi.CrawlModeRace, Stops: []openapi.StopInput{stop}}

	view := servertest.Decode[openapi.Crawl](server.SignIn("alex").Post("/crawls", input))

	assert.Equal(t, "金曜日 👩\u200d🎤", view.Title)
	assert.Equal(t, new("One\nTwo"), view.Stops[0].Clue)
	assert.Nil(t, view.Stops[0].ChallengeText)
}
