package openinghours

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"
)

// maxValueBytes bounds the work per value. OpenStreetMap limits a tag value to 255 characters.
const maxValueBytes = 1024

// Parse reads an opening_hours value. It returns an error for syntax that it does not support
// (comments, week numbers, years, sunrise, school holidays), and the caller then treats the hours
// as unknown.
func Parse(value string) (*Hours, error) {
	if len(value) > maxValueBytes {
		return nil, fmt.Errorf("opening hours have %d bytes, limit is %d", len(value), maxValueBytes)
	}
	rules, err := (&parser{tokens: splitTokens(value)}).parseRules()
	if err != nil {
		return nil, fmt.Errorf("parse opening hours %q: %w", value, err)
	}
	return &Hours{rules: rules}, nil
}

type parser struct {
	tokens []string
}

// peekToken returns the token offset positions ahead, or "" past the end.
func (p *parser) peekToken(offset int) string {
	if offset >= len(p.tokens) {
		return ""
	}
	return p.tokens[offset]
}

func (p *parser) skipToken() {
	p.tokens = p.tokens[1:]
}

// acceptToken consumes the next token if it equals expected.
func (p *parser) acceptToken(expected string) bool {
	if p.peekToken(0) != expected {
		return false
	}
	p.skipToken()
	return true
}

// acceptListComma consumes a comma if the token after it continues the current list.
func (p *parser) acceptListComma(isListItem func(token string) bool) bool {
	return isListItem(p.peekToken(1)) && p.acceptToken(",")
}

func (p *parser) newSyntaxError(expected string) error {
	return fmt.Errorf("expected %s, found %q", expected, p.peekToken(0))
}

func isNumeric(token string) bool {
	return token != "" && token[0] >= '0' && token[0] <= '9'
}

func isMonth(token string) bool {
	_, ok := monthsByName[token]
	return ok
}

func isWeekdayOrHoliday(token string) bool {
	_, ok := weekdaysByName[token]
	return ok || token == "ph"
}

func (p *parser) parseRules() ([]rule, error) {
	var rules []rule
	isAdditional := false
	for len(p.tokens) > 0 {
		parsed, err := p.parseRule()
		if err != nil {
			return nil, err
		}
		parsed.isAdditional = isAdditional
		rules = append(rules, parsed)

		isAdditional = p.acceptToken(",")
		if !isAdditional && !p.acceptToken(";") && len(p.tokens) > 0 {
			return nil, p.newSyntaxError("a rule separator")
		}
	}
	// "Su off" or "PH 12:00-18:00" alone says nothing about the other days.
	if !slices.ContainsFunc(rules, describesRegularDays) {
		return nil, errors.New("no rule gives regular hours")
	}
	return rules, nil
}

func describesRegularDays(r rule) bool {
	if r.isOff {
		return !r.hasDaySelector() && len(r.spans) == 0
	}
	return !r.hasHoliday || len(r.weekdays) > 0
}

func (p *parser) parseRule() (rule, error) {
	var parsed rule
	for hasNext := isMonth(p.peekToken(0)); hasNext; hasNext = p.acceptListComma(isMonth) {
		dates, err := p.parseDateRange()
		if err != nil {
			return rule{}, err
		}
		parsed.dateRanges = append(parsed.dateRanges, dates)
	}
	p.acceptToken(":")

	for hasNext := isWeekdayOrHoliday(p.peekToken(0)); hasNext; hasNext = p.acceptListComma(isWeekdayOrHoliday) {
		if p.acceptToken("ph") {
			parsed.hasHoliday = true
			continue
		}
		weekdays, err := p.parseWeekdayRange()
		if err != nil {
			return rule{}, err
		}
		parsed.weekdays = append(parsed.weekdays, weekdays)
	}
	p.acceptToken(":")

	for hasNext := isNumeric(p.peekToken(0)); hasNext; hasNext = p.acceptListComma(isNumeric) {
		span, err := p.parseSpan()
		if err != nil {
			return rule{}, err
		}
		parsed.spans = append(parsed.spans, span)
	}

	parsed.isOff = p.acceptToken("off")
	if !parsed.isOff && len(parsed.spans) == 0 {
		return rule{}, p.newSyntaxError(`a time or "off"`)
	}
	return parsed, nil
}

