package dataexport_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func getExport(user servertest.User) map[string]json.RawMessage {
	return servertest.Decode[map[string]json.RawMessage](user.Get("/me/export"))
}

func TestExportHoldsTheUsersRecords(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	crawl := server.StartCrawl(openapi.CrawlModeGolf, alex, mia)
	crawl.VisitStops(alex, 0)
	crawl.SaveScore(alex, 0, 17).RequireSuccess()
	crawl.SaveScore(mia, 0, 19).RequireSuccess()
	photo := crawl.AddPhoto(alex)
	alex.Put("/bars/"+crawl.Bars[1].ID+"/favourite", nil).RequireSuccess()

	export := getExport(alex)

	expectedTexts := map[string]string{
		"profile": alex.Email, "friendships": `"mia"`, "checkIns": `"lat":60.169`, "points": `"points":10`, "crawls": crawl.Title,
		"organisedStops": "Clue number 3", "golfScores": `"sips":17`, "photos": photo.StorageKey, "favourites": crawl.Bars[1].ID,
	}
	for section, expectedText := range expectedTexts {
		assert.Contains(t, string(export[section]), expectedText, section)
	}
	assert.NotContains(t, string(export["golfScores"]), `"sips":19`)
}

func TestExportWithholdsHiddenStopsFromARacerWhoInheritedTheRace(t *testing.T) {
	server := servertest.New(t)
	organiser, racer := server.SignIn("organiser"), server.SignIn("racer")
	crawl := server.StartRace(organiser, []servertest.User{racer}, []servertest.User{server.SignIn("rival")})
	organiser.Put(crawl.GetPath("/organiser"), openapi.UserReference{UserID: racer.ID}).RequireSuccess()

	stops := string(getExport(racer)["organisedStops"])

	assert.Contains(t, stops, crawl.Bars[0].ID)
	assert.NotContains(t, stops, crawl.Bars[1].ID)
	assert.NotContains(t, stops, "Clue number 2")
}
