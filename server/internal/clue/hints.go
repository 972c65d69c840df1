package clue

import (
	"fmt"
	"math"
	"strings"

	"hopline/internal/geo"
	"hopline/internal/model"
)

const (
	// nextDoorDistanceM is the distance below which a compass direction is of no use.
	nextDoorDistanceM = 30
	// A bar fits a stated direction and distance within these tolerances, as a walker would judge them.
	bearingToleranceDegrees = 45
	distanceToleranceRatio  = 0.25
	minDistanceToleranceM   = 50
)

var compassPoints = []string{"north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"}

var kindPhrases = map[string]string{
	model.BarKindPub:      "a pub",
	model.BarKindBar:      "a bar",
	model.BarKindCocktail: "a cocktail bar",
	model.BarKindClub:     "a club",
}

// hint is one sentence of a clue, with the test of whether a bar fits it.
type hint struct {
	text string
	fits func(model.Bar) bool
}

// listLocationHints returns what is known of the target apart from its name. previous is nil for the first stop.
func listLocationHints(target model.Bar, previous *model.Bar) []hint {
	var hints []hint
	if previous != nil {
		hints = append(hints, newDirectionHint(previous.Point(), target.Point()))
	}
	if phrase, ok := kindPhrases[target.Kind]; ok {
		hints = append(hints, hint{
			text: "Look for " + phrase + ".",
			fits: func(bar model.Bar) bool { return bar.Kind == target.Kind },
		})
	}
	if target.Street != nil {
		hints = append(hints, hint{
			text: "It's on " + *target.Street + ".",
			// A bar whose street is not in the data may well be on this one.
			fits: func(bar model.Bar) bool { return bar.Street == nil || *bar.Street == *target.Street },
		})
	}
	return hints
}

func newDirectionHint(origin, target geo.Point) hint {
	distanceM := geo.DistanceM(origin, target)
	if distanceM < nextDoorDistanceM {
		return hint{
			text: "It's only a few steps from your last stop.",
			fits: func(bar model.Bar) bool {
				return geo.DistanceM(origin, bar.Point()) <= nextDoorDistanceM+minDistanceToleranceM
			},
		}
	}

	stepM := 10.0
	if distanceM >= 200 {
		stepM = 50
	}
	statedDistanceM := math.Round(distanceM/stepM) * stepM
	sectorDegrees := 360 / float64(len(compassPoints))
	sector := int(math.Round(geo.BearingDegrees(origin, target)/sectorDegrees)) % len(compassPoints)
	return hint{
		text: fmt.Sprintf("Head about %.0f m %s, as the crow flies.", statedDistanceM, compassPoints[sector]),
		fits: func(bar model.Bar) bool {
			bearingError := math.Remainder(geo.BearingDegrees(origin, bar.Point())-float64(sector)*sectorDegrees, 360)
			distanceErrorM := geo.DistanceM(origin, bar.Point()) - statedDistanceM
			return math.Abs(bearingError) <= bearingToleranceDegrees &&
				math.Abs(distanceErrorM) <= max(minDistanceToleranceM, distanceToleranceRatio*statedDistanceM)
		},
	}
}

// maskLevel reports whether the character at index of a word of length characters is shown.
type maskLevel func(index, length int) bool

// maskLevels reveal more and more of a name: initials, then last letters too, then every other letter.
var maskLevels = []maskLevel{
	func(index, _ int) bool { return index == 0 },
	func(index, length int) bool { return index == 0 || (index == length-1 && length > 3) },
	func(index, _ int) bool { return index%2 == 0 },
}

func newNameHint(target model.Bar, isShown maskLevel) hint {
	mask := maskName(target.SearchName, isShown)
	return hint{
		text: "The sign reads “" + mask + "”.",
		fits: func(bar model.Bar) bool { return maskName(bar.SearchName, isShown) == mask },
	}
}

// maskName turns "kings head" into "K•••• H•••". It never shows a whole word.
func maskName(searchName string, isShown maskLevel) string {
	words := strings.Fields(strings.ToUpper(searchName))
	for wordIndex, word := range words {
		characters := []rune(word)
		for index := range characters {
			if len(characters) == 1 || !isShown(index, len(characters)) {
				characters[index] = '•'
			}
		}
		words[wordIndex] = string(characters)
	}
	return strings.Join(words, " ")
}

// newRankHint tells the target from otherMatches that fit every other hint, such as two branches of a
// chain, by its rank from north to south.
func newRankHint(target model.Bar, otherMatches []model.Bar) hint {
	countFurtherNorth := func(bar model.Bar) int {
		count := 0
		for _, other := range append([]model.Bar{target}, otherMatches...) {
			if other.Lat > bar.Lat {
				count++
			}
		}
		return count
	}

	rank := countFurtherNorth(target)
	position := fmt.Sprintf("number %d from the north", rank+1)
	switch rank {
	case 0:
		position = "the one furthest north"
	case len(otherMatches):
		position = "the one furthest south"
	}
	return hint{
		text: fmt.Sprintf("%d places fit: pick %s.", len(otherMatches)+1, position),
		fits: func(bar model.Bar) bool { return countFurtherNorth(bar) == rank },
	}
}
