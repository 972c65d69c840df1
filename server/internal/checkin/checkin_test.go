package checkin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func setUpBar(t *testing.T) (*servertest.Server, servertest.User, model.Bar) {
	server := servertest.New(t)
	return server, server.SignIn("alex"), server.InsertStopBar("Kaisla", geo.Point{Lat: 60.17, Lon: 24.94})
}

func newInputAtDistance(bar model.Bar, distanceM float64) openapi.CheckInInput {
	input, position := servertest.NewCheckInInput(bar), geo.Offset(bar.Point(), 90, distanceM)
	input.Lat, input.Lon = position.Lat, position.Lon
	return input
}

func TestAcceptance1CheckInAtFiftyMetresAddsTenPoints(t *testing.T) {
	server, alex, bar := setUpBar(t)

	checkIn := servertest.Decode[openapi.CheckIn](alex.Post("/check-ins", newInputAtDistance(bar, 50)))

	assert.Equal(t, bar.ID, checkIn.Bar.ID)
	assert.Equal(t, 10, checkIn.Points)
	assert.Equal(t, 1, server.CountRows("check_ins"))
	assert.Equal(t, 10, alex.GetPointsTotal())
}

func TestAcceptance2CheckInAtThreeHundredMetresStatesTheDistance(t *testing.T) {
	_, alex, bar := setUpBar(t)

	message := alex.Post("/check-ins", newInputAtDistance(bar, 300)).RequireError(http.StatusConflict, "too_far")

	assert.Equal(t, "You're 300 m from Kaisla. Get within 100 m to check in.", message)
	assert.Zero(t, alex.GetPointsTotal())
}

func TestAcceptance3RepeatCheckInAfterTenMinutesMeetsTheCooldown(t *testing.T) {
	server, alex, bar := setUpBar(t)
	alex.CheckIn(bar).RequireSuccess()
	server.Clock.Advance(10 * time.Minute)

	message := alex.CheckIn(bar).RequireError(http.StatusConflict, "cooldown")

	assert.Contains(t, message, "20 min")
	assert.Equal(t, 10, alex.GetPointsTotal())
}

func TestDistanceLimitIsOneHundredMetres(t *testing.T) {
	_, alex, bar := setUpBar(t)

	alex.Post("/check-ins", newInputAtDistance(bar, 101)).RequireError(http.StatusConflict, "too_far")
	alex.Post("/check-ins", newInputAtDistance(bar, 99)).RequireSuccess()
}

func TestAccuracyLimitIsSeventyFiveMetres(t *testing.T) {
	_, alex, bar := setUpBar(t)
	input := servertest.NewCheckInInput(bar)

	input.AccuracyM = 76
	alex.Post("/check-ins", input).RequireError(http.StatusConflict, "low_accuracy")
	input.AccuracyM = 75
	alex.Post("/check-ins", input).RequireSuccess()
}

func TestCheckInNeedsABarOrACrawl(t *testing.T) {
	_, alex, _ := setUpBar(t)

	alex.Post("/check-ins", openapi.CheckInInput{AccuracyM: 10}).RequireError(http.StatusBadRequest, "missing_bar")
}

func TestCooldownHoldsInBothDirectionsForThirtyMinutes(t *testing.T) {
	server, alex, bar := setUpBar(t)
	alex.CheckIn(bar).RequireSuccess()
	server.Clock.Advance(time.Hour)

	for _, offset := range []time.Duration{-29 * time.Minute, 29 * time.Minute} {
		alex.ReplayCheckIn(bar, servertest.StartTime.Add(offset)).RequireError(http.StatusConflict, "cooldown")
	}
	for _, offset := range []time.Duration{-30 * time.Minute, 30 * time.Minute} {
		alex.ReplayCheckIn(bar, servertest.StartTime.Add(offset)).RequireSuccess()
	}
}

func TestFutureOccurredAtIsClampedToNow(t *testing.T) {
	_, alex, bar := setUpBar(t)

	checkIn := servertest.Decode[openapi.CheckIn](alex.ReplayCheckIn(bar, servertest.StartTime.Add(time.Hour)))

	assert.Equal(t, servertest.StartTime, checkIn.OccurredAt)
}

func TestOccurredAtOverSevenDaysOldIsRefused(t *testing.T) {
	_, alex, bar := setUpBar(t)
	oldestAt := servertest.StartTime.AddDate(0, 0, -7)

	alex.ReplayCheckIn(bar, oldestAt.Add(-time.Second)).RequireError(http.StatusBadRequest, "too_old")
	alex.ReplayCheckIn(bar, oldestAt).RequireSuccess()
}

func TestReplayGetsTheFirstReplyBeforeAnyRule(t *testing.T) {
	server, alex, bar := setUpBar(t)
	alex.Client = alex.WithIdempotencyKey("tap-1")
	first := alex.ReplayCheckIn(bar, servertest.StartTime)
	server.Clock.Advance(7*24*time.Hour + time.Hour)
	server.RunJobs()

	second := alex.ReplayCheckIn(bar, servertest.StartTime)

	assert.Equal(t, http.StatusCreated, second.Status)
	assert.JSONEq(t, string(first.Body), string(second.Body))
	assert.Equal(t, 10, alex.GetPointsTotal())
}

func TestIdempotencyKeyIsScopedToTheUser(t *testing.T) {
	server, alex, bar := setUpBar(t)

	for _, user := range []servertest.User{alex, server.SignIn("mia")} {
		user.WithIdempotencyKey("tap-1").Post("/check-ins", servertest.NewCheckInInput(bar)).RequireSuccess()
	}

	assert.Equal(t, 2, server.CountRows("check_ins"))
}

func TestParallelTapsGiveOneCheckIn(t *testing.T) {
	for secondKey, expectedSuccessCount := range map[string]int{"tap-1": 2, "tap-2": 1} {
		t.Run("second key "+secondKey, func(t *testing.T) {
			server, alex, bar := setUpBar(t)
			newTap := func(key string) func() servertest.Response {
				return func() servertest.Response {
					return alex.WithIdempotencyKey(key).Post("/check-ins", servertest.NewCheckInInput(bar))
				}
			}

			responses := servertest.SendInParallel(newTap("tap-1"), newTap(secondKey))

			assert.Equal(t, expectedSuccessCount, servertest.CountSuccesses(responses))
			for _, response := range responses {
				if !response.IsSuccess() {
					response.RequireError(http.StatusConflict, "cooldown")
				}
			}
			assert.Equal(t, 1, server.CountRows("check_ins"))
			assert.Equal(t, 10, alex.GetPointsTotal())
		})
	}
}
