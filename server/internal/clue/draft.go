// Package clue drafts race clues from map data and deals challenges from a built-in deck.
package clue

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/bar"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/textnorm"
)

const (
	// nearbyRadiusM is the distance from a stop within which no other bar fits its clue.
	nearbyRadiusM = 1000
	maxClueLength = 300
	// A shorter Latin name occurs inside unrelated words, so it is matched only as a whole word.
	minSubstringBytes = 3
)

// DraftClues returns a clue for each of stops. The clue of a later stop gives the way from the one before it.
func DraftClues(db *gorm.DB, stops []model.Bar) ([]string, error) {
	listings, err := bar.LoadListings(
		db.Where(bar.MatchNear(nearbyRadiusM, bar.ListPoints(stops)...)).Where(bar.MatchDiscoverable(uuid.Nil)))
	if err != nil {
		return nil, err
	}
	bars := make([]model.Bar, len(listings))
	for index, listing := range listings {
		bars[index] = listing.Bar
	}

	clues := make([]string, len(stops))
	var previous *model.Bar
	for index, stop := range stops {
		clues[index] = joinHints(draftHints(stop, previous, bars))
		previous = &stops[index]
	}
	return clues, nil
}

// DraftClue is DraftClues for one stop. previous is nil for the first stop of a route.
func DraftClue(db *gorm.DB, target model.Bar, previous *model.Bar) (string, error) {
	stops := []model.Bar{target}
	if previous != nil {
		stops = []model.Bar{*previous, target}
	}
	clues, err := DraftClues(db, stops)
	if err != nil {
		return "", err
	}
	return clues[len(clues)-1], nil
}

// draftHints reveals as little of the name as it takes for no other of bars to fit.
func draftHints(target model.Bar, previous *model.Bar, bars []model.Bar) []hint {
	var locationHints []hint
	for _, candidate := range listLocationHints(target, previous) {
		locationHints = appendIfUsable(locationHints, candidate, target)
	}
	otherMatches := listOtherMatches(target, locationHints, bars)

	hints := locationHints
	remainingCount := len(otherMatches) + 1
	for _, level := range maskLevels {
		if target.SearchName == "" {
			break
		}
		candidate := appendIfUsable(slices.Clone(locationHints), newNameHint(target, level), target)
		if count := len(listOtherMatches(target, candidate, otherMatches)); count < remainingCount {
			hints, remainingCount = candidate, count
		}
	}

	if otherMatches = listOtherMatches(target, hints, otherMatches); len(otherMatches) > 0 {
		return appendIfUsable(hints, newRankHint(target, otherMatches), target)
	}
	return hints
}

// appendIfUsable leaves out a hint that would put the name into the clue or make it too long.
func appendIfUsable(hints []hint, candidate hint, target model.Bar) []hint {
	extended := append(slices.Clone(hints), candidate)
	if text := joinHints(extended); containsName(text, target.SearchName) || utf8.RuneCountInString(text) > maxClueLength {
		return hints
	}
	return extended
}

// listOtherMatches returns the bars near target, other than itself, that fit every hint.
func listOtherMatches(target model.Bar, hints []hint, bars []model.Bar) []model.Bar {
	var otherMatches []model.Bar
	for _, other := range bars {
		isNearby := other.ID != target.ID && geo.DistanceM(target.Point(), other.Point()) <= nearbyRadiusM
		if isNearby && !slices.ContainsFunc(hints, func(h hint) bool { return !h.fits(other) }) {
			otherMatches = append(otherMatches, other)
		}
	}
	return otherMatches
}

func containsName(text, searchName string) bool {
	if searchName == "" {
		return false
	}
	if len(searchName) < minSubstringBytes {
		searchName = " " + searchName + " "
	}
	return strings.Contains(" "+textnorm.Fold(text)+" ", searchName)
}

func joinHints(hints []hint) string {
	texts := make([]string, len(hints))
	for index, h := range hints {
		texts[index] = h.text
	}
	return strings.Join(texts, " ")
}
