package golf_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// roundFixture is a live round with pars 3, 2, 4 that alex organises.
type roundFixture struct {
	*servertest.Crawl
	server         *servertest.Server
	alex, mia, jon servertest.User
}

func startRound(t *testing.T) roundFixture {
	server := servertest.New(t)
	round := roundFixture{server: server, alex: server.SignIn("alex"), mia: server.SignIn("mia"), jon: server.SignIn("jon")}
	round.Crawl = server.StartCrawl(openapi.CrawlModeGolf, round.alex, round.mia, round.jon)
	server.Clock.Advance(time.Hour)
	return round
}

func (r roundFixture) playHoles(user servertest.User, sipsByHole ...int) {
	for position, sips := range sipsByHole {
		r.SaveScore(user, position, sips).RequireSuccess()
	}
}

func (r roundFixture) sendScore(user servertest.User, position int, input openapi.GolfScoreInput) servertest.Response {
	return user.Put(r.GetStopPath(position, "/golf-score"), input)
}

// replayScore sends a score that was tapped at the start of the round.
func (r roundFixture) replayScore(user servertest.User, position, sips int) servertest.Response {
	return r.sendScore(user, position, openapi.GolfScoreInput{Sips: &sips, OccurredAt: r.StartedAt})
}

func (r roundFixture) getRow(user servertest.User) openapi.GolfRow {
	for _, row := range r.GetLiveState(r.alex).Golf.Rows {
		if row.UserID == user.ID {
			return row
		}
	}
	r.server.T.Fatalf("the card has no row for %s", user.Username)
	return openapi.GolfRow{}
}

func (r roundFixture) listStandings() []string {
	var standings []string
	for _, player := range r.GetResults(r.alex).Players {
		standings = append(standings, fmt.Sprintf("%d. %s %+d", player.Rank, player.User.DisplayName, *player.GolfScore))
	}
	return standings
}

func TestAcceptance6ScorecardShowsZeroAndResultsRankThePlayers(t *testing.T) {
	round := startRound(t)
	round.playHoles(round.alex, 4, 2, 3)
	round.playHoles(round.mia, 5, 2, 4)
	round.playHoles(round.jon, 2, 2, 4)

	assert.Zero(t, round.getRow(round.alex).GolfScore)
	assert.Equal(t, 9, round.GetLiveState(round.alex).Golf.TotalPar)
	round.Transition("end")

	assert.Equal(t, []string{"1. Jon -1", "2. Alex +0", "3. Mia +2"}, round.listStandings())
	assert.Equal(t, 30, round.jon.GetPointsTotal())
}

func TestMissingHolesScoreThreeOverAtTheFinish(t *testing.T) {
	round := startRound(t)
	round.playHoles(round.mia, 3)
	round.Transition("end")

	assert.Equal(t, []string{"1. Mia +6"}, round.listStandings())
	assert.Zero(t, round.mia.GetPointsTotal(), "a single player wins nothing")
}

func TestTiedPlayersEachWinOnceAtTheFinish(t *testing.T) {
	round := startRound(t)
	round.playHoles(round.alex, 2, 2, 4)
	round.playHoles(round.mia, 3, 2, 3)
	round.playHoles(round.jon, 5, 2, 4)
	assert.Zero(t, round.alex.GetPointsTotal())

	round.Transition("end")
	round.replayScore(round.jon, 0, 5).RequireSuccess()

	assert.Equal(t, []string{"1. Alex -1", "1. Mia -1", "3. Jon +2"}, round.listStandings())
	assert.Equal(t, []int{30, 30, 0}, []int{round.alex.GetPointsTotal(), round.mia.GetPointsTotal(), round.jon.GetPointsTotal()})
}

func TestSkippedHoleStaysEditable(t *testing.T) {
	round := startRound(t)

	round.sendScore(round.mia, 1, openapi.GolfScoreInput{IsSkipped: new(true)}).RequireSuccess()
	assert.Equal(t, []openapi.GolfHoleScore{{StopID: round.Stops[1].ID, Sips: 5, IsSkipped: true}}, round.getRow(round.mia).Scores)
	round.SaveScore(round.mia, 1, 1).RequireSuccess()

	assert.Equal(t, -1, round.getRow(round.mia).GolfScore)
}

func TestScoreNeedsEitherSipsOrASkip(t *testing.T) {
	round := startRound(t)

	for _, input := range []openapi.GolfScoreInput{{}, {Sips: new(3), IsSkipped: new(true)}} {
		round.sendScore(round.mia, 0, input).RequireError(http.StatusBadRequest, "invalid_score")
	}
}

