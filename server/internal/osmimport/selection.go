package osmimport

import (
	"cmp"
	"slices"
	"strings"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/textnorm"
)

// Features of one name within these distances are the same thing mapped twice.
const (
	duplicateBarRadiusM   = 50
	duplicatePlaceRadiusM = 1000
)

// selectBars returns the bars to store, and counts the others as skipped.
func selectBars(features []*feature, counts *Counts) []model.Bar {
	var candidates []*feature
	for _, current := range features {
		if isBar(current.tags) && isUsable(current, counts) {
			candidates = append(candidates, current)
		}
	}
	var bars []model.Bar
	for _, current := range mergeDuplicates(candidates, duplicateBarRadiusM, counts) {
		bars = append(bars, newBar(current))
	}
	// Rows written in this order share database pages with their neighbours, which speeds up radius queries.
	const bandsPerDegree = 20
	slices.SortFunc(bars, func(a, b model.Bar) int {
		return cmp.Or(cmp.Compare(int(a.Lat*bandsPerDegree), int(b.Lat*bandsPerDegree)), cmp.Compare(a.Lon, b.Lon))
	})
	return bars
}

// selectPlaces returns the neighbourhoods and stations to store, and counts the others as skipped.
func selectPlaces(features []*feature, counts *Counts) []namedPlace {
	candidatesByKind := map[string][]*feature{}
	for _, current := range features {
		if kind := getPlaceKind(current.tags); kind != "" && isUsable(current, counts) {
			candidatesByKind[kind] = append(candidatesByKind[kind], current)
		}
	}
	var places []namedPlace
	for _, candidates := range candidatesByKind {
		for _, current := range mergeDuplicates(candidates, duplicatePlaceRadiusM, counts) {
			places = append(places, newPlace(current))
		}
	}
	return places
}

func isUsable(candidate *feature, counts *Counts) bool {
	switch {
	case strings.Contains(candidate.id, "--"):
		counts.addSkipped(SkipNegativeID, 1)
	case getName(candidate.tags) == "":
		counts.addSkipped(SkipUnnamed, 1)
	case isClosedForGood(candidate.tags):
		counts.addSkipped(SkipClosed, 1)
	case candidate.point == nil || !isValidPoint(*candidate.point):
		counts.addSkipped(SkipNoPosition, 1)
	default:
		return true
	}
	return false
}

// mergeDuplicates keeps one of the features that share a name within radiusM, and gives it the tags that only
// the others have. The choice depends on ids alone (a node before an area, then the oldest), so it is the
// same in every snapshot and every extract.
func mergeDuplicates(features []*feature, radiusM float64, counts *Counts) []*feature {
	slices.SortFunc(features, func(a, b *feature) int {
		return cmp.Or(cmp.Compare(a.id[0], b.id[0]), cmp.Compare(len(a.id), len(b.id)), cmp.Compare(a.id, b.id))
	})

	var kept []*feature
	keptByName := map[string][]*feature{}
	for _, current := range features {
		name := cmp.Or(textnorm.Fold(getName(current.tags)), getName(current.tags))
		index := slices.IndexFunc(keptByName[name], func(other *feature) bool {
			return geo.DistanceM(*current.point, *other.point) <= radiusM
		})
		if index < 0 {
			kept, keptByName[name] = append(kept, current), append(keptByName[name], current)
			continue
		}
		// Tags.Find returns the first match, so the original's values take precedence.
		original := keptByName[name][index]
		original.tags = slices.Concat(original.tags, current.tags)
		counts.addSkipped(SkipDuplicate, 1)
	}
	return kept
}
