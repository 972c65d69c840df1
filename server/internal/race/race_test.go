package race_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

const (
	owls  = 0
	foxes = 1
)

// raceFixture is a live race of three stops: mia and jon are the owls, sam and ria the foxes, and alex organises.
type raceFixture struct {
	*servertest.Crawl
	server                   *servertest.Server
	alex, mia, jon, sam, ria servertest.User
}

func startRace(t *testing.T) raceFixture {
	server := servertest.New(t)
	race := raceFixture{
		server: server, alex: server.SignIn("alex"),
		mia: server.SignIn("mia"), jon: server.SignIn("jon"), sam: server.SignIn("sam"), ria: server.SignIn("ria"),
	}
	race.Crawl = server.StartRace(race.alex, []servertest.User{race.mia, race.jon}, []servertest.User{race.sam, race.ria})
	return race
}

func (r raceFixture) getTeam(teamIndex int) openapi.TeamProgress {
	return r.GetLiveState(r.alex).Race.Teams[teamIndex]
}

func (r raceFixture) finishAsFoxes() {
	r.VisitStops(r.sam, 0, 1, 2)
	r.VisitStops(r.ria, 2)
}

func TestAcceptance8FirstCompleteTeamWinsFiftyPointsEach(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0, 1, 2)
	race.finishAsFoxes()
	race.VisitStops(race.jon, 2)
	race.Transition("end")

	results := race.GetResults(race.mia)

	assert.Equal(t, &race.Teams[foxes].ID, results.WinnerTeamID)
	assert.Equal(t, 30+50, race.sam.GetPointsTotal())
	assert.Equal(t, 10+50, race.ria.GetPointsTotal())
	assert.Equal(t, 30, race.mia.GetPointsTotal())
	assert.Equal(t, race.Teams[foxes].ID, results.Teams[0].TeamID)
	assert.Equal(t, []int{240, 60, 60}, []int{
		results.Teams[0].StopTimes[0].DurationS, results.Teams[0].StopTimes[1].DurationS, results.Teams[0].StopTimes[2].DurationS,
	})
	require.Len(t, results.Players, 4)
	assert.True(t, results.Players[1].IsWinner)
	assert.Equal(t, 2, results.Players[2].Rank)
}

func TestWinShowsAtOnceAndOtherTeamsRaceOn(t *testing.T) {
	race := startRace(t)
	race.finishAsFoxes()
	race.VisitStops(race.mia, 0)

	state := race.GetLiveState(race.mia)

	assert.Equal(t, openapi.CrawlStateLive, state.Crawl.State)
	assert.Equal(t, &race.Teams[foxes].ID, state.Race.WinnerTeamID)
	assert.Equal(t, 1, state.Race.Teams[owls].Progress)
	assert.Equal(t, 60, race.ria.GetPointsTotal())
	assert.Equal(t, []string{"Foxes won Friday Night!"}, race.mia.ListNotificationTexts(openapi.NotificationKindResult))
}

func TestFinalStopListsWhoIsMissing(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0, 1, 2)

	team := race.getTeam(owls)

	assert.Equal(t, 2, team.Progress)
	assert.Nil(t, team.FinishedAt)
	require.Len(t, team.MissingUserIds, 1)
	assert.Equal(t, race.jon.ID, team.MissingUserIds[0])
}

func TestCheckInAtALaterStopIsAnOrdinaryOne(t *testing.T) {
	race := startRace(t)

	checkIn := servertest.Decode[openapi.CheckIn](race.mia.CheckIn(race.Bars[2]))

	assert.Nil(t, checkIn.CrawlID)
	assert.Nil(t, checkIn.StopID)
	assert.Zero(t, race.getTeam(owls).Progress)
}

