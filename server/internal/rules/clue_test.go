package rules_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/rules"
)

func TestMatchesBarName(t *testing.T) {
	cases := []struct {
		guess, barName string
		expected       bool
	}{
		{"kings hed", "The King's Head", true},
		{"  THE KING’S HEAD! ", "The King's Head", true},
		{"the kaisla", "Kaisla", true},
		{"ateljee bar", "Ateljée Bar", true},
		{"bierbier", "Bier-Bier", true},
		{"rose and crown", "Rose & Crown", true},
		{"rose crown", "Rose & Crown", true},
		{"escale", "L'Escale", true},
		{"bills bar", "Bill's Bar", true},
		{"kaisal", "Kaisla", true},
		{"kaislla", "Kaisla", true},
		{"のんべい横丁", "のんべい横丁", true},
		{"???", "???", true},
		{"kngs hed", "The King's Head", false},
		{"crwn", "The Crown", false},
		{"the crwn", "The Crown", false},
		{"kings", "The King's Head", false},
		{"the", "The King's Head", false},
		{"!", "Kaisla", false},
		{"!", "???", false},
	}
	for _, testCase := range cases {
		t.Run(testCase.guess+" for "+testCase.barName, func(t *testing.T) {
			assert.Equal(t, testCase.expected, rules.MatchesBarName(testCase.guess, testCase.barName))
		})
	}
}