// parseDateRange reads "Apr", "Apr-Sep", "Dec 24", "Dec 24-26" or "Nov 01-Mar 31".
func (p *parser) parseDateRange() (dateRange, error) {
	const lastDayOfMonth = 31
	month := monthsByName[p.peekToken(0)]
	p.skipToken()
	firstDay, hasFirstDay := p.acceptDayOfMonth()
	first := encodeMonthDay(month, max(firstDay, 1))
	lastDay, hasLastDay := firstDay, hasFirstDay

	if p.acceptToken("-") {
		lastMonth, hasLastMonth := monthsByName[p.peekToken(0)]
		if hasLastMonth {
			month = lastMonth
			p.skipToken()
		}
		lastDay, hasLastDay = p.acceptDayOfMonth()
		// "Apr-Sep 10-22" gives hours, and "Sep 18-02" is no range of days either.
		if hasLastDay != hasFirstDay || (!hasLastMonth && lastDay <= firstDay) {
			return dateRange{}, p.newSyntaxError("the end of a date range")
		}
	}
	if !hasLastDay {
		lastDay = lastDayOfMonth
	}
	return dateRange{first: first, last: encodeMonthDay(month, lastDay)}, nil
}

func (p *parser) acceptDayOfMonth() (int, bool) {
	day, err := strconv.Atoi(p.peekToken(0))
	if err != nil || day < 1 || day > 31 {
		return 0, false
	}
	p.skipToken()
	return day, true
}

// parseWeekdayRange reads "Mo", "Fr-Su", "We[1]" or "Su[-1]".
func (p *parser) parseWeekdayRange() (weekdayRange, error) {
	first, err := p.parseWeekday()
	if err != nil {
		return weekdayRange{}, err
	}
	parsed := weekdayRange{first: first, last: first}
	switch {
	case p.acceptToken("-"):
		parsed.last, err = p.parseWeekday()
	case p.acceptToken("["):
		parsed.ordinal, err = p.parseOrdinal()
	}
	return parsed, err
}

func (p *parser) parseWeekday() (time.Weekday, error) {
	weekday, ok := weekdaysByName[p.peekToken(0)]
	if !ok {
		return 0, p.newSyntaxError("a weekday")
	}
	p.skipToken()
	return weekday, nil
}

func (p *parser) parseOrdinal() (int, error) {
	sign := 1
	if p.acceptToken("-") {
		sign = -1
	}
	ordinal, err := strconv.Atoi(p.peekToken(0))
	if err != nil || ordinal < 1 || ordinal > 5 || p.peekToken(1) != "]" {
		return 0, p.newSyntaxError("an ordinal from 1 to 5")
	}
	p.skipToken()
	p.skipToken()
	return sign * ordinal, nil
}

// parseSpan reads "24/7", "18:00-02:00", "18:00-26:00", "18:00+" or "18:00-24:00+".
func (p *parser) parseSpan() (Span, error) {
	if p.acceptToken("24/7") {
		return Span{EndMinute: minutesPerDay}, nil
	}
	start, err := p.parseMinute(minutesPerDay)
	if err != nil {
		return Span{}, err
	}
	if p.acceptToken("+") {
		return Span{StartMinute: start, EndMinute: start, IsOpenEnded: true}, nil
	}
	if !p.acceptToken("-") {
		return Span{}, p.newSyntaxError(`"-" or "+"`)
	}
	end, err := p.parseMinute(2 * minutesPerDay)
	if err != nil {
		return Span{}, err
	}
	for end <= start {
		end += minutesPerDay
	}
	isOpenEnded := p.acceptToken("+")
	// "15:00-13:00+" is a mapping error, not a night that lasts until some time after lunch.
	if isOpenEnded && end >= minutesPerDay+minutesPerDay/2 {
		return Span{}, errors.New("open end falls after noon of the next day")
	}
	return Span{StartMinute: start, EndMinute: end, IsOpenEnded: isOpenEnded}, nil
}

// parseMinute reads "18:30", "18.30" or "18" and returns the minutes from midnight.
func (p *parser) parseMinute(maxMinute int) (int, error) {
	hourText, minuteText, hasMinutes := strings.Cut(strings.Replace(p.peekToken(0), ".", ":", 1), ":")
	if !hasMinutes {
		minuteText = "0"
	}
	hour, hourErr := strconv.ParseUint(hourText, 10, 8)
	minute, minuteErr := strconv.ParseUint(minuteText, 10, 8)
	total := int(hour)*minutesPerHour + int(minute)
	if hourErr != nil || minuteErr != nil || minute >= minutesPerHour || total > maxMinute {
		return 0, p.newSyntaxError("a time")
	}
	p.skipToken()
	return total, nil
}
