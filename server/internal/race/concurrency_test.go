package race_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestSimultaneousFinishesGiveOneWinner(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0, 1)
	race.VisitStops(race.sam, 0, 1)
	var requests []func() servertest.Response
	for _, racer := range []servertest.User{race.mia, race.jon, race.sam, race.ria} {
		requests = append(requests, func() servertest.Response { return racer.CheckIn(race.Bars[2]) })
	}

	require.Equal(t, 4, servertest.CountSuccesses(servertest.SendInParallel(requests...)))

	results := race.GetResults(race.alex)
	assert.Equal(t, &results.Teams[0].TeamID, results.WinnerTeamID)
	assert.Equal(t, 2, results.Teams[1].Rank)
	assert.ElementsMatch(t, []int{60, 10}, []int{race.jon.GetPointsTotal(), race.ria.GetPointsTotal()})
	assert.Len(t, race.alex.ListNotificationTexts(openapi.NotificationKindResult), 1)
}

func TestSimultaneousSabotagesOfOneTeamGiveOneFreezeAndOneCharge(t *testing.T) {
	race := startRace(t)

	responses := servertest.SendInParallel(
		func() servertest.Response { return race.Sabotage(race.mia, foxes) },
		func() servertest.Response { return race.Sabotage(race.jon, foxes) },
	)

	assert.Equal(t, 1, servertest.CountSuccesses(responses))
	assert.Equal(t, 1, race.getTeam(owls).SabotageLeft)
}

func TestSimultaneousSabotagesOfFourTeamsNeverOverspend(t *testing.T) {
	server := servertest.New(t)
	crawl := server.PublishCrawl(openapi.CrawlModeRace, server.SignIn("alex"))
	teams := []openapi.TeamInput{{Name: "Owls"}, {Name: "Foxes"}, {Name: "Bats"}, {Name: "Moths"}, {Name: "Cats"}}
	update := openapi.CrawlUpdate{Version: crawl.Version, Title: crawl.Title, Mode: crawl.Mode, Teams: &teams}
	crawl.Crawl = servertest.Decode[openapi.Crawl](crawl.Organiser.Put(crawl.GetPath(""), update))
	for _, team := range crawl.Teams {
		crawl.Join(server.SignIn(team.Name), &team.ID).RequireSuccess()
	}
	crawl.Transition("start")
	saboteur := server.SignIn("Owls")
	var requests []func() servertest.Response
	for teamIndex := 1; teamIndex < len(teams); teamIndex++ {
		requests = append(requests, func() servertest.Response { return crawl.Sabotage(saboteur, teamIndex) })
	}

	assert.Equal(t, 2, servertest.CountSuccesses(servertest.SendInParallel(requests...)))
	assert.Equal(t, 2, server.CountRows("sabotages"))
}

func TestEndAgainstALateCheckInAwardsTheWinOnce(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0, 1, 2)
	tappedAt := race.server.Clock.Now()
	race.server.Clock.Advance(time.Minute)

	responses := servertest.SendInParallel(
		func() servertest.Response { return race.alex.Post(race.GetPath("/end"), nil) },
		func() servertest.Response { return race.jon.ReplayCheckIn(race.Bars[2], tappedAt) },
	)

	assert.Equal(t, 2, servertest.CountSuccesses(responses))
	assert.Equal(t, []int{80, 60}, []int{race.mia.GetPointsTotal(), race.jon.GetPointsTotal()})
}
