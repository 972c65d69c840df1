package bar_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func addBar(user servertest.User, name string, point geo.Point) servertest.Response {
	return user.Post("/bars", openapi.BarInput{Name: name, Kind: openapi.BarKindBar, Lat: point.Lat, Lon: point.Lon})
}

// publishWithAddedBar returns a crawl whose second stop is a bar that organiser has just added at center.
func publishWithAddedBar(server *servertest.Server, organiser servertest.User, mode openapi.CrawlMode) (openapi.Crawl, string) {
	barID := servertest.Decode[openapi.Bar](addBar(organiser, "Secret Cellar", center)).ID
	first := server.InsertBar(servertest.OffsetEast(900), model.Bar{Name: "Kaisla"})
	return publishCrawl(organiser, openapi.CrawlInput{
		Title: "Night", Mode: mode, Stops: []openapi.StopInput{{BarID: first.ID}, {BarID: barID, Clue: new("Downstairs")}},
	}), barID
}

func TestAddedBarHasACleanNameAndTheTimeZoneOfItsTown(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadTowns(t, server.DB, "Munich")

	added := servertest.Decode[openapi.Bar](addBar(server.SignIn("alex"), "  Zum \n Keller ", geo.Point{Lat: 48.1, Lon: 11.6}))

	assert.Regexp(t, `^u-\d+$`, added.ID)
	assert.Equal(t, "Zum Keller", added.Name)
	assert.Equal(t, "Europe/Berlin", added.TimeZone)
}

func TestAddedBarIsVisibleOnlyToItsCreatorAtFirst(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	added := servertest.Decode[openapi.Bar](addBar(alex, "Secret Cellar", center))

	assert.Len(t, listNearby(alex, center, "radius=500").Items, 1)
	assert.True(t, getDetail(alex, added.ID).IsUserAdded)
	assert.Empty(t, listNearby(mia, center, "radius=500").Items)
	mia.Get("/bars/"+added.ID).RequireError(http.StatusNotFound, "bar_not_found")
}

func TestAddedBarIsVisibleToTheMembersOfItsCrawl(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl, barID := publishWithAddedBar(server, server.SignIn("alex"), openapi.CrawlModePlain)

	joinCrawl(mia, crawl)

	assert.Equal(t, "Secret Cellar", getDetail(mia, barID).Bar.Name)
}

func TestAddedBarAtAHiddenRaceStopStaysHidden(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl, barID := publishWithAddedBar(server, server.SignIn("alex"), openapi.CrawlModeRace)

	joinCrawl(mia, crawl)

	mia.Get("/bars/"+barID).RequireError(http.StatusNotFound, "bar_not_found")
}

func TestAddedBarBecomesPublicWithTheSecondOtherUser(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon, stranger := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon"), server.SignIn("sam")
	crawl, barID := publishWithAddedBar(server, alex, openapi.CrawlModePlain)
	joinCrawl(mia, crawl)
	joinCrawl(jon, crawl)
	checkIn(alex, barID, center)
	checkIn(mia, barID, center)
	server.Clock.Advance(time.Hour)
	checkIn(mia, barID, center)
	assert.Empty(t, listNearby(stranger, center, "radius=500").Items)

	checkIn(jon, barID, center)

	assert.Len(t, listNearby(stranger, center, "radius=500").Items, 1)
}

func TestSimultaneousCheckInsMakeAnAddedBarPublic(t *testing.T) {
	server := servertest.New(t)
	members := []servertest.User{server.SignIn("mia"), server.SignIn("jon")}
	crawl, barID := publishWithAddedBar(server, server.SignIn("alex"), openapi.CrawlModePlain)
	for _, member := range members {
		joinCrawl(member, crawl)
	}

	var group sync.WaitGroup
	for _, member := range members {
		group.Go(func() { checkIn(member, barID, center) })
	}
	group.Wait()

	assert.Len(t, listNearby(server.SignIn("sam"), center, "radius=500").Items, 1)
}

func TestDuplicateIsRefusedHoweverItIsTyped(t *testing.T) {
	server := servertest.New(t)
	server.InsertBar(servertest.OffsetEast(60), model.Bar{Name: "The King's Head"})
	alex := server.SignIn("alex")

	for _, name := range []string{"The King's Head", "kings head", "KINGSHEAD PUB", "Kings Hed"} {
		message := addBar(alex, name, center).RequireError(http.StatusConflict, "duplicate_bar")
		assert.Contains(t, message, "The King's Head")
	}
}

func TestOtherNameOrOtherPlaceIsNoDuplicate(t *testing.T) {
	server := servertest.New(t)
	server.InsertBar(center, model.Bar{Name: "The King's Head"})
	alex := server.SignIn("alex")

	addBar(alex, "The Queen's Head", center).RequireSuccess()
	addBar(alex, "The King's Head", servertest.OffsetEast(400)).RequireSuccess()
}

func TestBlankNameIsRefused(t *testing.T) {
	addBar(servertest.New(t).SignIn("alex"), " !? ", center).RequireError(http.StatusBadRequest, "invalid_name")
}

func TestAddingBarsIsLimitedPerDay(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	for index := range 10 {
		addBar(alex, fmt.Sprintf("Bar %d", index), center).RequireSuccess()
	}
	addBar(alex, "One more", center).RequireError(http.StatusTooManyRequests, "rate_limited")

	server.Clock.Advance(24 * time.Hour)

	addBar(alex, "One more", center).RequireSuccess()
}
