package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hopline/internal/model"
	"hopline/internal/schedule"
)

// startAt is 20:00 in Helsinki.
var startAt = time.Date(2027, time.February, 12, 18, 0, 0, 0, time.UTC)

func TestComputeAddsWalksAndStays(t *testing.T) {
	slots := schedule.Compute(startAt, []schedule.Stop{{Minutes: 30}, {Minutes: 45, LegDurationS: 300}})

	assert.Equal(t, startAt, slots[0].ArrivalAt)
	assert.Equal(t, startAt.Add(35*time.Minute), slots[1].ArrivalAt)
	assert.Equal(t, startAt.Add(80*time.Minute), slots[1].LeaveAt)
}

func TestComputeSlotFlagsClosedBarsInTheirTimeZone(t *testing.T) {
	expectedByHours := map[string]bool{
		"19:00-23:00":    false,
		"19:00-20:45":    false,
		"19:00-20:30":    true,
		"20:15-23:00":    true,
		"12:00-19:00":    true,
		"18:00+":         false,
		"by appointment": false,
	}
	for hours, expected := range expectedByHours {
		stop := schedule.Stop{Bar: model.Bar{OpeningHours: &hours, TimeZone: "Europe/Helsinki"}, Minutes: 45}

		assert.Equal(t, expected, schedule.ComputeSlot(startAt, stop).IsClosedOnArrival, hours)
	}
}
