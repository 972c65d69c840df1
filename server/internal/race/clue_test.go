package race_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func (r raceFixture) sendGuess(user servertest.User, name string) servertest.Response {
	return user.Post(r.GetPath("/guesses"), openapi.GuessInput{Name: name})
}

func TestHiddenStopHasOnlyItsUnlockedClue(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0)

	view := race.GetView(race.jon)

	assert.False(t, view.Stops[0].IsHidden)
	assert.Equal(t, openapi.Stop{ID: race.Stops[1].ID, Order: 2, Minutes: 45, IsHidden: true, Clue: new("Clue number 2")}, view.Stops[1])
	assert.Equal(t, openapi.Stop{ID: race.Stops[2].ID, Order: 3, Minutes: 45, IsHidden: true}, view.Stops[2])
	assert.Nil(t, view.RouteDistanceM)
	assert.Nil(t, race.GetView(race.sam).Stops[1].Clue)
}

func TestSolvingRevealsTheStopToTheTeamWithoutAdvancing(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0)

	assert.Equal(t, openapi.GuessResult{}, servertest.Decode[openapi.GuessResult](race.sendGuess(race.jon, "Ateljée Bar")))
	result := servertest.Decode[openapi.GuessResult](race.sendGuess(race.jon, "kings hed"))

	require.True(t, result.IsCorrect)
	assert.Equal(t, "The King's Head", result.Bar.Name)
	assert.Equal(t, &race.Bars[1].ID, race.GetView(race.mia).Stops[1].BarID)
	assert.True(t, race.GetView(race.sam).Stops[1].IsHidden)
	assert.Equal(t, 1, race.getTeam(owls).Progress)
	race.sendGuess(race.mia, "Ateljée Bar").RequireError(http.StatusConflict, "nothing_hidden")
}

func TestTeamSharesFiveGuessesAMinuteWithItsMisses(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.sam, 0)
	race.VisitStops(race.mia, 0)
	for range 3 {
		race.sendGuess(race.mia, "wrong").RequireSuccess()
	}
	for range 2 {
		race.CheckInHere(race.jon, race.Bars[2].Point()).RequireError(http.StatusConflict, "wrong_location")
	}

	race.sendGuess(race.jon, "kings head").RequireError(http.StatusTooManyRequests, "rate_limited")
	race.CheckInHere(race.mia, race.Bars[1].Point()).RequireError(http.StatusTooManyRequests, "rate_limited")
	race.sendGuess(race.sam, "wrong").RequireSuccess()
	race.server.Clock.Advance(time.Minute)
	race.sendGuess(race.jon, "kings head").RequireSuccess()
}

func TestMissAtAHiddenStopGivesNoDistance(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0)

	response := race.CheckInHere(race.mia, geo.Offset(race.Bars[1].Point(), 0, 150))

	assert.NotRegexp(t, `\d|King`, response.RequireError(http.StatusConflict, "wrong_location"))
}

func TestCheckInByCrawlIDReachesAnUnsolvedStop(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0)

	checkIn := servertest.Decode[openapi.CheckIn](race.CheckInHere(race.jon, geo.Offset(race.Bars[1].Point(), 0, 90)))

	assert.Equal(t, "The King's Head", checkIn.Bar.Name)
	assert.Equal(t, 2, race.getTeam(owls).Progress)
	assert.Equal(t, new("Clue number 3"), race.GetView(race.mia).Stops[2].Clue)
}

func TestRevealShowsOneTeamItsStopAndTellsEveryone(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0)
	path := race.GetPath("/teams/" + race.Teams[owls].ID.String() + "/reveal")
	race.mia.Post(path, nil).RequireError(http.StatusForbidden, "not_organiser")

	race.alex.Post(path, nil).RequireSuccess()

	assert.False(t, race.GetView(race.mia).Stops[1].IsHidden)
	rivalState := race.GetLiveState(race.sam)
	assert.True(t, rivalState.Crawl.Stops[1].IsHidden)
	assert.Equal(t, []openapi.Reveal{{TeamID: race.Teams[owls].ID, StopOrder: 2, RevealedAt: race.server.Clock.Now()}}, rivalState.Race.Reveals)
	assert.Equal(t, []string{"Alex revealed stop 2 to Owls."}, race.sam.ListNotificationTexts(openapi.NotificationKindAnnouncement))
}

func TestOrganiserWithoutATeamCannotGuess(t *testing.T) {
	race := startRace(t)

	race.sendGuess(race.alex, "kings head").RequireError(http.StatusForbidden, "not_racing")
}
