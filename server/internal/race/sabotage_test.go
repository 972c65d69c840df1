package race_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestAcceptance7SabotageFreezesATeamForFiveMinutes(t *testing.T) {
	race := startRace(t)
	assert.Equal(t, 2, race.getTeam(owls).SabotageLeft)

	race.Sabotage(race.mia, foxes).RequireSuccess()

	assert.Equal(t, 1, race.getTeam(owls).SabotageLeft)
	assert.Equal(t, new(servertest.StartTime.Add(5*time.Minute)), race.getTeam(foxes).FrozenUntil)
	assert.Equal(t, &race.Teams[owls].ID, race.getTeam(foxes).FrozenByTeamID)
	race.Sabotage(race.jon, foxes).RequireError(http.StatusConflict, "already_frozen")
	race.server.Clock.Advance(5*time.Minute - time.Second)
	race.sam.CheckIn(race.Bars[0]).RequireError(http.StatusConflict, "frozen")
	race.CheckInHere(race.ria, race.Bars[0].Point()).RequireError(http.StatusConflict, "frozen")
	race.server.Clock.Advance(time.Second)
	race.sam.CheckIn(race.Bars[0]).RequireSuccess()
	assert.Equal(t, []string{"Mia froze your team for 5 minutes."}, race.ria.ListNotificationTexts(openapi.NotificationKindFreeze))
}

func TestFreezeAppliesToTheTimeOfTheTap(t *testing.T) {
	race := startRace(t)
	race.server.Clock.Advance(time.Minute)
	race.Sabotage(race.mia, foxes).RequireSuccess()

	race.sam.ReplayCheckIn(race.Bars[0], servertest.StartTime).RequireSuccess()
	race.server.Clock.Advance(time.Hour)
	race.ria.ReplayCheckIn(race.Bars[0], servertest.StartTime.Add(3*time.Minute)).RequireError(http.StatusConflict, "frozen")
}

func TestRefusedSabotageCostsNothing(t *testing.T) {
	race := startRace(t)
	race.finishAsFoxes()

	race.Sabotage(race.mia, owls).RequireError(http.StatusConflict, "own_team")
	race.Sabotage(race.mia, foxes).RequireError(http.StatusConflict, "team_finished")
	race.Sabotage(race.alex, owls).RequireError(http.StatusForbidden, "not_racing")

	assert.Equal(t, 2, race.getTeam(owls).SabotageLeft)
}

func TestTeamHasTwoSabotages(t *testing.T) {
	race := startRace(t)
	for range 2 {
		race.Sabotage(race.mia, foxes).RequireSuccess()
		race.server.Clock.Advance(5 * time.Minute)
	}

	race.Sabotage(race.mia, foxes).RequireError(http.StatusConflict, "no_sabotages_left")

	assert.Len(t, race.GetResults(race.sam).Sabotages, 2)
}

func TestReplayedSabotageIsChargedOnce(t *testing.T) {
	race := startRace(t)
	race.mia.Client = race.mia.WithIdempotencyKey("freeze-1")
	first := race.Sabotage(race.mia, foxes)
	race.server.Clock.Advance(10 * time.Minute)

	assert.JSONEq(t, string(first.Body), string(race.Sabotage(race.mia, foxes).Body))
	assert.Equal(t, 1, race.getTeam(owls).SabotageLeft)
}