func TestReplayedScoreDoesNotOverwriteALaterOne(t *testing.T) {
	round := startRound(t)
	round.playHoles(round.mia, 4)

	round.replayScore(round.mia, 0, 9).RequireSuccess()

	assert.Equal(t, 4, round.getRow(round.mia).Scores[0].Sips)
}

func TestOrganisersCorrectionShowsAndStands(t *testing.T) {
	round := startRound(t)
	round.playHoles(round.mia, 1)

	round.sendScore(round.alex, 0, openapi.GolfScoreInput{Sips: new(5), UserID: &round.mia.ID}).RequireSuccess()
	round.replayScore(round.mia, 0, 1).RequireSuccess()
	round.SaveScore(round.mia, 0, 1).RequireError(http.StatusConflict, "score_corrected")

	assert.Equal(t, []openapi.GolfHoleScore{{StopID: round.Stops[0].ID, Sips: 5, IsCorrected: true}}, round.getRow(round.mia).Scores)
}

func TestOnlyTheOrganiserEntersAnotherPlayersScore(t *testing.T) {
	round := startRound(t)

	round.sendScore(round.mia, 0, openapi.GolfScoreInput{Sips: new(20), UserID: &round.jon.ID}).RequireError(http.StatusForbidden, "not_organiser")
}

func TestLateScoreFillsAGapAndMovesTheWin(t *testing.T) {
	round := startRound(t)
	round.playHoles(round.mia, 3, 2, 4)
	round.playHoles(round.jon, 3, 2)
	round.Transition("end")
	round.server.Clock.Advance(time.Hour)

	round.replayScore(round.jon, 2, 1).RequireSuccess()

	assert.Equal(t, []int{0, 30}, []int{round.mia.GetPointsTotal(), round.jon.GetPointsTotal()})
}

func TestLateScoreNeverOverwrites(t *testing.T) {
	round := startRound(t)
	round.replayScore(round.mia, 0, 6).RequireSuccess()
	round.Transition("end")

	input := openapi.GolfScoreInput{Sips: new(1), OccurredAt: new(round.StartedAt.Add(time.Minute))}
	round.sendScore(round.mia, 0, input).RequireError(http.StatusConflict, "score_locked")
}

func TestFinishedRoundRefusesNewAndOverdueScores(t *testing.T) {
	round := startRound(t)
	round.Transition("end")

	round.SaveScore(round.mia, 0, 3).RequireError(http.StatusConflict, "wrong_state")
	round.server.Clock.Advance(61 * time.Minute)
	round.replayScore(round.mia, 0, 3).RequireError(http.StatusConflict, "result_final")
}

func TestDeletedWinnerKeepsAnAnonymousRow(t *testing.T) {
	round := startRound(t)
	round.playHoles(round.mia, 1, 1, 1)
	round.playHoles(round.jon, 3, 2)
	round.Transition("end")

	round.mia.Delete("/me").RequireSuccess()
	round.replayScore(round.jon, 2, 4).RequireSuccess()

	assert.Equal(t, []string{"1. Deleted user -6", "2. Jon +0"}, round.listStandings())
	assert.Zero(t, round.jon.GetPointsTotal())
}

func TestFourteenPlayersSaveAtOnce(t *testing.T) {
	round := startRound(t)
	var requests []func() servertest.Response
	for index := range 14 {
		player := round.server.SignIn(fmt.Sprintf("player%d", index))
		round.Join(player, nil).RequireSuccess()
		requests = append(requests, func() servertest.Response { return round.SaveScore(player, 0, index+1) })
	}

	require.Equal(t, 14, servertest.CountSuccesses(servertest.SendInParallel(requests...)))

	for index, row := range round.GetLiveState(round.alex).Golf.Rows[:14] {
		assert.Equal(t, index+1, row.Scores[0].Sips)
	}
}

func TestEndAgainstTheTwelveHourFinishAwardsTheWinOnce(t *testing.T) {
	round := startRound(t)
	round.playHoles(round.mia, 1)
	round.playHoles(round.jon, 5)
	round.server.Clock.Advance(11*time.Hour - time.Millisecond)

	servertest.SendInParallel(
		func() servertest.Response { return round.alex.Post(round.GetPath("/end"), nil) },
		func() servertest.Response {
			round.server.Clock.Advance(time.Millisecond)
			assert.NoError(t, round.server.API.Crawls.Store.FinishOverdue(t.Context()))
			return round.jon.Get(round.GetPath("/results"))
		},
		func() servertest.Response { return round.mia.Get(round.GetPath("/live")) },
	)

	assert.Equal(t, 30, round.mia.GetPointsTotal())
	assert.Len(t, round.mia.ListNotificationTexts(openapi.NotificationKindResult), 1)
}
