package leaderboard_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/points"
	"hopline/internal/servertest"
)

func awardPoints(server *servertest.Server, user servertest.User, reason model.PointReason, earnedAt time.Time) {
	require.NoError(server.T, points.Award(server.DB, user.ID, nil, reason, earnedAt))
}

func listStandings(user servertest.User, query string) []string {
	var standings []string
	for _, entry := range servertest.Decode[openapi.Leaderboard](user.Get("/leaderboard" + query)).Items {
		standings = append(standings, fmt.Sprintf("%d %s %d", entry.Rank, entry.User.Username, entry.Points))
	}
	return standings
}

func TestEqualPointsShareARank(t *testing.T) {
	server := servertest.New(t)
	alex, mia, jon, sam := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon"), server.SignIn("sam")
	server.MakeFriends(alex, mia, jon, sam)
	awardPoints(server, mia, model.ReasonChallenge, server.Clock.Now())
	awardPoints(server, jon, model.ReasonChallenge, server.Clock.Now())
	awardPoints(server, alex, model.ReasonCheckIn, server.Clock.Now())

	expected := []string{"1 jon 15", "1 mia 15", "3 alex 10", "4 sam 0"}
	assert.Equal(t, expected, listStandings(alex, "?period=week"))
	assert.Equal(t, expected, listStandings(alex, "?period=all"))
}

func TestOnlyAcceptedFriendsAreRanked(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	server.SignIn("stranger")
	server.SignIn("requester").Post("/friendships", openapi.FriendshipInput{Username: "alex"}).RequireSuccess()

	assert.Equal(t, []string{"1 alex 0"}, listStandings(alex, ""))
}

func TestWeekStartsOnMondayInTheViewersTimeZone(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	helsinkiMonday := time.Date(2027, time.February, 7, 22, 0, 0, 0, time.UTC)
	awardPoints(server, alex, model.ReasonRaceWin, helsinkiMonday.Add(-time.Second))
	awardPoints(server, alex, model.ReasonCheckIn, helsinkiMonday)

	assert.Equal(t, []string{"1 alex 10"}, listStandings(alex, "?timeZone=Europe/Helsinki"))
	assert.Equal(t, []string{"1 alex 60"}, listStandings(alex, "?timeZone=Asia/Tokyo"))
	assert.Equal(t, []string{"1 alex 0"}, listStandings(alex, "?timeZone=America/New_York"))
	assert.Equal(t, []string{"1 alex 60"}, listStandings(alex, "?period=all&timeZone=America/New_York"))
}

func TestSundayBelongsToThePrecedingMonday(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	awardPoints(server, alex, model.ReasonCheckIn, server.Clock.Now())

	server.Clock.Set(time.Date(2027, time.February, 14, 23, 59, 0, 0, time.UTC))
	assert.Equal(t, []string{"1 alex 10"}, listStandings(alex, ""))
	server.Clock.Advance(time.Minute)
	assert.Equal(t, []string{"1 alex 0"}, listStandings(alex, ""))
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	servertest.New(t).SignIn("alex").Get("/leaderboard?timeZone=Local").RequireError(http.StatusBadRequest, "invalid_time_zone")
}
