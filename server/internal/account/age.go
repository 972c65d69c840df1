package account

import (
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/language"

	"hopline/internal/apperror"
	"hopline/internal/openapi"
	"hopline/internal/timezone"
)

const (
	defaultMinimumAge = 18
	maximumAge        = 120
	codeUnderAge      = "under_age"
)

// minimumAgeByCountry lists the countries whose purchase age is above the default. Where regions or sources
// differ, it holds the age that applies most widely.
var minimumAgeByCountry = map[string]int{
	"CA": 19, "KR": 19,
	"BJ": 20, "IS": 20, "JP": 20, "LT": 20, "PY": 20, "TH": 20, "UZ": 20,
	"AE": 21, "BH": 21, "CM": 21, "EG": 21, "FM": 21, "GU": 21, "ID": 21, "IN": 21, "IQ": 21, "KH": 21,
	"KZ": 21, "LK": 21, "MH": 21, "MN": 21, "MR": 21, "MY": 21, "NR": 21, "OM": 21, "PW": 21, "QA": 21,
	"SB": 21, "TM": 21, "US": 21, "WS": 21,
}

// latestZone is the last place where a date begins, so an age check without a time zone never passes early.
var latestZone = time.FixedZone("UTC-12", -12*60*60)

// CheckAge returns an error unless the person has reached the minimum age of their country. It stores nothing.
func (s *Service) CheckAge(input openapi.AgeInput) error {
	_, err := checkAgeInput(input, s.Clock.Now())
	return err
}

// checkAgeInput validates input, checks the age and returns the canonical country code.
func checkAgeInput(input openapi.AgeInput, now time.Time) (string, error) {
	country, err := parseCountry(input.Country)
	if err != nil {
		return "", err
	}
	location, err := timezone.Parse(input.TimeZone, latestZone)
	if err != nil {
		return "", err
	}
	return country, checkAge(input.BirthDate.Time, country, location, now)
}

// checkAge compares birthDate with the calendar date that now has in location.
func checkAge(birthDate time.Time, country string, location *time.Location, now time.Time) error {
	year, month, day := now.In(location).Date()
	localDate := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	if birthDate.After(localDate) || birthDate.AddDate(maximumAge, 0, 0).Before(localDate) {
		return apperror.Invalid("invalid_birth_date", "That date of birth doesn't look right. Check the year.")
	}
	// AddDate moves 29 February to 1 March in a common year, which is the later of the two conventions.
	minimumAge := max(minimumAgeByCountry[country], defaultMinimumAge)
	if birthDate.AddDate(minimumAge, 0, 0).After(localDate) {
		return apperror.Forbidden(codeUnderAge, fmt.Sprintf("You need to be %d or older to use Hopline in your country.", minimumAge))
	}
	return nil
}

func parseCountry(input string) (string, error) {
	region, err := language.ParseRegion(strings.TrimSpace(input))
	if err != nil || !region.IsCountry() {
		return "", apperror.Invalid("invalid_country", "Choose your country from the list.")
	}
	return region.Canonicalize().String(), nil
}
