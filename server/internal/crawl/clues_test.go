package crawl_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func draftClues(crawl *servertest.Crawl, bars ...model.Bar) []string {
	var barIDs, clues []string
	for _, bar := range bars {
		barIDs = append(barIDs, bar.ID)
	}
	for _, draft := range servertest.Decode[openapi.ClueDraftList](crawl.Organiser.Post("/clue-drafts", map[string]any{"barIds": barIDs})).Items {
		clues = append(clues, draft.Clue)
	}
	return clues
}

// saveClues saves bars as the stops of a race, each with its clue of clues.
func saveClues(crawl *servertest.Crawl, clues []string, bars ...model.Bar) {
	update := newUpdate(crawl, bars...)
	for position := range bars {
		(*update.Stops)[position].Clue = &clues[position]
	}
	crawl.Crawl = servertest.Decode[openapi.Crawl](crawl.Organiser.Put(crawl.GetPath(""), update))
}

func startRaceWithClues(server *servertest.Server, suffix string) *servertest.Crawl {
	crawl := server.PublishCrawl(openapi.CrawlModeRace, server.SignIn("alex"))
	crawl.Join(server.SignIn("mia"), &crawl.Teams[0].ID).RequireSuccess()
	crawl.Join(server.SignIn("jon"), &crawl.Teams[1].ID).RequireSuccess()
	clues := draftClues(crawl, crawl.Bars...)
	clues[1] += suffix
	saveClues(crawl, clues, crawl.Bars...)
	crawl.Transition("start")
	return crawl
}

func TestDraftedCluesFollowAReorderInTheEditor(t *testing.T) {
	server := servertest.New(t)
	crawl := server.CreateDraft(server.SignIn("alex"), openapi.CrawlModeRace, 3)
	bars, clues := crawl.Bars, draftClues(crawl, crawl.Bars...)

	saveClues(crawl, []string{clues[2], clues[1], clues[0]}, bars[2], bars[1], bars[0])

	expected := draftClues(crawl, bars[2], bars[1])
	assert.Equal(t, expected, []string{*crawl.Stops[0].Clue, *crawl.Stops[1].Clue})
}

func TestEditedDraftKeepsItsOwnWordsAndGetsTheNewDirection(t *testing.T) {
	crawl := startRaceWithClues(servertest.New(t), " Mind the crown!")

	view := servertest.Decode[openapi.Crawl](reorderStops(crawl, 0, 2, 1))

	assert.Equal(t,
		"Head about 400 m south-west, as the crow flies. Look for a pub. The sign reads “T•• K•••• H•••”. Mind the crown!", *view.Stops[2].Clue)
}

func TestDraftedClueFollowsAReorderAfterTheMapDataChanged(t *testing.T) {
	server := servertest.New(t)
	crawl := startRaceWithClues(server, "")
	server.InsertStopBar("The Keg's Home", geo.Offset(crawl.Bars[1].Point(), 0, 20))
	require.NoError(t, server.DB.Model(&crawl.Bars[1]).Update("street", "Vilhonkatu").Error)

	view := servertest.Decode[openapi.Crawl](reorderStops(crawl, 0, 2, 1))

	assert.Contains(t, *view.Stops[2].Clue, "400 m south-west")
}
