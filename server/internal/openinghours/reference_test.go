package openinghours_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openinghours"
)

var referenceMonday = time.Date(2027, time.February, 8, 0, 0, 0, 0, time.UTC)

// referenceWeek holds half-open ranges in minutes from referenceMonday.
type referenceWeek struct {
	Value    string   `json:"value"`
	BarCount int      `json:"barCount"`
	Open     [][2]int `json:"open"`
	Unscored [][2]int `json:"unscored"`
}

func containsMinute(ranges [][2]int, minute int) bool {
	return slices.ContainsFunc(ranges, func(r [2]int) bool { return r[0] <= minute && minute < r[1] })
}

// hasSpanFromDayOff reports whether the reference opens on Monday 00:00 after a Sunday that is
// closed throughout. Strict OpenStreetMap semantics read "18:00-02:00; Su off" that way, whereas
// this package gives an overnight span to the evening on which it starts.
func hasSpanFromDayOff(week referenceWeek) bool {
	const sundayMinute = 6 * 24 * 60
	return len(week.Open) > 0 && week.Open[0][0] == 0 && week.Open[len(week.Open)-1][1] <= sundayMinute
}

// findMismatch returns the first time at which hours disagree with the reference.
func findMismatch(hours *openinghours.Hours, week referenceWeek) (time.Time, bool) {
	const stepMinutes = 5
	for minute := 0; minute < 7*24*60; minute += stepMinutes {
		localTime := referenceMonday.Add(time.Duration(minute) * time.Minute)
		if !containsMinute(week.Unscored, minute) && hours.GetStatus(localTime).IsOpen != containsMinute(week.Open, minute) {
			return localTime, true
		}
	}
	return time.Time{}, false
}

func TestRealValuesMatchReferenceOrAreUnknown(t *testing.T) {
	dataDirectory := os.Getenv("HOPLINE_TEST_DATA_DIR")
	if dataDirectory == "" {
		t.Skip("skipped: HOPLINE_TEST_DATA_DIR is not set")
	}
	file, err := os.Open(filepath.Join(dataDirectory, "opening_hours.jsonl"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, file.Close()) })

	var totalCount, matchCount int
	for decoder := json.NewDecoder(file); decoder.More(); {
		var week referenceWeek
		require.NoError(t, decoder.Decode(&week))
		totalCount += week.BarCount
		hours, err := openinghours.Parse(week.Value)
		if err != nil {
			t.Log("unknown:", err)
			continue
		}
		if localTime, hasMismatch := findMismatch(hours, week); hasMismatch {
			t.Logf("%q differs from the reference at %s", week.Value, localTime.Format(timeLayout))
			require.True(t, hasSpanFromDayOff(week), "only the overnight departure may differ")
			continue
		}
		matchCount += week.BarCount
	}

	t.Logf("%d of %d bars match", matchCount, totalCount)
	assert.GreaterOrEqual(t, float64(matchCount)/float64(totalCount), 0.98)
}
