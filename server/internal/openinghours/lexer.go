package openinghours

import (
	"regexp"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"
)

// tokenPattern matches "24/7", a clock time, a number, a word or any other single character.
var tokenPattern = regexp.MustCompile(`24/7|\d+[:.]\d+|\d+|\pL+|\S`)

// tokenAliases maps spellings that occur in map data to the token of the specification.
var tokenAliases = map[string]string{
	"to": "-", "–": "-", "—": "-", "‐": "-", "−": "-", "~": "-", "〜": "-",
	"closed": "off",
}

// weekdaysByName includes the German abbreviations, the most frequent deviation in map data.
var weekdaysByName = indexCalendarNames(time.Sunday, time.Saturday, map[string]time.Weekday{
	"mo": time.Monday, "tu": time.Tuesday, "we": time.Wednesday, "th": time.Thursday,
	"fr": time.Friday, "sa": time.Saturday, "su": time.Sunday,
	"di": time.Tuesday, "mi": time.Wednesday, "so": time.Sunday,
	"tues": time.Tuesday, "thur": time.Thursday, "thurs": time.Thursday,
})

var monthsByName = indexCalendarNames(time.January, time.December, map[string]time.Month{
	"sept": time.September,
})

// indexCalendarNames adds the full and the three-letter English name of each value to names.
func indexCalendarNames[T interface {
	~int
	String() string
}](first, last T, names map[string]T) map[string]T {
	for value := first; value <= last; value++ {
		name := strings.ToLower(value.String())
		names[name] = value
		names[name[:3]] = value
	}
	return names
}

// splitTokens returns the lower-case tokens of value. NFKC turns full-width characters into ASCII.
func splitTokens(value string) []string {
	tokens := tokenPattern.FindAllString(strings.ToLower(norm.NFKC.String(value)), -1)
	for index, token := range tokens {
		if alias, ok := tokenAliases[token]; ok {
			tokens[index] = alias
		}
	}
	return tokens
}