func TestMemberWhoLeftOrWasWithdrawnNeitherBlocksNorSharesTheWin(t *testing.T) {
	exits := map[string]func(raceFixture) servertest.Response{
		"left": func(race raceFixture) servertest.Response { return race.jon.Post(race.GetPath("/leave"), nil) },
		"removed": func(race raceFixture) servertest.Response {
			return race.alex.Delete(race.GetPath("/participants/" + race.jon.ID.String()))
		},
		"withdrawn": func(race raceFixture) servertest.Response {
			return race.alex.Post(race.GetPath("/participants/"+race.jon.ID.String()+"/withdraw"), nil)
		},
	}
	for name, exit := range exits {
		t.Run(name, func(t *testing.T) {
			race := startRace(t)
			race.VisitStops(race.mia, 0, 1, 2)

			exit(race).RequireSuccess()

			assert.Equal(t, 80, race.mia.GetPointsTotal())
			assert.Zero(t, race.jon.GetPointsTotal())
		})
	}
}

func TestQueuedEarlierFinishMovesTheWinAndItsPoints(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0, 1, 2)
	tappedAt := race.server.Clock.Now()
	race.finishAsFoxes()
	race.Transition("end")
	race.server.Clock.Advance(59 * time.Minute)

	race.jon.ReplayCheckIn(race.Bars[2], tappedAt).RequireSuccess()

	assert.Equal(t, &race.Teams[owls].ID, race.GetResults(race.sam).WinnerTeamID)
	assert.Equal(t, 60, race.jon.GetPointsTotal())
	assert.Equal(t, 10, race.ria.GetPointsTotal())
}

func TestCheckInAfterTheResultIsFinalIsAnOrdinaryOne(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0, 1, 2)
	tappedAt := race.server.Clock.Now()
	race.finishAsFoxes()
	race.Transition("end")
	race.server.Clock.Advance(61 * time.Minute)

	checkIn := servertest.Decode[openapi.CheckIn](race.jon.ReplayCheckIn(race.Bars[2], tappedAt))

	assert.Nil(t, checkIn.StopID)
	assert.Equal(t, 10, race.jon.GetPointsTotal())
	results := race.GetResults(race.sam)
	assert.True(t, results.IsFinal)
	assert.Equal(t, &race.Teams[foxes].ID, results.WinnerTeamID)
}

func TestRaceCheckInIsNeverEarlierThanStartOrThePreviousStop(t *testing.T) {
	race := startRace(t)
	backdatedAt := servertest.StartTime.Add(-10 * time.Minute)

	atFirstStop := servertest.Decode[openapi.CheckIn](race.sam.ReplayCheckIn(race.Bars[0], backdatedAt))
	race.VisitStops(race.mia, 0)
	atSecondStop := servertest.Decode[openapi.CheckIn](race.jon.ReplayCheckIn(race.Bars[1], backdatedAt))

	assert.Equal(t, *race.StartedAt, atFirstStop.OccurredAt)
	assert.Equal(t, race.server.Clock.Now(), atSecondStop.OccurredAt)
}

func TestRaceWithoutAFinishHasNoWinner(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.mia, 0)
	race.VisitStops(race.sam, 0, 1)
	race.Transition("end")

	results := race.GetResults(race.mia)

	assert.Nil(t, results.WinnerTeamID)
	assert.Equal(t, race.Teams[foxes].ID, results.Teams[0].TeamID)
	assert.Equal(t, 20, race.sam.GetPointsTotal())
}

func TestOrganiserWithoutATeamAdvancesNobody(t *testing.T) {
	race := startRace(t)
	race.VisitStops(race.alex, 0)
	assignments := []openapi.TeamAssignment{{UserID: race.alex.ID, TeamID: &race.Teams[owls].ID}}
	race.alex.Put(race.GetPath("/team-assignments"), openapi.TeamAssignmentInput{Assignments: assignments}).RequireSuccess()

	assert.Zero(t, race.getTeam(owls).Progress)
}

func TestRaceActionsAreRefusedInAPlainCrawl(t *testing.T) {
	server := servertest.New(t)
	crawl := server.StartCrawl(openapi.CrawlModePlain, server.SignIn("alex"))

	crawl.Organiser.Post(crawl.GetPath("/guesses"), openapi.GuessInput{Name: "Kaisla"}).RequireError(http.StatusConflict, "wrong_mode")
}
