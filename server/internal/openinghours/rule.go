// Package openinghours parses OpenStreetMap opening_hours values and evaluates them in local time.
//
// It departs from the OpenStreetMap specification in one respect: a span that passes midnight
// belongs to the day on which it starts, so a later rule for the next day does not cut it short.
package openinghours

import (
	"slices"
	"time"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
	daysPerWeek    = 7
)

// Hours is a parsed opening_hours value. It is immutable and safe for concurrent use.
type Hours struct {
	rules []rule
}

// Span is an opening interval in minutes from the local midnight of the day on which it starts.
type Span struct {
	StartMinute int
	// EndMinute exceeds 1440 when the span passes midnight. It equals StartMinute for "18:00+".
	EndMinute int
	// IsOpenEnded means that the bar stays open past EndMinute until an unstated time.
	IsOpenEnded bool
}

type rule struct {
	dateRanges []dateRange
	weekdays   []weekdayRange
	// hasHoliday records a PH selector. It never matches, because no holiday calendar is available.
	hasHoliday bool
	spans      []Span
	isOff      bool
	// isAdditional is set when a comma, not a semicolon, precedes the rule.
	isAdditional bool
}

// dateRange is an inclusive range of month*100+day values that may wrap around the year end.
type dateRange struct {
	first, last int
}

// weekdayRange is an inclusive range that may wrap around the week end. A non-zero ordinal selects
// one occurrence in the month, counted from the end when negative.
type weekdayRange struct {
	first, last time.Weekday
	ordinal     int
}

func encodeMonthDay(month time.Month, day int) int {
	return int(month)*100 + day
}

func (r dateRange) contains(date time.Time) bool {
	monthDay := encodeMonthDay(date.Month(), date.Day())
	return isInCyclicRange(monthDay, r.first, r.last)
}

func (r weekdayRange) contains(date time.Time) bool {
	if !isInCyclicRange(int(date.Weekday()), int(r.first), int(r.last)) {
		return false
	}
	switch {
	case r.ordinal > 0:
		return (date.Day()-1)/daysPerWeek+1 == r.ordinal
	case r.ordinal < 0:
		dayCount := time.Date(date.Year(), date.Month()+1, 0, 0, 0, 0, 0, time.UTC).Day()
		return (dayCount-date.Day())/daysPerWeek+1 == -r.ordinal
	default:
		return true
	}
}

func isInCyclicRange(value, first, last int) bool {
	if first <= last {
		return first <= value && value <= last
	}
	return value >= first || value <= last
}

func (r *rule) hasDaySelector() bool {
	return len(r.dateRanges) > 0 || len(r.weekdays) > 0 || r.hasHoliday
}

func (r *rule) matchesDate(date time.Time) bool {
	if len(r.dateRanges) > 0 &&
		!slices.ContainsFunc(r.dateRanges, func(dates dateRange) bool { return dates.contains(date) }) {
		return false
	}
	if len(r.weekdays) == 0 {
		return !r.hasHoliday
	}
	return slices.ContainsFunc(r.weekdays, func(days weekdayRange) bool { return days.contains(date) })
}

// ListSpans returns the spans that start on the calendar day of date, ordered by start.
func (h *Hours) ListSpans(date time.Time) []Span {
	var spans []Span
	for index := range h.rules {
		current := &h.rules[index]
		if !current.matchesDate(date) {
			continue
		}
		switch {
		case current.isOff && len(current.spans) == 0:
			spans = spans[:0]
		case current.isOff:
			for _, closure := range current.spans {
				spans = subtractSpan(spans, closure)
			}
		case current.isAdditional || !current.hasDaySelector():
			spans = append(spans, current.spans...)
		default:
			spans = append(spans[:0], current.spans...)
		}
	}
	slices.SortFunc(spans, func(a, b Span) int { return a.StartMinute - b.StartMinute })
	return spans
}

func subtractSpan(spans []Span, closure Span) []Span {
	var remaining []Span
	for _, span := range spans {
		if span.StartMinute < closure.StartMinute {
			if span.getAssumedEndMinute() <= closure.StartMinute {
				remaining = append(remaining, span)
				continue
			}
			remaining = append(remaining, Span{StartMinute: span.StartMinute, EndMinute: closure.StartMinute})
		}
		if span.getAssumedEndMinute() > closure.EndMinute {
			span.StartMinute = max(span.StartMinute, closure.EndMinute)
			span.EndMinute = max(span.EndMinute, span.StartMinute)
			remaining = append(remaining, span)
		}
	}
	return remaining
}

// getAssumedEndMinute returns the minute from which the span no longer counts as open. An open end
// before 17:00 lasts until midnight; a later one lasts 10 hours, but not past 04:00.
func (s Span) getAssumedEndMinute() int {
	const (
		eveningMinute   = 17 * minutesPerHour
		latestEndMinute = minutesPerDay + 4*minutesPerHour
		openEndMinutes  = 10 * minutesPerHour
	)
	switch {
	case !s.IsOpenEnded:
		return s.EndMinute
	case s.EndMinute < eveningMinute:
		return minutesPerDay
	default:
		return max(s.EndMinute, min(s.EndMinute+openEndMinutes, latestEndMinute))
	}
}
