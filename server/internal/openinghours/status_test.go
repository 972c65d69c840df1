package openinghours_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openinghours"
)

const timeLayout = "Mon 2006-01-02 15:04"

func describeStatus(status openinghours.Status) string {
	switch {
	case !status.ClosesAt.IsZero():
		return "closes " + status.ClosesAt.Format("Mon 15:04")
	case !status.OpensAt.IsZero():
		return "opens " + status.OpensAt.Format("Mon 15:04")
	case status.IsOpen:
		return "open"
	default:
		return "closed"
	}
}

func TestGetStatus(t *testing.T) {
	testCases := []struct{ name, value, localTime, expected string }{
		{"inside a span", "Mo-Su 12:00-23:00", "Mon 2027-02-08 12:00", "closes Mon 23:00"},
		{"at the closing minute", "Mo-Su 12:00-23:00", "Mon 2027-02-08 23:00", "opens Tue 12:00"},
		{"overnight span before a rule for the next day", "Fr-Sa 16:00-04:00; Su 16:00-24:00", "Sun 2027-02-14 01:00", "closes Sun 04:00"},
		{"overnight span before a day off", "Mo-Sa 18:00-03:00; Su off", "Sun 2027-02-14 02:00", "closes Sun 03:00"},
		{"day off", "Mo-Su 18:00-03:00; Su off", "Sun 2027-02-14 20:00", "opens Mon 18:00"},
		{"open end", "18:00+", "Mon 2027-02-08 23:30", "open"},
		{"before an open end", "18:00+", "Mon 2027-02-08 17:59", "opens Mon 18:00"},
		{"open end after a stated end", "16:00-24:00+", "Tue 2027-02-09 01:00", "open"},
		{"always open", "24/7", "Mon 2027-02-08 04:00", "open"},
		{"permanently closed", "closed", "Mon 2027-02-08 20:00", "closed"},
		{"extended hours", "Fr 16:30-25:00", "Sat 2027-02-13 00:30", "closes Sat 01:00"},
		{"adjacent spans", "Fr 20:00-24:00; Sa 00:00-05:00", "Fri 2027-02-12 21:00", "closes Sat 05:00"},
		{"semicolon replaces", "Mo-Su 10:00-12:00; Mo 18:00-20:00", "Mon 2027-02-08 11:00", "opens Mon 18:00"},
		{"comma adds", "Mo-Su 10:00-12:00, Mo 18:00-20:00", "Mon 2027-02-08 11:00", "closes Mon 12:00"},
		{"partial closure", "Mo-Fr 10:00-22:00; Mo 14:00-16:00 off", "Mon 2027-02-08 15:00", "opens Mon 16:00"},
		{"weekday range across Sunday", "Sa-Mo 18:00-22:00", "Mon 2027-02-08 19:00", "closes Mon 22:00"},
		{"next opening in a week", "Mo 18:00-22:00", "Mon 2027-02-08 22:30", "opens Mon 18:00"},
		{"holiday rule is ignored", "Mo-Su 18:00-22:00; PH off", "Mon 2027-02-08 19:00", "closes Mon 22:00"},
		{"month range across the year end", "Nov-Mar 18:00-22:00", "Mon 2027-02-08 19:00", "closes Mon 22:00"},
		{"out of season", "Apr-Sep: 18:00-22:00", "Mon 2027-02-08 19:00", "closed"},
		{"date range off", "18:00-22:00; Dec 24-26 off", "Fri 2027-12-24 19:00", "opens Mon 18:00"},
		{"last Sunday of the month", "11:00-23:00; Su[-1] off", "Sun 2027-02-28 12:00", "opens Mon 11:00"},
		{"first Wednesday of the month", "We[1] 19:00-23:00", "Wed 2027-02-03 20:00", "closes Wed 23:00"},
		{"loose spelling", "monday to THURSDAY 9.30 – 23;", "Mon 2027-02-08 10:00", "closes Mon 23:00"},
		{"full-width characters", "１８：００～２３：００", "Mon 2027-02-08 19:00", "closes Mon 23:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			hours, err := openinghours.Parse(testCase.value)
			require.NoError(t, err)
			localTime, err := time.Parse(timeLayout, testCase.localTime)
			require.NoError(t, err)

			assert.Equal(t, testCase.expected, describeStatus(hours.GetStatus(localTime)))
		})
	}
}

func TestGetStatusUsesWallClockAcrossDaylightSavingChange(t *testing.T) {
	helsinki, err := time.LoadLocation("Europe/Helsinki")
	require.NoError(t, err)
	hours, err := openinghours.Parse("Sa 22:00-05:00")
	require.NoError(t, err)
	localTime := time.Date(2027, time.March, 27, 23, 0, 0, 0, helsinki)

	assert.Equal(t, 5*time.Hour, hours.GetStatus(localTime).ClosesAt.Sub(localTime))
}

func TestParseRejectsUnsupportedValues(t *testing.T) {
	for _, value := range []string{
		"", ";", "by appointment", "Mo", "Su off", "PH 12:00-18:00", "Mo-", "Mo 18:00", "Mo 25:00-26:00",
		"Mo 18:60-20:00", "sunset-sunrise", `Mo 18:00-20:00 "call first"`, "Apr-Sep 10-22", "Mo[9] 18:00+",
		"Mo-Fr 5pm-11pm", strings.Repeat("Mo 18:00-20:00;", 100),
	} {
		_, err := openinghours.Parse(value)
		assert.Error(t, err, "value %q", value)
	}
}

func FuzzParse(f *testing.F) {
	for _, value := range []string{
		"24/7", "Mo-Sa 18:00-03:00; Su off", "Fr,Sa 18:00+, PH 12:00-18:00+", "24:00-00:00",
		"Nov 01-Mar 31: Su[-1] 10:00-26:00; Dec 24-26 off", "10:00-22:00; Mo 14:00-16:00 off",
	} {
		f.Add(value, uint32(0))
	}
	f.Fuzz(func(t *testing.T, value string, minuteOffset uint32) {
		hours, err := openinghours.Parse(value)
		if err != nil {
			return
		}
		localTime := referenceMonday.Add(time.Duration(minuteOffset%(366*24*60)) * time.Minute)
		status := hours.GetStatus(localTime)
		if !status.ClosesAt.IsZero() {
			require.True(t, status.ClosesAt.After(localTime))
			require.True(t, hours.GetStatus(status.ClosesAt.Add(-time.Minute)).IsOpen)
			require.False(t, hours.GetStatus(status.ClosesAt).IsOpen)
		}
		if !status.OpensAt.IsZero() {
			require.True(t, status.OpensAt.After(localTime))
			require.False(t, hours.GetStatus(status.OpensAt.Add(-time.Minute)).IsOpen)
			require.True(t, hours.GetStatus(status.OpensAt).IsOpen)
		}
	})
}
